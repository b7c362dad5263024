import { type ReactElement } from "react";

import { type FeeYearResult, type Verdict } from "@/domain/fees";
import { Badge } from "@/shared/components/badge";
import { type Tone } from "@/shared/theme/tones";

const VERDICT_BADGES: Record<Verdict, { label: string; tone: Tone }> = {
  keep: { label: "Keep", tone: "success" },
  borderline: { label: "Borderline", tone: "warning" },
  cancel: { label: "Cancel", tone: "danger" },
};

interface VerdictBadgeProps {
  readonly result: FeeYearResult;
  /** `RenewalOutlook.isVerdictProvisional`; omit it for a fee year that has ended. */
  readonly isProvisional?: boolean;
}

export function VerdictBadge({ result, isProvisional }: VerdictBadgeProps): ReactElement {
  if (result.fee === 0) {
    return <Badge label="No annual fee" tone="success" />;
  }
  if (result.verdict === "cancel" && isProvisional) {
    return <Badge label="Cancel so far" tone="neutral" />;
  }
  return <Badge {...VERDICT_BADGES[result.verdict]} />;
}
