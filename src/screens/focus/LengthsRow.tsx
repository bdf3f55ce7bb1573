import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectFocusLengths } from '../../store/focus/focusSelectors';
import { selectIsPro } from '../../store/pro/proSlice';
import { requirePro } from '../../store/pro/requirePro';
import { sheetOpened } from '../../store/ui/uiSlice';

export function LengthsRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lengths = useAppSelector(selectFocusLengths);
  const isPro = useAppSelector(selectIsPro);
  return (
    <ListRow
      icon="timer-outline"
      label={t('focus.lengths.row', lengths)}
      description={t('focus.lengths.longBreak', {
        ...lengths,
        count: lengths.longEvery,
      })}
      value={isPro ? undefined : t('pro.badge')}
      hasDisclosure
      onPress={() =>
        dispatch(requirePro(sheetOpened({ name: 'focusSettings' })))
      }
    />
  );
}
