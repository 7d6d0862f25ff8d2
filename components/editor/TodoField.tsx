import { resumesWork, type TodoItem } from '@/core/edits/progress';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { newId } from '@/platform/ids';
import { Section } from '@/ui/Layout';
import { TodoItems } from '../todo/TodoItems';
import type { Editor } from './useEditor';

export function TodoField({ editor: { task, form, progress, set, errorAt } }: { editor: Editor }) {
  const t = useMessages(fieldMessages);
  const items = form.todos ?? task.todos;
  const { nextTodo } = form;
  const nextError = errorAt('todos') ?? (nextTodo && errorAt('todos', nextTodo.id));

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
    if (!nextTodo || nextError) return;
    change([...items, nextTodo]);
    set({ nextTodo: undefined });
  }

  return (
    <Section title={t.todos}>
      <TodoItems
        items={items}
        errorOf={(id) => errorAt('todos', id)}
        onChange={change}
        next={{
          text: nextTodo?.text ?? '',
          error: nextError,
          onChangeText: (text) =>
            set({ nextTodo: text ? { id: nextTodo?.id ?? newId(), text, done: false } : undefined }),
          onAdd: add,
        }}
      />
    </Section>
  );
}
