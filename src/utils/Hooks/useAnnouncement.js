import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Makes the screen reader speak `text` on mount and on each change, unless it is falsy.
 * iOS ignores `role="alert"` and `aria-live`.
 */
export const useAnnouncement = text => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
