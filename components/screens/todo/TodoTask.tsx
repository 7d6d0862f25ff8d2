import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { taskColour } from '@/core/model/colours';
import { problemAt } from '@/core/model/problems';
import type { Task, Todo } from '@/core/plan/plan';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { todoMessages } from '@/i18n/messages/todo';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import { CheckMark } from '@/ui/Checkbox';
import { Collapse } from '@/ui/Collapse';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { ROUND_TARGET, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { usePref, useProject } from '@/components/shared/state/project';
import { StatusMark } from '@/components/shared/task/StatusMark';
import { ITEMS_PER_ROW } from './rows';
import { isOpen, EMPTY_DRAFT, useTodoState } from './state';
import { TodoItems } from '@/components/shared/fields/TodoItems';
import { nextProblems, renameProblem, type TodoActions } from './useTodoActions';

interface Props {
  task: Task;
  actions: TodoActions;
}

const TickRow = memo(function TickRow({ todo, onTick }: { todo: Todo; onTick(todo: Todo): void }) {
  return (
    <Touchable role="checkbox" aria-checked={todo.done} onPress={() => onTick(todo)} style={styles.item}>
      <CheckMark checked={todo.done} />
      <Text tone={todo.done ? 'accent' : 'plain'} style={[styles.text, todo.done && styles.struck]}>
        {todo.text}
      </Text>
    </Touchable>
  );
});

/** One row's share of a task's items, to tick. */
export function Checklist({ task, from = 0, actions }: Props & { from?: number }) {
  const tick = useLatestCallback(({ id, done }: Todo) => {
    haptics.select();
    actions.change(
      task,
      task.todos.map((todo) => (todo.id === id ? { ...todo, done: !done } : todo)),
    );
  });
  return task.todos
    .slice(from, from + ITEMS_PER_ROW)
    .map((todo) => <TickRow key={todo.id} todo={todo} onTick={tick} />);
}

function EditableItems({ task, actions }: Props) {
  const project = useProject();
  const problemText = useProblemText();
  const { renames, next } = useTodoState((state) => state.typed.get(task.id)) ?? EMPTY_DRAFT;
  const problems = nextProblems(project.plan, task, next);
  return (
    <TodoItems
      items={task.todos}
      errorOf={(id) => problemText(renameProblem(renames[id]))}
      onChange={(items) => actions.change(task, items)}
      renaming={{
        textOf: (id) => renames[id],
        onType: (id, text) => actions.type(task.id, { renames: { ...renames, [id]: text } }),
        onLeave: () => actions.saveRenames(task.id),
      }}
      next={{
        value: next,
        errorOf: (id) => problemText(problemAt(problems, 'todos', id)),
        onChange: (value) => actions.type(task.id, { next: value }),
        onAdd: () => actions.saveNext(task.id),
      }}
    />
  );
}

/** A task's heading, and below it its items. */
export const TodoTask = memo(function TodoTask({ task, actions }: Props) {
  const t = useMessages(todoMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const openEditor = useOpenEditor();
  const editing = useTodoState((state) => state.editing);
  const mode = usePref('todoMode');
  const open = useTodoState((state) => isOpen(state.flipped, mode, task.id));
  const { id, todos, status, percent } = task;
  const folds = editing || todos.length > 0;
  const count = todos.length > 0 && `${todos.filter((todo) => todo.done).length}/${todos.length}`;
  const Items = editing ? EditableItems : Checklist;
  return (
    <View testID={`todo-task-${id}`} style={styles.task}>
      <View style={styles.line}>
        <Touchable
          aria-expanded={folds ? open : undefined}
          step={2}
          onPress={() => (folds ? actions.flip(id) : openEditor(id))}
          style={styles.heading}
        >
          <StatusMark status={status} percent={percent} colour={taskColour(task)} milestone={task.milestone} />
          <View style={styles.text}>
            <Text variant="strong" numberOfLines={2}>
              {task.name}
            </Text>
            <Text variant="secondary" tone="accent">
              {[count, formats.percent(percent), fields.statuses[status]].filter(Boolean).join(' · ')}
            </Text>
          </View>
          {folds && <Icon name={open ? 'keyboardArrowDown' : 'chevronRight'} />}
        </Touchable>
        <Touchable aria-label={t.openNamed(task.name)} onPress={() => openEditor(id)} style={styles.open}>
          <Icon name="moreHoriz" />
        </Touchable>
      </View>
      {folds && (
        <Collapse key={`${id} ${mode} ${editing}`} open={open}>
          <Items task={task} actions={actions} />
        </Collapse>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  task: { paddingTop: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  open: ROUND_TARGET,
  text: { flex: 1, minWidth: 0 },
  item: {
    minHeight: TOUCH_TARGET,
    marginLeft: 20,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  struck: { textDecorationLine: 'line-through' },
});
