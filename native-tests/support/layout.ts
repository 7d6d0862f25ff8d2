// Nothing lays views out under Jest. Whatever asks is told that it fills the window, below the app's bars.
import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
/** Of every row in a FlashList. */
export const ROW_HEIGHT = 70;
const BARS = 150;

export function frame() {
  const { width, height } = Dimensions.get('window');
  return { x: 0, y: 0, width, height: height - BARS };
}

export const frameInWindow = () => ({ ...frame(), y: BARS });

let laidOut = new WeakSet();

export function setWindow({ width, height, fontScale = 1 }) {
  const size = { width, height, fontScale, scale: 3 };
  laidOut = new WeakSet();
  act(() => Dimensions.set({ window: size, screen: size }));
}

export const nativeViews = (within = screen.UNSAFE_root) => within.findAll((node) => typeof node.type === 'string');

/** It walks React's own tree, since it runs at every step and `findAll` is slow. */
function waitingForLayout(fiber, found = []) {
  const { type, stateNode, memoizedProps } = fiber;
  if (typeof type === 'string' && memoizedProps.onLayout && !laidOut.has(stateNode)) found.push(fiber);
  for (let child = fiber.child; child; child = child.sibling) waitingForLayout(child, found);
  return found;
}

/** Gives each new view its size. Tells whether there was one. */
export function layOut() {
  const waiting = waitingForLayout(screen.UNSAFE_root._currentFiber());
  act(() => {
    for (const { stateNode, memoizedProps } of waiting) {
      laidOut.add(stateNode);
      memoizedProps.onLayout({ persist() {}, nativeEvent: { layout: frame() } });
    }
  });
  return waiting.length > 0;
}

/** A view's style, with what Reanimated has set since it was rendered. */
export const styleOf = (view) => ({ ...StyleSheet.flatten(view.props.style), ...view.props.jestAnimatedStyle?.value });

/**
 * A view's box in one of its ancestors, from `left`, `top`, translations and stretches. That is right for what is
 * placed absolutely, as in the Gantt chart and the day calendar. A size that no style gives is undefined.
 */
export function boxOf(view, ancestor) {
  const { width, height } = styleOf(view);
  const box = { x: 0, y: 0, width, height };
  for (let node = view; node && node !== ancestor; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const { left = 0, top = 0, transform = [] } = styleOf(node);
    const { translateX = 0, translateY = 0, scaleX = 1 } = Object.assign({}, ...transform);
    box.x = box.x * scaleX + left + translateX;
    box.width &&= box.width * scaleX;
    box.y += top + translateY;
  }
  return box;
}
