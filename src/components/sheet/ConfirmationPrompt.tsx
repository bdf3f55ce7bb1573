import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';

type ConfirmationPromptProps = {
  title: string;
  description: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that has no Undo. It replaces the control that started the action, inside its Card. */
export function ConfirmationPrompt({
  title,
  description,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmationPromptProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <View accessible role="alert" style={styles.text}>
        <AppText variant="body" isBold>
          {title}
        </AppText>
        <AppText variant="note" color="textMuted">
          {description}
        </AppText>
      </View>
      <Button
        label={confirmLabel}
        variant="destructive"
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 4, padding: GUTTER, paddingBottom: 4 },
  text: { gap: 4, paddingBottom: 10 },
});
