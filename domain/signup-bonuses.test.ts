import { PARTNER_ID } from "@/dev/samples/builders";
import { createBonus } from "@/test/purchases";
import { applyAction, createTestWallet } from "@/test/wallets";

import { removeBonus, saveBonus } from "./actions/signup-bonuses";
import {
  getBonusStatus,
  getWeeklySpend,
  parseCashBonusInput,
  parsePointsInput,
} from "./signup-bonuses";

describe("getBonusStatus", () => {
  it("is active on the deadline", () => {
    expect(getBonusStatus(createBonus(), "2027-06-30")).toBe("active");
  });

  it("is expired on the day after the deadline", () => {
    expect(getBonusStatus(createBonus(), "2027-07-01")).toBe("expired");
  });

  it("stays met after the deadline", () => {
    expect(getBonusStatus(createBonus({ spentSoFar: 400_000 }), "2027-07-01")).toBe("met");
  });
});

describe("getWeeklySpend", () => {
  it("counts today and the deadline as spending days", () => {
    expect(getWeeklySpend(createBonus(), "2027-06-17")).toBe(150_000);
  });

  it("rounds up to a dollar", () => {
    expect(getWeeklySpend(createBonus({ spentSoFar: 99_999 }), "2027-06-17")).toBe(150_100);
  });

  it("is undefined in the last week", () => {
    expect(getWeeklySpend(createBonus(), "2027-06-24")).toBeUndefined();
  });
});

describe("parsePointsInput", () => {
  it.each(["60000", "60,000", " 60 000 ", "60.000"])("reads %j as 60,000", (text) => {
    expect(parsePointsInput(text)).toEqual({ ok: true, value: 60_000 });
  });

  it.each([
    ["", "whole number"],
    ["60,5", "whole number"],
    ["lots", "whole number"],
    ["0", "above 0"],
    ["-500", "negative"],
    ["$200", "not dollars"],
    ["10,000,001", "10,000,000"],
  ])("refuses %j with a message containing %j", (text, cause) => {
    expect(parsePointsInput(text).error.message).toContain(cause);
  });
});

describe("parseCashBonusInput", () => {
  it("stores one point for each cent", () => {
    expect(parseCashBonusInput("$200")).toEqual({ ok: true, value: 20_000 });
  });

  it("names the limit in dollars", () => {
    expect(parseCashBonusInput("100,001").error.message).toBe("The most you can enter is $100,000");
  });
});

describe("bonus actions", () => {
  const wallet = applyAction(createTestWallet({ cards: [{}, {}] }), saveBonus, createBonus());

  it("replace the card's bonus on save", () => {
    const bonus = createBonus({ spentSoFar: 0 });
    expect(applyAction(wallet, saveBonus, bonus).signupBonuses).toEqual([bonus]);
  });

  it("remove only the named card's bonus", () => {
    const withTwo = applyAction(wallet, saveBonus, createBonus({ userCardId: "card-2" }));
    expect(applyAction(withTwo, removeBonus, { userCardId: "card-2" }).signupBonuses).toEqual([
      createBonus(),
    ]);
  });

  it("refuse a target of $0", () => {
    expect(saveBonus(wallet, createBonus({ spendTarget: 0 })).error.code).toBe("invalid-amount");
  });

  it("refuse a deadline that cannot be stored", () => {
    expect(saveBonus(wallet, createBonus({ deadline: "2127-01-01" })).error.code).toBe(
      "invalid-input",
    );
  });

  it("refuse a read-only card", () => {
    const lapsedWallet = createTestWallet({ cards: [{ ownerId: PARTNER_ID }] });
    expect(saveBonus(lapsedWallet, createBonus()).error.code).toBe("card-read-only");
  });
});
