import { summarizeFirstCard } from "@/test/queries";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
} from "@/test/wallets";

import { closeCard, editCard, reopenCard } from "./actions/cards";
import { getRenewalOutlook } from "./renewal-outlook";

const getOutlook = (wallet, today) => getRenewalOutlook(summarizeFirstCard(wallet, today), today);
const cards = [{ annualFee: 3000 }];

it("sums what can be claimed before the renewal date", () => {
  const wallet = createTestWallet({ cards: [{ anniversaryMonth: 6, anniversaryDay: 15 }] });
  expect(getOutlook(wallet, "2027-04-10")).toMatchObject({
    renewsOn: "2027-06-15",
    claimable: 3000,
  });
});

it.each([
  ["2027-10-31", true],
  ["2027-11-01", false],
])("on %s, treats the verdict as provisional: %s", (today, expected) => {
  expect(getOutlook(createTestWallet({ cards }), today).isVerdictProvisional).toBe(expected);
});

it("keeps the verdict provisional while a certificate is unused", () => {
  const wallet = createTestWallet({
    perks: [createPerk({ amount: 0, period: "annual", certificate: { useCount: 1 } })],
  });
  expect(getOutlook(wallet, "2027-12-31")).toMatchObject({
    shortfall: 25_000,
    isVerdictProvisional: true,
  });
});

it("reports last fee year's result", () => {
  const wallet = addClaims(createTestWallet({ cards }), { amount: 1000, claimedOn: "2027-05-01" });
  expect(getOutlook(wallet, "2028-02-01").lastYear).toMatchObject({
    captured: 1000,
    net: -2000,
    verdict: "cancel",
  });
});

it("has no last year for a card added in this fee year", () => {
  expect(getOutlook(createTestWallet(), "2027-05-01").lastYear).toBeUndefined();
});

it("has no last year for a card that was closed throughout it", () => {
  const closedWallet = applyAction(createTestWallet(), closeCard, {
    userCardId: "card-1",
    today: "2027-03-10",
  });
  const wallet = applyAction(closedWallet, reopenCard, {
    userCardId: "card-1",
    today: "2029-02-01",
  });
  expect(getOutlook(wallet, "2029-02-01").lastYear).toBeUndefined();
});

it("reports the full fee as due after a waived year", () => {
  const wallet = applyAction(createTestWallet(), editCard, {
    userCardId: "card-1",
    details: {},
    feeChange: { amount: 0, scope: "year" },
  });
  expect(getOutlook(wallet, "2027-05-01").nextFee).toBe(25_000);
});

it.each([
  [23, 9900],
  [24, 15_000],
])(
  "with a fee rise announced for January 24, a renewal on January %d costs %d cents",
  (anniversaryDay, expected) => {
    const product = createProduct({
      defaultFee: 9900,
      upcomingFee: { amount: 15_000, startsOn: "2027-01-24" },
    });
    const wallet = createTestWallet({ cards: [{ product, anniversaryMonth: 1, anniversaryDay }] });
    expect(getOutlook(wallet, "2027-01-09").nextFee).toBe(expected);
  },
);
