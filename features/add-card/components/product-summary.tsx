import { useState, type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { formatMoney, type Cents } from "@/domain/money";
import { getYearlyCreditValue, listStandardPerks } from "@/domain/product-value";
import { type CatalogCard, type CatalogPerk } from "@/domain/schemas/catalog";
import { formatList, formatQuantity } from "@/domain/text";
import { CardFace } from "@/shared/cards/card-face";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { BenefitsSheet } from "./benefits-sheet";

/** Formats "4 credits and 2 benefits". Empty if both counts are 0. */
function describeContents(perkCount: number, benefitCount: number): string {
  const parts = [
    perkCount > 0 && formatQuantity(perkCount, "credit"),
    benefitCount > 0 && formatQuantity(benefitCount, "benefit"),
  ];
  return formatList(parts.filter((part) => part !== false));
}

interface CreditValueProps {
  readonly perks: readonly CatalogPerk[];
  /** Excludes certificates and multi-year perks. */
  readonly yearlyValue: Cents;
}

function CreditValue({ perks, yearlyValue }: CreditValueProps): ReactElement {
  const countText = formatQuantity(perks.length, "credit");
  if (perks.length === 0) {
    return <Text>No credits to track. Add it to see when it’s your best card to pay with.</Text>;
  }
  if (yearlyValue === 0) {
    return <Text variant="heading">{countText} to track</Text>;
  }
  const hasExcludedPerk = perks.some((perk) => perk.certificate || perk.period === "multiyear");
  return (
    <Column>
      <Text variant="caption" color="text">
        {countText} {hasExcludedPerk ? "worth over" : "worth"}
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
  const contents = describeContents(perks.length, product.ongoingBenefits?.length ?? 0);
  return (
    <Column gap={12}>
      <CardFace faceColor={product.faceColor} overline={product.issuer} title={product.name}>
        <CreditValue perks={perks} yearlyValue={getYearlyCreditValue(product, today)} />
      </CardFace>
      {contents !== "" && (
        <ListGroup>
          <MenuRow
            icon="ticket-confirmation-outline"
            label="What’s included"
            description={contents}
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
