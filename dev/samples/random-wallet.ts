import { CATALOG } from "@/catalog/catalog";
import { addCard } from "@/domain/actions/cards";
import {
  addDays,
  addMonths,
  compareDates,
  countDaysLeft,
  getEarlierDate,
  type LocalDate,
} from "@/domain/dates";
import { isPerkTracked, listHeldCards, type HeldCard } from "@/domain/held-cards";
import { listPerkPeriods } from "@/domain/perk-periods";
import { listStandardPerks } from "@/domain/product-value";
import { type Claim } from "@/domain/schemas/wallet";
import { type Wallet } from "@/domain/wallet";

import {
  addPartner,
  createContext,
  createOnboardedWallet,
  createRandom,
  createSequentialId,
  PARTNER_ID,
  PRIMARY_ID,
  unwrapResult,
} from "./builders";

const HISTORY_MONTH_COUNT = 36;

interface RandomWalletOptions {
  readonly seed: number;
  readonly cardCount: number;
  /** Spread evenly over the cards. */
  readonly claimCount: number;
  readonly today: LocalDate;
}

/** Spreads `claimCount` partial claims over the card's periods, none over its amount. */
function createClaims(
  card: HeldCard,
  { claimCount, today }: Pick<RandomWalletOptions, "claimCount" | "today">,
  getRandom: () => number,
): Claim[] {
  const periods = card.perks
    .filter((perk) => isPerkTracked(card, perk) && !perk.terms.certificate)
    .flatMap((perk) => listPerkPeriods(card, perk, { start: card.addedOn, end: today }));
  const countClaimsBefore = (periodIndex: number): number =>
    Math.floor((claimCount * periodIndex) / periods.length);
  return periods.flatMap(({ perk, start, end, amount }, index) => {
    const periodClaimCount = countClaimsBefore(index + 1) - countClaimsBefore(index);
    const dayCount = countDaysLeft(start, getEarlierDate(end, today)) + 1;
    return Array.from({ length: periodClaimCount }, () => {
      const claimedOn = addDays(start, Math.floor(getRandom() * dayCount));
      return {
        id: createSequentialId(),
        ...perk.key,
        amount: Math.floor((amount / periodClaimCount) * (0.4 + getRandom() * 0.6)),
        claimedAt: createContext(claimedOn).now,
        periodStart: start,
        undone: getRandom() < 0.03,
        claimedOn,
      };
    });
  });
}

function compareByEntryOrder(first: Claim, second: Claim): number {
  return compareDates(first.claimedOn, second.claimedOn);
}

/** Returns a premium two-person wallet of credit-heavy catalogue cards with three years of claims. */
export function createRandomWallet({
  seed,
  cardCount,
  claimCount,
  today,
}: RandomWalletOptions): Wallet {
  const getRandom = createRandom(seed);
  const products = CATALOG.filter(
    (product) => listStandardPerks(product, today).filter(({ amount }) => amount > 0).length >= 3,
  );
  const context = createContext(addMonths(today, -HISTORY_MONTH_COUNT));
  const chosenProducts = Array.from({ length: cardCount }).flatMap(
    () => products[Math.floor(getRandom() * products.length)] ?? [],
  );
  let wallet = addPartner(createOnboardedWallet(today, { entitlement: "premium" }));
  for (const product of chosenProducts) {
    const details = {
      ownerId: getRandom() < 0.6 ? PRIMARY_ID : PARTNER_ID,
      anniversaryMonth: getRandom() < 0.8 ? Math.ceil(getRandom() * 12) : null,
      anniversaryDay: Math.ceil(getRandom() * 31),
    };
    wallet = unwrapResult(
      addCard(wallet, { userCardId: createSequentialId(), product, details }, context),
    );
  }
  const cards = listHeldCards(wallet);
  const cardOptions = { claimCount: Math.round(claimCount / cardCount), today };
  const claimLists = cards.map(
    (card) =>
      [card.id, createClaims(card, cardOptions, getRandom).sort(compareByEntryOrder)] as const,
  );
  return {
    ...wallet,
    claimsByCardId: new Map(claimLists.filter(([, claims]) => claims.length > 0)),
    perkStates: cards.flatMap(({ perks }) =>
      perks
        .filter(({ terms }) => terms.requiresEnrollment)
        .map(({ state }) => ({ ...state, enrolled: true })),
    ),
  };
}
