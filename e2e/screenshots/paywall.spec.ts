import { pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

async function openPaywall(page) {
  await pressControl(page, "tab", "Settings");
  await pressButton(page, /^Upgrade to Premium/);
}

async function buyPremium(page) {
  await openPaywall(page);
  await pressButton(page, /^Buy Premium/);
}

captureState("paywall", { scenario: "free", isDense: true }, openPaywall);
captureState("paywall-no-price", { scenario: "free", billing: "unreachable" }, openPaywall);
captureState("paywall-slow", { scenario: "free", billing: "slow" }, buyPremium);
captureState(
  "paywall-declined",
  { scenario: "free", billing: "declined", isDense: true },
  buyPremium,
);
captureState("paywall-pending", { scenario: "free", billing: "pending" }, buyPremium);
