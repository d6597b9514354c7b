import type { Unsubscribe } from '~/common/services/Unsubscribe';

export interface Observable<Value> {
  setValue(value: Value): void;
  /** Calls `listener` with the current value, then on each change. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    setValue: value => {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe: listener => {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
