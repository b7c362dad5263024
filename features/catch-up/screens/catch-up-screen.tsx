import { type ReactElement } from "react";

import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

export function CatchUpScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="CatchUp" />
    </Screen>
  );
}
