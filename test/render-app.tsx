import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";

import { App } from "@/app/app";
import { createWalletRepository } from "@/core/storage/wallet-repository";
import publisher from "@/dev/example-publisher.json";
import { createSequentialId, unwrapResult } from "@/dev/samples/builders";
import { createFakeClock } from "@/dev/stand-ins/fake-clock";
import { createFakeEntitlements } from "@/dev/stand-ins/fake-entitlements";
import { createMemoryReminderScheduler } from "@/dev/stand-ins/memory-reminder-scheduler";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";
import { createMemoryWidgetPublisher } from "@/dev/stand-ins/memory-widget-publisher";
import { TextDatePicker } from "@/dev/stand-ins/text-date-picker";

import { createMemoryBackupFiles } from "./memory-backup-files";

/** Longer than the save delay, a transition and the double-tap interval. */
const SETTLE_DURATION_MS = 700;

const appStateListeners = new Set();
const backListeners = new Set();

function captureListeners(emitter, listeners) {
  jest.spyOn(emitter, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Returns stand-in services with `wallet` stored, or none for a fresh install. The wallet has seen
 * this month's recap unless `isRecapDue`.
 */
export async function createTestServices({
  wallet,
  today = "2027-04-20",
  permission,
  billing,
  isRecapDue = false,
} = {}) {
  jest.useFakeTimers();
  const services = {
    storage: createMemoryStorage(),
    clock: createFakeClock(today),
    createId: createSequentialId,
    entitlements: createFakeEntitlements({
      entitlement: wallet?.settings.entitlement,
      behavior: billing,
    }),
    reminderScheduler: createMemoryReminderScheduler(permission),
    widgetPublisher: createMemoryWidgetPublisher(),
    backupFiles: createMemoryBackupFiles(),
    DatePicker: TextDatePicker,
    publisher,
  };
  if (wallet) {
    const lastRecapMonth = isRecapDue ? wallet.settings.lastRecapMonth : today.slice(0, 7);
    await createWalletRepository(services).saveWallet({
      ...wallet,
      settings: { ...wallet.settings, lastRecapMonth },
    });
  }
  return services;
}

export async function launchApp(services) {
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime();
}

/** Launches the whole app on the services of `createTestServices(options)` and returns them. */
export async function renderApp(options) {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await advanceTime();
  await launchApp(services);
}

export async function readStoredWallet(services) {
  return unwrapResult(await createWalletRepository(services).loadWallet());
}

export async function pressControl(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}
