import type { FlashListRef } from '@shopify/flash-list';
import { createContext, use, useImperativeHandle, useMemo, useRef, type Ref, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { focusedInput } from '@/platform/focus';
import type { OffsetListener } from '../List/ListScrollView';

type Measurable = Pick<View, 'measureInWindow'>;

/** What dragging and forms need of whatever scrolls round them. */
export interface Scroller {
  offset(): number;
  scrollTo(offset: number): void;
  viewport(): Measurable | null;
  /** Measuring it gives the offset at that very moment, while scroll events may lag behind. */
  content?(): Measurable | null;
}

export const ScrollerContext = createContext<Scroller | null>(null);

/** The nearest ScrollArea above. */
export const useScroller = (): Scroller | null => use(ScrollerContext);

const CLEARANCE = 12;

/** Scrolls just far enough to show a view. Of one that is too high, it shows the focused field, or else the end. */
export function reveal(scroller: Scroller, view: Measurable | null): void {
  scroller.viewport()?.measureInWindow((_x, top, _width, height) =>
    view?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
      const field = viewHeight + 2 * CLEARANCE > height && focusedInput();
      if (field && field !== view) return reveal(scroller, field);
      const below = viewTop + viewHeight + CLEARANCE - (top + height);
      const above = viewTop - CLEARANCE - top;
      if (below <= 0 && above >= 0) return;
      const distance = below > 0 ? below : Math.max(above, below);
      const content = scroller.content?.();
      if (content) content.measureInWindow((_contentX, contentTop) => scroller.scrollTo(top - contentTop + distance));
      else scroller.scrollTo(scroller.offset() + distance);
    }),
  );
}

/** A form's scroll view. When the keyboard takes its room, it keeps the focused field in sight. */
export function ScrollArea({ ref, ...props }: ScrollViewProps & { ref?: Ref<Scroller> }) {
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  const focusedInside = useRef(false);
  const scroller = useMemo<Scroller>(
    () => ({
      offset: () => offset.current,
      scrollTo: (y) => view.current?.scrollTo({ y, animated: false }),
      viewport: () => view.current?.getNativeScrollRef() ?? null,
      // Phones and browsers both have this method, which the types lack.
      content: () => (view.current as { getInnerViewRef?(): Measurable | null } | null)?.getInnerViewRef?.() ?? null,
    }),
    [],
  );
  useImperativeHandle(ref, () => scroller);
  const revealFocus = () => {
    if (focusedInside.current) reveal(scroller, focusedInput());
  };
  return (
    <ScrollerContext value={scroller}>
      <ScrollView
        ref={view}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => void (offset.current = event.nativeEvent.contentOffset.y)}
        onFocus={() => void (focusedInside.current = true)}
        onBlur={() => void (focusedInside.current = false)}
        onLayout={revealFocus}
        onContentSizeChange={revealFocus}
        {...props}
      />
    </ScrollerContext>
  );
}

/** The Scroller of a FlashList that fills the view `frame`. The list must be given its `onOffset`. */
export function useListScroller<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  frame: RefObject<View | null>,
): Scroller & OffsetListener {
  const offset = useRef(0);
  return useMemo(
    () => ({
      onOffset: (y) => void (offset.current = y),
      offset: () => offset.current,
      scrollTo: (y) => list.current?.scrollToOffset({ offset: y, animated: false }),
      viewport: () => frame.current,
    }),
    [list, frame],
  );
}

/** For a FlashList's `maintainVisibleContentPosition`, which would otherwise follow a row that an edit sorts elsewhere. */
export const KEEP_OFFSET = { disabled: true };
