import { createContext, use, type ComponentType } from "react";

import { type Publisher } from "@/config/publisher";

import { type BackupFiles } from "./backup-files";
import { type Clock } from "./clock";
import { type DatePickerProps } from "./date-picker";
import { type Entitlements } from "./entitlements";
import { type KeyValueStorage } from "./key-value-storage";
import { type ReminderScheduler } from "./reminder-scheduler";
import { type WidgetPublisher } from "./widget-publisher";

/** Everything that an entry point passes to the app. */
export interface Services {
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  readonly createId: () => string;
  readonly entitlements: Entitlements;
  readonly reminderScheduler: ReminderScheduler;
  readonly widgetPublisher: WidgetPublisher;
  readonly backupFiles: BackupFiles;
  readonly DatePicker: ComponentType<DatePickerProps>;
  readonly publisher: Publisher;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error("useServices requires a ServicesContext provider");
  }
  return services;
}
