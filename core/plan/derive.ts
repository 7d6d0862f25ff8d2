import { groupMembers, sameValue, type Values } from '../model/groups';
import type { Facts, Stored, Table } from '../model/records';
import { createCalendar, type Calendar } from '../time/calendar';
import { spanOf } from '../time/schedule';
import { buildOutline, editedInPlace } from './outline';
import { byNameCodes, byOrder, findTask, type Outline, type Plan, type Project, type Task, type Todo } from './plan';
import { shownProgress } from './progress';

const NO_TODOS: readonly Todo[] = [];

const isAlive = (record: { deleted: boolean } | undefined) => record !== undefined && !record.deleted;
const live = <R extends { deleted: boolean }>(table: ReadonlyMap<string, R>) => [...table.values()].filter(isAlive);

const sameCalendar = (a: Project, b: Project) =>
  groupMembers('project', 'timeZone').every((field) => sameValue((a as Values)[field], (b as Values)[field]));

const sameTiming = (a: Stored<'tasks'>, b: Stored<'tasks'>) =>
  a.start === b.start &&
  a.durationValue === b.durationValue &&
  a.durationUnit === b.durationUnit &&
  a.durationMode === b.durationMode &&
  a.milestone === b.milestone;

const todoLists = new WeakMap<Facts['todos'], Map<string, readonly Todo[]>>();

/** The live to-dos of each task, in order. A list that did not change keeps its identity. */
function todosByTask(todos: Facts['todos'], previous?: Facts['todos']): Map<string, readonly Todo[]> {
  const known = todoLists.get(todos);
  if (known) return known;
  const grouped = new Map<string, Todo[]>();
  todos.forEach((todo) => {
    if (todo.deleted) return;
    const list = grouped.get(todo.taskId);
    if (list) list.push(todo);
    else grouped.set(todo.taskId, [todo]);
  });
  const before = previous && todoLists.get(previous);
  const lists = new Map<string, readonly Todo[]>();
  grouped.forEach((list, taskId) => {
    const old = before?.get(taskId);
    lists.set(taskId, old && (sameValue(old, list) || sameValue(old, list.sort(byOrder))) ? old : list.sort(byOrder));
  });
  todoLists.set(todos, lists);
  return lists;
}

/** `before` is the same task under the same calendar, from which all that did not change is reused. */
export function deriveTask(
  facts: Facts,
  calendar: Calendar,
  record: Stored<'tasks'>,
  parentId: string | null,
  todos: readonly Todo[],
  before?: Task,
): Task {
  const phaseId = record.phaseId !== null && isAlive(facts.phases.get(record.phaseId)) ? record.phaseId : null;
  const hasResource = (id: string) => isAlive(facts.resources.get(id));
  const resourceIds = record.resourceIds.every(hasResource)
    ? record.resourceIds
    : record.resourceIds.filter(hasResource);
  const sameLinks = before?.parentId === parentId && before.phaseId === phaseId;
  if (sameLinks && before.record === record && before.todos === todos && sameValue(before.resourceIds, resourceIds)) {
    return before;
  }
  const { start, end, minutes } = before && sameTiming(before.record, record) ? before : spanOf(calendar, record);
  const { status, percent } = shownProgress(record, todos);
  return {
    id: record.id,
    name: record.name,
    notes: record.notes,
    start,
    end,
    minutes,
    durationValue: record.milestone ? 0 : record.durationValue,
    durationUnit: record.durationUnit,
    durationMode: record.durationMode,
    milestone: record.milestone,
    status,
    percent,
    percentSource: todos.length ? 'todos' : 'manual',
    todos,
    colour: record.colour,
    flagged: record.flagged,
    phaseId,
    resourceIds,
    parentId,
    order: record.order,
    record,
  };
}

/** The plan's tasks, with only the edited ones derived anew. */
function withEdited(plan: Plan, facts: Facts, edited: readonly Stored<'tasks'>[]): readonly Task[] {
  if (edited.length === 0) return plan.tasks;
  const tasks = plan.tasks.slice();
  for (const record of edited) {
    const index = plan.outline.indexOf.get(record.id)!;
    const before = tasks[index]!;
    tasks[index] = deriveTask(facts, plan.calendar, record, before.parentId, before.todos, before);
  }
  return tasks;
}

function deriveTasks(facts: Facts, calendar: Calendar, previous?: Plan): { outline: Outline; tasks: readonly Task[] } {
  const edited = previous && editedInPlace(facts.tasks, previous.facts.tasks);
  const reusable = previous?.calendar === calendar ? previous : undefined;
  const isAsBefore = (table: Table) => reusable?.facts[table] === facts[table];
  if (edited && isAsBefore('phases') && isAsBefore('resources') && isAsBefore('todos')) {
    return { outline: previous.outline, tasks: withEdited(previous, facts, edited) };
  }
  const { outline, ordered } = edited
    ? { outline: previous.outline, ordered: previous.tasks.map((task) => facts.tasks.get(task.id)!) }
    : buildOutline(facts.tasks);
  const todos = todosByTask(facts.todos, previous?.facts.todos);
  const tasks = ordered.map((record, index) => {
    const before = reusable && (edited ? reusable.tasks[index] : findTask(reusable, record.id));
    const parentId = outline.parentOf.get(record.id) ?? null;
    return deriveTask(facts, calendar, record, parentId, todos.get(record.id) ?? NO_TODOS, before);
  });
  return { outline, tasks: previous && sameValue(previous.tasks, tasks) ? previous.tasks : tasks };
}

/**
 * The plan that the facts describe. Any merge of valid changes gives a valid plan, and nothing is written for that:
 * dead references read as unset, and a cycle's oldest link is ignored. `previous` only saves work.
 */
export function derivePlan(facts: Facts, previous?: Plan): Plan {
  if (previous?.facts === facts) return previous;
  const [project] = facts.project.values();
  if (!project) throw new Error('The facts hold no project record.');
  const calendar = previous && sameCalendar(previous.project, project) ? previous.calendar : createCalendar(project);
  return {
    facts,
    project,
    calendar,
    ...deriveTasks(facts, calendar, previous),
    phases: previous?.facts.phases === facts.phases ? previous.phases : live(facts.phases).sort(byOrder),
    resources:
      previous?.facts.resources === facts.resources ? previous.resources : live(facts.resources).sort(byNameCodes),
  };
}
