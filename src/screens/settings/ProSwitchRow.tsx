import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPro } from '../../store/pro/proSlice';

/** A switch for a Pro setting. Without Pro it is a row marked "Pro", and `onChange(true)` must open the paywall. */
export function ProSwitchRow({
  isOn,
  onChange,
  ...rowProps
}: ComponentProps<typeof SwitchRow>) {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  return isPro ? (
    <SwitchRow {...rowProps} isOn={isOn} onChange={onChange} />
  ) : (
    <ListRow
      {...rowProps}
      value={t('pro.badge')}
      hasDisclosure
      onPress={() => onChange(true)}
    />
  );
}
