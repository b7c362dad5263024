import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";
import { openCard, scrollDown } from "./card-steps";

async function openNewCard(page, name = "Amex Gold") {
  await pressButton(page, name);
  await pressButton(page, "Add card");
  await openCard(page, name);
}

captureState("catch-up-offer", { scenario: "empty", isDense: true }, async (page) => {
  await openNewCard(page);
  await page.getByRole("button", { name: "Add a credit" }).waitFor();
  await scrollDown(page, 330);
});
captureState("catch-up", { scenario: "empty", isDense: true }, async (page) => {
  await openNewCard(page);
  await pressButton(page, "Catch up");
  await pressButton(page, "Select all, Dining credit");
  await pressControl(page, "checkbox", "Mar, Dining credit");
});
captureState("catch-up-running", { scenario: "empty", isDense: true }, async (page) => {
  await openNewCard(page, "Amex Platinum");
  await pressButton(page, "Catch up");
  await pressControl(page, "checkbox", /^Used since Jan, Airline/);
});
captureState("catch-up-award", { scenario: "empty" }, async (page) => {
  await pressButton(page, "Amex Gold");
  await pressButton(page, "Anniversary month, Not set");
  await pressControl(page, "radio", "November");
  await pressButton(page, "Add card");
  await openCard(page, "Amex Gold");
  await pressButton(page, "Add a credit");
  await pressControl(page, "radio", "Award");
  await enterText(page, "Name", "Free night");
  await pressButton(page, "Add credit");
  await pressButton(page, "Catch up");
  await pressControl(page, "checkbox", "Nov–Dec 2026, Free night");
  await pressButton(page, "Log credits");
});
