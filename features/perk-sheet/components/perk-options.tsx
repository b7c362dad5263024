import { type ReactElement } from "react";

import { useDispatch, useToday } from "@/core/store/hooks";
import { setEnrolled } from "@/domain/actions/perks";
import { type HeldPerk } from "@/domain/held-cards";
import { isMultiYear } from "@/domain/perk-periods";
import { Icon } from "@/shared/components/icon";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { Toggle } from "@/shared/components/toggle";
import { reportResult } from "@/shared/feedback/toast-store";

import { hasCorrection } from "./correction-sheet";
import { PerkReminderRow } from "./perk-reminder";
import { formatTrackingMode } from "./tracking-sheet";

export type PerkOption = "reminder" | "tracking" | "correction" | "custom";

function EnrollmentRow({ perk }: { readonly perk: HeldPerk }): ReactElement {
  const dispatch = useDispatch();
  const isEnrolled = perk.state.enrolled;
  return (
    <Row minHeight={50} gap={12} paddingHorizontal={14}>
      <Icon
        name={isEnrolled ? "check-decagram-outline" : "alert-outline"}
        size={22}
        color={isEnrolled ? "primary" : "warning"}
      />
      <Column flex={1}>
        <Toggle
          label={isEnrolled ? "Enrolled" : "Mark enrolled"}
          value={isEnrolled}
          onChange={(enrolled) => reportResult(dispatch(setEnrolled, { ...perk.key, enrolled }))}
        />
      </Column>
    </Row>
  );
}

interface PerkOptionsProps {
  readonly perk: HeldPerk;
  readonly onSelect: (option: PerkOption) => void;
}

export function TrackingOptions({ perk, onSelect }: PerkOptionsProps): ReactElement {
  const today = useToday();
  const { endsOn = today } = perk.terms;
  const hasReminders = perk.trackingMode === "manual" && !isMultiYear(perk) && endsOn >= today;
  return (
    <ListGroup>
      {hasReminders && <PerkReminderRow perk={perk} onEdit={() => onSelect("reminder")} />}
      <MenuRow
        icon="autorenew"
        label="Tracking"
        value={formatTrackingMode(perk)}
        onPress={() => onSelect("tracking")}
      />
    </ListGroup>
  );
}

export function TermsOptions({ perk, onSelect }: PerkOptionsProps): ReactElement | null {
  const { certificate, requiresEnrollment } = perk.terms;
  // A multi-year certificate has neither an amount nor a reset basis to correct.
  const hasEditableTerms = perk.isCustom || !certificate || !isMultiYear(perk);
  if (!requiresEnrollment && !hasEditableTerms) {
    return null;
  }
  return (
    <ListGroup>
      {requiresEnrollment && <EnrollmentRow perk={perk} />}
      {hasEditableTerms && (
        <MenuRow
          icon="pencil-outline"
          label="Edit credit"
          value={hasCorrection(perk) ? "Edited" : undefined}
          onPress={() => onSelect(perk.isCustom ? "custom" : "correction")}
        />
      )}
    </ListGroup>
  );
}
