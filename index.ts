import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { createElement } from "react";

import { App } from "@/app/app";
import { publisherSchema } from "@/config/publisher";
import { deviceBackupFiles } from "@/core/native/device-backup-files";
import { createDeviceReminderScheduler } from "@/core/native/device-reminder-scheduler";
import { storeEntitlements } from "@/core/native/store-entitlements";
import { systemClock } from "@/core/native/system-clock";
import { type Services } from "@/core/services/services";
import { createDeviceWidgetPublisher } from "@/features/widgets/device-widget-publisher";
import { SystemDatePicker } from "@/shared/forms/system-date-picker";

const services: Services = {
  storage: AsyncStorage,
  clock: systemClock,
  createId: randomUUID,
  entitlements: storeEntitlements,
  reminderScheduler: createDeviceReminderScheduler(),
  widgetPublisher: createDeviceWidgetPublisher({ storage: AsyncStorage, clock: systemClock }),
  backupFiles: deviceBackupFiles,
  DatePicker: SystemDatePicker,
  publisher: publisherSchema.parse(Constants.expoConfig?.extra?.publisher),
};

registerRootComponent(() => createElement(App, { services }));
