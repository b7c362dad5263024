import { createContext, PARTNER_ID } from "@/dev/samples/builders";
import { addClaims, applyAction, createPerk, createTestWallet, PERK_KEY } from "@/test/wallets";

import { setTrackingMode } from "./actions/perks";
import { getWidgetContent } from "./widget-content";
import { createWidgetSnapshot } from "./widget-snapshot";

const TODAY = "2027-04-20";
const HOTEL_PERK = createPerk({ id: "hotel", title: "Hotel", amount: 20_000, period: "annual" });
const TAXI_PERK = createPerk({ id: "taxi", title: "Taxi", amount: 1500 });
const FULL_CLAIM = { amount: 1000, claimedOn: TODAY };

function getContent(wallet, date = TODAY) {
  return getWidgetContent(createWidgetSnapshot(wallet, createContext(TODAY)), date);
}

function listTitles(wallet, date) {
  return getContent(wallet, date).credits.map(({ title }) => title);
}

describe("open credits", () => {
  const wallet = createTestWallet({ perks: [HOTEL_PERK, createPerk(), TAXI_PERK] });

  it("orders by soonest expiry, then by amount", () => {
    expect(listTitles(wallet)).toEqual(["Taxi", "Dining credit", "Hotel"]);
  });

  it("gives each credit its remaining amount, card and days left", () => {
    const claimedWallet = addClaims(createTestWallet(), { amount: 600, claimedOn: TODAY });
    expect(getContent(claimedWallet).credits).toMatchObject([
      { remaining: 400, cardName: "Test Card", daysLeft: 10 },
    ]);
  });

  it("counts down without a new snapshot", () => {
    expect(getContent(wallet, "2027-04-30").credits[0].daysLeft).toBe(0);
  });

  it("shows next month's credit without a new snapshot", () => {
    const claimedWallet = addClaims(createTestWallet(), FULL_CLAIM);
    expect(getContent(claimedWallet, "2027-05-01").credits).toMatchObject([
      { remaining: 1000, daysLeft: 30 },
    ]);
  });

  it("totals what expires this month", () => {
    expect(getContent(wallet)).toMatchObject({
      total: { remaining: 2500 },
      deadline: "2027-04-30",
    });
  });

  it("totals the next deadline when nothing expires this month", () => {
    expect(getContent(createTestWallet({ perks: [HOTEL_PERK] }))).toMatchObject({
      total: { remaining: 20_000 },
      deadline: "2027-12-31",
    });
  });

  it("totals the credits that have no row too", () => {
    const perks = Array.from({ length: 20 }, (_perk, index) => createPerk({ id: `perk-${index}` }));
    const { credits, total } = getContent(createTestWallet({ perks }));
    expect(credits).toHaveLength(8);
    expect(total.remaining).toBe(20_000);
  });

  it("leaves out an ignored perk", () => {
    const ignoringWallet = applyAction(wallet, setTrackingMode, { ...PERK_KEY, mode: "ignored" });
    expect(listTitles(ignoringWallet)).toEqual(["Taxi", "Hotel"]);
  });

  it("leaves out next month's period of an automatic perk", () => {
    const input = { ...PERK_KEY, mode: "auto", amount: 1000, today: TODAY };
    const autoWallet = applyAction(wallet, setTrackingMode, input);
    expect(listTitles(autoWallet, "2027-05-01")).toEqual(["Taxi", "Hotel"]);
  });

  it("keeps its credits when the date moves back across a month", () => {
    const snapshot = createWidgetSnapshot(createTestWallet(), createContext("2027-05-01"));
    expect(getWidgetContent(snapshot, "2027-04-30").kind).toBe("open");
  });
});

describe("empty states", () => {
  it("reports a missing snapshot", () => {
    expect(getWidgetContent(undefined, TODAY)).toEqual({ kind: "missing" });
  });

  it("turns stale after 35 days", () => {
    expect(getContent(createTestWallet(), "2027-05-25").kind).toBe("open");
    expect(getContent(createTestWallet(), "2027-05-26").kind).toBe("stale");
  });

  it("gives the date of the next credit when all are claimed", () => {
    expect(getContent(addClaims(createTestWallet(), FULL_CLAIM))).toEqual({
      kind: "all-claimed",
      nextCreditOn: "2027-05-01",
    });
  });

  it("reports a wallet without cards", () => {
    expect(getContent(createTestWallet({ cards: [] }))).toEqual({ kind: "no-cards" });
  });

  it("reports cards without credits", () => {
    expect(getContent(createTestWallet({ perks: [] }))).toEqual({ kind: "no-credits" });
  });
});

it("keeps owners, nicknames and digits out of the snapshot", () => {
  const card = { ownerId: PARTNER_ID, nickname: "Groceries", lastDigits: "4321" };
  const wallet = createTestWallet({ cards: [card, card] });
  const json = JSON.stringify(createWidgetSnapshot(wallet, createContext(TODAY)));
  expect(json).toContain("Test Card");
  expect(json).not.toMatch(/Sam|Groceries|4321/);
});
