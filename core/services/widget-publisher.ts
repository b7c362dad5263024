import { type WidgetSnapshot } from "@/domain/widget-snapshot";

/** The link that a tap on a widget opens. app.json declares its scheme. */
export const WIDGET_URL = "earnback://wallet";

export interface WidgetPublisher {
  /** Stores `snapshot` where the widgets can read it with the app closed, and redraws them. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
