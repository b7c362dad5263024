import { type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { useToday } from "@/core/store/hooks";
import { type PerkClaim } from "@/domain/claim-months";
import { formatMonthDay, formatShortDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { Icon } from "@/shared/components/icon";
import { ListRow } from "@/shared/components/list";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { PerkIcon } from "@/shared/perks/perk-icon";
import { useUndoClaim } from "@/shared/perks/use-undo-claim";

function UndoButton({ card, perk, claim }: PerkClaim): ReactElement {
  const date = formatShortDate(claim.claimedOn, useToday());
  const subject = `${formatMoney(claim.amount)} ${perk.terms.title}`;
  // Asks first: the row disappears, so a double tap would otherwise undo the next claim too.
  const { confirmUndo } = useUndoClaim({ card, perk, claim });
  return (
    <Touchable
      aria-label={`Undo ${subject}, ${card.label}, ${date}`}
      style={styles.button}
      onPress={confirmUndo}
    >
      <Icon name="undo-variant" color="primary" />
    </Touchable>
  );
}

export function ClaimRow({ item }: { readonly item: PerkClaim }): ReactElement {
  const { card, perk, claim } = item;
  return (
    <ListRow
      leading={<PerkIcon terms={perk.terms} />}
      title={perk.terms.title}
      subtitle={`${formatMonthDay(claim.claimedOn)} · ${card.label}${claim.isAutomatic ? " · automatic" : ""}`}
      trailing={
        <Row marginRight={-10}>
          <Text variant="money">{formatMoney(claim.amount)}</Text>
          <Row width="$target" justifyContent="center">
            {card.isEditable ? (
              <UndoButton {...item} />
            ) : (
              <Icon name="lock-outline" size={16} color="muted" />
            )}
          </Row>
        </Row>
      }
      onPress={() => openPerkSheet(perk.key)}
    />
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center" } });
