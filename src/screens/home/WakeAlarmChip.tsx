import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { formatClockTime } from '../../domain/time/formatTime';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { changeWakeAlarm } from '../../store/glance/alarmThunks';
import { selectWakeAlarmStatus } from '../../store/glance/glanceSelectors';
import { openSystemSettings } from '../../store/settings/settingsThunks';
import { selectRunningWindow } from '../../store/usageWindow/windowSelectors';

/** Turns the alarm for the running window's reset on and off. */
export function WakeAlarmChip() {
  const runningWindow = useTimedSelector(selectRunningWindow);
  return runningWindow && <WindowAlarmChip usageWindow={runningWindow} />;
}

function WindowAlarmChip({ usageWindow }: { usageWindow: UsageWindow }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timeFormat = useAppSelector(selectTimeFormat);
  const status = useAppSelector(state =>
    selectWakeAlarmStatus(state, usageWindow),
  );
  if (status === 'unavailable') {
    return null;
  }
  const time = formatClockTime(usageWindow.end, timeFormat);
  if (status === 'blocked') {
    return <AlarmProblem message={t('glance.alarm.blocked', { time })} />;
  }
  return (
    <View>
      <View style={styles.chips}>
        <Chip
          role="checkbox"
          icon={status === 'on' ? 'alarm' : 'alarm-outline'}
          label={
            status === 'on'
              ? t('glance.alarm.chipOn', { time })
              : t('glance.alarm.chip')
          }
          isSelected={status !== 'off'}
          onPress={() =>
            dispatch(changeWakeAlarm(usageWindow.id, status === 'off'))
          }
        />
        {status === 'denied' && (
          <Chip
            label={t('glance.openSettings')}
            onPress={() => dispatch(openSystemSettings())}
          />
        )}
      </View>
      {(status === 'denied' || status === 'failed') && (
        <AlarmProblem message={t(`glance.alarm.${status}`)} />
      )}
    </View>
  );
}

function AlarmProblem({ message }: { message: string }) {
  return (
    <AppText
      role="alert"
      variant="caption"
      color="warning"
      isCentered
      style={styles.problem}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  problem: { paddingTop: 4 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    paddingTop: 4,
  },
});
