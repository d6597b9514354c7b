/**
 * Resolves with the name of the first SIGINT or SIGTERM. The listeners stay, because the terminal,
 * npm and tsx can each deliver the same signal.
 */
export function waitForStopSignal(): Promise<string> {
  return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
