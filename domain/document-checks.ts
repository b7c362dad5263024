import { countCustomPerks } from "./actions/custom-perks";
import { groupBy, indexBy } from "./collections";
import { LIMITS } from "./limits";
import { formatCount } from "./money";
import { type CatalogCard } from "./schemas/catalog";
import { type WalletDocument } from "./schemas/wallet";
import { serializePerkKey, type PerkKey } from "./wallet";

/** A document in which every available snapshot is present. */
export type CompleteDocument = WalletDocument & { cardSnapshots: CatalogCard[] };

const getId = ({ id }: { id: string }): string => id;

/** Describes the first limit that `document` passes, as "more than 200 cards". */
export function findExceededLimit(document: WalletDocument): string | undefined {
  const claimLists = [...groupBy(document.claims, (claim) => claim.userCardId).values()];
  const maxClaimCount = claimLists.reduce((max, { length }) => Math.max(max, length), 0);
  const exceeded = [
    { count: document.userCards.length, limit: LIMITS.cardCount, noun: "cards" },
    { count: document.persons.length, limit: LIMITS.personCount, noun: "people" },
    {
      count: countCustomPerks(document.userCards),
      limit: LIMITS.customPerkCount,
      noun: "credits of your own",
    },
    { count: document.claims.length, limit: LIMITS.claimCount, noun: "claims" },
    { count: maxClaimCount, limit: LIMITS.claimCountPerCard, noun: "claims on one card" },
  ].find(({ count, limit }) => count > limit);
  return exceeded && `more than ${formatCount(exceeded.limit)} ${exceeded.noun}`;
}

function listPerkIdsByCard(document: CompleteDocument): Map<string, string[]> {
  const productsById = indexBy(document.cardSnapshots, getId);
  return new Map(
    document.userCards.map(({ id, catalogCardId, customPerks = [] }) => [
      id,
      [...(productsById.get(catalogCardId)?.perks ?? []), ...customPerks].map(getId),
    ]),
  );
}

function findDuplicate(
  document: CompleteDocument,
  perkIdsByCardId: Map<string, string[]>,
): string | undefined {
  const duplicated = [
    { keys: document.persons.map(getId), noun: "person" },
    { keys: document.userCards.map(getId), noun: "card" },
    { keys: document.cardSnapshots.map(getId), noun: "card description" },
    { keys: document.claims.map(getId), noun: "claim" },
    { keys: document.perkStates.map(serializePerkKey), noun: "credit setting" },
    { keys: document.signupBonuses.map((bonus) => bonus.userCardId), noun: "sign-up bonus" },
    { keys: document.pointValuations.map((valuation) => valuation.currency), noun: "point value" },
    ...[...perkIdsByCardId.values()].map((keys) => ({ keys, noun: "credit" })),
  ].find(({ keys }) => new Set(keys).size < keys.length);
  return duplicated && `the same ${duplicated.noun} appears twice`;
}

function findBrokenPerkReference(
  records: readonly PerkKey[],
  noun: string,
  perkIdsByCardId: Map<string, string[]>,
): string | undefined {
  const record = records.find(
    ({ userCardId, perkId }) => !perkIdsByCardId.get(userCardId)?.includes(perkId),
  );
  return (
    record &&
    `a ${noun} belongs to a ${perkIdsByCardId.has(record.userCardId) ? "credit" : "card"} that is missing`
  );
}

function findBrokenCardReference(document: CompleteDocument): string | undefined {
  const personIds = new Set(document.persons.map(getId));
  const productIds = new Set(document.cardSnapshots.map(getId));
  const cardIds = new Set(document.userCards.map(getId));
  if (document.userCards.some((card) => !personIds.has(card.ownerId))) {
    return "a card belongs to a person who is missing";
  }
  if (document.signupBonuses.some((bonus) => !cardIds.has(bonus.userCardId))) {
    return "a sign-up bonus belongs to a card that is missing";
  }
  const unknownCard = document.userCards.find((card) => !productIds.has(card.catalogCardId));
  return unknownCard && `the card “${unknownCard.catalogCardId}” is unknown`;
}

/** Describes the first duplicate id or broken reference in `document`. */
export function findInconsistency(document: CompleteDocument): string | undefined {
  if (document.persons.filter((person) => person.isPrimary).length !== 1) {
    return "it must have exactly one main cardholder";
  }
  const perkIdsByCardId = listPerkIdsByCard(document);
  return (
    findDuplicate(document, perkIdsByCardId) ??
    findBrokenCardReference(document) ??
    findBrokenPerkReference(document.claims, "claim", perkIdsByCardId) ??
    findBrokenPerkReference(document.perkStates, "credit setting", perkIdsByCardId)
  );
}
