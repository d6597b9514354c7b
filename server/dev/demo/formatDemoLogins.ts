import { DEMO_CUSTOMERS, DEMO_OWNER, DEMO_PASSWORD } from './demoFleet.js';
import type { DemoUser } from './demoTypes.js';

function formatLogin({ email, role, scopeNames, isDisabled }: DemoUser, scope: string): string {
  const access = isDisabled ? 'disabled' : (scopeNames?.join(', ') ?? scope);
  return `  ${email.padEnd(28)}${role.padEnd(10)}${access}`;
}

export function formatDemoLogins(): string {
  return [
    `Demo logins, all with the password ${DEMO_PASSWORD}:`,
    formatLogin(DEMO_OWNER, 'All customers'),
    ...DEMO_CUSTOMERS.flatMap(({ name, users }) => users.map(user => formatLogin(user, name))),
  ].join('\n');
}
