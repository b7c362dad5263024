import { createWalletRepository } from "@/core/storage/wallet-repository";
import { createSequentialId } from "@/dev/samples/builders";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";

import { openApp } from "../preview";

/** Reopens the preview with `wallet` in its persistent storage, for a state that no scenario has. */
export async function openStoredWallet(page, wallet) {
  const storage = createMemoryStorage();
  await createWalletRepository({ storage, createId: createSequentialId }).saveWallet(wallet);
  await storage.setItem("earnback-dev/entitlement", wallet.settings.entitlement);
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.values],
  );
  await openApp(page);
}
