import { closeCard } from "@/domain/actions/cards";
import { addClaims, applyAction, createPerk, createTestWallet } from "@/test/wallets";

import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";
import { openCard, openSheet } from "./card-steps";

/** Returns the step that opens a perk from Card Detail and then presses `buttonName`, if given. */
function openPerk(cardLabel, title, buttonName) {
  return async (page) => {
    await openCard(page, cardLabel);
    await openSheet(page, new RegExp(`^${title}`), title);
    if (buttonName) {
      await pressButton(page, buttonName);
    }
  };
}

const FREE = { scenario: "free" };
const FREE_DENSE = { scenario: "free", isDense: true };
const LONG_TEXT = { scenario: "long-text", isDense: true };

captureState("perk-sheet", FREE_DENSE, openPerk("Amex Gold", "Dining"));
captureState("perk-sheet-error", FREE, async (page) => {
  await openPerk("Amex Gold", "Dining")(page);
  await enterText(page, "Amount", "500");
  await pressButton(page, "Claim $500");
});
captureState("perk-sheet-claimed", FREE, openPerk("Amex Gold", "Dining", /^Claim \$\d+$/));
captureState("perk-sheet-date", FREE, openPerk("Amex Gold", "Dining", /^Claim date/));
captureState("perk-sheet-tracking", FREE_DENSE, async (page) => {
  await openPerk("Amex Platinum", "Uber Cash")(page);
  await openSheet(page, /^Tracking/, "Tracking");
  await pressControl(page, "radio", "Claim it automatically");
});
captureState("perk-sheet-correction", FREE, openPerk("Amex Gold", "Dining", "Edit credit"));
captureState("perk-sheet-multi-year", FREE, openPerk("Sapphire Reserve", "Global Entry"));
captureState("perk-sheet-locked", FREE, async (page) => {
  await openCard(page, "Sapphire Reserve");
  await pressButton(page, /^Not tracked/);
  await pressButton(page, /^Southwest/);
});
captureState(
  "perk-sheet-certificate",
  { scenario: "household" },
  openPerk("World of Hyatt", "Free night"),
);
captureState("perk-sheet-read-only", { scenario: "lapsed" }, openPerk("Venture X", "Travel"));
captureState("perk-sheet-long-text", LONG_TEXT, openPerk("The heavy", "Reimbursement"));
captureState("custom-perk", FREE_DENSE, async (page) => {
  await openCard(page, "Amex Gold");
  await pressButton(page, "Add a credit");
});
captureState(
  "custom-perk-edit",
  { scenario: "long-text" },
  openPerk("The heavy", "Reimbursement", "Edit credit"),
);

function createWalletWithPerk(overrides) {
  return createTestWallet({
    perks: [createPerk(overrides)],
    settings: { lastRecapMonth: "2027-09" },
  });
}

/** Captures the only perk of `wallet`, first expanding the section `sectionName`, if given. */
function captureStoredPerk(name, wallet, sectionName) {
  captureState(name, { wallet }, async (page) => {
    await openCard(page, "Test Card");
    if (sectionName) {
      await pressButton(page, sectionName);
    }
    await openSheet(page, /^Dining credit/, "Dining credit");
  });
}

const MARCH_CLAIM = { amount: 1000, claimedOn: "2027-03-10" };

captureStoredPerk("perk-sheet-not-started", createWalletWithPerk({ startsOn: "2027-11-01" }));
captureStoredPerk(
  "perk-sheet-ended",
  addClaims(createWalletWithPerk({ endsOn: "2027-06-30" }), MARCH_CLAIM),
  /^No longer offered/,
);
captureStoredPerk(
  "perk-sheet-retired",
  createWalletWithPerk({ isRetired: true }),
  /^No longer offered/,
);
captureStoredPerk(
  "perk-sheet-closed",
  applyAction(addClaims(createWalletWithPerk(), MARCH_CLAIM), closeCard, {
    userCardId: "card-1",
    today: "2027-08-15",
  }),
);
