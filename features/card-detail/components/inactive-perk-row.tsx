import { type ReactElement } from "react";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { useDispatch, useToday } from "@/core/store/hooks";
import { setTrackingMode } from "@/domain/actions/perks";
import { type HeldPerk } from "@/domain/held-cards";
import { formatMoney } from "@/domain/money";
import { sumPerkClaims } from "@/domain/perk-periods";
import { type CardSummary } from "@/domain/wallet-summary";
import { Badge } from "@/shared/components/badge";
import { Chip } from "@/shared/components/chip";
import { ListRow } from "@/shared/components/list";
import { reportResult } from "@/shared/feedback/toast-store";
import { PerkIcon } from "@/shared/perks/perk-icon";
import { formatPerkTerms } from "@/shared/perks/perk-labels";

import { type GroupedPerk } from "../model/perk-groups";
import { describeInactiveReason } from "../model/perk-text";

function TrackButton({ perk }: { readonly perk: HeldPerk }): ReactElement {
  const dispatch = useDispatch();
  const { title } = perk.terms;
  return (
    <Chip
      role="button"
      label="Track"
      accessibilityLabel={`Track ${title}`}
      onPress={() =>
        reportResult(
          dispatch(setTrackingMode, { ...perk.key, mode: "manual" }),
          `Now tracking ${title}`,
        )
      }
    />
  );
}

interface InactivePerkRowProps {
  readonly summary: CardSummary;
  readonly item: GroupedPerk;
}

/** A perk that cannot be claimed today. The row opens its sheet, which holds its history. */
export function InactivePerkRow({ summary, item }: InactivePerkRowProps): ReactElement {
  const { perk, groupKey } = item;
  const reason = describeInactiveReason(item, useToday());
  const captured = sumPerkClaims(perk, summary.feeYear);
  const capturedBadge = captured > 0 && (
    <Badge tone="neutral" label={`${formatMoney(captured)} used`} />
  );
  const canTrack = groupKey === "ignored" && summary.card.isEditable;
  return (
    <ListRow
      leading={<PerkIcon terms={perk.terms} />}
      title={perk.terms.title}
      subtitle={[formatPerkTerms(perk.terms), reason].filter(Boolean).join("\n")}
      trailing={canTrack ? <TrackButton perk={perk} /> : capturedBadge}
      onPress={() => openPerkSheet(perk.key)}
    />
  );
}
