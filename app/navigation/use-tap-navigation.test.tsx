import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { useNotificationOpenStore } from "@/core/navigation/notification-open-store";
import { usePerkSheetStore } from "@/core/navigation/perk-sheet-store";
import {
  advanceTime,
  createTestServices,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from "@/test/render-app";
import { createTestWallet, PERK_KEY } from "@/test/wallets";

const PERK_TARGET = { kind: "perk", ...PERK_KEY };
const CARD_TARGET = { kind: "card", userCardId: "card-1" };
const CREDITS_TARGET = { kind: "credits" };

const getRouteName = () => navigationRef.getCurrentRoute().name;
const isOpenedFromNotification = () => useNotificationOpenStore.getState().isOpenedFromNotification;

async function tapNotification({ reminderScheduler }, target) {
  await act(async () => reminderScheduler.tapNotification(target));
  await advanceTime();
}

async function launchFromNotification(target, options) {
  const services = await createTestServices({ wallet: createTestWallet(), ...options });
  services.reminderScheduler.tapNotification(target);
  await launchApp(services);
  return services;
}

async function openUrl(url) {
  const { calls } = Linking.addEventListener.mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url })));
  await advanceTime();
}

beforeEach(() => Linking.addEventListener.mockClear());

describe("a notification tap on a cold start", () => {
  it("opens the Perk sheet of a single reminder", async () => {
    await launchFromNotification(PERK_TARGET);
    expect(screen.getByRole("button", { name: "Close Dining credit" })).toBeOnTheScreen();
  });

  it("opens Credits for a grouped reminder, even when a recap is due", async () => {
    await launchFromNotification(CREDITS_TARGET, { isRecapDue: true });
    expect(screen.getByRole("tab", { name: "Credits", selected: true })).toBeOnTheScreen();
  });

  it("opens Card Detail above the tabs for a fee reminder", async () => {
    await launchFromNotification(CARD_TARGET);
    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: "Tabs" },
      { name: "CardDetail" },
    ]);
    expect(navigationRef.getCurrentRoute().params).toEqual({ userCardId: "card-1" });
  });

  it("stays in Onboarding when the wallet was erased", async () => {
    await launchFromNotification(PERK_TARGET, { wallet: undefined });
    expect(getRouteName()).toBe("Onboarding");
  });
});

describe("a notification tap while the app runs", () => {
  it("leaves the Recap", async () => {
    const services = await renderApp({ wallet: createTestWallet() });
    await act(async () => navigationRef.navigate("Recap"));
    await tapNotification(services, CREDITS_TARGET);
    expect(getRouteName()).toBe("Credits");
  });

  it("asks before it leaves a form with unsaved input", async () => {
    const services = await renderApp({ wallet: createTestWallet() });
    await act(async () => navigationRef.navigate("CustomCard"));
    await enterText("Card name", "Credit union card");
    await tapNotification(services, CREDITS_TARGET);
    expect(getRouteName()).toBe("CustomCard");
    await pressButton("Discard");
    expect(getRouteName()).toBe("Credits");
  });

  it("asks before it closes a sheet with unsaved input", async () => {
    const services = await renderApp({ wallet: createTestWallet() });
    await pressButton(/^Test Card, .* captured/);
    await pressButton("Add a credit");
    await enterText("Amount", "25");
    await tapNotification(services, CREDITS_TARGET);
    expect(getRouteName()).toBe("CardDetail");
    await pressButton("Discard");
    expect(getRouteName()).toBe("Credits");
  });

  it("closes the Perk sheet", async () => {
    const services = await launchFromNotification(PERK_TARGET);
    await tapNotification(services, CREDITS_TARGET);
    expect(usePerkSheetStore.getState().request).toBeNull();
  });

  it.each([
    [PERK_TARGET, "That credit is no longer in your wallet."],
    [CARD_TARGET, "That card is no longer in your wallet."],
  ])("lands on the Wallet when the card of %j was deleted", async (target, expectedMessage) => {
    const services = await renderApp({ wallet: createTestWallet({ cards: [] }) });
    await tapNotification(services, target);
    expect(getRouteName()).toBe("Wallet");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("isOpenedFromNotification", () => {
  it("lasts until the app goes to the background", async () => {
    await launchFromNotification(CREDITS_TARGET);
    await setAppState("inactive");
    expect(isOpenedFromNotification()).toBe(true);
    await setAppState("background");
    expect(isOpenedFromNotification()).toBe(false);
  });

  it("is cleared on unmount", async () => {
    await launchFromNotification(CREDITS_TARGET);
    screen.unmount();
    expect(isOpenedFromNotification()).toBe(false);
  });
});

describe("a link while the app runs", () => {
  it.each([
    ["earnback://wallet", "Wallet"],
    ["earnback://other", "Credits"],
  ])("%s on Credits ends on %s", async (url, expectedRouteName) => {
    await renderApp({ wallet: createTestWallet() });
    await pressControl("tab", "Credits");
    await openUrl(url);
    expect(getRouteName()).toBe(expectedRouteName);
  });
});
