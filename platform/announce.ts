import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something. */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text);
