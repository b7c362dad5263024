import { screen } from "@testing-library/react-native";

import { PARTNER_ID } from "@/dev/samples/builders";
import { summarizeFirstCard } from "@/test/queries";
import { enterText, pressButton, readStoredWallet, renderApp } from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

const TODAY = "2027-04-20";
const NEW_PRODUCT_BUTTON = /^Gold Card, American Express/;
const FULL_FREE_WALLET = createTestWallet({
  cards: [{}, { nickname: "Second" }, { nickname: "Third" }],
});

async function startProductChange(wallet = createTestWallet()) {
  const services = await renderApp({ wallet, today: TODAY });
  await pressButton(/Test Card, .* captured/);
  await pressButton("Card options");
  await pressButton("Change product");
  return services;
}

async function openNewProduct(wallet) {
  const services = await startProductChange(wallet);
  await pressButton(NEW_PRODUCT_BUTTON);
  return services;
}

async function readClosingDates(services) {
  return (await readStoredWallet(services)).userCards.map(({ closedOn }) => closedOn);
}

describe("a product change", () => {
  it("leaves the card open when the user backs out", async () => {
    const services = await openNewProduct();
    await pressButton("Back");
    await pressButton("Close");
    expect(await readClosingDates(services)).toEqual([undefined]);
  });

  it("replaces a card of a full free wallet", async () => {
    const services = await openNewProduct(FULL_FREE_WALLET);
    await pressButton("Replace card");
    expect(await readClosingDates(services)).toEqual([TODAY, undefined, undefined, undefined]);
  });

  it("replaces a card of a full free wallet with a custom card", async () => {
    const services = await startProductChange(FULL_FREE_WALLET);
    await pressButton("Create your own");
    await enterText("Card name", "Everyday");
    await enterText("Bank", "Hometown Bank");
    await pressButton("Replace card");
    expect(await readClosingDates(services)).toEqual([TODAY, undefined, undefined, undefined]);
  });

  it("keeps the owner and anniversary", async () => {
    const details = { ownerId: PARTNER_ID, anniversaryMonth: 6, anniversaryDay: 15 };
    const services = await openNewProduct(
      createTestWallet({ cards: [details], settings: { entitlement: "premium" } }),
    );
    await pressButton("Replace card");
    expect((await readStoredWallet(services)).userCards[1]).toMatchObject(details);
  });

  it("charges the listed fee after a prorated one", async () => {
    await openNewProduct(createTestWallet({ cards: [{ anniversaryMonth: 6 }] }));
    await enterText("Annual fee", "40");
    await pressButton("Replace card");
    expect(screen.getByText("Renews Jun 1, when the fee becomes $325.")).toBeOnTheScreen();
  });

  it("counts the new card's captured value from the change", async () => {
    await openNewProduct();
    await pressButton("Replace card");
    expect(screen.getByLabelText("$0 captured since Apr 20")).toBeOnTheScreen();
  });

  it("ends on the Card Detail of the new card", async () => {
    await openNewProduct();
    await pressButton("Replace card");
    expect(screen.getByRole("heading", { name: /Amex Gold/ })).toBeOnTheScreen();
  });
});

describe("the fee of a replaced card", () => {
  const readFee = async (services) =>
    summarizeFirstCard(await readStoredWallet(services), TODAY).fee;

  it("stays in full by default", async () => {
    const services = await openNewProduct();
    await pressButton("Replace card");
    expect(await readFee(services)).toBe(25_000);
  });

  it("becomes what the user paid after a refund", async () => {
    const services = await openNewProduct();
    await enterText("Its fee, after any refund", "83.33");
    await pressButton("Replace card");
    expect(await readFee(services)).toBe(8333);
  });
});
