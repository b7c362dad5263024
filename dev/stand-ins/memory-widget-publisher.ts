import { type WidgetPublisher } from "@/core/services/widget-publisher";
import { type WidgetSnapshot } from "@/domain/widget-snapshot";

interface MemoryWidgetPublisher extends WidgetPublisher {
  /** Every published snapshot, latest last. */
  readonly snapshots: readonly WidgetSnapshot[];
}

export function createMemoryWidgetPublisher(): MemoryWidgetPublisher {
  const snapshots: WidgetSnapshot[] = [];
  return { snapshots, publishSnapshot: async (snapshot) => void snapshots.push(snapshot) };
}
