import type { View, ViewProps } from 'react-native';
import type * as Native from './focus';

export const coveredProps: typeof Native.coveredProps = (covered) =>
  (covered ? { 'aria-hidden': true, inert: true } : {}) as ViewProps;

export const releaseFocus: typeof Native.releaseFocus = () => {
  const element = document.activeElement as HTMLElement | null;
  // Only someone who came by the keyboard wants it back; for others a text field would raise the on-screen one.
  const byKeyboard = element?.matches(':focus-visible:not(input, textarea)');
  element?.blur();
  return () => {
    if (byKeyboard) requestAnimationFrame(() => element?.focus({ preventScroll: true }));
  };
};

export const focusedInput: typeof Native.focusedInput = () =>
  document.activeElement?.matches('input, textarea') ? (document.activeElement as unknown as View) : null;

// Making the rest of the page inert would do the same, at the price of styling all of it anew.
export const trapFocus: typeof Native.trapFocus = (view) => {
  const listener = (event: KeyboardEvent) => {
    if (event.key !== 'Tab') return;
    const inside = (view as unknown as HTMLElement).querySelectorAll<HTMLElement>('input, textarea, [tabindex="0"]');
    const stops = event.shiftKey ? [...inside].reverse() : [...inside];
    const index = stops.indexOf(document.activeElement as HTMLElement);
    event.preventDefault();
    stops[(index + 1) % stops.length]?.focus();
    if (document.activeElement instanceof HTMLInputElement) document.activeElement.select();
  };
  addEventListener('keydown', listener, true);
  return () => removeEventListener('keydown', listener, true);
};
