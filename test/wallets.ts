import {
  addPartner,
  createContext,
  createOnboardedWallet,
  createSequentialId,
  PARTNER_ID,
  PRIMARY_ID,
  unwrapResult,
} from "@/dev/samples/builders";
import { addCard } from "@/domain/actions/cards";
import { recordClaim } from "@/domain/actions/claims";

/** The key of the default perk on the first card. */
export const PERK_KEY = { userCardId: "card-1", perkId: "dining" };

/** Returns a $10 monthly dining credit, with `overrides`. */
export function createPerk(overrides = {}) {
  return {
    id: "dining",
    title: "Dining credit",
    category: "dining",
    amount: 1000,
    period: "monthly",
    resetBasis: "calendar",
    requiresEnrollment: false,
    merchantHints: [],
    ...overrides,
  };
}

/** Returns a $250 card with the default perk, with `overrides`. */
export function createProduct(overrides = {}) {
  return {
    id: "test-card",
    issuer: "Test Bank",
    name: "Test Card",
    defaultFee: 25_000,
    rewardCurrency: "cash",
    earnRates: [{ category: "other", multiplier: 1 }],
    perks: [createPerk()],
    catalogVersion: 1,
    ...overrides,
  };
}

/**
 * Returns an onboarded wallet whose cards have the ids `card-1`, `card-2` and so on. Each entry of
 * `cards` may set `product`, `annualFee` and card details; the default product has `perks`. An
 * `ownerId` of `PARTNER_ID` adds the partner, Sam. The plan is free unless `settings` says otherwise.
 */
export function createTestWallet({
  perks = [createPerk()],
  cards = [{}],
  addedOn = "2027-01-01",
  settings = {},
} = {}) {
  let wallet = createOnboardedWallet(addedOn, { entitlement: "premium" });
  if (cards.some(({ ownerId }) => ownerId === PARTNER_ID)) {
    wallet = addPartner(wallet);
  }
  for (const [
    index,
    { product = createProduct({ perks }), annualFee, ...details },
  ] of cards.entries()) {
    const input = {
      userCardId: `card-${index + 1}`,
      product,
      annualFee,
      details: { ownerId: PRIMARY_ID, anniversaryMonth: null, ...details },
    };
    wallet = unwrapResult(addCard(wallet, input, createContext(addedOn)));
  }
  return { ...wallet, settings: { ...wallet.settings, entitlement: "free", ...settings } };
}

/** Applies `action` with `input` on `input.today` and returns the next wallet, or throws. */
export function applyAction(wallet, action, { today = "2027-01-01", ...input }) {
  return unwrapResult(action(wallet, input, createContext(today)));
}

/** Records each `{ amount, claimedOn }` on its own date, by default for `PERK_KEY`. */
export function addClaims(wallet, ...claims) {
  return claims.reduce(
    (current, claim) =>
      applyAction(current, recordClaim, {
        ...PERK_KEY,
        claimId: createSequentialId(),
        today: claim.claimedOn,
        ...claim,
      }),
    wallet,
  );
}
