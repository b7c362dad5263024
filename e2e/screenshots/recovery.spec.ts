import { pickBackupFile, readExportedFile } from "../backup-files";
import { openApp, pressButton, pressControl, test } from "../preview";
import { captureState } from "./capture";
import { openCard, openSheet } from "./card-steps";

const UNREADABLE = { scenario: "free", storage: "unreadable" };

test.use({ expectedLog: /Failed to (load the|store an empty) wallet|Simulated render failure/ });

captureState("recovery-unreadable", { ...UNREADABLE, isDense: true });
captureState("recovery-retry-failed", UNREADABLE, (page) => pressButton(page, "Try again"));
captureState("recovery-start-over", UNREADABLE, (page) => pressButton(page, "Start over"));
captureState("recovery-newer-version", {}, async (page) => {
  await page.addInitScript(() => localStorage.setItem("earnback/wallet", '{"schemaVersion":2}'));
  await page.reload();
  await page.getByText("Earnback needs an update").waitFor();
});
captureState("recovery-start-over-failed", {}, async (page) => {
  await page.addInitScript(() => localStorage.setItem("earnback/wallet", "{"));
  await page.reload();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Simulated storage failure");
    };
  });
  await pressButton(page, "Start over");
  await pressButton(page, "Erase and start over");
  await page.getByText("Couldn’t start over").waitFor();
});

captureState(
  "crash",
  { scenario: "household", datePicker: "throwing", isDense: true },
  async (page) => {
    await pressControl(page, "tab", "Settings");
    await pressButton(page, /^Sign-up bonuses/);
    await openSheet(page, /^Edit bonus/, "Sign-up bonus");
    await pressButton(page, /^Deadline/);
    await page.getByText("Something went wrong").waitFor();
  },
);

// The user opens a card while a backup without that card is still being stored.
captureState("missing-card", { scenario: "empty" }, async (page) => {
  await pressControl(page, "tab", "Settings");
  const emptyBackup = await readExportedFile(page, /^Save a backup/);
  await openApp(page, { scenario: "free", storage: "slow" });
  await pressControl(page, "tab", "Settings");
  await pickBackupFile(page, emptyBackup);
  await page.getByText("Restore this backup?").waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await pressButton(page, "Replace my wallet");
  await page.clock.runFor(1000);
  await pressControl(page, "tab", "Wallet");
  await openCard(page, "Amex Gold");
  await page.clock.resume();
  await page.getByText("Card not found").waitFor();
});
