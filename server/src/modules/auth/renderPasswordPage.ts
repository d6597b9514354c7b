import Mustache from 'mustache';
import type { Locale } from '../../http/common.schemas.js';
import { i18n } from '../../translations/i18n.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './password.js';
import type { ValidPasswordLink } from './passwordLink.service.js';

// URLs are relative, so that the page also works when PUBLIC_URL has a path.
const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{locale}}" dir="{{direction}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#161C30">
  <title>{{title}} · Frostline</title>
  <link rel="icon" href="assets/logo.svg">
  <link rel="stylesheet" href="assets/roboto/index.css">
  <link rel="stylesheet" href="assets/noto-sans-arabic/index.css">
  <link rel="stylesheet" href="assets/password.css">
</head>
<body>
  <main>
    <img class="logo" src="assets/logo.svg" alt="Frostline" width="88" height="88">
    {{#form}}
    <h1>{{title}}</h1>
    <p>{{message}}</p>
    <form method="post" action="password?lang={{locale}}" novalidate>
      <input type="hidden" name="token" value="{{token}}">
      <label for="email">{{emailLabel}}</label>
      <input id="email" type="email" value="{{email}}" autocomplete="username" dir="ltr" readonly>
      <label for="password">{{passwordLabel}}</label>
      <div class="password-field">
        <input id="password" name="password" type="password" autocomplete="new-password"
          autocapitalize="none" spellcheck="false" aria-describedby="hint" required
          {{#error}}aria-invalid="true" autofocus{{/error}}>
        <button id="visibility" type="button" aria-label="{{showLabel}}" aria-pressed="false">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="M2 12Q6 5 12 5T22 12Q18 19 12 19T2 12Z"/><circle cx="12" cy="12" r="3"/>
            <path class="slash" d="M3 3L21 21"/>
          </svg>
        </button>
      </div>
      {{#error}}<p id="hint" class="error" role="alert">{{error}}</p>{{/error}}
      {{^error}}<p id="hint">{{hint}}</p>{{/error}}
      <button id="save" type="submit">{{submitLabel}}</button>
    </form>
    <script type="module" src="assets/password.js"></script>
    {{/form}}
    {{#outcome}}
    <section class="outcome {{outcome}}">
      <svg viewBox="0 0 24 24" aria-hidden="true">
        <circle cx="12" cy="12" r="10"/><path d="{{iconPath}}"/>
      </svg>
      <h1>{{title}}</h1>
      <p>{{message}}</p>
    </section>
    {{/outcome}}
  </main>
</body>
</html>`;

const OUTCOME_ICON_PATHS = {
  saved: 'M8 12.5L11 15.5L16.5 9',
  invalidLink: 'M12 7V12L15.5 14',
  failure: 'M12 7.5V12.5M12 16.4V16.5',
};

function renderPage(locale: Locale, view: object): string {
  return Mustache.render(PAGE_TEMPLATE, { ...view, locale, direction: i18n.dir(locale) });
}

export function renderPasswordForm(
  { purpose, user }: ValidPasswordLink,
  token: string,
  errorKey?: 'tooShort' | 'tooLong'
): string {
  const t = i18n.getFixedT(user.locale, 'password');
  const lengths = { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH };
  return renderPage(user.locale, {
    title: t(`${purpose}.title`),
    message: t(`${purpose}.instruction`),
    form: {
      token,
      email: user.email,
      emailLabel: t('form.email'),
      passwordLabel: t('form.password'),
      showLabel: t('form.showPassword'),
      hint: t('form.hint', lengths),
      error: errorKey && t(`form.${errorKey}`, lengths),
      submitLabel: t('form.submit'),
    },
  });
}

export function renderPasswordOutcome(
  locale: Locale,
  outcome: keyof typeof OUTCOME_ICON_PATHS
): string {
  const t = i18n.getFixedT(locale, 'password');
  return renderPage(locale, {
    outcome,
    iconPath: OUTCOME_ICON_PATHS[outcome],
    title: t(`${outcome}.title`),
    message: t(`${outcome}.message`),
  });
}
