import { screen } from "@testing-library/react-native";

import { addPartner } from "@/dev/samples/builders";
import { editCard } from "@/domain/actions/cards";
import { summarizeWallet } from "@/domain/wallet-summary";
import {
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
} from "@/test/wallets";

async function openEditCard(wallet = createTestWallet({ addedOn: "2026-01-01" })) {
  const services = await renderApp({ wallet, today: "2027-04-20" });
  await pressButton(/captured of/);
  await pressButton("Card options");
  await pressButton("Edit card");
  return services;
}

/** Reads the stored fees of the previous, current and next fee years. */
async function readFees(services) {
  const wallet = await readStoredWallet(services);
  return ["2026-04-20", "2027-04-20", "2028-04-20"].map(
    (date) => summarizeWallet(wallet, date).cards[0].fee,
  );
}

describe("the fee", () => {
  it("has no scope while it is unchanged", async () => {
    await openEditCard();
    expect(screen.queryByRole("radio", { name: "This fee year only" })).toBeNull();
  });

  it.each([
    ["This fee year only", [25_000, 9500, 25_000]],
    ["From this year on", [25_000, 9500, 9500]],
  ])("changes with the scope %j", async (scopeLabel, expectedFees) => {
    const services = await openEditCard();
    await enterText("Annual fee", "$95");
    await pressControl("radio", scopeLabel);
    await pressButton("Save changes");
    expect(await readFees(services)).toEqual(expectedFees);
  });

  it("shows the cause and stays unchanged when invalid", async () => {
    const services = await openEditCard();
    await enterText("Annual fee", "-95");
    await pressButton("Save changes");
    expect(screen.getByText("The amount can’t be negative")).toBeOnTheScreen();
    expect(await readFees(services)).toEqual([25_000, 25_000, 25_000]);
  });
});

describe("a one-year waiver", () => {
  const wallet = applyAction(createTestWallet({ addedOn: "2026-01-01" }), editCard, {
    userCardId: "card-1",
    details: {},
    feeChange: { amount: 0, scope: "year" },
  });

  it("is undone by restoring the regular fee", async () => {
    const services = await openEditCard(wallet);
    await pressButton("Restore $250");
    await pressButton("Save changes");
    expect(await readFees(services)).toEqual([25_000, 25_000, 25_000]);
  });

  it("is unaffected by an edit of another field", async () => {
    const services = await openEditCard(wallet);
    await enterText("Nickname", "Groceries");
    await pressButton("Save changes");
    expect(await readFees(services)).toEqual([25_000, 0, 25_000]);
  });
});

describe("a March anniversary, in April, after a February claim", () => {
  async function selectMarch(resetBasis) {
    const perks = [createPerk({ amount: 20_000, period: "annual", resetBasis })];
    const claim = { amount: 15_000, claimedOn: "2027-02-10" };
    await openEditCard(addClaims(createTestWallet({ perks }), claim));
    await pressButton("Anniversary month, Not set");
    await pressControl("radio", "March");
  }

  it("restores the full amount of an anniversary credit", async () => {
    await selectMarch("anniversary");
    await pressButton("Save changes");
    expect(screen.getByRole("button", { name: /^Claim \$200 / })).toBeOnTheScreen();
  });

  it("leaves a calendar-year credit on the calendar", async () => {
    await selectMarch("calendar");
    await pressButton("Save changes");
    expect(screen.getByRole("button", { name: /^Claim \$50 / })).toBeOnTheScreen();
  });

  it("restores a calendar-year credit when all yearly credits reset in March", async () => {
    await selectMarch("calendar");
    await pressControl("switch", "Reset all yearly credits in March");
    await pressButton("Save changes");
    expect(screen.getByRole("button", { name: /^Claim \$200 / })).toBeOnTheScreen();
  });
});

describe("the details", () => {
  const details = {
    nickname: "Groceries",
    lastDigits: "01005",
    anniversaryMonth: 6,
    anniversaryDay: 15,
    resetsYearlyPerksOnAnniversary: true,
  };

  it("stay the same when saved without an edit", async () => {
    const wallet = createTestWallet({ cards: [details] });
    const services = await openEditCard(wallet);
    await pressButton("Save changes");
    expect((await readStoredWallet(services)).userCards).toEqual(wallet.userCards);
  });

  it("show a new nickname on Card Detail", async () => {
    await openEditCard();
    await enterText("Nickname", "Groceries");
    await pressButton("Save changes");
    expect(screen.getByRole("heading", { name: "Groceries" })).toBeOnTheScreen();
  });

  it.each([
    ["Nickname", "nickname"],
    ["Last digits", "lastDigits"],
  ])("omit a cleared %s field", async (label, property) => {
    const services = await openEditCard(createTestWallet({ cards: [details] }));
    await enterText(label, "");
    await pressButton("Save changes");
    expect((await readStoredWallet(services)).userCards[0]).not.toHaveProperty(property);
  });

  it("move the card to another owner", async () => {
    await openEditCard(addPartner(createTestWallet({ settings: { entitlement: "premium" } })));
    await pressControl("radio", "Sam");
    await pressButton("Save changes");
    await pressButton("Back");
    expect(screen.getByRole("heading", { name: "Sam’s cards" })).toBeOnTheScreen();
  });
});

describe("the product's terms", () => {
  it("can be changed on a custom card", async () => {
    const product = createProduct({ isCustom: true });
    const services = await openEditCard(createTestWallet({ cards: [{ product }] }));
    await enterText("Card name", "Everyday");
    await enterText("Base rate", "2");
    await pressButton("Save changes");
    expect((await readStoredWallet(services)).cardSnapshots).toMatchObject([
      { name: "Everyday", earnRates: [{ category: "other", multiplier: 2 }] },
    ]);
  });

  it("are hidden on a catalogue card", async () => {
    await openEditCard();
    expect(screen.queryByLabelText("Card name")).toBeNull();
  });
});
