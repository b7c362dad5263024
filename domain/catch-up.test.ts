import { createPerk, createTestWallet } from "@/test/wallets";

import { getCatchUpDate, listCatchUpPeriods } from "./catch-up";
import { listHeldCards } from "./held-cards";

const TODAY = "2027-10-15";

function listPeriods({ terms, details = {}, addedOn = "2027-09-10" }) {
  const wallet = createTestWallet({ perks: [createPerk(terms)], cards: [details], addedOn });
  return listCatchUpPeriods(listHeldCards(wallet)[0], TODAY);
}

describe("catch-up periods", () => {
  const listStarts = (options) => listPeriods(options).map(({ start }) => start);

  it("are this fee year's that began before the card was added", () => {
    expect(listStarts({ details: { anniversaryMonth: 7 } })).toEqual([
      "2027-07-01",
      "2027-08-01",
      "2027-09-01",
    ]);
  });

  it("include a running one", () => {
    expect(listStarts({ terms: { period: "semiannual" } })).toEqual(["2027-01-01", "2027-07-01"]);
  });

  it("exclude one that began on the day the card was added", () => {
    expect(listStarts({ terms: { period: "semiannual" }, addedOn: "2027-07-01" })).toEqual([
      "2027-01-01",
    ]);
  });
});

describe("the date of a catch-up claim on a card added on September 10", () => {
  const getFirstDate = (options) => getCatchUpDate(listPeriods(options)[0], TODAY);

  it("is the last day of an ended period", () => {
    expect(getFirstDate({ terms: { period: "quarterly" } })).toBe("2027-03-31");
  });

  it("is before September for a running period", () => {
    expect(getFirstDate({ terms: { period: "annual" } })).toBe("2027-08-31");
  });

  it("is the first day of a period that began in September", () => {
    expect(getFirstDate({ terms: { startsOn: "2027-09-03" } })).toBe("2027-09-03");
  });

  it("is the first day of a fee year that began in September", () => {
    const details = { anniversaryMonth: 9, anniversaryDay: 5 };
    expect(getFirstDate({ terms: { period: "annual" }, details })).toBe("2027-09-05");
  });
});
