import { useState, type ReactElement } from "react";

import { useWallet } from "@/core/store/hooks";
import { checkOwner } from "@/domain/actions/cards";
import { isPremium } from "@/domain/free-tier";
import { listOwnedCards } from "@/domain/held-cards";
import { FREE_CARD_COUNT } from "@/domain/limits";
import { type Person } from "@/domain/schemas/wallet";
import { formatQuantity } from "@/domain/text";
import { getPrimaryPerson } from "@/domain/wallet";
import { Button } from "@/shared/components/button";
import { OptionList } from "@/shared/components/option-list";
import { Text } from "@/shared/components/text";
import { FieldFrame } from "@/shared/forms/field-frame";
import { Sheet } from "@/shared/overlays/sheet";

import { formatCardCount } from "../model/card-count-text";

const FREE_PLAN_HINT = `The free plan covers your ${FREE_CARD_COUNT} oldest cards, moved ones included. The rest will be read-only.`;

interface MoveCardsSheetProps {
  readonly person: Person;
  readonly onMove: (newOwnerId: string) => void;
  readonly onClose: () => void;
}

export function MoveCardsSheet({ person, onMove, onClose }: MoveCardsSheetProps): ReactElement {
  const wallet = useWallet();
  const [newOwnerId, setNewOwnerId] = useState(getPrimaryPerson(wallet).id);
  const cards = listOwnedCards(wallet, person.id);
  const options = wallet.persons
    .filter(({ id }) => id !== person.id && !checkOwner(wallet, id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Sheet
      title="Move their cards first"
      footer={
        <Button
          label={`Move ${formatQuantity(cards.length, "card")}`}
          onPress={() => onMove(newOwnerId)}
        />
      }
      onClose={onClose}
    >
      <Text color="muted">
        {person.name} has {formatCardCount(cards)} and can’t be deleted yet. A moved card keeps its
        claims and history.
      </Text>
      <FieldFrame label="Move to" hint={isPremium(wallet) ? undefined : FREE_PLAN_HINT}>
        <OptionList options={options} value={newOwnerId} onChange={setNewOwnerId} />
      </FieldFrame>
    </Sheet>
  );
}
