import type { WidgetPublisher } from '../services/WidgetPublisher';

export const systemWidgetPublisher: WidgetPublisher = {};
