import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { StillBat } from '../../components/bat/StillBat';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/accounts/accountSelectors';
import { openAccounts } from '../../store/accounts/accountThunks';
import { selectFaceId } from '../../store/pro/proSelectors';
import { restorePurchase } from '../../store/pro/proThunks';
import { sheetOpened } from '../../store/ui/uiSlice';
import { useColors } from '../../theme/ThemeContext';
import { BillingOutcomeMessage } from '../paywall/BillingOutcomeMessage';

const BAT_WIDTH = 64;

export function ProSection() {
  const { t } = useTranslation();
  const colors = useColors();
  const { isLargeText } = useResponsiveLayout();
  const dispatch = useAppDispatch();
  const { isPro, runningOperation, lastOutcome } = useAppSelector(
    state => state.pro,
  );
  const faceId = useAppSelector(selectFaceId);
  const accountCount = useAppSelector(state => selectAccounts(state).length);
  const isRestoring = runningOperation === 'restore';
  const isSheetOpen = useAppSelector(state => state.ui.sheet !== null);

  return (
    <>
      <Card>
        <ListRow
          icon={isPro ? 'sparkles' : 'sparkles-outline'}
          label={t(isPro ? 'pro.title' : 'pro.status.upgrade')}
          description={t(isPro ? 'pro.status.owned' : 'pro.status.notOwned')}
          accessory={
            !isLargeText && (
              <StillBat
                faceId={isPro ? faceId : 'zar'}
                pose="awake"
                width={BAT_WIDTH}
              />
            )
          }
          hasDisclosure={!isPro}
          onPress={
            isPro ? undefined : () => dispatch(sheetOpened({ name: 'paywall' }))
          }
        />
        <ListRow
          icon="people-outline"
          label={t('accounts.title')}
          value={isPro ? String(accountCount) : t('pro.badge')}
          hasDisclosure
          onPress={() => dispatch(openAccounts())}
        />
        <ListRow
          icon="refresh-outline"
          label={t(isRestoring ? 'pro.restoring' : 'pro.restore')}
          accessory={
            isRestoring && <ActivityIndicator color={colors.textMuted} />
          }
          onPress={() => dispatch(restorePurchase())}
        />
      </Card>
      {lastOutcome && !isSheetOpen && (
        <BillingOutcomeMessage {...lastOutcome} />
      )}
    </>
  );
}
