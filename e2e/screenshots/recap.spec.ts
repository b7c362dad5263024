import { addClaims, createTestWallet } from "@/test/wallets";

import { pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

async function openRecap(page) {
  await pressControl(page, "tab", "Insights");
  await pressButton(page, "August recap");
}

/** Captures the recap that opens by itself for `wallet`. */
function captureDueRecap(name, wallet) {
  captureState(name, { wallet }, (page) =>
    page.getByRole("heading", { name: "August recap" }).waitFor(),
  );
}

captureState("recap", { scenario: "household", isDense: true }, openRecap);
captureState("recap-long-text", { scenario: "long-text", isDense: true }, openRecap);
captureState("recap-read-only", { scenario: "lapsed" }, async (page) => {
  await openRecap(page);
  await pressButton(page, /^Show \d+ more/);
});
captureState("recap-logged", { scenario: "free" }, async (page) => {
  await openRecap(page);
  await pressButton(page, /^Log \$/);
});
captureState("recap-untracked", { wallet: createTestWallet({ addedOn: "2027-09-02" }) }, openRecap);
captureDueRecap("recap-nothing-captured", createTestWallet());
captureDueRecap(
  "recap-all-claimed",
  addClaims(
    createTestWallet(),
    { amount: 1000, claimedOn: "2027-08-10" },
    { amount: 1000, claimedOn: "2027-09-10" },
  ),
);
