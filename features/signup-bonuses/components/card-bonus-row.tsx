import { type ReactElement } from "react";

import { BonusSummary } from "@/shared/bonuses/bonus-summary";
import { CardThumbnail } from "@/shared/cards/card-face";
import { Icon, type IconName } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";

import { type CardBonus } from "../hooks/use-bonus-sections";

interface CardBonusRowProps extends CardBonus {
  readonly onPress: () => void;
}

function getRowAction({ card, bonus }: CardBonus): { verb: string; icon: IconName } {
  if (card.isReadOnly) {
    return { verb: "Unlock", icon: "lock-outline" };
  }
  return bonus ? { verb: "Edit", icon: "pencil-outline" } : { verb: "Add", icon: "plus" };
}

export function CardBonusRow({ card, bonus, onPress }: CardBonusRowProps): ReactElement {
  const { verb, icon } = getRowAction({ card, bonus });
  return (
    <>
      <Touchable aria-label={`${verb} bonus, ${card.label}`} onPress={onPress}>
        <Row gap={12} paddingHorizontal={14} paddingVertical={12}>
          <CardThumbnail faceColor={card.product.faceColor} />
          <Text variant="label" flex={1}>
            {card.label}
          </Text>
          <Icon name={icon} size={22} color="primary" />
        </Row>
      </Touchable>
      {bonus && (
        <Column marginTop={-10}>
          <BonusSummary card={card} bonus={bonus} />
        </Column>
      )}
    </>
  );
}
