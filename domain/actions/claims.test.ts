import { createActionContext } from "@/core/store/action-context";
import { createSequentialId, unwrapResult } from "@/dev/samples/builders";
import { createFakeClock } from "@/dev/stand-ins/fake-clock";
import { getActionError, getRemaining } from "@/test/queries";
import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { summarizeWallet } from "../wallet-summary";
import { closeCard } from "./cards";
import { completeCatchUp, recordClaim, undoClaim } from "./claims";

const CLAIM = { ...PERK_KEY, claimId: "claim-1", amount: 500 };

/** Returns a premium wallet whose cards hold `claimCounts` undone claims. */
function createWalletWithClaimCounts(claimCounts) {
  const wallet = createTestWallet({
    cards: claimCounts.map(() => ({})),
    settings: { entitlement: "premium" },
  });
  const claimLists = claimCounts.map((count, index) => [
    `card-${index + 1}`,
    Array(count).fill({ undone: true }),
  ]);
  return { ...wallet, claimsByCardId: new Map(claimLists) };
}

describe("recordClaim", () => {
  it("sums to the exact cent", () => {
    const wallet = addClaims(
      createTestWallet({ perks: [createPerk({ amount: 1295 })] }),
      { amount: 1000, claimedOn: "2027-01-05" },
      { amount: 295, claimedOn: "2027-01-06" },
    );
    expect(getRemaining(wallet, "2027-01-06")).toBe(0);
  });

  it.each([
    ["2027-03-31", 1000],
    ["2027-04-01", 0],
  ])(
    "made at 17:30 on March 31 adds, to the month and quarter of %s, %d cents",
    (date, claimed) => {
      const clock = createFakeClock("2027-03-31");
      clock.setDate("2027-03-31", "17:30");
      const context = createActionContext({ clock, createId: createSequentialId });
      const wallet = unwrapResult(
        recordClaim(createTestWallet(), { ...CLAIM, amount: 1000 }, context),
      );
      expect(summarizeWallet(wallet, date).totals).toMatchObject({
        month: { claimed },
        quarter: { claimed },
      });
    },
  );

  it.each([
    ["2027-09-30", { claimed: 1500, remaining: 0 }],
    ["2027-10-02", { claimed: 0, remaining: 1500 }],
  ])("logged on October 2 for September 30 leaves the month of %s at %j", (date, expected) => {
    const wallet = applyAction(
      createTestWallet({ perks: [createPerk({ amount: 1500 })] }),
      recordClaim,
      { ...CLAIM, amount: 1500, claimedOn: "2027-09-30", today: "2027-10-02" },
    );
    expect(summarizeWallet(wallet, date).totals.month).toEqual(expected);
  });

  it("limits a backdated claim by its own period", () => {
    const wallet = addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-01-05" });
    expect(
      getActionError(wallet, recordClaim, {
        ...CLAIM,
        claimedOn: "2027-01-31",
        today: "2027-02-02",
      }).message,
    ).toBe("Only $4 left this period");
  });

  it.each([
    [{ amount: 0 }, "invalid-amount"],
    [{ amount: -100 }, "invalid-amount"],
    [{ amount: 1.5 }, "invalid-amount"],
    [{ claimedOn: "2027-01-02" }, "invalid-date"],
    [{ perkId: "missing" }, "not-found"],
    [{ userCardId: "missing" }, "not-found"],
    [{ userCardId: "card-4" }, "card-read-only"],
  ])("refuses %j as %s", (input, expected) => {
    expect(
      getActionError(createTestWallet({ cards: [{}, {}, {}, {}] }), recordClaim, {
        ...CLAIM,
        ...input,
      }).code,
    ).toBe(expected);
  });

  it("refuses a date before the perk starts", () => {
    const wallet = createTestWallet({ perks: [createPerk({ startsOn: "2027-01-24" })] });
    expect(getActionError(wallet, recordClaim, CLAIM).message).toBe(
      "This credit isn’t offered on Jan 1",
    );
  });

  it("refuses a closed card", () => {
    expect(
      getActionError(applyAction(createTestWallet(), closeCard, PERK_KEY), recordClaim, CLAIM).code,
    ).toBe("card-closed");
  });

  it("refuses a certificate with no use left", () => {
    const wallet = createTestWallet({
      perks: [createPerk({ amount: 0, certificate: { useCount: 1 } })],
    });
    expect(
      getActionError(
        addClaims(wallet, { amount: 45_000, claimedOn: "2027-01-01" }),
        recordClaim,
        CLAIM,
      ).message,
    ).toBe("Already used this period");
  });

  it.each([
    [[5000], "Earnback holds at most 5,000 claims for one card"],
    [[0, ...Array(12).fill(5000)], "Earnback holds at most 60,000 claims"],
  ])("names the limit when the cards hold %j claims", (claimCounts, expected) => {
    expect(
      getActionError(createWalletWithClaimCounts(claimCounts), recordClaim, CLAIM).message,
    ).toBe(expected);
  });
});

describe("a backdated claim on a $120 credit that returns after 48 months", () => {
  const wallet = addClaims(
    createTestWallet({
      perks: [createPerk({ amount: 12_000, period: "multiyear", periodMonths: 48 })],
    }),
    { amount: 6000, claimedOn: "2027-02-10" },
  );
  const claim = { ...CLAIM, amount: 6000, claimedOn: "2026-01-10", today: "2031-04-01" };

  it("shares the amount with the later claims of its cycle", () => {
    expect(getActionError(wallet, recordClaim, { ...claim, amount: 6001 }).message).toBe(
      "Only $60 left this period",
    );
  });

  it("starts the cycle on its own date", () => {
    const nextWallet = applyAction(wallet, recordClaim, claim);
    expect(["2030-01-09", "2030-01-10"].map((date) => getRemaining(nextWallet, date))).toEqual([
      0, 12_000,
    ]);
  });

  it("is refused if it would put $180 into the next cycle", () => {
    const twoCycleWallet = addClaims(
      wallet,
      { amount: 6000, claimedOn: "2030-06-01" },
      { amount: 12_000, claimedOn: "2031-03-01" },
    );
    expect(getActionError(twoCycleWallet, recordClaim, claim).code).toBe("invalid-date");
  });
});

describe("undoClaim", () => {
  const wallet = applyAction(applyAction(createTestWallet(), recordClaim, CLAIM), undoClaim, CLAIM);

  it("restores the remaining amount", () => {
    expect(getRemaining(wallet, "2027-01-01")).toBe(1000);
  });

  it("keeps the claim, marked undone", () => {
    expect(wallet.claimsByCardId.get("card-1")).toMatchObject([{ id: "claim-1", undone: true }]);
  });

  it("refuses an unknown claim", () => {
    expect(getActionError(createTestWallet(), undoClaim, CLAIM).code).toBe("not-found");
  });
});

it("refuses a whole catch-up when one use is invalid", () => {
  const uses = [
    { perkId: "dining", amount: 1000, claimedOn: "2026-11-30" },
    { perkId: "dining", amount: 1001, claimedOn: "2026-12-31" },
  ];
  expect(
    getActionError(createTestWallet(), completeCatchUp, { userCardId: "card-1", uses }).code,
  ).toBe("invalid-amount");
});
