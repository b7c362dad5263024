import { listRateLines } from "./rate-lines";

const BASE_RATE = { category: "other", multiplier: 1 };

function listTitles(...rates) {
  return listRateLines([BASE_RATE, ...rates], "2027-04-20").map(({ title }) => title);
}

describe("listRateLines", () => {
  it("titles a flat rate as every purchase", () => {
    expect(listTitles()).toEqual(["Every purchase"]);
  });

  it("titles a travel rate as all travel", () => {
    expect(listTitles({ category: "travel", multiplier: 3 })).toEqual([
      "Travel",
      "Everything else",
    ]);
  });

  it("distinguishes a merchant's rate from the base rate", () => {
    const merchantRate = { category: "other", multiplier: 5, merchants: ["Peloton"] };
    expect(listTitles(merchantRate)).toEqual(["Purchases", "Everything else"]);
  });
});
