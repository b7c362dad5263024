import * as z from "zod";

import { getRequired, groupBy, indexBy } from "./collections";
import { getEarlierDate, getLaterDate, toLocalDate, type LocalDate } from "./dates";
import { findExceededLimit, findInconsistency, type CompleteDocument } from "./document-checks";
import { listHeldCards, type CardPerk, type HeldCard } from "./held-cards";
import { convertToDollars } from "./money";
import { getPerkPeriod, getWindowFrom } from "./perk-periods";
import { createFailure, createSuccess, type Failure, type Result } from "./result";
import { type CatalogCard } from "./schemas/catalog";
import {
  claimListSchema,
  SCHEMA_VERSION,
  walletDocumentSchema,
  type Claim,
  type WalletDocument,
} from "./schemas/wallet";
import { type Wallet } from "./wallet";

type DocumentClaim = WalletDocument["claims"][number];

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

/** The keys that a wallet and its document share. */
const SECTION_KEYS = walletDocumentSchema.keyof().exclude(["schemaVersion", "claims"]).options;

const SECTION_NAMES: Record<string, string> = {
  persons: "people",
  userCards: "cards",
  cardSnapshots: "card descriptions",
  perkStates: "credit settings",
  signupBonuses: "sign-up bonuses",
  pointValuations: "point values",
};

export function createDamageFailure(cause: string): Failure {
  return createFailure("damaged-data", `This backup is damaged: ${cause}.`);
}

export const NOT_A_BACKUP = createFailure("not-a-backup", "This file isn’t an Earnback backup.");

function describeInvalidPath([section, index, ...keys]: readonly PropertyKey[]): string {
  const field = keys.findLast((key) => typeof key === "string");
  const sectionName = SECTION_NAMES[String(section)] ?? String(section);
  return typeof index === "number" && field !== undefined
    ? `entry ${index + 1} of its ${sectionName} has no valid “${field}”`
    : `its ${sectionName} can’t be read`;
}

/** `periodStart` can be from an earlier anniversary or from terms that the perk no longer has. */
function getPeriodEnd({ card, perk }: CardPerk, periodStart: LocalDate): LocalDate {
  const period = getPerkPeriod(card, perk, periodStart);
  return period?.start === periodStart ? period.end : getWindowFrom(perk.terms, periodStart).end;
}

/** Dates a claim without `claimedOn` by `claimedAt`, clamped into the period of `periodStart`. */
function inferClaimDate({ claimedAt, periodStart }: DocumentClaim, cardPerk: CardPerk): LocalDate {
  const enteredOn = toLocalDate(new Date(claimedAt));
  return getEarlierDate(getLaterDate(enteredOn, periodStart), getPeriodEnd(cardPerk, periodStart));
}

/**
 * Copies the claims of `card`, so that they are adjacent in memory and share the id strings of
 * their perk. Without that, cache misses dominate every pass over a large wallet.
 */
function buildClaims(card: HeldCard, claims: readonly DocumentClaim[]): Claim[] {
  const perksById = indexBy(card.perks, ({ key }) => key.perkId);
  return claims.map((claim) => {
    const perk = getRequired(perksById, claim.perkId);
    return {
      id: claim.id,
      userCardId: card.id,
      perkId: perk.key.perkId,
      amount: claim.amount,
      claimedAt: claim.claimedAt,
      periodStart: claim.periodStart,
      undone: claim.undone,
      claimedOn: claim.claimedOn ?? inferClaimDate(claim, { card, perk }),
      isAutomatic: claim.isAutomatic,
    } satisfies Record<keyof Claim, unknown>;
  });
}

function buildWallet(document: WalletDocument, cardSnapshots: CatalogCard[]): Wallet {
  const { persons, perkStates, signupBonuses, pointValuations, settings } = document;
  const userCards = document.userCards.map((card) => ({
    ...card,
    addedOn: card.addedOn ?? toLocalDate(new Date(card.createdAt)),
  }));
  const wallet = {
    persons,
    userCards,
    cardSnapshots,
    perkStates,
    claimsByCardId: new Map(),
    signupBonuses,
    pointValuations,
    settings,
  };
  const documentClaims = groupBy(document.claims, (claim) => claim.userCardId);
  const claimsByCardId = new Map<string, Claim[]>();
  for (const card of listHeldCards(wallet)) {
    const claims = documentClaims.get(card.id);
    if (claims) {
      claimsByCardId.set(card.id, buildClaims(card, claims));
    }
  }
  return { ...wallet, claimsByCardId };
}

/** Lists the products of the held cards: the document's snapshots, then entries of `catalog`. */
function collectSnapshots(
  { userCards, cardSnapshots = [] }: WalletDocument,
  catalog: readonly CatalogCard[],
): CatalogCard[] {
  const heldIds = new Set(userCards.map((card) => card.catalogCardId));
  const snapshotIds = new Set(cardSnapshots.map(({ id }) => id));
  return [...cardSnapshots, ...catalog.filter(({ id }) => !snapshotIds.has(id))].filter(({ id }) =>
    heldIds.has(id),
  );
}

/** Refuses parsed `json` that has no format version, or one that this release does not know. */
export function checkVersion(json: unknown): Failure | undefined {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) {
    return NOT_A_BACKUP;
  }
  return version > SCHEMA_VERSION
    ? createFailure(
        "newer-version",
        "This backup is from a newer version of Earnback. Update the app, then try again.",
      )
    : undefined;
}

/** Validates the version, shape, limits and references of parsed `json` and builds its wallet. */
export function decodeWallet(json: unknown, catalog: readonly CatalogCard[]): Result<Wallet> {
  const versionFailure = checkVersion(json);
  if (versionFailure) {
    return versionFailure;
  }
  const { data: document, error } = walletDocumentSchema.safeParse(json);
  if (!document) {
    return createDamageFailure(describeInvalidPath(error.issues[0]?.path ?? []));
  }
  const exceededLimit = findExceededLimit(document);
  if (exceededLimit) {
    return createFailure("too-large", `This backup is too large: it has ${exceededLimit}.`);
  }
  const cardSnapshots = collectSnapshots(document, catalog);
  const inconsistency = findInconsistency({ ...document, cardSnapshots });
  return inconsistency
    ? createDamageFailure(inconsistency)
    : createSuccess(buildWallet(document, cardSnapshots));
}

/** Throws if `decodeWallet` would refuse `wallet` for a limit, a duplicate or a reference. */
export function assertDecodable({ claimsByCardId, ...sections }: Wallet): void {
  const claims = [...claimsByCardId.values()].flat();
  const document: CompleteDocument = { ...sections, schemaVersion: SCHEMA_VERSION, claims };
  const defect = findExceededLimit(document) ?? findInconsistency(document);
  if (defect) {
    throw new Error(`The wallet would not load again: ${defect}`);
  }
}

/**
 * Returns the JSON of each section of `wallet`, other than its claims, that is not also that of
 * `previous`. Throws if a record does not match its schema.
 */
export function encodeSections(wallet: Wallet, previous?: Wallet): Record<string, unknown> {
  const changedKeys = SECTION_KEYS.filter((key) => wallet[key] !== previous?.[key]);
  return Object.fromEntries(
    changedKeys.map((key) => [key, z.encode(walletDocumentSchema.shape[key], wallet[key])]),
  );
}

/** Returns the JSON of `claims`. Throws if one does not match its schema. */
export function encodeClaims(claims: readonly Claim[]): unknown[] {
  // Zod compiles only parsing, so `encode` is several times slower than this.
  const json = claims.map((claim) => ({ ...claim, amount: convertToDollars(claim.amount) }));
  claimListSchema.parse(json);
  return json;
}
