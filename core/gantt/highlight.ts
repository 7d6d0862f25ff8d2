import { driverOf, drivingChain, followersOf, waitsOf } from '../plan/dependencies';
import { findTask, type Plan, type Task } from '../plan/plan';
import { isCritical } from '../plan/slack';
import type { Layout } from './layout';
import type { LinkTone } from './link-pen';
import type { RowLink } from './routes';

/** The highlighted task, and what is shown with it. */
export interface Highlight {
  readonly id: string;
  /** The whole chain that sets its start, and the tasks that it is linked with directly. */
  readonly related: ReadonlySet<string>;
  /** For each task of that chain, the one before it. */
  readonly driverIds: ReadonlyMap<string, string>;
}

export function highlightOf(plan: Plan, id: string | null): Highlight | undefined {
  const task = findTask(plan, id);
  if (!task) return undefined;
  const chain = drivingChain(plan, task).map((link) => link.id);
  const linked = [...waitsOf(plan, task.id), ...followersOf(plan, task.id)].map((other) => other.task.id);
  return {
    id: task.id,
    related: new Set([...chain, ...linked, ...(task.parentId === null ? [] : [task.parentId])]),
    driverIds: new Map(chain.slice(1).map((follower, at) => [follower, chain[at]!])),
  };
}

/** How each link is drawn. One lies on the critical path if it sets a critical task's start. */
export function linkTones({ plan, rows }: Layout, highlight: Highlight | undefined, showCritical: boolean) {
  return (link: RowLink): LinkTone => {
    const [from, to] = [rows[link.from] as Task, rows[link.to] as Task];
    if (
      highlight &&
      (from.id === highlight.id || to.id === highlight.id || highlight.driverIds.get(to.id) === from.id)
    ) {
      return 'highlighted';
    }
    return showCritical && isCritical(plan, to) && driverOf(plan, to)?.task === from ? 'critical' : 'plain';
  };
}
