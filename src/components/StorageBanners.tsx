import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import {
  recoveryNoticeDismissed,
  storageRetryRequested,
} from '../store/storage/storageSlice';
import { Banner } from './Banner';

export function StorageBanners() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hasWriteError, hasRecoveredData } = useAppSelector(
    state => state.storage,
  );
  return (
    <>
      {hasWriteError && (
        <Banner
          tone="error"
          message={t('common.storage.writeError')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(storageRetryRequested()),
          }}
        />
      )}
      {hasRecoveredData && (
        <Banner
          tone="warning"
          message={t('common.storage.recovered')}
          action={{
            label: t('common.dismiss'),
            onPress: () => dispatch(recoveryNoticeDismissed()),
          }}
        />
      )}
    </>
  );
}
