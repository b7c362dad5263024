import { expect } from "@playwright/test";

import { enterText, openApp, pressButton, pressControl, test } from "../preview";

test("a new user buys Premium to track a partner's card", async ({ page }) => {
  await openApp(page);
  await pressButton(page, "Get started");
  await pressControl(page, "tab", "Settings");
  await pressButton(page, /^Household/);
  await pressButton(page, "Add a person");
  await pressButton(page, "Buy Premium · $19.99/year");

  await enterText(page, "Name", "Sam");
  await pressButton(page, "Add to household");
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /^Premium is on/ })).toBeVisible();

  await pressControl(page, "tab", "Wallet");
  await pressButton(page, "Amex Gold");
  await pressControl(page, "radio", "Sam");
  await pressButton(page, "Add card");
  await expect(page.getByRole("heading", { name: "Sam’s cards" })).toBeVisible();
});

test("a lapsed subscriber moves a partner's cards and deletes the partner", async ({ page }) => {
  await openApp(page, { scenario: "lapsed" });
  await pressControl(page, "tab", "Settings");
  await pressButton(page, "Household, You, Sam");
  await pressButton(page, "Delete Sam");
  await pressButton(page, "Move 6 cards");
  await pressButton(page, "Delete");
  await expect(page.getByText("Main cardholder · 14 cards")).toBeVisible();

  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: "Household, Just you" })).toBeVisible();
});
