import { create } from 'zustand';
import { announce } from '@/platform/announce';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastOptions {
  text: string;
  /** A second, smaller line. */
  detail?: string;
  error?: boolean;
  /** A height in the window to stand above, where the screen below it is needed for the next gesture. */
  above?: number;
  actions?: readonly ToastAction[];
}

/** The toast that shows, and how many have. */
export const useToast = create<{ notice?: ToastOptions; count: number }>(() => ({ count: 0 }));

export const dismissToast = (): void => useToast.setState({ notice: undefined });

/** Shows one toast at a time, in place of the last, and reads it out. */
export function showToast(notice: ToastOptions): void {
  useToast.setState(({ count }) => ({ notice, count: count + 1 }));
  announce(notice.detail ? `${notice.text}. ${notice.detail}` : notice.text);
}
