import { type ReactElement } from "react";

import { type ColorName } from "@/config/design-tokens";
import { formatMoney } from "@/domain/money";
import { type SignupBonus } from "@/domain/schemas/wallet";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

interface BonusProgressProps {
  readonly bonus: SignupBonus;
  readonly deadlineLabel: string;
  readonly barColor?: ColorName;
  readonly textColor?: ColorName;
}

export function formatBonusSpend({ spentSoFar, spendTarget }: SignupBonus): string {
  return `${formatMoney(spentSoFar)} of ${formatMoney(spendTarget)} spent`;
}

export function BonusProgress({
  bonus,
  deadlineLabel,
  barColor = "bonus",
  textColor = "muted",
}: BonusProgressProps): ReactElement {
  return (
    <Column gap={5}>
      <ProgressBar value={bonus.spentSoFar} max={bonus.spendTarget} color={barColor} />
      <Row columnGap={8} flexWrap="wrap" justifyContent="space-between">
        <Text variant="footnote" color={textColor} flexShrink={1}>
          {formatBonusSpend(bonus)}
        </Text>
        <Text variant="footnote" color={textColor} flexShrink={1}>
          {deadlineLabel}
        </Text>
      </Row>
    </Column>
  );
}
