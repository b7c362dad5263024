import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

const openTab = (page) => pressControl(page, "tab", "Which card");

async function enterPurchase(page, { amount = "40", category = "Dining", store = "" } = {}) {
  await openTab(page);
  await pressControl(page, "radio", category);
  await enterText(page, "Store (optional)", store);
  await enterText(page, "Amount", amount);
}

captureState("which-card", { scenario: "household", isDense: true }, enterPurchase);
captureState("which-card-no-amount", { scenario: "household", isDense: true }, openTab);
captureState("which-card-no-cards", { scenario: "empty" }, openTab);
captureState("which-card-bonus", { scenario: "household" }, (page) =>
  enterPurchase(page, { amount: "86.40", category: "Groceries", store: "Corner Market" }),
);
captureState("which-card-suggestions", { scenario: "household" }, (page) =>
  enterPurchase(page, { amount: "120", store: "Uber" }),
);
captureState("which-card-bad-amount", { scenario: "free" }, (page) =>
  enterPurchase(page, { amount: "4.567" }),
);
captureState("which-card-read-only", { scenario: "lapsed" }, (page) =>
  enterPurchase(page, { store: "Corner Diner" }),
);
captureState("which-card-long-text", { scenario: "long-text", isDense: true }, (page) =>
  enterPurchase(page, { amount: "98,765.43", category: "Flights" }),
);
captureState("which-card-breakdown", { scenario: "household" }, async (page) => {
  await enterPurchase(page);
  await page
    .getByRole("button", { name: /Uses \$/ })
    .first()
    .click();
});
captureState("which-card-paid", { scenario: "household" }, async (page) => {
  await enterPurchase(page, { store: "Corner Diner" });
  await pressButton(page, "I paid with this card");
});
