import { getLaterDate } from "../dates";
import { isPremium } from "../free-tier";
import { isConditional } from "../held-cards";
import { type Cents } from "../money";
import { isMultiYear } from "../perk-periods";
import { createFailure, mapResult, type Result } from "../result";
import { type ResetBasis } from "../schemas/catalog";
import { type PerkState } from "../schemas/wallet";
import { type ActionContext, type PerkKey, type Wallet } from "../wallet";
import { applyAutoClaims } from "./auto-claims";
import { checkPositiveAmount, requireEditablePerk } from "./guards";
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
    : createFailure("premium-required", "Custom reminder timing needs Premium");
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
  const changes: Partial<PerkState> = { trackingMode: input.mode };
  if (isConditional(perk.terms) && perk.trackingMode === "ignored") {
    // The perk was locked until now, so its earlier periods were not missed.
    changes.termsChangedOn = context.today;
  }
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
