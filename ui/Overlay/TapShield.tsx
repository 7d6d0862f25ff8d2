import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { create } from 'zustand';
import { NEARLY_CLEAR } from '../theme';

const DOUBLE_TAP_MS = 320;
/** To each side of the tap. It is under half a thumb's target, so it never covers the middle of the next control. */
const REACH = 20;
/** A finger that lifts further than this from where it landed has swiped. */
const SWIPE_FROM = 20;

type Touch = Pick<NativeTouchEvent, 'identifier' | 'pageX' | 'pageY'>;
type PressHandler = (event: GestureResponderEvent) => void;

let lastTouch: Touch | undefined;
const useShield = create<{ touch?: Touch }>(() => ({}));

/** Call it when a tap changes what lies under the finger, so that the second half of a double tap hits nothing. */
export function shieldLastTap(): void {
  if (lastTouch) useShield.setState({ touch: lastTouch });
  lastTouch = undefined;
}

/** A phone presses a control at the end of a swipe that nothing scrolled by. A browser's click has no touches. */
const endsSwipe = ({ changedTouches, identifier, pageX, pageY }: NativeTouchEvent): boolean =>
  changedTouches !== undefined &&
  lastTouch !== undefined &&
  lastTouch.identifier === identifier &&
  Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY) > SWIPE_FROM;

/** Wraps a Pressable's `onPress`, so that a swipe is no press and, unless it `repeats`, a double tap is one. */
export const tapOnly =
  (onPress: PressHandler | null | undefined, repeats = false): PressHandler =>
  (event) => {
    // For Enter on anything but a button, a browser passes the bare keyboard event.
    if (event.nativeEvent && endsSwipe(event.nativeEvent)) return;
    if (!repeats) shieldLastTap();
    onPress?.(event);
  };

/** A phone aims a touch at what is on screen, and a busy one has not drawn the shield yet. So this takes its touches. */
function takesTouch({ nativeEvent: { identifier, pageX, pageY } }: GestureResponderEvent): boolean {
  const { touch } = useShield.getState();
  const isShielded = touch && Math.abs(pageX - touch.pageX) < REACH && Math.abs(pageY - touch.pageY) < REACH;
  lastTouch = isShielded ? undefined : { identifier, pageX, pageY };
  return Boolean(isShielded);
}

function Shield() {
  const touch = useShield((state) => state.touch);
  useEffect(() => {
    if (!touch) return;
    const timer = setTimeout(() => useShield.setState({ touch: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [touch]);
  if (!touch) return null;
  // A control, or a browser would hand its taps to one nearby.
  return (
    <Pressable
      testID="tap-shield"
      accessible={false}
      tabIndex={-1}
      style={[styles.shield, { left: touch.pageX, top: touch.pageY }]}
    />
  );
}

/** Goes round the whole app. */
export function TapShield({ children }: { children: ReactNode }) {
  return (
    <View testID="app" style={styles.app} onStartShouldSetResponderCapture={takesTouch}>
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
    width: 2 * REACH,
    height: 2 * REACH,
    margin: -REACH,
    backgroundColor: NEARLY_CLEAR,
  },
});
