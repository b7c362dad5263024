import { act, fireEvent, screen } from "@testing-library/react-native";

import { serializeBackup } from "@/domain/backup";
import { LIMITS } from "@/domain/limits";
import fixture from "@/test/fixtures/backup-v1.json";
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
  setAppState,
} from "@/test/render-app";
import { EXPORTED_AT } from "@/test/stored-wallets";
import { addClaims, createTestWallet } from "@/test/wallets";

const BACKUP_TEXT = JSON.stringify(fixture);
const TEN_CARD_BACKUP_TEXT = serializeBackup(
  createTestWallet({ cards: Array(10).fill({}) }),
  EXPORTED_AT,
);
const SAVE_BUTTON = /^Save a backup/;

function createClaimedWallet(settings) {
  return addClaims(createTestWallet({ settings }), { amount: 600, claimedOn: "2027-04-05" });
}

async function openSettings(options) {
  const services = await renderApp({ wallet: createClaimedWallet(), ...options });
  await pressControl("tab", "Settings");
  return services;
}

async function pickFile(services, text, overrides) {
  const file = services.backupFiles.selectFile(text, overrides);
  await pressButton("Restore from a backup");
  return file;
}

async function restoreBackup(services, text) {
  await pickFile(services, text);
  await pressButton("Replace my wallet");
}

it("restores every card, claim and setting of an export on a fresh install", async () => {
  const oldServices = await openSettings({
    wallet: createClaimedWallet({ appearance: "dark", defaultReminderDays: 9 }),
  });
  await pressButton(SAVE_BUTTON);
  screen.unmount();
  const newServices = await renderApp();
  await pickFile(newServices, oldServices.backupFiles.sharedFiles[0].text);
  await pressButton("Restore");
  expect(screen.getByLabelText("Month: $6 claimed, $4 left")).toBeOnTheScreen();
  expect(await readStoredWallet(newServices)).toEqual(await readStoredWallet(oldServices));
});

it("lets the file picker close before it asks to restore", async () => {
  const { backupFiles } = await openSettings();
  backupFiles.selectFile(BACKUP_TEXT);
  await act(async () => fireEvent.press(screen.getByRole("button", { name: /^Restore from/ })));
  await advanceTime(300);
  expect(screen.queryByText("Restore this backup?")).not.toBeOnTheScreen();
  await advanceTime();
  expect(screen.getByText("Restore this backup?")).toBeOnTheScreen();
});

describe("exporting", () => {
  it.each([
    [undefined, "Never exported"],
    ["2027-04-19", "Exported yesterday"],
    ["2027-04-08", "Exported 12 days ago"],
    ["2026-12-31", "Exported Dec 31, 2026"],
  ])("shows a last export on %s as %s", async (lastBackupOn, expectedText) => {
    await openSettings({ wallet: createClaimedWallet({ lastBackupOn }) });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shares a dated backup and records the export", async () => {
    const { backupFiles } = await openSettings();
    await pressButton(SAVE_BUTTON);
    expect(backupFiles.sharedFiles).toMatchObject([{ name: "earnback-backup-2027-04-20.json" }]);
    expect(screen.getByText("Exported today")).toBeOnTheScreen();
  });

  it("opens one share sheet for a double tap", async () => {
    const { backupFiles } = await openSettings();
    backupFiles.shareFile.mockReturnValue(new Promise(() => undefined));
    await pressButton(SAVE_BUTTON);
    await pressButton(SAVE_BUTTON);
    expect(backupFiles.shareFile).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["a backup", SAVE_BUTTON],
    ["the claims", /^Export claims/],
  ])("shows progress in its row while exporting %s", async (_description, name) => {
    const { backupFiles } = await openSettings();
    backupFiles.shareFile.mockReturnValue(new Promise(() => undefined));
    await pressButton(name);
    expect(screen.getByRole("button", { name: /Exporting…$/ })).toHaveAccessibleName(name);
  });

  it("shows progress before it creates the file", async () => {
    const { backupFiles } = await openSettings();
    await act(async () => fireEvent.press(screen.getByRole("button", { name: SAVE_BUTTON })));
    expect(screen.getByText("Exporting…")).toBeOnTheScreen();
    expect(backupFiles.shareFile).not.toHaveBeenCalled();
    await advanceTime();
  });

  it("reports a failure and records no export", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const services = await openSettings();
    services.backupFiles.shareFile.mockRejectedValue(new Error("No space left on device"));
    await pressButton(SAVE_BUTTON);
    expect(screen.getByText("Nothing was exported")).toBeOnTheScreen();
    expect((await readStoredWallet(services)).settings.lastBackupOn).toBeUndefined();
  });

  it.each([
    ["records an export to a directory", true, "Exported today"],
    ["records no export when the directory picker is cancelled", false, "Never exported"],
  ])("%s", async (_name, isSaved, expectedText) => {
    const { backupFiles } = await openSettings();
    backupFiles.saveFile = jest.fn().mockResolvedValue(isSaved);
    await pressButton(SAVE_BUTTON);
    await pressButton("Save to a folder");
    expect(backupFiles.saveFile).toHaveBeenCalledTimes(1);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("offers the share sheet beside the directory picker", async () => {
    const { backupFiles } = await openSettings();
    backupFiles.saveFile = jest.fn();
    await pressButton(SAVE_BUTTON);
    await pressButton("Share");
    expect(backupFiles.sharedFiles).toHaveLength(1);
  });

  it("shares the claims as CSV", async () => {
    const { backupFiles } = await openSettings();
    await pressButton("Export claims for a spreadsheet");
    expect(backupFiles.sharedFiles).toEqual([
      {
        name: "earnback-claims-2027-04-20.csv",
        mimeType: "text/csv",
        text: expect.stringContaining("2027-04-05,You,Test Card,Dining credit,Dining,6.00,No"),
      },
    ]);
  });

  it("shares no CSV when there are no claims", async () => {
    const { backupFiles } = await openSettings({ wallet: createTestWallet() });
    await pressButton("Export claims for a spreadsheet");
    expect(screen.getByText(/^No claims to export yet/)).toBeOnTheScreen();
    expect(backupFiles.sharedFiles).toEqual([]);
  });

  it("deletes the last shared copy at launch", async () => {
    const { backupFiles } = await renderApp();
    expect(backupFiles.deleteSharedCopy).toHaveBeenCalledTimes(1);
  });
});

describe("restoring", () => {
  it("shows what the file holds and what it replaces", async () => {
    await pickFile(await openSettings(), BACKUP_TEXT);
    expect(
      screen.getByLabelText(/from Apr 20, 2027: 2 cards, 9 claims and 2 people/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/On this phone now: 1 card and 1 claim/)).toBeOnTheScreen();
  });

  it("shows progress while it reads the file", async () => {
    await pickFile(await openSettings(), "", { readText: () => new Promise(() => undefined) });
    expect(screen.getByLabelText("Restore from a backup, Loading…")).toBeOnTheScreen();
  });

  it("shows progress while it stores the backup", async () => {
    const services = await openSettings();
    jest.spyOn(services.storage, "setItem").mockReturnValue(new Promise(() => undefined));
    await restoreBackup(services, BACKUP_TEXT);
    expect(screen.getByLabelText("Restore from a backup, Loading…")).toBeOnTheScreen();
  });

  it("changes nothing when the confirmation is cancelled", async () => {
    const services = await openSettings();
    const expectedWallet = await readStoredWallet(services);
    await pickFile(services, BACKUP_TEXT);
    await pressButton("Cancel");
    expect(await readStoredWallet(services)).toEqual(expectedWallet);
  });

  it("shows no dialog when the picker is cancelled", async () => {
    await openSettings();
    await pressButton("Restore from a backup");
    expect(screen.queryByText(/restore this/i)).toBeNull();
  });

  it("opens one picker for a double tap", async () => {
    const { backupFiles } = await openSettings();
    const button = screen.getByRole("button", { name: "Restore from a backup" });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(backupFiles.pickFile).toHaveBeenCalledTimes(1);
  });

  it("deletes its copy of the file", async () => {
    const file = await pickFile(await openSettings(), BACKUP_TEXT);
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it("stays on the free plan when the file says premium", async () => {
    const services = await openSettings({ billing: "unreachable" });
    await restoreBackup(services, BACKUP_TEXT);
    expect((await readStoredWallet(services)).settings).toEqual({
      ...fixture.settings,
      entitlement: "free",
    });
  });

  it("says how many cards the free plan makes read-only", async () => {
    await pickFile(await openSettings(), TEN_CARD_BACKUP_TEXT);
    expect(screen.getByText(/7 cards will be read-only/)).toBeOnTheScreen();
  });

  it("keeps all ten cards on the free plan", async () => {
    const services = await openSettings();
    await restoreBackup(services, TEN_CARD_BACKUP_TEXT);
    expect((await readStoredWallet(services)).userCards).toHaveLength(10);
  });

  it("does not open the recap for a backup from last month", async () => {
    const services = await openSettings({ today: "2027-05-10" });
    await restoreBackup(services, BACKUP_TEXT);
    await setAppState("active");
    expect(screen.getByText("Backup restored")).toBeOnTheScreen();
    expect(screen.queryByText(/recap/i)).toBeNull();
    expect((await readStoredWallet(services)).settings.lastRecapMonth).toBe("2027-05");
  });

  it("stores the backup on a retry after storage fails", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const services = await openSettings();
    services.storage.setFailureRule((method) => method === "setItem");
    await restoreBackup(services, BACKUP_TEXT);
    expect(screen.getByText("Backup not restored")).toBeOnTheScreen();
    services.storage.setFailureRule(undefined);
    await pressButton("Try again");
    expect((await readStoredWallet(services)).userCards).toHaveLength(2);
  });
});

describe("a file that cannot be restored", () => {
  it.each([
    ["truncated", BACKUP_TEXT.slice(0, -40), /damaged: it is cut short/],
    [
      "missing a claim’s card",
      JSON.stringify({ ...fixture, userCards: fixture.userCards.slice(0, 1) }),
      /a claim belongs to a card that is missing/,
    ],
    ["from a newer version", JSON.stringify({ ...fixture, schemaVersion: 2 }), /newer version/],
    ["not a backup", "Date,Owner,Card", /isn’t an Earnback backup/],
  ])("names the cause and changes nothing when it is %s", async (_name, text, expectedMessage) => {
    const services = await openSettings();
    const expectedValues = new Map(services.storage.values);
    await pickFile(services, text);
    await advanceTime(10_000);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(expectedValues);
  });

  it("is not read when it is too large", async () => {
    const file = await pickFile(await openSettings(), "", { byteCount: LIMITS.backupBytes + 1 });
    expect(screen.getByText(/too large. A backup is at most 30 MB/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  it("has its copy deleted when reading fails", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const readText = jest.fn().mockRejectedValue(new Error("Unknown text encoding"));
    const file = await pickFile(await openSettings(), "", { readText });
    expect(screen.getByText(/This file couldn’t be read/)).toBeOnTheScreen();
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it("offers to choose another file", async () => {
    const services = await openSettings();
    await pickFile(services, "");
    services.backupFiles.selectFile(BACKUP_TEXT);
    await pressButton("Choose another file");
    await advanceTime();
    expect(screen.getByText("Restore this backup?")).toBeOnTheScreen();
  });
});
