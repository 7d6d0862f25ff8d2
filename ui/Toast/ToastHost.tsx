import { useEffect, useMemo, useState } from 'react';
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
import { swallowClick } from '@/platform/pointer';
import { useLayers } from '../Overlay/stack';
import { SPRING } from '../theme';
import { dismissToast, useToast, type ToastOptions } from '.';
import { ToastCard } from './ToastCard';

/** Clears a bar at the bottom of the screen. */
const OFFSET = 72;
const RISE = 24;
const SWIPE = 60;
const FADE_MS = 160;
/** A toast that offers something, or tells of an error, stays longer. */
const STAY_MS = { short: 3500, long: 7000 };

interface Motion {
  /** From 0 to 1 as it rises into place. Under reduced motion it stays 1. */
  shown: SharedValue<number>;
  pulled: SharedValue<number>;
}

/** It fades when its time is up. That time starts anew after a finger, the mouse or the focus has been on it. */
function Toast({ notice, shown, pulled }: Motion & { notice: ToastOptions }) {
  const still = useReducedMotion();
  const [touched, setTouched] = useState(false);
  const [attended, setAttended] = useState(false);
  const held = touched || attended;
  useEffect(() => {
    if (!still) shown.set(withSpring(1, { ...SPRING, energyThreshold: 1e-4 }));
    if (held) return;
    const stay = STAY_MS[notice.actions || notice.error ? 'long' : 'short'];
    const timers = [
      setTimeout(() => still || shown.set(withTiming(0, { duration: FADE_MS })), stay),
      setTimeout(dismissToast, stay + FADE_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [notice, held, shown, still]);
  useEffect(
    () => () => {
      shown.set(Number(still));
      pulled.set(0);
    },
    [shown, pulled, still],
  );
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-10, 10])
        .onBegin(() => setTouched(true))
        .onUpdate(({ translationX }) => pulled.set(translationX))
        .onEnd(({ translationX }, success) => {
          swallowClick();
          if (success && Math.abs(translationX) > SWIPE) dismissToast();
          else pulled.set(withSpring(0, SPRING));
        })
        .onFinalize(() => setTouched(false)),
    [pulled],
  );
  const [attend, leave] = [() => setAttended(true), () => setAttended(false)];
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} onPointerMove={attend} onPointerLeave={leave} onFocus={attend} onBlur={leave}>
        <ToastCard {...notice} />
      </View>
    </GestureDetector>
  );
}

function Current(motion: Motion) {
  const [notice, count] = [useToast((toast) => toast.notice), useToast((toast) => toast.count)];
  return notice && <Toast key={count} notice={notice} {...motion} />;
}

/** The place of the toasts. Its animated view stays mounted, since that costs more to mount than a toast. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const above = useToast((toast) => toast.notice?.above);
  const shown = useSharedValue(Number(useReducedMotion()));
  const pulled = useSharedValue(0);
  // A toast would lie on the buttons of a sheet that opens.
  useEffect(() => useLayers.subscribe((now, before) => now.layers.length > before.layers.length && dismissToast()), []);
  const motion = useAnimatedStyle(() => ({
    opacity: Math.min(shown.get(), 1),
    transform: [{ translateX: pulled.get() }, { translateY: (1 - shown.get()) * RISE }],
  }));
  return (
    <View
      style={[styles.lane, above ? { top: 0, height: above } : { bottom: Math.max(insets.bottom, keyboard) + OFFSET }]}
    >
      <Animated.View style={[styles.place, motion]}>
        <Current shown={shown} pulled={pulled} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 12,
    right: 12,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  place: { width: '100%', maxWidth: 440 },
});
