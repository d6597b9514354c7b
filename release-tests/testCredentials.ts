import { execFileSync } from 'node:child_process';

import { DISABLED_EMAIL, MOCK_PASSWORD, USERS } from '~dev/api/fixtures/users';

/** A process of its own, because the server's modules need the server's compiler options. */
function listServerCredentials(): string[] {
  const args = ['--import', 'tsx', 'dev/printDevCredentials.ts'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: 'server', encoding: 'utf8' }));
}

const TEST_CREDENTIALS = new Set([
  ...listServerCredentials(),
  ...Object.values(USERS).map(({ email }) => email),
  DISABLED_EMAIL,
  MOCK_PASSWORD,
]);

/** Hermes stores a string as UTF-16 when any of its characters is not ASCII. */
export function findTestCredentials(content: Buffer): string[] {
  return [...TEST_CREDENTIALS].filter(
    credential => content.includes(credential) || content.includes(credential, 0, 'utf16le')
  );
}
