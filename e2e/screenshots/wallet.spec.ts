import { addClaims, createTestWallet } from "@/test/wallets";

import { pressButton, test } from "../preview";
import { captureState } from "./capture";
import { scrollDown } from "./card-steps";

const claimCredit = (page) => pressButton(page, /^Claim \$/);

captureState("wallet", { scenario: "free", isDense: true });
captureState("wallet-empty", { scenario: "empty", permission: "denied", isDense: true });
captureState("wallet-claimed", { scenario: "free" }, claimCredit);
captureState("wallet-lapsed", { scenario: "lapsed" });
captureState("wallet-long-text", { scenario: "long-text", isDense: true });
captureState("wallet-household", { scenario: "household" }, (page) => scrollDown(page, 3000));
captureState("wallet-all-claimed", {
  wallet: addClaims(createTestWallet({ addedOn: "2027-09-02" }), {
    amount: 1000,
    claimedOn: "2027-09-10",
  }),
});
captureState(
  "wallet-fee-covered",
  { wallet: createTestWallet({ addedOn: "2027-09-02", cards: [{ annualFee: 1000 }] }) },
  claimCredit,
);

test.describe("with unwritable storage", () => {
  test.use({ expectedLog: /Failed to save the wallet/ });
  captureState("wallet-save-failed", { scenario: "free", storage: "unwritable" }, claimCredit);
});
