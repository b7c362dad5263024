import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useToday } from "@/core/store/hooks";
import { type PerkClaim } from "@/domain/claim-months";
import { formatShortDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { type Claim } from "@/domain/schemas/wallet";
import { Badge } from "@/shared/components/badge";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { useUndoClaim } from "@/shared/perks/use-undo-claim";

interface HistoryRowProps {
  readonly claim: Claim;
}

function ClaimDetails({ claim }: HistoryRowProps): ReactElement {
  const today = useToday();
  const color = claim.undone ? "muted" : "text";
  return (
    <Row minHeight={50} columnGap={12} paddingHorizontal={14} paddingVertical={10}>
      <Row flex={1} columnGap={8} flexWrap="wrap">
        <Text color={color} flexShrink={1}>
          {formatShortDate(claim.claimedOn, today)}
        </Text>
        {claim.undone && <Badge tone="neutral" label="Undone" />}
        {claim.isAutomatic && !claim.undone && <Badge tone="primary" label="Automatic" />}
      </Row>
      <Text
        variant="money"
        color={color}
        textDecorationLine={claim.undone ? "line-through" : "none"}
      >
        {formatMoney(claim.amount)}
      </Text>
    </Row>
  );
}

export function HistoryRow({ claim }: HistoryRowProps): ReactElement {
  return (
    <View accessible>
      <ClaimDetails claim={claim} />
    </View>
  );
}

/** A swipe reveals Undo. A tap, which is easier to make by accident, asks first. */
export function UndoableHistoryRow({ card, perk, claim }: PerkClaim): ReactElement {
  const { applyUndo, confirmUndo } = useUndoClaim({ card, perk, claim });
  const today = useToday();
  const dateText = formatShortDate(claim.claimedOn, today);
  const claimText = `${formatMoney(claim.amount)} claimed ${dateText}`;

  const renderUndoAction = (): ReactElement => (
    <Touchable aria-hidden tabIndex={-1} style={styles.undoAction} onPress={applyUndo}>
      <Column
        alignItems="center"
        justifyContent="center"
        paddingHorizontal={20}
        backgroundColor="$danger"
      >
        <Text variant="label" color="onPrimary">
          Undo
        </Text>
        <Text variant="footnote" color="onPrimary">
          {dateText}
        </Text>
      </Column>
    </Touchable>
  );

  return (
    <Swipeable overshootRight={false} renderRightActions={renderUndoAction}>
      <Column backgroundColor="$surface">
        <Touchable aria-label={`Undo ${claimText}`} onPress={confirmUndo}>
          <ClaimDetails claim={claim} />
        </Touchable>
      </Column>
    </Swipeable>
  );
}

const styles = StyleSheet.create({ undoAction: { flexDirection: "row" } });
