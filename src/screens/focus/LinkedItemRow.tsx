import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLinkedItem } from '../../store/focus/focusSelectors';
import { sheetOpened } from '../../store/ui/uiSlice';

export function LinkedItemRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const item = useAppSelector(selectLinkedItem);
  return (
    <ListRow
      icon="link-outline"
      label={item?.text ?? t('focus.link.row')}
      labelLineCount={2}
      color={item === null ? 'textMuted' : undefined}
      hasDisclosure
      onPress={() => dispatch(sheetOpened({ name: 'focusLink' }))}
    />
  );
}
