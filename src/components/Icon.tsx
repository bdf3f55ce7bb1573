import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';

/** Icons grow with the text size, as far as their buttons have room. */
const MAX_ICON_SCALE = 1.3;

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={useColors()[color]}
      allowFontScaling
      maxFontSizeMultiplier={MAX_ICON_SCALE}
      aria-hidden
    />
  );
}
