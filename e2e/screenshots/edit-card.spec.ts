import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";
import { openCard, scrollDown } from "./card-steps";

async function openEditCard(page, label) {
  await scrollDown(page, 500);
  await openCard(page, label);
  await pressButton(page, "Card options");
  await pressButton(page, "Edit card");
}

captureState("edit-card", { scenario: "free", isDense: true }, (page) =>
  openEditCard(page, "Amex Platinum"),
);
captureState("edit-card-fee", { scenario: "household" }, async (page) => {
  await openEditCard(page, "Sapphire Reserve");
  await enterText(page, "Annual fee", "595");
  await pressControl(page, "radio", "This fee year only");
});
captureState("edit-card-long-text", { scenario: "long-text", isDense: true }, async (page) => {
  await openEditCard(page, "The heavy metal card");
  await enterText(page, "Annual fee", "10,999.99");
});
