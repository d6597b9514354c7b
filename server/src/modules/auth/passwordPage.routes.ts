import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { type Request, type Response, type Router } from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { localeSchema, type Locale } from '../../http/common.schemas.js';
import { createErrorHandler } from '../../http/errorHandler.js';
import { MAX_PASSWORD_LENGTH, newPasswordSchema } from './password.js';
import {
  findValidPasswordLink,
  PASSWORD_PAGE_PATH,
  setPasswordByLink,
} from './passwordLink.service.js';
import { renderPasswordForm, renderPasswordOutcome } from './renderPasswordPage.js';

const ASSETS_PATH = '/auth/assets';
const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../../public', import.meta.url));
const FONT_NAMES = ['roboto', 'noto-sans-arabic'];

const textFieldSchema = z.string().catch('');

// Without helmet's upgrade-insecure-requests, which breaks the form on a plain HTTP address.
const setPagePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

function getRequestLocale(request: Request): Locale {
  return localeSchema.catch('en').parse(request.query.lang);
}

function sendPage(response: Response, html: string): void {
  response.set('Cache-Control', 'no-store').send(html);
}

function sendInvalidLinkPage(response: Response): void {
  sendPage(
    response.status(410),
    renderPasswordOutcome(getRequestLocale(response.req), 'invalidLink')
  );
}

/** The page that password links open. It is HTML, so it has no API contract. */
export function createPasswordPageRouter(context: ServerContext): Router {
  const router = express.Router({ strict: true });

  router.use(ASSETS_PATH, express.static(PUBLIC_DIRECTORY));
  for (const name of FONT_NAMES) {
    const styleSheet = createRequire(import.meta.url).resolve(`@fontsource-variable/${name}`);
    router.use(`${ASSETS_PATH}/${name}`, express.static(dirname(styleSheet), { maxAge: '7d' }));
  }

  router.get(PASSWORD_PAGE_PATH, setPagePolicy, async (request, response) => {
    const token = textFieldSchema.parse(request.query.token);
    const link = await findValidPasswordLink(context, token);
    if (!link) return sendInvalidLinkPage(response);
    sendPage(response, renderPasswordForm(link, token));
  });

  router.post(
    PASSWORD_PAGE_PATH,
    setPagePolicy,
    express.urlencoded(),
    async (request, response) => {
      const token = textFieldSchema.parse(request.body?.token);
      const password = textFieldSchema.parse(request.body?.password);
      const link = await findValidPasswordLink(context, token);
      if (!link) return sendInvalidLinkPage(response);
      if (!newPasswordSchema.safeParse(password).success) {
        const errorKey = password.length > MAX_PASSWORD_LENGTH ? 'tooLong' : 'tooShort';
        return sendPage(response.status(400), renderPasswordForm(link, token, errorKey));
      }
      const isSaved = await setPasswordByLink(context, token, link, password);
      if (!isSaved) return sendInvalidLinkPage(response);
      sendPage(response, renderPasswordOutcome(link.user.locale, 'saved'));
    }
  );

  router.use(
    createErrorHandler(context.logger, response =>
      sendPage(response, renderPasswordOutcome(getRequestLocale(response.req), 'failure'))
    )
  );
  return router;
}
