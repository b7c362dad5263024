import { enterText, pressButton, pressControl } from "../preview";
import { waitForSheet } from "../sheets";
import { captureState } from "./capture";

async function openCard(page, label) {
  await pressButton(page, new RegExp(`^${label}.* captured of`));
  await page.getByRole("button", { name: "Card options" }).waitFor();
}

/** Returns the step that opens a perk from Card Detail and then presses `buttonName`, if given. */
function openPerk(cardLabel, title, buttonName) {
  return async (page) => {
    await openCard(page, cardLabel);
    await pressButton(page, new RegExp(`^${title}`));
    await waitForSheet(page, title);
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
  await openPerk("Amex Gold", "Dining", /^Tracking/)(page);
  await waitForSheet(page, "Tracking");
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
