import { type ReactElement } from "react";

import { type Person, type UserCard } from "@/domain/schemas/wallet";
import { IconButton } from "@/shared/components/button";
import { ListRow } from "@/shared/components/list";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { formatCardCount } from "../model/card-count-text";

interface PersonRowProps {
  readonly person: Person;
  readonly cards: readonly UserCard[];
  readonly onRename: () => void;
  readonly onDelete: () => void;
}

function Avatar({ person }: Pick<PersonRowProps, "person">): ReactElement {
  const [initial] = Array.from(person.name.toUpperCase());
  return (
    <Row
      aria-hidden
      width={40}
      height={40}
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={person.isPrimary ? "$primary" : "$primaryTint"}
    >
      <Text
        variant="heading"
        color={person.isPrimary ? "onPrimary" : "primary"}
        maxFontSizeMultiplier={1.3}
      >
        {initial}
      </Text>
    </Row>
  );
}

export function PersonRow({ person, cards, onRename, onDelete }: PersonRowProps): ReactElement {
  const cardCountText = cards.length > 0 ? formatCardCount(cards) : "No cards";
  return (
    <ListRow
      title={person.name}
      subtitle={person.isPrimary ? `Main cardholder · ${cardCountText}` : cardCountText}
      leading={<Avatar person={person} />}
      trailing={
        !person.isPrimary && (
          <IconButton icon="trash-can-outline" label={`Delete ${person.name}`} onPress={onDelete} />
        )
      }
      onPress={onRename}
    />
  );
}
