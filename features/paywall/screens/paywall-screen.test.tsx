import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { PARTNER_ID } from "@/dev/samples/builders";
import { SLOW_BILLING_DELAY_MS } from "@/dev/stand-ins/fake-entitlements";
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
  setAppState,
} from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

const BUY_BUTTON = /^Buy Premium/;
const PRICED_BUY_BUTTON = "Buy Premium · $19.99/year";

const getButton = (name) => screen.getByRole("button", { name });
const queryResumedSheet = () => screen.queryByText("Add to household");
const readEntitlement = async (services) => (await readStoredWallet(services)).settings.entitlement;

/** Opens the Paywall by trying to add a person. */
async function openPaywall() {
  await pressControl("tab", "Settings");
  await pressButton(/^Household/);
  await pressButton("Add a person");
}

async function renderPaywall(billing) {
  const services = await renderApp({ wallet: createTestWallet(), billing });
  await openPaywall();
  return services;
}

describe("the offer", () => {
  it("says why it opened", async () => {
    await renderPaywall();
    expect(screen.getByText(/The free plan is for one person/)).toBeOnTheScreen();
  });

  it("states the store's price and its period", async () => {
    await renderPaywall();
    expect(screen.getByText("Earnback Premium is $19.99 a year.")).toBeOnTheScreen();
  });

  it("says that the price is loading", async () => {
    const { entitlements } = await renderApp({ wallet: createTestWallet() });
    jest.spyOn(entitlements, "getPrice").mockReturnValue(new Promise(() => {}));
    await openPaywall();
    expect(screen.getByText("Loading the price…")).toBeOnTheScreen();
  });

  it.each([
    ["on request", () => pressButton(/^Couldn’t load the price/)],
    ["on foreground", () => setAppState("active")],
  ])("reloads an unavailable price %s", async (_description, triggerReload) => {
    const { entitlements } = await renderPaywall("unreachable");
    entitlements.setBehavior("succeed");
    await triggerReload();
    expect(getButton(PRICED_BUY_BUTTON)).toBeEnabled();
  });

  it.each([
    ["Terms", "https://example.com/terms"],
    ["Privacy", "https://example.com/privacy"],
  ])("opens the %s link", async (name, expectedUrl) => {
    await renderPaywall();
    await pressControl("link", name);
    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it.each([
    ["Close", () => pressButton("Close")],
    ["Android's back button", pressAndroidBack],
  ])("returns to the previous screen on %s", async (_description, closePaywall) => {
    await renderPaywall();
    await closePaywall();
    expect(screen.getByRole("heading", { name: "Household" })).toBeOnTheScreen();
  });
});

describe("buying", () => {
  it("stores the entitlement", async () => {
    const services = await renderPaywall();
    await pressButton(PRICED_BUY_BUTTON);
    expect(await readEntitlement(services)).toBe("premium");
  });

  it("resumes the interrupted action", async () => {
    await renderPaywall();
    await pressButton(BUY_BUTTON);
    expect(queryResumedSheet()).toBeOnTheScreen();
  });

  it.each([
    ["cancel", /^Canceled/],
    ["declined", /^The store declined/],
    ["unreachable", /^Can’t reach the store/],
    ["pending", /^Waiting for approval/],
  ])("stays free and can be retried after the %s outcome", async (billing, expectedMessage) => {
    const services = await renderPaywall(billing);
    await pressButton(BUY_BUTTON);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton(BUY_BUTTON)).toBeEnabled();
    expect(getButton("Restore purchases")).toBeEnabled();
    expect(await readEntitlement(services)).toBe("free");
  });

  it("resumes the interrupted action when a pending purchase is approved", async () => {
    const { entitlements } = await renderPaywall("pending");
    await pressButton(BUY_BUTTON);
    await act(async () => entitlements.setEntitlement("premium"));
    await advanceTime();
    expect(queryResumedSheet()).toBeOnTheScreen();
  });
});

describe("a slow purchase", () => {
  it("disables Buy and marks it busy", async () => {
    await renderPaywall("slow");
    await pressButton(BUY_BUTTON);
    expect(getButton(BUY_BUTTON)).toBeDisabled();
    expect(getButton(BUY_BUTTON)).toBeBusy();
  });

  it("starts once for a double tap", async () => {
    const { entitlements } = await renderPaywall("slow");
    const purchase = jest.spyOn(entitlements, "purchase");
    const button = getButton(BUY_BUTTON);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it("unlocks Premium without navigating once the Paywall is closed", async () => {
    const services = await renderPaywall("slow");
    await pressButton(BUY_BUTTON);
    await pressButton("Close");
    await advanceTime(SLOW_BILLING_DELAY_MS);
    await advanceTime();
    expect(await readEntitlement(services)).toBe("premium");
    expect(screen.getByRole("heading", { name: "Household" })).toBeOnTheScreen();
    expect(queryResumedSheet()).not.toBeOnTheScreen();
  });
});

describe("restoring", () => {
  it("resumes the interrupted action when the store has a subscription", async () => {
    const { entitlements } = await renderPaywall();
    entitlements.setHasEarlierPurchase(true);
    await pressButton("Restore purchases");
    expect(queryResumedSheet()).toBeOnTheScreen();
  });

  it("says when the store has none", async () => {
    await renderPaywall();
    await pressButton("Restore purchases");
    expect(screen.getByText(/^No active subscription/)).toBeOnTheScreen();
  });
});

describe("the entitlement query", () => {
  const cards = [{ ownerId: PARTNER_ID }];
  const wallet = createTestWallet({ cards, settings: { entitlement: "premium" } });

  it("detects a lapse on foreground", async () => {
    const { entitlements } = await renderApp({ wallet });
    jest.spyOn(entitlements, "getEntitlement").mockResolvedValue("free");
    await setAppState("active");
    expect(screen.getByText("1 card is read-only")).toBeOnTheScreen();
  });

  it("never downgrades while the store is unreachable", async () => {
    const services = await renderApp({ wallet, billing: "unreachable" });
    await setAppState("active");
    expect(await readEntitlement(services)).toBe("premium");
  });
});
