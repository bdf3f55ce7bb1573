import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CircleButton } from '../../components/CircleButton';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useStore';
import { requirePro } from '../../store/pro/requirePro';
import { sheetOpened } from '../../store/ui/uiSlice';

/** The Focus tab's header around one of its states. */
export function FocusFrame({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen
      title={t('common.tabs.Focus')}
      leftButton={
        <CircleButton
          icon="options-outline"
          label={t('focus.lengths.title')}
          onPress={() =>
            dispatch(requirePro(sheetOpened({ name: 'focusSettings' })))
          }
        />
      }
      rightButton={
        <CircleButton
          icon="flame-outline"
          label={t('focus.stats.title')}
          onPress={() =>
            dispatch(requirePro(sheetOpened({ name: 'focusStats' })))
          }
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
