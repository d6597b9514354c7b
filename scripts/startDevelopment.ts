// Starts the dev server, Metro for a phone's development build, and the browser preview.
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

process.loadEnvFile('server/dev/dev.env');
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${process.env.PORT}`;

if (!existsSync('server/node_modules')) {
  console.error('The server\'s packages are missing. Run "npm ci --prefix server" first.');
  process.exit(1);
}

console.log(`Browser preview:    http://localhost:${previewPort}`);
console.log(`Metro for a phone:  http://localhost:${metroPort}`);
console.log(`The app's API URL:  ${apiUrl}\n`);

const env = {
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The preview would otherwise open before the server is ready.
  BROWSER: 'none',
};

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'server' },
    { name: 'metro', command: `expo start --dev-client --port ${metroPort}`, env },
    { name: 'preview', command: `expo start dev --web --port ${previewPort}`, env },
  ],
  { prefixColors: 'auto', padPrefix: true, killOthersOn: ['failure', 'success'] }
);

// concurrently has already printed the output and the exit code of the failed command.
result.catch(() => (process.exitCode = 1));
