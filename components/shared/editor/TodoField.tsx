import { memo } from 'react';
import { resumesWork, withTodos, type TodoItem } from '@/core/edits/progress';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Section } from '@/ui/Layout';
import { NO_NEW_ITEMS } from '@/components/shared/fields/ItemAdder';
import { TodoItems } from '@/components/shared/fields/TodoItems';
import type { Editor } from './useEditor';

type Props = Pick<Editor, 'task' | 'progress' | 'set' | 'errorAt'> & Pick<Editor['form'], 'todos' | 'nextTodos'>;

export const TodoField = memo(function TodoField({ task, progress, set, errorAt, ...form }: Props) {
  const t = useMessages(fieldMessages);
  const items = form.todos ?? task.todos;
  const { nextTodos = NO_NEW_ITEMS } = form;

  function change(todos: readonly TodoItem[]) {
    // The last thing that the user did decides the status, and the percent that an emptied list leaves behind.
    const resumed = resumesWork(progress.status, { from: items, to: todos });
    const emptied = todos.length === 0 && items !== task.todos;
    set({
      todos,
      ...(resumed && { status: 'inProgress' }),
      ...(emptied && { status: progress.status, percent: String(progress.percent) }),
    });
  }
  function add() {
    change(withTodos(items, nextTodos.items));
    set({ nextTodos: undefined });
  }

  return (
    <Section title={t.todos}>
      <TodoItems
        items={items}
        errorOf={(id) => errorAt('todos', id)}
        onChange={change}
        next={{
          value: nextTodos,
          errorOf: (id) => errorAt('todos', id),
          onChange: (value) => set({ nextTodos: value.text ? value : undefined }),
          onAdd: add,
        }}
      />
    </Section>
  );
});
