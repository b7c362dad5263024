import { addPartner, PARTNER_ID, PRIMARY_ID } from "@/dev/samples/builders";
import { getActionError, getRemaining } from "@/test/queries";
import { addClaims, applyAction, createTestWallet, PERK_KEY } from "@/test/wallets";

import { findHeldCard } from "../held-cards";
import { closeCard } from "./cards";
import { setTrackingMode } from "./perks";
import { addPerson, deletePerson, movePersonCards, renamePerson } from "./persons";
import { updateSettings } from "./settings";

const MOVE_TO_PRIMARY = { personId: PARTNER_ID, newOwnerId: PRIMARY_ID };

const settings = { entitlement: "premium" };
const singleWallet = createTestWallet({ settings });
const partnerWithoutCard = addPartner(singleWallet);
const partnerWithCard = createTestWallet({ cards: [{ ownerId: PARTNER_ID }], settings });

const listNames = (wallet) => wallet.persons.map(({ name }) => name);
const downgradeWallet = (wallet) => applyAction(wallet, updateSettings, { entitlement: "free" });
const closeFirstCard = (wallet) => applyAction(wallet, closeCard, { userCardId: "card-1" });

describe("addPerson", () => {
  it("adds a person who is not primary", () => {
    const wallet = applyAction(singleWallet, addPerson, { name: "Sam" });
    expect(wallet.persons[1]).toMatchObject({ name: "Sam", isPrimary: false });
  });

  it("removes extra whitespace from the name", () => {
    const wallet = applyAction(singleWallet, addPerson, { name: " Mary \u00a0Ann\n" });
    expect(listNames(wallet)).toEqual(["You", "Mary Ann"]);
  });

  it("accepts a name of 60 characters", () => {
    expect(getActionError(singleWallet, addPerson, { name: "a".repeat(60) })).toBeUndefined();
  });

  it.each([
    ["a blank name", "  ", "Enter a name"],
    ["61 characters", "a".repeat(61), "Use at most 60 characters"],
    ["a duplicate in another case", " ZOË ", "“Zoë” is already in your household"],
    ["a duplicate with a combining accent", "Zoe\u0308", "“Zoë” is already in your household"],
  ])("rejects %s", (_description, name, expectedMessage) => {
    const error = getActionError(addPartner(singleWallet, "Zoë"), addPerson, { name });
    expect(error.message).toBe(expectedMessage);
  });

  it("requires Premium", () => {
    const error = getActionError(createTestWallet(), addPerson, { name: "Sam" });
    expect(error.code).toBe("premium-required");
  });

  it("rejects a 21st person", () => {
    const wallet = Array.from({ length: 19 }).reduce(
      (current, _item, index) => applyAction(current, addPerson, { name: `Person ${index}` }),
      singleWallet,
    );
    const error = getActionError(wallet, addPerson, { name: "Sam" });
    expect(error.message).toBe("Earnback holds at most 20 people");
  });
});

describe("renamePerson", () => {
  it("changes the label of the person's cards", () => {
    const wallet = applyAction(partnerWithCard, renamePerson, { personId: PARTNER_ID, name: "Al" });
    expect(findHeldCard(wallet, "card-1").label).toBe("Al’s Test Card");
  });

  it("accepts the person's own name in another case", () => {
    const wallet = applyAction(partnerWithCard, renamePerson, {
      personId: PARTNER_ID,
      name: "SAM",
    });
    expect(listNames(wallet)).toEqual(["You", "SAM"]);
  });

  it("rejects another person's name", () => {
    const input = { personId: PRIMARY_ID, name: "sam" };
    expect(getActionError(partnerWithCard, renamePerson, input).code).toBe("invalid-input");
  });

  it("rejects an unknown person", () => {
    const input = { personId: PARTNER_ID, name: "Al" };
    expect(getActionError(singleWallet, renamePerson, input).code).toBe("not-found");
  });
});

describe("deletePerson", () => {
  it("deletes a person without cards", () => {
    const wallet = applyAction(partnerWithoutCard, deletePerson, { personId: PARTNER_ID });
    expect(listNames(wallet)).toEqual(["You"]);
  });

  it("rejects the primary person, even without cards", () => {
    const error = getActionError(partnerWithCard, deletePerson, { personId: PRIMARY_ID });
    expect(error.message).toBe("The main cardholder can’t be deleted");
  });

  it.each([
    ["a person with an open card", partnerWithCard, "person-has-cards"],
    ["a person with a closed card", closeFirstCard(partnerWithCard), "person-has-cards"],
    ["an unknown person", singleWallet, "not-found"],
  ])("rejects %s", (_description, wallet, expectedCode) => {
    expect(getActionError(wallet, deletePerson, { personId: PARTNER_ID }).code).toBe(expectedCode);
  });
});

describe("movePersonCards", () => {
  it("keeps the claims of a moved card", () => {
    const claimedWallet = addClaims(partnerWithCard, { amount: 600, claimedOn: "2027-01-01" });
    const wallet = applyAction(claimedWallet, movePersonCards, MOVE_TO_PRIMARY);
    expect(getRemaining(wallet, "2027-01-01")).toBe(400);
  });

  it("moves a closed card", () => {
    const wallet = applyAction(closeFirstCard(partnerWithCard), movePersonCards, MOVE_TO_PRIMARY);
    expect(wallet.userCards[0]).toMatchObject({ ownerId: PRIMARY_ID, closedOn: "2027-01-01" });
  });

  it("moves a read-only card to the primary person", () => {
    const wallet = applyAction(downgradeWallet(partnerWithCard), movePersonCards, MOVE_TO_PRIMARY);
    expect(findHeldCard(wallet, "card-1")).toMatchObject({ ownerId: PRIMARY_ID, isEditable: true });
  });

  it("resumes the automatic claims of a card that becomes editable", () => {
    const input = { ...PERK_KEY, mode: "auto", amount: 1000 };
    const lapsedWallet = downgradeWallet(applyAction(partnerWithCard, setTrackingMode, input));
    const today = "2027-02-10";
    const wallet = applyAction(lapsedWallet, movePersonCards, { ...MOVE_TO_PRIMARY, today });
    expect(getRemaining(wallet, today)).toBe(0);
  });

  it("requires Premium for any other new owner", () => {
    const input = { personId: PRIMARY_ID, newOwnerId: PARTNER_ID };
    const error = getActionError(downgradeWallet(partnerWithoutCard), movePersonCards, input);
    expect(error.code).toBe("premium-required");
  });

  it("rejects an unknown new owner", () => {
    const input = { personId: PRIMARY_ID, newOwnerId: PARTNER_ID };
    expect(getActionError(singleWallet, movePersonCards, input).code).toBe("not-found");
  });
});
