import { normalizeText } from "@/domain/text";

export const TEST_CURRENCIES = [
  { currency: "cash", name: "Cash back", unit: "cash", centsPerPoint: 1 },
  { currency: "points", name: "Test points", unit: "points", centsPerPoint: 1.5 },
];

/** Returns a $40 dining purchase on April 20, 2027, with `overrides`. `merchant` is typed text. */
export function createPurchase({ merchant = "", ...overrides } = {}) {
  return {
    date: "2027-04-20",
    category: "dining",
    amount: 4000,
    merchantKey: normalizeText(merchant),
    ...overrides,
  };
}

/** Returns the first card's offer of 60,000 points for $4,000, with $1,000 spent. */
export function createBonus(overrides = {}) {
  return {
    userCardId: "card-1",
    spendTarget: 400_000,
    spentSoFar: 100_000,
    deadline: "2027-06-30",
    bonusPoints: 60_000,
    ...overrides,
  };
}
