import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";

import { useWallet } from "@/core/store/hooks";
import { type CardReturn } from "@/domain/card-ranking";
import { formatMoney } from "@/domain/money";
import { findBonus } from "@/domain/signup-bonuses";
import { BonusSummary } from "@/shared/bonuses/bonus-summary";
import { CardFace } from "@/shared/cards/card-face";
import { Badge } from "@/shared/components/badge";
import { Button } from "@/shared/components/button";
import { ListGroup, ListRow } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { PerkIcon } from "@/shared/perks/perk-icon";

interface PaymentReceiptProps {
  /** As it was ranked before the payment. */
  readonly row: CardReturn;
  readonly onDone: () => void;
}

/** Replaces the results after a payment, which would otherwise reorder under the user's finger. */
export function PaymentReceipt({ row, onDone }: PaymentReceiptProps): ReactElement {
  const { card, credit, creditValue } = row;
  const navigation = useNavigation();
  const currentBonus = findBonus(useWallet(), card.id);
  useEffect(() => navigation.addListener("blur", onDone), [navigation, onDone]);
  return (
    <Column gap={12} marginTop={10}>
      <CardFace faceColor={card.product.faceColor} overline="Paid with" title={card.label}>
        <Row columnGap={6} alignItems="baseline" flexWrap="wrap">
          <Text variant="moneyHero">{formatMoney(row.totalValue)}</Text>
          <Text>back in total</Text>
        </Row>
      </CardFace>
      <ListGroup>
        {credit && (
          <ListRow
            leading={<PerkIcon terms={credit.perk.terms} />}
            title={credit.perk.terms.title}
            subtitle={`${formatMoney(credit.remaining - creditValue)} left`}
            trailing={<Badge tone="success" icon="check" label={formatMoney(creditValue)} />}
          />
        )}
        {row.bonus && currentBonus && <BonusSummary card={card} bonus={currentBonus} />}
      </ListGroup>
      <Button label="New purchase" variant="secondary" onPress={onDone} />
    </Column>
  );
}
