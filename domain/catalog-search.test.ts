import { CATALOG } from "@/catalog/catalog";

import { searchCatalog } from "./catalog-search";
import { getProductName } from "./held-cards";

const searchIds = (query) => searchCatalog(CATALOG, query).map(({ id }) => id);

describe("searchCatalog", () => {
  it.each([
    ["csr", "chase-sapphire-reserve"],
    ["amex gold", "amex-gold"],
    ["gold amex", "amex-gold"],
    ["  AMEX   Gold ", "amex-gold"],
    ["amex plat", "amex-platinum"],
    ["amex aspire", "amex-hilton-aspire"],
    ["venture", "capital-one-venture"],
    ["venture one", "capital-one-ventureone"],
    ["cap one venture x", "capital-one-venture-x"],
    ["venturex", "capital-one-venture-x"],
    ["chase freedom", "chase-freedom"],
    ["ritz carlton", "chase-ritz-carlton"],
    ["jet blue plus", "barclays-jetblue-plus"],
    ["us bank cash+", "us-bank-cash-plus"],
    ["The Platinum Card® from American Express", "amex-platinum"],
    ["Chase Sapphire Preferred® credit card", "chase-sapphire-preferred"],
  ])("ranks the best match for %j first", (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it("ranks every card first for its issuer and name", () => {
    const firstIds = CATALOG.map(({ issuer, name }) => searchIds(`${issuer} ${name}`)[0]);
    expect(firstIds).toEqual(CATALOG.map(({ id }) => id));
  });

  it("ranks every card first for its short name", () => {
    const firstIds = CATALOG.map((product) => searchIds(getProductName(product))[0]);
    expect(firstIds).toEqual(CATALOG.map(({ id }) => id));
  });

  it("omits substring matches when a word starts with the query", () => {
    expect(searchIds("dc")).toEqual(["citi-double-cash"]);
  });

  it("searches for a stop word that is the whole query", () => {
    expect(searchIds("mastercard")).toEqual(["barclays-frontier"]);
  });

  it("requires every word to match", () => {
    expect(searchIds("amex sapphire")).toEqual([]);
  });

  it.each(["", "   ", ".*"])("returns the whole catalogue for %j", (query) => {
    expect(searchCatalog(CATALOG, query)).toBe(CATALOG);
  });
});
