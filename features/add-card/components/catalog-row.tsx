import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { type LocalDate } from "@/domain/dates";
import { getListedFee } from "@/domain/fees";
import { formatMoney } from "@/domain/money";
import { getYearlyCreditValue, listStandardPerks } from "@/domain/product-value";
import { type CatalogCard } from "@/domain/schemas/catalog";
import { formatQuantity } from "@/domain/text";
import { CardThumbnail } from "@/shared/cards/card-face";
import { Badge } from "@/shared/components/badge";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { joinPhrases } from "@/shared/layout/phrases";
import { useWidthClass } from "@/shared/layout/width-class";

function describeProduct(product: CatalogCard, today: LocalDate): string {
  const fee = getListedFee(product, today);
  const perkCount = listStandardPerks(product, today).length;
  return joinPhrases(
    fee > 0 ? `${formatMoney(fee)} fee` : "No annual fee",
    perkCount > 0 && formatQuantity(perkCount, "credit"),
  );
}

interface CatalogRowProps {
  readonly product: CatalogCard;
  readonly isHeld: boolean;
  readonly onPress: () => void;
}

export function CatalogRow({ product, isHeld, onPress }: CatalogRowProps): ReactElement {
  const today = useToday();
  const isStacked = useWidthClass() === "stacked";
  const description = describeProduct(product, today);
  const yearlyValue = getYearlyCreditValue(product, today);
  const spokenParts = [
    product.name,
    product.issuer,
    description,
    yearlyValue > 0 && `${formatMoney(yearlyValue)} a year`,
    isHeld && "in wallet",
  ];
  return (
    <Touchable aria-label={spokenParts.filter(Boolean).join(", ")} onPress={onPress}>
      <Row minHeight={62} gap={12} paddingHorizontal={14} paddingVertical={10}>
        <CardThumbnail faceColor={product.faceColor} />
        <Row flex={1} columnGap={8} rowGap={4} flexWrap="wrap">
          <Column flexGrow={1} flexShrink={1} flexBasis={isStacked ? "100%" : 0}>
            <Text variant="label">{product.name}</Text>
            <Text variant="caption">{description}</Text>
          </Column>
          {isHeld && <Badge label="In wallet" tone="primary" />}
          {!isHeld && yearlyValue > 0 && (
            <Column alignItems={isStacked ? "flex-start" : "flex-end"}>
              <Text variant="money" color="success">
                {formatMoney(yearlyValue)}
              </Text>
              <Text variant="footnote">a year</Text>
            </Column>
          )}
        </Row>
      </Row>
    </Touchable>
  );
}
