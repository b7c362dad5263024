import { screen } from "@testing-library/react-native";

import {
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
  restartApp,
} from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

const WALLET_ROW = /^Everyday, \$0 captured of \$60 fee/;

async function fillCustomCard() {
  const services = await renderApp({ wallet: createTestWallet({ cards: [] }) });
  await pressButton("Add a card");
  await pressButton("Create your own");
  await enterText("Card name", "Everyday");
  await enterText("Bank", "Hometown Bank");
  await enterText("Annual fee", "60");
  return services;
}

describe("creating a card", () => {
  it("stores its terms as a custom snapshot", async () => {
    const services = await fillCustomCard();
    await pressControl("radio", "Plum");
    await pressButton("Rewards, Cash back");
    await pressControl("radio", "Delta SkyMiles");
    await enterText("Base rate", "1,5");
    await pressButton("Add card");
    expect((await readStoredWallet(services)).cardSnapshots).toMatchObject([
      {
        name: "Everyday",
        issuer: "Hometown Bank",
        faceColor: "plum",
        rewardCurrency: "delta-skymiles",
        earnRates: [{ category: "other", multiplier: 1.5 }],
        isCustom: true,
      },
    ]);
  });

  it("opens its Card Detail, where credits are added", async () => {
    await fillCustomCard();
    await pressButton("Add card");
    expect(screen.getByRole("button", { name: "Add a credit" })).toBeOnTheScreen();
  });

  it("goes back from Card Detail to the Wallet", async () => {
    await fillCustomCard();
    await pressButton("Add card");
    await pressButton("Back");
    expect(screen.getByRole("button", { name: WALLET_ROW })).toBeOnTheScreen();
  });

  it("keeps the card after a restart", async () => {
    const services = await fillCustomCard();
    await pressButton("Add card");
    await restartApp(services);
    expect(screen.getByRole("button", { name: WALLET_ROW })).toBeOnTheScreen();
  });
});

describe("invalid input", () => {
  it.each([
    ["Card name", "  ", "Enter a name"],
    ["Card name", "x".repeat(61), "Use at most 60 characters"],
    ["Bank", "", "Enter the bank"],
    ["Bank", "x".repeat(61), "Use at most 60 characters"],
    ["Base rate", "double", "Enter a rate, like 1 or 1.5"],
    ["Base rate", "101", "The highest rate is 100"],
  ])("in %s, %j shows its cause and saves nothing", async (label, text, expectedMessage) => {
    const services = await fillCustomCard();
    await enterText(label, text);
    await pressButton("Add card");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect((await readStoredWallet(services)).userCards).toEqual([]);
  });
});
