import { fireEvent, screen } from "@testing-library/react-native";

import { PARTNER_ID } from "@/dev/samples/builders";
import { closeCard, editCard } from "@/domain/actions/cards";
import {
  advanceTime,
  createTestServices,
  launchApp,
  pressButton,
  readStoredWallet,
  renderApp,
  restartApp,
  setAppState,
} from "@/test/render-app";
import { addClaims, applyAction, createPerk, createTestWallet } from "@/test/wallets";

const CLAIM_BUTTON = "Claim $10 Dining credit, Test Card";

describe("claiming from the Wallet", () => {
  it("records the full credit in one tap", async () => {
    await renderApp({ wallet: createTestWallet() });
    await pressButton(CLAIM_BUTTON);
    expect(screen.getByLabelText("Month: $10 claimed, $0 left")).toBeOnTheScreen();
  });

  it("turns the button into a check mark in place", async () => {
    await renderApp({ wallet: createTestWallet() });
    await pressButton(CLAIM_BUTTON);
    expect(screen.getByLabelText("Claimed $10 Dining credit, Test Card")).toBeOnTheScreen();
  });

  it("restores the credit from the Undo toast", async () => {
    await renderApp({ wallet: createTestWallet() });
    await pressButton(CLAIM_BUTTON);
    await pressButton("Undo");
    expect(screen.getByLabelText("Month: $0 claimed, $10 left")).toBeOnTheScreen();
  });

  it("records one claim for a double tap on a capped credit", async () => {
    await renderApp({
      wallet: createTestWallet({ perks: [createPerk({ amount: 2000, maxPerUse: 1000 })] }),
    });
    fireEvent.press(screen.getByRole("button", { name: CLAIM_BUTTON }));
    await advanceTime(150);
    await pressButton(CLAIM_BUTTON);
    expect(screen.getByLabelText("Month: $10 claimed, $10 left")).toBeOnTheScreen();
  });

  it("records one claim when a slow render delays the second tap", async () => {
    await renderApp({
      wallet: createTestWallet({ perks: [createPerk({ amount: 2000, maxPerUse: 1000 })] }),
    });
    fireEvent.press(screen.getByRole("button", { name: CLAIM_BUTTON }));
    jest.setSystemTime(Date.now() + 3000);
    await pressButton(CLAIM_BUTTON);
    expect(screen.getByLabelText("Month: $10 claimed, $10 left")).toBeOnTheScreen();
  });

  it("keeps the claim after a restart", async () => {
    const services = await renderApp({ wallet: createTestWallet() });
    await pressButton(CLAIM_BUTTON);
    await restartApp(services);
    expect(screen.getByLabelText("Month: $10 claimed, $0 left")).toBeOnTheScreen();
  });

  it("celebrates the claim that covers the fee", async () => {
    await renderApp({ wallet: createTestWallet({ cards: [{ annualFee: 1000 }] }) });
    await pressButton(CLAIM_BUTTON);
    expect(screen.getByText(/has earned back its fee/)).toBeOnTheScreen();
  });

  it("celebrates once in a fee year", async () => {
    await renderApp({ wallet: createTestWallet({ cards: [{ annualFee: 1000 }] }) });
    await pressButton(CLAIM_BUTTON);
    await pressButton("Undo");
    await pressButton(CLAIM_BUTTON);
    expect(screen.getByText("Claimed $10 Dining credit")).toBeOnTheScreen();
  });
});

describe("a failed save", () => {
  async function claimWithFailingStorage() {
    jest.spyOn(console, "warn").mockImplementation();
    const services = await renderApp({ wallet: createTestWallet() });
    services.storage.setFailureRule((method) => method === "setItem");
    await pressButton(CLAIM_BUTTON);
    services.storage.setFailureRule(undefined);
    return services;
  }

  it("is shown to the user", async () => {
    await claimWithFailingStorage();
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  it("is retried without a tap", async () => {
    const services = await claimWithFailingStorage();
    await advanceTime(5000);
    expect((await readStoredWallet(services)).claimsByCardId.get("card-1")).toHaveLength(1);
  });

  it("is no longer shown once Retry succeeds", async () => {
    await claimWithFailingStorage();
    await pressButton("Retry");
    expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
  });
});

describe("the date", () => {
  const wallet = addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-04-10" });

  it("moves to the next month at local midnight", async () => {
    const services = await createTestServices({ wallet, today: "2027-05-01" });
    services.clock.setDate("2027-04-30", "23:59");
    await launchApp(services);
    expect(screen.getByLabelText("Month: $6 claimed, $4 left")).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByLabelText("Month: $0 claimed, $10 left")).toBeOnTheScreen();
  });

  it("is re-read on foreground", async () => {
    const services = await renderApp({ wallet });
    services.clock.setDate("2027-04-30");
    await setAppState("active");
    expect(screen.getByText("Ends today")).toBeOnTheScreen();
  });
});

describe("the Wallet's states", () => {
  it("offers the first card when empty", async () => {
    await renderApp({ wallet: createTestWallet({ cards: [] }) });
    expect(screen.getByRole("button", { name: "Add your first card" })).toBeOnTheScreen();
  });

  it("says when new credits arrive once all are claimed", async () => {
    await renderApp({
      wallet: addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-04-10" }),
    });
    expect(screen.getByText("New credits arrive May 1.")).toBeOnTheScreen();
  });

  it("says how many cards are read-only past the free limits", async () => {
    await renderApp({ wallet: createTestWallet({ cards: [{}, { ownerId: PARTNER_ID }] }) });
    expect(screen.getByText("1 card is read-only")).toBeOnTheScreen();
  });

  it("shows the renewal of a card whose fee is waived for a year", async () => {
    const wallet = applyAction(createTestWallet(), editCard, {
      userCardId: "card-1",
      details: { anniversaryMonth: 7 },
      feeChange: { amount: 0, scope: "year" },
    });
    await renderApp({ wallet });
    expect(screen.getByText("No fee this year · renews in July")).toBeOnTheScreen();
  });

  it("lists closed cards apart", async () => {
    await renderApp({
      wallet: applyAction(createTestWallet(), closeCard, { userCardId: "card-1" }),
    });
    expect(screen.getByRole("heading", { name: "Closed cards" })).toBeOnTheScreen();
  });
});
