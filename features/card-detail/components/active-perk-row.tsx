import { type ReactElement } from "react";

import { openPerkSheet } from "@/core/navigation/perk-sheet-store";
import { useToday } from "@/core/store/hooks";
import { type PerkPeriod } from "@/domain/perk-periods";
import { ListRow } from "@/shared/components/list";
import { ClaimButton } from "@/shared/perks/claim-button";
import { PerkIcon } from "@/shared/perks/perk-icon";

import { describePeriod } from "../model/perk-text";

/** A perk's current period. Unlike `CreditRow`, it leaves the enrollment flag to `EnrollmentRow`. */
export function ActivePerkRow({ period }: { readonly period: PerkPeriod }): ReactElement {
  const today = useToday();
  const { terms, key } = period.perk;
  return (
    <ListRow
      leading={<PerkIcon terms={terms} />}
      title={terms.title}
      subtitle={describePeriod(period, today)}
      trailing={<ClaimButton period={period} />}
      onPress={() => openPerkSheet(key)}
    />
  );
}
