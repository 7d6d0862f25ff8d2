import type { ViewStyle } from 'react-native';
import type * as Native from './touch';

export const DRAG_HANDLE: typeof Native.DRAG_HANDLE = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;
