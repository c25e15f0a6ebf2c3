import { createEmitter } from './createEmitter';

/** An immutable value in the shape that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  getValue(): Value;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

interface WritableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  let currentValue = initialValue;
  const { subscribe, notifyListeners } = createEmitter();
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      notifyListeners();
    },
    subscribe,
  };
}
