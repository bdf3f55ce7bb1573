import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';

type PctFieldProps = {
  label: string;
  text: string;
  isValid: boolean;
  onChangeText: (text: string) => void;
};

export function PctField({
  label,
  text,
  isValid,
  onChangeText,
}: PctFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      placeholder={t('usageWindow.edit.pctPlaceholder')}
      inputMode="decimal"
      selectTextOnFocus
      value={text}
      onChangeText={onChangeText}
      error={isValid ? null : t('usageWindow.edit.pctError')}
    />
  );
}
