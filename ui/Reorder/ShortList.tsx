import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScroller } from '../ScrollArea';
import { TOUCH_TARGET } from '../theme';
import { gapForStep, Reorder, ReorderHandle, type DragList } from '.';

interface ShortListProps<Item> {
  items: readonly Item[];
  labelOf(item: Item): string;
  /** A row's content, right of its handle. */
  renderItem(item: Item): ReactNode;
  onChange(items: Item[]): void;
}

/** More than a screen holds. */
const FIRST_ROWS = 20;

/** A reorderable list with every row mounted, inside a ScrollArea. A long one mounts its first rows before the rest. */
export function ShortList<Item extends { id: string }>({ items, labelOf, renderItem, onChange }: ShortListProps<Item>) {
  // Heights rather than positions: a browser reports no layout for a row that only moved.
  const [heights] = useState(() => new Map<string, number>());
  const mounted = useDeferredValue(Infinity, items.length > FIRST_ROWS ? FIRST_ROWS : Infinity);
  const heightOf = (item: Item) => heights.get(item.id) ?? 0;
  const gaps: [number, number] = [0, items.length];
  const list: DragList = {
    count: items.length,
    boxOf: (index) =>
      items[index] && {
        y: items.slice(0, index).reduce((y, item) => y + heightOf(item), 0),
        height: heightOf(items[index]),
      },
    scroller: useScroller(),
    scrollsInside: false,
    gapsFor: () => gaps,
  };
  const move = (index: number, gap: number | null) => {
    const others = (part: readonly Item[]) => part.filter((item) => item !== items[index]);
    if (gap !== null) onChange([...others(items.slice(0, gap)), items[index]!, ...others(items.slice(gap))]);
  };
  return (
    <Reorder list={list} labelOf={(index) => labelOf(items[index]!)} onMove={move}>
      {items.slice(0, mounted).map((item, index) => (
        <View
          key={item.id}
          style={styles.row}
          onLayout={(event) => heights.set(item.id, event.nativeEvent.layout.height)}
        >
          <ReorderHandle name={labelOf(item)} onStep={(step) => move(index, gapForStep(step, index, gaps))} />
          {renderItem(item)}
        </View>
      ))}
      {items.length > mounted && <View style={{ height: (items.length - mounted) * TOUCH_TARGET }} />}
    </Reorder>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'flex-start' } });
