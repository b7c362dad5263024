import { screen } from "@testing-library/react-native";

import { navigationRef } from "@/core/navigation/navigation-ref";
import { PARTNER_ID } from "@/dev/samples/builders";
import { pressButton, pressControl, readStoredWallet, renderApp } from "@/test/render-app";
import { addClaims, createPerk, createTestWallet } from "@/test/wallets";

const LOG_BUTTON = "Log $10 Dining credit, Test Card, ended Mar 31";
const MARCH_CLAIM = { amount: 600, claimedOn: "2027-03-10" };
const FIVE_PERKS = [1, 2, 3, 4, 5].map((number) =>
  createPerk({ id: `perk-${number}`, title: `Credit ${number}` }),
);

function openRecap(wallet = createTestWallet()) {
  return renderApp({ wallet, isRecapDue: true });
}

function listLogLabels() {
  return screen
    .getAllByRole("button", { name: /^Log \$/ })
    .map(({ props }) => props.accessibilityLabel);
}

describe("the headline", () => {
  it("gives last month's captured value", async () => {
    await openRecap(addClaims(createTestWallet(), MARCH_CLAIM));
    expect(screen.getByRole("heading", { name: "You got $6 back in March." })).toBeOnTheScreen();
  });

  it.each([
    [205, "1 credit, $3.95 more than February."],
    [1000, "1 credit, $4 less than February."],
    [600, "1 credit, worth the same as February."],
  ])("compares $6 with %i cents in the month before", async (amount, expected) => {
    await openRecap(
      addClaims(createTestWallet(), { amount, claimedOn: "2027-02-10" }, MARCH_CLAIM),
    );
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("makes no comparison after the first month", async () => {
    await openRecap(addClaims(createTestWallet({ addedOn: "2027-03-01" }), MARCH_CLAIM));
    expect(screen.getByText("That came from 1 credit.")).toBeOnTheScreen();
  });

  it("says when nothing was captured", async () => {
    await openRecap();
    expect(screen.getByRole("heading", { name: "Nothing logged in March." })).toBeOnTheScreen();
  });

  it("gives the date of the next recap when last month had no card", async () => {
    await renderApp({ wallet: createTestWallet({ addedOn: "2027-04-02" }) });
    await pressControl("tab", "Insights");
    await pressButton("March recap");
    expect(screen.getByRole("heading", { name: "Your next recap is on May 1." })).toBeOnTheScreen();
  });
});

describe("missed credits", () => {
  it("total what was left", async () => {
    await openRecap(addClaims(createTestWallet(), MARCH_CLAIM));
    expect(screen.getByLabelText("Missed: $4")).toBeOnTheScreen();
  });

  it("are logged on the last day of their period", async () => {
    const services = await openRecap();
    await pressButton(LOG_BUTTON);
    expect((await readStoredWallet(services)).claimsByCardId.get("card-1")).toMatchObject([
      { amount: 1000, claimedOn: "2027-03-31" },
    ]);
  });

  it("keep their row, with a check mark, once logged", async () => {
    await openRecap();
    await pressButton(LOG_BUTTON);
    expect(
      screen.getByLabelText("Claimed $10 Dining credit, Test Card, ended Mar 31"),
    ).toBeOnTheScreen();
  });

  it("move from the missed total to the headline once logged", async () => {
    await openRecap();
    await pressButton(LOG_BUTTON);
    expect(screen.getByLabelText("Missed: $0")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "You got $10 back in March." })).toBeOnTheScreen();
  });

  it("keep their order when one is partly logged", async () => {
    const perks = [
      createPerk({ amount: 2000, maxPerUse: 1000 }),
      createPerk({ id: "rides", title: "Ride credit", amount: 1500 }),
    ];
    await openRecap(createTestWallet({ perks }));
    await pressButton(LOG_BUTTON);
    expect(listLogLabels()).toEqual([LOG_BUTTON, "Log $15 Ride credit, Test Card, ended Mar 31"]);
  });

  it("are missed again after Undo", async () => {
    await openRecap();
    await pressButton(LOG_BUTTON);
    await pressButton("Undo");
    expect(screen.getByLabelText("Missed: $10")).toBeOnTheScreen();
  });

  it("show their amount on a read-only card", async () => {
    await openRecap(createTestWallet({ cards: [{ ownerId: PARTNER_ID }] }));
    expect(screen.getByText("Sam’s Test Card · $10 missed")).toBeOnTheScreen();
  });

  it("expand past the first three", async () => {
    await openRecap(createTestWallet({ perks: FIVE_PERKS }));
    await pressButton("Show 2 more");
    expect(listLogLabels()).toHaveLength(5);
  });

  it("have an empty state", async () => {
    await openRecap(addClaims(createTestWallet(), { ...MARCH_CLAIM, amount: 1000 }));
    expect(screen.getByText("Nothing missed")).toBeOnTheScreen();
  });
});

describe("expiring credits", () => {
  it("total every credit, also those without a row", async () => {
    await openRecap(createTestWallet({ perks: FIVE_PERKS }));
    expect(screen.getByLabelText("Expires in April: $50")).toBeOnTheScreen();
  });

  it("say how many of them are listed", async () => {
    await openRecap(createTestWallet({ perks: FIVE_PERKS }));
    expect(screen.getByText("Top 3 of 5 credits")).toBeOnTheScreen();
  });

  it("are counted when only certificates expire", async () => {
    await openRecap(
      createTestWallet({ perks: [createPerk({ amount: 0, certificate: { useCount: 1 } })] }),
    );
    expect(screen.getByLabelText("Expires in April: 1 award")).toBeOnTheScreen();
  });

  it("have an empty state", async () => {
    await openRecap(addClaims(createTestWallet(), { amount: 1000, claimedOn: "2027-04-02" }));
    expect(screen.getByText("Nothing expires in April")).toBeOnTheScreen();
  });
});

describe("the links into Credits", () => {
  it.each([
    ["See all missed", "Missed"],
    ["See April’s credits", "To use"],
  ])("lead from %j to the %j view", async (label, viewName) => {
    await openRecap();
    await pressButton(label);
    expect(screen.getByRole("radio", { name: viewName })).toBeChecked();
  });

  it("remove the recap from the stack", async () => {
    await openRecap();
    await pressButton("See April’s credits");
    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(["Tabs"]);
  });
});
