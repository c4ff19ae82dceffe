import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Reads each new `message` aloud on iOS, where `aria-live` and `role="alert"` have no effect. */
export function useVoiceOverAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  }, [message]);
}
