import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createDeviceReminderScheduler } from "./device-reminder-scheduler";

jest.mock("expo-notifications");

// The preset reports Expo Go, where importing expo-notifications warns on iOS and throws on Android.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const TARGET = { kind: "perk", userCardId: "card-1", perkId: "dining" };
const APRIL_NOTIFICATION = {
  fireOn: "2027-04-27",
  fireAt: "2027-04-27T16:00:00.000Z",
  title: "Dining credit ends Apr 30",
  body: "$10 left to use on Test Card.",
  target: TARGET,
};
const MAY_NOTIFICATION = {
  ...APRIL_NOTIFICATION,
  fireOn: "2027-05-28",
  fireAt: "2027-05-28T16:00:00.000Z",
};

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const getFirstRequest = () => Notifications.scheduleNotificationAsync.mock.calls[0][0];
const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder[0];

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  scheduler = createDeviceReminderScheduler();
});

describe("on iOS", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "ios");
  });

  it("schedules a calendar trigger without a time zone", async () => {
    await scheduler.replaceNotifications([APRIL_NOTIFICATION]);
    expect(getFirstRequest().trigger).toEqual({
      type: "calendar",
      year: 2027,
      month: 4,
      day: 27,
      hour: 9,
      minute: 0,
    });
  });

  it("creates no channel", async () => {
    await scheduler.replaceNotifications([APRIL_NOTIFICATION]);
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  it("schedules a date trigger on the channel that it creates", async () => {
    await scheduler.replaceNotifications([APRIL_NOTIFICATION]);
    const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
    expect(getFirstRequest().trigger).toEqual({
      type: "date",
      date: new Date("2027-04-27T09:00-07:00"),
      channelId,
    });
  });

  it("creates the channel before the permission prompt", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: "granted" });
    await scheduler.requestPermission();
    expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
      getCallOrder(Notifications.requestPermissionsAsync),
    );
  });

  it("reports no permission while the app's notifications are switched off", async () => {
    const response = { status: "denied", granted: true, canAskAgain: false };
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
    expect(await scheduler.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
  });
});

describe("replaceNotifications", () => {
  const pendingRequests = [
    { identifier: "reminder-2027-04-27" },
    { identifier: "reminder-2027-05-28" },
  ];

  it("passes the text and the tap target", async () => {
    await scheduler.replaceNotifications([APRIL_NOTIFICATION]);
    const { title, body } = APRIL_NOTIFICATION;
    expect(getFirstRequest().content).toMatchObject({ title, body, data: TARGET });
  });

  it("cancels only the notifications that are no longer planned", async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(pendingRequests);
    await scheduler.replaceNotifications([MAY_NOTIFICATION]);
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
      ["reminder-2027-04-27"],
    ]);
  });

  it("schedules a notification again when it is already listed", async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(pendingRequests);
    await scheduler.replaceNotifications([MAY_NOTIFICATION]);
    expect(getFirstRequest().identifier).toBe("reminder-2027-05-28");
  });

  it("schedules the others and rejects when one fails", async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Invalid trigger"));
    const result = scheduler.replaceNotifications([APRIL_NOTIFICATION, MAY_NOTIFICATION]);
    await expect(result).rejects.toThrow("Invalid trigger");
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });
});

describe("subscribeToTaps", () => {
  const listener = jest.fn();

  function emitTap(data) {
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse(data));
  }

  it("reports the tap that launched the app before returning", () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(TARGET));
    scheduler.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it("reports a tap while the app runs", () => {
    scheduler.subscribeToTaps(listener);
    emitTap(TARGET);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it("clears a reported tap, so that the next subscriber does not repeat it", () => {
    scheduler.subscribeToTaps(listener);
    emitTap(TARGET);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it("targets the Wallet when the data is not a tap target", () => {
    scheduler.subscribeToTaps(listener);
    emitTap({ kind: "perk" });
    expect(listener).toHaveBeenCalledWith({ kind: "wallet" });
  });
});

it("shows a reminder that fires while the app is open", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
