import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { turnCalendarOn } from '../../store/focus/calendarThunks';
import { selectIsCalendarOn } from '../../store/focus/focusSelectors';
import { changeDeviceSettings } from '../../store/settings/settingsThunks';
import { ProSwitchRow } from '../settings/ProSwitchRow';

export function CalendarSwitchRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsCalendarOn);
  return (
    <ProSwitchRow
      icon="calendar-outline"
      label={t('focus.calendar.toggle')}
      description={t('focus.calendar.description')}
      isOn={isOn}
      onChange={calendarOn =>
        dispatch(
          calendarOn ? turnCalendarOn() : changeDeviceSettings({ calendarOn }),
        )
      }
    />
  );
}
