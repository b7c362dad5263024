import { type KeyValueStorage } from "@/core/services/key-value-storage";

/** Android accepts a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

/**
 * iOS writes a value of at least this length atomically. For a shorter one it deletes the old value
 * before it stores the new one.
 */
const MIN_VALUE_LENGTH = 1_025;

export class ValueTooLargeError extends Error {}

export async function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const text = JSON.stringify(value).padStart(MIN_VALUE_LENGTH);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new ValueTooLargeError(
      `The value for key=${key} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
  await storage.setItem(key, text);
}

/** Resolves with undefined if `key` is not in storage. */
export async function readJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const text = await storage.getItem(key);
  return text === null ? undefined : JSON.parse(text);
}
