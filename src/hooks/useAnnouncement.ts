import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A browser reads out a new alert by its role. A phone has to be told. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
