import type { AgreedPlan, Plan, Task } from '../plan/plan';
import { closeOf } from '../time/calendar';
import { minutesBetween } from '../time/duration';
import { lastDayOf, type Wall } from '../time/wall';
import { timeSpanOf, type TimeSpan } from './summary';

type Compared = Pick<Plan, 'agreedPlan' | 'calendar'>;

const known = new WeakMap<AgreedPlan, { spans: Map<string, TimeSpan>; whole: TimeSpan | null }>();

function lookupFor(agreed: AgreedPlan) {
  let lookup = known.get(agreed);
  if (!lookup) {
    const spans = new Map(agreed.taskIds.map((id, at) => [id, { start: agreed.starts[at]!, end: agreed.ends[at]! }]));
    known.set(agreed, (lookup = { spans, whole: timeSpanOf(Array.from(spans.values())) }));
  }
  return lookup;
}

/** Undefined without an agreed plan, and for a task that was added since. The result keeps its identity. */
export const agreedSpanOf = ({ agreedPlan }: Pick<Plan, 'agreedPlan'>, id: string): TimeSpan | undefined =>
  agreedPlan && lookupFor(agreedPlan).spans.get(id);

/** An end as it is compared. A day of work ends at another time under new hours, so after those only its date counts. */
const comparedEnd = ({ agreedPlan, calendar }: Compared, span: TimeSpan): Wall =>
  agreedPlan?.hoursHaveChanged ? closeOf(calendar, lastDayOf(span)) : span.end;

const minutesLate = (plan: Compared, agreed: TimeSpan, now: TimeSpan) =>
  agreed.end === now.end
    ? 0
    : minutesBetween(plan.calendar, comparedEnd(plan, agreed), comparedEnd(plan, now), 'working');

/** The working minutes by which a task ends later than was agreed. Negative if it is early, 0 if nothing was agreed. */
export function slipOf(plan: Compared, task: Pick<Task, 'id' | 'start' | 'end'>): number {
  const agreed = agreedSpanOf(plan, task.id);
  return agreed ? minutesLate(plan, agreed, task) : 0;
}

/** Whether a task ends later than was agreed. An elapsed one can do so over a weekend, without losing working time. */
export function hasSlipped(plan: Compared, task: Task): boolean {
  if (task.durationMode === 'working') return slipOf(plan, task) > 0;
  const agreed = agreedSpanOf(plan, task.id);
  return agreed !== undefined && comparedEnd(plan, task) > comparedEnd(plan, agreed);
}

export interface FinishSlip {
  finish: Wall;
  agreed: Wall;
  /** Of working time. Negative if the project is early. */
  minutes: number;
}

/** How the project's finish stands to the agreed one. */
export function finishSlip(plan: Compared & Pick<Plan, 'tasks'>): FinishSlip | undefined {
  const agreed = plan.agreedPlan && lookupFor(plan.agreedPlan).whole;
  const now = agreed && timeSpanOf(plan.tasks);
  return now ? { finish: now.end, agreed: agreed.end, minutes: minutesLate(plan, agreed, now) } : undefined;
}
