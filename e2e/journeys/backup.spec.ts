import { expect } from "@playwright/test";

import { pickBackupFile, readExportedFile } from "../backup-files";
import { openApp, pressButton, pressControl, test } from "../preview";

test("a backup moves a wallet to a fresh install, which keeps it after a restart", async ({
  page,
}) => {
  await openApp(page, { scenario: "household" });
  const expectedTotal = await page.getByLabel(/^Year: /).getAttribute("aria-label");
  await pressControl(page, "tab", "Settings");
  const backupText = await readExportedFile(page, /^Save a backup/);

  await openApp(page);
  await pickBackupFile(page, backupText);
  await pressButton(page, "Restore");
  await expect(page.getByLabel(expectedTotal)).toBeVisible();
  await expect(page.getByText("Backup restored")).toBeHidden();

  await page.reload();
  await expect(page.getByLabel(expectedTotal)).toBeVisible();
});

test("a truncated backup is refused and the wallet stays as it was", async ({ page }) => {
  await openApp(page, { scenario: "free" });
  const expectedTotal = await page.getByLabel(/^Year: /).getAttribute("aria-label");
  await pressControl(page, "tab", "Settings");
  const backupText = await readExportedFile(page, /^Save a backup/);

  await pickBackupFile(page, backupText.slice(0, -100));
  await expect(page.getByText("This backup is damaged")).toBeVisible();
  await pressButton(page, "Close");
  await pressControl(page, "tab", "Wallet");
  await expect(page.getByLabel(expectedTotal)).toBeVisible();
});
