import { Pressable, StyleSheet } from 'react-native';
import { NEARLY_CLEAR, useTheme } from '../theme';
import { useIsClosing, useOverlay } from '.';

/** Dims what is below a layer, and dismisses the layer when tapped. */
export function Backdrop({ clear }: { clear?: boolean }) {
  const { dismiss } = useOverlay();
  const closing = useIsClosing();
  const shade = useTheme().dark ? 'rgba(0, 0, 0, 0.5)' : 'rgba(0, 0, 0, 0.16)';
  return (
    <Pressable
      testID="backdrop"
      accessible={false}
      tabIndex={-1}
      onPress={dismiss}
      style={[StyleSheet.absoluteFill, !closing && { backgroundColor: clear ? NEARLY_CLEAR : shade }]}
    />
  );
}
