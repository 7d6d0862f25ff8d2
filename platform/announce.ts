import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);

/** Says a text as it appears or changes, which `role="alert"` does only in a browser. */
export function useAlert(text: string | undefined): void {
  useEffect(() => void (text && announce(text)), [text]);
}
