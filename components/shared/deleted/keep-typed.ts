import { copyTasks } from '@/core/edits/copy';
import type { EditContext } from '@/core/edits/draft';
import { planAfter } from '@/core/edits/preview';
import { restoreRecords } from '@/core/edits/restore';
import type { Change } from '@/core/model/changes';
import type { Plan } from '@/core/plan/plan';
import type { RecordKey } from '@/core/sync/wire';
import { distinct } from '@/store/sync/notices';

const taskOfTodo = ({ facts }: Plan, change: Change): string | undefined =>
  change.table === 'todos' ? (change.fields.taskId ?? facts.todos.get(change.recordId)?.taskId) : undefined;

/** The records whose deletion takes the fields for these changes off the screen, the outermost first. */
export function holdersOf(plan: Plan, typed: readonly Change[]): RecordKey[] {
  const todos = typed.filter(({ table }) => table === 'todos');
  return distinct<RecordKey>([
    { table: 'project', recordId: plan.project.id },
    ...todos.map((todo) => ({ table: 'tasks' as const, recordId: taskOfTodo(plan, todo)! })),
    ...todos,
  ]);
}

/** Saves what was typed into the plan `before`, and brings back what held it. A task deleted for good is copied. */
export function keepTyped(
  current: Plan,
  before: Plan,
  typed: readonly Change[],
  context: Pick<EditContext, 'newId'>,
): Change[] {
  const holders = holdersOf(before, typed);
  const erased = holders.flatMap(({ table, recordId }) =>
    table === 'tasks' && current.facts.tasks.get(recordId)?.erased ? recordId : [],
  );
  return [
    ...restoreRecords(current, holders),
    ...typed.filter((change) => !erased.includes(taskOfTodo(before, change) ?? change.recordId)),
    ...copyTasks(planAfter(before, typed), erased, context),
  ];
}
