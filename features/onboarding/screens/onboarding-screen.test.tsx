import { screen } from "@testing-library/react-native";

import { serializeBackup } from "@/domain/backup";
import { pressButton, renderApp, restartApp } from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

const BANNER_TEXT = "Reminders off, enable in Settings";

async function restoreBackup({ backupFiles }) {
  backupFiles.selectFile(
    serializeBackup(createTestWallet({ addedOn: "2027-04-01" }), "2027-04-19T12:00:00.000Z"),
  );
  await pressButton("Restore from a backup");
  await pressButton("Restore");
}

describe("the first launch", () => {
  it("says that data stays on the phone", async () => {
    await renderApp();
    expect(screen.getByText("Stays on this phone")).toBeOnTheScreen();
  });

  it("requests the notification permission on Get started", async () => {
    const { reminderScheduler } = await renderApp();
    const requestPermission = jest.spyOn(reminderScheduler, "requestPermission");
    await pressButton("Get started");
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it("opens the Wallet without a banner when the permission is granted", async () => {
    await renderApp();
    await pressButton("Get started");
    expect(screen.getByRole("button", { name: "Add your first card" })).toBeOnTheScreen();
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it("opens the Wallet with the banner when the permission is denied", async () => {
    await renderApp({ permission: "denied" });
    await pressButton("Get started");
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it("opens the Wallet when the permission request fails", async () => {
    const { reminderScheduler } = await renderApp();
    jest.spyOn(console, "warn").mockImplementation();
    jest.spyOn(reminderScheduler, "requestPermission").mockRejectedValue(new Error("No activity"));
    await pressButton("Get started");
    expect(screen.getByRole("button", { name: "Add your first card" })).toBeOnTheScreen();
  });

  it("does not repeat after a restart", async () => {
    const services = await renderApp();
    await pressButton("Get started");
    await restartApp(services);
    expect(screen.getByRole("button", { name: "Add your first card" })).toBeOnTheScreen();
  });
});

describe("restoring a backup on the first launch", () => {
  it("opens the restored Wallet", async () => {
    await restoreBackup(await renderApp());
    expect(screen.getByLabelText("Month: $0 claimed, $10 left")).toBeOnTheScreen();
  });

  it("requests the notification permission", async () => {
    const services = await renderApp();
    const requestPermission = jest.spyOn(services.reminderScheduler, "requestPermission");
    await restoreBackup(services);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it("disables Get started while it reads the file", async () => {
    const { backupFiles } = await renderApp();
    backupFiles.selectFile("", { readText: () => new Promise(() => undefined) });
    await pressButton("Restore from a backup");
    expect(screen.getByRole("button", { name: "Get started" })).toBeDisabled();
  });

  it("stays in Onboarding when the picker is cancelled", async () => {
    await renderApp();
    await pressButton("Restore from a backup");
    expect(screen.getByRole("button", { name: "Get started" })).toBeEnabled();
  });
});
