import { AppState } from "react-native";

import { createSequentialId } from "@/dev/samples/builders";
import { createFakeClock } from "@/dev/stand-ins/fake-clock";
import { createMemoryReminderScheduler } from "@/dev/stand-ins/memory-reminder-scheduler";
import { createMemoryWidgetPublisher } from "@/dev/stand-ins/memory-widget-publisher";
import { recordClaim } from "@/domain/actions/claims";
import { updateSettings } from "@/domain/actions/settings";
import { createTestWallet, PERK_KEY } from "@/test/wallets";

import { startReminderWidgetSync } from "./reminder-widget-sync";
import { createWalletStore } from "./wallet-store";

jest.mock("react-native", () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

let services;
let store;
let stopSync;
let replaceNotifications;

const waitForRebuild = () => jest.advanceTimersByTimeAsync(1000);
const getNextNotification = () => services.reminderScheduler.getPendingNotifications()[0];

function setAppState(state) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

function claimAmount(amount) {
  const claim = { ...PERK_KEY, claimId: createSequentialId(), amount, claimedOn: "2027-04-20" };
  store.getState().dispatch(recordClaim, claim);
}

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
  services = {
    clock: createFakeClock("2027-04-20"),
    createId: createSequentialId,
    reminderScheduler: createMemoryReminderScheduler(),
    widgetPublisher: createMemoryWidgetPublisher(),
  };
  store = createWalletStore(createTestWallet(), { saveWallet: jest.fn() }, services);
  stopSync = startReminderWidgetSync(store, services);
  await waitForRebuild();
  replaceNotifications = jest.spyOn(services.reminderScheduler, "replaceNotifications");
});

afterEach(() => stopSync());

describe("triggers", () => {
  it("rebuilds the reminders and the snapshot on launch", () => {
    expect(getNextNotification().fireOn).toBe("2027-04-27");
    expect(services.widgetPublisher.snapshots).toHaveLength(1);
  });

  it("does no work right after a change", async () => {
    claimAmount(1000);
    await jest.advanceTimersByTimeAsync(100);
    expect(replaceNotifications).not.toHaveBeenCalled();
  });

  it("merges a burst of changes into one rebuild", async () => {
    claimAmount(100);
    claimAmount(200);
    await waitForRebuild();
    expect(replaceNotifications).toHaveBeenCalledTimes(1);
    expect(getNextNotification().body).toBe("$7 left to use on Test Card.");
  });

  it("rebuilds without the delay when the app goes to the background", async () => {
    claimAmount(1000);
    setAppState("background");
    await jest.advanceTimersByTimeAsync(0);
    expect(getNextNotification().fireOn).toBe("2027-05-28");
  });

  it("rebuilds when the date changes", async () => {
    services.clock.setDate("2027-05-01", "00:00");
    store.getState().refreshToday();
    await waitForRebuild();
    expect(services.widgetPublisher.snapshots.at(-1).createdOn).toBe("2027-05-01");
  });

  it("rebuilds after an import", async () => {
    await store.getState().replaceWallet(createTestWallet({ cards: [] }));
    await waitForRebuild();
    expect(getNextNotification()).toBeUndefined();
  });

  it("writes nothing when a change affects neither result", async () => {
    store.getState().dispatch(updateSettings, { appearance: "dark" });
    await waitForRebuild();
    expect(replaceNotifications).not.toHaveBeenCalled();
    expect(services.widgetPublisher.snapshots).toHaveLength(1);
  });

  it("writes unchanged results again on foreground", async () => {
    setAppState("active");
    await waitForRebuild();
    expect(replaceNotifications).toHaveBeenCalledTimes(1);
    expect(services.widgetPublisher.snapshots).toHaveLength(2);
  });

  it("moves reminders to 09:00 in a new time zone", async () => {
    services.clock.setTimeZone("America/New_York");
    setAppState("active");
    await waitForRebuild();
    expect(getNextNotification().fireAt).toBe("2027-04-27T13:00:00.000Z");
  });
});

describe("overlapping rebuilds", () => {
  it("starts the second only after the first ends", async () => {
    let finishFirstWrite;
    replaceNotifications.mockReturnValueOnce(
      new Promise((resolve) => (finishFirstWrite = resolve)),
    );
    claimAmount(100);
    await waitForRebuild();
    claimAmount(900);
    await waitForRebuild();
    expect(replaceNotifications).toHaveBeenCalledTimes(1);

    finishFirstWrite();
    await waitForRebuild();
    expect(getNextNotification().fireOn).toBe("2027-05-28");
  });
});

describe("a failed schedule", () => {
  const error = new Error("Scheduling failed");

  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementation();
    replaceNotifications.mockRejectedValueOnce(error);
    claimAmount(1000);
    await waitForRebuild();
  });

  it("is logged", () => {
    expect(console.warn).toHaveBeenCalledWith("Failed to schedule the reminders", error);
  });

  it("does not block the snapshot", () => {
    expect(services.widgetPublisher.snapshots).toHaveLength(2);
  });

  it("is retried at the next launch", async () => {
    stopSync();
    stopSync = startReminderWidgetSync(store, services);
    await waitForRebuild();
    expect(getNextNotification().fireOn).toBe("2027-05-28");
  });

  it("is retried by the next rebuild, even with the same result", async () => {
    store.getState().dispatch(updateSettings, { appearance: "dark" });
    await waitForRebuild();
    expect(getNextNotification().fireOn).toBe("2027-05-28");
  });
});
