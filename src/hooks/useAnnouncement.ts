import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes screen readers speak a message when it appears. aria-live has no effect on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
