import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { getCatalogCard } from "@/dev/samples/builders";
import {
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

const SEARCH_FIELD = "Search by card or bank";
const GOLD_ROW = /^Gold Card, American Express/;
const BUY_BUTTON = /^Buy Premium/;

async function openCatalog({ cards = [], ...options } = {}) {
  const services = await renderApp({ wallet: createTestWallet({ cards }), ...options });
  await pressButton("Add a card");
  return services;
}

async function addCatalogCard(rowName) {
  await pressButton(rowName);
  await pressButton("Add card");
}

const listRows = () => screen.getAllByRole("button", { name: / fee\b/ });

describe("the catalogue", () => {
  it("shows the fee, credit count and yearly value of a card", async () => {
    await openCatalog();
    expect(screen.getByRole("button", { name: GOLD_ROW })).toHaveAccessibleName(
      "Gold Card, American Express, $325 fee, 4 credits, $424 a year",
    );
  });

  it("marks a card that is in the wallet", async () => {
    await openCatalog({ cards: [{ product: getCatalogCard("amex-gold") }] });
    expect(screen.getByRole("button", { name: GOLD_ROW })).toHaveTextContent(/In wallet/);
  });

  it("lists the best match of a search first", async () => {
    await openCatalog();
    await enterText(SEARCH_FIELD, "csr");
    expect(listRows()[0]).toHaveAccessibleName(/^Sapphire Reserve, Chase/);
  });

  it("filters by issuer", async () => {
    await openCatalog();
    await pressControl("radio", "Apple");
    expect(listRows()).toEqual([screen.getByRole("button", { name: /^Apple Card/ })]);
  });

  it("offers all banks when only the issuer filter hides a match", async () => {
    await openCatalog();
    await pressControl("radio", "Chase");
    await enterText(SEARCH_FIELD, "amex gold");
    await pressButton("Search all banks");
    expect(listRows()[0]).toHaveAccessibleName(GOLD_ROW);
  });

  it("offers a custom card when nothing matches", async () => {
    await openCatalog();
    await enterText(SEARCH_FIELD, "hometown");
    await pressButton("Create a card");
    expect(screen.getByRole("heading", { name: "Create a card" })).toBeOnTheScreen();
  });

  it.each(["Create a card", "Create your own"])(
    "uses the search text as the card name after %j",
    async (buttonName) => {
      await openCatalog();
      await enterText(SEARCH_FIELD, " Hometown Rewards ");
      await pressButton(buttonName);
      expect(screen.getByLabelText("Card name")).toHaveProp("value", "Hometown Rewards");
    },
  );

  it("reports a missing card by mail without the search text", async () => {
    await openCatalog();
    await enterText(SEARCH_FIELD, "hometown");
    await pressButton("Card missing?");
    expect(openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:[^?]+\?subject=Earnback%3A%20missing%20card$/),
    );
  });
});

describe("adding several cards", () => {
  it("returns to the catalogue with the search cleared", async () => {
    await openCatalog();
    await enterText(SEARCH_FIELD, "amex gold");
    await addCatalogCard(GOLD_ROW);
    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue("");
  });

  it("shows them in the Wallet after Done", async () => {
    await openCatalog();
    await addCatalogCard(GOLD_ROW);
    await addCatalogCard(/^Hilton Aspire/);
    await pressButton("Done");
    expect(screen.getAllByRole("button", { name: /captured of/ })).toHaveLength(2);
  });
});

describe("the free plan's limit", () => {
  it("opens the Paywall for a fourth card and does not save it", async () => {
    const services = await openCatalog();
    await addCatalogCard(/^Platinum Card, American Express/);
    await addCatalogCard(/^Hilton Aspire/);
    await addCatalogCard(/^Delta Gold,/);
    await pressButton(GOLD_ROW);
    expect(screen.getByRole("button", { name: BUY_BUTTON })).toBeOnTheScreen();
    expect((await readStoredWallet(services)).userCards).toHaveLength(3);
  });

  it("names the selected card on the Paywall", async () => {
    await openCatalog({ cards: [{}, {}, {}] });
    await pressButton(GOLD_ROW);
    expect(screen.getByText(/Amex Gold/)).toBeOnTheScreen();
  });

  it("continues with the selected card after a purchase", async () => {
    const services = await openCatalog({ cards: [{}, {}, {}] });
    await pressButton(GOLD_ROW);
    await pressButton(BUY_BUTTON);
    await pressButton("Add card");
    expect((await readStoredWallet(services)).userCards[3].catalogCardId).toBe("amex-gold");
  });

  it("opens the Paywall for a fourth card that is custom", async () => {
    await openCatalog({ cards: [{}, {}, {}] });
    await pressButton("Create your own");
    expect(screen.getByRole("button", { name: BUY_BUTTON })).toBeOnTheScreen();
  });
});

describe("without a network", () => {
  it("adds a card and claims its credit", async () => {
    jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
    await openCatalog({ billing: "unreachable" });
    await addCatalogCard(GOLD_ROW);
    await pressButton("Done");
    await pressButton("Claim $10 Uber Cash, Amex Gold");
    expect(screen.getByLabelText("Month: $10 claimed, $17 left")).toBeOnTheScreen();
  });
});
