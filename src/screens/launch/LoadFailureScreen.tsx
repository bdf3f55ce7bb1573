import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch } from '../../hooks/useStore';
import {
  storageRetryRequested,
  type LoadFailure,
} from '../../store/storage/storageSlice';

export function LoadFailureScreen({ failure }: { failure: LoadFailure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRetryable = failure === 'unreadable';
  return (
    <EmptyState
      icon={isRetryable ? 'file-tray-outline' : 'arrow-up-circle-outline'}
      title={t(`common.storage.${failure}.title`)}
      description={t(`common.storage.${failure}.description`)}
    >
      {isRetryable && (
        <Button
          label={t('common.retry')}
          onPress={() => dispatch(storageRetryRequested())}
        />
      )}
    </EmptyState>
  );
}
