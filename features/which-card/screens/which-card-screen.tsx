import { type ReactElement } from "react";

import { TabHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

export function WhichCardScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="WhichCard" />
    </Screen>
  );
}
