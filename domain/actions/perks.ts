import { getLaterDate, type LocalDate } from "../dates";
import { isPremium } from "../free-tier";
import { type CardPerk } from "../held-cards";
import { type Cents } from "../money";
import { isMultiYear } from "../perk-periods";
import { createFailure, mapResult, type Result } from "../result";
import { type ResetBasis } from "../schemas/catalog";
import { type PerkState, type TrackingMode } from "../schemas/wallet";
import { type ActionContext, type PerkKey, type Wallet } from "../wallet";
import { applyAutoClaims, isWholeCredit } from "./auto-claims";
import { checkPositiveAmount, requireEditablePerk, REMINDER_TIMING_LOCKED } from "./guards";
import { recordTermChanges } from "./term-changes";
import { patchPerkState } from "./updates";

type TrackingInput = PerkKey & ({ mode: "manual" | "ignored" } | { mode: "auto"; amount: Cents });

/** An absent field returns to the catalogue's value. */
type CorrectionInput = PerkKey & { amount?: Cents; resetBasis?: ResetBasis };

export function setEnrolled(
  wallet: Wallet,
  input: PerkKey & { enrolled: boolean },
): Result<Wallet> {
  return patchPerkState(wallet, input, { enrolled: input.enrolled });
}

/** Sets a perk's own reminder offset. A `dayCount` of null returns to the default. */
export function setReminderOffset(
  wallet: Wallet,
  input: PerkKey & { dayCount: number | null },
): Result<Wallet> {
  return isPremium(wallet)
    ? patchPerkState(wallet, input, { reminderOffsetDays: input.dayCount })
    : REMINDER_TIMING_LOCKED;
}

function getTrackingChanges(
  { card, perk }: CardPerk,
  trackingMode: TrackingMode,
  today: LocalDate,
): Partial<PerkState> {
  const wasIgnored = perk.trackingMode === "ignored";
  const isIgnored = trackingMode === "ignored";
  if (wasIgnored === isIgnored) {
    return { trackingMode };
  }
  if (isIgnored) {
    return { trackingMode, ignoredOn: today };
  }
  // A perk that starts as ignored has no `ignoredOn`.
  const { ignoredOn = card.addedOn, ignoredSpans = [] } = perk.state;
  return {
    trackingMode,
    ignoredOn: undefined,
    ignoredSpans: [...ignoredSpans, { ignoredOn, resumedOn: today }],
  };
}

/** In `auto` mode, an `amount` that is the perk's usual one stands for the whole of each period. */
export function setTrackingMode(
  wallet: Wallet,
  input: TrackingInput,
  context: ActionContext,
): Result<Wallet> {
  const found = requireEditablePerk(wallet, input);
  if (!found.ok) {
    return found;
  }
  const { perk } = found.value;
  const changes = getTrackingChanges(found.value, input.mode, context.today);
  if (input.mode !== "auto") {
    return patchPerkState(wallet, input, changes);
  }
  if (isMultiYear(perk)) {
    return createFailure("invalid-input", "This credit has no schedule to claim it on");
  }
  const autoClaim = {
    amount: isWholeCredit(perk.terms, input.amount) ? undefined : input.amount,
    nextOn: getLaterDate(context.today, perk.state.autoClaim?.nextOn),
  };
  return (
    checkPositiveAmount(input.amount) ??
    mapResult(patchPerkState(wallet, input, { ...changes, autoClaim }), (nextWallet) =>
      applyAutoClaims(nextWallet, context),
    )
  );
}

/** Overrides a catalogue perk's amount or reset basis for one held card. */
export function correctPerk(
  wallet: Wallet,
  input: CorrectionInput,
  { today }: ActionContext,
): Result<Wallet> {
  const amountFailure = input.amount === undefined ? undefined : checkPositiveAmount(input.amount);
  const changes = { amountOverride: input.amount, resetBasisOverride: input.resetBasis };
  return (
    amountFailure ??
    mapResult(patchPerkState(wallet, input, changes), (nextWallet) =>
      recordTermChanges(wallet, nextWallet, today),
    )
  );
}
