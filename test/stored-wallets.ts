import { createWalletRepository } from "@/core/storage/wallet-repository";
import { createSequentialId, unwrapResult } from "@/dev/samples/builders";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";
import { parseBackup, serializeBackup } from "@/domain/backup";

export const EXPORTED_AT = "2027-04-20T19:00:00.000Z";

export function createRepository(storage) {
  return createWalletRepository({ storage, createId: createSequentialId });
}

/** Returns a new storage that holds `wallet`. */
export async function storeWallet(wallet) {
  const storage = createMemoryStorage();
  await createRepository(storage).saveWallet(wallet);
  return storage;
}

/** Returns the wallet that a new process would load from the values of `storage`. */
export async function reopenWallet(storage) {
  return unwrapResult(await createRepository(createMemoryStorage(storage.values)).loadWallet());
}

/** Exports `wallet` and imports the file without a catalogue. */
export function roundTripBackup(wallet) {
  return unwrapResult(parseBackup(serializeBackup(wallet, EXPORTED_AT), []));
}
