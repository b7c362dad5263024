import { type ReactElement } from "react";

import { type HeldCard } from "@/domain/held-cards";
import { CardThumbnail } from "@/shared/cards/card-face";
import { Column, Row } from "@/shared/components/stack";

const MAX_THUMBNAIL_COUNT = 10;

/** Separates a thumbnail from the one that it overlaps. */
const OUTLINE_WIDTH = 2;

/** A row of thumbnails, which overlap when they exceed its width. */
export function CardStrip({ cards }: { readonly cards: readonly HeldCard[] }): ReactElement {
  const shownCards = cards.slice(0, MAX_THUMBNAIL_COUNT);
  return (
    <Row aria-hidden gap={OUTLINE_WIDTH} margin={-OUTLINE_WIDTH}>
      {shownCards.map((card) => (
        <Column key={card.id} minWidth={0} flexShrink={card === shownCards.at(-1) ? 0 : 1}>
          <Column
            alignSelf="flex-start"
            padding={OUTLINE_WIDTH}
            borderRadius={8}
            backgroundColor="$surface"
          >
            <CardThumbnail faceColor={card.product.faceColor} />
          </Column>
        </Column>
      ))}
    </Row>
  );
}
