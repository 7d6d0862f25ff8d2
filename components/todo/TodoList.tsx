import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Task } from '@/core/plan/plan';
import { focusedInput } from '@/platform/focus';
import { SCROLLS_VERTICALLY } from '@/platform/pointer';
import { useIsCovered } from '@/ui/Overlay';
import { reveal, ScrollerContext, type Scroller } from '@/ui/ScrollArea';
import { usePanelWidth } from '../shell/Shell';
import { TodoTask } from './TodoTask';
import type { TodoActions } from './useTodoActions';

export const LIST_WIDTH = 680;
const KEEP_OFFSET = { disabled: true };

export function TodoList({ tasks, actions }: { tasks: readonly Task[]; actions: TodoActions }) {
  const list = useRef<FlashListRef<Task>>(null);
  const viewport = useRef<View>(null);
  const inset = Math.max(0, (usePanelWidth() - LIST_WIDTH) / 2);
  const covered = useIsCovered();
  const scroller = useMemo<Scroller>(
    () => ({
      offset: () => list.current?.getAbsoluteLastScrollOffset() ?? 0,
      scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
      viewport: () => viewport.current,
    }),
    [],
  );
  // The keyboard takes the list's room, and each added item pushes its field down.
  const revealFocus = () => void (covered || reveal(scroller, focusedInput()));
  const renderItem = useCallback<ListRenderItem<Task>>(
    ({ item }) => <TodoTask task={item} actions={actions} />,
    [actions],
  );
  return (
    <ScrollerContext value={scroller}>
      <View ref={viewport} collapsable={false} onLayout={revealFocus} style={styles.fill}>
        <FlashList
          ref={list}
          testID="todo-list"
          data={tasks}
          renderItem={renderItem}
          keyExtractor={(task) => task.id}
          drawDistance={150}
          maintainVisibleContentPosition={KEEP_OFFSET}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={revealFocus}
          contentContainerStyle={[SCROLLS_VERTICALLY, styles.content, { paddingHorizontal: inset }]}
        />
      </View>
    </ScrollerContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { flexGrow: 1, paddingBottom: 8 } });
