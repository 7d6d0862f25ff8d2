import { groupsOf, type Values } from '../model/groups';
import type { Stored, TaskFields } from '../model/records';
import { shownProgress, type Progress } from '../plan/progress';

/** What the app works out before it sends a change, done on the server for other programs. */

type Todo = Stored<'todos'>;

/** A whole task may be without these. */
const OPTIONAL: readonly string[] = ['phaseId', 'parentId', 'deleted'];
const ALWAYS_THERE = Object.keys(groupsOf('tasks')).filter((name) => !OPTIONAL.includes(name));

/** A whole task that names no phase or parent has none. The percent of a task with to-dos is derived. */
export function plainTaskPayload(payload: Values, hasTodos: boolean): Values {
  const isWhole = ALWAYS_THERE.every((name) => payload[name] !== undefined);
  return { ...(isWhole && { phaseId: null, parentId: null }), ...payload, ...(hasTodos && { percent: undefined }) };
}

/** The progress to store for a task after a change to one of its to-dos. Undefined where it stays as it is. */
export function progressAfter(
  task: TaskFields,
  before: Todo | undefined,
  after: Todo,
  itemsLeft: number,
): Progress | undefined {
  const wasLive = before !== undefined && !before.deleted;
  if (after.deleted) {
    const { status, percent } = shownProgress(task, wasLive && itemsLeft === 0 ? [before] : []);
    return status === task.status && percent === task.percent ? undefined : { status, percent };
  }
  const resumes = wasLive ? before.done !== after.done : task.status === (after.done ? 'notStarted' : 'complete');
  return resumes && task.status !== 'inProgress' ? { status: 'inProgress', percent: task.percent } : undefined;
}
