import {
  trigger,
  type HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../services/Haptics';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export const systemHaptics: Haptics = {
  play: effect => trigger(FEEDBACK_TYPES[effect]),
};
