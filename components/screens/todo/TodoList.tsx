import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Task } from '@/core/plan/plan';
import { focusedInput } from '@/platform/focus';
import { SCROLLS_VERTICALLY } from '@/platform/pointer';
import { DRAG_HIDES_KEYBOARD } from '@/platform/text-input';
import { List, type ListRef, type ListRenderItem } from '@/ui/List';
import { useIsCovered } from '@/ui/Overlay';
import { KEEP_OFFSET, reveal, ScrollerContext, useListScroller } from '@/ui/ScrollArea';
import { TOUCH_TARGET } from '@/ui/theme';
import { usePref } from '@/components/shared/state/project';
import { usePanelWidth } from '@/components/shared/layout/panel';
import { todoRows, type TodoRow } from './rows';
import { isOpen, useTodoState, useTodoStore } from './state';
import { Checklist, TodoTask } from './TodoTask';
import type { TodoActions } from './useTodoActions';

export const LIST_WIDTH = 680;
/** A scroll this soon after typing is the system following the caret, not the user leaving the field. */
const CARET_SCROLL_MS = 1000;

const keyOf = ({ task, from }: TodoRow) => `${task.id} ${from}`;
const typeOf = ({ from }: TodoRow) => (from ? 'items' : 'task');

/** A row of which less than a line shows does not count. */
function firstRowInSight(list: ListRef<TodoRow> | null): number {
  const index = list?.getFirstVisibleIndex() ?? 0;
  const box = list?.getLayout(index);
  return box && box.y + box.height - list!.getAbsoluteLastScrollOffset() < TOUCH_TARGET ? index + 1 : index;
}

export function TodoList({ tasks, actions }: { tasks: readonly Task[]; actions: TodoActions }) {
  const list = useRef<ListRef<TodoRow>>(null);
  const viewport = useRef<View>(null);
  const inset = 8 + Math.max(0, (usePanelWidth() - LIST_WIDTH) / 2);
  const mode = usePref('todoMode');
  const editing = useTodoState((state) => state.editing);
  const flipped = useTodoState((state) => state.flipped);
  // In edit mode a list stays in one row, so that its items can be dragged from end to end.
  const rows = useMemo(
    () => todoRows(tasks, (task) => !editing && isOpen(flipped, mode, task.id)),
    [tasks, editing, flipped, mode],
  );
  // Edit mode has other rows, of other heights, so it is a new list. That opens at the task that was at the top.
  const [topTaskId, setTopTaskId] = useState<string>();
  const noteTopTask = useEffectEvent(() => setTopTaskId(rows[firstRowInSight(list.current)]?.task.id));
  const store = useTodoStore();
  useEffect(() => store.subscribe((state, before) => state.editing !== before.editing && noteTopTask()), [store]);
  const topRow = rows.findIndex(({ task }) => task.id === topTaskId);
  const covered = useIsCovered();
  const scroller = useListScroller(list, viewport);
  // The keyboard takes the list's room, and each added item pushes its field down.
  const revealFocus = () => void (covered || reveal(scroller, focusedInput()));
  // Scrolling changes the content's size too, as rows are measured, and must not lead back to the field.
  const typedAt = useRef<number | null>(null);
  useEffect(
    () => store.subscribe((state, before) => void (state.typed !== before.typed && (typedAt.current = Date.now()))),
    [store],
  );
  const onScroll = () => {
    if (typedAt.current !== null && Date.now() - typedAt.current > CARET_SCROLL_MS) typedAt.current = null;
  };
  const renderItem = useCallback<ListRenderItem<TodoRow>>(
    ({ item: { task, from } }) =>
      from ? <Checklist task={task} from={from} actions={actions} /> : <TodoTask task={task} actions={actions} />,
    [actions],
  );
  return (
    <ScrollerContext value={scroller}>
      <View ref={viewport} collapsable={false} onLayout={revealFocus} style={styles.fill}>
        <List
          key={String(editing)}
          ref={list}
          testID="todo-list"
          data={rows}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={topRow > 0 ? topRow : undefined}
          onOffset={scroller.onOffset}
          drawDistance={150}
          maintainVisibleContentPosition={KEEP_OFFSET}
          keyboardShouldPersistTaps="handled"
          {...DRAG_HIDES_KEYBOARD}
          onScroll={onScroll}
          onContentSizeChange={() => typedAt.current !== null && revealFocus()}
          contentContainerStyle={[SCROLLS_VERTICALLY, styles.content, { paddingHorizontal: inset }]}
        />
      </View>
    </ScrollerContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1, paddingBottom: 8 } });
