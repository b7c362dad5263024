import { type ReactElement } from "react";

import { type HeldCard } from "@/domain/held-cards";
import { type Person } from "@/domain/schemas/wallet";
import { IconButton } from "@/shared/components/button";
import { ListRow } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { CardStrip } from "./card-strip";
import { formatCardCount } from "../model/card-count-text";

/** The row's padding, the avatar and the gap after it. */
const NAME_OFFSET = 66;

interface PersonRowProps {
  readonly person: Person;
  readonly cards: readonly HeldCard[];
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
  const openCards = cards.filter(({ closedOn }) => !closedOn);
  return (
    <Column>
      <ListRow
        title={person.name}
        subtitle={person.isPrimary ? `Main cardholder · ${cardCountText}` : cardCountText}
        leading={<Avatar person={person} />}
        trailing={
          !person.isPrimary && (
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${person.name}`}
              onPress={onDelete}
            />
          )
        }
        onPress={onRename}
      />
      {openCards.length > 0 && (
        <Column paddingLeft={NAME_OFFSET} paddingRight={14} paddingBottom={14}>
          <CardStrip cards={openCards} />
        </Column>
      )}
    </Column>
  );
}
