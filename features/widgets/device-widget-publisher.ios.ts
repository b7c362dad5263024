import { createWidget } from "expo-widgets";

import { type Services } from "@/core/services/services";
import { type WidgetPublisher } from "@/core/services/widget-publisher";

import { IosWidget } from "./ios/ios-widget";
import { createWidgetTimeline } from "./ios/widget-timeline";
import { WIDGET_NAME } from "./widget-name";

export function createDeviceWidgetPublisher({ clock }: Pick<Services, "clock">): WidgetPublisher {
  const widget = createWidget(WIDGET_NAME, IosWidget);
  return {
    async publishSnapshot(snapshot) {
      widget.updateTimeline(createWidgetTimeline(snapshot, clock.getTimeZone()));
    },
  };
}
