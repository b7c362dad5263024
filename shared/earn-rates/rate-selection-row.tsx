import { useState, type ReactElement } from "react";

import { useDispatch, useToday } from "@/core/store/hooks";
import { selectRateCategories } from "@/domain/actions/rate-selection";
import { formatShortDate } from "@/domain/dates";
import { listSelectedCategories } from "@/domain/earn-rates";
import { type HeldCard } from "@/domain/held-cards";
import { getCalendarWindow } from "@/domain/periods";
import { type CatalogCard, type PurchaseCategory } from "@/domain/schemas/catalog";
import { Chip } from "@/shared/components/chip";
import { MenuRow } from "@/shared/components/list";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { FieldFrame } from "@/shared/forms/field-frame";
import { FormSheet } from "@/shared/forms/form-sheet";
import { PURCHASE_CATEGORY_DETAILS } from "@/shared/perks/purchase-categories";

import { formatMultiplier } from "./rate-labels";
import { useCardCurrency } from "./use-card-currency";

interface RateSelectionRowProps {
  readonly card: HeldCard;
  readonly rate: NonNullable<CatalogCard["selectableRate"]>;
}

interface RateSelectionSheetProps extends RateSelectionRowProps {
  readonly title: string;
  readonly onClose: () => void;
}

function RateSelectionSheet({ card, rate, title, onClose }: RateSelectionSheetProps): ReactElement {
  const dispatch = useDispatch();
  const today = useToday();
  const savedCategories = listSelectedCategories(card, today);
  const [categories, setCategories] = useState(savedCategories);
  const [error, setError] = useState<string>();
  const isSingleChoice = rate.maxSelectionCount === 1;

  function toggleCategory(toggled: PurchaseCategory): void {
    setError(undefined);
    if (categories.includes(toggled)) {
      setCategories(categories.filter((category) => category !== toggled));
    } else {
      setCategories(isSingleChoice ? [toggled] : [...categories, toggled]);
    }
  }

  function saveSelection(): void {
    const result = dispatch(selectRateCategories, { userCardId: card.id, categories });
    if (result.ok) {
      onClose();
    } else {
      setError(result.error.message);
    }
  }

  return (
    <FormSheet
      title={title}
      subtitle={card.label}
      submitLabel="Save"
      isDirty={categories.join() !== savedCategories.join()}
      onSubmit={saveSelection}
      onClose={onClose}
    >
      <Text color="muted">
        {rate.kind === "rotating"
          ? `Match what ${card.product.issuer} announced for this quarter. Your picks last through ${formatShortDate(getCalendarWindow("quarterly", today).end, today)}.`
          : `Match what earns this rate on your ${card.product.issuer} account.`}
      </Text>
      <FieldFrame
        label={isSingleChoice ? "Pick one" : `Pick up to ${rate.maxSelectionCount}`}
        hint={rate.note}
        error={error}
      >
        <Row columnGap={8} rowGap={2} flexWrap="wrap">
          {rate.categories.map((category) => (
            <Chip
              key={category}
              {...PURCHASE_CATEGORY_DETAILS[category]}
              role="checkbox"
              isSelected={categories.includes(category)}
              onPress={() => toggleCategory(category)}
            />
          ))}
        </Row>
      </FieldFrame>
    </FormSheet>
  );
}

/** Opens the picker for a chosen or rotating rate. */
export function RateSelectionRow({ card, rate }: RateSelectionRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hasSelection = listSelectedCategories(card, useToday()).length > 0;
  const multiplier = formatMultiplier(rate.multiplier, useCardCurrency(card).unit);
  const subject = `${multiplier} ${rate.maxSelectionCount === 1 ? "category" : "categories"}`;
  const isRotating = rate.kind === "rotating";
  const title = `${isRotating ? "Rotating" : "Your"} ${subject}`;
  return (
    <>
      <MenuRow
        icon={isRotating ? "autorenew" : "tune-variant"}
        label={title}
        value={hasSelection ? "Change" : "Pick"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RateSelectionSheet
          card={card}
          rate={rate}
          title={title}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
