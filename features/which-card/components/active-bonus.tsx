import { memo, type ReactElement } from "react";

import { type ColorName } from "@/config/design-tokens";
import { useToday } from "@/core/store/hooks";
import { countDaysLeft } from "@/domain/dates";
import { type SignupBonus } from "@/domain/schemas/wallet";
import { formatDaysLeft } from "@/domain/text";
import { BonusProgress } from "@/shared/bonuses/bonus-progress";

interface ActiveBonusProps {
  readonly bonus: SignupBonus;
  /** Replaces the colours of the bar and its text. */
  readonly color?: ColorName;
}

export const ActiveBonus = memo(function ActiveBonus({
  bonus,
  color,
}: ActiveBonusProps): ReactElement {
  const deadlineLabel = formatDaysLeft(countDaysLeft(useToday(), bonus.deadline));
  return (
    <BonusProgress bonus={bonus} deadlineLabel={deadlineLabel} barColor={color} textColor={color} />
  );
});
