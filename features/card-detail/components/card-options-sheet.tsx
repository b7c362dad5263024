import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { listCatchUpPeriods } from "@/domain/catch-up";
import { type HeldCard } from "@/domain/held-cards";
import { CardThumbnail } from "@/shared/cards/card-face";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { useSendMail } from "@/shared/mail/use-send-mail";
import { Sheet } from "@/shared/overlays/sheet";

import { useCardActions } from "../hooks/use-card-actions";

interface CardOptionsSheetProps {
  readonly card: HeldCard;
  readonly onClose: () => void;
}

export function CardOptionsSheet({ card, onClose }: CardOptionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const sendMail = useSendMail();
  const actions = useCardActions(card);
  const hasCatchUpPeriods = listCatchUpPeriods(card, useToday()).length > 0;
  const { id: userCardId, product, isEditable } = card;
  const closeSheetBefore = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet
      title="Card options"
      subtitle={card.label}
      leading={<CardThumbnail faceColor={product.faceColor} />}
      onClose={onClose}
    >
      <ListGroup>
        {isEditable && (
          <MenuRow
            icon="pencil-outline"
            label="Edit card"
            description="Fee, anniversary and more"
            onPress={closeSheetBefore(() => navigation.navigate("EditCard", { userCardId }))}
          />
        )}
        {isEditable && hasCatchUpPeriods && (
          <MenuRow
            icon="calendar-check-outline"
            label="Catch up on credits"
            description="Add what you used earlier this fee year"
            onPress={closeSheetBefore(() => navigation.navigate("CatchUp", { userCardId }))}
          />
        )}
        {isEditable && (
          <MenuRow
            icon="swap-horizontal"
            label="Change product"
            description="After an upgrade or downgrade"
            onPress={closeSheetBefore(actions.startProductChange)}
          />
        )}
        {card.closedOn ? (
          <MenuRow
            icon="restore"
            label="Reopen card"
            onPress={closeSheetBefore(actions.requestReopen)}
          />
        ) : (
          <MenuRow
            icon="archive-outline"
            label="Close card"
            description="Stop tracking, keep history"
            onPress={closeSheetBefore(actions.confirmClose)}
          />
        )}
      </ListGroup>
      <ListGroup>
        {!product.isCustom && (
          <MenuRow
            icon="flag-outline"
            label="Report wrong details"
            onPress={closeSheetBefore(() =>
              sendMail(`Wrong details: ${product.issuer} ${product.name}`),
            )}
          />
        )}
        <MenuRow
          isDestructive
          icon="trash-can-outline"
          label="Delete card"
          onPress={closeSheetBefore(actions.confirmDelete)}
        />
      </ListGroup>
    </Sheet>
  );
}
