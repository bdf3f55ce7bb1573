import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { InlineMessage } from '../InlineMessage';

type ConfirmationPromptProps = {
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Why the last attempt failed. */
  error?: string | null;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that has no Undo. It replaces the control that started the action, inside its Card. */
export function ConfirmationPrompt({
  title,
  description,
  confirmLabel,
  cancelLabel,
  error,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmationPromptProps) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View style={styles.prompt}>
      <View accessible role="alert" style={styles.text}>
        <AppText variant="body" isBold>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="note" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {error ? <InlineMessage tone="error" message={error} /> : null}
      <ButtonPair
        secondary={
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        }
        primary={
          <Button
            label={confirmLabel}
            variant="destructive"
            isBusy={isBusy}
            onPress={onConfirm}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 14, padding: GUTTER },
  text: { gap: 4 },
});
