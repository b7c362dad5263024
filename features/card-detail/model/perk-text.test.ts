import { summarizeWallet } from "@/domain/wallet-summary";
import { addClaims, createPerk, createTestWallet } from "@/test/wallets";

import { describePeriod } from "./perk-text";

const TODAY = "2027-04-20";
const MULTI_YEAR = { amount: 12_000, period: "multiyear", periodMonths: 48 };

function describePerk(overrides, ...claims) {
  const wallet = addClaims(createTestWallet({ perks: [createPerk(overrides)] }), ...claims);
  const { period } = summarizeWallet(wallet, TODAY).cards[0].perks[0];
  return describePeriod(period, TODAY).replaceAll(/\s/g, " ");
}

describe("describePeriod", () => {
  it("omits the amount that the claim button shows", () => {
    expect(describePerk({})).toBe("Monthly, resets May 1");
  });

  it("omits the amount of a fully claimed period", () => {
    expect(describePerk({}, { amount: 1000, claimedOn: TODAY })).toBe("Monthly, resets May 1");
  });

  it("gives the amount when the claim button shows the per-use cap", () => {
    expect(describePerk({ maxPerUse: 500 })).toBe("$10 monthly, resets May 1");
  });

  it("uses this month's own amount", () => {
    expect(describePerk({ monthAmounts: { 4: 3500 } }, { amount: 500, claimedOn: TODAY })).toBe(
      "$30 left of $35 monthly, resets May 1",
    );
  });

  it("gives the end date in a perk's last period", () => {
    expect(describePerk({ endsOn: "2027-04-25" })).toBe("Monthly, ends Apr 25");
  });

  it("gives no date for an unused multi-year perk", () => {
    expect(describePerk(MULTI_YEAR)).toBe("Every 4 years");
  });

  it("gives the return date of a used multi-year perk", () => {
    expect(describePerk(MULTI_YEAR, { amount: 12_000, claimedOn: "2027-02-10" })).toBe(
      "Every 4 years, resets Feb 10, 2031",
    );
  });

  it("counts the remaining uses of a certificate", () => {
    const passes = { amount: 0, period: "annual", certificate: { useCount: 2 } };
    expect(describePerk(passes, { amount: 5900, claimedOn: "2027-02-10" })).toBe(
      "1 left of 2 uses yearly, resets Jan 1",
    );
  });
});
