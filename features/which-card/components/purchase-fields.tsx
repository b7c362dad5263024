import { memo, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { LIMITS } from "@/domain/limits";
import { PURCHASE_CATEGORIES, type PurchaseCategory } from "@/domain/schemas/catalog";
import { Chip, ChipScroller } from "@/shared/components/chip";
import { Column, Row } from "@/shared/components/stack";
import { SearchField, TextField } from "@/shared/forms/text-field";
import { useWidthClass } from "@/shared/layout/width-class";
import { PURCHASE_CATEGORY_DETAILS } from "@/shared/perks/purchase-categories";

import { type PurchaseForm } from "../hooks/use-purchase-form";

/** A longer amount takes its own line; beside the store it would scroll its first digits away. */
const MAX_INLINE_AMOUNT_LENGTH = { narrow: 6, regular: 7 };

interface CategoryChipsProps {
  readonly category: PurchaseCategory;
  readonly onChange: (category: PurchaseCategory) => void;
}

/** The category selected at mount comes first, so that a new `key` brings the selection into view. */
const CategoryChips = memo(function CategoryChips({
  category,
  onChange,
}: CategoryChipsProps): ReactElement {
  const [categories] = useState(() => [...new Set([category, ...PURCHASE_CATEGORIES])]);
  return (
    <ChipScroller>
      {categories.map((name) => (
        <Chip
          key={name}
          {...PURCHASE_CATEGORY_DETAILS[name]}
          isSelected={name === category}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipScroller>
  );
});

export function PurchaseFields({ form }: { readonly form: PurchaseForm }): ReactElement {
  const widthClass = useWidthClass();
  const isStacked =
    widthClass === "stacked" || form.draft.amountText.length > MAX_INLINE_AMOUNT_LENGTH[widthClass];
  const minFieldWidth = isStacked ? "100%" : 0;
  return (
    <Column gap={8}>
      <Row gap={8} flexWrap="wrap" alignItems="flex-start">
        <Column flex={2} minWidth={minFieldWidth}>
          <TextField
            isMoney
            isLabelHidden
            label="Amount"
            placeholder="0"
            value={form.draft.amountText}
            error={form.amountError}
            onChangeText={form.setAmountText}
          />
        </Column>
        <Column flex={3} minWidth={minFieldWidth}>
          <SearchField
            label="Store (optional)"
            icon={widthClass === "narrow" ? undefined : "storefront-outline"}
            autoCapitalize="words"
            returnKeyType="done"
            maxLength={LIMITS.nameLength}
            value={form.draft.merchantText}
            onChangeText={form.setMerchantText}
          />
        </Column>
      </Row>
      {form.suggestions.length > 0 && (
        <ChipScroller>
          {form.suggestions.map((merchant) => (
            <Chip
              key={merchant.key}
              role="button"
              trailingIcon="arrow-top-left"
              label={merchant.name}
              onPress={() => {
                form.selectMerchant(merchant);
                Keyboard.dismiss();
              }}
            />
          ))}
        </ChipScroller>
      )}
      <CategoryChips
        key={form.merchant?.key}
        category={form.purchase.category}
        onChange={form.selectCategory}
      />
    </Column>
  );
}
