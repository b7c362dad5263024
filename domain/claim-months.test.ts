import { addClaims, applyAction, createTestWallet } from "@/test/wallets";

import { undoClaim } from "./actions/claims";
import { listClaimMonths } from "./claim-months";
import { listTrackedPerks } from "./held-cards";

const wallet = addClaims(
  createTestWallet({ cards: [{}, {}] }),
  { amount: 100, claimedOn: "2027-01-31", claimId: "january" },
  { amount: 200, claimedOn: "2027-03-01" },
  { amount: 300, claimedOn: "2027-03-31", userCardId: "card-2" },
  { amount: 400, claimedOn: "2027-03-15" },
);
const perks = listTrackedPerks(wallet);

describe("listClaimMonths", () => {
  it("totals each month that has claims, latest first", () => {
    expect(listClaimMonths(perks, 10).months).toMatchObject([
      { start: "2027-03-01", total: 900 },
      { start: "2027-01-01", total: 100 },
    ]);
  });

  it("orders a month's claims by date across cards", () => {
    const [march] = listClaimMonths(perks, 10).months;
    expect(march.claims.map(({ claim }) => claim.amount)).toEqual([300, 400, 200]);
  });

  it("stops after the whole month that reaches minClaimCount", () => {
    expect(listClaimMonths(perks, 2)).toMatchObject({
      months: [{ total: 900 }],
      hasEarlierMonths: true,
    });
  });

  it("reports no earlier months when minClaimCount covers every claim", () => {
    expect(listClaimMonths(perks, 4).hasEarlierMonths).toBe(false);
  });

  it("leaves out undone claims", () => {
    const nextWallet = applyAction(wallet, undoClaim, { userCardId: "card-1", claimId: "january" });
    expect(listClaimMonths(listTrackedPerks(nextWallet), 10).months).toHaveLength(1);
  });
});
