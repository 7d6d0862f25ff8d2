import { NO_FACTS } from '../model/records';
import { fieldProblems } from '../model/rules';
import { ownStart, waitsOf } from '../plan/dependencies';
import { placementAt } from '../plan/gap';
import type { Plan } from '../plan/plan';
import { timeSpanOf, type TimeSpan } from '../queries/summary';
import type { Day } from '../time/wall';
import { fieldsIn } from './add-tasks';
import { batchEdit } from './batch';
import { Draft, mergedChanges, type EditContext, type Outcome } from './draft';
import { planAfter } from './preview';

const FRESH = { status: 'notStarted', percent: 0, flagged: false, actualStart: null, lastStart: null } as const;

/** The plan under new ids, with nothing begun and nothing agreed. */
function writeCopy(draft: Draft, plan: Plan, idFor: (id: string) => string): void {
  for (const table of ['phases', 'resources', 'specialDays'] as const) {
    for (const record of plan[table]) draft.create(table, idFor(`${table} ${record.id}`), fieldsIn(record));
  }
  const taskId = (id: string) => idFor(`tasks ${id}`);
  for (const task of plan.tasks) {
    const id = taskId(task.id);
    draft.create('tasks', id, {
      ...fieldsIn(task.record),
      ...FRESH,
      ...(task.parentId === null ? placementAt(ownStart(plan, task)) : { parentId: taskId(task.parentId) }),
      phaseId: task.phaseId && idFor(`phases ${task.phaseId}`),
      resourceIds: task.resourceIds.map((resourceId) => idFor(`resources ${resourceId}`)),
    });
    for (const todo of task.todos) {
      draft.create('todos', idFor(`todos ${todo.id}`), { ...fieldsIn(todo), taskId: id, done: false });
    }
    for (const { link } of waitsOf(plan, task.id)) {
      draft.create('links', idFor(`links ${link.id}`), { ...fieldsIn(link), fromId: taskId(link.fromId), toId: id });
    }
  }
}

/** A new project like this one, with its progress reset, whose first task starts on a day. */
export function duplicateProject(
  plan: Plan,
  { name, firstDay }: { name: string; firstDay: Day },
  context: EditContext,
): Outcome<{ id: string; span: TimeSpan | null }> {
  const problems = fieldProblems('project', { name: name.trim() });
  if (problems.length) return { ok: false, problems };
  const draft = new Draft(NO_FACTS);
  const id = context.newId();
  const createdAt = new Date(context.now()).toISOString();
  draft.create('project', id, { ...fieldsIn(plan.project), name: name.trim(), createdAt });
  const ids = new Map<string, string>();
  writeCopy(draft, plan, (key) => ids.get(key) ?? ids.set(key, context.newId()).get(key)!);

  const copy = planAfter(undefined, draft.changes);
  const moved = batchEdit(copy, new Set(copy.outline.indexOf.keys()), { firstDay });
  if (!moved.ok) return moved;
  const span = timeSpanOf(copy.tasks.map((task) => moved.spanOf(task.id)!));
  return { ok: true, changes: mergedChanges(draft.changes, moved.changes), id, span };
}
