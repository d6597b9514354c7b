import { vi } from 'vitest';

/** Far above the server's longest recovery time of 60 s, so that a loaded machine passes. */
const TIMEOUT_MS = 150_000;

export function waitUntil(condition: () => boolean | Promise<boolean>, intervalMs = 100) {
  return vi.waitUntil(condition, { timeout: TIMEOUT_MS, interval: intervalMs });
}

/** Repeats `assertion` until it passes. At the timeout it throws the last failure. */
export function waitForAssertion(assertion: () => void | Promise<void>) {
  return vi.waitFor(assertion, { timeout: TIMEOUT_MS, interval: 250 });
}
