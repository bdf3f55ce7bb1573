import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { turnCalendarOn } from '../../store/focus/calendarThunks';
import { selectIsCalendarOn } from '../../store/focus/focusSelectors';
import { changeDeviceSettings } from '../../store/settings/settingsThunks';

export function CalendarSwitchRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsCalendarOn);
  return (
    <SwitchRow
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
