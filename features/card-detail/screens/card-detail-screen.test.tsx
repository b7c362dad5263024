import { act, screen } from "@testing-library/react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { PARTNER_ID } from "@/dev/samples/builders";
import { editCard } from "@/domain/actions/cards";
import { setTrackingMode } from "@/domain/actions/perks";
import { advanceTime, enterText, pressButton, pressControl, renderApp } from "@/test/render-app";
import {
  addClaims,
  applyAction,
  createPerk,
  createProduct,
  createTestWallet,
  PERK_KEY,
} from "@/test/wallets";

const CLAIM_BUTTON = "Claim $10 Dining credit, Test Card";

async function openCard(wallet = createTestWallet(), label = "Test Card") {
  await renderApp({ wallet });
  await pressButton(new RegExp(`^${label}, .* captured`));
}

function openCardWithPerk(overrides) {
  return openCard(createTestWallet({ perks: [createPerk(overrides)] }));
}

describe("the verdict", () => {
  const wallet = createTestWallet({ perks: [createPerk({ amount: 30_000, period: "annual" })] });

  it("is Borderline with a net of −$70 for $180 captured on a $250 fee", async () => {
    await openCard(addClaims(wallet, { amount: 18_000, claimedOn: "2027-02-05" }));
    expect(screen.getByText("Borderline")).toBeOnTheScreen();
    expect(screen.getByText("−$70")).toBeOnTheScreen();
  });

  it("is provisional while the fee can still be covered", async () => {
    await openCard(wallet);
    expect(screen.getByText("Cancel so far")).toBeOnTheScreen();
  });

  it("is replaced on a card without a fee", async () => {
    await openCard(createTestWallet({ cards: [{ annualFee: 0 }] }));
    expect(screen.getByText("No annual fee")).toBeOnTheScreen();
  });
});

describe("the renewal outlook", () => {
  const wallet = createTestWallet({
    cards: [{ anniversaryMonth: 7, anniversaryDay: 15 }],
    addedOn: "2026-01-01",
  });

  it("gives the renewal date", async () => {
    await openCard(wallet);
    expect(screen.getByText("Renews Jul 15")).toBeOnTheScreen();
  });

  it("gives what is still claimable before the renewal", async () => {
    await openCard(wallet);
    expect(
      screen.getByText("$40 still to use by Jul 14, which leaves you $210 short of the fee."),
    ).toBeOnTheScreen();
  });

  it("gives last year's result", async () => {
    await openCard(addClaims(wallet, { amount: 1000, claimedOn: "2026-02-05" }));
    expect(screen.getByText("Last year −$240: $10 captured, $250 fee.")).toBeOnTheScreen();
  });

  it("gives the next fee after a waived year", async () => {
    const feeChange = { amount: 0, scope: "year" };
    await openCard(applyAction(wallet, editCard, { userCardId: "card-1", details: {}, feeChange }));
    expect(screen.getByText("Renews Jul 15, when the fee becomes $250.")).toBeOnTheScreen();
  });
});

describe("a perk's row", () => {
  it("gives the remaining amount, period and reset date", async () => {
    await openCard(addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-04-10" }));
    expect(screen.getByText("$4 left of $10 monthly, resets May 1")).toBeOnTheScreen();
  });

  it("adds a one-tap claim to the captured value", async () => {
    await openCard();
    await pressButton(CLAIM_BUTTON);
    expect(screen.getByLabelText("$10 captured since Jan 1")).toBeOnTheScreen();
  });

  it("flags a perk that needs enrollment", async () => {
    await openCardWithPerk({ requiresEnrollment: true });
    expect(screen.getByText("Enroll first")).toBeOnTheScreen();
  });

  it("drops the flag once the perk is marked enrolled", async () => {
    await openCardWithPerk({ requiresEnrollment: true });
    await pressControl("switch", "Mark enrolled, Dining credit");
    expect(screen.queryByText("Enroll first")).toBeNull();
  });

  it("lets the enrollment switch be turned off again", async () => {
    await openCardWithPerk({ requiresEnrollment: true });
    await pressControl("switch", "Mark enrolled, Dining credit");
    await pressControl("switch", "Mark enrolled, Dining credit");
    expect(screen.getByText("Enroll first")).toBeOnTheScreen();
  });

  it("gives the start date of a perk that has not started", async () => {
    await openCardWithPerk({ startsOn: "2027-06-01" });
    expect(screen.getByText(/Starts Jun 1/)).toBeOnTheScreen();
  });

  it("opens the sheet of a perk that has ended", async () => {
    await openCardWithPerk({ endsOn: "2027-02-28" });
    await pressButton("No longer offered, 1 credit");
    await pressButton(/Ended Feb 28/);
    expect(screen.getByRole("button", { name: "Close Dining credit" })).toBeOnTheScreen();
  });
});

describe("ignored perks", () => {
  const wallet = applyAction(createTestWallet(), setTrackingMode, { ...PERK_KEY, mode: "ignored" });

  it("are collapsed at first", async () => {
    await openCard(wallet);
    expect(screen.queryByText("Dining credit")).toBeNull();
  });

  it("are listed once their section is expanded", async () => {
    await openCard(wallet);
    await pressButton("Not tracked, 1 credit");
    expect(screen.getByText("Dining credit")).toBeOnTheScreen();
  });

  it.each([
    [{ spendRequirement: 7_500_000 }, /After you spend \$75,000/],
    [{ eligibility: "From your second year" }, /From your second year/],
  ])("are labelled with the condition %j", async (condition, expectedLabel) => {
    await openCardWithPerk(condition);
    await pressButton("Not tracked, 1 credit");
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it("become claimable in one tap", async () => {
    await openCardWithPerk({ spendRequirement: 7_500_000 });
    await pressButton("Not tracked, 1 credit");
    await pressButton("Track Dining credit");
    expect(screen.getByRole("button", { name: CLAIM_BUTTON })).toBeOnTheScreen();
  });
});

describe("Card Detail's states", () => {
  const readOnlyWallet = createTestWallet({ cards: [{ ownerId: PARTNER_ID }] });

  it("offers Premium on a read-only card", async () => {
    await openCard(readOnlyWallet, "Sam’s Test Card");
    await pressButton(/This card is read-only/);
    expect(navigationRef.getCurrentRoute().name).toBe("Paywall");
  });

  it("gives a credit's amount on a read-only card", async () => {
    await openCard(readOnlyWallet, "Sam’s Test Card");
    expect(screen.getByText("$10 monthly, resets May 1")).toBeOnTheScreen();
  });

  it("offers to add a credit to a card that has none", async () => {
    await openCard(createTestWallet({ perks: [] }));
    expect(screen.getByRole("button", { name: /No recurring credits/ })).toBeOnTheScreen();
  });

  it("lists a credit that the user adds", async () => {
    await openCard();
    await pressButton("Add a credit");
    await enterText("Amount", "20");
    await enterText("Name", "Gym credit");
    await pressButton("Add credit");
    expect(
      screen.getByRole("button", { name: "Claim $20 Gym credit, Test Card" }),
    ).toBeOnTheScreen();
  });

  it("lists ongoing benefits", async () => {
    const product = createProduct({ ongoingBenefits: ["Lounge access"] });
    await openCard(createTestWallet({ cards: [{ product }] }));
    expect(screen.getByText("Lounge access")).toBeOnTheScreen();
  });

  it.each(["CardDetail", "EditCard", "CatchUp"])(
    "leads back to the Wallet from %s for a missing card",
    async (routeName) => {
      await renderApp({ wallet: createTestWallet() });
      await act(async () => navigationRef.navigate(routeName, { userCardId: "unknown" }));
      await advanceTime();
      await pressButton("Go to Wallet");
      expect(screen.getByRole("heading", { name: "Your cards" })).toBeOnTheScreen();
    },
  );
});
