import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns true if VoiceOver was on when the calling component mounted. */
export function useScreenReader(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  }, []);
  return isEnabled;
}
