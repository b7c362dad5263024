import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

async function openNewCard(page) {
  await pressButton(page, "Amex Gold");
  await pressButton(page, "Add card");
  await pressButton(page, /^Amex Gold, .* captured of/);
}

captureState("catch-up-offer", { scenario: "empty", isDense: true }, async (page) => {
  await openNewCard(page);
  await page.getByRole("button", { name: "Add a credit" }).waitFor();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 330);
});
captureState("catch-up", { scenario: "empty", isDense: true }, async (page) => {
  await openNewCard(page);
  await pressButton(page, "Catch up");
  await pressButton(page, "Select all, Dining credit");
  await pressControl(page, "checkbox", "Mar, Dining credit");
});
captureState("catch-up-award", { scenario: "empty" }, async (page) => {
  await pressButton(page, "Amex Gold");
  await pressButton(page, "Anniversary month, Not set");
  await pressControl(page, "radio", "November");
  await pressButton(page, "Add card");
  await pressButton(page, /^Amex Gold, .* captured of/);
  await pressButton(page, "Add a credit");
  await pressControl(page, "radio", "Free night or award");
  await enterText(page, "Name", "Free night");
  await pressButton(page, "Add credit");
  await pressButton(page, "Catch up");
  await pressControl(page, "checkbox", "Jan–Dec, Free night");
  await pressButton(page, "Log credits");
});
