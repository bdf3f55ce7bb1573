import type { WidgetSnapshot } from '../../src/domain/widgets/widgetSnapshotSchema';
import type { WidgetPublisher } from '../../src/services/WidgetPublisher';
import { createStoredState, type FakeHost, type StoredState } from './FakeHost';

type WidgetState = { snapshot: WidgetSnapshot | null; publishCount: number };

export type FakeWidgetPublisher = WidgetPublisher & {
  state: StoredState<WidgetState>;
};

export function createFakeWidgetPublisher({
  deviceStorage,
}: FakeHost): FakeWidgetPublisher {
  const state = createStoredState<WidgetState>(deviceStorage, 'widgets', {
    snapshot: null,
    publishCount: 0,
  });
  return {
    state,
    publish: async snapshot =>
      state.update({ snapshot, publishCount: state.get().publishCount + 1 }),
  };
}
