import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { catalogCardSchema, PURCHASE_CATEGORIES } from "@/domain/schemas/catalog";

import { CATALOG, POPULAR_CARD_IDS, REWARD_CURRENCIES } from "./catalog";
import rewardCurrencies from "./reward-currencies.json";

const PERKS = CATALOG.flatMap((card) => card.perks.map((perk) => ({ cardId: card.id, ...perk })));
const EARN_RATES = CATALOG.flatMap((card) =>
  card.earnRates.map((rate) => ({ cardId: card.id, ...rate })),
);

function readCardFiles() {
  const directory = path.join(__dirname, "cards");
  return readdirSync(directory).flatMap((fileName) =>
    JSON.parse(readFileSync(path.join(directory, fileName), "utf8")),
  );
}

function indexById(cards) {
  return Object.fromEntries(cards.map((card) => [card.id, card]));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findCard(cardId) {
  return CATALOG.find((card) => card.id === cardId);
}

function findPerk(cardId, perkId) {
  return findCard(cardId).perks.find((perk) => perk.id === perkId);
}

describe("cards", () => {
  test("every entry of every card file is bundled with no unknown field", () => {
    const encodedCards = CATALOG.map((card) => catalogCardSchema.encode(card));
    expect(indexById(encodedCards)).toEqual(indexById(readCardFiles()));
  });

  test("ids are unique", () => {
    expect(findDuplicates(CATALOG.map((card) => card.id))).toEqual([]);
  });

  test("each card has a short name of at most 20 characters", () => {
    expect(CATALOG.filter((card) => !card.shortName || card.shortName.length > 20)).toEqual([]);
  });

  test("short names are unique", () => {
    expect(findDuplicates(CATALOG.map((card) => card.shortName))).toEqual([]);
  });

  test("each card has a face color", () => {
    expect(CATALOG.filter((card) => !card.faceColor)).toEqual([]);
  });

  test("the four largest issuers come first", () => {
    const issuers = [...new Set(CATALOG.map((card) => card.issuer))];
    expect(issuers.slice(0, 4)).toEqual(["American Express", "Chase", "Capital One", "Citi"]);
  });

  test("each popular card id exists", () => {
    expect(POPULAR_CARD_IDS.filter((cardId) => !findCard(cardId))).toEqual([]);
  });
});

describe("reward currencies", () => {
  test("no entry has an unknown field", () => {
    expect(REWARD_CURRENCIES).toEqual(rewardCurrencies);
  });

  test("there is exactly one entry for each currency that a card earns", () => {
    const expected = [...new Set(CATALOG.map((card) => card.rewardCurrency))].sort();
    expect(REWARD_CURRENCIES.map(({ currency }) => currency).sort()).toEqual(expected);
  });
});

describe("perks", () => {
  test("amounts are decoded to cents", () => {
    expect(findPerk("amex-platinum", "walmart-plus").amount).toBe(1295);
  });

  test("ids are unique within a card", () => {
    expect(findDuplicates(PERKS.map((perk) => `${perk.cardId}/${perk.id}`))).toEqual([]);
  });

  test("a title repeats within a card only after the earlier perk has ended", () => {
    const ambiguousPerks = PERKS.filter((perk, index) =>
      PERKS.slice(0, index)
        .filter((earlier) => earlier.cardId === perk.cardId && earlier.title === perk.title)
        .some((earlier) => !earlier.endsOn || !perk.startsOn || earlier.endsOn >= perk.startsOn),
    );
    expect(ambiguousPerks).toEqual([]);
  });

  test("titles have at most 26 characters", () => {
    expect(PERKS.filter((perk) => perk.title.length > 26)).toEqual([]);
  });

  test("each perk says how to use it", () => {
    expect(PERKS.filter((perk) => !perk.howToUse)).toEqual([]);
  });

  test("the amount is 0 on certificates and on no other perk", () => {
    expect(PERKS.filter((perk) => (perk.amount === 0) !== Boolean(perk.certificate))).toEqual([]);
  });

  test("a per-use cap is below the period's amount", () => {
    expect(PERKS.filter((perk) => perk.maxPerUse && perk.maxPerUse >= perk.amount)).toEqual([]);
  });

  test("only multiyear perks have periodMonths", () => {
    expect(PERKS.filter((perk) => perk.periodMonths && perk.period !== "multiyear")).toEqual([]);
  });

  test.each([
    ["amex-platinum", "airline-fees"],
    ["chase-british-airways", "reward-flight-fees"],
    ["chase-united-business", "farelock"],
  ])("fee credit %s/%s matches no purchase category", (cardId, perkId) => {
    expect(findPerk(cardId, perkId).purchaseCategories).toEqual([]);
  });

  test.each([
    ["amex-platinum", "uber-one", "Uber"],
    ["amex-platinum", "walmart-plus", "Walmart"],
    ["barclays-wyndham-earner-premier", "warehouse-club-credit", "Costco"],
  ])("membership credit %s/%s does not list the merchant %s", (cardId, perkId, merchant) => {
    expect(findPerk(cardId, perkId).merchantHints).not.toContain(merchant);
  });
});

describe("earn rates", () => {
  test("each category is a purchase category", () => {
    expect(EARN_RATES.filter((rate) => !PURCHASE_CATEGORIES.includes(rate.category))).toEqual([]);
  });

  test("each card has exactly one unrestricted base rate", () => {
    const baseRates = EARN_RATES.filter(
      (rate) => rate.category === "other" && !rate.merchants && !rate.startsOn && !rate.endsOn,
    );
    expect(baseRates.map((rate) => rate.cardId)).toEqual(CATALOG.map((card) => card.id));
  });

  test("a selectable rate is not also listed as a permanent rate", () => {
    const permanentRates = EARN_RATES.filter((rate) => !rate.merchants && !rate.endsOn);
    const duplicateRates = permanentRates.filter(({ cardId, category, multiplier }) => {
      const { selectableRate } = findCard(cardId);
      return (
        selectableRate?.multiplier === multiplier && selectableRate.categories.includes(category)
      );
    });
    expect(duplicateRates).toEqual([]);
  });

  test("notes have at most 60 characters", () => {
    const rates = [...EARN_RATES, ...CATALOG.flatMap((card) => card.selectableRate ?? [])];
    expect(rates.filter((rate) => rate.note && rate.note.length > 60)).toEqual([]);
  });
});

describe("perks and earn rates", () => {
  test("no date range ends before it starts", () => {
    const datedEntries = [...PERKS, ...EARN_RATES].filter(
      (entry) => entry.startsOn && entry.endsOn,
    );
    expect(datedEntries.filter((entry) => entry.endsOn < entry.startsOn)).toEqual([]);
  });

  test("each merchant has one spelling", () => {
    const merchants = new Set([
      ...PERKS.flatMap((perk) => perk.merchantHints),
      ...EARN_RATES.flatMap((rate) => rate.merchants ?? []),
    ]);
    const normalizedNames = [...merchants].map((merchant) =>
      merchant.toLowerCase().replace(/^the | air ?lines$|[^a-z0-9+]/g, ""),
    );
    expect(findDuplicates(normalizedNames)).toEqual([]);
  });
});
