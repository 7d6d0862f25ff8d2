import type { Facts, Stored, TaskFields } from '../model/records';
import type { Calendar } from '../time/calendar';
import type { Span } from '../time/schedule';
import type { Outline } from './outline';
import type { Placement, Position } from './position';

export type { Outline };
export type Project = Stored<'project'>;
export type Phase = Stored<'phases'>;
export type Resource = Stored<'resources'>;
export type Todo = Stored<'todos'>;
export type Link = Stored<'links'>;
export type SpecialDay = Stored<'specialDays'>;
export type TaskRecord = Stored<'tasks'>;

export interface AgreedPlan extends Stored<'agreedPlans'> {
  /** The working hours were changed after it was agreed. */
  readonly hoursHaveChanged: boolean;
}

type Unshown = Exclude<keyof Placement, 'parentId'> | 'actualStart' | 'lastStart' | 'deleted' | 'erased';

/** A task as it is shown: where its links put it, with its progress from to-dos, and only references that are alive. */
export interface Task extends Readonly<Omit<TaskFields, Unshown>>, Readonly<Span> {
  readonly id: string;
  readonly percentSource: 'manual' | 'todos';
  readonly todos: readonly Todo[];
  /** The facts that it was derived from. */
  readonly record: TaskRecord;
}

/** A project as every view sees it. Whatever an edit leaves alone keeps its identity. */
export interface Plan {
  readonly facts: Facts;
  readonly project: Project;
  readonly calendar: Calendar;
  readonly phases: readonly Phase[];
  readonly resources: readonly Resource[];
  /** By date. */
  readonly specialDays: readonly SpecialDay[];
  readonly agreedPlan: AgreedPlan | undefined;
  /** In manual order. */
  readonly tasks: readonly Task[];
  readonly outline: Outline;
  /** By task. The list keeps its identity through edits that bear on no date and no slack. */
  readonly positions: readonly Position[];
}

export function findTask(plan: Pick<Plan, 'outline' | 'tasks'>, id: string | null): Task | undefined {
  const index = id === null ? undefined : plan.outline.indexOf.get(id);
  return index === undefined ? undefined : plan.tasks[index];
}

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Ties, which only merges make, fall the same way on every device. */
export const byId = (a: { id: string }, b: { id: string }): number => compareText(a.id, b.id);

export const byOrder = (a: { order: number; id: string }, b: { order: number; id: string }): number =>
  a.order - b.order || byId(a, b);

export const byNameCodes = (a: Resource, b: Resource): number => compareText(a.name, b.name) || byId(a, b);
