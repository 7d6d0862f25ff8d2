import { createContext, use, useRef, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import type { Highlight } from '@/core/gantt/highlight';
import { shownTask, type Layout, type Row } from '@/core/gantt/layout';
import { sameValue } from '@/core/model/groups';
import type { Task } from '@/core/plan/plan';
import type { Interaction } from './interaction';
import type { Metrics } from './metrics';
import { isInspecting, type InteractionState } from './modes';
import type { Scene, SheetName } from './scene';
import type { Viewport } from './viewport';

export interface Chart {
  viewport: Viewport;
  interaction: Interaction;
  metrics: Metrics;
}

export const ChartContext = createContext<Chart | null>(null);
/** Separate from ChartContext, since every edit changes it. */
export const LayoutContext = createContext<Layout | null>(null);
export const HighlightContext = createContext<Highlight | undefined>(undefined);

export const useChart = (): Chart => use(ChartContext)!;
export const useLayout = (): Layout => use(LayoutContext)!;
export const useHighlight = (): Highlight | undefined => use(HighlightContext);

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

/** The task that has the grips and the card. */
export const useInspected = (): Task | undefined =>
  shownTask(
    useLayout(),
    useInteraction((state) => (isInspecting(state) ? state.focusId : null)),
  );

/** The zoom that a sheet is drawn at, and the position that its views count from. */
export interface Drawn {
  zoom: number;
  origin: number;
}

/** How a sheet is drawn, and between which positions of the time axis. */
export function useDrawnTime(name: SheetName): Drawn & { left: number; right: number } {
  const [zoom, origin, left, right] = useScene(
    ({ sheets: { [name]: sheet } }) => [sheet.zoom, sheet.origin, ...sheet.time] as const,
  );
  return { zoom, origin, left, right };
}

/** The rows that a sheet draws, with the number and the key of the first. */
export function useDrawnRows(name: SheetName): { rows: readonly Row[]; first: number; firstKey: number } {
  const { rows } = useLayout();
  const [from, last, skipped] = useScene(
    ({ sheets: { [name]: sheet } }) => [...sheet.rows, sheet.skippedRows] as const,
  );
  const first = Math.max(from, 0);
  return { rows: rows.slice(first, last + 1), first, firstKey: first - skipped };
}
