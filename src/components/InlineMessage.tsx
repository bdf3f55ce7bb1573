import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type MessageTone = 'error' | 'warning' | 'success' | 'info';

export const TONE_APPEARANCE: Record<
  MessageTone,
  { icon: IconName; color: ColorName }
> = {
  error: { icon: 'alert-circle', color: 'danger' },
  warning: { icon: 'warning', color: 'warning' },
  success: { icon: 'checkmark-circle', color: 'success' },
  info: { icon: 'information-circle-outline', color: 'textMuted' },
};

/** One line of feedback beside the control that caused it. */
export function InlineMessage({
  tone,
  message,
  isAnnounced = tone === 'error',
}: {
  tone: MessageTone;
  message: string;
  /** Has VoiceOver read the message when it appears. */
  isAnnounced?: boolean;
}) {
  const { icon, color } = TONE_APPEARANCE[tone];
  const isError = tone === 'error';
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={styles.message}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="note" color={isError ? 'danger' : 'textSecondary'}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: 4,
  },
});
