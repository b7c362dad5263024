import { getLaterDate, type LocalDate } from "../dates";
import { isPremium } from "../free-tier";
import { type CardPerk } from "../held-cards";
import { type Cents } from "../money";
import { isMultiYear, listPerkPeriods } from "../perk-periods";
import { createFailure, mapResult, type Result } from "../result";
import { type ResetBasis } from "../schemas/catalog";
import { type PerkState, type TrackingMode } from "../schemas/wallet";
import { type ActionContext, type PerkKey, type Wallet } from "../wallet";
import { applyAutoClaims } from "./auto-claims";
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

/** Returns whether a period of an ignored perk ended while it was locked or ignored. */
function hasUntrackedPeriod({ card, perk }: CardPerk, today: LocalDate): boolean {
  const range = { start: perk.state.ignoredOn ?? card.addedOn, end: today };
  return (
    perk.trackingMode === "ignored" &&
    listPerkPeriods(card, perk, range).some(({ end }) => end < today)
  );
}

function getTrackingChanges(
  cardPerk: CardPerk,
  trackingMode: TrackingMode,
  today: LocalDate,
): Partial<PerkState> {
  const { ignoredOn = today, termsChangedOn } = cardPerk.perk.state;
  if (trackingMode === "ignored") {
    return { trackingMode, ignoredOn };
  }
  return {
    trackingMode,
    ignoredOn: undefined,
    termsChangedOn: hasUntrackedPeriod(cardPerk, today) ? today : termsChangedOn,
  };
}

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
    amount: input.amount,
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
