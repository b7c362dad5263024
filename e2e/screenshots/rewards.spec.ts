import { createTestWallet } from "@/test/wallets";

import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";
import { openCard, openSheet, scrollDown } from "./card-steps";

async function openSettingsPage(page, name) {
  await pressControl(page, "tab", "Settings");
  await pressButton(page, name);
}

const openPointValues = (page) => openSettingsPage(page, /^Point values/);
const openBonuses = (page) => openSettingsPage(page, /^Sign-up bonuses/);

const expiredBonusWallet = {
  ...createTestWallet({ perks: [], addedOn: "2027-09-02" }),
  signupBonuses: [
    {
      userCardId: "card-1",
      spendTarget: 400_000,
      spentSoFar: 310_000,
      deadline: "2027-08-31",
      bonusPoints: 20_000,
    },
  ],
};

async function changePointValue(page) {
  await openPointValues(page);
  await pressButton(page, /^Amex Membership Rewards/);
  await enterText(page, "Cents per point", "1,8");
  await pressButton(page, "Save");
}

captureState("point-values", { scenario: "household", isDense: true }, changePointValue);
captureState("point-values-sheet", { scenario: "household" }, async (page) => {
  await changePointValue(page);
  await pressButton(page, /^Amex Membership Rewards/);
});
captureState("point-values-error", { scenario: "free", isDense: true }, async (page) => {
  await openPointValues(page);
  await openSheet(page, /^Amex Membership Rewards/, "Amex Membership Rewards");
  await enterText(page, "Cents per point", "500");
  await pressButton(page, "Save");
});

captureState("signup-bonuses", { scenario: "household", isDense: true }, async (page) => {
  await openBonuses(page);
  await pressButton(page, /^Add bonus, .*Double Cash/);
  await enterText(page, "Spend target", "1,500");
  await enterText(page, "Spent so far", "1,620.50");
  await enterText(page, "Bonus points", "20,000");
  await pressButton(page, "Save bonus");
});
captureState("signup-bonuses-no-cards", { scenario: "empty" }, openBonuses);
captureState("signup-bonuses-read-only", { scenario: "lapsed" }, openBonuses);
captureState("signup-bonuses-expired", { wallet: expiredBonusWallet }, openBonuses);
captureState("signup-bonuses-sheet", { scenario: "household", isDense: true }, async (page) => {
  await openBonuses(page);
  await pressButton(page, /^Edit bonus/);
});
captureState("signup-bonuses-errors", { scenario: "long-text" }, async (page) => {
  await openBonuses(page);
  await pressButton(page, /^Add bonus/);
  await pressButton(page, "Save bonus");
});

async function openCardSection(page, label, heading) {
  await scrollDown(page, 700);
  await openCard(page, label);
  await page
    .getByRole("heading", { name: heading })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

captureState("card-bonus", { scenario: "household" }, (page) =>
  openCardSection(page, "Venture X", "Sign-up bonus"),
);
captureState("card-rate-selection", { scenario: "household" }, async (page) => {
  await openCardSection(page, "Freedom Flex", "What it earns");
  await openSheet(page, /^Rotating/, "Rotating 5x categories");
  await pressControl(page, "checkbox", "Gas");
});
