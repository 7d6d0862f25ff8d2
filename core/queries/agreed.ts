import type { AgreedPlan, Plan, Task } from '../plan/plan';
import { finishOf } from '../plan/slack';
import { minutesBetween } from '../time/duration';
import type { Wall } from '../time/wall';
import type { TimeSpan } from './summary';

type Compared = Pick<Plan, 'agreedPlan' | 'calendar'>;

const known = new WeakMap<AgreedPlan, { spans: Map<string, TimeSpan>; finish: Wall | null }>();

function lookupFor(agreed: AgreedPlan) {
  let lookup = known.get(agreed);
  if (!lookup) {
    const spans = new Map(agreed.taskIds.map((id, at) => [id, { start: agreed.starts[at]!, end: agreed.ends[at]! }]));
    known.set(agreed, (lookup = { spans, finish: finishOf(Array.from(spans.values())) }));
  }
  return lookup;
}

/** Undefined without an agreed plan, and for a task that was added since. The result keeps its identity. */
export const agreedSpanOf = ({ agreedPlan }: Pick<Plan, 'agreedPlan'>, id: string): TimeSpan | undefined =>
  agreedPlan && lookupFor(agreedPlan).spans.get(id);

/** The working minutes by which a task ends later than was agreed. Negative if it is early, 0 if nothing was agreed. */
export function slipOf(plan: Compared, { id, end }: Pick<Task, 'id' | 'end'>): number {
  const agreed = agreedSpanOf(plan, id);
  return agreed && agreed.end !== end ? minutesBetween(plan.calendar, agreed.end, end, 'working') : 0;
}

/** Whether a task ends later than was agreed. An elapsed one can do so over a weekend, without losing working time. */
export const hasSlipped = (plan: Compared, task: Task): boolean =>
  task.durationMode === 'elapsed' ? task.end > (agreedSpanOf(plan, task.id)?.end ?? Infinity) : slipOf(plan, task) > 0;

export interface FinishSlip {
  finish: Wall;
  agreed: Wall;
  /** Of working time. Negative if the project is early. */
  minutes: number;
}

/** How the project's finish stands to the agreed one. */
export function finishSlip(plan: Compared & Pick<Plan, 'tasks'>): FinishSlip | undefined {
  const [finish, agreed] = [finishOf(plan.tasks), plan.agreedPlan ? lookupFor(plan.agreedPlan).finish : null];
  if (finish === null || agreed === null) return undefined;
  return { finish, agreed, minutes: minutesBetween(plan.calendar, agreed, finish, 'working') };
}
