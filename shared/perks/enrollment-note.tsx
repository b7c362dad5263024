import { type ReactElement } from "react";

import { Span } from "@/shared/components/text";

import { SubtitleDetail } from "./subtitle-detail";

/** Follows a row's subtitle when its perk needs enrollment. */
export function EnrollmentNote(): ReactElement {
  return (
    <SubtitleDetail>
      <Span font="semibold" color="warning">
        Enroll&nbsp;first
      </Span>
    </SubtitleDetail>
  );
}
