import { expect } from "@playwright/test";

import { enterText, openApp, pressButton, pressControl, test } from "../preview";

/** react-native-web selects a focused field's text in a timer, which must run before typing starts. */
const SELECT_ON_FOCUS_DELAY_MS = 100;

test("a purchase at a suggested store counts toward a bonus until it is undone", async ({
  page,
}) => {
  await openApp(page, { scenario: "household" });
  await pressControl(page, "tab", "Which card");

  // Key by key, because the field must keep its focus while the results change under it.
  const amountField = page.getByRole("textbox", { name: "Amount" });
  await amountField.click({ delay: SELECT_ON_FOCUS_DELAY_MS });
  await amountField.pressSequentially("86.40");
  await expect(amountField).toHaveValue("86.40");

  await enterText(page, "Store (optional)", "whole");
  await pressButton(page, "Whole Foods");
  await expect(page.getByRole("radio", { name: "Groceries" })).toBeChecked();

  await pressButton(page, "I paid with this card");
  await expect(page.getByText("$2,686.40 of $4,000 spent")).toBeVisible();

  await pressButton(page, "Undo");
  await expect(page.getByText("$2,600 of $4,000 spent")).toBeVisible();
});
