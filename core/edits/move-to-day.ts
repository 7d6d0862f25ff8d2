import { driverOf, ownStart } from '../plan/dependencies';
import type { Task } from '../plan/plan';
import { minutesBetween, type DurationMode } from '../time/duration';
import { shiftedStart, snapStart } from '../time/schedule';
import { DAY, minuteOfDay, type Day, type Wall } from '../time/wall';
import type { PlanEdit } from './plan-edit';

/**
 * Moves tasks as a block, by as much as takes the earliest to a day, at its own time. Whatever hangs from a moved task
 * goes along by its link, so a chain of mixed modes keeps its gaps. The others move equally far, each in its own mode.
 */
export function wishFirstOn(edit: PlanEdit, tasks: readonly Task[], day: Day, leaveCompleted: boolean): void {
  const plan = edit.plan!;
  const { calendar, outline } = plan;
  const isLeft = (task: Task) => leaveCompleted && task.status === 'complete';
  const moving = tasks.filter((task) => !isLeft(task));
  if (moving.length === 0) return;
  const ids = new Set(moving.map(({ id }) => id));
  /** By task: the topmost task of the block that takes it along, which may be itself. */
  const heads = new Array<Task | undefined>(plan.tasks.length).fill(undefined);
  for (const index of outline.linkOrder) {
    const task = plan.tasks[index]!;
    if (!isLeft(task)) heads[index] = heads[outline.parents[index]!] ?? (ids.has(task.id) ? task : undefined);
  }

  const first = moving.reduce((earliest, task) => (task.start < earliest.start ? task : earliest));
  const moved = (task: Task, from: Wall, to: Wall, mode: DurationMode) =>
    shiftedStart(calendar, task, minutesBetween(calendar, from, to, mode), mode);
  const firstStart = snapStart(calendar, day * DAY + minuteOfDay(first.start), first);
  const leader = heads[outline.indexOf.get(first.id)!]!;
  const target = leader === first ? firstStart : moved(leader, first.start, firstStart, first.record.gapMode);
  plan.tasks.forEach((task, index) => {
    if (heads[index] !== task) return;
    if (task === first) return edit.wish(task.id, { start: target });
    // A task that another of the block pushes is pushed at the new place too, so it is its own start that moves.
    const passesWaits = ids.has(driverOf(plan, task)?.link?.fromId ?? '');
    const from = passesWaits ? { ...task, start: ownStart(plan, task) } : task;
    edit.wish(task.id, { start: moved(from, leader.start, target, task.durationMode), passesWaits });
  });
}
