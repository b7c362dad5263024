import { addDays, getLaterDate, isInWindow } from "../dates";
import { listTrackedPerks } from "../held-cards";
import { type Cents } from "../money";
import { listPerkPeriods, type PerkPeriod } from "../perk-periods";
import { type CatalogPerk } from "../schemas/catalog";
import { type Claim, type PerkState } from "../schemas/wallet";
import { type ActionContext, type Wallet } from "../wallet";
import { appendClaims } from "./claims";
import { patchClaim, upsertPerkStates } from "./updates";

type AutoClaim = NonNullable<PerkState["autoClaim"]>;

/** Returns whether an automatic `amount` means all of each period, whatever that period is worth. */
export function isWholeCredit(terms: CatalogPerk, amount: Cents | undefined): boolean {
  return !terms.certificate && amount === terms.amount;
}

function createAutomaticClaim(
  period: PerkPeriod,
  autoClaim: AutoClaim,
  context: ActionContext,
): Claim {
  const { amount = period.remaining } = autoClaim;
  return {
    id: context.createId(),
    ...period.perk.key,
    amount: period.perk.terms.certificate ? amount : Math.min(amount, period.remaining),
    claimedAt: context.now,
    periodStart: period.start,
    undone: false,
    claimedOn: getLaterDate(period.start, autoClaim.nextOn),
    isAutomatic: true,
  };
}

/**
 * Records one claim for each unhandled period of each `auto` perk, up to today. Returns `wallet`
 * itself when nothing is due. A perk whose claims would pass a limit stays due.
 */
export function applyAutoClaims(wallet: Wallet, context: ActionContext): Wallet {
  let nextWallet = wallet;
  const states: PerkState[] = [];
  for (const { card, perk } of listTrackedPerks(wallet)) {
    const { autoClaim } = perk.state;
    if (perk.trackingMode !== "auto" || !autoClaim || !card.isEditable) {
      continue;
    }
    const periods = listPerkPeriods(card, perk, { start: autoClaim.nextOn, end: context.today });
    const lastPeriod = periods.at(-1);
    const claims = periods
      .filter((period) => period.isOpen)
      .map((period) => createAutomaticClaim(period, autoClaim, context));
    const result = appendClaims(nextWallet, card.id, claims);
    if (lastPeriod && result.ok) {
      nextWallet = result.value;
      states.push({
        ...perk.state,
        autoClaim: { ...autoClaim, nextOn: addDays(lastPeriod.end, 1) },
      });
    }
  }
  return upsertPerkStates(nextWallet, states);
}

/** Sets the automatic claim of a repriced `period` to its new value, if it claims the whole credit. */
export function resizeAutoClaim(wallet: Wallet, period: PerkPeriod): Wallet {
  const { trackingMode, state, activeClaims } = period.perk;
  const claim = activeClaims.find(
    ({ isAutomatic, claimedOn }) => isAutomatic && isInWindow(claimedOn, period),
  );
  const claimsWholeCredit = trackingMode === "auto" && state.autoClaim?.amount === undefined;
  if (!claim || !claimsWholeCredit || !period.card.isEditable) {
    return wallet;
  }
  const amount = claim.amount + period.amount - period.claimed;
  return amount > 0 ? patchClaim(wallet, claim, { amount }) : wallet;
}
