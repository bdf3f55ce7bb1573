import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  allowCalendarAccess,
  refreshBusyBlocks,
} from '../../store/focus/calendarThunks';

/** Says why focuses are not fitted although the calendar setting is on. */
export function CalendarNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const error = useAppSelector(state => state.focus.calendar.error);
  if (error === null) {
    return null;
  }
  const isDenied = error === 'denied';
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      message={t(`focus.calendar.${error}`)}
      action={{
        label: t(isDenied ? 'focus.calendar.allow' : 'common.retry'),
        onPress: () =>
          dispatch(isDenied ? allowCalendarAccess() : refreshBusyBlocks()),
      }}
    />
  );
}
