import { sumBy } from "./collections";
import { compareDates, getLaterDate, isInWindow, type LocalDate } from "./dates";
import { type CardPerk } from "./held-cards";
import { type Cents } from "./money";
import { getCalendarWindow } from "./periods";
import { type Claim } from "./schemas/wallet";

export interface PerkClaim extends CardPerk {
  readonly claim: Claim;
}

interface ClaimMonth {
  readonly start: LocalDate;
  readonly total: Cents;
  /** Latest first. */
  readonly claims: readonly PerkClaim[];
}

interface ClaimMonthPage {
  readonly months: readonly ClaimMonth[];
  readonly hasEarlierMonths: boolean;
}

function findLatestClaimDate(
  perks: readonly CardPerk[],
  before?: LocalDate,
): LocalDate | undefined {
  let latestDate: LocalDate | undefined;
  for (const { perk } of perks) {
    const claim = perk.activeClaims.find(({ claimedOn }) => !before || claimedOn < before);
    if (claim) {
      latestDate = getLaterDate(claim.claimedOn, latestDate);
    }
  }
  return latestDate;
}

function getClaimMonth(perks: readonly CardPerk[], date: LocalDate): ClaimMonth {
  const window = getCalendarWindow("monthly", date);
  const claims = perks
    .flatMap(({ card, perk }) =>
      perk.activeClaims
        .filter(({ claimedOn }) => isInWindow(claimedOn, window))
        .map((claim) => ({ card, perk, claim })),
    )
    .sort((first, second) => compareDates(second.claim.claimedOn, first.claim.claimedOn));
  return { start: window.start, total: sumBy(claims, ({ claim }) => claim.amount), claims };
}

/**
 * Lists the claims of `perks` that are not undone by whole month, latest first, stopping once
 * the months hold `minClaimCount` claims.
 */
export function listClaimMonths(perks: readonly CardPerk[], minClaimCount: number): ClaimMonthPage {
  const months: ClaimMonth[] = [];
  let claimCount = 0;
  let date = findLatestClaimDate(perks);
  while (date && claimCount < minClaimCount) {
    const month = getClaimMonth(perks, date);
    months.push(month);
    claimCount += month.claims.length;
    date = findLatestClaimDate(perks, month.start);
  }
  return { months, hasEarlierMonths: date !== undefined };
}
