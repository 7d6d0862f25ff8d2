import { createContext, use, useRef, useSyncExternalStore, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';
import { barOf, sideOf, type Layout } from '@/core/gantt/layout';
import type { Range } from '@/core/gantt/range';
import { sameValue } from '@/core/model/groups';
import { DRAW_AHEAD } from '@/platform/surface';
import type { InteractionState, Interaction } from './interaction';
import type { Metrics } from './metrics';
import { LEAD, type Scene } from './scene';
import type { Viewport } from './viewport';

export interface Chart {
  viewport: Viewport;
  interaction: Interaction;
  metrics: Metrics;
}

export const ChartContext = createContext<Chart | null>(null);
/** Separate from ChartContext, since every edit changes it. */
export const LayoutContext = createContext<Layout | null>(null);

export const useChart = (): Chart => use(ChartContext)!;
export const useLayout = (): Layout => use(LayoutContext)!;

/** A selected list counts as unchanged while its items are. This runs on every frame, where `useShallow` is too slow. */
function usePart<State, Part>(store: StoreApi<State>, select: (state: State) => Part): Part {
  const last = useRef<Part>(undefined);
  return useSyncExternalStore(store.subscribe, () => {
    const part = select(store.getState());
    if (!sameValue(last.current, part)) last.current = part;
    return last.current as Part;
  });
}

export const useScene = <Part>(select: (scene: Scene) => Part): Part => usePart(useChart().viewport.scene, select);

export const useInteraction = <Part>(select: (state: InteractionState) => Part): Part =>
  usePart(useChart().interaction.state, select);

/** The first and the last row to draw. */
export const rowsOf = ({ drawnRows }: Scene, { rows }: Layout): Range => [
  Math.max(drawnRows[0], 0),
  Math.min(drawnRows[1], rows.length - 1),
];

/** The rows to draw: the number and the key of the first and, for each, where its bar lies from the view. */
export function useRowsInView(): { first: number; firstKey: number; sides: number[] } {
  const layout = useLayout();
  const [first, skipped, ...sides] = useScene((scene) => {
    const [from, to] = rowsOf(scene, layout);
    const view = { left: scene.arrowView[0], right: scene.arrowView[1] };
    const shown = layout.rows.slice(from, to + 1);
    return [from, scene.skippedRows, ...shown.map((task) => sideOf(barOf(task, scene.zoom), view))] as const;
  });
  return { first, firstKey: first - skipped, sides };
}

/**
 * Draws a run of numbers in a ring of keys, so that one that comes takes over the views of one that has gone. That
 * jumbles their order, so it is only for what screen readers skip.
 */
export function recycled(first: number, last: number, keys: number, draw: (n: number, key: number) => ReactNode) {
  const ring = new Array<ReactNode>(Math.max(keys, last - first + 1)).fill(null);
  for (let n = first; n <= last; n++) {
    const key = ((n % ring.length) + ring.length) % ring.length;
    ring[key] = draw(n, key);
  }
  return ring;
}

/** How many stretches of this width are drawn at most, unless a pinch is under way. */
export const mostColumns = ({ width }: Metrics, size: number): number =>
  Math.ceil((width + 2 * DRAW_AHEAD + LEAD.pixels) / size) + 2;

/** How many bands of this many rows are drawn at most. */
export const mostBands = ({ maxHeight, rowHeight }: Metrics, size: number): number =>
  Math.ceil(((maxHeight + 2 * DRAW_AHEAD) / rowHeight + LEAD.rows + 2) / size) + 1;
