import { createWalletRepository } from "@/core/storage/wallet-repository";
import { createSequentialId } from "@/dev/samples/builders";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";

import { openApp } from "../preview";

/** Puts `wallet` in the preview's persistent storage from the next page load. */
export async function storeWallet(page, wallet) {
  const storage = createMemoryStorage();
  await createWalletRepository({ storage, createId: createSequentialId }).saveWallet(wallet);
  await storage.setItem("earnback-dev/entitlement", wallet.settings.entitlement);
  await page.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.values],
  );
}

export async function openStoredWallet(page, wallet) {
  await storeWallet(page, wallet);
  await openApp(page);
}
