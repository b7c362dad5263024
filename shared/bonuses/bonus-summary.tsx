import { type ReactElement } from "react";

import { type ColorName } from "@/config/design-tokens";
import { useToday } from "@/core/store/hooks";
import { formatShortDate, type LocalDate } from "@/domain/dates";
import { type HeldCard } from "@/domain/held-cards";
import { formatCount, formatMoney } from "@/domain/money";
import { type SignupBonus } from "@/domain/schemas/wallet";
import {
  getBonusStatus,
  getBonusValue,
  getRemainingSpend,
  getWeeklySpend,
  type BonusStatus,
} from "@/domain/signup-bonuses";
import { Badge } from "@/shared/components/badge";
import { Column, Row } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";
import { useCardCurrency } from "@/shared/earn-rates/use-card-currency";
import { DeadlineBadge } from "@/shared/perks/deadline-badge";

import { BonusProgress } from "./bonus-progress";

const BAR_COLORS: Record<BonusStatus, ColorName> = {
  active: "bonus",
  met: "success",
  expired: "muted",
};

function describeProgress(bonus: SignupBonus, today: LocalDate): { lead: string; rest: string } {
  const status = getBonusStatus(bonus, today);
  const remaining = formatMoney(getRemainingSpend(bonus));
  if (status === "met") {
    return { lead: "Spending done.", rest: "Look for the bonus on your next statements." };
  }
  if (status === "expired") {
    return { lead: `${remaining} short`, rest: "when the deadline passed." };
  }
  const weeklySpend = getWeeklySpend(bonus, today);
  return weeklySpend === undefined
    ? { lead: `${remaining} to go`, rest: "in this last week." }
    : { lead: `${formatMoney(weeklySpend)} a week`, rest: `covers the ${remaining} to go.` };
}

interface BonusSummaryProps {
  readonly card: HeldCard;
  readonly bonus: SignupBonus;
}

export function BonusSummary({ card, bonus }: BonusSummaryProps): ReactElement {
  const today = useToday();
  const { unit, centsPerPoint } = useCardCurrency(card);
  const status = getBonusStatus(bonus, today);
  const value = formatMoney(getBonusValue(bonus, centsPerPoint));
  const { lead, rest } = describeProgress(bonus, today);
  return (
    <Column gap={10} padding={14}>
      <Row columnGap={8} rowGap={4} flexWrap="wrap" justifyContent="space-between">
        <Column flexShrink={1}>
          <Text variant="moneyMedium">
            {unit === "cash" ? value : formatCount(bonus.bonusPoints)}
          </Text>
          <Text variant="caption">
            {unit === "cash" ? "cash bonus" : `bonus ${unit}, worth ${value}`}
          </Text>
        </Column>
        {status === "active" && <DeadlineBadge deadline={bonus.deadline} />}
        {status === "met" && <Badge tone="success" icon="check" label="Target met" />}
        {status === "expired" && <Badge tone="neutral" label="Expired" />}
      </Row>
      <BonusProgress
        bonus={bonus}
        barColor={BAR_COLORS[status]}
        deadlineLabel={`Deadline ${formatShortDate(bonus.deadline, today)}`}
      />
      <Text variant="caption">
        <Span font="semibold" color="text">
          {lead}
        </Span>{" "}
        {rest}
      </Text>
    </Column>
  );
}
