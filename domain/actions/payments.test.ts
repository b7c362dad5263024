import { createBonus, createPurchase, TEST_CURRENCIES } from "@/test/purchases";
import { applyAction, createTestWallet } from "@/test/wallets";

import { rankCards } from "../card-ranking";
import { LIMITS } from "../limits";
import { createPayment, recordPayment, undoPayment } from "./payments";
import { saveBonus } from "./signup-bonuses";

/** Pays with a card that has the default credit and a bonus. */
function payWithCard({ bonus, purchase } = {}) {
  const wallet = applyAction(createTestWallet(), saveBonus, createBonus(bonus));
  const [row] = rankCards(wallet, createPurchase(purchase), TEST_CURRENCIES).rows;
  const payment = createPayment(row, "claim-1");
  return {
    payment,
    wallet: applyAction(wallet, recordPayment, { ...payment, today: "2027-04-20" }),
  };
}

describe("recordPayment", () => {
  it("claims the value of the credit", () => {
    expect(payWithCard().wallet.claimsByCardId.get("card-1")).toMatchObject([{ amount: 1000 }]);
  });

  it("adds the whole amount to the bonus", () => {
    expect(payWithCard().wallet.signupBonuses[0].spentSoFar).toBe(104_000);
  });

  it("claims nothing when no credit applies", () => {
    expect(payWithCard({ purchase: { category: "gas" } }).wallet.claimsByCardId.size).toBe(0);
  });

  it("leaves an expired bonus unchanged", () => {
    const { wallet } = payWithCard({ bonus: { deadline: "2027-04-19" } });
    expect(wallet.signupBonuses[0].spentSoFar).toBe(100_000);
  });

  it("refuses to take the bonus spend past the amount limit", () => {
    expect(() => payWithCard({ purchase: { amount: LIMITS.amountCents } })).toThrow(
      "Bonus spending can’t pass $1,000,000",
    );
  });
});

describe("undoPayment", () => {
  it("marks the claim as undone", () => {
    const { wallet, payment } = payWithCard();
    expect(applyAction(wallet, undoPayment, payment).claimsByCardId.get("card-1")).toMatchObject([
      { undone: true },
    ]);
  });

  it("reopens a bonus that the payment met", () => {
    const { wallet, payment } = payWithCard({ bonus: { spentSoFar: 399_000 } });
    expect(applyAction(wallet, undoPayment, payment).signupBonuses[0].spentSoFar).toBe(399_000);
  });
});
