import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  restart(): Promise<void>;
}
