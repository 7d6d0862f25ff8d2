import { useEffect, useRef } from 'react';
import { ScrollView, type NativeScrollEvent, type NativeSyntheticEvent, type ScrollViewProps } from 'react-native';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** About two rows, and well within what every list draws ahead. */
const STEP = 100;
const REST_MS = 60;
/** FlashList learns a scroll's direction from this many quick events. Until then it draws less than a step ahead. */
const TURN_EVENTS = 4;

export interface OffsetListener {
  /** Hears of every scroll at once, which `onScroll` and the list's own offset do not. */
  onOffset?(offset: number): void;
}

/**
 * FlashList renders and measures itself whenever a row comes near, which costs more than the row does. So it hears of
 * a scroll only in steps, and as that turns or rests. `scrollEventThrottle` would not do: Android drops the last event.
 */
export function ListScrollView({ onScroll, onOffset, ...props }: ScrollViewProps & OffsetListener) {
  const offset = useRef(0);
  const reported = useRef(-Infinity);
  const run = useRef({ direction: 0, events: 0 });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  // The listener may have served a list before this one.
  useEffect(() => onOffset?.(offset.current), [onOffset]);
  function scrolled({ nativeEvent }: ScrollEvent) {
    const { y } = nativeEvent.contentOffset;
    const report = () => {
      reported.current = y;
      // A phone empties the event itself once it has been handled.
      onScroll?.({ nativeEvent } as ScrollEvent);
    };
    const direction = Math.sign(y - offset.current) || run.current.direction;
    if (direction !== run.current.direction) run.current = { direction, events: 0 };
    if (y !== offset.current) run.current.events++;
    offset.current = y;
    onOffset?.(y);
    clearTimeout(timer.current);
    if (run.current.events <= TURN_EVENTS || Math.abs(y - reported.current) >= STEP) return report();
    timer.current = setTimeout(report, REST_MS);
  }
  return <ScrollView scrollEventThrottle={1} {...props} onScroll={scrolled} />;
}
