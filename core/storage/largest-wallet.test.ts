import { isDeepStrictEqual } from "node:util";

import { CATALOG } from "@/catalog/catalog";
import { createSequentialId, unwrapResult } from "@/dev/samples/builders";
import {
  checkBackupSize,
  describeWalletContents,
  parseBackup,
  serializeBackup,
} from "@/domain/backup";
import { LIMITS } from "@/domain/limits";
import backup from "@/test/fixtures/backup-v1.json";
import { EXPORTED_AT, reopenWallet, storeWallet } from "@/test/stored-wallets";
import { createPerk } from "@/test/wallets";

/** Three bytes a character in UTF-8. */
const LONGEST_NAME = "旅".repeat(LIMITS.nameLength);
const LONGEST_AMOUNT = LIMITS.amountCents - 1;

const sample = unwrapResult(parseBackup(JSON.stringify(backup), []));

function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

function createCustomPerk() {
  return createPerk({
    id: createSequentialId(),
    title: LONGEST_NAME,
    amount: LONGEST_AMOUNT,
    merchantHints: [LONGEST_NAME],
  });
}

function createPerkState(card, perk) {
  return {
    ...Object.assign({}, ...sample.perkStates),
    userCardId: card.id,
    perkId: perk.id,
    amountOverride: LONGEST_AMOUNT,
  };
}

function createClaim(card) {
  return {
    ...sample.claimsByCardId.get("card-1")[0],
    id: createSequentialId(),
    userCardId: card.id,
    perkId: card.customPerks[0].id,
    amount: LONGEST_AMOUNT,
    isAutomatic: true,
  };
}

/** Returns a wallet at every limit, on the catalogue card with the most perks. */
function createLargestWallet() {
  const [product] = [...CATALOG].sort((first, second) => second.perks.length - first.perks.length);
  const persons = createList(LIMITS.personCount, (index) => ({
    ...sample.persons[0],
    id: createSequentialId(),
    name: LONGEST_NAME,
    isPrimary: index === 0,
  }));
  const customPerks = createList(LIMITS.customPerkCount, createCustomPerk);
  const userCards = createList(LIMITS.cardCount, (index) => ({
    ...sample.userCards[0],
    id: createSequentialId(),
    catalogCardId: product.id,
    ownerId: persons[index % persons.length].id,
    nickname: LONGEST_NAME,
    annualFee: LIMITS.amountCents,
    customPerks: customPerks.filter((_, perkIndex) => perkIndex % LIMITS.cardCount === index),
  }));
  const claimLists = userCards
    .slice(0, LIMITS.claimCount / LIMITS.claimCountPerCard)
    .map((card) => [card.id, createList(LIMITS.claimCountPerCard, () => createClaim(card))]);
  return {
    ...sample,
    persons,
    userCards,
    cardSnapshots: [product],
    perkStates: userCards.flatMap((card) =>
      [...product.perks, ...card.customPerks].map((perk) => createPerkState(card, perk)),
    ),
    claimsByCardId: new Map(claimLists),
    signupBonuses: userCards.map(({ id }) => ({ ...sample.signupBonuses[0], userCardId: id })),
  };
}

// toEqual takes seconds on 60,000 claims, so these tests compare with isDeepStrictEqual.
describe("a wallet at every limit", () => {
  const wallet = createLargestWallet();

  it("can be stored and reopened", async () => {
    const reopened = await reopenWallet(await storeWallet(wallet));
    expect(describeWalletContents(reopened)).toBe("200 cards, 60,000 claims and 20 people");
    expect(isDeepStrictEqual(reopened, wallet)).toBe(true);
  });

  it("can be exported and imported", () => {
    const text = serializeBackup(wallet, EXPORTED_AT);
    expect(checkBackupSize(new TextEncoder().encode(text).length)).toBeUndefined();
    expect(isDeepStrictEqual(unwrapResult(parseBackup(text, [])), wallet)).toBe(true);
  });
});
