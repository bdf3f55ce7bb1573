import { StyleSheet, View } from 'react-native';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { GUTTER } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { TONE_APPEARANCE, type MessageTone } from './InlineMessage';

type BannerProps = {
  tone: MessageTone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** A standing notice with an optional action. */
export function Banner({ tone, message, icon, action }: BannerProps) {
  const { isLargeText } = useResponsiveLayout();
  const appearance = TONE_APPEARANCE[tone];
  return (
    <Card>
      <View style={[styles.banner, !isLargeText && styles.horizontal]}>
        <View
          accessible
          role="alert"
          style={[styles.horizontal, styles.message]}
        >
          <Icon name={icon ?? appearance.icon} color={appearance.color} />
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
        {action && <Chip {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: GUTTER, paddingRight: 12, paddingVertical: 6 },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
});
