// Prints, as a JSON array, the strings that `npm run check:release` looks for in the builds.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { DEMO_CUSTOMERS, DEMO_DEVICES, DEMO_OWNER, DEMO_PASSWORD } from './demo/demoFleet.js';

const devEnvironment: NodeJS.Dict<string> = parseEnv(
  readFileSync(new URL('dev.env', import.meta.url), 'utf8')
);
const users = [DEMO_OWNER, ...DEMO_CUSTOMERS.flatMap(customer => customer.users)];

console.log(
  JSON.stringify([
    DEMO_PASSWORD,
    ...users.map(({ email }) => email),
    ...DEMO_DEVICES.map(({ deviceKey }) => deviceKey),
    devEnvironment.JWT_SECRET,
    devEnvironment.DATABASE_URL,
  ])
);
