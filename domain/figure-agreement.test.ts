import { createRandom } from "@/dev/samples/builders";
import { createRandomWallet } from "@/dev/samples/random-wallet";
import { applyAction } from "@/test/wallets";

import { closeCard } from "./actions/cards";
import { setTrackingMode } from "./actions/perks";
import { sumBy } from "./collections";
import { addDays } from "./dates";
import { findHeldCard, listHeldCards, listTrackedPerks } from "./held-cards";
import { calculateInsights, listCapturedCredits, sumCaptured } from "./insights";
import { sumRemaining } from "./perk-periods";
import { calculateRecap } from "./recap";
import { summarizeCard, summarizeWallet } from "./wallet-summary";

const CASES = [
  { seed: 1, today: "2027-01-01" },
  { seed: 2, today: "2027-03-31" },
  { seed: 3, today: "2027-07-01" },
  { seed: 4, today: "2027-09-24" },
  { seed: 5, today: "2027-12-31" },
  { seed: 6, today: "2028-02-29" },
];

/** One closed card is always in its last fee year, and one is always past it. */
const CLOSED_DAYS_AGO = [0, 45, 200, 400];

/** Returns a random wallet with about a fifth of its perks ignored and four of its cards closed. */
function createEditedWallet({ seed, today }) {
  const getRandom = createRandom(seed);
  let wallet = createRandomWallet({ seed, today, cardCount: 14, claimCount: 1500 });
  for (const { perk } of listTrackedPerks(wallet).filter(() => getRandom() < 0.2)) {
    wallet = applyAction(wallet, setTrackingMode, { ...perk.key, mode: "ignored", today });
  }
  for (const [index, dayCount] of CLOSED_DAYS_AGO.entries()) {
    const userCardId = wallet.userCards[index].id;
    wallet = applyAction(wallet, closeCard, { userCardId, today: addDays(today, -dayCount) });
  }
  return wallet;
}

/** Returns the calendar year in which the fee year containing `date` starts, without the domain's periods. */
function getNaiveFeeYear({ anniversaryMonth, anniversaryDay }, date) {
  const [year, month, day] = date.split("-").map(Number);
  if (!anniversaryMonth) {
    return year;
  }
  const renewalDay = Math.min(anniversaryDay, new Date(year, anniversaryMonth, 0).getDate());
  return month * 100 + day >= anniversaryMonth * 100 + renewalDay ? year : year - 1;
}

describe.each(CASES)("the random wallet with seed=$seed on $today", ({ seed, today }) => {
  const wallet = createEditedWallet({ seed, today });
  const cards = listHeldCards(wallet);
  const { totals } = summarizeWallet(wallet, today);
  const insights = calculateInsights(cards, today);
  const { months, categories } = insights.history;
  const recap = calculateRecap(wallet, today);

  function sumRawClaims(isIncluded) {
    return [...wallet.claimsByCardId.values()]
      .flat()
      .filter((claim) => !claim.undone && isIncluded(claim))
      .reduce((sum, claim) => sum + claim.amount, 0);
  }

  function sumRawRemaining(periods) {
    return sumBy(periods, ({ card, perk, start, end, amount }) => {
      const claimed = sumRawClaims(
        ({ userCardId, perkId, claimedOn }) =>
          userCardId === card.id &&
          perkId === perk.terms.id &&
          claimedOn >= start &&
          claimedOn <= end,
      );
      return amount - claimed;
    });
  }

  const rawNets = wallet.userCards
    .filter(
      (card) => getNaiveFeeYear(card, card.closedOn ?? today) === getNaiveFeeYear(card, today),
    )
    .map((card) => {
      const captured = sumRawClaims(
        ({ userCardId, claimedOn }) =>
          userCardId === card.id &&
          getNaiveFeeYear(card, claimedOn) === getNaiveFeeYear(card, today),
      );
      const issuerChange = card.feeChanges?.find(({ changedOn }) => changedOn <= today);
      return { id: card.id, net: captured - (issuerChange?.amount ?? card.annualFee) };
    });

  it("charts the raw claims of each month", () => {
    expect(months.map(({ captured }) => captured)).toEqual(
      months.map(({ start }) =>
        sumRawClaims(({ claimedOn }) => claimedOn.startsWith(start.slice(0, 7))),
      ),
    );
  });

  it("charts the Wallet's month total as the last bar", () => {
    expect(months.at(-1).captured).toBe(totals.month.claimed);
  });

  it("charts the Recap's two months as the bars before it", () => {
    expect(months.slice(-3, -1)).toEqual([recap.monthBefore, recap.lastMonth]);
  });

  it("breaks each bar into credits that sum to it", () => {
    expect(months.map((month) => sumCaptured(listCapturedCredits(cards, month)))).toEqual(
      months.map(({ captured }) => captured),
    );
  });

  it("breaks the six months into categories that sum to the raw claims", () => {
    expect(sumCaptured(categories)).toBe(
      sumRawClaims(({ claimedOn }) => claimedOn >= months[0].start),
    );
  });

  it("gives each card in Insights the net of its raw claims", () => {
    expect(insights.cards.map(({ id, net }) => ({ id, net }))).toEqual(rawNets);
  });

  it("gives each card on Card Detail the same net", () => {
    expect(
      rawNets.map(({ id }) => ({ id, net: summarizeCard(findHeldCard(wallet, id), today).net })),
    ).toEqual(rawNets);
  });

  it("totals the raw nets as net after fees", () => {
    expect(insights.net).toBe(sumBy(rawNets, ({ net }) => net));
  });

  it("shows the Wallet's year remaining as still unclaimed", () => {
    expect(insights.unclaimed).toBe(totals.year.remaining);
  });

  it("shows the Wallet's month remaining as expiring in the Recap", () => {
    expect(sumRemaining(recap.expiringPeriods)).toBe(totals.month.remaining);
  });

  it("leaves in each missed and expiring period what its raw claims did not use", () => {
    const periods = [...recap.missedPeriods, ...recap.expiringPeriods];
    expect(sumRemaining(periods)).toBe(sumRawRemaining(periods));
  });

  it("reports as missed what the Wallet had left to use last month", () => {
    expect(sumRemaining(recap.missedPeriods)).toBe(
      summarizeWallet(wallet, recap.lastMonth.start).totals.month.remaining,
    );
  });

  it.each(["net", "unclaimed"])("splits %s between the persons without a remainder", (figure) => {
    const getPersonFigure = ({ id }) =>
      calculateInsights(
        cards.filter(({ ownerId }) => ownerId === id),
        today,
      )[figure];
    expect(sumBy(wallet.persons, getPersonFigure)).toBe(insights[figure]);
  });
});
