import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUserPriceCount } from '../../store/analytics/analyticsSelectors';
import { openPricesSheet } from '../../store/analytics/priceThunks';
import { selectIsPro } from '../../store/pro/proSlice';

export function PricesRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const count = useAppSelector(selectUserPriceCount);
  const status =
    count === 0
      ? t('analytics.settings.default')
      : t('analytics.settings.changed', { count });
  return (
    <ListRow
      icon="pricetags-outline"
      label={t('analytics.prices.title')}
      value={isPro ? status : t('pro.badge')}
      hasDisclosure
      onPress={() => dispatch(openPricesSheet())}
    />
  );
}
