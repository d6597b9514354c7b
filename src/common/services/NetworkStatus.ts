import type { Unsubscribe } from './Unsubscribe';

export interface NetworkStatus {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
