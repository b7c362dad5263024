export interface WidgetPublisher {
  publishSnapshot(snapshot: object): Promise<void>;
}
