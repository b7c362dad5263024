import { type Services } from "@/core/services/services";
import { type WidgetPublisher } from "@/core/services/widget-publisher";

/**
 * Registers the platform's widget and returns its publisher. Call it at the top level of the entry
 * point: Android runs the bundle without mounting the app when it redraws a widget.
 */
export function createDeviceWidgetPublisher(
  services: Pick<Services, "storage" | "clock">,
): WidgetPublisher;
