import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { ConfirmationPrompt } from '../../components/sheet/ConfirmationPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  cloudDeletionRequested,
  deleteProblemDismissed,
} from '../../store/sync/syncSlice';
import { GUTTER } from '../../theme/layout';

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
    <View>
      {problem !== null && (
        <View style={styles.error}>
          <InlineMessage
            tone="error"
            message={t('sync.delete.failed', {
              reason: t(`sync.problem.${problem}.title`),
            })}
          />
        </View>
      )}
      <ConfirmationPrompt
        title={t('sync.delete.title')}
        description={t('sync.delete.description')}
        confirmLabel={t('sync.delete.confirm')}
        isBusy={isDeleting}
        onConfirm={() => dispatch(cloudDeletionRequested())}
        onCancel={closePrompt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: GUTTER - 4, paddingTop: GUTTER },
});
