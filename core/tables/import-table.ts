import type { Chain } from '../edits/add-typed';
import { mergedChanges, type EditContext } from '../edits/draft';
import { linkInOrder } from '../edits/link-in-order';
import { finishChange, type FinishChange } from '../edits/plan-edit';
import { planAfter } from '../edits/preview';
import { part, type Steps } from '../files/steps';
import { addSourceTasks, createSourceProject, type Added, type TaskDefaults } from '../importing/add';
import { remark } from '../importing/remarks';
import type { SourceTask } from '../importing/source';
import type { Plan } from '../plan/plan';
import type { DateConventions } from './date-columns';
import { readTable, type Layout, type TableReading } from './read-table';
import type { Table } from './table';
import { workingWeekOf } from './working-week';

/** How pasted rows join a plan. */
export interface Joining {
  defaults: TaskDefaults;
  chain?: Chain;
}

/** Pasted rows join a plan, and a file's become a project. */
export type TableTarget = ({ plan: Plan } & Joining) | { name: string };

/** What a table would do. A preview shows it, and its changes carry it out. */
export interface TableImport extends Added, Omit<TableReading, 'tasks'> {
  after: Plan;
  /** Where it moves the finish of the plan that it joins. */
  finish?: FinishChange;
}

/** The changes with those that chain the new tasks. A table's own links take the chain's place, and its dates hold. */
function chained(
  plan: Plan,
  rows: readonly SourceTask[],
  { changes, ids }: Added,
  { afterId }: Chain,
  context: EditContext,
) {
  if (rows.some(({ links }) => links.length > 0)) return changes;
  const keepDates = rows.some(({ start, end }) => start ?? end);
  const links = linkInOrder(planAfter(plan, changes), afterId ? [afterId, ...ids] : ids, context, { keepDates });
  return links.ok ? mergedChanges(changes, links.changes) : changes;
}

export function* importTable(
  table: Table,
  layout: Layout,
  target: TableTarget,
  conventions: DateConventions,
  context: EditContext,
): Steps<TableImport> {
  const { tasks, ...reading } = yield* part(readTable(table, layout, conventions), 0, 0.5);
  const settings = () => workingWeekOf(tasks, conventions.zone.name);
  const adding =
    'plan' in target
      ? addSourceTasks(target.plan, tasks, context, target.defaults)
      : createSourceProject(
          { ...target, settings: settings(), specialDays: [], resources: [], tasks, remarks: {} },
          context,
        );
  const added = yield* part(adding, 0.5, 0.9);
  remark(added.remarks, 'headings', tasks.length - added.ids.length);
  const isNumbered = layout.meanings.some((meaning) => meaning === 'id' || meaning === 'outline');
  remark(added.remarks, 'byPosition', Number(!isNumbered && tasks.some(({ links }) => links.length > 0)));
  const before = 'plan' in target ? target.plan : undefined;
  const changes =
    'plan' in target && target.chain ? chained(target.plan, tasks, added, target.chain, context) : added.changes;
  const after = planAfter(before, changes);
  return { ...reading, ...added, changes, after, finish: finishChange(before?.positions ?? [], after.positions) };
}
