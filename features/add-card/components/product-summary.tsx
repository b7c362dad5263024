import { useState, type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { formatMoney, type Cents } from "@/domain/money";
import { getYearlyCreditValue, listStandardPerks } from "@/domain/product-value";
import { type CatalogCard } from "@/domain/schemas/catalog";
import { formatList, formatQuantity } from "@/domain/text";
import { CardFace } from "@/shared/cards/card-face";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { BenefitsSheet } from "./benefits-sheet";

const MAX_TITLE_COUNT = 2;

interface CreditValueProps {
  readonly perkCount: number;
  readonly yearlyValue: Cents;
}

function CreditValue({ perkCount, yearlyValue }: CreditValueProps): ReactElement {
  if (perkCount === 0) {
    return <Text>No credits to track. Add it to see when it’s your best card to pay with.</Text>;
  }
  if (yearlyValue === 0) {
    return <Text variant="heading">{formatQuantity(perkCount, "credit")} to track</Text>;
  }
  return (
    <Column>
      <Text variant="caption" color="$text">
        {formatQuantity(perkCount, "credit")} worth
      </Text>
      <Row columnGap={8} alignItems="baseline" flexWrap="wrap">
        <Text variant="moneyLarge">{formatMoney(yearlyValue)}</Text>
        <Text flexShrink={1}>a year</Text>
      </Row>
    </Column>
  );
}

/** The face of a catalogue card and what it comes with. */
export function ProductSummary({ product }: { readonly product: CatalogCard }): ReactElement {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const perks = listStandardPerks(product, today);
  const titles = [...perks.map(({ title }) => title), ...(product.ongoingBenefits ?? [])];
  return (
    <Column gap={12}>
      <CardFace faceColor={product.faceColor} overline={product.issuer} title={product.name}>
        <CreditValue perkCount={perks.length} yearlyValue={getYearlyCreditValue(product, today)} />
      </CardFace>
      {titles.length > 0 && (
        <ListGroup>
          <MenuRow
            icon="ticket-confirmation-outline"
            label="What’s included"
            description={formatList(titles, MAX_TITLE_COUNT)}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListGroup>
      )}
      {isSheetOpen && (
        <BenefitsSheet product={product} perks={perks} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}
