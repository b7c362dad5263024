import { getRequired, groupBy, indexBy, memoizeByIdentity, memoizeLatest } from "./collections";
import { compareDates } from "./dates";
import { getReadOnlyCardIds } from "./free-tier";
import { type CatalogCard, type CatalogPerk } from "./schemas/catalog";
import {
  type Claim,
  type PerkState,
  type Person,
  type TrackingMode,
  type UserCard,
} from "./schemas/wallet";
import { type PerkKey, type Wallet } from "./wallet";

export interface HeldPerk {
  readonly key: PerkKey;
  /** The terms in force, with the user's corrections applied. */
  readonly terms: CatalogPerk;
  readonly defaultTerms: CatalogPerk;
  readonly state: PerkState;
  readonly trackingMode: TrackingMode;
  readonly isCustom: boolean;
  /** Claims that are not undone, latest `claimedOn` first. */
  readonly activeClaims: readonly Claim[];
}

/** A user's card joined with its product, owner, perks and claims. Every rule reads this view. */
export interface HeldCard extends UserCard {
  readonly product: CatalogCard;
  readonly owner: Person;
  /** Unique among the owner's cards: "Amex Gold ··1005". */
  readonly name: string;
  /** Unique in the wallet: "Sam’s Amex Gold". */
  readonly label: string;
  /** Open, but past the free plan's limits. */
  readonly isReadOnly: boolean;
  /** Neither closed nor read-only, so it accepts claims and edits. */
  readonly isEditable: boolean;
  readonly perks: readonly HeldPerk[];
}

/** Everything that a `HeldCard` is built from, besides its `UserCard`. */
interface CardSources extends Pick<HeldCard, "product" | "owner" | "name" | "isReadOnly"> {
  readonly states: readonly PerkState[];
  readonly claims: readonly Claim[];
}

const NO_CLAIMS: Claim[] = [];

/** Groups the claims that are not undone by perk id, latest `claimedOn` first. */
function groupActiveClaims(claims: readonly Claim[]): Map<string, Claim[]> {
  const activeClaims = claims
    .filter((claim) => !claim.undone)
    .sort((first, second) => compareDates(first.claimedOn, second.claimedOn))
    .reverse();
  return groupBy(activeClaims, (claim) => claim.perkId);
}

function createPerkState({ userCardId, perkId }: PerkKey): PerkState {
  return { userCardId, perkId, enrolled: false, reminderOffsetDays: null };
}

/** Returns the product's name without any owner, nickname or digits. */
export function getProductName(product: CatalogCard): string {
  return product.shortName ?? product.name;
}

/** Returns whether only some holders have `perk`, so that it starts as ignored. */
export function isConditional(perk: CatalogPerk): boolean {
  return Boolean(perk.spendRequirement ?? perk.eligibility);
}

/** Returns the reset basis that `perk` has on `card` unless the user corrects it. */
export function getDefaultResetBasis(perk: CatalogPerk, card: UserCard): CatalogPerk["resetBasis"] {
  const followsAnniversary = card.resetsYearlyPerksOnAnniversary && perk.period === "annual";
  return followsAnniversary ? "anniversary" : perk.resetBasis;
}

function applyCorrections(perk: CatalogPerk, state: PerkState, card: UserCard): CatalogPerk {
  const resetBasis = state.resetBasisOverride ?? getDefaultResetBasis(perk, card);
  if (state.amountOverride !== undefined) {
    return { ...perk, resetBasis, amount: state.amountOverride, monthAmounts: undefined };
  }
  return resetBasis === perk.resetBasis ? perk : { ...perk, resetBasis };
}

const groupPerkStates = memoizeByIdentity((states: readonly PerkState[]) =>
  groupBy(states, (state) => state.userCardId),
);

function joinPerks(card: UserCard, { product, states, claims }: CardSources): HeldPerk[] {
  const statesByPerkId = indexBy(states, (state) => state.perkId);
  const claimsByPerkId = groupActiveClaims(claims);
  return [...product.perks, ...(card.customPerks ?? [])].map((perk, index) => {
    const key = { userCardId: card.id, perkId: perk.id };
    const state = statesByPerkId.get(perk.id) ?? createPerkState(key);
    return {
      key,
      terms: applyCorrections(perk, state, card),
      defaultTerms: perk,
      state,
      trackingMode: state.trackingMode ?? (isConditional(perk) ? "ignored" : "manual"),
      isCustom: index >= product.perks.length,
      activeClaims: claimsByPerkId.get(perk.id) ?? NO_CLAIMS,
    };
  });
}

function areSourcesEqual(first: CardSources, second: CardSources): boolean {
  return (
    first.claims === second.claims &&
    first.product === second.product &&
    first.owner === second.owner &&
    first.name === second.name &&
    first.isReadOnly === second.isReadOnly &&
    first.states.length === second.states.length &&
    first.states.every((state, index) => state === second.states[index])
  );
}

const joinCard = memoizeLatest((card: UserCard, sources: CardSources): HeldCard => {
  const { product, owner, name, isReadOnly } = sources;
  return {
    product,
    owner,
    name,
    label: owner.isPrimary ? name : `${owner.name}’s ${name}`,
    isReadOnly,
    isEditable: !isReadOnly && !card.closedOn,
    perks: joinPerks(card, sources),
    ...card,
  };
}, areSourcesEqual);

const indexProducts = memoizeByIdentity((products: readonly CatalogCard[]) =>
  indexBy(products, ({ id }) => id),
);

/** Names each card, adding the last digits or an ordinal where one owner's cards read alike. */
const assignCardNames = memoizeLatest(
  (cards: readonly UserCard[], productsById: ReadonlyMap<string, CatalogCard>) => {
    const getBaseName = (card: UserCard): string =>
      card.nickname || getProductName(getRequired(productsById, card.catalogCardId));
    const groups = groupBy(cards, (card) => `${card.ownerId}\\${getBaseName(card)}`);
    const namesById = new Map<string, string>();
    for (const group of groups.values()) {
      const cardsByDigits = groupBy(group, (card) => card.lastDigits);
      for (const card of group) {
        const digits = group.length > 1 && card.lastDigits ? ` ··${card.lastDigits}` : "";
        const duplicates = cardsByDigits.get(card.lastDigits) ?? [];
        const ordinal = duplicates.length > 1 ? ` (${duplicates.indexOf(card) + 1})` : "";
        namesById.set(card.id, `${getBaseName(card)}${digits}${ordinal}`);
      }
    }
    return namesById;
  },
);

/**
 * Lists every card, closed ones too, in the order they were added. A card that an action did not
 * affect keeps its identity, so its cached results and memoized rows stay valid.
 */
export const listHeldCards = memoizeByIdentity((wallet: Wallet): readonly HeldCard[] => {
  const productsById = indexProducts(wallet.cardSnapshots);
  const personsById = indexBy(wallet.persons, ({ id }) => id);
  const namesById = assignCardNames(wallet.userCards, productsById);
  const readOnlyIds = getReadOnlyCardIds(wallet);
  const statesByCardId = groupPerkStates(wallet.perkStates);
  return wallet.userCards.map((card) =>
    joinCard(card, {
      product: getRequired(productsById, card.catalogCardId),
      owner: getRequired(personsById, card.ownerId),
      name: getRequired(namesById, card.id),
      isReadOnly: readOnlyIds.has(card.id),
      states: statesByCardId.get(card.id) ?? [],
      claims: wallet.claimsByCardId.get(card.id) ?? NO_CLAIMS,
    }),
  );
});

export function listOpenCards(wallet: Wallet): HeldCard[] {
  return listHeldCards(wallet).filter((card) => !card.closedOn);
}

/** Lists the cards of `personId`, closed ones too. */
export function listOwnedCards(wallet: Wallet, personId: string): HeldCard[] {
  return listHeldCards(wallet).filter((card) => card.ownerId === personId);
}

export function findHeldCard(wallet: Wallet, userCardId: string): HeldCard | undefined {
  return listHeldCards(wallet).find(({ id }) => id === userCardId);
}

export interface CardPerk {
  readonly card: HeldCard;
  readonly perk: HeldPerk;
}

export function findCardPerk(wallet: Wallet, key: PerkKey): CardPerk | undefined {
  const card = findHeldCard(wallet, key.userCardId);
  const perk = card?.perks.find(({ terms }) => terms.id === key.perkId);
  return card && perk && { card, perk };
}

/** Returns whether `perk` counts toward remaining, missed, reminders and recommendations. */
export function isPerkTracked(card: HeldCard, perk: HeldPerk): boolean {
  return !card.closedOn && perk.trackingMode !== "ignored" && !perk.terms.isRetired;
}

export function listTrackedPerks(wallet: Wallet): CardPerk[] {
  return listHeldCards(wallet).flatMap((card) =>
    card.perks.filter((perk) => isPerkTracked(card, perk)).map((perk) => ({ card, perk })),
  );
}

export function needsEnrollment(perk: HeldPerk): boolean {
  return perk.terms.requiresEnrollment && !perk.state.enrolled;
}
