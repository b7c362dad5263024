import { type ReactElement } from "react";
import { View } from "react-native";

import { useToday } from "@/core/store/hooks";
import { listCurrentRates } from "@/domain/earn-rates";
import { type HeldCard } from "@/domain/held-cards";
import { ListGroup, SectionHeader } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { formatMultiplier, formatPointValue } from "./rate-labels";
import { listRateLines } from "./rate-lines";
import { RateSelectionRow } from "./rate-selection-row";
import { useCardCurrency } from "./use-card-currency";

/** Of the `money` text variant, in points. */
const CHARACTER_WIDTH = 9;

/** Aligns the titles with the label of the picker's row. */
const MIN_MULTIPLIER_LENGTH = 3;

/** What `card` earns today, with the picker for its chosen or rotating rate. */
export function EarnRatesSection({ card }: { readonly card: HeldCard }): ReactElement | null {
  const today = useToday();
  const currency = useCardCurrency(card);
  const lines = listRateLines(listCurrentRates(card, today), today);
  const { selectableRate } = card.product;
  if (lines.length === 0) {
    return null;
  }
  const multiplierLengths = lines.map(
    ({ multiplier }) => formatMultiplier(multiplier, currency.unit).length,
  );
  const multiplierWidth = Math.max(MIN_MULTIPLIER_LENGTH, ...multiplierLengths) * CHARACTER_WIDTH;
  return (
    <Column>
      <SectionHeader title="What it earns">
        <Text variant="caption">
          {currency.unit === "cash" ? currency.name : formatPointValue(currency)}
        </Text>
      </SectionHeader>
      <ListGroup>
        <Column gap={10} padding={14}>
          {lines.map(({ key, multiplier, title, conditions }) => (
            <View key={key} accessible>
              <Row gap={7} alignItems="flex-start">
                <Text variant="money" color="primary" lineHeight={21} minWidth={multiplierWidth}>
                  {formatMultiplier(multiplier, currency.unit)}
                </Text>
                <Column flex={1}>
                  <Text>{title}</Text>
                  {conditions !== "" && <Text variant="footnote">{conditions}</Text>}
                </Column>
              </Row>
            </View>
          ))}
        </Column>
        {selectableRate && card.isEditable && (
          <RateSelectionRow card={card} rate={selectableRate} />
        )}
      </ListGroup>
    </Column>
  );
}
