import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { DEFAULT_PRICES_DATE } from '../../domain/cost/defaultPrices';
import { formatPrice } from '../../domain/cost/formatCost';
import type { PriceEntry } from '../../domain/cost/priceList';
import { moment } from '../../domain/time/moment';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectPriceEntries,
  selectUserPriceCount,
} from '../../store/analytics/analyticsSelectors';
import { restoreDefaultPrices } from '../../store/analytics/priceThunks';
import { DeletePricesCard } from './DeletePricesCard';
import { formatPriceName } from './formatPriceName';

export function PriceList({ onEdit }: { onEdit: (entry: PriceEntry) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectPriceEntries);
  const hasUserPrices = useAppSelector(selectUserPriceCount) > 0;

  function renderEntry(entry: PriceEntry) {
    const { priceId, status, prices } = entry;
    return (
      <ListRow
        key={priceId}
        label={formatPriceName(priceId, t)}
        description={
          status === 'default'
            ? undefined
            : t(`analytics.prices.status.${status}`)
        }
        value={
          prices === null
            ? undefined
            : t('analytics.prices.pair', {
                input: formatPrice(prices.input),
                output: formatPrice(prices.output),
              })
        }
        hasDisclosure
        onPress={() => onEdit(entry)}
      />
    );
  }

  return (
    <>
      <Footnote>
        {t('analytics.prices.intro')}{' '}
        {t('analytics.prices.footnote', {
          date: moment.utc(DEFAULT_PRICES_DATE).format('MMMM YYYY'),
        })}
      </Footnote>
      <Card>{entries.map(renderEntry)}</Card>
      {hasUserPrices && (
        <DeletePricesCard
          scope="all"
          onConfirm={() => dispatch(restoreDefaultPrices())}
        />
      )}
    </>
  );
}
