import { type KeyValueStorage } from "@/core/services/key-value-storage";

/** Android accepts a larger value but cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;

export class ValueTooLargeError extends Error {}

export async function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const text = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new ValueTooLargeError(
      `The value for key=${key} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
  await storage.setItem(key, text);
}
