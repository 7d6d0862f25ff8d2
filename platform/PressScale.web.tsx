import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from './Box';
import type * as Native from './PressScale';

const styles = StyleSheet.create({
  face: { transition: 'transform 250ms cubic-bezier(0.2, 1.2, 0.4, 1)' } as ViewStyle,
  pressed: { transform: [{ scale: 0.95 }] },
});

// A browser runs this off the main thread, while an animated view would cost every button time to mount.
export const PressScale: typeof Native.PressScale = ({ pressed, style, children }) => (
  <Box baseStyle={[style, styles.face, pressed && styles.pressed]}>{children}</Box>
);
