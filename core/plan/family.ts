import { findTask, type Plan, type Task } from './plan';

const NONE: readonly string[] = [];

export const childIds = ({ outline }: Plan, id: string): readonly string[] => outline.childrenOf.get(id) ?? NONE;

/** The given tasks and everything below them. Chains may be 2,000 deep, so nothing here recurses. */
export function withDescendants(plan: Plan, ids: Iterable<string>): Set<string> {
  const family = new Set(ids);
  // A Set's iterator also visits what is added on the way.
  for (const id of family) for (const childId of childIds(plan, id)) family.add(childId);
  return family;
}

/** The task and its ancestors, from the task upward. */
export function lineage({ outline }: Pick<Plan, 'outline'>, id: string): string[] {
  const line = [id];
  for (let up = outline.parentOf.get(id); up !== undefined; up = outline.parentOf.get(up)) line.push(up);
  return line;
}

/** The child's start less its parent's, in wall-clock minutes; 0 without a parent. */
export const offsetFromParent = (plan: Plan, task: Task): number =>
  task.start - (findTask(plan, task.parentId) ?? task).start;
