import type { ResponseOverride } from './ApiProxy';
import type { AppDriver } from './AppDriver';
import { openCriticalAlert } from './navigation';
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

async function openSignOutDialog(app: AppDriver): Promise<void> {
  await app.openTab('Settings');
  await app.press('settings:signOut.action');
}

async function requestTestAlarm(app: AppDriver, response: ResponseOverride): Promise<void> {
  app.api.override(/^\/devices\/test-alarm/, response);
  await app.openTab('Settings');
  await app.press('alarm:settings.testAlarm');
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
    name: 'sign-in-session-ended',
    run: async app => {
      app.api.override(/^\/(alerts|auth\/refresh)/, { status: 401, code: 'invalid_token' });
      await app.openTab('Alerts');
      await app.findControl('auth:signIn').waitFor();
    },
  },
  {
    name: 'sign-in-sign-out-pending',
    run: async app => {
      await app.goOffline();
      await openSignOutDialog(app);
      await app.press('settings:signOut.action');
      await app.findControl('auth:signIn').waitFor();
    },
  },
  { name: 'forgot-password-empty', account: null, run: app => app.press('auth:forgotPassword') },
  {
    name: 'forgot-password-invalid',
    account: null,
    run: app => app.press('auth:forgotPassword').then(() => app.press('auth:reset.submit')),
  },
  {
    name: 'forgot-password-loading',
    account: null,
    run: app => submitPasswordReset(app, 'pending'),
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
    name: 'settings-unregistered',
    prepare: app => app.api.override(/^\/devices$/, { status: 500, code: 'internal_error' }),
    run: app => app.openTab('Settings'),
    scrollTo: 'alarm:settings.title',
  },
  {
    name: 'settings-test-alarm-sent',
    run: app => requestTestAlarm(app, { body: () => ({}) }),
    scrollTo: 'alarm:settings.soundTest',
  },
  {
    name: 'settings-test-alarm-error',
    run: app => requestTestAlarm(app, 'unreachable'),
    scrollTo: 'alarm:settings.soundTest',
  },
  {
    name: 'settings-sign-out-dialog',
    run: openSignOutDialog,
  },
  {
    name: 'settings-sign-out-unsent',
    account: 'operator',
    run: async app => {
      await openCriticalAlert(app);
      await app.goOffline();
      await app.press('alert:detail.acknowledge');
      await app.press('common:actions.back');
      await openSignOutDialog(app);
    },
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
