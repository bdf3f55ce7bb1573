import type { WidgetPublisher } from '../services/WidgetPublisher';
import NativeWidgets from './specs/NativeWidgets';

export const systemWidgetPublisher: WidgetPublisher = {
  publish: snapshot => NativeWidgets.publish(JSON.stringify(snapshot)),
};
