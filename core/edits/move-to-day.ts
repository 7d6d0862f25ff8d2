import { driverOf, ownStart } from '../plan/dependencies';
import type { Task } from '../plan/plan';
import { minutesBetween } from '../time/duration';
import { shiftedStart, snapStart } from '../time/schedule';
import { DAY, minuteOfDay, type Day } from '../time/wall';
import type { PlanEdit } from './plan-edit';

/**
 * Moves tasks as a block, so that the earliest starts on a day, at its own time. Whatever hangs from a moved task goes
 * along by its link, so a chain of mixed modes keeps its gaps. The others move as far as the earliest, in their own mode.
 */
export function wishFirstOn(edit: PlanEdit, tasks: readonly Task[], day: Day, leaveCompleted: boolean): void {
  const plan = edit.plan!;
  const { calendar, outline } = plan;
  const isLeft = (task: Task) => leaveCompleted && task.status === 'complete';
  const moving = tasks.filter((task) => !isLeft(task));
  if (moving.length === 0) return;
  const first = moving.reduce((earliest, task) => (task.start < earliest.start ? task : earliest));
  const target = snapStart(calendar, day * DAY + minuteOfDay(first.start), first);
  const ids = new Set(moving.map(({ id }) => id));

  const moves = new Array<boolean>(plan.tasks.length).fill(false);
  for (const index of outline.linkOrder) {
    const task = plan.tasks[index]!;
    const isCarried = moves[outline.parents[index]!] === true && !isLeft(task);
    moves[index] = isCarried || ids.has(task.id);
    if (task === first) edit.wish(task.id, { start: target });
    if (task === first || isCarried || !moves[index]) continue;
    // A task that another of the block pushes is pushed at the new place too, so it is its own start that moves.
    const passesWaits = ids.has(driverOf(plan, task)?.link?.fromId ?? '');
    const from = passesWaits ? { ...task, start: ownStart(plan, task) } : task;
    const distance = minutesBetween(calendar, first.start, target, task.durationMode);
    edit.wish(task.id, { start: shiftedStart(calendar, from, distance, task.durationMode), passesWaits });
  }
}
