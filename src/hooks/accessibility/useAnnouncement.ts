import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has TalkBack speak `text` on mount and on each change. On Android the `alert` and `dialog` roles
 * announce nothing, and a live region reports only changes that follow its mount.
 */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
