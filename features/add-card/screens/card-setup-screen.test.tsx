import { act, fireEvent, screen } from "@testing-library/react-native";

import { addPartner, PRIMARY_ID } from "@/dev/samples/builders";
import { summarizeWallet } from "@/domain/wallet-summary";
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

const EMPTY_WALLET = createTestWallet({ cards: [] });
const PREMIUM_WALLET = createTestWallet({ cards: [], settings: { entitlement: "premium" } });
const BUY_BUTTON = /^Buy Premium/;

async function openSetup(popularCardName = "Amex Gold", wallet = EMPTY_WALLET) {
  const services = await renderApp({ wallet });
  await pressButton(popularCardName);
  return services;
}

async function selectMonth(name) {
  await pressButton(/^Anniversary month/);
  await pressControl("radio", name);
}

const readCards = async (services) => (await readStoredWallet(services)).userCards;

describe("adding a catalogue card", () => {
  it("takes one tap, with the listed fee and no anniversary", async () => {
    const services = await openSetup();
    await pressButton("Add card");
    expect(await readCards(services)).toMatchObject([
      {
        catalogCardId: "amex-gold",
        ownerId: PRIMARY_ID,
        annualFee: 32_500,
        anniversaryMonth: null,
      },
    ]);
  });

  it("returns to the Wallet after a popular card", async () => {
    await openSetup();
    await pressButton("Add card");
    expect(screen.getByRole("button", { name: /^Amex Gold, \$0 captured/ })).toBeOnTheScreen();
  });

  it("adds one card, without an error, for a double tap", async () => {
    const services = await openSetup();
    const button = screen.getByRole("button", { name: "Add card" });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(screen.getByText("Amex Gold added")).toBeOnTheScreen();
    expect(await readCards(services)).toHaveLength(1);
  });

  it("stores the optional details without stray whitespace", async () => {
    const services = await openSetup();
    await selectMonth("March");
    await enterText("Day", " 05");
    await enterText("Nickname", " Groceries ");
    await enterText("Last digits", "0 1005 ");
    await pressButton("Add card");
    expect(await readCards(services)).toMatchObject([
      { anniversaryMonth: 3, anniversaryDay: 5, nickname: "Groceries", lastDigits: "01005" },
    ]);
  });

  it("charges the listed fee after a waived first year", async () => {
    const services = await openSetup();
    await enterText("Annual fee", "0");
    await pressControl("radio", "This fee year only");
    await pressButton("Add card");
    const wallet = await readStoredWallet(services);
    expect(summarizeWallet(wallet, "2027-12-31").cards[0].fee).toBe(0);
    expect(summarizeWallet(wallet, "2028-01-01").cards[0].fee).toBe(32_500);
  });

  it("counts credits and ongoing benefits separately", async () => {
    await openSetup();
    expect(screen.getByText("4 credits and 2 benefits")).toBeOnTheScreen();
  });

  it("gives the yearly value as a lower bound when it excludes an award", async () => {
    await openSetup("Venture X");
    expect(screen.getByText("3 credits worth over")).toBeOnTheScreen();
  });

  it("lists what the card includes", async () => {
    await openSetup();
    await pressButton("What’s included");
    expect(screen.getByText("$50 twice a year")).toBeOnTheScreen();
  });

  it("asks before discarding typed input", async () => {
    await openSetup();
    await enterText("Nickname", "Groceries");
    await pressButton("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("the anniversary", () => {
  it("names the credits that follow it", async () => {
    await openSetup("Venture X");
    await selectMonth("March");
    expect(screen.getByText(/Travel credit and Anniversary miles reset with it/)).toBeOnTheScreen();
  });

  it("offers to move calendar-year credits, off by default", async () => {
    await openSetup("Amex Platinum");
    await selectMonth("March");
    const toggle = screen.getByRole("switch", { name: "Reset all yearly credits in March" });
    expect(toggle).not.toBeChecked();
  });

  it("has no switch on a card without calendar-year credits", async () => {
    await openSetup("Amex Gold");
    await selectMonth("March");
    expect(screen.queryByRole("switch")).toBeNull();
  });

  it("clamps the day in a short month", async () => {
    await openSetup();
    await selectMonth("June");
    await enterText("Day", "31");
    expect(screen.getByText("Next renewal is Jun 30.")).toBeOnTheScreen();
  });

  it("discards an invalid day when the month is cleared", async () => {
    const services = await openSetup();
    await selectMonth("March");
    await enterText("Day", "99");
    await selectMonth("Not set");
    await pressButton("Add card");
    expect(await readCards(services)).toMatchObject([{ anniversaryDay: null }]);
  });
});

describe("the cardholder", () => {
  it("groups a new partner's card under their name", async () => {
    await renderApp({ wallet: PREMIUM_WALLET });
    await pressControl("tab", "Settings");
    await pressButton(/^Household/);
    await pressButton("Add a person");
    await enterText("Name", "Sam");
    await pressButton("Add to household");
    await pressButton("Back");
    await pressControl("tab", "Wallet");
    await pressButton("Amex Gold");
    await pressControl("radio", "Sam");
    await pressButton("Add card");
    expect(screen.getByRole("heading", { name: "Sam’s cards" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Sam’s Amex Gold, / })).toBeOnTheScreen();
  });

  it("opens the Paywall for another person on the free plan", async () => {
    await openSetup();
    await pressButton("Someone else");
    expect(screen.getByRole("button", { name: BUY_BUTTON })).toBeOnTheScreen();
  });

  it("becomes the selected partner after a purchase", async () => {
    await openSetup("Amex Gold", addPartner(EMPTY_WALLET));
    await pressControl("radio", "Sam");
    await pressButton(BUY_BUTTON);
    expect(screen.getByRole("radio", { name: "Sam" })).toBeChecked();
  });

  it("opens the Paywall when Premium lapses before a partner's card is saved", async () => {
    const services = await openSetup("Amex Gold", addPartner(PREMIUM_WALLET));
    await pressControl("radio", "Sam");
    await act(async () => services.entitlements.setEntitlement("free"));
    await pressButton("Add card");
    expect(screen.getByRole("button", { name: BUY_BUTTON })).toBeOnTheScreen();
  });
});

describe("invalid input", () => {
  it.each([
    ["Annual fee", "", "Enter an amount"],
    ["Annual fee", "-95", "The amount can’t be negative"],
    ["Annual fee", "free", "Enter a number, like 6 or 6.50"],
    ["Annual fee", "95.999", "Use at most two decimal places"],
    ["Annual fee", "1000001", "The most you can enter is $1,000,000"],
    ["Day", "0", "Enter a day from 1 to 31"],
    ["Day", "32", "Enter a day from 1 to 31"],
    ["Day", "1.5", "Enter a day from 1 to 31"],
    ["Nickname", "x".repeat(61), "Use at most 60 characters"],
    ["Last digits", "123", "Enter the last 4 or 5 digits"],
    ["Last digits", "123456", "Enter the last 4 or 5 digits"],
    ["Last digits", "12ab", "Enter the last 4 or 5 digits"],
  ])("in %s, %j shows its cause and saves nothing", async (label, text, expectedMessage) => {
    const services = await openSetup();
    await selectMonth("March");
    await enterText(label, text);
    await pressButton("Add card");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readCards(services)).toEqual([]);
  });
});
