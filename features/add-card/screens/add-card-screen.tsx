import { type ReactElement } from "react";

import { StackHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

export function AddCardScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="AddCard" />
    </Screen>
  );
}
