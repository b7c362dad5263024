import { wasClosedOn } from "./card-closures";
import { getLaterDate, type LocalDate } from "./dates";
import { type CardPerk } from "./held-cards";
import { getPerkPeriod, type PerkPeriod } from "./perk-periods";
import { type PastTerms, type PerkState } from "./schemas/wallet";

/** The terms that set the dates and the value of a perk's periods. */
type PeriodTerms = Omit<PastTerms, "replacedOn" | "anniversaryMonth" | "anniversaryDay">;

function pickPeriodTerms(terms: PeriodTerms): PeriodTerms {
  const { amount, monthAmounts, certificate, period, resetBasis, startsOn, endsOn } = terms;
  return { amount, monthAmounts, certificate, period, resetBasis, startsOn, endsOn };
}

function createPastTerms({ card, perk }: CardPerk, replacedOn: LocalDate): PastTerms {
  const terms = { replacedOn, ...pickPeriodTerms(perk.terms) };
  const { anniversaryMonth, anniversaryDay } = card;
  return terms.resetBasis === "anniversary" && anniversaryMonth
    ? { ...terms, anniversaryMonth, anniversaryDay: anniversaryDay ?? 1 }
    : terms;
}

/**
 * Returns the past terms of a perk that changed from `previous` to `current` on `today`, or
 * undefined if its periods are unaffected. Terms under which no period ended are not recorded:
 * those before them count as in force until `today`.
 */
export function getNextPastTerms(
  previous: CardPerk,
  current: CardPerk,
  today: LocalDate,
): PastTerms[] | undefined {
  const replacedTerms = createPastTerms(previous, today);
  if (JSON.stringify(replacedTerms) === JSON.stringify(createPastTerms(current, today))) {
    return undefined;
  }
  const { pastTerms = [] } = previous.perk.state;
  const lastTerms = pastTerms.at(-1);
  const firstPeriod =
    lastTerms && getPerkPeriod(previous.card, previous.perk, lastTerms.replacedOn);
  return lastTerms && firstPeriod && firstPeriod.end >= today
    ? [...pastTerms.slice(0, -1), { ...lastTerms, replacedOn: today }]
    : [...pastTerms, replacedTerms];
}

function serializePeriod({ start, end, amount, remainingUseCount }: PerkPeriod): string {
  return [start, end, amount, remainingUseCount].join();
}

/** Returns whether the terms in force on the last day of `period` gave it the same dates and value. */
function matchesPastTerms(period: PerkPeriod): boolean {
  const { card, perk, end } = period;
  const pastTerms = perk.state.pastTerms?.find(({ replacedOn }) => end < replacedOn);
  if (!pastTerms) {
    return true;
  }
  const { anniversaryMonth = null, anniversaryDay } = pastTerms;
  const pastPeriod = getPerkPeriod(
    { ...card, anniversaryMonth, anniversaryDay },
    { ...perk, terms: { ...perk.terms, ...pickPeriodTerms(pastTerms) } },
    end,
  );
  return pastPeriod !== undefined && serializePeriod(pastPeriod) === serializePeriod(period);
}

function wasIgnoredOn({ ignoredSpans = [] }: PerkState, date: LocalDate): boolean {
  return ignoredSpans.some(({ ignoredOn, resumedOn }) => date >= ignoredOn && date < resumedOn);
}

/** Returns whether `period`, with the dates and value that it has now, was tracked on its last day. */
export function wasTrackedAtEnd(period: PerkPeriod): boolean {
  const { card, perk, end } = period;
  return (
    end >= getLaterDate(card.addedOn, perk.state.termsChangedOn) &&
    !wasClosedOn(card, end) &&
    !wasIgnoredOn(perk.state, end) &&
    matchesPastTerms(period)
  );
}
