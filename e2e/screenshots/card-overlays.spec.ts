import { pressButton } from "../preview";
import { captureState } from "./capture";
import { openCard, openSheet } from "./card-steps";

const LONG_TEXT = { scenario: "long-text", isDense: true };

async function openCustomPerk(page) {
  await openCard(page, "The heavy metal card");
  await openSheet(page, /^Reimbursement/, "Reimbursement");
}

captureState("card-setup-anniversary", { scenario: "empty" }, async (page) => {
  await pressButton(page, "Amex Gold");
  await pressButton(page, "Anniversary month, Not set");
});
captureState("perk-sheet-reminder", LONG_TEXT, async (page) => {
  await openCustomPerk(page);
  await pressButton(page, /^Remind me/);
});
captureState("perk-sheet-undo-claim", LONG_TEXT, async (page) => {
  await openCustomPerk(page);
  await pressButton(page, /^Undo \$/);
  await page.getByText("Undo this claim?").waitFor();
});
captureState("custom-perk-delete", LONG_TEXT, async (page) => {
  await openCustomPerk(page);
  await openSheet(page, "Edit credit", "Edit credit");
  await pressButton(page, "Delete this credit");
});
