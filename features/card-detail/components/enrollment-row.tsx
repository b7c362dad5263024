import { type ReactElement } from "react";

import { useDispatch } from "@/core/store/hooks";
import { setEnrolled } from "@/domain/actions/perks";
import { type CardPerk } from "@/domain/held-cards";
import { Badge } from "@/shared/components/badge";
import { Row } from "@/shared/components/stack";
import { Toggle } from "@/shared/components/toggle";
import { reportResult } from "@/shared/feedback/toast-store";
import { useWidthClass } from "@/shared/layout/width-class";

/** Aligns the flag with the title of the row above it. */
const TITLE_INDENT = 52;

export function EnrollmentRow({ card, perk }: CardPerk): ReactElement {
  const dispatch = useDispatch();
  const isIndented = useWidthClass() === "regular";
  return (
    <Row
      minHeight="$target"
      columnGap={8}
      marginTop={-10}
      marginBottom={2}
      marginLeft={isIndented ? TITLE_INDENT : 0}
      paddingHorizontal={14}
      flexWrap="wrap"
      alignContent="center"
      justifyContent="space-between"
    >
      {perk.state.enrolled ? (
        <Badge tone="success" icon="check" label="Enrolled" />
      ) : (
        <Badge tone="warning" icon="alert-outline" label="Enroll first" />
      )}
      {card.isEditable && (
        <Toggle
          label="Mark enrolled"
          accessibilityLabel={`Mark enrolled, ${perk.terms.title}`}
          labelVariant="caption"
          value={perk.state.enrolled}
          onChange={(enrolled) => reportResult(dispatch(setEnrolled, { ...perk.key, enrolled }))}
        />
      )}
    </Row>
  );
}
