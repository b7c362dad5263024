import { listHeldCards, type CardPerk } from "@/domain/held-cards";
import { type PerkCategory } from "@/domain/schemas/catalog";
import { createQueryMatcher } from "@/domain/text";
import { type Wallet } from "@/domain/wallet";

export interface CreditFilters {
  /** Null while the search field is closed. */
  readonly query: string | null;
  readonly personId: string | null;
  readonly category: PerkCategory | null;
}

export const NO_FILTERS: CreditFilters = { query: null, personId: null, category: null };

export function hasActiveFilter({ query, personId, category }: CreditFilters): boolean {
  return Boolean(query?.trim() || personId || category);
}

function getSearchText({ card, perk }: CardPerk): string {
  const { issuer, name, aliases = [] } = card.product;
  const { title, merchantHints } = perk.terms;
  return [title, card.label, issuer, name, ...aliases, ...merchantHints].join(" ");
}

/** Lists the perks of every card, closed ones too, that pass all of `filters`. */
export function listMatchingPerks(wallet: Wallet, filters: CreditFilters): CardPerk[] {
  const { query, personId, category } = filters;
  const matchesQuery = createQueryMatcher(query ?? "");
  return listHeldCards(wallet)
    .filter((card) => !personId || card.ownerId === personId)
    .flatMap((card) => card.perks.map((perk) => ({ card, perk })))
    .filter(({ perk }) => !category || perk.terms.category === category)
    .filter((cardPerk) => !query || matchesQuery(getSearchText(cardPerk)));
}
