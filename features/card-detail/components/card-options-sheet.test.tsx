import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { PARTNER_ID } from "@/dev/samples/builders";
import { closeCard } from "@/domain/actions/cards";
import { pressButton, readStoredWallet, renderApp } from "@/test/render-app";
import { addClaims, applyAction, createTestWallet } from "@/test/wallets";

const CLAIM_BUTTON = "Claim $10 Dining credit, Test Card";

async function openCard(wallet, label = "Test Card") {
  const services = await renderApp({ wallet });
  await pressButton(new RegExp(`^${label}, .* captured`));
  return services;
}

async function selectCardOption(label) {
  await pressButton("Card options");
  await pressButton(label);
}

function closeFirstCard(wallet) {
  return applyAction(wallet, closeCard, { userCardId: "card-1", today: "2027-03-10" });
}

describe("closing a card", () => {
  async function closeCardWithClaim() {
    await openCard(addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-02-05" }));
    await selectCardOption("Close card");
    await pressButton("Mark as closed");
  }

  it("first says how long its fee counts", async () => {
    await openCard(createTestWallet());
    await selectCardOption("Close card");
    expect(screen.getByText(/\$250 fee counts in your net total through Dec 31/)).toBeOnTheScreen();
  });

  it("keeps what it captured", async () => {
    await closeCardWithClaim();
    expect(screen.getByLabelText("$10 captured in its last fee year")).toBeOnTheScreen();
  });

  it("stops its claims", async () => {
    await closeCardWithClaim();
    expect(screen.queryByRole("button", { name: CLAIM_BUTTON })).toBeNull();
  });

  it("works on a read-only card", async () => {
    await openCard(createTestWallet({ cards: [{ ownerId: PARTNER_ID }] }), "Sam’s Test Card");
    await selectCardOption("Close card");
    await pressButton("Mark as closed");
    expect(screen.getByText("Closed Apr 20")).toBeOnTheScreen();
  });
});

describe("reopening a card", () => {
  it("makes its credits claimable again", async () => {
    await openCard(closeFirstCard(createTestWallet()));
    await pressButton("Reopen");
    expect(screen.getByRole("button", { name: CLAIM_BUTTON })).toBeOnTheScreen();
  });

  it("opens the Paywall when the free plan is full", async () => {
    const cards = [{ nickname: "Old card" }, {}, {}, {}];
    await openCard(closeFirstCard(createTestWallet({ cards })), "Old card");
    await selectCardOption("Reopen card");
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Paywall",
      params: { feature: "cards" },
    });
  });
});

describe("deleting a card", () => {
  async function requestDeletion() {
    const services = await openCard(
      addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-02-05" }),
    );
    await selectCardOption("Delete card");
    return services;
  }

  it("first names what is lost", async () => {
    await requestDeletion();
    expect(screen.getByText(/removes the card and its 1 claim for good/)).toBeOnTheScreen();
  });

  it("changes nothing when cancelled", async () => {
    const services = await requestDeletion();
    await pressButton("Cancel");
    expect((await readStoredWallet(services)).userCards).toHaveLength(1);
  });

  it("removes its claims", async () => {
    const services = await requestDeletion();
    await pressButton("Delete");
    expect((await readStoredWallet(services)).claimsByCardId.size).toBe(0);
  });

  it("returns to the Wallet", async () => {
    await requestDeletion();
    await pressButton("Delete");
    expect(screen.getByRole("button", { name: "Add your first card" })).toBeOnTheScreen();
  });
});

describe("reporting wrong details", () => {
  it("mails the product's name and nothing about its holder", async () => {
    const cards = [{ nickname: "Groceries", lastDigits: "1005" }];
    await openCard(createTestWallet({ cards }), "Groceries");
    await selectCardOption("Report wrong details");
    const [, query] = decodeURIComponent(Linking.openURL.mock.lastCall[0]).split("?");
    expect(query).toBe("subject=Wrong details: Test Bank Test Card");
  });
});
