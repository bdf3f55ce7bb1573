import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
import {
  countCharacters,
  MAX_TEXT_LENGTH,
} from '../../domain/queue/queueItemForm';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { discardDraft } from '../../store/queue/queueFormThunks';
import { deleteItem } from '../../store/queue/queueThunks';
import type { SheetProps } from '../../store/ui/sheetRequests';
import { sheetClosed } from '../../store/ui/uiSlice';
import { ButtonPair } from '../../components/ButtonPair';
import { ProjectFields } from './ProjectFields';
import { useQueueItemForm } from './useQueueItemForm';

const COUNTER_MIN_LENGTH = 0.9 * MAX_TEXT_LENGTH;

export function QueueItemSheet(request: SheetProps<'queueItem'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useResponsiveLayout();
  const form = useQueueItemForm(request);
  const textInputRef = useRef<TextInput>(null);
  const { original, draftId, isDraftRestored } = form.source;
  const length = countCharacters(form.values.text);

  function handleSave(): void {
    if (form.submitItem()) {
      dispatch(sheetClosed());
    }
  }

  function handleSaveAndAdd(): void {
    if (form.submitItem()) {
      form.startNextItem();
      textInputRef.current?.focus();
    }
  }

  function handleDelete(itemId: string): void {
    dispatch(sheetClosed());
    dispatch(deleteItem(itemId));
  }

  const discardChip = isDraftRestored && (
    <Chip
      label={t('queue.form.discardDraft')}
      onPress={() => dispatch(discardDraft(draftId))}
    />
  );
  const saveButton = <Button label={t('common.save')} onPress={handleSave} />;
  const secondaryButton =
    original === null ? (
      <Button
        label={t('queue.form.saveAndAdd')}
        variant="secondary"
        onPress={handleSaveAndAdd}
      />
    ) : (
      <Button
        label={t('queue.form.delete')}
        variant="destructive"
        onPress={() => handleDelete(original.id)}
      />
    );

  return (
    <Sheet
      title={t(
        original === null ? 'queue.form.addTitle' : 'queue.form.editTitle',
      )}
      headerAccessory={!isLargeText && discardChip}
      // With large text and the keyboard, two pinned buttons would leave no room for a field.
      footer={
        isLargeText ? (
          saveButton
        ) : (
          <ButtonPair secondary={secondaryButton} primary={saveButton} />
        )
      }
    >
      <TextField
        {...form.getFieldProps('text')}
        ref={textInputRef}
        multiline
        autoFocus={original === null}
        placeholder={t('queue.form.textPlaceholder')}
        note={
          length >= COUNTER_MIN_LENGTH
            ? t('queue.form.counter', { length, limit: MAX_TEXT_LENGTH })
            : undefined
        }
        style={styles.text}
      />
      <ProjectFields form={form} />
      {isLargeText && secondaryButton}
      {isLargeText && discardChip}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 108, maxHeight: 168, textAlignVertical: 'top' },
});
