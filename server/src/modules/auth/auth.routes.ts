import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { authContracts } from './auth.schemas.js';
import { createAuthRateLimiter } from './authRateLimiter.js';
import { getClientAddress } from './getClientAddress.js';
import { sendPasswordReset } from './passwordLink.service.js';
import { refreshSession, signIn, signOut } from './session.service.js';

export function createAuthRoutes(context: ServerContext): Route[] {
  const rateLimiter = createAuthRateLimiter(context.dataSource);
  return [
    implementRoute(authContracts.signIn, ({ body: { email, password }, request }) =>
      rateLimiter.limitSignIn({ email, address: getClientAddress(request) }, () =>
        signIn(context, email, password)
      )
    ),
    implementRoute(authContracts.refreshSession, ({ body }) =>
      refreshSession(context, body.refreshToken)
    ),
    implementRoute(authContracts.signOut, ({ body }) =>
      signOut(context, body.refreshToken, body.deviceToken)
    ),
    implementRoute(authContracts.requestPasswordReset, async ({ body: { email }, request }) => {
      const address = getClientAddress(request);
      if (!(await rateLimiter.limitPasswordReset({ email, address }))) return;
      // Not awaited: neither the account's existence nor the SMTP server affects the reply's timing.
      context.backgroundTasks.add('Password reset e-mail', sendPasswordReset(context, email));
    }),
  ];
}
