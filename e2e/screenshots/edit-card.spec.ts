import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

async function openEditCard(page, rowName) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 500);
  await pressButton(page, rowName);
  await pressButton(page, "Card options");
  await pressButton(page, "Edit card");
}

captureState("edit-card", { scenario: "free", isDense: true }, (page) =>
  openEditCard(page, /^Amex Platinum, .* captured/),
);
captureState("edit-card-fee", { scenario: "household" }, async (page) => {
  await openEditCard(page, /^Sapphire Reserve, .* captured/);
  await enterText(page, "Annual fee", "595");
  await pressControl(page, "radio", "This fee year only");
});
captureState("edit-card-long-text", { scenario: "long-text", isDense: true }, async (page) => {
  await openEditCard(page, /^The heavy metal card.* captured/);
  await enterText(page, "Annual fee", "10,999.99");
});
