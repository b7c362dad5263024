import { expect } from "@playwright/test";

import { enterText, openApp, pressButton, test } from "../preview";
import { waitForSheet } from "../sheets";

async function addAmexGold(page) {
  await pressButton(page, "Get started");
  await pressButton(page, "Add your first card");
  await enterText(page, "Search by card or bank", "amex gold");
  await pressButton(page, /^Gold Card, American Express/);
  await pressButton(page, "Add card");
  await pressButton(page, "Done");
}

async function claimSixDollars(page) {
  await pressButton(page, /^Dining credit/);
  await waitForSheet(page, "Dining credit");
  await enterText(page, "Amount", "6");
  await pressButton(page, "Claim $6");
  await pressButton(page, "Yes, I’m enrolled");
  await expect(page.getByText("$4 left of $10")).toBeVisible();
}

/** Playwright has no touch drag, so the events go through the DevTools protocol. */
async function swipeLeft(page, locator) {
  await locator.hover();
  const { y, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, x] of [300, 280, 240, 200, 160].entries()) {
    const type = index === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x, y: y + height / 2 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addAmexGold(page);
  await claimSixDollars(page);
});

test("a new user's $6 claim leaves $4 after a restart", async ({ page }) => {
  await pressButton(page, "Close Dining credit");
  await expect(page.getByText("$4 left of $10")).toBeHidden();
  await page.reload();
  await pressButton(page, /^Amex Gold.* \$6 captured of/);
  await page.getByRole("button", { name: "Card options" }).waitFor();
  await pressButton(page, /^Dining credit/);
  await expect(page.getByRole("dialog").getByText("$4 left of $10")).toBeVisible();
});

test("a swipe on the claim offers Undo", async ({ page }) => {
  const sheet = page.getByRole("dialog", { name: "Dining credit" });
  await swipeLeft(page, sheet.getByRole("button", { name: /^Undo \$6/ }));
  await sheet.getByText("Undo", { exact: true }).click();
  await expect(sheet.getByText("$10 left of $10")).toBeVisible();
});
