import type { TFunction } from 'i18next';
import { getModelName, parseModelId } from '../../domain/cost/modelId';

export function formatPriceName(priceId: string, t: TFunction): string {
  const name = getModelName(priceId);
  return parseModelId(priceId).isLong
    ? t('analytics.prices.longPrompts', { name })
    : name;
}
