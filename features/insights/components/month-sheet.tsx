import { useMemo, type ReactElement } from "react";

import { type CreditsView } from "@/core/navigation/routes";
import { useToday } from "@/core/store/hooks";
import { formatDate, formatMonthName, isInWindow } from "@/domain/dates";
import { type HeldCard } from "@/domain/held-cards";
import {
  listCapturedCredits,
  listCategoryShares,
  sumCaptured,
  type CapturedCredit,
  type CapturedMonth,
} from "@/domain/insights";
import { formatMoney } from "@/domain/money";
import { formatQuantity } from "@/domain/text";
import { serializePerkKey } from "@/domain/wallet";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { IconTile } from "@/shared/components/icon";
import { ListGroup, ListRow } from "@/shared/components/list";
import { Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Sheet } from "@/shared/overlays/sheet";
import { PerkIcon } from "@/shared/perks/perk-icon";

import { CategoryBreakdown } from "./category-breakdown";

/** A sheet is not virtualised, so the credits past this count share one row. */
const MAX_ROW_COUNT = 40;

function CreditList({ credits }: { readonly credits: readonly CapturedCredit[] }): ReactElement {
  const smallerCredits = credits.slice(MAX_ROW_COUNT);
  return (
    <ListGroup>
      {credits.slice(0, MAX_ROW_COUNT).map(({ card, perk, captured }) => (
        <ListRow
          key={serializePerkKey(perk.key)}
          leading={<PerkIcon terms={perk.terms} />}
          title={perk.terms.title}
          subtitle={card.label}
          trailing={<Text variant="money">{formatMoney(captured)}</Text>}
        />
      ))}
      {smallerCredits.length > 0 && (
        <ListRow
          leading={<IconTile name="dots-horizontal" />}
          title={formatQuantity(smallerCredits.length, "more credit")}
          trailing={<Text variant="money">{formatMoney(sumCaptured(smallerCredits))}</Text>}
        />
      )}
    </ListGroup>
  );
}

interface MonthSheetProps {
  readonly month: CapturedMonth;
  readonly cards: readonly HeldCard[];
  readonly onOpenCredits: (view: CreditsView) => void;
  readonly onClose: () => void;
}

/** The categories and credits that make up one bar of the chart. */
export function MonthSheet({
  month,
  cards,
  onOpenCredits,
  onClose,
}: MonthSheetProps): ReactElement {
  const isCurrentMonth = isInWindow(useToday(), month);
  const credits = useMemo(() => listCapturedCredits(cards, month), [cards, month]);
  const title = formatDate(month.start, "MMMM yyyy");
  if (credits.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState
          icon="calendar-blank-outline"
          title={`No claims in ${formatMonthName(month.start)}`}
          description="A credit counts toward the month you used it in, even if you log it later."
        >
          <Button
            label={isCurrentMonth ? "See open credits" : "See missed credits"}
            onPress={() => onOpenCredits(isCurrentMonth ? "open" : "missed")}
          />
        </EmptyState>
      </Sheet>
    );
  }
  const subtitle = `${formatQuantity(credits.length, "credit")} claimed${isCurrentMonth ? " so far" : ""}`;
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Surface gap={8} padding={14}>
        <Text variant="moneyLarge">{formatMoney(month.captured)}</Text>
        <CategoryBreakdown shares={listCategoryShares(credits)} />
      </Surface>
      <CreditList credits={credits} />
    </Sheet>
  );
}
