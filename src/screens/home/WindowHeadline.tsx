import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Countdown } from '../../components/Countdown';
import { formatClockTime } from '../../domain/time/formatTime';
import {
  POSE_BY_WINDOW_STATE,
  type WindowState,
} from '../../domain/usageWindow/windowState';
import { useAppSelector } from '../../hooks/useStore';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { selectLatestWindow } from '../../store/usageWindow/windowSelectors';
import { WakeAlarmChip } from './WakeAlarmChip';

export function WindowHeadline({ windowState }: { windowState: WindowState }) {
  const { t } = useTranslation();
  const usageWindow = useAppSelector(selectLatestWindow);
  const timeFormat = useAppSelector(selectTimeFormat);

  if (
    usageWindow === null ||
    windowState === 'idle' ||
    windowState === 'reset'
  ) {
    const textKey = windowState === 'reset' ? 'reset' : 'idle';
    return (
      <View style={[styles.headline, styles.message]}>
        <AppText variant="display" role="heading" isCentered>
          {t(`home.${textKey}.title`)}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t(`home.${textKey}.description`)}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.headline}>
      <Countdown end={usageWindow.end} />
      <AppText color="textMuted" isCentered>
        {t('home.resetsAt', {
          pose: t(`home.pose.${POSE_BY_WINDOW_STATE[windowState]}`),
        })}
        <AppText isBold>{formatClockTime(usageWindow.end, timeFormat)}</AppText>
      </AppText>
      <WakeAlarmChip />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingBottom: 6 },
  message: { gap: 8, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 18 },
});
