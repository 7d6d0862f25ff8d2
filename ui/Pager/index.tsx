import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload as PanEvent } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { swallowClick, useScrollLock, useWheel } from '@/platform/pointer';
import { SPRING } from '../theme';
import { TURN_FROM, type PageSteps } from './steps';

interface PagerProps extends PageSteps {
  /** Up and down turn the page too, for content that does not scroll. */
  vertical?: boolean;
  /** False while a sideways drag means something else, such as selecting text. */
  enabled?: boolean;
  children: ReactNode;
}

const SLOP = 14;
/** A flick counts as far as it would carry in this time. */
const CARRY_SECONDS = 0.1;
/** The page follows the finger only by a share, since no neighbour is mounted beside it. */
const FOLLOW = 0.4;
const ENTER_FROM = 60;

const axisOf = ({ translationX, translationY }: PanEvent, vertical: boolean) =>
  vertical && Math.abs(translationY) > Math.abs(translationX) ? 'y' : 'x';

/** One page, which a swipe or the wheel turns. */
export function Pager({ onPrevious, onNext, vertical = false, enabled = true, children }: PagerProps) {
  const view = useRef<View>(null);
  const reducedMotion = useReducedMotion();
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const turn = useLatestCallback((axis: 'x' | 'y', step: number) => {
    const handler = step > 0 ? onNext : onPrevious;
    if (!enabled || !handler || (axis === 'y' && !vertical)) return;
    handler();
    const offset = axis === 'x' ? x : y;
    offset.set(reducedMotion ? 0 : step * ENTER_FROM);
    offset.set(withSpring(0, SPRING));
  });
  useWheel(view, turn);
  // A browser would otherwise run a fling of its own, which costs the next tap.
  const swiping = useSharedValue(false);
  useScrollLock(view, () => swiping.get());

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(enabled)
      .maxPointers(1)
      .activeOffsetX([-SLOP, SLOP])
      .onStart(() => swiping.set(true))
      .onUpdate((event) => {
        const axis = axisOf(event, vertical);
        x.set(axis === 'x' ? event.translationX * FOLLOW : 0);
        y.set(axis === 'y' ? event.translationY * FOLLOW : 0);
      })
      .onEnd((event, success) => {
        swiping.set(false);
        swallowClick();
        for (const offset of [x, y]) offset.set(withSpring(0, SPRING));
        const axis = axisOf(event, vertical);
        const reach =
          axis === 'x'
            ? event.translationX + event.velocityX * CARRY_SECONDS
            : event.translationY + event.velocityY * CARRY_SECONDS;
        if (success && Math.abs(reach) >= TURN_FROM) turn(axis, -Math.sign(reach));
      });
    return vertical ? pan.activeOffsetY([-SLOP, SLOP]) : pan.failOffsetY([-2 * SLOP, 2 * SLOP]);
  }, [x, y, swiping, turn, vertical, enabled]);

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
