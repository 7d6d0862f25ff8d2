import { create } from 'zustand';
import { haptics } from '@/platform/haptics';
import type { Exceptions } from './exceptions';

interface Selection {
  /** Null outside selection mode. It may hold tasks that are hidden, or that have been deleted since. */
  ids: ReadonlySet<string> | null;
  /** The task tapped last, from which a range starts. */
  anchorId: string | null;
  /** What the last batch left undone, until the selection changes. */
  exceptions?: Exceptions;
}

/** The tasks chosen for a batch edit. The Task List and the Gantt chart share it. */
export const useSelection = create<Selection>(() => ({ ids: null, anchorId: null }));

const NONE: ReadonlySet<string> = new Set();

export const useSelectedIds = (): ReadonlySet<string> => useSelection((selection) => selection.ids ?? NONE);
export const useIsSelecting = (): boolean => useSelection((selection) => selection.ids !== null);
export const isSelecting = (): boolean => useSelection.getState().ids !== null;

export const endSelection = (): void => useSelection.setState({ ids: null, anchorId: null, exceptions: undefined });

/** Enters selection mode with exactly these tasks. */
export function selectOnly(ids: Iterable<string>, exceptions?: Exceptions): void {
  useSelection.setState({ ids: new Set(ids), exceptions });
}

export function selectMore(ids: Iterable<string>): void {
  haptics.select();
  selectOnly([...(useSelection.getState().ids ?? []), ...ids]);
}

export function deselect(ids: Iterable<string>): void {
  const remaining = new Set(useSelection.getState().ids);
  for (const id of ids) remaining.delete(id);
  haptics.select();
  selectOnly(remaining);
}

/** Selects all these tasks or, if they all are selected, none of them. */
export function toggleAll(tasks: readonly { id: string }[]): void {
  const selected = useSelection.getState().ids;
  const ids = tasks.map(({ id }) => id);
  (ids.every((id) => selected?.has(id)) ? deselect : selectMore)(ids);
}

export function toggleSelected(id: string): void {
  toggleAll([{ id }]);
  useSelection.setState({ anchorId: id });
}

/** Adds the rows from the task tapped last to this one, in the order in which they are shown. */
export function selectRangeTo(id: string, shown: readonly { id: string }[]): void {
  const { anchorId } = useSelection.getState();
  const to = shown.findIndex((task) => task.id === id);
  const anchor = shown.findIndex((task) => task.id === anchorId);
  const from = anchor < 0 ? to : anchor;
  selectMore(shown.slice(Math.min(from, to), Math.max(from, to) + 1).map((task) => task.id));
  useSelection.setState({ anchorId: id });
}
