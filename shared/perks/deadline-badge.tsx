import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { countDaysLeft, URGENT_DAY_COUNT, type LocalDate } from "@/domain/dates";
import { formatDaysLeft } from "@/domain/text";
import { Badge } from "@/shared/components/badge";

export function DeadlineBadge({ deadline }: { readonly deadline: LocalDate }): ReactElement {
  const dayCount = countDaysLeft(useToday(), deadline);
  return (
    <Badge
      label={formatDaysLeft(dayCount)}
      tone={dayCount > URGENT_DAY_COUNT ? "neutral" : "warning"}
    />
  );
}
