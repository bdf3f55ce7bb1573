import { buildWidgetSnapshot } from '../../domain/widgets/buildWidgetSnapshot';
import { createSerialRunner } from '../../services/createSerialRunner';
import type { ListenerContext } from '../storeTypes';
import { selectGlanceState } from './glanceSelectors';
import { isGlanceOutdated } from './isGlanceOutdated';

/** Publishes the widget snapshot when it changes. The system rations widget reloads and watch transfers. */
export function startWidgetListener({
  getState,
  services: { clock, widgetPublisher },
  startListening,
}: ListenerContext): void {
  let publishedJson: string | null = null;

  const publishSnapshot = createSerialRunner(async () => {
    const snapshot = buildWidgetSnapshot(
      selectGlanceState(getState()),
      clock.getNow(),
    );
    const json = JSON.stringify(snapshot);
    if (json !== publishedJson) {
      await widgetPublisher.publish(snapshot);
      publishedJson = json;
    }
  });

  startListening({
    predicate: isGlanceOutdated,
    effect: publishSnapshot,
  });
}
