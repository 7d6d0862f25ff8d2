import { expect } from 'vitest';
import { gapOf, waitsOf } from '../plan/dependencies';
import { findTask } from '../plan/plan';
import { workCount } from '../time/calendar';
import { durationMinutes } from '../time/duration';
import { DAY } from '../time/wall';

/** No open task starts before its gap from its parent, or before what it waits for. */
export function expectLinksHold(plan) {
  const { calendar } = plan;
  function expectAfter(task, time, edge, value, unit, mode) {
    // A clock change shifts elapsed times by up to an hour.
    if ([time, edge, task.start].some((wall) => [-DAY, 0, DAY].some((near) => !calendar.zone.isSteadyAt(wall + near))))
      return;
    const distance = durationMinutes(calendar, value, unit, mode);
    const count = (wall) => workCount(calendar, wall);
    if (mode === 'working') expect(count(time)).toBeGreaterThanOrEqual(count(edge) + distance);
    else if (task.durationMode === 'working') expect(count(time)).toBeGreaterThanOrEqual(count(edge + distance));
    else expect(time).toBeGreaterThanOrEqual(edge + distance);
  }
  for (const task of plan.tasks.filter(({ status }) => status !== 'complete')) {
    const gap = gapOf(plan, task);
    if (gap) expectAfter(task, task.start, findTask(plan, task.parentId)[gap.follows], gap.value, gap.unit, gap.mode);
    for (const { task: source, link } of waitsOf(plan, task.id)) {
      const [from, to] = [...link.kind].map((letter) => (letter === 'F' ? 'end' : 'start'));
      expectAfter(task, task[to], source[from], link.lagValue, link.lagUnit, link.lagMode);
    }
  }
}
