import { devices } from "@playwright/test";

import { pickBackupFile, readExportedFile } from "../backup-files";
import { pressButton, pressControl, test } from "../preview";
import { captureState } from "./capture";

const SAVE_BUTTON = /^Save a backup/;

async function exportBackup(page) {
  await pressControl(page, "tab", "Settings");
  return readExportedFile(page, SAVE_BUTTON);
}

captureState("backup-section", { scenario: "household", isDense: true }, async (page) => {
  await pressControl(page, "tab", "Settings");
  await page
    .getByRole("button", { name: SAVE_BUTTON })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
});
captureState("backup-confirmation", { scenario: "lapsed", isDense: true }, async (page) => {
  await pickBackupFile(page, await exportBackup(page));
  await page.getByText("Restore this backup?").waitFor();
});
captureState("backup-progress", { scenario: "free" }, async (page) => {
  await pressControl(page, "tab", "Settings");
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => undefined);
  });
  await pickBackupFile(page, "{}");
});
captureState("backup-damaged", { scenario: "free" }, async (page) => {
  await pickBackupFile(page, (await exportBackup(page)).slice(0, -100));
  await page.getByText("Can’t restore this file").waitFor();
});

test.describe("on Android", () => {
  test.use({ userAgent: devices["Pixel 7"].userAgent });
  captureState("backup-destination", { scenario: "free" }, async (page) => {
    await pressControl(page, "tab", "Settings");
    await pressButton(page, SAVE_BUTTON);
  });
});

test.describe("when writing fails", () => {
  test.use({ expectedLog: /^Failed to (save the wallet|store the backup|export a file)/ });
  captureState("backup-not-restored", { scenario: "free", storage: "unwritable" }, async (page) => {
    await pickBackupFile(page, await exportBackup(page));
    await pressButton(page, "Replace my wallet");
    await page.getByText("Backup not restored").waitFor();
  });
  captureState("backup-not-exported", { scenario: "free" }, async (page) => {
    await pressControl(page, "tab", "Settings");
    await page.evaluate(() => {
      URL.createObjectURL = () => {
        throw new Error("Simulated export failure");
      };
    });
    await pressButton(page, SAVE_BUTTON);
  });
});
