import { act, screen } from "@testing-library/react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { PARTNER_ID } from "@/dev/samples/builders";
import { closeCard } from "@/domain/actions/cards";
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { addClaims, applyAction, createPerk, createTestWallet } from "@/test/wallets";

const HOTEL_PERK = createPerk({
  id: "hotel",
  title: "Hotel credit",
  category: "travel",
  amount: 20_000,
  period: "annual",
  merchantHints: ["Hyatt"],
});

async function openCredits(wallet = createTestWallet()) {
  const services = await renderApp({ wallet });
  await pressControl("tab", "Credits");
  return services;
}

async function openView(label, wallet) {
  const services = await openCredits(wallet);
  await pressControl("radio", label);
  return services;
}

function listButtonLabels(pattern = /^Claim \$/) {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel);
}

describe("To use", () => {
  it("lists credits by deadline", async () => {
    await openCredits(createTestWallet({ perks: [HOTEL_PERK, createPerk()] }));
    expect(listButtonLabels()).toEqual([
      "Claim $10 Dining credit, Test Card",
      "Claim $200 Hotel credit, Test Card",
    ]);
  });

  it("totals what remains for each deadline", async () => {
    const wallet = createTestWallet({ cards: [{}, {}] });
    await openCredits(addClaims(wallet, { amount: 600, claimedOn: "2027-04-10" }));
    expect(screen.getByLabelText("$14 to use")).toBeOnTheScreen();
  });

  it("turns a claim button into a check mark in place", async () => {
    await openCredits();
    await pressButton("Claim $10 Dining credit, Test Card");
    expect(screen.getByLabelText("Claimed $10 Dining credit, Test Card")).toBeOnTheScreen();
  });

  it("lists a multi-year perk without a deadline", async () => {
    const perks = [createPerk({ period: "multiyear", periodMonths: 48 })];
    await openCredits(createTestWallet({ perks }));
    expect(screen.getByRole("heading", { name: "No deadline" })).toBeOnTheScreen();
  });

  it("says when new credits arrive once all are claimed", async () => {
    await openCredits(addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-04-10" }));
    expect(screen.getByText("New credits arrive May 1.")).toBeOnTheScreen();
  });

  it("offers to add a card to an empty wallet", async () => {
    await openCredits(createTestWallet({ cards: [] }));
    await pressButton("Add a card");
    expect(navigationRef.getCurrentRoute().name).toBe("AddCard");
  });

  it("says so when no card has a credit", async () => {
    await openCredits(createTestWallet({ perks: [] }));
    expect(screen.getByText("No credits to track")).toBeOnTheScreen();
  });
});

describe("Claimed", () => {
  const wallet = addClaims(
    createTestWallet(),
    { amount: 600, claimedOn: "2027-03-05" },
    { amount: 250, claimedOn: "2027-03-20" },
    { amount: 1000, claimedOn: "2027-04-10" },
  );

  it("totals each month, latest first", async () => {
    await openView("Claimed", wallet);
    const totals = screen.getAllByLabelText(/ claimed$/).map(({ props }) => props.children);
    expect(totals).toEqual(["$10", "$8.50"]);
  });

  it("returns an undone claim to To use", async () => {
    await openView("Claimed", wallet);
    await pressButton("Undo $10 Dining credit, Test Card, Apr 10");
    await pressButton("Undo claim");
    await pressControl("radio", "To use");
    expect(listButtonLabels()).toEqual(["Claim $10 Dining credit, Test Card"]);
  });

  it("keeps the claims of a closed card", async () => {
    await openView(
      "Claimed",
      applyAction(wallet, closeCard, { userCardId: "card-1", today: "2027-04-15" }),
    );
    expect(screen.getAllByText("Dining credit")).toHaveLength(3);
  });

  it("leads to To use when empty", async () => {
    await openView("Claimed");
    await pressButton("See credits to use");
    expect(screen.getByRole("radio", { name: "To use" })).toBeChecked();
  });
});

describe("Missed", () => {
  const MARCH_CREDIT = "$10 Dining credit, Test Card, ended Mar 31";
  const CAPPED_WALLET = createTestWallet({
    perks: [createPerk({ amount: 2500, maxPerUse: 1000 })],
    addedOn: "2027-03-01",
  });

  it("covers the last twelve months, latest first", async () => {
    await openView("Missed", createTestWallet({ addedOn: "2025-01-01" }));
    const labels = listButtonLabels(/^Log \$/);
    expect([labels[0], labels.at(-1)]).toEqual([
      `Log ${MARCH_CREDIT}`,
      "Log $10 Dining credit, Test Card, ended Apr 30, 2026",
    ]);
  });

  it("logs a credit on its period's last day in one tap", async () => {
    const services = await openView("Missed");
    await pressButton(`Log ${MARCH_CREDIT}`);
    expect((await readStoredWallet(services)).claimsByCardId.get("card-1")).toMatchObject([
      { amount: 1000, claimedOn: "2027-03-31" },
    ]);
  });

  it("turns a log button into a check mark in place", async () => {
    await openView("Missed");
    await pressButton(`Log ${MARCH_CREDIT}`);
    expect(screen.getByLabelText(`Claimed ${MARCH_CREDIT}`)).toBeOnTheScreen();
  });

  it("names the missed amount and the cap of a credit that takes several uses", async () => {
    await openView("Missed", CAPPED_WALLET);
    expect(screen.getByText("Test Card · $25 missed, $10 a use")).toBeOnTheScreen();
  });

  it("shows one logged use beside what is still missed", async () => {
    await openView("Missed", CAPPED_WALLET);
    await pressButton(`Log ${MARCH_CREDIT}`);
    expect(screen.getByText("Test Card · $10 used, $15 missed")).toBeOnTheScreen();
  });

  it("leaves out periods that ended before the card was added", async () => {
    await openView("Missed", createTestWallet({ addedOn: "2027-04-01" }));
    expect(screen.getByText("Nothing missed")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  const wallet = createTestWallet({
    perks: [createPerk(), HOTEL_PERK],
    cards: [{}, { ownerId: PARTNER_ID }],
    settings: { entitlement: "premium" },
  });

  async function searchCredits(query) {
    await openCredits(wallet);
    await pressButton("Search");
    await enterText("Search credits", query);
  }

  async function requestView(view) {
    await act(async () => navigationRef.navigate("Tabs", { screen: "Credits", params: { view } }));
    await advanceTime();
  }

  it("match words of the merchant and card in any order", async () => {
    await searchCredits(" HYATT sam's ");
    expect(listButtonLabels()).toEqual(["Claim $200 Hotel credit, Sam’s Test Card"]);
  });

  it("combine a person and a category", async () => {
    await openCredits(wallet);
    await pressControl("radio", "Sam");
    await pressButton("Category, All");
    await pressControl("radio", "Dining");
    expect(listButtonLabels()).toEqual(["Claim $10 Dining credit, Sam’s Test Card"]);
  });

  it("offer categories as chips to a single cardholder", async () => {
    await openCredits(createTestWallet({ perks: [createPerk(), HOTEL_PERK] }));
    await pressControl("radio", "Travel");
    expect(listButtonLabels()).toEqual(["Claim $200 Hotel credit, Test Card"]);
  });

  it("can be cleared when nothing matches", async () => {
    await searchCredits("lounge");
    await pressButton("Clear filters");
    expect(listButtonLabels()).toHaveLength(4);
  });

  it("are reset when a view is requested", async () => {
    await searchCredits("hotel");
    await pressControl("radio", "Sam");
    await requestView("open");
    expect(listButtonLabels()).toHaveLength(4);
  });

  it("follow a second request for the same view", async () => {
    await renderApp({ wallet });
    await requestView("missed");
    await pressControl("radio", "Claimed");
    await requestView("missed");
    expect(screen.getByRole("radio", { name: "Missed" })).toBeChecked();
  });
});
