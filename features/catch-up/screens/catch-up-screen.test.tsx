import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";

import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { addClaims, createPerk, createTestWallet } from "@/test/wallets";

const TODAY = "2027-09-24";

function createNewWallet(perkOverrides = {}, details = {}) {
  return createTestWallet({ perks: [createPerk(perkOverrides)], cards: [details], addedOn: TODAY });
}

async function openCard(wallet = createNewWallet()) {
  const services = await renderApp({ wallet, today: TODAY });
  await pressButton(/^Test Card, .* captured/);
  return services;
}

async function openCatchUp(wallet) {
  const services = await openCard(wallet);
  await pressButton("Catch up");
  return services;
}

async function logPeriod(label) {
  await pressControl("checkbox", `${label}, Dining credit`);
  await pressButton("Log credits");
}

async function readClaims(services) {
  return (await readStoredWallet(services)).claimsByCardId.get("card-1");
}

describe("the catch-up offer", () => {
  const queryOffer = () => screen.queryByRole("button", { name: "Catch up" });

  it("is absent when no period began before the card was added", async () => {
    await openCard(createNewWallet({ startsOn: TODAY }));
    expect(queryOffer()).toBeNull();
  });

  it("ends once credits are logged", async () => {
    await openCatchUp();
    await logPeriod("Feb");
    expect(screen.getByRole("heading", { name: "Test Card" })).toBeOnTheScreen();
    expect(queryOffer()).toBeNull();
  });

  it("ends once dismissed", async () => {
    await openCard();
    await pressButton("No thanks");
    expect(queryOffer()).toBeNull();
  });

  it("stays after leaving without logging", async () => {
    await openCatchUp();
    await pressButton("Back");
    expect(queryOffer()).toBeOnTheScreen();
  });

  it("stays in the card's options once dismissed", async () => {
    await openCard();
    await pressButton("No thanks");
    await pressButton("Card options");
    expect(screen.getByRole("button", { name: "Catch up on credits" })).toBeOnTheScreen();
  });
});

describe("catching up", () => {
  it("adds the selected periods to the captured value", async () => {
    await openCatchUp();
    await pressControl("checkbox", "Jan, Dining credit");
    await logPeriod("Aug");
    expect(screen.getByLabelText("$20 captured since Jan 1")).toBeOnTheScreen();
  });

  it("totals every period after Select all", async () => {
    await openCatchUp();
    await pressButton("Select all, Dining credit");
    expect(screen.getByLabelText("Total $90, 9 selected")).toBeOnTheScreen();
  });

  it("subtracts a deselected period from the total", async () => {
    await openCatchUp();
    await pressButton("Select all, Dining credit");
    await pressControl("checkbox", "Mar, Dining credit");
    expect(screen.getByLabelText("Total $80, 8 selected")).toBeOnTheScreen();
  });

  it("dates a claim inside the fee year when its period began before it", async () => {
    const wallet = createNewWallet(
      { period: "semiannual" },
      { anniversaryMonth: 6, anniversaryDay: 15 },
    );
    const services = await openCatchUp(wallet);
    await logPeriod("Jun");
    expect(await readClaims(services)).toMatchObject([{ claimedOn: "2027-06-30" }]);
  });

  it("counts a running yearly credit in the year but not in this month", async () => {
    await openCatchUp(createNewWallet({ period: "annual" }));
    await logPeriod("Used since Jan");
    await pressButton("Back");
    expect(screen.getByLabelText("Year: $10 claimed, $0 left")).toBeOnTheScreen();
    expect(screen.getByLabelText("Month: $0 claimed, $0 left")).toBeOnTheScreen();
  });

  it("logs only the remainder of a partly claimed period", async () => {
    await openCatchUp(addClaims(createNewWallet(), { amount: 600, claimedOn: "2027-02-10" }));
    await logPeriod("Feb · $4");
    expect(screen.getByLabelText("$10 captured since Jan 1")).toBeOnTheScreen();
  });

  it("undoes every logged period from the toast", async () => {
    await openCatchUp();
    await pressButton("Select all, Dining credit");
    await pressButton("Log credits");
    await pressButton("Undo");
    expect(screen.getByLabelText("$0 captured since Jan 1")).toBeOnTheScreen();
  });

  it("stores the answer to the enrollment question", async () => {
    const services = await openCatchUp(createNewWallet({ requiresEnrollment: true }));
    await logPeriod("Feb");
    await pressButton("Yes, I’m enrolled");
    expect((await readStoredWallet(services)).perkStates).toMatchObject([{ enrolled: true }]);
  });

  it("asks one enrollment question for several credits", async () => {
    const perks = [
      createPerk({ requiresEnrollment: true }),
      createPerk({ id: "gym", title: "Gym credit", requiresEnrollment: true }),
    ];
    await openCatchUp(createTestWallet({ perks, addedOn: TODAY }));
    await pressControl("checkbox", "Feb, Gym credit");
    await logPeriod("Feb");
    expect(
      screen.getByText(
        "Dining credit and Gym credit only pay out after you enroll with Test Bank.",
      ),
    ).toBeOnTheScreen();
  });

  it("labels a range of last year with its year", async () => {
    await openCatchUp(createNewWallet({ period: "annual" }, { anniversaryMonth: 11 }));
    expect(screen.getByRole("checkbox", { name: "Nov–Dec 2026, Dining credit" })).toBeOnTheScreen();
  });

  it("names only the part of a period that is in the fee year", async () => {
    await openCatchUp(createNewWallet({ period: "annual" }, { anniversaryMonth: 3 }));
    expect(
      screen.getByRole("checkbox", { name: "Used since Mar, Dining credit" }),
    ).toBeOnTheScreen();
  });

  it("asks before discarding a selection", async () => {
    await openCatchUp();
    await pressControl("checkbox", "Feb, Dining credit");
    await pressButton("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("catching up on a certificate", () => {
  async function selectCertificate(certificate, label = "Jan–Jun") {
    const perk = { title: "Award", amount: 0, period: "semiannual", certificate };
    const services = await openCatchUp(createNewWallet(perk));
    await pressControl("checkbox", `${label}, Award`);
    return services;
  }

  it("requires its value", async () => {
    const services = await selectCertificate({ useCount: 1 });
    await pressButton("Log credits");
    expect(screen.getByText("Enter an amount")).toBeOnTheScreen();
    expect(await readClaims(services)).toBeUndefined();
  });

  it("captures the entered value", async () => {
    await selectCertificate({ useCount: 1 });
    await enterText("Award value", "$1,250.50");
    await pressButton("Log credits");
    expect(screen.getByLabelText("$1,250.50 captured since Jan 1")).toBeOnTheScreen();
  });

  it("scrolls to its focused value when the keyboard resizes the screen", async () => {
    await selectCertificate({ useCount: 1 });
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, 648),
    });
    fireEvent(screen.getByText("What one use was worth to you"), "layout");
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600 });
  });

  it("prefills the value of points", async () => {
    await selectCertificate({ useCount: 1, points: 5000 });
    expect(screen.getByLabelText("Award value")).toHaveDisplayValue("50");
  });

  it("logs one use for a double tap", async () => {
    const services = await selectCertificate({ useCount: 2 }, "Jan–Jun (1)");
    await enterText("Award value", "59");
    const button = screen.getByRole("button", { name: "Log credits" });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(await readClaims(services)).toHaveLength(1);
  });
});
