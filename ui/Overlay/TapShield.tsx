import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { NEARLY_CLEAR } from '../theme';

const DOUBLE_TAP_MS = 320;
const SIZE = 60;
/** A finger that lifts further than this from where it landed has swiped. */
const SWIPE_FROM = 20;

interface Touch {
  x: number;
  y: number;
  at: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

let lastTouch: Touch | undefined;
const useShield = create<{ touch?: Touch }>(() => ({}));

/** Call it when a tap changes what lies under the finger, so that the second half of a double tap hits nothing. */
export function shieldLastTap(): void {
  if (lastTouch && Date.now() - lastTouch.at < 2 * DOUBLE_TAP_MS) useShield.setState({ touch: lastTouch });
  lastTouch = undefined;
}

/** A phone presses a control at the end of a swipe that nothing scrolled by. A browser's click has no touches. */
const endsSwipe = ({ nativeEvent: { changedTouches, pageX, pageY } }: GestureResponderEvent): boolean =>
  changedTouches !== undefined &&
  lastTouch !== undefined &&
  Math.hypot(pageX - lastTouch.x, pageY - lastTouch.y) > SWIPE_FROM;

/** Wraps a Pressable's `onPress`, so that a swipe is no press and, unless it `repeats`, a double tap is one. */
export const tapOnly =
  (onPress: PressHandler | null | undefined, repeats = false): PressHandler =>
  (event) => {
    if (endsSwipe(event)) return;
    if (!repeats) shieldLastTap();
    onPress?.(event);
  };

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
  return (
    touch && <View testID="tap-shield" collapsable={false} style={[styles.shield, { left: touch.x, top: touch.y }]} />
  );
}

/** Goes round the whole app. */
export function TapShield({ children }: { children: ReactNode }) {
  return (
    <View testID="app" style={styles.app} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    zIndex: 1,
    width: SIZE,
    height: SIZE,
    margin: -SIZE / 2,
    backgroundColor: NEARLY_CLEAR,
  },
});
