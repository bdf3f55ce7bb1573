import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `message` when it appears or changes. iOS has no live regions, so `role="alert"` alone is silent. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      // Unqueued, it would be cut off when VoiceOver's focus moves, as when a sheet closes.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
