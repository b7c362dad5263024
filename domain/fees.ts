import { type DateWindow, type LocalDate } from "./dates";
import { type HeldCard } from "./held-cards";
import { type Cents } from "./money";
import { sumCardClaims } from "./perk-periods";
import { type CatalogCard } from "./schemas/catalog";
import { type UserCard } from "./schemas/wallet";

const BORDERLINE_PERCENT = 70;

export type Verdict = "keep" | "borderline" | "cancel";

export interface FeeYearResult {
  readonly feeYear: DateWindow;
  readonly fee: Cents;
  readonly captured: Cents;
  readonly net: Cents;
  readonly verdict: Verdict;
}

/** Returns the fee that the issuer lists for `product` on `date`. */
export function getListedFee(product: CatalogCard, date: LocalDate): Cents {
  const { upcomingFee, defaultFee } = product;
  return upcomingFee && date >= upcomingFee.startsOn ? upcomingFee.amount : defaultFee;
}

/** Returns the fee that the holder pays for `feeYear`. */
export function getPaidFee(card: UserCard, feeYear: DateWindow): Cents {
  const change = card.feeChanges?.findLast(
    ({ changedOn, scope }) =>
      changedOn <= feeYear.end && (scope === "onward" || changedOn >= feeYear.start),
  );
  return change?.amount ?? card.annualFee;
}

function getVerdict(captured: Cents, fee: Cents): Verdict {
  if (captured >= fee) {
    return "keep";
  }
  return captured * 100 >= fee * BORDERLINE_PERCENT ? "borderline" : "cancel";
}

export function getFeeYearResult(card: HeldCard, feeYear: DateWindow): FeeYearResult {
  const fee = getPaidFee(card, feeYear);
  const captured = sumCardClaims(card, feeYear);
  return { feeYear, fee, captured, net: captured - fee, verdict: getVerdict(captured, fee) };
}
