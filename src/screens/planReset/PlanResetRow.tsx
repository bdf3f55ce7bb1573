import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { formatDayTime } from '../../domain/time/formatTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { sheetOpened } from '../../store/ui/uiSlice';
import { selectNextReminderTime } from '../../store/usageWindow/weekSelectors';

/** Opens Plan a reset, and shows the next reminder if there is one. */
export function PlanResetRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const remindAt = useAppSelector(state => selectNextReminderTime(state, now));
  return (
    <ListRow
      icon="calendar-outline"
      label={t('week.plan.title')}
      description={
        remindAt === null
          ? undefined
          : t('week.plan.reminder', {
              time: formatDayTime(remindAt, now, timeFormat, t),
            })
      }
      hasDisclosure
      onPress={() => dispatch(sheetOpened({ name: 'planReset' }))}
    />
  );
}
