import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { StyleSheet, Linking } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "@/config/design-tokens";
import { addPartner } from "@/dev/samples/builders";
import { pressButton, pressControl, renderApp, restartApp } from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "1.2.3" } },
}));

const premiumWallet = createTestWallet({ settings: { entitlement: "premium" } });

const getButton = (name) => screen.getByRole("button", { name });

async function renderSettings(options) {
  const services = await renderApp({ wallet: createTestWallet(), ...options });
  await pressControl("tab", "Settings");
  return services;
}

describe("the value of each row", () => {
  it.each([
    ["names a household that fits", "Sam", "Household, You, Sam"],
    ["counts a household that does not fit", "S".repeat(60), "Household, 2 people"],
  ])("%s", async (_description, partnerName, expectedLabel) => {
    await renderSettings({ wallet: addPartner(premiumWallet, partnerName) });
    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it("counts changed point values", async () => {
    const pointValuations = [{ currency: "cash", centsPerPoint: 2 }];
    await renderSettings({ wallet: { ...premiumWallet, pointValuations } });
    expect(getButton("Point values, 1 changed")).toBeOnTheScreen();
  });

  it("counts only active sign-up bonuses", async () => {
    const bonus = { spendTarget: 400_000, spentSoFar: 0, bonusPoints: 60_000 };
    const signupBonuses = [
      { ...bonus, userCardId: "card-1", deadline: "2027-04-20" },
      { ...bonus, userCardId: "card-2", deadline: "2027-04-19" },
    ];
    await renderSettings({ wallet: { ...createTestWallet({ cards: [{}, {}] }), signupBonuses } });
    expect(getButton("Sign-up bonuses, 1 active")).toBeOnTheScreen();
  });

  it.each([
    ["premium", "Remind me, 7 days before"],
    ["free", "Remind me, 3 days before"],
  ])("shows the lead time that applies on the %s plan", async (entitlement, expectedLabel) => {
    const wallet = createTestWallet({ settings: { entitlement, defaultReminderDays: 7 } });
    await renderSettings({ wallet });
    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it("shows reminders as off without the permission", async () => {
    await renderSettings({ permission: "denied" });
    expect(getButton("Remind me, Off")).toBeOnTheScreen();
  });
});

describe("the subscription", () => {
  it("shows Premium as on after an upgrade", async () => {
    await renderSettings();
    await pressButton(/^Upgrade to Premium/);
    await pressButton(/^Buy Premium/);
    expect(getButton(/^Premium is on/)).toBeOnTheScreen();
  });

  it("opens the store's management page", async () => {
    const { entitlements } = await renderSettings({ wallet: premiumWallet });
    const openManagement = jest.spyOn(entitlements, "openManagement");
    await pressButton(/^Premium is on/);
    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  it("restores an earlier purchase", async () => {
    const { entitlements } = await renderSettings();
    entitlements.setHasEarlierPurchase(true);
    await pressButton("Restore purchases");
    expect(getButton(/^Premium is on/)).toBeOnTheScreen();
  });

  it.each([/^Premium is on/, "Restore purchases"])(
    "reports an unreachable store for %s",
    async (name) => {
      await renderSettings({ wallet: premiumWallet, billing: "unreachable" });
      await pressButton(name);
      expect(screen.getByText(/^Can’t reach the store/)).toBeOnTheScreen();
    },
  );
});

describe("appearance", () => {
  async function selectDarkAppearance() {
    await pressButton("Appearance, System");
    await pressControl("radio", "Dark");
  }

  it("applies to the surfaces of a tab that was in the background", async () => {
    await renderSettings();
    await selectDarkAppearance();
    await pressControl("tab", "Wallet");
    const fills = screen.root
      .findAll(({ type }) => type === "View")
      .map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor);
    const lightFills = [
      LIGHT_COLORS.background,
      LIGHT_COLORS.track,
      LIGHT_COLORS.primaryTint,
      LIGHT_COLORS.heroStart,
    ];
    expect(fills).toContain(DARK_COLORS.surface);
    expect(fills.filter((fill) => lightFills.includes(fill))).toEqual([]);
  });

  it("applies to text at once", async () => {
    await renderSettings();
    await selectDarkAppearance();
    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  it("persists across a restart", async () => {
    const services = await renderSettings();
    await selectDarkAppearance();
    await restartApp(services);
    await pressControl("tab", "Settings");
    expect(getButton("Appearance, Dark")).toBeOnTheScreen();
  });
});

describe("mail", () => {
  async function sendWithoutMailApp() {
    await renderSettings();
    Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));
    await pressButton("Send feedback");
  }

  it.each([
    ["Send feedback", "Earnback%3A%20feedback"],
    ["Card missing?", "Earnback%3A%20missing%20card"],
  ])("opens the composer with only a subject for %s", async (name, expectedSubject) => {
    await renderSettings();
    await pressButton(name);
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      `mailto:support@example.com?subject=${expectedSubject}`,
    );
  });

  it("shows the address when no mail app opens", async () => {
    await sendWithoutMailApp();
    expect(screen.getByText(/support@example\.com/)).toBeOnTheScreen();
  });

  it("copies the address", async () => {
    await sendWithoutMailApp();
    await pressButton("Copy address");
    expect(setStringAsync).toHaveBeenLastCalledWith("support@example.com");
  });

  it("repeats the address when copying fails", async () => {
    await sendWithoutMailApp();
    setStringAsync.mockRejectedValueOnce(new Error("Clipboard unavailable"));
    await pressButton("Copy address");
    expect(screen.getByText(/^Couldn’t copy.*support@example\.com/)).toBeOnTheScreen();
  });
});

describe("about the app", () => {
  it.each([
    ["version", "Earnback 1.2.3"],
    ["catalogue's date", /^Card details as of \w+ \d+, \d{4}$/],
  ])("shows the %s", async (_description, expectedText) => {
    await renderSettings();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the policy from the Privacy page", async () => {
    await renderSettings();
    await pressButton("Privacy");
    await pressButton("Privacy policy");
    expect(Linking.openURL).toHaveBeenLastCalledWith("https://example.com/privacy");
  });

  it("shows the URL of a link that nothing can open", async () => {
    await renderSettings();
    await pressButton("Privacy");
    Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));
    await pressButton("Terms of use");
    expect(screen.getByText("Couldn’t open https://example.com/terms")).toBeOnTheScreen();
  });
});
