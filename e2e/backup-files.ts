import { readFile } from "node:fs/promises";

import { pressButton } from "./preview";

/** Presses the button named `name` and returns the text of the file that it exports. */
export async function readExportedFile(page, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, name)]);
  return readFile(await download.path(), "utf8");
}

/** Starts a restore and picks a file with `text`. */
export async function pickBackupFile(page, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Restore from a backup"),
  ]);
  await fileChooser.setFiles({
    name: "backup.json",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(text),
  });
}
