import type { Logger } from 'pino';

export interface BackgroundLoop {
  /** Runs the step without waiting for the interval: now, or right after the current run. */
  wake(): void;
  /** Resolves once the current run has finished. */
  stop(): Promise<void>;
}

export interface BackgroundLoopOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
  runStep(): Promise<unknown>;
}

/** Runs a step now and then at an interval, never concurrently. A failed run is only logged. */
export function startBackgroundLoop(options: BackgroundLoopOptions): BackgroundLoop {
  const { name, intervalMs, logger, runStep } = options;
  let isStopped = false;
  let wake: () => void;

  async function runUntilStopped(): Promise<void> {
    while (!isStopped) {
      const nextRunDue = new Promise<void>(resolve => (wake = resolve));
      await runStep().catch(error => logger.error({ err: error }, `${name} failed`));
      const timer = setTimeout(wake, intervalMs);
      await nextRunDue;
      clearTimeout(timer);
    }
  }

  const finished = runUntilStopped();
  return {
    wake: () => wake(),
    stop() {
      isStopped = true;
      wake();
      return finished;
    },
  };
}
