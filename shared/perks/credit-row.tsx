import { type ReactElement, type ReactNode } from "react";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { useToday } from "@/core/store/hooks";
import { type PerkPeriod } from "@/domain/perk-periods";
import { ListRow } from "@/shared/components/list";

import { ClaimButton } from "./claim-button";
import { PerkIcon } from "./perk-icon";

interface CreditRowProps {
  readonly period: PerkPeriod;
  readonly subtitle: ReactNode;
  readonly onClaimed?: (period: PerkPeriod) => void;
}

/** One period of a perk: the row opens its sheet and the button claims it. */
export function CreditRow({ period, subtitle, onClaimed }: CreditRowProps): ReactElement {
  const { terms, key } = period.perk;
  const claimedOn = period.end < useToday() ? period.end : undefined;
  return (
    <ListRow
      leading={<PerkIcon terms={terms} />}
      title={terms.title}
      subtitle={subtitle}
      trailing={<ClaimButton period={period} onClaimed={onClaimed} />}
      onPress={() => openPerkSheet({ ...key, claimedOn })}
    />
  );
}
