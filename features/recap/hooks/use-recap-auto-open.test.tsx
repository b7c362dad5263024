import { act, screen } from "@testing-library/react-native";
import { AppState, Keyboard } from "react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import {
  advanceTime,
  createTestServices,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from "@/test/render-app";
import { addClaims, createTestWallet } from "@/test/wallets";

const wallet = addClaims(createTestWallet({ settings: { entitlement: "premium" } }), {
  amount: 600,
  claimedOn: "2027-04-10",
});

function isRecapOpen() {
  return screen.queryByRole("heading", { name: /^\w+ recap$/ }) !== null;
}

async function tapNotification({ reminderScheduler }) {
  await act(async () => reminderScheduler.tapNotification({ kind: "credits" }));
  await advanceTime();
}

async function foregroundOn(services, date) {
  await setAppState("background");
  services.clock.setDate(date);
  await setAppState("active");
}

/** Unlike `setAppState`, returns before any timer has run. */
function emitAppState(state) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

async function keepAppOpenPastMidnight() {
  const services = await createTestServices({ wallet });
  services.clock.setDate("2027-04-30", "23:59");
  await launchApp(services);
  await advanceTime(65_000);
  return services;
}

beforeEach(() => jest.clearAllMocks());

describe("the recap opens by itself", () => {
  it("on the first launch of a month", async () => {
    await renderApp({ wallet, isRecapDue: true });
    expect(isRecapOpen()).toBe(true);
  });

  it("on the first foreground of a month", async () => {
    await foregroundOn(await renderApp({ wallet }), "2027-05-01");
    expect(screen.getByRole("heading", { name: "April recap" })).toBeOnTheScreen();
  });

  it("on the foreground after one that a form blocked", async () => {
    const services = await renderApp({ wallet });
    await pressControl("tab", "Which card");
    await foregroundOn(services, "2027-05-01");
    await pressControl("tab", "Wallet");
    await foregroundOn(services, "2027-05-02");
    expect(isRecapOpen()).toBe(true);
  });
});

describe("the recap stays closed", () => {
  it("on the second launch of a month", async () => {
    await restartApp(await renderApp({ wallet, isRecapDue: true }));
    expect(isRecapOpen()).toBe(false);
  });

  it("on the second foreground of a month", async () => {
    const services = await renderApp({ wallet, isRecapDue: true });
    await pressButton("Close");
    await foregroundOn(services, "2027-04-21");
    expect(isRecapOpen()).toBe(false);
  });

  it("at midnight while the app is in use", async () => {
    await keepAppOpenPastMidnight();
    expect(isRecapOpen()).toBe(false);
  });

  it("after it was read from Insights", async () => {
    const services = await keepAppOpenPastMidnight();
    await pressControl("tab", "Insights");
    await pressButton("April recap");
    await pressButton("Close");
    await foregroundOn(services, "2027-05-02");
    expect(isRecapOpen()).toBe(false);
  });

  it("when the clock moved back a month", async () => {
    await foregroundOn(await renderApp({ wallet }), "2027-03-31");
    expect(isRecapOpen()).toBe(false);
  });

  it("when the clock moved back and then returned", async () => {
    const services = await renderApp({ wallet });
    await foregroundOn(services, "2027-03-31");
    await foregroundOn(services, "2027-04-01");
    expect(isRecapOpen()).toBe(false);
  });

  it("for a month without a card", async () => {
    await renderApp({
      wallet: createTestWallet({ addedOn: "2027-04-02", settings: { lastRecapMonth: "2027-03" } }),
      isRecapDue: true,
    });
    expect(isRecapOpen()).toBe(false);
  });

  it("on a launch from a notification", async () => {
    const services = await createTestServices({ wallet, isRecapDue: true });
    services.reminderScheduler.tapNotification({ kind: "credits" });
    await launchApp(services);
    expect(isRecapOpen()).toBe(false);
  });

  it("over a form", async () => {
    const services = await renderApp({ wallet });
    await pressButton("Add a card");
    await foregroundOn(services, "2027-05-01");
    expect(isRecapOpen()).toBe(false);
  });

  it("over the keyboard", async () => {
    const services = await renderApp({ wallet });
    const keyboardSpy = jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
    await foregroundOn(services, "2027-05-01");
    keyboardSpy.mockRestore();
    expect(isRecapOpen()).toBe(false);
  });

  it("under a sheet", async () => {
    const services = await renderApp({ wallet });
    await pressControl("tab", "Insights");
    await pressButton("April: $6 captured");
    await foregroundOn(services, "2027-05-01");
    await pressButton("Close April 2027");
    expect(isRecapOpen()).toBe(false);
  });

  it("under a dialog", async () => {
    const services = await renderApp({ wallet });
    await pressButton(/^Test Card, .* captured/);
    await pressButton("Card options");
    await pressButton("Delete card");
    await foregroundOn(services, "2027-05-01");
    await pressButton("Cancel");
    expect(isRecapOpen()).toBe(false);
  });

  it("when the app returns to the background at once", async () => {
    const services = await renderApp({ wallet });
    services.clock.setDate("2027-05-01");
    await emitAppState("active");
    await setAppState("background");
    expect(isRecapOpen()).toBe(false);
  });
});

describe.each([
  ["before the recap opens", 100],
  ["just after the recap opens", 1000],
])("a notification tap that arrives %s", (_description, delayMs) => {
  async function foregroundFromNotification() {
    const services = await renderApp({ wallet });
    services.clock.setDate("2027-05-01");
    await emitAppState("active");
    await advanceTime(delayMs);
    await tapNotification(services);
    return services;
  }

  it("leaves its target on top", async () => {
    await foregroundFromNotification();
    expect(navigationRef.getCurrentRoute().name).toBe("Credits");
  });

  it("leaves the recap due for the next foreground", async () => {
    await foregroundOn(await foregroundFromNotification(), "2027-05-02");
    expect(isRecapOpen()).toBe(true);
  });
});

describe("a notification tap after the recap was read", () => {
  it("does not make it due again", async () => {
    const services = await renderApp({ wallet, isRecapDue: true });
    await advanceTime(5000);
    await tapNotification(services);
    await foregroundOn(services, "2027-04-21");
    expect(isRecapOpen()).toBe(false);
  });
});
