import { type ReactElement } from "react";

import { type CardEarnings } from "@/domain/card-ranking";
import { formatBonusSpend } from "@/shared/bonuses/bonus-progress";
import { CardThumbnail } from "@/shared/cards/card-face";
import { Badge } from "@/shared/components/badge";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useWidthClass } from "@/shared/layout/width-class";
import { EnrollmentNote } from "@/shared/perks/enrollment-note";

import { ActiveBonus } from "./active-bonus";

interface CardResultRowProps {
  readonly earnings: CardEarnings;
  /** Dollars or percent back. */
  readonly figure: string;
  readonly figureCaption: string;
  readonly reason: string;
  readonly details?: string;
  readonly isEnrollmentNeeded?: boolean;
  readonly isHighestTotal?: boolean;
  readonly onPress: () => void;
}

function formatSpokenLabel({ earnings: { card, bonus }, ...row }: CardResultRowProps): string {
  return [
    card.label,
    row.figure,
    row.figureCaption,
    row.reason,
    row.isEnrollmentNeeded && "Enroll first",
    row.isHighestTotal && "Highest total return",
    row.details,
    bonus && formatBonusSpend(bonus),
  ]
    .filter(Boolean)
    .join(", ");
}

export function CardResultRow(props: CardResultRowProps): ReactElement {
  const { figure, figureCaption, reason, details, isEnrollmentNeeded, isHighestTotal } = props;
  const { card, bonus } = props.earnings;
  const isStacked = useWidthClass() === "stacked";
  return (
    <Touchable aria-label={formatSpokenLabel(props)} onPress={props.onPress}>
      <Row gap={12} paddingHorizontal={14} paddingVertical={12} alignItems="flex-start">
        <Column marginTop={2}>
          <CardThumbnail faceColor={card.product.faceColor} />
        </Column>
        <Column flex={1} gap={6}>
          <Row columnGap={8} flexDirection={isStacked ? "column" : "row"} alignItems="flex-start">
            <Column flexGrow={1} flexShrink={1}>
              <Text variant="label">{card.label}</Text>
              <Text variant="caption">
                {reason}
                {isEnrollmentNeeded && <EnrollmentNote />}
              </Text>
            </Column>
            <Column alignItems={isStacked ? "flex-start" : "flex-end"}>
              <Text variant="money">{figure}</Text>
              <Text variant="footnote" lineHeight={18}>
                {figureCaption}
              </Text>
            </Column>
          </Row>
          {details ? (
            <Text variant="footnote" marginTop={-4}>
              {details}
            </Text>
          ) : null}
          {isHighestTotal && (
            <Row>
              <Badge tone="success" icon="trending-up" label="Highest total return" />
            </Row>
          )}
          {bonus && <ActiveBonus bonus={bonus} />}
        </Column>
      </Row>
    </Touchable>
  );
}
