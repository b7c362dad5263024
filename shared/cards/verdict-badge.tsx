import { type ReactElement } from "react";

import { type Verdict } from "@/domain/fees";
import { type CardSummary } from "@/domain/wallet-summary";
import { Badge } from "@/shared/components/badge";
import { type Tone } from "@/shared/theme/tones";

import { describeZeroFee } from "./outlook-text";

const VERDICT_BADGES: Record<Verdict, { label: string; tone: Tone }> = {
  keep: { label: "Keep", tone: "success" },
  borderline: { label: "Borderline", tone: "warning" },
  cancel: { label: "Cancel", tone: "danger" },
};

interface VerdictBadgeProps {
  readonly summary: CardSummary;
  /** `RenewalOutlook.isVerdictProvisional`; omit it for a fee year that has ended. */
  readonly isProvisional?: boolean;
}

export function VerdictBadge({ summary, isProvisional }: VerdictBadgeProps): ReactElement {
  if (summary.fee === 0) {
    return <Badge label={describeZeroFee(summary)} tone="success" />;
  }
  if (summary.verdict === "cancel" && isProvisional) {
    return <Badge label="Cancel so far" tone="neutral" />;
  }
  return <Badge {...VERDICT_BADGES[summary.verdict]} />;
}
