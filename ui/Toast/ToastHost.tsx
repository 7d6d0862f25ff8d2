import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { announce } from '@/platform/announce';
import { useLayers } from '../Overlay/stack';
import { TOUCH_TARGET } from '../theme';
import { dismissToast, heightToKeepOff, useToast, type ToastOptions } from '.';
import { ToastCard } from './ToastCard';

/** Clears a bar at the bottom of the screen. */
const OFFSET = 72;
/** Of a toast with two lines, and of half a control above it. */
const COVERS = 100;
const MARGIN = 12;
const MAX_WIDTH = 440;
/** A toast that offers something, or tells of an error, stays longer. */
const STAY_MS = { short: 3500, long: 7000 };
/** The library's own animations are worklets, which Reanimated does not run in a browser. */
const ANIMATION = { enter: FadeInDown.duration(200), exit: FadeOut.duration(160) };

let lastId = 0;

/**
 * Hands a toast to sonner-native after the next frame, so that mounting it does not delay the result that it reports.
 * Returns a function that removes it.
 */
function openToast(options: ToastOptions, onShow: () => void): () => void {
  const { text, detail, error, actions } = options;
  const id = ++lastId;
  const isCurrent = () => id === lastId && useToast.getState().current === options;
  const onClose = () => isCurrent() && dismissToast();
  let held = false;
  // Showing the same id again restarts its timer. The library has no other way to pause it for a mouse or the focus.
  function showFor(duration: number) {
    held = duration === Infinity;
    if (isCurrent()) toast.custom(card, { id, duration, onDismiss: onClose, onAutoClose: onClose });
  }
  const startTimer = () => showFor(actions || error ? STAY_MS.long : STAY_MS.short);
  const card = <ToastCard {...options} onHold={() => held || showFor(Infinity)} onRelease={startTimer} />;
  requestAnimationFrame(() =>
    setTimeout(() => {
      if (!isCurrent()) return;
      onShow();
      startTimer();
      announce(detail ? `${text}. ${detail}` : text);
    }),
  );
  return () => void toast.dismiss(id);
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.min(width - 2 * MARGIN, MAX_WIDTH);
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const offset = Math.max(insets.bottom, keyboard) + OFFSET;
  const [above, setAbove] = useState<number>();
  const place = useEffectEvent((options: ToastOptions) => {
    const y = heightToKeepOff();
    setAbove(options.above ?? (y > height - offset - COVERS ? y - TOUCH_TARGET : undefined));
  });
  useEffect(() => {
    let remove: (() => void) | undefined;
    return useToast.subscribe(({ current }) => {
      remove?.();
      remove = current && openToast(current, () => place(current));
    });
  }, []);
  // A toast would lie on the buttons of a sheet that opens.
  useEffect(() => useLayers.subscribe((now, before) => now.layers.length > before.layers.length && dismissToast()), []);
  return (
    <Toaster
      position="bottom-center"
      offset={offset}
      // As wide as the card, so that touches beside it pass. It spans the height, since Android's screen reader skips
      // what lies outside its parent.
      positionerStyle={{ top: 0, height: above, left: (width - cardWidth) / 2, width: cardWidth }}
      // On iOS that overlay would keep VoiceOver from the rest of the screen while a toast shows.
      fullWindowOverlay={false}
      visibleToasts={1}
      swipeToDismissDirection="left"
      animation={ANIMATION}
    />
  );
}
