import { memo, type ReactElement } from "react";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { useToday } from "@/core/store/hooks";
import { needsEnrollment } from "@/domain/held-cards";
import { type PerkPeriod } from "@/domain/perk-periods";
import { ListRow } from "@/shared/components/list";

import { ClaimButton } from "./claim-button";
import { EnrollmentNote } from "./enrollment-note";
import { PerkIcon } from "./perk-icon";
import { SubtitleDetail } from "./subtitle-detail";

interface CreditRowProps {
  readonly period: PerkPeriod;
  /** Follows the card's label. */
  readonly detail?: string;
  readonly onClaimed?: (period: PerkPeriod) => void;
}

/** One period of a perk: the row opens its sheet and the button claims it. */
export const CreditRow = memo(function CreditRow({
  period,
  detail,
  onClaimed,
}: CreditRowProps): ReactElement {
  const { terms, key } = period.perk;
  const claimedOn = period.end < useToday() ? period.end : undefined;
  const isEnrollmentDue = needsEnrollment(period.perk) && period.card.isEditable && !claimedOn;
  return (
    <ListRow
      leading={<PerkIcon terms={terms} />}
      title={terms.title}
      subtitle={
        <>
          {period.card.label}
          {detail !== undefined && <SubtitleDetail>{detail}</SubtitleDetail>}
          {isEnrollmentDue && <EnrollmentNote />}
        </>
      }
      trailing={<ClaimButton period={period} onClaimed={onClaimed} />}
      onPress={() => openPerkSheet({ ...key, claimedOn })}
    />
  );
});
