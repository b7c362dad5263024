import { screen } from "@testing-library/react-native";

import { saveCustomPerk } from "@/domain/actions/custom-perks";
import { correctPerk, setEnrolled } from "@/domain/actions/perks";
import {
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

async function renderPerkSheet(wallet = createTestWallet()) {
  const services = await renderApp({ wallet, permission: "granted" });
  await pressButton(/^Dining credit/);
  return services;
}

async function selectTrackingMode(name) {
  await pressButton(/^Tracking/);
  await pressControl("radio", name);
}

describe("enrollment", () => {
  it("can be switched back off", async () => {
    const wallet = createTestWallet({ perks: [createPerk({ requiresEnrollment: true })] });
    await renderPerkSheet(applyAction(wallet, setEnrolled, { ...PERK_KEY, enrolled: true }));
    await pressControl("switch", "Enrolled");
    expect(screen.getByText("Enroll with Test Bank first")).toBeOnTheScreen();
  });
});

describe("the reminder offset", () => {
  it("moves the next reminder on Premium", async () => {
    await renderPerkSheet(createTestWallet({ settings: { entitlement: "premium" } }));
    await pressButton("Remind me, 3 days before · Apr 27");
    await pressControl("radio", "7 days before");
    expect(screen.getByText("7 days before · Apr 23")).toBeOnTheScreen();
  });

  it("hides the sheet while the Paywall is open", async () => {
    await renderPerkSheet();
    await pressButton(/^Remind me/);
    expect(screen.queryByLabelText("Amount")).toBeNull();
  });

  it("keeps the typed amount after the Paywall closes", async () => {
    await renderPerkSheet();
    await enterText("Amount", "6");
    await pressButton(/^Remind me/);
    await pressAndroidBack();
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("6");
  });

  it("is offered right after a purchase", async () => {
    await renderPerkSheet();
    await pressButton(/^Remind me/);
    await pressButton(/^Buy/);
    expect(screen.getByRole("radio", { name: "7 days before" })).toBeOnTheScreen();
  });
});

describe("the tracking mode", () => {
  it("claims the chosen amount automatically", async () => {
    await renderPerkSheet();
    await selectTrackingMode("Claim it automatically");
    await enterText("Amount each time", "7");
    await pressButton("Save");
    expect(screen.getByText("$3 left of $10")).toBeOnTheScreen();
  });

  it("claims a larger month in full when the suggested amount is accepted", async () => {
    await renderPerkSheet(createTestWallet({ perks: [createPerk({ monthAmounts: { 4: 3500 } })] }));
    await selectTrackingMode("Claim it automatically");
    expect(screen.getByText("The whole credit, so $35 in April.")).toBeOnTheScreen();
    await pressButton("Save");
    expect(screen.getByText("$0 left of $35")).toBeOnTheScreen();
  });

  it("leaves an ignored credit out of what remains", async () => {
    await renderPerkSheet();
    await selectTrackingMode("Ignore it");
    await pressButton("Save");
    await pressButton("Close Dining credit");
    expect(screen.getByLabelText("Month: $0 claimed, $0 left")).toBeOnTheScreen();
  });

  it("tracks an ignored credit again in one tap", async () => {
    await renderPerkSheet();
    await selectTrackingMode("Ignore it");
    await pressButton("Save");
    await pressButton("Start tracking");
    expect(screen.getByRole("button", { name: "Claim $10" })).toBeOnTheScreen();
  });
});

describe("correcting a catalogue credit", () => {
  it("changes its amount", async () => {
    await renderPerkSheet();
    await pressButton("Edit credit");
    await enterText("Amount", "15");
    await pressButton("Save");
    expect(screen.getByText("$15 left of $15")).toBeOnTheScreen();
  });

  it("changes its reset basis", async () => {
    await renderPerkSheet(
      createTestWallet({ cards: [{ anniversaryMonth: 3, anniversaryDay: 15 }] }),
    );
    await pressButton("Edit credit");
    await pressControl("radio", "Card anniversary");
    await pressButton("Save");
    expect(screen.getByText("Resets May 15")).toBeOnTheScreen();
  });

  it("is no longer marked as edited once the default reset basis is picked again", async () => {
    await renderPerkSheet(
      applyAction(createTestWallet(), correctPerk, { ...PERK_KEY, resetBasis: "anniversary" }),
    );
    await pressButton("Edit credit, Edited");
    await pressControl("radio", "Calendar");
    await pressButton("Save");
    expect(screen.getByRole("button", { name: /^Edit credit/ })).not.toHaveTextContent(/Edited/);
  });

  it("returns to the default", async () => {
    await renderPerkSheet(
      applyAction(createTestWallet(), correctPerk, { ...PERK_KEY, amount: 1500 }),
    );
    await pressButton("Edit credit, Edited");
    await pressButton("Restore the default");
    expect(screen.getByText("$10 left of $10")).toBeOnTheScreen();
  });
});

describe("a custom credit", () => {
  const emptyWallet = createTestWallet({ perks: [] });
  const customWallet = applyAction(emptyWallet, saveCustomPerk, {
    ...PERK_KEY,
    perk: createPerk(),
  });

  async function renderAddSheet() {
    const services = await renderApp({ wallet: emptyWallet });
    await pressButton(/^Test Card/);
    await pressButton("Add a credit");
    return services;
  }

  async function readCustomPerks(services) {
    return (await readStoredWallet(services)).userCards[0].customPerks;
  }

  it("is added with its schedule, category and stores", async () => {
    const services = await renderAddSheet();
    await enterText("Amount", "20");
    await enterText("Name", " Resort credit ");
    await pressButton(/^How often/);
    await pressControl("radio", "Quarterly");
    await pressButton(/^Category/);
    await pressControl("radio", "Hotels");
    await enterText("Stores (optional)", "Hyatt, Hilton,");
    await pressButton("Add credit");
    expect(await readCustomPerks(services)).toMatchObject([
      {
        title: "Resort credit",
        amount: 2000,
        period: "quarterly",
        category: "travel",
        purchaseCategories: ["hotels"],
        merchantHints: ["Hyatt", "Hilton"],
      },
    ]);
  });

  it("is added as an award without an amount", async () => {
    const services = await renderAddSheet();
    await pressControl("radio", "Award");
    await enterText("How many", "2");
    await enterText("Name", "Free night");
    await pressButton("Add credit");
    expect(await readCustomPerks(services)).toMatchObject([{ certificate: { useCount: 2 } }]);
  });

  it("names each missing field", async () => {
    await renderAddSheet();
    await pressButton("Add credit");
    expect(screen.getByText("Enter an amount")).toBeOnTheScreen();
    expect(screen.getByText("Enter a name")).toBeOnTheScreen();
  });

  it("is edited in place", async () => {
    const services = await renderPerkSheet(customWallet);
    await pressButton("Edit credit");
    await enterText("Name", "Lunch credit");
    await pressButton("Save");
    expect(await readCustomPerks(services)).toMatchObject([
      { id: "dining", title: "Lunch credit" },
    ]);
  });

  it("is deleted after a confirmation", async () => {
    const services = await renderPerkSheet(customWallet);
    await pressButton("Edit credit");
    await pressButton("Delete this credit");
    await pressButton("Delete");
    expect(await readCustomPerks(services)).toEqual([]);
    expect(screen.queryByLabelText("Amount")).toBeNull();
  });
});
