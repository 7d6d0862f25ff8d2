import { useState, type ReactNode } from 'react';
import type { HeaderCell } from '@/core/gantt/scale';
import { Slots } from '@/core/gantt/slots';

/** Like `useRecycled`, for stretches of days. */
export const useRecycledCells = <Cell extends HeaderCell>(
  cells: readonly Cell[],
  draw: (cell: Cell, key: number) => ReactNode,
): ReactNode[] => useRecycled(cells, (cell) => cell.first, draw);

/**
 * Draws each item under the key that it had, and one that comes under the key of one that has gone, so that it takes
 * over its views. That jumbles their order, so it is only for what screen readers skip.
 */
export function useRecycled<Item>(
  items: readonly Item[],
  idOf: (item: Item, index: number) => unknown,
  draw: (item: Item, key: number, index: number) => ReactNode,
): ReactNode[] {
  const [slots] = useState(() => new Slots());
  return slots.fill(items.map(idOf)).map((index, key) => (index < 0 ? null : draw(items[index]!, key, index)));
}
