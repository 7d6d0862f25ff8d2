import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastOptions {
  text: string;
  /** A second, smaller line. */
  detail?: string;
  error?: boolean;
  /** A y position in the window that the toast stays above, where the screen below is needed for the next gesture. */
  above?: number;
  actions?: readonly ToastAction[];
}

/** The toast that ToastHost shows, or is about to. */
export const useToast = create<{ current?: ToastOptions }>(() => ({}));

/** A toast comes this soon after the edit that it reports. */
const REPORTED_WITHIN_MS = 2000;
let finger = { y: 0, at: -Infinity };

/** Keeps the toast of the edit that follows off a height in the window, where the finger is likely to act again. */
export const keepToastOff = (y: number): void => void (finger = { y, at: Date.now() });

export const heightToKeepOff = (): number => (Date.now() - finger.at < REPORTED_WITHIN_MS ? finger.y : 0);

/** Shows one toast at a time, in place of the last, and reads it out. */
export const showToast = (options: ToastOptions): void => useToast.setState({ current: options });

export const dismissToast = (): void => useToast.setState({ current: undefined });
