import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { formatShortDate } from "@/domain/dates";
import { type HeldCard } from "@/domain/held-cards";
import { summarizeCard } from "@/domain/wallet-summary";
import { type CardForm } from "@/shared/card-form/use-card-form";
import { CardThumbnail } from "@/shared/cards/card-face";
import { ListRow } from "@/shared/components/list";
import { Column, Surface } from "@/shared/components/stack";
import { FormTextField } from "@/shared/forms/form-text-field";

interface ReplacedCardFieldsProps {
  readonly form: CardForm;
  readonly card: HeldCard;
}

/** The card that a product change closes, and the fee that it leaves in the net total. */
export function ReplacedCardFields({ form, card }: ReplacedCardFieldsProps): ReactElement {
  const today = useToday();
  const { fee, feeYear } = summarizeCard(card, today);
  return (
    <Surface>
      <ListRow
        leading={<CardThumbnail faceColor={card.product.faceColor} />}
        title={`Replaces ${card.label}`}
        subtitle="It closes and keeps its history."
      />
      {fee > 0 && (
        <Column paddingHorizontal={14} paddingBottom={14}>
          <FormTextField
            isMoney
            control={form.control}
            name="replacedCardFee"
            label="Its fee, after any refund"
            hint={`Counts in your net total through ${formatShortDate(feeYear.end, today)}.`}
          />
        </Column>
      )}
    </Surface>
  );
}
