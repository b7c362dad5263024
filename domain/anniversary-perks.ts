import { type LocalDate } from "./dates";
import { isPerkTracked, type HeldCard } from "./held-cards";
import { isOfferedOn } from "./perk-periods";
import { type CatalogPerk } from "./schemas/catalog";

/** The perks of one card that its anniversary can affect. */
export interface AnniversaryPerks {
  /** Perks whose periods always start on the anniversary. */
  readonly following: readonly CatalogPerk[];
  /** Calendar-year perks, which follow it only with `resetsYearlyPerksOnAnniversary`. */
  readonly movable: readonly CatalogPerk[];
}

export function groupAnniversaryPerks(perks: readonly CatalogPerk[]): AnniversaryPerks {
  return {
    following: perks.filter(
      ({ period, resetBasis }) => resetBasis === "anniversary" && period !== "multiyear",
    ),
    movable: perks.filter(
      ({ period, resetBasis }) => resetBasis === "calendar" && period === "annual",
    ),
  };
}

/** Groups the tracked perks of `card`. One whose reset basis the user corrected is not movable. */
export function groupHeldAnniversaryPerks(card: HeldCard, today: LocalDate): AnniversaryPerks {
  const perks = card.perks
    .filter((perk) => isPerkTracked(card, perk) && isOfferedOn(perk.terms, today))
    .filter(({ state }) => state.resetBasisOverride !== "calendar")
    .map(({ terms, defaultTerms, state }) => (state.resetBasisOverride ? terms : defaultTerms));
  return groupAnniversaryPerks(perks);
}
