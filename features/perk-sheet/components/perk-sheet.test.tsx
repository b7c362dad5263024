import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { PARTNER_ID } from "@/dev/samples/builders";
import { closeCard } from "@/domain/actions/cards";
import {
  advanceTime,
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
  restartApp,
} from "@/test/render-app";
import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

const SIX_DOLLAR_CLAIM = { amount: 600, claimedOn: "2027-04-10" };
const MULTI_YEAR_TERMS = { amount: 12_000, period: "multiyear", periodMonths: 48 };
const FREE_NIGHT_TERMS = {
  title: "Free night",
  amount: 0,
  period: "annual",
  certificate: { useCount: 1 },
};

function createWalletWithPerk(overrides) {
  return createTestWallet({ perks: [createPerk(overrides)] });
}

async function renderPerkSheet(wallet = createTestWallet(), claimedOn = undefined) {
  const services = await renderApp({ wallet });
  await act(async () => openPerkSheet({ ...PERK_KEY, claimedOn }));
  await advanceTime();
  return services;
}

async function readClaims(services) {
  return (await readStoredWallet(services)).claimsByCardId.get(PERK_KEY.userCardId) ?? [];
}

async function selectClaimDate(name) {
  await pressButton(/^Claim date/);
  await pressControl("radio", name);
}

describe("claiming", () => {
  it("leaves $4 of $10 after a $6 claim", async () => {
    await renderPerkSheet();
    await enterText("Amount", "6");
    await pressButton("Claim $6");
    expect(screen.getByText("$4 left of $10")).toBeOnTheScreen();
  });

  it("adds a $6 claim to the Wallet's month total", async () => {
    await renderApp({ wallet: createTestWallet() });
    await pressButton(/^Dining credit/);
    await enterText("Amount", "6");
    await pressButton("Claim $6");
    await pressButton("Close Dining credit");
    expect(screen.getByLabelText("Month: $6 claimed, $4 left")).toBeOnTheScreen();
  });

  it("dismisses the keyboard, which would cover the Undo toast", async () => {
    await renderPerkSheet();
    await enterText("Amount", "6");
    const dismissSpy = jest.spyOn(Keyboard, "dismiss").mockClear();
    await pressButton("Claim $6");
    expect(dismissSpy).toHaveBeenCalled();
    dismissSpy.mockRestore();
  });

  it("refuses $5 when $4 is left", async () => {
    const services = await renderPerkSheet(addClaims(createTestWallet(), SIX_DOLLAR_CLAIM));
    await enterText("Amount", "5");
    await pressButton("Claim $5");
    expect(screen.getByText("Only $4 left this period")).toBeOnTheScreen();
    expect(await readClaims(services)).toHaveLength(1);
  });

  it.each([
    ["", "Enter an amount"],
    ["0", "Enter an amount above $0"],
    ["-5", "The amount can’t be negative"],
    ["six", "Enter a number, like 6 or 6.50"],
    ["10.01", "Only $10 left this period"],
  ])("refuses the amount %j at the field", async (text, message) => {
    const services = await renderPerkSheet();
    await enterText("Amount", text);
    await pressButton(/^Claim( \$.+)?$/);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readClaims(services)).toEqual([]);
  });

  it("offers what is left after a partial claim", async () => {
    await renderPerkSheet();
    await enterText("Amount", "6");
    await pressButton("Claim $6");
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("4");
  });

  it("offers no more than the per-use cap", async () => {
    await renderPerkSheet(createWalletWithPerk({ maxPerUse: 500 }));
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("5");
  });

  it("records one claim for a double tap", async () => {
    const services = await renderPerkSheet();
    await enterText("Amount", "3");
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "Claim $3" })));
    await advanceTime(150);
    await pressButton(/^Claim \$/);
    expect(await readClaims(services)).toMatchObject([{ amount: 300 }]);
  });

  it("claims once the user confirms enrollment", async () => {
    await renderPerkSheet(createWalletWithPerk({ requiresEnrollment: true }));
    await pressButton("Claim $10");
    expect(screen.getByText("Are you enrolled?")).toBeOnTheScreen();
    await pressButton("Yes, I’m enrolled");
    expect(screen.getByText("Fully claimed")).toBeOnTheScreen();
  });

  it("records nothing when the user is not enrolled", async () => {
    const services = await renderPerkSheet(createWalletWithPerk({ requiresEnrollment: true }));
    await pressButton("Claim $10");
    await pressButton("Not yet");
    expect(await readClaims(services)).toEqual([]);
  });
});

describe("the claim date", () => {
  it.each([
    ["Yesterday", "2027-04-19"],
    ["End of last period", "2027-03-31"],
  ])("is recorded for %s", async (name, claimedOn) => {
    const services = await renderPerkSheet();
    await selectClaimDate(name);
    await pressButton("Claim $10");
    expect(await readClaims(services)).toMatchObject([{ claimedOn }]);
  });

  it("limits the amount to the period of a picked date", async () => {
    await renderPerkSheet(addClaims(createTestWallet(), { amount: 700, claimedOn: "2027-02-03" }));
    await enterText("Amount", "5");
    await selectClaimDate("Another date");
    await enterText("Date (YYYY-MM-DD)", "2027-02-14");
    await pressButton("Done");
    await pressButton("Claim $5");
    expect(screen.getByText("Only $3 left this period")).toBeOnTheScreen();
  });

  it("starts on the requested date", async () => {
    await renderPerkSheet(createTestWallet(), "2027-02-28");
    expect(screen.getByRole("button", { name: "Claim date, Feb 28" })).toBeOnTheScreen();
  });

  it("reaches the last period when this one is fully claimed", async () => {
    await renderPerkSheet(addClaims(createTestWallet(), { ...SIX_DOLLAR_CLAIM, amount: 1000 }));
    await selectClaimDate("End of last period");
    expect(screen.getByRole("button", { name: "Claim $10" })).toBeOnTheScreen();
  });
});

describe("the history", () => {
  async function undoSixDollarClaim() {
    await renderPerkSheet(addClaims(createTestWallet(), SIX_DOLLAR_CLAIM));
    await pressButton("Undo $6 claimed Apr 10");
    await pressButton("Undo claim");
  }

  it("restores the balance after an undo", async () => {
    await undoSixDollarClaim();
    expect(screen.getByText("$10 left of $10")).toBeOnTheScreen();
  });

  it("marks an undone claim", async () => {
    await undoSixDollarClaim();
    expect(screen.getByText("Undone")).toBeOnTheScreen();
  });

  it("shows earlier claims a page at a time", async () => {
    const claims = Array.from({ length: 30 }, () => ({ amount: 10, claimedOn: "2027-04-10" }));
    await renderPerkSheet(addClaims(createTestWallet(), ...claims));
    await pressButton("Show earlier (27)");
    expect(screen.getAllByText("$0.10")).toHaveLength(23);
  });
});

describe("certificates", () => {
  it("counts a free night at the value that the user enters", async () => {
    await renderPerkSheet(createWalletWithPerk(FREE_NIGHT_TERMS));
    await enterText("Amount", "450");
    await pressButton("Mark used");
    await pressButton("Close Free night");
    expect(screen.getByRole("button", { name: /\$450 captured of/ })).toBeOnTheScreen();
  });

  it("prefills anniversary points from the user's point valuation", async () => {
    const certificate = { useCount: 1, points: 10_000 };
    await renderPerkSheet({
      ...createWalletWithPerk({ ...FREE_NIGHT_TERMS, certificate }),
      pointValuations: [{ currency: "cash", centsPerPoint: 1.5 }],
    });
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("150");
  });
});

describe("a credit that cannot be claimed", () => {
  it.each([
    ["Starts Jun 1", createWalletWithPerk({ startsOn: "2027-06-01" })],
    ["This credit ended Mar 15", createWalletWithPerk({ endsOn: "2027-03-15" })],
    ["No longer offered", createWalletWithPerk({ isRetired: true })],
    ["Unlocks after you spend $15,000", createWalletWithPerk({ spendRequirement: 1_500_000 })],
    ["This card is read-only", createTestWallet({ cards: [{ ownerId: PARTNER_ID }] })],
    ["You closed this card on Jan 1", applyAction(createTestWallet(), closeCard, PERK_KEY)],
    [
      "Back on Feb 10, 2031",
      addClaims(createWalletWithPerk(MULTI_YEAR_TERMS), {
        amount: 12_000,
        claimedOn: "2027-02-10",
      }),
    ],
  ])("says %j in place of the amount field", async (text, wallet) => {
    await renderPerkSheet(wallet);
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Amount")).toBeNull();
  });

  it("takes a forgotten claim after it has ended", async () => {
    const services = await renderPerkSheet(createWalletWithPerk({ endsOn: "2027-03-15" }));
    await pressButton("Log an earlier claim");
    await pressButton("Claim $10");
    expect(await readClaims(services)).toMatchObject([{ claimedOn: "2027-03-15" }]);
  });
});

describe("closing", () => {
  it("closes only the topmost sheet on Android's back button", async () => {
    await renderPerkSheet();
    await pressButton(/^Claim date/);
    await pressAndroidBack();
    expect(screen.queryByText("When did you use it?")).toBeNull();
    expect(screen.getByLabelText("Amount")).toBeOnTheScreen();
  });

  it("asks before it discards a typed amount", async () => {
    await renderPerkSheet();
    await enterText("Amount", "6");
    await pressAndroidBack();
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("asks before a tapped reminder discards a typed amount", async () => {
    const { reminderScheduler } = await renderPerkSheet();
    await enterText("Amount", "6");
    await act(async () => reminderScheduler.tapNotification({ kind: "credits" }));
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("stays closed after a restart", async () => {
    await restartApp(await renderPerkSheet());
    expect(screen.queryByLabelText("Amount")).toBeNull();
  });
});
