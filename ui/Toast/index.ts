import { create } from 'zustand';
import { announce } from '@/platform/announce';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Notice {
  text: string;
  /** A second, smaller line. */
  detail?: string;
  error?: boolean;
  actions?: readonly ToastAction[];
}

export const useToast = create<{ notice?: Notice }>(() => ({}));

export const dismissToast = (): void => useToast.setState({ notice: undefined });

/** Shows one toast at a time, in place of the last, and reads it out. */
export function showToast(notice: Notice): void {
  useToast.setState({ notice });
  announce(notice.detail ? `${notice.text}. ${notice.detail}` : notice.text);
}
