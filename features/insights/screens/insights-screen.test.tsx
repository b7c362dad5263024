import { act, screen, within } from "@testing-library/react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { addPartner, PARTNER_ID } from "@/dev/samples/builders";
import { closeCard, editCard } from "@/domain/actions/cards";
import { pressButton, pressControl, renderApp } from "@/test/render-app";
import { addClaims, applyAction, createPerk, createTestWallet } from "@/test/wallets";

const HOTEL_PERK = createPerk({
  id: "hotel",
  title: "Hotel credit",
  category: "travel",
  amount: 20_000,
  period: "annual",
});

function createPremiumWallet(options) {
  return createTestWallet({
    perks: [createPerk(), HOTEL_PERK],
    settings: { entitlement: "premium" },
    ...options,
  });
}

/** Claims $174 in March and $6 in April on the first card. */
function createClaimedWallet(options) {
  return addClaims(
    createPremiumWallet(options),
    { perkId: "hotel", amount: 16_400, claimedOn: "2027-03-05" },
    { amount: 1000, claimedOn: "2027-03-31" },
    { amount: 600, claimedOn: "2027-04-10" },
  );
}

async function openInsights(wallet) {
  const services = await renderApp({ wallet });
  await pressControl("tab", "Insights");
  return services;
}

function getVerdictRow() {
  return screen.getByRole("button", { name: "Test Card" });
}

describe("the totals", () => {
  it("show a negative net with the start of the fee year", async () => {
    await openInsights(createClaimedWallet());
    expect(screen.getByLabelText("Net after fees: −$70. Since Jan 1")).toBeOnTheScreen();
  });

  it("say when the net covers different fee years", async () => {
    await openInsights(
      createClaimedWallet({ cards: [{ annualFee: 9500 }, { annualFee: 0, anniversaryMonth: 3 }] }),
    );
    expect(screen.getByLabelText("Net after fees: +$85. Each card’s fee year")).toBeOnTheScreen();
  });

  it("show what is unclaimed for the rest of the year", async () => {
    await openInsights(createClaimedWallet());
    expect(screen.getByLabelText("Still unclaimed: $120. Available by Dec 31")).toBeOnTheScreen();
  });
});

describe("the chart", () => {
  it("has a button for each of six months", async () => {
    await openInsights(createClaimedWallet());
    expect(screen.getAllByRole("button", { name: /^\w+: \$\d+ captured$/ })).toHaveLength(6);
  });

  it("has a spoken summary", async () => {
    await openInsights(createClaimedWallet());
    expect(
      screen.getByLabelText("$180 captured from November to April. Best month: March, $174."),
    ).toBeOnTheScreen();
  });

  it("includes a credit that was just logged in the recap", async () => {
    await openInsights(createPremiumWallet());
    await pressButton("March recap");
    await pressButton(/^Log \$10/);
    await pressButton("Close");
    expect(screen.getByRole("button", { name: "March: $10 captured" })).toBeOnTheScreen();
  });

  it("is broken down by category", async () => {
    await openInsights(createClaimedWallet());
    expect(screen.getByLabelText("Dining: $16, 9%")).toBeOnTheScreen();
  });

  it("lists the credits of a pressed month", async () => {
    await openInsights(createClaimedWallet());
    await pressButton("March: $174 captured");
    expect(screen.getByLabelText("March 2027")).toHaveTextContent(
      /Hotel creditTest Card\$164.*Dining creditTest Card\$10/,
    );
  });

  it("sums the credits past the row limit in one row", async () => {
    const perks = Array.from({ length: 42 }, (_, index) => createPerk({ id: `perk-${index}` }));
    const claims = perks.map(({ id }) => ({ perkId: id, amount: 1000, claimedOn: "2027-03-05" }));
    await openInsights(addClaims(createPremiumWallet({ perks }), ...claims));
    await pressButton("March: $420 captured");
    expect(screen.getByLabelText("March 2027")).toHaveTextContent(/2 more credits\$20$/);
  });

  it("links a past month without claims to the missed credits", async () => {
    await openInsights(createClaimedWallet());
    await pressButton("February: $0 captured");
    await pressButton("See missed credits");
    expect(screen.getByRole("radio", { name: "Missed" })).toBeChecked();
  });
});

describe("a verdict", () => {
  it("shows the net beside its badge", async () => {
    await openInsights(createClaimedWallet());
    expect(getVerdictRow()).toHaveTextContent(/−\$70 after feeBorderline/);
  });

  it("is provisional while the fee is within reach", async () => {
    await openInsights(createPremiumWallet());
    expect(within(getVerdictRow()).getByText("Cancel so far")).toBeOnTheScreen();
  });

  it.each([
    [9500, "$120 still to use"],
    [25_000, "$120 still to use, enough to cover the fee"],
    [39_500, "$120 still to use, leaving you $95 short"],
  ])("compares what can still be claimed with a fee of %i cents", async (annualFee, expected) => {
    await openInsights(createClaimedWallet({ cards: [{ annualFee }] }));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("says that an unused certificate is not part of the shortfall", async () => {
    const freeNight = createPerk({
      id: "night",
      amount: 0,
      period: "annual",
      certificate: { useCount: 1 },
    });
    await openInsights(createPremiumWallet({ perks: [createPerk(), freeNight] }));
    expect(screen.getByText("$90 still to use, $160 short before awards")).toBeOnTheScreen();
  });

  it("gives the renewal date and last year's result", async () => {
    await openInsights(createClaimedWallet({ cards: [{ anniversaryMonth: 4 }] }));
    expect(screen.getByText("Renews Apr 1, 2028 · last year −$76")).toBeOnTheScreen();
  });

  it("names the fee that follows a waived year", async () => {
    const wallet = applyAction(
      createPremiumWallet({ cards: [{ anniversaryMonth: 9 }] }),
      editCard,
      {
        userCardId: "card-1",
        details: {},
        feeChange: { amount: 0, scope: "year" },
      },
    );
    await openInsights(wallet);
    expect(getVerdictRow()).toHaveTextContent(/Renews Sep 1 at \$250/);
  });

  it("is replaced on a closed card by the last day that it counts", async () => {
    await openInsights(
      applyAction(createClaimedWallet(), closeCard, { userCardId: "card-1", today: "2027-04-12" }),
    );
    expect(getVerdictRow()).toHaveTextContent(
      /−\$70 after feeClosed Apr 12 · counts through Dec 31/,
    );
  });

  it("is listed by nearest renewal, with no-fee cards last", async () => {
    const cards = [
      { nickname: "Card A", anniversaryMonth: 5, annualFee: 0 },
      { nickname: "Card B", anniversaryMonth: 2 },
      { nickname: "Card C", anniversaryMonth: 6 },
    ];
    await openInsights(createPremiumWallet({ cards }));
    expect(screen.getAllByText(/^Card \w$/).map(({ props }) => props.children)).toEqual([
      "Card C",
      "Card B",
      "Card A",
    ]);
  });

  it("opens Card Detail", async () => {
    await openInsights(createClaimedWallet());
    await pressButton("Test Card");
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "CardDetail",
      params: { userCardId: "card-1" },
    });
  });
});

describe("the filter by person", () => {
  it("limits the figures to that person's cards", async () => {
    await openInsights(
      createClaimedWallet({ cards: [{}, { ownerId: PARTNER_ID, annualFee: 9500 }] }),
    );
    await pressControl("radio", "Sam");
    expect(screen.getByLabelText("Net after fees: −$95. Since Jan 1")).toBeOnTheScreen();
  });

  it("says when that person has no cards", async () => {
    await openInsights(addPartner(createClaimedWallet()));
    await pressControl("radio", "Sam");
    expect(screen.getByRole("heading", { name: "Sam has no open cards" })).toBeOnTheScreen();
  });

  it("is absent for a household of one", async () => {
    await openInsights(createClaimedWallet());
    expect(screen.queryByRole("radio", { name: "Everyone" })).toBeNull();
  });
});

describe("the empty states", () => {
  it("offer to add a card when there is none", async () => {
    await openInsights(createPremiumWallet({ cards: [] }));
    await pressButton("Add a card");
    expect(navigationRef.getCurrentRoute().name).toBe("AddCard");
  });

  it("offer the open credits when nothing is claimed", async () => {
    await openInsights(createPremiumWallet());
    await pressButton("See credits to use");
    expect(screen.getByRole("radio", { name: "To use" })).toBeChecked();
  });
});

describe("the locked preview", () => {
  const wallet = createClaimedWallet({ settings: { entitlement: "free" } });

  it("shows no amount or verdict", async () => {
    await openInsights(wallet);
    expect(screen.queryAllByText(/\$\d|Borderline/)).toHaveLength(0);
  });

  it("speaks no amount", async () => {
    await openInsights(wallet);
    expect(screen.queryAllByLabelText(/\$\d/)).toHaveLength(0);
  });

  it("labels its chart as an example", async () => {
    await openInsights(wallet);
    expect(screen.getByText("Example, not your data")).toBeOnTheScreen();
  });

  it("opens the Paywall", async () => {
    await openInsights(wallet);
    await pressButton("Unlock Insights");
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Paywall",
      params: { feature: "insights" },
    });
  });

  it("is replaced by the figures when Premium starts", async () => {
    const { entitlements } = await openInsights(wallet);
    await act(async () => entitlements.setEntitlement("premium"));
    expect(screen.getByLabelText("Net after fees: −$70. Since Jan 1")).toBeOnTheScreen();
  });

  it("still opens the recap", async () => {
    await openInsights(wallet);
    await pressButton("March recap");
    expect(screen.getByRole("heading", { name: "You got $174 back in March." })).toBeOnTheScreen();
  });
});
