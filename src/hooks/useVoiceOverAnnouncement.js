import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `text` aloud when it appears or changes. It complements `aria-live`, which iOS ignores. */
export function useVoiceOverAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
