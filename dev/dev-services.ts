import { deviceBackupFiles } from "@/core/native/device-backup-files";
import { systemClock } from "@/core/native/system-clock";
import { type Clock } from "@/core/services/clock";
import { type Entitlements } from "@/core/services/entitlements";
import { type KeyValueStorage } from "@/core/services/key-value-storage";
import { type Services } from "@/core/services/services";
import { createWalletRepository, ROOT_KEY } from "@/core/storage/wallet-repository";
import { createActionContext } from "@/core/store/action-context";
import { showToast } from "@/shared/feedback/toast-store";
import { SystemDatePicker } from "@/shared/forms/system-date-picker";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { type DevOptions } from "./dev-options";
import publisher from "./example-publisher.json";
import { browserBackupFiles } from "./preview/browser-backup-files";
import { createScenarioWallet } from "./samples/scenarios";
import { createFakeClock } from "./stand-ins/fake-clock";
import { createFakeEntitlements } from "./stand-ins/fake-entitlements";
import { createMemoryReminderScheduler } from "./stand-ins/memory-reminder-scheduler";
import { createMemoryStorage } from "./stand-ins/memory-storage";
import { createMemoryWidgetPublisher } from "./stand-ins/memory-widget-publisher";
import { createSlowStorage } from "./stand-ins/slow-storage";
import { TextDatePicker } from "./stand-ins/text-date-picker";
import { ThrowingDatePicker } from "./stand-ins/throwing-date-picker";

const ENTITLEMENT_KEY = "earnback-dev/entitlement";

/** A scenario or storage fault lives in memory, so it never touches the persistent wallet. */
async function createStorage(options: DevOptions, clock: Clock): Promise<KeyValueStorage> {
  if (!options.scenario && !options.storage) {
    return AsyncStorage;
  }
  const storage = createMemoryStorage();
  if (options.scenario) {
    const { today } = createActionContext({ clock, createId: randomUUID });
    const wallet = createScenarioWallet(options.scenario, today);
    await createWalletRepository({ storage, createId: randomUUID }).saveWallet(wallet);
    await storage.setItem(ENTITLEMENT_KEY, wallet.settings.entitlement);
  }
  if (options.storage === "unreadable") {
    await storage.setItem(ROOT_KEY, (storage.values.get(ROOT_KEY) ?? "{}").slice(0, -1));
  }
  storage.setFailureRule((method) => options.storage === "unwritable" && method === "setItem");
  return options.storage === "slow" ? createSlowStorage(storage) : storage;
}

/** Remembers a purchase across restarts, as a store account does. */
async function createEntitlements(
  options: DevOptions,
  storage: KeyValueStorage,
): Promise<Entitlements> {
  const entitlements = createFakeEntitlements({
    entitlement: (await storage.getItem(ENTITLEMENT_KEY)) === "premium" ? "premium" : "free",
    behavior: options.billing,
    onOpenManagement() {
      entitlements.setEntitlement("free");
      showToast({ kind: "success", message: "Fake store: the subscription has lapsed." });
    },
  });
  entitlements.subscribe((entitlement) =>
    storage.setItem(ENTITLEMENT_KEY, entitlement).catch(console.warn),
  );
  return entitlements;
}

export async function createDevServices(options: DevOptions): Promise<Services> {
  const clock = options.today ? createFakeClock(options.today) : systemClock;
  const storage = await createStorage(options, clock);
  const isBrowser = Platform.OS === "web";
  const DatePicker = isBrowser ? TextDatePicker : SystemDatePicker;
  return {
    storage,
    clock,
    createId: randomUUID,
    entitlements: await createEntitlements(options, storage),
    reminderScheduler: createMemoryReminderScheduler(options.permission),
    widgetPublisher: createMemoryWidgetPublisher(),
    backupFiles: isBrowser ? browserBackupFiles : deviceBackupFiles,
    DatePicker: options.datePicker === "throwing" ? ThrowingDatePicker : DatePicker,
    publisher,
  };
}
