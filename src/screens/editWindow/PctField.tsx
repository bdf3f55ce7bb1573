import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/TextField';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import type { Colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { FieldRow } from './FieldRow';

type PctFieldProps = {
  /** Tells VoiceOver which limit the field belongs to. */
  spokenLabel: string;
  text: string;
  isValid: boolean;
  onChangeText: (text: string) => void;
};

export function PctField({
  spokenLabel,
  text,
  isValid,
  onChangeText,
}: PctFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isLargeText } = useResponsiveLayout();
  return (
    <FieldRow
      label={t('usageWindow.edit.pct')}
      error={isValid ? null : t('usageWindow.edit.pctError')}
    >
      <TextField
        label={spokenLabel}
        isLabelHidden
        placeholder={t('usageWindow.edit.pctPlaceholder')}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, isLargeText && styles.wideInput]}
      />
    </FieldRow>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    input: {
      width: 112,
      minHeight: MIN_TOUCH_SIZE,
      paddingTop: 8,
      paddingBottom: 8,
      paddingHorizontal: 12,
      borderRadius: 10,
      borderWidth: 0,
      backgroundColor: colors.surfaceMuted,
      textAlign: 'right',
    },
    wideInput: { width: 200 },
  });
}
