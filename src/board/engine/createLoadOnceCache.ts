/** Holds values that load asynchronously and are never evicted. */
interface LoadOnceCache<Value> {
  get(key: string): Value | undefined;
  /** Concurrent calls for one key share a load. A load that fails is tried again by the next call. */
  load(key: string, loadValue: () => Promise<Value>): Promise<void>;
}

export function createLoadOnceCache<Value>(): LoadOnceCache<Value> {
  const values = new Map<string, Value>();
  const loads = new Map<string, Promise<void>>();
  return {
    get: key => values.get(key),
    load(key, loadValue) {
      const load =
        loads.get(key) ??
        loadValue().then(
          value => void values.set(key, value),
          (error: unknown) => {
            loads.delete(key);
            throw error;
          },
        );
      loads.set(key, load);
      return load;
    },
  };
}
