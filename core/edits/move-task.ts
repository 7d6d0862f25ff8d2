import { refuse } from '../model/problems';
import { findTask, type Plan, type Task } from '../plan/plan';
import { Draft, type Outcome } from './draft';
import { assignOrders } from './order';

/** Orders one task in at an index among the others. */
export function writeTaskOrders(draft: Draft, others: readonly Task[], id: string, index: number): void {
  const sequence: { id: string; order?: number }[] = [...others.slice(0, index), { id }, ...others.slice(index)];
  const orders = assignOrders(sequence.map((item) => item.order));
  sequence.forEach((item, position) => {
    if (item.order !== orders[position]) draft.update('tasks', item.id, { order: orders[position] });
  });
}

/** Puts a task right beside another in manual order, whatever a filter hides around them. */
export function moveTask(plan: Plan, id: string, side: 'before' | 'after', neighbourId: string): Outcome {
  if (!findTask(plan, id) || !findTask(plan, neighbourId)) return refuse('task', 'taskGone');
  const draft = new Draft(plan.facts);
  const others = plan.tasks.filter((task) => task.id !== id);
  const index = others.findIndex((task) => task.id === neighbourId) + (side === 'after' ? 1 : 0);
  if (id !== neighbourId && index !== plan.outline.indexOf.get(id)) writeTaskOrders(draft, others, id, index);
  return draft.done();
}
