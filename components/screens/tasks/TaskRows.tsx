import { memo, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { findTask } from '@/core/plan/plan';
import { DRAG_HIDES_KEYBOARD } from '@/platform/text-input';
import { useFontScale } from '@/platform/text-size';
import { List, SHORT_ROWS, type ListRef, type ListRenderItem } from '@/ui/List';
import { Reorder, type DragList } from '@/ui/Reorder';
import { KEEP_OFFSET, useListScroller } from '@/ui/ScrollArea';
import { isSelecting } from '@/components/shared/batch/selection';
import { usePref, useProject, useProjectState } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { usePanelWidth } from '@/components/shared/layout/panel';
import { GroupHeader } from './GroupHeader';
import { gapsAround, isHeader, kindOf, rowKey, type ListRow } from './rows';
import type { RowDisplay } from './RowSummary';
import { TaskRow } from './TaskRow';
import { useListPlace } from './useListPlace';
import { useRowActions } from './useRowActions';

export const LIST_WIDTH = 860;
/** Lets the last row scroll clear of a toast. */
const TOAST_ROOM = 70;
const COLUMNS_FROM = 700;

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
  const agreedPlan = useProjectState((state) => state.plan.agreedPlan);
  const resources = useProjectState((state) => state.plan.resources);
  const resourceNames = useMemo(() => new Map(resources.map(({ id, name }) => [id, name])), [resources]);
  const compact = usePref('compact');
  const showNotes = usePref('showNotes');
  const draggable = usePref('sortKey') === 'manual';
  const now = useNow();
  const actions = useRowActions(rows, onAdded);
  const display = useMemo<RowDisplay>(
    () => ({ calendar, agreedPlan, resourceNames, compact, showNotes, columns, draggable }),
    [calendar, agreedPlan, resourceNames, compact, showNotes, columns, draggable],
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

  const place = useListPlace(list, rows, addedId);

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
          getItemType={kindOf}
          {...SHORT_ROWS}
          {...place}
          onOffset={scroller.onOffset}
          drawDistance={150}
          maintainVisibleContentPosition={KEEP_OFFSET}
          keyboardShouldPersistTaps="handled"
          {...DRAG_HIDES_KEYBOARD}
          contentContainerStyle={{ paddingHorizontal: inset, paddingBottom: TOAST_ROOM }}
        />
      </Reorder>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
