import type { WidgetSnapshot } from '../domain/widgets/widgetSnapshotSchema';

export interface WidgetPublisher {
  /** Stores `snapshot` for the widgets, reloads them, and sends it to the watch. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
