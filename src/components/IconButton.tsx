import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  iconSize?: number;
  isDisabled?: boolean;
};

/** An icon without a background, inside a full-size touch target. */
export function IconButton({
  icon,
  label,
  onPress,
  iconSize = 22,
  isDisabled,
}: IconButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={iconSize} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
