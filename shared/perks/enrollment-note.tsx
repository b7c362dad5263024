import { type ReactElement } from "react";

import { Span } from "@/shared/components/text";

/** Follows a row's subtitle when its perk needs enrollment. */
export function EnrollmentNote(): ReactElement {
  return (
    <>
      {" · "}
      <Span font="semibold" color="warning">
        Enroll&nbsp;first
      </Span>
    </>
  );
}
