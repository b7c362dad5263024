import { addClaims, createPerk, createTestWallet } from "@/test/wallets";

import { getExpiringTotal } from "./next-deadline";

const TODAY = "2027-04-20";
const HOTEL_CREDIT = createPerk({ id: "hotel", amount: 20_000, period: "annual" });

function createWalletWithClaimedMonth(...otherPerks) {
  const wallet = createTestWallet({ perks: [createPerk(), ...otherPerks] });
  return addClaims(wallet, { amount: 1000, claimedOn: TODAY });
}

describe("getExpiringTotal", () => {
  it("returns what expires by the end of the month", () => {
    const wallet = createTestWallet({ perks: [createPerk(), HOTEL_CREDIT] });
    expect(getExpiringTotal(wallet, TODAY)).toEqual({ amount: 1000, deadline: "2027-04-30" });
  });

  it("moves to the next deadline once the month is claimed", () => {
    const wallet = createWalletWithClaimedMonth(HOTEL_CREDIT);
    expect(getExpiringTotal(wallet, TODAY)).toEqual({ amount: 20_000, deadline: "2027-12-31" });
  });

  it("skips the earlier deadline of a certificate, which has no dollar value", () => {
    const certificate = createPerk({
      id: "night",
      amount: 0,
      period: "quarterly",
      certificate: { useCount: 1 },
    });
    const wallet = createWalletWithClaimedMonth(certificate, HOTEL_CREDIT);
    expect(getExpiringTotal(wallet, TODAY).deadline).toBe("2027-12-31");
  });

  it("returns $0 once everything is claimed", () => {
    expect(getExpiringTotal(createWalletWithClaimedMonth(), TODAY).amount).toBe(0);
  });
});
