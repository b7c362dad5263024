import { type KeyValueStorage } from "@/core/services/key-value-storage";

const WRITE_DELAY_MS = 3000;

/** Returns `storage` with each `setItem` delayed. */
export function createSlowStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async setItem(key, value) {
      await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
      await storage.setItem(key, value);
    },
  };
}
