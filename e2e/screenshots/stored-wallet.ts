import { storeWallet } from "@/test/stored-wallets";

/** Puts `wallet` in the preview's persistent storage from the next page load. */
export async function seedPreviewStorage(page, wallet) {
  const storage = await storeWallet(wallet);
  await storage.setItem("earnback-dev/entitlement", wallet.settings.entitlement);
  await page.addInitScript(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...storage.values],
  );
}
