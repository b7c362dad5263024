import { addClaims, createPerk, createProduct, createTestWallet } from "@/test/wallets";

import { loadPreview, test } from "../preview";
import { saveScreenshots } from "./capture";
import { seedPreviewStorage } from "./stored-wallet";

test.use({ viewport: { width: 1480, height: 940 } });

/** Captures the widget gallery once it shows `expectedText`. `wallet` replaces the scenario. */
function captureWidgets(name, { wallet, ...options }, expectedText) {
  test(name, async ({ page }) => {
    if (wallet) {
      await seedPreviewStorage(page, wallet);
    }
    await loadPreview(page, { widgetDate: "2027-09-24", ...options });
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    await saveScreenshots(page, name);
  });
}

const longTextProduct = createProduct({
  name: "Hometown Credit Union Everyday Rewards Signature Credit Card",
  perks: [
    createPerk({
      title: "Reimbursement for conferences, courses and professional dues",
      amount: 1_999_999,
    }),
    createPerk({ id: "hotel", title: "Hotel credit", amount: 30_000, period: "annual" }),
  ],
});
const award = createPerk({
  title: "Free night",
  certificate: { useCount: 1 },
  amount: 0,
  period: "annual",
});

captureWidgets("widgets", { scenario: "household" }, "6 days left");
captureWidgets("widgets-last-day", { scenario: "free", widgetDate: "2027-09-30" }, "Today");
captureWidgets(
  "widgets-long-text",
  { wallet: createTestWallet({ cards: [{ product: longTextProduct }] }) },
  "6 days left",
);
captureWidgets("widgets-award", { wallet: createTestWallet({ perks: [award] }) }, "1 award");
captureWidgets(
  "widgets-all-claimed",
  { wallet: addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-09-10" }) },
  "All claimed",
);
captureWidgets("widgets-no-credits", { wallet: createTestWallet({ perks: [] }) }, "No credits");
captureWidgets("widgets-no-cards", { scenario: "empty" }, "No cards yet");
captureWidgets("widgets-stale", { scenario: "free", widgetDate: "2027-11-24" }, "Out of date");

test.describe("with an unreadable wallet", () => {
  test.use({ expectedLog: /Failed to load the wallet/ });
  captureWidgets("widgets-no-snapshot", { storage: "unreadable" }, "Open Earnback");
});
