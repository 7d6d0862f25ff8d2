import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { swallowClick, useScrollLock, useWheel } from '@/platform/pointer';
import { SPRING } from '../theme';

export { Stepper } from './Stepper';

/** What leads to the page before and the page after. There is none at an end. */
export interface Turns {
  onPrevious?(): void;
  onNext?(): void;
}

interface PagerProps extends Turns {
  /** Up and down turn the page too, for content that does not scroll. */
  vertical?: boolean;
  children: ReactNode;
}

const SLOP = 14;
const FAR_ENOUGH = 50;
/** A flick counts as far as it would carry in this time. */
const CARRY_SECONDS = 0.1;
/** The page follows the finger only by a share, since no neighbour is mounted beside it. */
const FOLLOW = 0.4;
const ENTER_FROM = 60;

/** One page, which a swipe or the wheel turns. */
export function Pager({ onPrevious, onNext, vertical = false, children }: PagerProps) {
  const view = useRef<View>(null);
  const still = useReducedMotion();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const turn = useLatestCallback((axis: 'x' | 'y', step: number) => {
    const handler = step > 0 ? onNext : onPrevious;
    if (!handler || (axis === 'y' && !vertical)) return;
    handler();
    const offset = axis === 'x' ? x : y;
    offset.set(still ? 0 : step * ENTER_FROM);
    offset.set(withSpring(0, SPRING));
  });
  useWheel(view, turn);
  // A browser would otherwise run a fling of its own, which costs the next tap.
  const swiping = useSharedValue(false);
  useScrollLock(view, () => swiping.get());

  const gesture = useMemo(() => {
    const pan = (axis: 'x' | 'y') => {
      const offset = axis === 'x' ? x : y;
      const [translation, velocity] =
        axis === 'x' ? (['translationX', 'velocityX'] as const) : (['translationY', 'velocityY'] as const);
      return Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .onStart(() => swiping.set(true))
        .onUpdate((event) => offset.set(event[translation] * FOLLOW))
        .onEnd((event, success) => {
          swiping.set(false);
          swallowClick();
          offset.set(withSpring(0, SPRING));
          const reach = event[translation] + event[velocity] * CARRY_SECONDS;
          if (success && Math.abs(reach) >= FAR_ENOUGH) turn(axis, -Math.sign(reach));
        });
    };
    return Gesture.Race(
      pan('x')
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-2 * SLOP, 2 * SLOP]),
      pan('y').activeOffsetY([-SLOP, SLOP]).enabled(vertical),
    );
  }, [x, y, swiping, turn, vertical]);

  const following = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction={vertical ? 'none' : 'pan-y'}>
      <View ref={view} collapsable={false} style={styles.window}>
        <Animated.View style={[styles.page, following]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' }, page: { flex: 1 } });
