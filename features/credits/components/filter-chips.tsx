import { useState, type ReactElement } from "react";

import { PERK_CATEGORIES, type PerkCategory } from "@/domain/schemas/catalog";
import { type Person } from "@/domain/schemas/wallet";
import { Chip, ChipScroller } from "@/shared/components/chip";
import { type Option } from "@/shared/components/option";
import { PersonChips } from "@/shared/components/person-chips";
import { OptionSheet } from "@/shared/overlays/option-sheet";
import { CATEGORY_LABELS } from "@/shared/perks/perk-labels";
import { PURCHASE_CATEGORY_DETAILS } from "@/shared/perks/purchase-categories";

import { type CreditFilters } from "../model/credit-filters";

const CATEGORY_OPTIONS: readonly Option<PerkCategory | null>[] = [
  { value: null, label: "All", icon: "view-grid-outline" },
  ...PERK_CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_LABELS[value],
    icon: PURCHASE_CATEGORY_DETAILS[value].icon,
  })),
];

interface FilterChipsProps {
  readonly persons: readonly Person[];
  readonly filters: CreditFilters;
  readonly onChange: (changes: Partial<CreditFilters>) => void;
}

/** One line of filters. Categories move into a sheet when `persons` need the line. */
export function FilterChips({ persons, filters, onChange }: FilterChipsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (persons.length === 0) {
    return (
      <ChipScroller>
        {CATEGORY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === filters.category}
            onPress={() => onChange({ category: value })}
          />
        ))}
      </ChipScroller>
    );
  }
  const categoryLabel = filters.category && CATEGORY_LABELS[filters.category];
  return (
    <>
      <ChipScroller>
        <PersonChips
          persons={persons}
          personId={filters.personId}
          onChange={(personId) => onChange({ personId })}
        />
        <Chip
          role="button"
          label={categoryLabel ?? "Category"}
          accessibilityLabel={`Category, ${categoryLabel ?? "All"}`}
          isSelected={filters.category !== null}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipScroller>
      {isSheetOpen && (
        <OptionSheet
          title="Category"
          options={CATEGORY_OPTIONS}
          value={filters.category}
          onChange={(category) => onChange({ category })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
