import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ProblemError } from './http/problem.js';
import { createApiRouter } from './http/route.js';
import { createPasswordPageRouter } from './modules/auth/passwordPage.routes.js';
import { createRoutes } from './routes.js';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.use(helmet());
  app.use(createApiRouter(context, createRoutes(context)));
  app.use(createPasswordPageRouter(context));
  app.use(request => {
    throw new ProblemError('not_found', `No route matches ${request.method} ${request.path}.`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
