import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

type TextButtonProps = {
  label: string;
  icon?: IconName;
  onPress: () => void;
};

/** A small button without a background, for the actions of a list row. */
export function TextButton({ label, icon, onPress }: TextButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="caption" color="textSecondary" isBold>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
