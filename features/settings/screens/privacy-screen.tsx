import { type ReactElement } from "react";

import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Privacy" />
    </Screen>
  );
}
