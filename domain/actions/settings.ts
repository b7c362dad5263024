import { isPremium } from "../free-tier";
import { createSuccess, mapResult, type Result } from "../result";
import { settingsSchema, type Settings } from "../schemas/wallet";
import { type ActionContext, type Wallet } from "../wallet";
import { applyAutoClaims } from "./auto-claims";
import { checkStorable, REMINDER_TIMING_LOCKED } from "./guards";

/** Merges `changes` into the settings. Returns `wallet` itself when no value differs. */
export function updateSettings(wallet: Wallet, changes: Partial<Settings>): Result<Wallet> {
  if (changes.defaultReminderDays !== undefined && !isPremium(wallet)) {
    return REMINDER_TIMING_LOCKED;
  }
  const settings = { ...wallet.settings, ...changes };
  if (JSON.stringify(settings) === JSON.stringify(wallet.settings)) {
    return createSuccess(wallet);
  }
  return checkStorable(settingsSchema, settings) ?? createSuccess({ ...wallet, settings });
}

/** Stores the app store's answer. Cards that become editable resume their automatic claims. */
export function setEntitlement(
  wallet: Wallet,
  entitlement: Settings["entitlement"],
  context: ActionContext,
): Result<Wallet> {
  return mapResult(updateSettings(wallet, { entitlement }), (nextWallet) =>
    applyAutoClaims(nextWallet, context),
  );
}

/** Returns `wallet` with the settings that belong to this device, not to a backup. */
export function applyDeviceSettings(wallet: Wallet, deviceSettings: Settings): Wallet {
  const { entitlement, notificationsGranted, hasOnboarded } = deviceSettings;
  return {
    ...wallet,
    settings: { ...wallet.settings, entitlement, notificationsGranted, hasOnboarded },
  };
}
