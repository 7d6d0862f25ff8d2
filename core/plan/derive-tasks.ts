import { changedByMember } from '../merge/sets';
import { sameValue, timingFields, type Values } from '../model/groups';
import type { Facts } from '../model/records';
import type { Calendar } from '../time/calendar';
import type { Span } from '../time/schedule';
import { dependsOnMarked, inManualOrder, inSameOutline, Outline } from './outline';
import { byNameCodes, byOrder, findTask, type Plan, type Task, type TaskRecord, type Todo } from './plan';
import { deletedParentPosition, fixedAt, isFixed, locate, sameSpan, type Position } from './position';
import { ownProgress, shownProgress } from './progress';

export const NO_TODOS: readonly Todo[] = [];

type TodoLists = ReadonlyMap<string, readonly Todo[]>;
const todoLists = new WeakMap<Facts['todos']['live'], TodoLists>();

/** The live to-dos of each task, in order. A list that did not change keeps its identity. */
function todosByTask({ live }: Facts['todos'], previous?: Facts['todos']): TodoLists {
  const known = todoLists.get(live);
  if (known) return known;
  const grouped = new Map<string, Todo[]>();
  live.forEach((todo) => {
    const list = grouped.get(todo.taskId);
    if (list) list.push(todo);
    else grouped.set(todo.taskId, [todo]);
  });
  const before = previous && todoLists.get(previous.live);
  const lists = new Map<string, readonly Todo[]>();
  grouped.forEach((list, taskId) => {
    const old = before?.get(taskId);
    lists.set(taskId, old && (sameValue(old, list) || sameValue(old, list.sort(byOrder))) ? old : list.sort(byOrder));
  });
  todoLists.set(live, lists);
  return lists;
}

/** The live ones. A list that was written whole keeps its order; one that changed member by member goes by name. */
function shownResources({ resources: { live } }: Facts, { resourceIds, stamps }: TaskRecord): readonly string[] {
  if (resourceIds.length === 0) return resourceIds;
  const shown = resourceIds.filter((id) => live.has(id));
  if (shown.length > 1 && changedByMember(stamps, 'resourceIds')) {
    shown.sort((a, b) => byNameCodes(live.get(a)!, live.get(b)!));
  }
  return sameValue(shown, resourceIds) ? resourceIds : shown;
}

/** A task as it is shown at a span. `before` is given back if nothing about it has changed. */
export function showTask(
  facts: Facts,
  record: TaskRecord,
  { start, end, minutes }: Span,
  parentId: string | null,
  todos: readonly Todo[],
  before?: Task,
): Task {
  const phaseId = record.phaseId !== null && facts.phases.live.has(record.phaseId) ? record.phaseId : null;
  const resourceIds = shownResources(facts, record);
  if (
    before?.record === record &&
    before.start === start &&
    before.end === end &&
    before.minutes === minutes &&
    before.parentId === parentId &&
    before.phaseId === phaseId &&
    before.todos === todos &&
    sameValue(before.resourceIds, resourceIds)
  ) {
    return before;
  }
  const { status, percent } = shownProgress(ownProgress(record), todos);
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

const standsFixed = (record: TaskRecord, todos: readonly Todo[]) =>
  record.actualStart !== null && isFixed(record, shownProgress(ownProgress(record), todos).status);

const TIMING_FIELDS = timingFields('tasks');

function bearsOnDates(before: Task, record: TaskRecord, todos: readonly Todo[]): boolean {
  const old = before.record;
  const fixed = standsFixed(record, todos);
  if (fixed !== isFixed(old, before.status) || (fixed && record.actualStart !== old.actualStart)) return true;
  for (let index = 0; index < TIMING_FIELDS.length; index++) {
    const field = TIMING_FIELDS[index]!;
    if ((record as Values)[field] !== (old as Values)[field]) return true;
  }
  return false;
}

type Derived = Pick<Plan, 'outline' | 'tasks' | 'positions'>;

/** Whether only tasks and to-dos differ, so that the rest of the previous plan holds. */
const sharesTheRest = (facts: Facts, calendar: Calendar, previous: Plan) =>
  calendar === previous.calendar &&
  facts.phases.live === previous.facts.phases.live &&
  facts.resources.live === previous.facts.resources.live &&
  facts.tasks.tombstoneBuckets === previous.facts.tasks.tombstoneBuckets;

/**
 * One pass in link order gives every task's dates. Where the previous plan's outline and calendar still hold, it places
 * only the tasks whose timing has changed and those behind a task that has moved.
 */
export function deriveTasks(facts: Facts, calendar: Calendar, previous?: Plan): Derived {
  const todos = todosByTask(facts.todos, previous?.facts.todos);
  const sameTodos = facts.todos.live === previous?.facts.todos.live;
  const inPlace = previous && inSameOutline(facts, previous);
  const records = inPlace ?? inManualOrder(facts.tasks);
  const outline = inPlace ? previous.outline : new Outline(records, facts.links.live);
  const { linkOrder, parents, waits } = outline;
  const base = inPlace && sharesTheRest(facts, calendar, previous) ? previous : undefined;
  const count = records.length;
  const positions = base ? base.positions.slice() : new Array<Position>(count);
  const tasks = base ? base.tasks.slice() : new Array<Task>(count);
  /** By task, from the first that is placed anew. */
  let moved: boolean[] | undefined;
  for (let step = 0; step < count; step++) {
    const index = linkOrder[step]!;
    const record = records[index]!;
    const before = inPlace ? previous.tasks[index] : previous && findTask(previous, record.id);
    const items = before && sameTodos ? before.todos : (todos.get(record.id) ?? NO_TODOS);
    if (base && before && !(moved && dependsOnMarked(outline, index, moved))) {
      if (record === before.record && items === before.todos) continue;
      if (!bearsOnDates(before, record, items)) {
        tasks[index] = showTask(facts, record, positions[index]!, before.parentId, items, before);
        continue;
      }
    }
    const parent = parents[index]!;
    const anchor = parent >= 0 ? positions[parent] : deletedParentPosition(facts, calendar, record);
    const position = standsFixed(record, items)
      ? fixedAt(calendar, record.actualStart!, record)
      : locate(calendar, record, anchor, waits[index], positions);
    if (base) (moved ??= new Array<boolean>(count).fill(false))[index] = !sameSpan(position, positions[index]!);
    positions[index] = position;
    tasks[index] = showTask(facts, record, position, parent >= 0 ? record.parentId : null, items, before);
  }
  return {
    outline,
    positions: base && !moved ? base.positions : positions,
    tasks: previous && sameValue(previous.tasks, tasks) ? previous.tasks : tasks,
  };
}
