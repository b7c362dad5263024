import { addDays, addMonths, toLocalDate } from "@/domain/dates";
import { registerDevMenuItems, type ExpoDevMenuItem } from "expo-dev-client";

import { STORAGE_FAULTS, type DevOptions } from "./dev-options";
import { SCENARIO_NAMES } from "./samples/scenarios";
import { BILLING_BEHAVIORS } from "./stand-ins/fake-entitlements";
import { PERMISSION_OUTCOMES } from "./stand-ins/memory-reminder-scheduler";

/** Adds one developer menu item for each option value. Each item restarts the app. */
export function registerDevMenu(
  options: DevOptions,
  setOptions: (options: DevOptions) => void,
): void {
  const today = options.today ?? toLocalDate(new Date());
  const createItem = (name: string, changes: DevOptions): ExpoDevMenuItem => ({
    name,
    shouldCollapse: true,
    callback: () => setOptions({ ...options, ...changes }),
  });
  void registerDevMenuItems([
    createItem("Wallet: my own", { scenario: undefined, storage: undefined }),
    ...SCENARIO_NAMES.map((scenario) => createItem(`Wallet: ${scenario}`, { scenario })),
    createItem("Date: real", { today: undefined }),
    createItem("Date: next day", { today: addDays(today, 1) }),
    createItem("Date: next month", { today: addMonths(today, 1) }),
    ...BILLING_BEHAVIORS.map((billing) => createItem(`Billing: ${billing}`, { billing })),
    ...PERMISSION_OUTCOMES.map((permission) =>
      createItem(`Permission: ${permission}`, { permission }),
    ),
    ...STORAGE_FAULTS.map((storage) => createItem(`Storage: ${storage}`, { storage })),
    createItem("Date picker: system", { datePicker: undefined }),
    createItem("Date picker: throwing", { datePicker: "throwing" }),
    createItem("Widget gallery: today", { widgetDate: today }),
    createItem("Widget gallery: in two months", { widgetDate: addMonths(today, 2) }),
    createItem("Widget gallery: close", { widgetDate: undefined }),
  ]);
}
