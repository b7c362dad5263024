import { screen } from "@testing-library/react-native";

import { saveBonus } from "@/domain/actions/signup-bonuses";
import { createBonus } from "@/test/purchases";
import {
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { applyAction, createProduct, createTestWallet } from "@/test/wallets";

const MILES_WALLET = createTestWallet({
  cards: [{ product: createProduct({ rewardCurrency: "capital-one-miles" }) }],
});

const addBonus = (overrides) => applyAction(MILES_WALLET, saveBonus, createBonus(overrides));

async function openBonuses(wallet) {
  const services = await renderApp({ wallet });
  await pressControl("tab", "Settings");
  await pressButton(/^Sign-up bonuses/);
  return services;
}

async function openBlankForm(wallet) {
  const services = await openBonuses(wallet);
  await pressButton("Add bonus, Test Card");
  return services;
}

async function removeBonus() {
  const services = await openBonuses(addBonus());
  await pressButton("Edit bonus, Test Card");
  await pressButton("Remove bonus");
  return services;
}

describe("the bonus form", () => {
  it("stores a bonus in miles", async () => {
    const services = await openBlankForm(MILES_WALLET);
    await enterText("Spend target", "4,000");
    await enterText("Spent so far", "1000");
    await enterText("Bonus miles", "60,000");
    await pressButton(/^Deadline/);
    await enterText("Date (YYYY-MM-DD)", "2027-06-30");
    await pressButton("Done");
    await pressButton("Save bonus");
    expect((await readStoredWallet(services)).signupBonuses).toEqual([createBonus()]);
  });

  it("takes dollars on a cash back card", async () => {
    await openBlankForm(createTestWallet());
    await enterText("Spend target", "500");
    await enterText("Bonus cash", "200");
    await pressButton("Save bonus");
    expect(screen.getByText("$200")).toBeOnTheScreen();
  });

  it("names the cause of refused points", async () => {
    await openBlankForm(MILES_WALLET);
    await enterText("Bonus miles", "60,5");
    await pressButton("Save bonus");
    expect(screen.getByText("Enter a whole number, like 60,000")).toBeOnTheScreen();
  });

  it("asks before discarding typed input", async () => {
    await openBlankForm(MILES_WALLET);
    await enterText("Spend target", "500");
    await pressAndroidBack();
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("removes a bonus", async () => {
    const services = await removeBonus();
    expect((await readStoredWallet(services)).signupBonuses).toEqual([]);
  });

  it("restores a removed bonus on Undo", async () => {
    const services = await removeBonus();
    await pressButton("Undo");
    expect((await readStoredWallet(services)).signupBonuses).toEqual([createBonus()]);
  });
});

describe("a listed bonus", () => {
  it.each([
    ["active", {}, "$292 a week covers the $3,000 to go."],
    ["met", { spentSoFar: 400_000 }, "Target met"],
    ["expired", { deadline: "2027-04-19" }, "$3,000 short when the deadline passed."],
  ])("shows that it is %s", async (_status, overrides, expected) => {
    await openBonuses(addBonus(overrides));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
