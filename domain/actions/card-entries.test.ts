import { PRIMARY_ID } from "@/dev/samples/builders";
import { getActionError } from "@/test/queries";
import { applyAction, createProduct, createTestWallet } from "@/test/wallets";

import { listCatchUpPeriods } from "../catch-up";
import { createCustomProduct, DEFAULT_PRODUCT_TERMS, getProductTerms } from "../custom-card";
import { getFeeEntry } from "../fee-entry";
import { getPaidFee } from "../fees";
import { findHeldCard } from "../held-cards";
import { getFeeYear } from "../periods";
import { addCardEntry, changeProduct, editCardEntry, editCustomCardEntry } from "./card-entries";
import { closeCard } from "./cards";

const TODAY = "2027-04-20";
const WAIVER = { amount: 0, scope: "year" };
const ENTRY = {
  userCardId: "card-1",
  details: { ownerId: PRIMARY_ID, anniversaryMonth: null },
  fee: { amount: 25_000, scope: "onward" },
  today: TODAY,
};

/** Lists the fees of the previous, current and next fee years. */
function listFees({ userCards: [card] }) {
  return ["2026-04-20", TODAY, "2028-04-20"].map((date) =>
    getPaidFee(card, getFeeYear(card, date)),
  );
}

describe("addCardEntry", () => {
  const addWithFee = (fee) =>
    applyAction(createTestWallet({ cards: [] }), addCardEntry, {
      ...ENTRY,
      product: createProduct(),
      fee,
    });

  it("applies an onward fee to every year", () => {
    expect(listFees(addWithFee({ amount: 9500, scope: "onward" }))).toEqual([9500, 9500, 9500]);
  });

  it("returns to the listed fee after a one-year fee", () => {
    expect(listFees(addWithFee(WAIVER))).toEqual([25_000, 0, 25_000]);
  });
});

describe("editCardEntry", () => {
  const applyFees = (...fees) =>
    fees.reduce(
      (wallet, fee) => applyAction(wallet, editCardEntry, { ...ENTRY, fee }),
      createTestWallet({ addedOn: "2026-01-01" }),
    );

  it("records no change for the fee in force", () => {
    expect(applyFees(ENTRY.fee).userCards[0].feeChanges).toBeUndefined();
  });

  it("records a waiver once when it is saved twice", () => {
    expect(applyFees(WAIVER, WAIVER).userCards[0].feeChanges).toHaveLength(1);
  });

  it("undoes a waiver with the regular fee", () => {
    const wallet = applyFees(WAIVER, { amount: 25_000, scope: "year" });
    expect(listFees(wallet)).toEqual([25_000, 25_000, 25_000]);
  });

  it("extends a waiver to later years", () => {
    expect(listFees(applyFees(WAIVER, { amount: 0, scope: "onward" }))).toEqual([25_000, 0, 0]);
  });

  it("keeps the entered waiver when a new anniversary starts another fee year", () => {
    const wallet = applyAction(applyFees(WAIVER), editCardEntry, {
      ...ENTRY,
      details: { ...ENTRY.details, anniversaryMonth: 6 },
      fee: WAIVER,
      today: "2027-07-01",
    });
    expect(getFeeEntry(wallet.userCards[0], "2027-07-01")).toEqual(WAIVER);
  });

  it("rejects a closed card", () => {
    const wallet = applyAction(createTestWallet(), closeCard, { userCardId: "card-1" });
    expect(getActionError(wallet, editCardEntry, ENTRY).code).toBe("card-closed");
  });
});

describe("editCustomCardEntry", () => {
  const terms = { ...DEFAULT_PRODUCT_TERMS, name: "Everyday", issuer: "Hometown Bank" };
  const wallet = createTestWallet({
    cards: [{ product: createCustomProduct("custom", terms, 0) }],
  });

  it("replaces the terms of the snapshot", () => {
    const nextTerms = { ...terms, name: "Everyday Plus", baseRate: 2 };
    const nextWallet = applyAction(wallet, editCustomCardEntry, { ...ENTRY, terms: nextTerms });
    expect(nextWallet.cardSnapshots.map(getProductTerms)).toEqual([nextTerms]);
  });

  it("rejects terms that cannot be stored", () => {
    const entry = { ...ENTRY, terms: { ...terms, name: "" } };
    const error = getActionError(wallet, editCustomCardEntry, entry);
    expect(error.message).toBe("Enter a name");
  });

  it("rejects a catalogue card", () => {
    const entry = { ...ENTRY, terms };
    const error = getActionError(createTestWallet(), editCustomCardEntry, entry);
    expect(error.code).toBe("invalid-input");
  });
});

describe("changeProduct", () => {
  const change = {
    ...ENTRY,
    userCardId: "new",
    product: createProduct({ id: "new-product" }),
    replacedCardId: "card-1",
    replacedCardFee: 25_000,
  };

  it("applies a refund to the replaced card's current fee year only", () => {
    const wallet = applyAction(createTestWallet(), changeProduct, {
      ...change,
      replacedCardFee: 8000,
    });
    expect(listFees(wallet)).toEqual([25_000, 8000, 25_000]);
  });

  it("leaves the new card nothing to catch up on", () => {
    const wallet = applyAction(createTestWallet(), changeProduct, change);
    expect(listCatchUpPeriods(findHeldCard(wallet, "new"), TODAY)).toEqual([]);
  });

  it("needs premium in a free wallet that is past its limit", () => {
    const wallet = createTestWallet({ cards: [{}, {}, {}, {}] });
    expect(getActionError(wallet, changeProduct, change).code).toBe("premium-required");
  });
});
