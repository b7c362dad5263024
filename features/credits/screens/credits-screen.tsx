import { type ReactElement } from "react";

import { TabHeader } from "@/shared/layout/headers";
import { Screen } from "@/shared/layout/screen";

export function CreditsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Credits" />
    </Screen>
  );
}
