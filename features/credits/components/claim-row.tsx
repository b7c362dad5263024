import { type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { useDispatch, useToday } from "@/core/store/hooks";
import { undoClaim } from "@/domain/actions/claims";
import { type PerkClaim } from "@/domain/claim-months";
import { formatDate, formatShortDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { Icon } from "@/shared/components/icon";
import { ListRow } from "@/shared/components/list";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { reportResult } from "@/shared/feedback/toast-store";
import { requestConfirmation } from "@/shared/overlays/confirmation";
import { PerkIcon } from "@/shared/perks/perk-icon";

function UndoButton({ card, perk, claim }: PerkClaim): ReactElement {
  const dispatch = useDispatch();
  const date = formatShortDate(claim.claimedOn, useToday());
  const subject = `${formatMoney(claim.amount)} ${perk.terms.title}`;
  // Asks first: the row disappears, so a double tap would otherwise undo the next claim too.
  const confirmUndo = (): void =>
    requestConfirmation({
      title: "Undo this claim?",
      message: `${subject} from ${date} will no longer count for ${card.label}.`,
      confirmLabel: "Undo claim",
      cancelLabel: "Keep it",
      isDestructive: true,
      onConfirm: () =>
        reportResult(
          dispatch(undoClaim, { userCardId: card.id, claimId: claim.id }),
          `Undid ${subject}`,
        ),
    });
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
      subtitle={`${formatDate(claim.claimedOn, "MMM d")} · ${card.label}${claim.isAutomatic ? " · automatic" : ""}`}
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
