import { type ReactElement } from "react";
import { View } from "react-native";

import { isRecordable } from "@/domain/actions/payments";
import { type CardReturn } from "@/domain/card-ranking";
import { needsEnrollment } from "@/domain/held-cards";
import { formatMoney } from "@/domain/money";
import { CardFace } from "@/shared/cards/card-face";
import { Badge } from "@/shared/components/badge";
import { Banner } from "@/shared/components/banner";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { ActiveBonus } from "./active-bonus";
import { PayButton, type PayButtonProps } from "./pay-button";
import { describeReason, formatPercent, listDetails } from "../model/return-labels";

interface BestPickProps extends PayButtonProps {
  readonly highestTotalRow?: CardReturn;
  readonly elsewhereRow?: CardReturn;
  readonly hasMerchant: boolean;
  readonly onOpenReturn: (row: CardReturn) => void;
}

export function BestPick({
  row,
  highestTotalRow,
  elsewhereRow,
  hasMerchant,
  onOpenReturn,
  onPay,
}: BestPickProps): ReactElement {
  const { card, credit, bonus } = row;
  return (
    <Column gap={12} marginTop={10}>
      <View accessible role="summary">
        <CardFace faceColor={card.product.faceColor} overline="Best pick" title={card.label}>
          <Column gap={10} marginTop={-12}>
            <Column>
              <Row columnGap={6} alignItems="baseline" flexWrap="wrap">
                <Text variant="moneyHero">{formatMoney(row.value)}</Text>
                <Text flexGrow={1}>back</Text>
                <Text variant="label">{formatPercent(row.percentBack)}</Text>
              </Row>
              <Row columnGap={8} flexWrap="wrap" marginBottom={2}>
                <Text variant="label" flexShrink={1}>
                  {describeReason(row)}
                </Text>
                {credit && needsEnrollment(credit.perk) && (
                  <Badge tone="warning" icon="alert-outline" label="Enroll first" />
                )}
              </Row>
              {listDetails(row, hasMerchant).map((line) => (
                <Text key={line} variant="caption" color="text">
                  {line}
                </Text>
              ))}
            </Column>
            {bonus && <ActiveBonus bonus={bonus} color="text" />}
            {highestTotalRow && (
              <Badge
                tone="success"
                icon="trending-up"
                label={`${highestTotalRow.card.label} returns more in total: ${formatMoney(highestTotalRow.totalValue)}`}
              />
            )}
          </Column>
        </CardFace>
      </View>
      {isRecordable(row) && <PayButton row={row} onPay={onPay} />}
      {elsewhereRow && (
        <Banner
          tone="primary"
          icon="storefront-outline"
          title={`At any other store: ${elsewhereRow.card.label}`}
          description={`${formatMoney(elsewhereRow.value)} back · ${describeReason(elsewhereRow)}`}
          onPress={() => onOpenReturn(elsewhereRow)}
        />
      )}
    </Column>
  );
}
