import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

const BUY_BUTTON = /^Buy Premium/;

async function openPaywall(page) {
  await pressControl(page, "tab", "Settings");
  await pressButton(page, /^Upgrade to Premium/);
}

async function buyPremium(page) {
  await openPaywall(page);
  await pressButton(page, BUY_BUTTON);
}

captureState("paywall", { scenario: "free", isDense: true }, openPaywall);
captureState("paywall-no-price", { scenario: "free", billing: "unreachable" }, openPaywall);
captureState("paywall-slow", { scenario: "free", billing: "slow" }, async (page) => {
  await openPaywall(page);
  // With timers running, the purchase can finish before the screenshots are taken.
  await page.clock.pauseAt(Date.now() + 60_000);
  await pressButton(page, BUY_BUTTON);
});
captureState(
  "paywall-declined",
  { scenario: "free", billing: "declined", isDense: true },
  buyPremium,
);
captureState("paywall-pending", { scenario: "free", billing: "pending" }, buyPremium);
captureState("paywall-cancelled", { scenario: "free", billing: "cancel" }, buyPremium);
captureState("paywall-unreachable", { scenario: "free", billing: "unreachable" }, buyPremium);
captureState("paywall-purchased", { scenario: "free" }, buyPremium);
captureState("paywall-nothing-to-restore", { scenario: "free" }, async (page) => {
  await openPaywall(page);
  await pressButton(page, "Restore purchases");
});
captureState("paywall-card-limit", { scenario: "free" }, async (page) => {
  await pressButton(page, "Add a card");
  await enterText(page, "Search by card or bank", "Hilton Aspire");
  await pressButton(page, /^Hilton Aspire, /);
  await page.getByText("The free plan holds 3 cards").waitFor();
});
