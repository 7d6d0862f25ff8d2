import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { withTodos, type TodoItem } from '@/core/edits/progress';
import { saveTask } from '@/core/edits/save-task';
import type { Change } from '@/core/model/changes';
import type { Problem } from '@/core/model/problems';
import { fieldProblems } from '@/core/model/rules';
import { findTask, type Plan, type Task } from '@/core/plan/plan';
import { allDone } from '@/core/plan/progress';
import { useMessages } from '@/i18n';
import { todoMessages } from '@/i18n/messages/todo';
import { haptics } from '@/platform/haptics';
import { useKeepTyped } from '@/components/shared/deleted/useKeepTyped';
import { NO_NEW_ITEMS, type NewItems } from '@/components/shared/fields/ItemAdder';
import { useProject } from '@/components/shared/state/project';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';
import { EMPTY_DRAFT, useTodoStore, type TodoDraft } from './state';

export const renameProblem = (text: string | undefined): Problem | undefined =>
  fieldProblems('todos', { text: text?.trim() })[0];

/** Why the typed items cannot be added to the task. */
export function nextProblems(plan: Plan, task: Task, { items }: NewItems): readonly Problem[] {
  if (items.length === 0) return [];
  const outcome = saveTask(plan, task.id, { todos: { from: task.todos, to: withTodos(task.todos, items) } });
  return outcome.ok ? [] : outcome.problems;
}

/** A task's items, with the typed names that the rules accept. */
const renamed = (task: Task, renames: TodoDraft['renames']): TodoItem[] =>
  task.todos.map((todo) => {
    const text = renames[todo.id];
    return text === undefined || renameProblem(text) ? todo : { ...todo, text };
  });

/** What saving a task's typed text would write. */
function typedChanges(plan: Plan, taskId: string, { renames, next }: TodoDraft): readonly Change[] {
  const task = findTask(plan, taskId);
  if (!task) return [];
  const to = withTodos(renamed(task, renames), nextProblems(plan, task, next).length > 0 ? [] : next.items);
  const outcome = saveTask(plan, taskId, { todos: { from: task.todos, to } });
  return outcome.ok ? outcome.changes : [];
}

/** The edits of the To Do view. Each is saved at once, but typed text only when it is finished. */
export function useTodoActions() {
  const t = useMessages(todoMessages);
  const project = useProject();
  const store = useTodoStore();
  const commands = useTaskCommands();

  const change = useLatestCallback((task: Task, to: readonly TodoItem[]) => {
    const gone = to.length < task.todos.length && task.todos.find((todo) => !to.some(({ id }) => id === todo.id));
    const { editing, edited } = store.getState();
    if (editing && !edited.has(task.id)) store.setState({ edited: new Set(edited).add(task.id) });
    if (allDone(to) && !allDone(task.todos)) haptics.complete();
    const options = gone ? { detail: t.deleted(gone.text) } : { quiet: true };
    commands.update(task.id, { todos: { from: task.todos, to } }, options);
  });

  const actions = useMemo(() => {
    const typedIn = (id: string) => store.getState().typed.get(id) ?? EMPTY_DRAFT;

    function type(id: string, patch: Partial<TodoDraft>) {
      const own = { ...typedIn(id), ...patch };
      const typed = new Map(store.getState().typed).set(id, own);
      if (own.next.text === '' && Object.keys(own.renames).length === 0) typed.delete(id);
      store.setState({ typed });
    }

    /** Text that cannot be saved stays in its field, with the reason. */
    function saveRenames(id: string) {
      const task = findTask(project.plan, id);
      if (!task) return type(id, EMPTY_DRAFT);
      const { renames } = typedIn(id);
      const refused = task.todos.filter((todo) => renameProblem(renames[todo.id]));
      change(task, renamed(task, renames));
      type(id, { renames: Object.fromEntries(refused.map((todo) => [todo.id, renames[todo.id]!])) });
    }

    function saveNext(id: string) {
      const task = findTask(project.plan, id);
      const { next } = typedIn(id);
      if (task && nextProblems(project.plan, task, next).length > 0) return haptics.refuse();
      if (task && next.items.length > 0) change(task, withTodos(task.todos, next.items));
      type(id, { next: NO_NEW_ITEMS });
    }

    return {
      change,
      type,
      saveRenames,
      saveNext,
      /** Saves all typed text that can be saved. */
      saveTyped() {
        for (const id of store.getState().typed.keys()) {
          saveRenames(id);
          saveNext(id);
        }
      },
      flip(id: string) {
        const flipped = new Set(store.getState().flipped);
        if (!flipped.delete(id)) flipped.add(id);
        haptics.select();
        store.setState({ flipped });
      },
    };
  }, [project, store, change]);

  useKeepTyped(
    (plan) => [...store.getState().typed].flatMap(([id, draft]) => typedChanges(plan, id, draft)),
    () => store.setState({ typed: new Map() }),
  );
  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && actions.saveTyped());
    return () => {
      leaving.remove();
      if (!project.plan.project.deleted) actions.saveTyped();
    };
  }, [project, actions]);
  return actions;
}

export type TodoActions = ReturnType<typeof useTodoActions>;
