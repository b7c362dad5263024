import { expect } from "@playwright/test";

import { enterText, openApp, pressButton, pressControl, test } from "../preview";

test("a purchase at a suggested store counts toward a bonus until it is undone", async ({
  page,
}) => {
  await openApp(page, { scenario: "household" });
  await pressControl(page, "tab", "Which card");

  // Key by key, because the field must keep its focus while the results change under it.
  await page.getByRole("textbox", { name: "Amount" }).pressSequentially("86.40");
  await enterText(page, "Store (optional)", "whole");
  await pressButton(page, "Whole Foods");
  await expect(page.getByRole("radio", { name: "Groceries" })).toBeChecked();

  await pressButton(page, "I paid with this card");
  await expect(page.getByText("$2,686.40 of $4,000 spent")).toBeVisible();

  await pressButton(page, "Undo");
  await expect(page.getByText("$2,600 of $4,000 spent")).toBeVisible();
});
