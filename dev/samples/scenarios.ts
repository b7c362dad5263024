import { addCard, type CardDetails } from "@/domain/actions/cards";
import { markCelebrated, isCelebrationDue } from "@/domain/actions/celebration";
import { recordClaim } from "@/domain/actions/claims";
import { saveCustomPerk } from "@/domain/actions/custom-perks";
import { setEnrolled } from "@/domain/actions/perks";
import { updateSettings } from "@/domain/actions/settings";
import { listTrackedPeriods } from "@/domain/credit-lists";
import { addDays, addMonths, countDaysLeft, type LocalDate } from "@/domain/dates";
import { listHeldCards } from "@/domain/held-cards";
import { type Wallet } from "@/domain/wallet";

import {
  addPartner,
  createContext,
  createOnboardedWallet,
  createRandom,
  createSequentialId,
  getCatalogCard,
  PARTNER_ID,
  PRIMARY_ID,
  unwrapResult,
} from "./builders";
import { createRandomWallet } from "./random-wallet";

export const SCENARIO_NAMES = [
  "empty",
  "free",
  "household",
  "lapsed",
  "long-text",
  "large",
] as const;

type SampleCard = Partial<CardDetails> & {
  readonly productId: string;
  readonly annualFee?: number;
};

const HISTORY_MONTH_COUNT = 14;
const USED_PERIOD_SHARE = 0.72;

const OWN_CARDS: SampleCard[] = [
  { productId: "amex-platinum", anniversaryMonth: 3 },
  { productId: "amex-gold", anniversaryMonth: 1 },
  { productId: "chase-sapphire-reserve", anniversaryMonth: 6, anniversaryDay: 15 },
];

const HOUSEHOLD_CARDS: SampleCard[] = [
  ...OWN_CARDS,
  { productId: "capital-one-venture-x", anniversaryMonth: 8 },
  { productId: "chase-united-explorer", anniversaryMonth: 11 },
  { productId: "chase-hyatt", anniversaryMonth: 4 },
  { productId: "chase-freedom-flex" },
  { productId: "citi-custom-cash" },
  { productId: "amex-hilton-aspire", ownerId: PARTNER_ID, anniversaryMonth: 2 },
  { productId: "amex-gold", ownerId: PARTNER_ID, anniversaryMonth: 5 },
  { productId: "amex-delta-reserve", ownerId: PARTNER_ID, anniversaryMonth: 10 },
  { productId: "chase-sapphire-preferred", ownerId: PARTNER_ID, anniversaryMonth: 7 },
  { productId: "amex-blue-cash-preferred", ownerId: PARTNER_ID, anniversaryMonth: 12 },
  { productId: "citi-double-cash", ownerId: PARTNER_ID },
];

const LONG_TEXT_CARDS: SampleCard[] = [
  {
    productId: "amex-platinum",
    anniversaryMonth: 9,
    annualFee: 1_234_567,
    nickname: "The heavy metal card that stays in the drawer for long trips",
  },
  { productId: "amex-hilton-aspire", ownerId: PARTNER_ID },
];

/** Uses most periods that have passed, and enrolls the perks that were used. */
function addHistory(initialWallet: Wallet, today: LocalDate): Wallet {
  const getRandom = createRandom(7);
  const context = createContext(today);
  let wallet = initialWallet;
  for (const period of listTrackedPeriods(wallet, {
    start: addMonths(today, -HISTORY_MONTH_COUNT),
    end: today,
  })) {
    const claimedOn = addDays(
      period.start,
      Math.floor(getRandom() * countDaysLeft(period.start, period.end)),
    );
    if (getRandom() < (period.end < today ? USED_PERIOD_SHARE : 0.6) && claimedOn <= today) {
      const claim = {
        ...period.perk.key,
        claimId: createSequentialId(),
        amount: period.amount || 15_000,
        claimedOn,
      };
      wallet = unwrapResult(recordClaim(wallet, claim, createContext(claimedOn)));
      wallet = unwrapResult(setEnrolled(wallet, { ...period.perk.key, enrolled: true }));
    }
  }
  for (const card of listHeldCards(wallet).filter((heldCard) =>
    isCelebrationDue(heldCard, today),
  )) {
    wallet = unwrapResult(markCelebrated(wallet, card.id, context));
  }
  return wallet;
}

/** Adds `cards` with the ids `card-1`, `card-2` and so on. */
function addCards(initialWallet: Wallet, cards: readonly SampleCard[], today: LocalDate): Wallet {
  const context = createContext(addMonths(today, -HISTORY_MONTH_COUNT));
  return cards.reduce((wallet, { productId, annualFee, ...overrides }, index) => {
    const details = { ownerId: PRIMARY_ID, anniversaryMonth: null, ...overrides };
    return unwrapResult(
      addCard(
        wallet,
        { userCardId: `card-${index + 1}`, product: getCatalogCard(productId), details, annualFee },
        context,
      ),
    );
  }, initialWallet);
}

function createHouseholdWallet(today: LocalDate): Wallet {
  const emptyWallet = addPartner(createOnboardedWallet(today, { entitlement: "premium" }));
  const bonus = {
    userCardId: "card-4",
    spendTarget: 400_000,
    spentSoFar: 260_000,
    deadline: addDays(today, 41),
    bonusPoints: 75_000,
  };
  return {
    ...addHistory(addCards(emptyWallet, HOUSEHOLD_CARDS, today), today),
    signupBonuses: [bonus],
  };
}

/** Has 60-character names and five-digit amounts, for checking layouts. */
function createLongTextWallet(today: LocalDate): Wallet {
  const emptyWallet = addPartner(
    createOnboardedWallet(today, { entitlement: "premium" }),
    "A household member whose name takes all the sixty characters",
  );
  const perk = {
    id: "custom-perk",
    title: "Reimbursement for conferences, courses and professional dues",
    category: "other" as const,
    amount: 1_999_999,
    period: "monthly" as const,
    resetBasis: "calendar" as const,
    requiresEnrollment: false,
    merchantHints: [],
  };
  const context = createContext(addMonths(today, -HISTORY_MONTH_COUNT));
  const result = saveCustomPerk(
    addCards(emptyWallet, LONG_TEXT_CARDS, today),
    { userCardId: "card-1", perk },
    context,
  );
  return addHistory(unwrapResult(result), today);
}

export function createScenarioWallet(
  name: (typeof SCENARIO_NAMES)[number],
  today: LocalDate,
): Wallet {
  switch (name) {
    case "empty":
      return createOnboardedWallet(today);
    case "free":
      return addHistory(addCards(createOnboardedWallet(today), OWN_CARDS, today), today);
    case "household":
      return createHouseholdWallet(today);
    case "lapsed":
      return unwrapResult(updateSettings(createHouseholdWallet(today), { entitlement: "free" }));
    case "long-text":
      return createLongTextWallet(today);
    case "large":
      return createRandomWallet({ seed: 1, cardCount: 200, claimCount: 50_000, today });
  }
}
