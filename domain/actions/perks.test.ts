import { getActionError, getRemaining, listMissedDeadlines } from "@/test/queries";
import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { correctPerk, setReminderOffset, setTrackingMode } from "./perks";
import { updateSettings } from "./settings";

describe("a corrected amount", () => {
  const claimedWallet = addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-01-05" });
  const wallet = applyAction(claimedWallet, correctPerk, {
    ...PERK_KEY,
    amount: 1500,
    today: "2027-02-10",
  });

  it("applies to the current period", () => {
    expect(getRemaining(wallet, "2027-02-10")).toBe(1500);
  });

  it("does not turn a fully used period into a missed one", () => {
    expect(listMissedDeadlines(wallet, "2027-02-10")).toEqual([]);
  });

  it("returns to the default when cleared", () => {
    expect(getRemaining(applyAction(wallet, correctPerk, PERK_KEY), "2027-02-10")).toBe(1000);
  });
});

it("misses nothing from before a spend requirement was met", () => {
  const wallet = createTestWallet({ perks: [createPerk({ spendRequirement: 1_000_000 })] });
  const trackedWallet = applyAction(wallet, setTrackingMode, {
    ...PERK_KEY,
    mode: "manual",
    today: "2027-06-10",
  });
  expect(listMissedDeadlines(trackedWallet, "2027-07-01")).toEqual(["2027-06-30"]);
});

it("refuses automatic claims for a multi-year perk", () => {
  const wallet = createTestWallet({
    perks: [createPerk({ period: "multiyear", periodMonths: 48 })],
  });
  expect(
    getActionError(wallet, setTrackingMode, { ...PERK_KEY, mode: "auto", amount: 100 }).code,
  ).toBe("invalid-input");
});

describe("reminder timing", () => {
  it("of one perk needs premium", () => {
    expect(
      getActionError(createTestWallet(), setReminderOffset, { ...PERK_KEY, dayCount: 7 }).code,
    ).toBe("premium-required");
  });

  it("by default needs premium", () => {
    expect(
      getActionError(createTestWallet(), updateSettings, { defaultReminderDays: 7 }).code,
    ).toBe("premium-required");
  });

  it.each([0, 31])("refuses %d days", (dayCount) => {
    const wallet = createTestWallet({ settings: { entitlement: "premium" } });
    expect(getActionError(wallet, setReminderOffset, { ...PERK_KEY, dayCount }).code).toBe(
      "invalid-input",
    );
  });
});
