import { STATUSES, type Status } from '../model/records';
import type { Phase, Plan, Task } from '../plan/plan';
import { UNASSIGNED } from './filter';
import { overallPercent, timeSpanOf, type TimeSpan } from './summary';

export interface StatusGroup {
  /** Names the group in the preference `foldedGroups`. */
  key: string;
  status: Status;
  tasks: readonly Task[];
}

export interface PhaseGroup {
  key: string;
  /** Undefined for the tasks without a phase. */
  phase: Phase | undefined;
  tasks: readonly Task[];
  /** Like the percent, it is that of the whole phase, whatever a filter hides of it. */
  span: TimeSpan;
  percent: number;
}

export type TaskGroup = StatusGroup | PhaseGroup;

/** The groups that have tasks, in the order of the statuses. */
export const groupByStatus = (tasks: readonly Task[]): StatusGroup[] =>
  STATUSES.map((status) => ({
    key: `status ${status}`,
    status,
    tasks: tasks.filter((task) => task.status === status),
  })).filter((group) => group.tasks.length > 0);

function tasksByPhase(tasks: readonly Task[]): Map<string, Task[]> {
  const byPhase = new Map<string, Task[]>();
  for (const task of tasks) {
    const id = task.phaseId ?? UNASSIGNED;
    const known = byPhase.get(id);
    if (known) known.push(task);
    else byPhase.set(id, [task]);
  }
  return byPhase;
}

/** The phases that have some of the `shown` tasks, in the project's order, and then the tasks without a phase. */
export function groupByPhase(plan: Pick<Plan, 'phases' | 'tasks'>, shown: readonly Task[]): PhaseGroup[] {
  const shownByPhase = tasksByPhase(shown);
  const allByPhase = shown.length === plan.tasks.length ? shownByPhase : tasksByPhase(plan.tasks);
  return [...plan.phases, undefined].flatMap((phase) => {
    const id = phase?.id ?? UNASSIGNED;
    const tasks = shownByPhase.get(id);
    if (!tasks) return [];
    const whole = allByPhase.get(id)!;
    return { key: `phase ${id}`, phase, tasks, span: timeSpanOf(whole)!, percent: overallPercent(whole) };
  });
}

export const isGroup = <Group extends { tasks: unknown }>(row: Group | { id: string }): row is Group => 'tasks' in row;

/** Each group, followed by its tasks unless it is folded. */
export const groupedRows = <Group extends TaskGroup>(
  groups: readonly Group[],
  foldedGroups: readonly string[],
): (Group | Task)[] => groups.flatMap((group) => (foldedGroups.includes(group.key) ? group : [group, ...group.tasks]));

export const withFoldToggled = (foldedGroups: readonly string[], key: string): string[] =>
  foldedGroups.includes(key) ? foldedGroups.filter((other) => other !== key) : [...foldedGroups, key];
