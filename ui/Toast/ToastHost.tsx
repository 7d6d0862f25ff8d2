import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayers } from '../Overlay/stack';
import { SPRING } from '../theme';
import { dismissToast, useToast } from '.';
import { ToastCard } from './ToastCard';

/** Clears a bar at the bottom of the screen. */
const OFFSET = 72;
const RISE = 24;
const SWIPE = 60;
const FADE_MS = 160;
/** A toast that offers something, or tells of an error, stays longer. */
const STAY_MS = { short: 3500, long: 7000 };

/** The toast of the moment, which rises into place and fades when its time is up. */
function Current({ shown }: { shown: SharedValue<number> }) {
  const notice = useToast((toast) => toast.notice);
  const still = useReducedMotion();
  useEffect(() => {
    if (!notice) return;
    if (!still) shown.set(withSpring(1, { ...SPRING, energyThreshold: 1e-4 }));
    const stay = STAY_MS[notice.actions || notice.error ? 'long' : 'short'];
    const timers = [
      setTimeout(() => still || shown.set(withTiming(0, { duration: FADE_MS })), stay),
      setTimeout(dismissToast, stay + FADE_MS),
    ];
    return () => {
      timers.forEach(clearTimeout);
      if (!still) shown.set(0);
    };
  }, [notice, shown, still]);
  return notice && <ToastCard {...notice} />;
}

/** The place of the toasts. Its gesture and its motion stay mounted, so that a toast costs no more than its card. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const shown = useSharedValue(Number(useReducedMotion()));
  const pulled = useSharedValue(0);
  // A toast would lie on the buttons of a sheet that opens.
  useEffect(() => useLayers.subscribe((now, before) => now.layers.length > before.layers.length && dismissToast()), []);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-10, 10])
        .onUpdate(({ translationX }) => pulled.set(translationX))
        .onEnd(({ translationX }, success) => {
          if (success && Math.abs(translationX) > SWIPE) scheduleOnRN(dismissToast);
          pulled.set(withSpring(0, SPRING));
        }),
    [pulled],
  );
  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(shown.get(), 1),
    transform: [{ translateX: pulled.get() }, { translateY: (1 - shown.get()) * RISE }],
  }));
  return (
    <View style={[styles.lane, { bottom: Math.max(insets.bottom, keyboard) + OFFSET }]}>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.place, motion]}>
          <Current shown={shown} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'box-none' },
  place: { width: '100%', maxWidth: 440 },
});
