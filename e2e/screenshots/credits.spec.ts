import { createTestWallet } from "@/test/wallets";

import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

const openCredits = (page) => pressControl(page, "tab", "Credits");

async function openView(page, label) {
  await openCredits(page);
  await pressControl(page, "radio", label);
}

async function searchCredits(page, query) {
  await openCredits(page);
  await pressButton(page, "Search");
  await enterText(page, "Search credits", query);
}

captureState("credits", { scenario: "household", isDense: true }, openCredits);
captureState("credits-after-claim", { scenario: "free" }, async (page) => {
  await openCredits(page);
  await pressButton(page, "Claim $15 Uber Cash, Amex Platinum");
});
captureState("credits-claimed", { scenario: "household", isDense: true }, (page) =>
  openView(page, "Claimed"),
);
captureState("credits-missed", { scenario: "free", isDense: true }, (page) =>
  openView(page, "Missed"),
);
captureState("credits-category", { scenario: "household" }, async (page) => {
  await openCredits(page);
  await pressButton(page, "Category, All");
});
captureState("credits-search", { scenario: "household" }, (page) => searchCredits(page, "uber"));
captureState("credits-no-results", { scenario: "free" }, (page) => searchCredits(page, "spa day"));
captureState("credits-all-claimed", { scenario: "empty" }, async (page) => {
  await pressButton(page, "Amex Gold");
  await pressButton(page, "Add card");
  await openCredits(page);
  for (const credit of ["$10 Dining credit", "$7 Dunkin' credit", "$50 Resy dining credit"]) {
    await pressButton(page, `Claim ${credit}, Amex Gold`);
    await pressButton(page, "Yes, I’m enrolled");
  }
  await pressButton(page, "Claim $10 Uber Cash, Amex Gold");
  await pressControl(page, "tab", "Wallet");
  await openCredits(page);
});
captureState("credits-empty", { scenario: "empty" }, openCredits);
captureState("credits-lapsed", { scenario: "lapsed" }, openCredits);
captureState("credits-long-text", { scenario: "long-text", isDense: true }, (page) =>
  openView(page, "Missed"),
);
captureState("credits-large", { scenario: "large" }, (page) => openView(page, "Claimed"));

const newWallet = createTestWallet({ addedOn: "2027-09-02" });

captureState("credits-nothing-claimed", { wallet: newWallet }, (page) => openView(page, "Claimed"));
captureState("credits-nothing-missed", { wallet: newWallet }, (page) => openView(page, "Missed"));
captureState(
  "credits-none-tracked",
  { wallet: createTestWallet({ perks: [], addedOn: "2027-09-02" }) },
  openCredits,
);
captureState("credits-undo-claim", { scenario: "free" }, async (page) => {
  await openView(page, "Claimed");
  await page
    .getByRole("button", { name: /^Undo / })
    .first()
    .click();
});
captureState("credits-enrollment", { scenario: "empty" }, async (page) => {
  await pressButton(page, "Amex Gold");
  await pressButton(page, "Add card");
  await openCredits(page);
  await pressButton(page, "Claim $10 Dining credit, Amex Gold");
});
