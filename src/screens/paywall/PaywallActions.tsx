import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { buyPro, loadPrice, restorePurchase } from '../../store/pro/proThunks';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { BillingOutcomeMessage } from './BillingOutcomeMessage';

/** The paywall's footer: the last outcome, Buy and Restore. */
export function PaywallActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { price, runningOperation, lastOutcome } = useAppSelector(
    state => state.pro,
  );
  const isBuying = runningOperation === 'buy';
  const isRestoring = runningOperation === 'restore';
  const idleBuyLabel =
    price.status === 'ready'
      ? t('pro.buy', { price: price.displayPrice })
      : t('pro.loadingPrice');

  return (
    <>
      {lastOutcome && <BillingOutcomeMessage {...lastOutcome} />}
      {price.status === 'unavailable' ? (
        <>
          {lastOutcome?.result.status !== 'error' && (
            <InlineMessage tone="error" message={t('pro.priceUnavailable')} />
          )}
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => dispatch(loadPrice())}
          />
        </>
      ) : (
        <Button
          label={isBuying ? t('pro.buying') : idleBuyLabel}
          isBusy={isBuying || price.status === 'loading'}
          isDisabled={isRestoring}
          onPress={() => dispatch(buyPro())}
        />
      )}
      <Button
        label={t(isRestoring ? 'pro.restoring' : 'pro.restore')}
        variant="plain"
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={() => dispatch(restorePurchase())}
        style={styles.restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  restore: { minHeight: MIN_TOUCH_SIZE, marginTop: -4 },
});
