import { expect } from "@playwright/test";

import { openApp, pressButton, pressControl, test } from "../preview";
import { waitForSheet } from "../sheets";

test("the back button closes an open sheet before it leaves the screen", async ({ page }) => {
  await openApp(page, { scenario: "household" });
  await pressControl(page, "tab", "Settings");
  await pressButton(page, /^Household/);
  await pressButton(page, "Add a person");
  await waitForSheet(page, "Add a person");

  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("heading", { name: "Household" })).toBeVisible();

  await page.keyboard.press("Escape");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
