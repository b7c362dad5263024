import { act, fireEvent, screen } from "@testing-library/react-native";

import { getCatalogCard, PARTNER_ID } from "@/dev/samples/builders";
import { saveBonus } from "@/domain/actions/signup-bonuses";
import { createBonus } from "@/test/purchases";
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { applyAction, createProduct, createTestWallet } from "@/test/wallets";

const PAY_BUTTON = "I paid with this card";
const STORE_FIELD = "Store (optional)";

const CATALOG_WALLET = createTestWallet({
  cards: [
    { product: getCatalogCard("citi-double-cash") },
    { product: getCatalogCard("amex-gold") },
  ],
});

const CASH_CARD = createProduct({
  id: "cash-card",
  name: "Cash Card",
  earnRates: [{ category: "other", multiplier: 2 }],
  perks: [],
});

/** Test Card, with a $10 dining credit, and Cash Card. */
const TWO_CARD_WALLET = createTestWallet({ cards: [{}, { product: CASH_CARD }] });

const addBonus = (userCardId) =>
  applyAction(TWO_CARD_WALLET, saveBonus, createBonus({ userCardId }));

async function openWhichCard(wallet, amountText) {
  const services = await renderApp({ wallet });
  await pressControl("tab", "Which card");
  if (amountText) {
    await enterText("Amount", amountText);
  }
  return services;
}

const getBestPick = () => screen.getByRole("summary", { name: /Best pick/ });

async function readProgress(services) {
  const { claimsByCardId, signupBonuses } = await readStoredWallet(services);
  const claims = [...claimsByCardId.values()].flat().filter(({ undone }) => !undone);
  return { claims: claims.map(({ amount }) => amount), spent: signupBonuses[0]?.spentSoFar };
}

describe("the results", () => {
  it("rank a $10 dining credit first for $40 of dining", async () => {
    await openWhichCard(CATALOG_WALLET, "40");
    expect(getBestPick()).toHaveTextContent(/Amex Gold.*\$10back.*Uses \$10 dining credit/u);
  });

  it("list the cards without a credit under their own heading", async () => {
    await openWhichCard(createTestWallet({ cards: [{}, {}, { product: CASH_CARD }] }), "40");
    expect(screen.getByRole("heading", { name: "Without a credit" })).toBeOnTheScreen();
  });

  it("name where the credit works while no store is entered", async () => {
    await openWhichCard(CATALOG_WALLET, "40");
    expect(getBestPick()).toHaveTextContent(/At Grubhub, /);
  });

  it("name the best card for the stores that the credit does not cover", async () => {
    await openWhichCard(CATALOG_WALLET, "40");
    await pressControl("radio", "Rides");
    expect(screen.getByText("At any other store: Citi Double Cash")).toBeOnTheScreen();
  });

  it("say when the credit needs enrollment", async () => {
    await openWhichCard(CATALOG_WALLET, "40");
    expect(getBestPick()).toHaveTextContent(/Enroll first/);
  });

  it("follow the category", async () => {
    await openWhichCard(TWO_CARD_WALLET, "40");
    await pressControl("radio", "Gas");
    expect(getBestPick()).toHaveTextContent(/Cash Card.*\$0\.80.*2% cash back/u);
  });

  it("point out a lower row that returns more in total", async () => {
    await openWhichCard(TWO_CARD_WALLET, "2,000");
    expect(getBestPick()).toHaveTextContent(/Cash Card returns more in total: \$40/);
    expect(
      screen.getByRole("button", { name: /^Cash Card.*Highest total return/ }),
    ).toBeOnTheScreen();
  });

  it("list credits and then rates before there is an amount", async () => {
    await openWhichCard(TWO_CARD_WALLET);
    const rows = screen.getAllByRole("button", { name: /Dining credit|cash back/ });
    expect(rows[0]).toHaveTextContent(/Dining credit/);
    expect(rows[1]).toHaveTextContent(/Cash Card2% cash back/);
  });

  it("give way to Add a card in an empty wallet", async () => {
    await openWhichCard(createTestWallet({ cards: [] }));
    expect(screen.getByRole("button", { name: "Add a card" })).toBeOnTheScreen();
  });
});

describe("the fields", () => {
  it("name the cause of a bad amount", async () => {
    await openWhichCard(TWO_CARD_WALLET, "4.567");
    expect(screen.getByText("Use at most two decimal places")).toBeOnTheScreen();
  });

  it("show no error for a lone decimal point", async () => {
    await openWhichCard(TWO_CARD_WALLET, ".");
    expect(screen.queryByText(/Enter a number/)).toBeNull();
  });

  it("take the category from a suggested store", async () => {
    await openWhichCard(CATALOG_WALLET);
    await enterText(STORE_FIELD, "whole");
    await pressButton("Whole Foods");
    expect(screen.getByRole("radio", { name: "Groceries" })).toBeChecked();
  });

  it("let a chip override the store's category", async () => {
    await openWhichCard(CATALOG_WALLET);
    await enterText(STORE_FIELD, "Whole Foods");
    await pressControl("radio", "Dining");
    expect(screen.getByRole("radio", { name: "Dining" })).toBeChecked();
  });

  it("drop the category of a store whose name was only a prefix", async () => {
    await openWhichCard(CATALOG_WALLET);
    await enterText(STORE_FIELD, "Apple");
    await enterText(STORE_FIELD, "Applebee's");
    expect(screen.getByRole("radio", { name: "Dining" })).toBeChecked();
  });
});

describe("paying with a card", () => {
  it("claims the credit and adds to the bonus", async () => {
    const services = await openWhichCard(addBonus("card-1"), "40");
    await pressButton(PAY_BUTTON);
    expect(await readProgress(services)).toEqual({ claims: [1000], spent: 104_000 });
  });

  it("is reverted by one Undo", async () => {
    const services = await openWhichCard(addBonus("card-1"), "40");
    await pressButton(PAY_BUTTON);
    await pressButton("Undo");
    expect(await readProgress(services)).toEqual({ claims: [], spent: 100_000 });
  });

  it("can be repeated after Undo", async () => {
    const services = await openWhichCard(TWO_CARD_WALLET, "4");
    await pressButton(PAY_BUTTON);
    await pressButton("Undo");
    await pressButton(PAY_BUTTON);
    expect(await readProgress(services)).toEqual({ claims: [400] });
  });

  it("records once for a double tap", async () => {
    const services = await openWhichCard(addBonus("card-1"), "4");
    const button = screen.getByRole("button", { name: PAY_BUTTON });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(await readProgress(services)).toEqual({ claims: [400], spent: 100_400 });
  });

  it("records a new purchase of the same amount", async () => {
    const services = await openWhichCard(TWO_CARD_WALLET, "4");
    await pressButton(PAY_BUTTON);
    await pressButton("New purchase");
    await enterText("Amount", "4");
    await pressButton(PAY_BUTTON);
    expect(await readProgress(services)).toEqual({ claims: [400, 400] });
  });

  it("works from a lower row", async () => {
    const services = await openWhichCard(addBonus("card-2"), "40");
    await pressButton(/^Cash Card/);
    await act(async () =>
      fireEvent.press(screen.getAllByRole("button", { name: PAY_BUTTON }).at(-1)),
    );
    await advanceTime();
    expect(await readProgress(services)).toEqual({ claims: [], spent: 104_000 });
  });

  it("records nothing if the user has not enrolled", async () => {
    const services = await openWhichCard(CATALOG_WALLET, "40");
    await pressButton(PAY_BUTTON);
    await pressButton("Not yet");
    expect(await readProgress(services)).toEqual({ claims: [] });
  });

  it("is not offered without a credit or bonus", async () => {
    await openWhichCard(createTestWallet({ perks: [] }), "40");
    expect(getBestPick()).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: PAY_BUTTON })).toBeNull();
  });

  it("needs Premium on a read-only card", async () => {
    await openWhichCard(createTestWallet({ cards: [{ ownerId: PARTNER_ID }] }), "40");
    await pressButton("Unlock to record this");
    expect(screen.getByRole("button", { name: /Restore/ })).toBeOnTheScreen();
  });
});
