import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 320;
const SIZE = 60;

interface Touch {
  x: number;
  y: number;
  at: number;
}

let lastTouch: Touch | undefined;
const useShield = create<{ touch?: Touch }>(() => ({}));

/** Call it when a tap changes what lies under the finger, so that the second half of a double tap hits nothing. */
export function shieldLastTap(): void {
  if (lastTouch && Date.now() - lastTouch.at < 2 * DOUBLE_TAP_MS) useShield.setState({ touch: lastTouch });
  lastTouch = undefined;
}

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  lastTouch = { x: pageX, y: pageY, at: Date.now() };
  return false;
}

function Shield() {
  const touch = useShield((state) => state.touch);
  useEffect(() => {
    if (!touch) return;
    const timer = setTimeout(() => useShield.setState({ touch: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [touch]);
  return touch && <View collapsable={false} style={[styles.shield, { left: touch.x, top: touch.y }]} />;
}

/** Goes round the whole app. */
export function TapShield({ children }: { children: ReactNode }) {
  return (
    <View style={styles.app} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  shield: { position: 'absolute', zIndex: 1, width: SIZE, height: SIZE, margin: -SIZE / 2 },
});
