import { type KeyValueStorage } from "@/core/services/key-value-storage";

type FailureRule = (method: keyof KeyValueStorage) => boolean;

interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Makes each call for which `rule` returns true reject without effect. */
  setFailureRule(rule: FailureRule | undefined): void;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(entries);
  let failureRule: FailureRule | undefined;

  async function runCall<T>(method: keyof KeyValueStorage, operation: () => T): Promise<T> {
    if (failureRule?.(method)) {
      throw new Error(`Simulated storage failure in method=${method}`);
    }
    return operation();
  }

  return {
    values,
    setFailureRule(rule) {
      failureRule = rule;
    },
    getItem: (key) => runCall("getItem", () => values.get(key) ?? null),
    setItem: (key, value) => runCall("setItem", () => void values.set(key, value)),
    getAllKeys: () => runCall("getAllKeys", () => [...values.keys()]),
    multiRemove: (keys) => runCall("multiRemove", () => keys.forEach((key) => values.delete(key))),
  };
}
