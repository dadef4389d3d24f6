import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Speaks `text` through the screen reader when it appears or changes. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
