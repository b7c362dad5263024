import { parseISO } from "date-fns/parseISO";
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
} from "expo-notifications";
import { Platform } from "react-native";

import {
  type ReminderPermission,
  type ReminderScheduler,
  type TapListener,
} from "@/core/services/reminder-scheduler";
import { tapTargetSchema, type ReminderNotification } from "@/domain/reminder-notifications";
import { REMINDER_HOUR } from "@/domain/reminder-plan";

const CHANNEL_ID = "reminders";

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      description: "Expiring credits, annual fees and sign-up bonus deadlines",
      importance: AndroidImportance.DEFAULT,
    });
  }
}

/** Reads `status` because on Android `granted` ignores the app's notification switch. */
function toPermission({ status, canAskAgain }: NotificationPermissionsStatus): ReminderPermission {
  return { isGranted: status === PermissionStatus.GRANTED, canAskAgain };
}

/** A calendar trigger without a time zone follows the phone's. Android has only fixed instants. */
function createTrigger({ fireOn, fireAt }: ReminderNotification): NotificationTriggerInput {
  if (Platform.OS === "android") {
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    };
  }
  const date = parseISO(fireOn);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: REMINDER_HOUR,
    minute: 0,
  };
}

function getIdentifier({ fireOn }: ReminderNotification): string {
  return `reminder-${fireOn}`;
}

function scheduleNotification(notification: ReminderNotification): Promise<string> {
  const { title, body, target } = notification;
  return scheduleNotificationAsync({
    identifier: getIdentifier(notification),
    content: { title, body, data: target, sound: true },
    trigger: createTrigger(notification),
  });
}

/** Like `Promise.all`, but rejects only after every call has ended, so none overlaps a retry. */
async function waitForAll(calls: readonly Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

/**
 * Overwrites by identifier instead of cancelling everything first, so a suspended app leaves no
 * gap. Listed notifications are scheduled again: Android lists those whose alarm a force stop cleared.
 */
async function replaceNotifications(notifications: readonly ReminderNotification[]): Promise<void> {
  await createAndroidChannel();
  const identifiers = new Set(notifications.map(getIdentifier));
  const pendingRequests = await getAllScheduledNotificationsAsync();
  await waitForAll(
    pendingRequests
      .filter(({ identifier }) => !identifiers.has(identifier))
      .map(({ identifier }) => cancelScheduledNotificationAsync(identifier)),
  );
  await waitForAll(notifications.map(scheduleNotification));
}

function subscribeToTaps(listener: TapListener): () => void {
  function reportTap({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    listener(tapTargetSchema.catch({ kind: "wallet" }).parse(notification.request.content.data));
  }

  const subscription = addNotificationResponseReceivedListener(reportTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

/** Returns the scheduler of local notifications, and lets them show while the app is open. */
export function createDeviceReminderScheduler(): ReminderScheduler {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createAndroidChannel();
      return toPermission(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    replaceNotifications,
    subscribeToTaps,
  };
}
