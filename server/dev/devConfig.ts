import { configSchema, parseSettings, type Config } from '../src/config.js';
import { loadDevEnvironment } from './loadDevEnvironment.js';

/** Returns the server's address for a client on this machine. */
export function getLocalUrl({ HOST, PORT }: Pick<Config, 'HOST' | 'PORT'>): string {
  return `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${PORT}`;
}

/** PUBLIC_URL follows HOST and PORT unless the environment sets it. */
export function loadDevConfig(): Config {
  loadDevEnvironment();
  const address = parseSettings(configSchema.pick({ HOST: true, PORT: true }), process.env);
  return parseSettings(configSchema, { PUBLIC_URL: getLocalUrl(address), ...process.env });
}
