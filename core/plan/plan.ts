import type { Facts, Stored, TaskFields } from '../model/records';
import type { Calendar } from '../time/calendar';
import type { Span } from '../time/schedule';

export type Project = Stored<'project'>;
export type Phase = Stored<'phases'>;
export type Resource = Stored<'resources'>;
export type Todo = Stored<'todos'>;

/** A task as it is shown: snapped, with its end, its progress from to-dos, and only references that are alive. */
export interface Task extends Readonly<Omit<TaskFields, 'deleted'>>, Readonly<Span> {
  readonly id: string;
  readonly percentSource: 'manual' | 'todos';
  readonly todos: readonly Todo[];
  /** The facts that it was derived from. */
  readonly record: Stored<'tasks'>;
}

/** How the live tasks are ordered and linked. It keeps its identity through edits that change neither. */
export interface Outline {
  /** Each task's place in manual order. */
  readonly indexOf: ReadonlyMap<string, number>;
  readonly parentOf: ReadonlyMap<string, string>;
  /** In manual order. */
  readonly childrenOf: ReadonlyMap<string, readonly string[]>;
  /** Tasks whose stored link is ignored, because a merge closed a cycle and theirs was its oldest link. */
  readonly ignoredLinks: ReadonlySet<string>;
}

/** A project as every view sees it. Whatever an edit leaves alone keeps its identity. */
export interface Plan {
  readonly facts: Facts;
  readonly project: Project;
  readonly calendar: Calendar;
  readonly phases: readonly Phase[];
  readonly resources: readonly Resource[];
  /** In manual order. */
  readonly tasks: readonly Task[];
  readonly outline: Outline;
}

export function findTask(plan: Plan, id: string | null): Task | undefined {
  const index = id === null ? undefined : plan.outline.indexOf.get(id);
  return index === undefined ? undefined : plan.tasks[index];
}

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Ties, which only merges make, fall the same way on every device. */
export const byOrder = (a: { order: number; id: string }, b: { order: number; id: string }): number =>
  a.order - b.order || compareText(a.id, b.id);

export const byNameCodes = (a: Resource, b: Resource): number => compareText(a.name, b.name) || compareText(a.id, b.id);
