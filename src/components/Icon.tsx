import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return (
    <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
  );
}
