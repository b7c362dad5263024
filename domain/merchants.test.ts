import { CATALOG } from "@/catalog/catalog";
import { createPerk, createTestWallet } from "@/test/wallets";

import { findMerchant, getMerchantCategory, listMerchants, suggestMerchants } from "./merchants";

const merchants = listMerchants(
  createTestWallet({ perks: [createPerk({ merchantHints: ["Deli Corner"] })] }),
  CATALOG,
);

const suggestNames = (query) => suggestMerchants(merchants, query).map(({ name }) => name);

describe("merchant suggestions", () => {
  it("are empty for a blank query", () => {
    expect(suggestNames(" ")).toEqual([]);
  });

  it("put an exact match before longer names", () => {
    expect(suggestNames("uber")).toEqual(["Uber", "Uber Eats", "Uber One"]);
  });

  it("put the merchants of held cards first", () => {
    expect(suggestNames("del")[0]).toBe("Deli Corner");
  });

  it("match the middle of a name", () => {
    expect(suggestNames("cheesecake")).toEqual(["The Cheesecake Factory"]);
  });

  it("match the first word of a longer query", () => {
    expect(suggestNames("Dunkin Donuts")).toEqual(["Dunkin'"]);
  });
});

describe("a merchant's category", () => {
  it.each([
    ["Uber", "rideshare"],
    ["Uber Eats", "dining"],
    ["Uber One", "other"],
    ["Whole Foods", "groceries"],
    ["DoorDash", "dining"],
    ["IHG", "hotels"],
    ["Best Buy", "other"],
    ["The Edit by Chase Travel", "hotels"],
  ])("for %s is %s", (name, expected) => {
    expect(getMerchantCategory(findMerchant(merchants, name))).toBe(expected);
  });

  it("stays the preferred one if the merchant sells it", () => {
    expect(getMerchantCategory(findMerchant(merchants, "Chase Travel"), "flights")).toBe("flights");
  });

  it("replaces a preferred one that the merchant does not sell", () => {
    expect(getMerchantCategory(findMerchant(merchants, "Lyft"), "flights")).toBe("rideshare");
  });
});
