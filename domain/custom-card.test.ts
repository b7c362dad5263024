import { createProduct } from "@/test/wallets";

import {
  applyProductTerms,
  createCustomProduct,
  getProductTerms,
  parseEarnRateInput,
} from "./custom-card";

const TERMS = {
  name: "Everyday",
  issuer: "Hometown Bank",
  faceColor: "plum",
  baseRate: 1.5,
  rewardCurrency: "cash",
};

describe("parseEarnRateInput", () => {
  it.each([
    ["0", 0],
    ["1.5", 1.5],
    ["1,5", 1.5],
    [".5", 0.5],
    ["2.625", 2.625],
    [" 2x ", 2],
    ["2 %", 2],
  ])("parses %j as %d", (text, expected) => {
    expect(parseEarnRateInput(text)).toEqual({ ok: true, value: expected });
  });

  it.each(["", "two", "-1", "1e2", "1.2.3", "1,0000"])("rejects %j as not a rate", (text) => {
    expect(parseEarnRateInput(text).error.message).toBe("Enter a rate, like 1 or 1.5");
  });

  it("names the limit of a rate that is too high", () => {
    expect(parseEarnRateInput("100.5").error.message).toBe("The highest rate is 100");
  });
});

describe("product terms", () => {
  it("are read back from a created product", () => {
    expect(getProductTerms(createCustomProduct("custom", TERMS, 6000))).toEqual(TERMS);
  });

  it("replace the base rate and keep category rates", () => {
    const diningRate = { category: "dining", multiplier: 3 };
    const product = createProduct({
      earnRates: [diningRate, { category: "other", multiplier: 1 }],
    });
    expect(applyProductTerms(product, TERMS).earnRates).toEqual([
      diningRate,
      { category: "other", multiplier: 1.5 },
    ]);
  });
});
