import { screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { pressButton, pressControl, renderApp, setAppState } from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const BANNER = "Reminders off, enable in Settings";

async function openReminders(options) {
  const services = await renderApp({ wallet: createTestWallet(), ...options });
  await pressControl("tab", "Settings");
  await pressButton(/^Remind me/);
  return services;
}

const getNextFireTime = ({ reminderScheduler }) =>
  new Date(reminderScheduler.getPendingNotifications()[0].fireAt);

describe("the Reminders screen", () => {
  it("lists the next reminders as they will arrive", async () => {
    await openReminders();
    expect(
      screen.getByLabelText("Apr 27: Dining credit ends Apr 30. $10 left to use on Test Card."),
    ).toBeOnTheScreen();
  });

  it("reschedules when a premium user changes the lead time", async () => {
    const wallet = createTestWallet({ settings: { entitlement: "premium" } });
    const services = await openReminders({ wallet });
    await pressButton("Expiring credits, 3 days before");
    await pressControl("radio", "7 days before");
    expect(screen.getByLabelText(/^Apr 23: Dining credit/)).toBeOnTheScreen();
    expect(getNextFireTime(services)).toEqual(new Date("2027-04-23T09:00-07:00"));
  });

  it("sends a free user to the Paywall for the lead time", async () => {
    await openReminders();
    await pressButton("Expiring credits, 3 days before");
    expect(screen.getByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
  });

  it("offers to add a card to an empty wallet", async () => {
    await openReminders({ wallet: createTestWallet({ cards: [] }) });
    await pressButton("Add a card");
    expect(screen.getByRole("heading", { name: "Add a card" })).toBeOnTheScreen();
  });

  it("says when the cards need no reminder", async () => {
    await openReminders({ wallet: createTestWallet({ perks: [] }) });
    expect(screen.getByText("Nothing coming up")).toBeOnTheScreen();
  });

  it("says that nothing is scheduled while the permission is denied", async () => {
    await openReminders({ permission: "denied" });
    expect(screen.getByText("Nothing is scheduled")).toBeOnTheScreen();
  });

  it("lists the reminders once they are turned on from the empty state", async () => {
    await openReminders({ permission: "undetermined" });
    await pressButton("Turn on reminders");
    expect(screen.getByLabelText(/^Apr 27: Dining credit/)).toBeOnTheScreen();
  });
});

describe("the permission", () => {
  beforeEach(() => openSettings.mockClear());

  it("opens the system settings from the banner once it is denied", async () => {
    await renderApp({ wallet: createTestWallet(), permission: "denied" });
    await pressButton(BANNER);
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it("shows the system prompt from the banner while it still can", async () => {
    await renderApp({ wallet: createTestWallet(), permission: "undetermined" });
    await pressButton(BANNER);
    expect(openSettings).not.toHaveBeenCalled();
    expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
  });

  it("schedules on foreground after it was granted in the system settings", async () => {
    const services = await renderApp({ wallet: createTestWallet(), permission: "denied" });
    services.reminderScheduler.setPermission("granted");
    await setAppState("active");
    expect(getNextFireTime(services)).toEqual(new Date("2027-04-27T09:00-07:00"));
  });

  it("cancels everything on foreground after it was revoked", async () => {
    const { reminderScheduler } = await renderApp({ wallet: createTestWallet() });
    reminderScheduler.setPermission("denied");
    await setAppState("active");
    expect(reminderScheduler.getPendingNotifications()).toEqual([]);
  });
});

it("removes the reminder of the 27th when its credit is fully claimed", async () => {
  const services = await renderApp({ wallet: createTestWallet() });
  expect(getNextFireTime(services)).toEqual(new Date("2027-04-27T09:00-07:00"));
  await pressButton("Claim $10 Dining credit, Test Card");
  expect(getNextFireTime(services)).toEqual(new Date("2027-05-28T09:00-07:00"));
});
