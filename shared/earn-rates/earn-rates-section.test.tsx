import { screen } from "@testing-library/react-native";

import { PARTNER_ID } from "@/dev/samples/builders";
import { pressButton, pressControl, renderApp } from "@/test/render-app";
import { createProduct, createTestWallet } from "@/test/wallets";

const PICKER_ROW = /^Rotating 5% categories/;

const product = createProduct({
  perks: [],
  earnRates: [
    { category: "dining", multiplier: 3 },
    { category: "drugstores", multiplier: 3 },
    { category: "other", multiplier: 1 },
  ],
  selectableRate: {
    kind: "rotating",
    multiplier: 5,
    categories: ["gas", "groceries", "transit"],
    maxSelectionCount: 2,
  },
});

async function openCard(details = {}) {
  await renderApp({ wallet: createTestWallet({ cards: [{ product, ...details }] }) });
  await pressButton(/Test Card, \$0 captured/);
}

async function saveCategories(...labels) {
  await pressButton(PICKER_ROW);
  for (const label of labels) {
    await pressControl("checkbox", label);
  }
  await pressButton("Save");
}

describe("a card's earn rates", () => {
  it("share a line when they are equal", async () => {
    await openCard();
    expect(screen.getByText("Dining and drugstores")).toBeOnTheScreen();
  });

  it("show a rotating pick with the end of its quarter", async () => {
    await openCard();
    await saveCategories("Gas");
    expect(screen.getByText("Through Jun 30")).toBeOnTheScreen();
  });

  it("name the limit when there are too many picks", async () => {
    await openCard();
    await saveCategories("Gas", "Groceries", "Transit");
    expect(screen.getByText("Pick at most 2")).toBeOnTheScreen();
  });

  it("have no picker on a read-only card", async () => {
    await openCard({ ownerId: PARTNER_ID });
    expect(screen.getByRole("heading", { name: "What it earns" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: PICKER_ROW })).toBeNull();
  });
});
