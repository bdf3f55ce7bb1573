import { useTranslation } from 'react-i18next';
import { CircleButton } from '../../components/CircleButton';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectCurrentAccount,
  selectUnlockedAccounts,
} from '../../store/accounts/accountSelectors';
import { openPricesSheet } from '../../store/analytics/priceThunks';
import { BurnCard } from './BurnCard';
import { CostSection } from './CostSection';
import { HistorySection } from './HistorySection';

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectCurrentAccount);
  const accountCount = useAppSelector(selectUnlockedAccounts).length;
  const title = t('common.tabs.Analytics');
  return (
    <Screen
      title={accountCount > 1 ? `${title} · ${account.name}` : title}
      rightButton={
        <CircleButton
          icon="pricetags-outline"
          label={t('analytics.prices.title')}
          onPress={() => dispatch(openPricesSheet())}
        />
      }
    >
      <BurnCard />
      <CostSection key={account.id} />
      <HistorySection />
    </Screen>
  );
}
