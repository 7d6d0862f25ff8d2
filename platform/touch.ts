import type { ViewStyle } from 'react-native';

/** For a drag handle: keeps a browser from scrolling when a touch starts on it. */
export const DRAG_HANDLE: ViewStyle = {};
