import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";
import { openCard, openSheet } from "./card-steps";

const openCatalog = (page) => pressButton(page, "Add a card");

async function searchCards(page, query) {
  await openCatalog(page);
  await enterText(page, "Search by card or bank", query);
}

async function openCardSetup(page, name) {
  await searchCards(page, name);
  await page
    .getByRole("button", { name: new RegExp(`^${name}, [A-Z]`) })
    .first()
    .click();
}

async function openCustomCard(page) {
  await openCatalog(page);
  await pressButton(page, "Create your own");
}

captureState("add-card", { scenario: "free", isDense: true }, openCatalog);
captureState("add-card-search", { scenario: "empty" }, (page) => searchCards(page, "gold"));
captureState("add-card-no-results", { scenario: "empty", isDense: true }, (page) =>
  searchCards(page, "credit union"),
);
captureState("add-card-other-bank", { scenario: "empty" }, (page) =>
  searchCards(page, "sapphire").then(() => pressControl(page, "radio", "Amex")),
);
captureState("add-card-added", { scenario: "empty" }, async (page) => {
  await openCardSetup(page, "Gold Card");
  await pressButton(page, "Add card");
});

captureState("card-setup", { scenario: "empty", isDense: true }, (page) =>
  pressButton(page, "Amex Gold"),
);
captureState("card-setup-no-credits", { scenario: "long-text" }, (page) =>
  openCardSetup(page, "Double Cash"),
);
captureState("card-setup-included", { scenario: "empty" }, async (page) => {
  await pressButton(page, "Venture X");
  await pressButton(page, "What’s included");
});
captureState("card-setup-filled", { scenario: "household", isDense: true }, async (page) => {
  await openCardSetup(page, "Hilton Aspire");
  await pressButton(page, "Anniversary month, Not set");
  await pressControl(page, "radio", "March");
  await enterText(page, "Annual fee", "0");
  await enterText(page, "Last digits", "12");
  await pressButton(page, "Add card");
});

captureState("custom-card", { scenario: "empty", isDense: true }, async (page) => {
  await openCustomCard(page);
  await enterText(page, "Card name", "Everyday Rewards");
  await enterText(page, "Bank", "Hometown Credit Union");
  await pressControl(page, "radio", "Plum");
});
captureState("custom-card-errors", { scenario: "empty" }, async (page) => {
  await openCustomCard(page);
  await enterText(page, "Base rate", "");
  await pressButton(page, "Add card");
});

async function startProductChange(page, label) {
  await openCard(page, label);
  await openSheet(page, "Card options", "Card options");
  await pressButton(page, "Change product");
}

captureState("product-change", { scenario: "free", isDense: true }, async (page) => {
  await startProductChange(page, "Amex Platinum");
  await pressButton(page, /^Gold Card, American Express/);
});
captureState("product-change-custom", { scenario: "long-text" }, async (page) => {
  await startProductChange(page, "The heavy metal card");
  await pressButton(page, "Create your own");
});
