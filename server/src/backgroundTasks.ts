import type { Logger } from 'pino';

/** Work that continues after its request was answered. Shutdown waits for it. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: Logger) {}

  /** A failure is only logged. */
  add(name: string, task: Promise<unknown>): void {
    const pendingTask = task
      .catch(error => this.logger.error({ err: error }, `${name} failed`))
      .finally(() => this.pendingTasks.delete(pendingTask));
    this.pendingTasks.add(pendingTask);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.pendingTasks);
  }
}
