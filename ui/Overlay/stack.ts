import type { ReactNode } from 'react';
import { create } from 'zustand';
import { releaseFocus } from '@/platform/focus';
import { shieldLastTap } from './TapShield';

export interface Layer {
  id: number;
  content: ReactNode;
  /** It is on its way out, and takes no more input. */
  closing: boolean;
  restoreFocus(): void;
  /** What a tap outside, Back or Esc does. The layer's content may replace it, to ask first. */
  dismiss: { current: () => void };
}

export const useLayers = create<{ layers: readonly Layer[] }>(() => ({ layers: [] }));

const update = (change: (layers: readonly Layer[]) => readonly Layer[]) =>
  useLayers.setState(({ layers }) => ({ layers: change(layers) }));

let lastId = 0;

/** Shows a sheet, menu or dialog above everything else. The content keeps its own state and closes itself. */
export function present(content: ReactNode): void {
  const id = ++lastId;
  const layer = {
    id,
    content,
    closing: false,
    restoreFocus: releaseFocus(),
    dismiss: { current: () => closeLayer(id) },
  };
  shieldLastTap();
  update((layers) => [...layers, layer]);
}

export function closeLayer(id: number): void {
  const layer = useLayers.getState().layers.find((other) => other.id === id);
  if (!layer || layer.closing) return;
  releaseFocus();
  layer.restoreFocus();
  shieldLastTap();
  update((layers) => layers.map((other) => (other === layer ? { ...layer, closing: true } : other)));
}

export const removeLayer = (id: number): void => update((layers) => layers.filter((layer) => layer.id !== id));

/** At once, and without asking. */
export const removeAllLayers = (): void => update(() => []);

/** Dismisses every layer, from the top down. One with unsaved input asks first. */
export function dismissLayers(): void {
  for (const layer of [...useLayers.getState().layers].reverse()) if (!layer.closing) layer.dismiss.current();
}

/** For a screen's shortcuts, which are off while a layer is open. */
export const UNLESS_COVERED = { when: () => useLayers.getState().layers.every((layer) => layer.closing) };

/** Whether a layer is open. */
export const useIsCovered = (): boolean => useLayers(({ layers }) => layers.some((layer) => !layer.closing));
