import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmationPrompt } from '../../components/sheet/ConfirmationPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  cloudDeletionRequested,
  deleteProblemDismissed,
} from '../../store/sync/syncSlice';

export function DeleteCloudDataRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDeleting = useAppSelector(state => state.sync.isDeleting);
  const problem = useAppSelector(state => state.sync.deleteProblem);
  const [isConfirming, setIsConfirming] = useState(false);

  function closePrompt(): void {
    setIsConfirming(false);
    dispatch(deleteProblemDismissed());
  }

  if (!isConfirming && !isDeleting && problem === null) {
    return (
      <ListRow
        icon="trash-outline"
        color="danger"
        label={t('sync.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <ConfirmationPrompt
      title={t('sync.delete.title')}
      description={t('sync.delete.description')}
      confirmLabel={t('sync.delete.confirm')}
      error={
        problem &&
        t('sync.delete.failed', { reason: t(`sync.problem.${problem}.title`) })
      }
      isBusy={isDeleting}
      onConfirm={() => dispatch(cloudDeletionRequested())}
      onCancel={closePrompt}
    />
  );
}
