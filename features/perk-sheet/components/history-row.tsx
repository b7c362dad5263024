import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useDispatch, useToday } from "@/core/store/hooks";
import { undoClaim } from "@/domain/actions/claims";
import { formatShortDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { type Claim } from "@/domain/schemas/wallet";
import { Badge } from "@/shared/components/badge";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { reportResult } from "@/shared/feedback/toast-store";
import { requestConfirmation } from "@/shared/overlays/confirmation";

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
export const UndoableHistoryRow = memo(function UndoableHistoryRow({
  claim,
}: HistoryRowProps): ReactElement {
  const dispatch = useDispatch();
  const today = useToday();
  const dateText = formatShortDate(claim.claimedOn, today);
  const claimText = `${formatMoney(claim.amount)} claimed ${dateText}`;

  function applyUndo(): void {
    const result = dispatch(undoClaim, { userCardId: claim.userCardId, claimId: claim.id });
    reportResult(result, `${formatMoney(claim.amount)} claim undone`);
  }

  function confirmUndo(): void {
    requestConfirmation({
      title: "Undo this claim?",
      message: `The ${claimText} will no longer count.`,
      confirmLabel: "Undo claim",
      cancelLabel: "Keep it",
      isDestructive: true,
      onConfirm: applyUndo,
    });
  }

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
});

const styles = StyleSheet.create({ undoAction: { flexDirection: "row" } });
