import type { ResponseOverride } from './ApiProxy';
import type { AppDriver } from './AppDriver';
import type { Scenario } from './Scenario';

const EMAIL = 'name@example.com';

async function submitSignIn(app: AppDriver, response: ResponseOverride): Promise<void> {
  app.api.override(/^\/auth\/login/, response);
  await app.fill('auth:email', EMAIL);
  await app.fill('auth:password', 'a-password');
  await app.press('auth:signIn');
}

async function submitPasswordReset(app: AppDriver, response: ResponseOverride): Promise<void> {
  app.api.override(/^\/auth\/forgot/, response);
  await app.fill('auth:email', EMAIL);
  await app.press('auth:forgotPassword');
  await app.press('auth:reset.submit');
}

export const ACCOUNT_SCENARIOS: Scenario[] = [
  { name: 'sign-in-empty', account: null },
  { name: 'sign-in-invalid', account: null, run: app => app.press('auth:signIn') },
  { name: 'sign-in-loading', account: null, run: app => submitSignIn(app, 'pending') },
  { name: 'sign-in-offline', account: null, run: app => submitSignIn(app, 'unreachable') },
  {
    name: 'sign-in-error',
    account: null,
    run: app => submitSignIn(app, { status: 403, code: 'account_disabled' }),
  },
  {
    name: 'forgot-password-offline',
    account: null,
    run: app => submitPasswordReset(app, 'unreachable'),
  },
  {
    name: 'forgot-password-sent',
    account: null,
    run: app => submitPasswordReset(app, { body: () => ({}) }),
  },
  { name: 'settings-full', run: app => app.openTab('Settings') },
  {
    name: 'settings-denied',
    prepare: app => app.storeItem('preview:notificationPermission', 'denied'),
    run: app => app.openTab('Settings'),
    scrollTo: 'alarm:settings.title',
  },
  {
    name: 'settings-sign-out-dialog',
    run: app => app.openTab('Settings').then(() => app.press('settings:signOut.action')),
  },
  {
    name: 'crash',
    // A subscription card throws on a date that it cannot parse.
    prepare: app =>
      app.api.override(/^\/subscriptions/, {
        revive: (key, value) => (key === 'endDate' ? 'invalid' : value),
      }),
    run: async app => {
      await app.openTab('Subscriptions');
      await app.findControl('navigation:crash.restart').waitFor();
    },
  },
];
