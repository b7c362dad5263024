import { type ReactElement } from "react";

import { formatMoney, type Cents } from "@/domain/money";
import { Text } from "@/shared/components/text";

interface SectionTotalProps {
  readonly amount: Cents;
  /** Spoken after the amount: "to use". */
  readonly spokenSuffix: string;
}

/** Draws nothing for $0, which is the total of a section that holds only certificates. */
export function SectionTotal({ amount, spokenSuffix }: SectionTotalProps): ReactElement | null {
  return amount > 0 ? (
    <Text variant="money" aria-label={`${formatMoney(amount)} ${spokenSuffix}`}>
      {formatMoney(amount)}
    </Text>
  ) : null;
}
