import { addDays, getLaterDate } from "../dates";
import { listTrackedPerks } from "../held-cards";
import { type Cents } from "../money";
import { listPerkPeriods, type PerkPeriod } from "../perk-periods";
import { type Claim, type PerkState } from "../schemas/wallet";
import { type ActionContext, type Wallet } from "../wallet";
import { appendClaims } from "./claims";
import { upsertPerkStates } from "./updates";

type AutoClaim = NonNullable<PerkState["autoClaim"]>;

function createAutomaticClaim(
  period: PerkPeriod,
  autoClaim: AutoClaim,
  context: ActionContext,
): Claim {
  const amount: Cents = period.perk.terms.certificate
    ? autoClaim.amount
    : Math.min(autoClaim.amount, period.remaining);
  return {
    id: context.createId(),
    ...period.perk.key,
    amount,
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
