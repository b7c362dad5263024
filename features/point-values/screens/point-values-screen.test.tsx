import { screen } from "@testing-library/react-native";

import {
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { createProduct, createTestWallet } from "@/test/wallets";

const HYATT_ROW = /^World of Hyatt/;

async function openPointValues() {
  const product = createProduct({ rewardCurrency: "world-of-hyatt" });
  const services = await renderApp({ wallet: createTestWallet({ cards: [{ product }] }) });
  await pressControl("tab", "Settings");
  await pressButton(/^Point values/);
  return services;
}

async function saveValue(text) {
  await pressButton(HYATT_ROW);
  await enterText("Cents per point", text);
  await pressButton("Save");
}

describe("Point values", () => {
  it("lists held programs first", async () => {
    await openPointValues();
    expect(screen.getAllByRole("button", { name: /¢ a / })[0]).toHaveAccessibleName(HYATT_ROW);
  });

  it("shows a saved value beside the default", async () => {
    await openPointValues();
    await saveValue("2,1");
    expect(screen.getByRole("button", { name: HYATT_ROW })).toHaveAccessibleName(
      /2\.1¢ a point, Your value · default [\d.]+¢/,
    );
  });

  it("resets a value to its default", async () => {
    const services = await openPointValues();
    await saveValue(".8");
    await pressButton(HYATT_ROW);
    await pressButton(/^Reset to/);
    expect((await readStoredWallet(services)).pointValuations).toEqual([]);
  });

  it("stores no valuation when the default is saved", async () => {
    const services = await openPointValues();
    await pressButton(HYATT_ROW);
    await pressButton("Save");
    expect((await readStoredWallet(services)).pointValuations).toEqual([]);
  });

  it("names the cause of a refused value", async () => {
    await openPointValues();
    await saveValue("150");
    expect(screen.getByText("The most you can enter is 100¢")).toBeOnTheScreen();
  });
});
