import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findTask } from '@/core/plan/plan';
import { DRAG_HIDES_KEYBOARD } from '@/platform/text-input';
import { useFontScale } from '@/platform/text-size';
import type { ProjectStore } from '@/store/project-store';
import { List, type ListRef, type ListRenderItem } from '@/ui/List';
import { Reorder, type DragList } from '@/ui/Reorder';
import { KEEP_OFFSET, useListScroller } from '@/ui/ScrollArea';
import { isSelecting } from '@/components/shared/batch/selection';
import { usePref, useProject, useProjectState } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { usePanelWidth } from '@/components/shared/layout/panel';
import { GroupHeader } from './GroupHeader';
import { gapsAround, isHeader, rowKey, type ListRow } from './rows';
import type { RowDisplay } from './RowSummary';
import { TaskRow } from './TaskRow';
import { useRowActions } from './useRowActions';

export const LIST_WIDTH = 860;
const NEW_LIST_ON = ['searchText', 'filter', 'sortKey', 'groupByStatus'] as const;
/** Lets the last row scroll clear of a toast. */
const TOAST_ROOM = 70;
const COLUMNS_FROM = 700;

/** The top row of each project's list, so that coming back from another view finds the same place. */
const topRows = new WeakMap<ProjectStore, number>();

const typeOf = (row: ListRow) => (isHeader(row) ? 'header' : 'task');

interface Props {
  rows: readonly ListRow[];
  /** A task that has just been added, to bring into view. */
  addedId?: string;
  onAdded(id: string): void;
}

export const TaskRows = memo(function TaskRows({ rows, addedId, onAdded }: Props) {
  const project = useProject();
  const list = useRef<ListRef<ListRow>>(null);
  const viewport = useRef<View>(null);
  const scroller = useListScroller(list, viewport);
  const width = usePanelWidth();
  const columns = width / useFontScale() >= COLUMNS_FROM;
  const inset = Math.max(0, (width - LIST_WIDTH) / 2);
  const calendar = useProjectState((state) => state.plan.calendar);
  const compact = usePref('compact');
  const showNotes = usePref('showNotes');
  const draggable = usePref('sortKey') === 'manual';
  const now = useNow();
  const actions = useRowActions(rows, onAdded);
  const display = useMemo<RowDisplay>(
    () => ({ calendar, compact, showNotes, columns, draggable }),
    [calendar, compact, showNotes, columns, draggable],
  );

  const renderItem = useCallback<ListRenderItem<ListRow>>(
    ({ item }) =>
      isHeader(item) ? (
        <GroupHeader group={item} />
      ) : (
        <TaskRow id={item.id} now={now} display={display} actions={actions} />
      ),
    [display, actions, now],
  );

  const [topRow, setTopRow] = useState(() => Math.min(topRows.get(project) ?? 0, rows.length - 1));
  const revealed = useRef<string | undefined>(undefined);
  useEffect(() => {
    if (addedId === revealed.current) return;
    revealed.current = addedId;
    const index = rows.findIndex((row) => rowKey(row) === addedId);
    const visible = list.current?.computeVisibleIndices();
    if (index < 0 || !visible || (index > visible.startIndex && index < visible.endIndex)) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false });
  }, [addedId, rows]);

  // Another search, filter or order is another list, read from its top.
  useEffect(
    () =>
      project.state.subscribe(({ prefs }, before) => {
        if (!NEW_LIST_ON.some((key) => prefs[key] !== before.prefs[key])) return;
        // FlashList keeps going back to its initial row for a moment after it mounts.
        setTopRow(0);
        list.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [project],
  );

  const dragList: DragList = {
    count: rows.length,
    boxOf: (index) => (index >= 0 && index < rows.length ? list.current?.getLayout(index) : undefined),
    gapsFor: (index) => (isSelecting() ? null : gapsAround(rows, index)),
    scrollsInside: true,
    scroller,
  };

  return (
    <View ref={viewport} collapsable={false} style={styles.fill}>
      <Reorder
        list={dragList}
        enabled={draggable}
        inset={inset}
        labelOf={(index) => findTask(project.plan, rowKey(rows[index]!))?.name ?? ''}
        onMove={actions.move}
        style={styles.fill}
      >
        <List
          ref={list}
          testID="task-list"
          data={rows}
          renderItem={renderItem}
          keyExtractor={rowKey}
          getItemType={typeOf}
          initialScrollIndex={topRow || undefined}
          drawDistance={150}
          maintainVisibleContentPosition={KEEP_OFFSET}
          keyboardShouldPersistTaps="handled"
          {...DRAG_HIDES_KEYBOARD}
          contentContainerStyle={{ paddingHorizontal: inset, paddingBottom: TOAST_ROOM }}
          onScroll={() => topRows.set(project, list.current?.getFirstVisibleIndex() ?? 0)}
        />
      </Reorder>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
