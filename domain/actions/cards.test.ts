import { addPartner, PARTNER_ID, PRIMARY_ID } from "@/dev/samples/builders";
import { getActionError, listMissedDeadlines, summarizeFirstCard } from "@/test/queries";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
  PERK_KEY,
} from "@/test/wallets";

import { rankCards } from "../card-ranking";
import { planReminders } from "../reminder-plan";
import { summarizeWallet } from "../wallet-summary";
import { addCard, closeCard, deleteCard, editCard, reopenCard } from "./cards";
import { setEnrolled } from "./perks";

const userCardId = "card-1";
const NEW_CARD = {
  userCardId: "new",
  product: createProduct(),
  details: { ownerId: PRIMARY_ID, anniversaryMonth: null },
};

describe("addCard", () => {
  it("refuses a fourth card on the free plan", () => {
    expect(getActionError(createTestWallet({ cards: [{}, {}, {}] }), addCard, NEW_CARD).code).toBe(
      "premium-required",
    );
  });

  it("refuses a partner's card on the free plan", () => {
    const details = { ...NEW_CARD.details, ownerId: PARTNER_ID };
    expect(
      getActionError(addPartner(createTestWallet()), addCard, { ...NEW_CARD, details }).code,
    ).toBe("premium-required");
  });

  it("names the limit of 200 cards", () => {
    const wallet = createTestWallet({
      cards: Array(200).fill({}),
      settings: { entitlement: "premium" },
    });
    expect(getActionError(wallet, addCard, NEW_CARD).message).toBe(
      "Earnback holds at most 200 cards",
    );
  });

  it("names the limit of 60 characters", () => {
    const details = { ...NEW_CARD.details, nickname: "x".repeat(61) };
    expect(getActionError(createTestWallet(), addCard, { ...NEW_CARD, details }).message).toBe(
      "Use at most 60 characters",
    );
  });

  it("refuses an id that is in use", () => {
    expect(getActionError(createTestWallet(), addCard, { ...NEW_CARD, userCardId }).code).toBe(
      "invalid-input",
    );
  });

  it.each([
    ["2027-01-23", 9900],
    ["2027-01-24", 15_000],
  ])("takes the fee listed on %s", (addedOn, expected) => {
    const product = createProduct({
      defaultFee: 9900,
      upcomingFee: { amount: 15_000, startsOn: "2027-01-24" },
    });
    expect(createTestWallet({ addedOn, cards: [{ product }] }).userCards[0].annualFee).toBe(
      expected,
    );
  });
});

describe("a fee change", () => {
  const wallet = addClaims(
    createTestWallet({ perks: [createPerk({ amount: 6000 })], cards: [{ annualFee: 15_000 }] }),
    { amount: 6000, claimedOn: "2027-05-01" },
    { amount: 6000, claimedOn: "2028-05-01" },
  );
  const changeFee = (feeChange, today) =>
    applyAction(wallet, editCard, { userCardId, details: {}, feeChange, today });

  it("for one year leaves the next year's fee in full", () => {
    const waivedWallet = changeFee({ amount: 0, scope: "year" }, "2027-01-01");
    expect(
      ["2027-06-01", "2028-06-01"].map((date) => summarizeFirstCard(waivedWallet, date).net),
    ).toEqual([6000, -9000]);
  });

  it("for one year stays on one year when the anniversary moves", () => {
    const waivedWallet = changeFee({ amount: 0, scope: "year" }, "2028-06-01");
    const movedWallet = applyAction(waivedWallet, editCard, {
      userCardId,
      details: { anniversaryMonth: 7 },
      today: "2028-08-01",
    });
    expect(
      ["2028-06-30", "2028-08-01"].map((date) => summarizeFirstCard(movedWallet, date).fee),
    ).toEqual([15_000, 0]);
  });

  it("from this year on leaves earlier years at what was paid", () => {
    const raisedWallet = changeFee({ amount: 19_500, scope: "onward" }, "2028-06-01");
    expect(
      ["2027-06-01", "2028-01-01", "2029-06-01"].map(
        (date) => summarizeFirstCard(raisedWallet, date).fee,
      ),
    ).toEqual([15_000, 19_500, 19_500]);
  });
});

describe("editCard", () => {
  it.each([
    { anniversaryMonth: 3, lastOldFeeDate: "2028-02-29", firstNewFeeDate: "2028-03-01" },
    { anniversaryMonth: 5, lastOldFeeDate: "2028-04-30", firstNewFeeDate: "2028-05-01" },
    { anniversaryMonth: 7, lastOldFeeDate: "2027-06-30", firstNewFeeDate: "2027-07-01" },
  ])(
    "moves a fee announced for June 2027 to the renewal on $firstNewFeeDate",
    ({ anniversaryMonth, lastOldFeeDate, firstNewFeeDate }) => {
      const product = createProduct({ upcomingFee: { amount: 39_500, startsOn: "2027-06-01" } });
      const wallet = applyAction(createTestWallet({ cards: [{ product }] }), editCard, {
        userCardId,
        details: { anniversaryMonth },
        today: "2027-04-10",
      });
      expect(
        [lastOldFeeDate, firstNewFeeDate].map((date) => summarizeFirstCard(wallet, date).fee),
      ).toEqual([25_000, 39_500]);
    },
  );

  it("reports no missed period under a new anniversary", () => {
    const wallet = createTestWallet({
      perks: [createPerk({ period: "annual", resetBasis: "anniversary" })],
    });
    const editedWallet = applyAction(wallet, editCard, {
      userCardId,
      details: { anniversaryMonth: 3 },
      today: "2027-04-10",
    });
    expect(listMissedDeadlines(editedWallet, "2027-04-10")).toEqual([]);
  });

  it("keeps the missed periods of perks that the anniversary does not move", () => {
    const wallet = applyAction(createTestWallet(), editCard, {
      userCardId,
      details: { anniversaryMonth: 3 },
      today: "2027-02-10",
    });
    expect(listMissedDeadlines(wallet, "2027-02-10")).toEqual(["2027-01-31"]);
  });
});

describe("a card closed on March 10", () => {
  const openWallet = addClaims(createTestWallet({ perks: [createPerk({ amount: 10_000 })] }), {
    amount: 10_000,
    claimedOn: "2027-02-05",
  });
  const wallet = applyAction(openWallet, closeCard, { userCardId, today: "2027-03-10" });

  it("keeps February's claim", () => {
    expect(summarizeWallet(wallet, "2027-02-28").totals.month.claimed).toBe(10_000);
  });

  it("has no reminder", () => {
    const instant = { now: new Date("2027-03-10T12:00"), timeZone: "America/Los_Angeles" };
    expect(planReminders(wallet, instant)).toEqual([]);
  });

  it("is not ranked for a purchase", () => {
    const purchase = { date: "2027-03-10", category: "dining", merchantKey: "", amount: 4000 };
    expect(rankCards(wallet, purchase, []).rows).toEqual([]);
  });

  it("has nothing remaining", () => {
    expect(summarizeWallet(wallet, "2027-03-10").totals.year.remaining).toBe(0);
  });

  it.each([
    ["2027-12-31", true],
    ["2028-01-01", false],
  ])("on %s counts in the net total: %s", (today, expected) => {
    expect(summarizeFirstCard(wallet, today).countsInNet).toBe(expected);
  });

  it("missed nothing while it was closed", () => {
    const reopenedWallet = applyAction(wallet, reopenCard, { userCardId, today: "2027-05-10" });
    expect(listMissedDeadlines(reopenedWallet, "2027-06-01")).toEqual(["2027-05-31", "2027-01-31"]);
  });
});

it("counts reopening as adding on the free plan", () => {
  const wallet = applyAction(
    applyAction(createTestWallet({ cards: [{}, {}, {}] }), closeCard, { userCardId }),
    addCard,
    NEW_CARD,
  );
  expect(getActionError(wallet, reopenCard, { userCardId }).code).toBe("premium-required");
});

describe("deleteCard", () => {
  it("removes every record of the card", () => {
    const wallet = applyAction(
      addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-01-01" }),
      setEnrolled,
      { ...PERK_KEY, enrolled: true },
    );
    expect(
      applyAction({ ...wallet, signupBonuses: [{ userCardId }] }, deleteCard, { userCardId }),
    ).toEqual(createTestWallet({ cards: [] }));
  });

  it("keeps a snapshot that another card shares", () => {
    expect(
      applyAction(createTestWallet({ cards: [{}, {}] }), deleteCard, { userCardId }).cardSnapshots,
    ).toHaveLength(1);
  });
});
