import { getActionError, summarizeFirstCard } from "@/test/queries";
import { roundTripBackup } from "@/test/stored-wallets";
import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { createCustomProduct, DEFAULT_PRODUCT_TERMS } from "../custom-card";
import { deleteCustomPerk, saveCustomPerk } from "./custom-perks";

const userCardId = "card-1";
const perk = createPerk({ id: "custom", amount: 2000, period: "quarterly" });

/** Returns a wallet whose `card` has the custom credit, claimed in three quarters. */
function createClaimedWallet(card) {
  return addClaims(
    applyAction(createTestWallet({ cards: [card] }), saveCustomPerk, { userCardId, perk }),
    ...["2027-01-10", "2027-04-10", "2027-07-10"].map((claimedOn) => ({
      perkId: "custom",
      amount: 2000,
      claimedOn,
    })),
  );
}

const wallet = createClaimedWallet({});

describe("a $60 custom card with three $20 claims", () => {
  const terms = { ...DEFAULT_PRODUCT_TERMS, name: "Everyday", issuer: "Hometown Bank" };
  const customWallet = createClaimedWallet({ product: createCustomProduct("own", terms, 6000) });
  const expected = { captured: 6000, net: 0, verdict: "keep" };

  it("covers its fee", () => {
    expect(summarizeFirstCard(customWallet, "2027-10-01")).toMatchObject(expected);
  });

  it("has the same result after an export and import", () => {
    expect(summarizeFirstCard(roundTripBackup(customWallet), "2027-10-01")).toMatchObject(expected);
  });
});

it("replaces a custom credit that has the same id", () => {
  const editedWallet = applyAction(wallet, saveCustomPerk, {
    userCardId,
    perk: { ...perk, title: "Gym" },
  });
  expect(editedWallet.userCards[0].customPerks).toMatchObject([{ id: "custom", title: "Gym" }]);
});

it("deletes only the custom credit's own claims with it", () => {
  const nextWallet = applyAction(
    addClaims(wallet, { amount: 600, claimedOn: "2027-01-01" }),
    deleteCustomPerk,
    { userCardId, perkId: "custom" },
  );
  expect(nextWallet.claimsByCardId.get(userCardId)).toMatchObject([{ perkId: "dining" }]);
});

it("refuses to delete a catalogue credit", () => {
  expect(getActionError(wallet, deleteCustomPerk, PERK_KEY).code).toBe("invalid-input");
});

it("names the limit of 500 custom credits", () => {
  const customPerks = Array.from({ length: 500 }, (_, index) =>
    createPerk({ id: `custom-${index}` }),
  );
  expect(
    getActionError(createTestWallet({ cards: [{ customPerks }] }), saveCustomPerk, {
      userCardId,
      perk,
    }).message,
  ).toBe("Earnback holds at most 500 credits of your own");
});
