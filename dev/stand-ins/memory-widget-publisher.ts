import { type WidgetPublisher } from "@/core/services/widget-publisher";

export function createMemoryWidgetPublisher(): WidgetPublisher & { readonly snapshots: object[] } {
  const snapshots: object[] = [];
  return { snapshots, publishSnapshot: async (snapshot) => void snapshots.push(snapshot) };
}
