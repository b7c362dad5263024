import { type ReactElement } from "react";
import { Platform } from "react-native";

import { IconTile } from "@/shared/components/icon";
import { ListGroup, ListRow } from "@/shared/components/list";

const INSTRUCTIONS =
  Platform.OS === "android"
    ? "Touch and hold your home screen, tap Widgets, then choose Earnback."
    : "Touch and hold your Home or Lock Screen, then add the Earnback widget.";

export function WidgetHint(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile name="widgets-outline" />}
        title="See your credits in a widget"
        subtitle={INSTRUCTIONS}
      />
    </ListGroup>
  );
}
