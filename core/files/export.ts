import { publicPlan } from '../formats/public-records';
import type { Plan } from '../plan/plan';
import { checkLimit, checkSize, FORMAT_VERSION } from './causes';

/** A file is passed on to other people, so it tells nothing of the account that it came from. */
const NO_OWNER = { ownerId: '', version: 0 };

const ALWAYS_WRITTEN = ['phases', 'resources', 'tasks', 'todos'];

/** A record a line, which people and diff tools can read, at a fraction of the size of indented JSON. */
const listText = (records: readonly object[]) =>
  records.length ? `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]` : '[]';

/** A plan as a `.pj2` file. Throws a `RefusedFile` rather than write a backup that could not be imported. */
export function exportFile(plan: Plan): Uint8Array<ArrayBuffer> {
  const { project, ...lists } = publicPlan(plan, NO_OWNER);
  checkLimit('tasks', plan.tasks.length);
  for (const { todos } of plan.tasks) checkLimit('todosPerTask', todos.length);
  checkLimit(
    'records',
    Object.values(lists).reduce((sum, list) => sum + list.length, 1),
  );
  const formatVersion = lists.links.length + lists.specialDays.length > 0 ? FORMAT_VERSION : 1;
  const written = Object.entries(lists).filter(([table, list]) => list.length > 0 || ALWAYS_WRITTEN.includes(table));
  const members = [
    `"formatVersion": ${formatVersion}`,
    `"project": ${JSON.stringify(project)}`,
    ...written.map(([table, records]) => `"${table}": ${listText(records)}`),
  ];
  const bytes = new TextEncoder().encode(`{\n${members.join(',\n')}\n}\n`);
  checkSize(bytes.length);
  return bytes;
}
