import { refuse, type Refusal } from '../model/problems';
import type { Edge } from '../model/records';
import { fieldProblems } from '../model/rules';
import { gapOf } from '../plan/dependencies';
import type { Gap } from '../plan/gap';
import { findTask, type Plan, type Task } from '../plan/plan';
import type { Duration, DurationMode } from '../time/duration';
import type { Outcome } from './draft';
import { PlanEdit, type Effect } from './plan-edit';

/** How a task stands to its parent. A new parent or edge alone moves nothing; a gap moves the task. */
export interface ParentPatch {
  parentId?: string | null;
  follows?: Edge;
  /** Without a mode it keeps the gap's, or takes the task's for a new link. */
  gap?: Duration & { mode?: DurationMode };
}

/** "Start right after": follow the parent's end, with no gap. */
export const RIGHT_AFTER = { follows: 'end', gap: { value: 0, unit: 'day' } } as const satisfies ParentPatch;

/** `task` holds the mode and the milestone flag that it has after the edit. */
export function writeParent(edit: PlanEdit, task: Task, patch: ParentPatch): Refusal | undefined {
  const plan = edit.plan!;
  const { parentId = task.parentId, follows, gap } = patch;
  const isNewLink = parentId !== task.parentId;
  if (parentId !== null && !findTask(plan, parentId) && !edit.touches('tasks', parentId, 'name')) {
    return refuse('parentId', 'taskGone');
  }
  const current = isNewLink ? null : gapOf(plan, task);
  if (parentId !== null && gap) {
    if (Number.isNaN(gap.value)) return refuse('gap', 'notANumber');
    if (fieldProblems('tasks', { gapValue: gap.value }).length) return refuse('gap', 'outsideYears');
    const mode = gap.mode ?? (current && current.value !== 0 ? current.mode : task.durationMode);
    const wanted: Gap = { follows: follows ?? current?.follows ?? 'end', value: gap.value, unit: gap.unit, mode };
    edit.setGap(task, parentId, wanted, current?.follows === wanted.follows ? task.record.atClose : undefined);
  } else if (isNewLink || (current && follows && follows !== current.follows)) {
    edit.link(task, parentId, follows);
  }
  return undefined;
}

/** Gives the tasks one parent in place of any they had or, with null, frees them. Without a gap nothing moves. */
export function linkTasks(
  plan: Plan,
  parentId: string | null,
  childIds: readonly string[],
  how: Omit<ParentPatch, 'parentId'> = {},
): Outcome<Effect> {
  const edit = new PlanEdit(plan);
  for (const childId of childIds) {
    const child = findTask(plan, childId);
    const refusal = child ? writeParent(edit, child, { ...how, parentId }) : refuse('parentId', 'taskGone');
    if (refusal) return refusal;
  }
  return edit.finish('parentId');
}
