import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { mass: 0.6, stiffness: 420, damping: 22 };

type SpringPressableProps = Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> & { style?: StyleProp<ViewStyle> };

/** A button that shrinks and dims while pressed. */
export function SpringPressable({
  style,
  disabled,
  ...pressableProps
}: SpringPressableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.4 : 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.04 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
