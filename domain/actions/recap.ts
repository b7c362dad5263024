import { type LocalDate } from "../dates";
import { hasSeenRecap } from "../recap";
import { createSuccess, type Result } from "../result";
import { type Wallet } from "../wallet";
import { updateSettings } from "./settings";

/** Advances `lastRecapMonth` to the month of `seenOn`. It never moves back. */
export function markRecapSeen(wallet: Wallet, { seenOn }: { seenOn: LocalDate }): Result<Wallet> {
  return hasSeenRecap(wallet, seenOn)
    ? createSuccess(wallet)
    : updateSettings(wallet, { lastRecapMonth: seenOn.slice(0, 7) });
}
