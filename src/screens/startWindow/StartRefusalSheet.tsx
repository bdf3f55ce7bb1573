import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/sheet/Sheet';
import { formatClockTime } from '../../domain/time/formatTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import type { SheetProps } from '../../store/ui/sheetRequests';
import { sheetOpened } from '../../store/ui/uiSlice';
import { discardWindow } from '../../store/usageWindow/windowThunks';

export function StartRefusalSheet({
  windowId,
  end,
}: SheetProps<'startRefusal'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const time = formatClockTime(end, useAppSelector(selectTimeFormat));
  return (
    <Sheet
      title={t('usageWindow.start.title')}
      footer={
        <>
          <Button
            label={t('usageWindow.refusal.edit')}
            onPress={() => dispatch(sheetOpened({ name: 'editWindow' }))}
          />
          <Button
            label={t('usageWindow.refusal.discard')}
            variant="destructive"
            onPress={() => dispatch(discardWindow(windowId))}
          />
        </>
      }
    >
      <EmptyState
        icon="moon-outline"
        title={t('usageWindow.refusal.message', { time })}
        description={t('usageWindow.refusal.description')}
      />
    </Sheet>
  );
}
