import { type ReactElement } from "react";

import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

export function HouseholdScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Household" />
    </Screen>
  );
}
