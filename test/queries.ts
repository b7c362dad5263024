import { createContext } from "@/dev/samples/builders";
import { listMissedPeriods } from "@/domain/credit-lists";
import { addDays } from "@/domain/dates";
import { summarizeWallet } from "@/domain/wallet-summary";

export function summarizeFirstCard(wallet, today) {
  return summarizeWallet(wallet, today).cards[0];
}

/** Returns what is left of the first perk of the first card. */
export function getRemaining(wallet, today) {
  return summarizeFirstCard(wallet, today).perks[0].remaining;
}

/** Lists the last day of each period missed before `today`, latest first. */
export function listMissedDeadlines(wallet, today) {
  return listMissedPeriods(wallet, { start: "2020-01-01", end: addDays(today, -1) }).map(
    ({ end }) => end,
  );
}

/** Returns the error of applying `action` on `input.today`, or undefined if it succeeds. */
export function getActionError(wallet, action, { today = "2027-01-01", ...input }) {
  return action(wallet, input, createContext(today)).error;
}
