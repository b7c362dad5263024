import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import { type KeyValueStorage } from "@/core/services/key-value-storage";
import { type Services } from "@/core/services/services";
import { type WidgetPublisher } from "@/core/services/widget-publisher";
import { toLocalDate } from "@/domain/dates";
import { getWidgetContent, type WidgetContent } from "@/domain/widget-content";
import { widgetSnapshotSchema, type WidgetSnapshot } from "@/domain/widget-snapshot";

import { renderAndroidWidget } from "./android/android-widget";
import { WIDGET_NAME } from "./widget-name";

const SNAPSHOT_KEY = "earnback-widget/snapshot";

async function readSnapshot(storage: KeyValueStorage): Promise<WidgetSnapshot | undefined> {
  try {
    const json = await storage.getItem(SNAPSHOT_KEY);
    return json === null ? undefined : widgetSnapshotSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn("Failed to read the widget snapshot", error);
    return undefined;
  }
}

export function createDeviceWidgetPublisher({
  storage,
  clock,
}: Pick<Services, "storage" | "clock">): WidgetPublisher {
  const getCurrentContent = (snapshot: WidgetSnapshot | undefined): WidgetContent =>
    getWidgetContent(snapshot, toLocalDate(clock.getNow()));

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(getCurrentContent(await readSnapshot(storage)), widgetInfo));
  });

  return {
    async publishSnapshot(snapshot) {
      await storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderAndroidWidget(getCurrentContent(snapshot), widgetInfo),
      });
    },
  };
}
