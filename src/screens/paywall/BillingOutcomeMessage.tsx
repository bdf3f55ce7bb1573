import { useTranslation } from 'react-i18next';
import { InlineMessage } from '../../components/InlineMessage';
import type { BillingOutcome } from '../../store/pro/proSlice';

/** How the last purchase or restore ended. Cancelling shows nothing. */
export function BillingOutcomeMessage({ operation, result }: BillingOutcome) {
  const { t } = useTranslation();
  switch (result.status) {
    case 'cancelled':
      return null;
    case 'error':
      return (
        <InlineMessage
          tone="error"
          message={t(`pro.outcome.error.${operation}`, {
            message: result.message,
          })}
        />
      );
    case 'owned':
      return (
        <InlineMessage
          tone="success"
          isAnnounced
          message={t('pro.outcome.owned')}
        />
      );
    case 'pending':
    case 'notOwned':
      return (
        <InlineMessage
          tone="info"
          isAnnounced
          message={t(`pro.outcome.${result.status}`)}
        />
      );
  }
}
