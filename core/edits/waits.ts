import { LIMITS } from '../model/limits';
import { refuse, type Problem } from '../model/problems';
import type { LinkFields } from '../model/records';
import { sameWait, waitsOf } from '../plan/dependencies';
import { findTask, type Plan, type Task } from '../plan/plan';
import type { DurationMode } from '../time/duration';
import type { Outcome } from './draft';
import { listProblems, writeList, type ListEdit } from './lists';
import { PlanEdit, type Effect } from './plan-edit';

/** One of the tasks that a task waits for, with the id of the link. */
export interface WaitItem extends Readonly<Omit<LinkFields, 'toId' | 'deleted'>> {
  readonly id: string;
}

/** From finish to start, without a lag. `mode` is that of the task that waits. */
export const newWait = (id: string, fromId: string, mode: DurationMode): WaitItem => ({
  id,
  fromId,
  kind: 'FS',
  lagValue: 0,
  lagUnit: 'day',
  lagMode: mode,
});

export const waitItems = (plan: Plan, id: string): WaitItem[] => waitsOf(plan, id).map(({ link }) => link);

/** Problems are at the field `waits`, with the link's id as their item. */
export function writeWaits(edit: PlanEdit, task: Task, { from, to }: ListEdit<WaitItem>): Problem[] {
  const plan = edit.plan!;
  const known = new Set(from.map(({ id }) => id));
  const isGone = ({ id, fromId }: WaitItem) =>
    !known.has(id) && !findTask(plan, fromId) && !edit.touches('tasks', fromId, 'name');
  const problems = [
    ...listProblems('links', to).map((problem): Problem => {
      const isNaN = Number.isNaN(to.find(({ id }) => id === problem.item)!.lagValue);
      return { ...problem, field: 'waits', code: isNaN ? 'notANumber' : problem.code };
    }),
    ...to.filter(isGone).map(({ id }): Problem => ({ field: 'waits', code: 'taskGone', item: id })),
  ];
  // A list that a merge took past the limit can still be changed and shortened.
  if (to.length > Math.max(LIMITS.waitsPerTask, from.length)) {
    problems.push({ field: 'waits', code: 'tooManyWaits', limit: LIMITS.waitsPerTask });
  }
  if (problems.length) return problems;

  edit.clearIgnoredLinks();
  writeList(plan.facts, edit, 'links', { from, to }, { toId: task.id });
  // A wait that two devices both added is shown once, so its twin goes when it is changed or removed.
  const stored = plan.outline.waits[plan.outline.indexOf.get(task.id) ?? -1] ?? [];
  const written = stored.filter(({ link }) => edit.touches('links', link.id));
  for (const { link } of stored) {
    const isTwin = !known.has(link.id) && written.some((other) => sameWait(other.link, link));
    if (isTwin) edit.update('links', link.id, { deleted: true });
  }
  if (written.some(({ link }) => edit.touches('links', link.id, 'deleted'))) edit.holdIfPushed(task);
  return [];
}

/** Lets a task also wait for another. A new wait has no lag, so it may push. */
export function addWait(plan: Plan, id: string, fromId: string, toId: string): Outcome<Effect> {
  const task = findTask(plan, toId);
  if (!task) return refuse('waits', 'taskGone');
  const edit = new PlanEdit(plan);
  const from = waitItems(plan, toId);
  const isThere = from.some((wait) => wait.fromId === fromId && wait.kind === 'FS');
  const problems = isThere
    ? []
    : writeWaits(edit, task, { from, to: [...from, newWait(id, fromId, task.durationMode)] });
  return problems.length ? { ok: false, problems } : edit.finish('waits');
}
