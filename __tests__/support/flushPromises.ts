/** Resolves once the pending microtasks, in which the stand-ins answer, have run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
