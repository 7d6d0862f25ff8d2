import { groupMembers, groupsOf, sameValue, type Values } from '../model/groups';
import type { Problem } from '../model/problems';
import type { Facts, Fields } from '../model/records';
import { fieldProblems, groupProblems } from '../model/rules';
import type { Draft } from './draft';
import { assignOrders } from './order';

/** A list as a form found it and as the user left it. Only the difference is written. */
export interface ListEdit<Item> {
  readonly from: readonly Item[];
  readonly to: readonly Item[];
}

type ListTable = 'phases' | 'resources' | 'specialDays' | 'todos' | 'links';
type Item = { readonly id: string };

/** The table's own fields in an item, less those that the list decides, with text trimmed. */
function valuesOf(table: ListTable, item: Item): Record<string, unknown> {
  const entries = Object.entries(item).filter(
    ([field]) => field in groupsOf(table) && field !== 'order' && field !== 'deleted',
  );
  return Object.fromEntries(entries.map(([field, value]) => [field, typeof value === 'string' ? value.trim() : value]));
}

export function listProblems(table: ListTable, items: readonly Item[]): Problem[] {
  return items.flatMap((item) => {
    const values = valuesOf(table, item);
    const problems = fieldProblems(table, values);
    return (problems.length ? problems : groupProblems(table, values)).map((problem) => ({
      ...problem,
      field: table,
      item: item.id,
    }));
  });
}

/** `shared` holds the fields that every new item gets, such as the task of a to-do. */
export function writeList<T extends ListTable>(
  facts: Facts,
  draft: Draft,
  table: T,
  { from, to }: ListEdit<Item>,
  shared: Partial<Fields[T]> = {},
): void {
  const before = new Map(from.map((item) => [item.id, valuesOf(table, item)]));
  const staying = new Set(to.map((item) => item.id));
  for (const { id } of from) if (!staying.has(id)) draft.update<ListTable>(table, id, { deleted: true });

  const idsOf = (items: readonly Item[]) => items.map((item) => item.id);
  const storedOrder = (id: string) => (facts[table].get(id) as { order?: number } | undefined)?.order;
  const rearranged = 'order' in groupsOf(table) && !sameValue(idsOf(from), idsOf(to));
  const orders = rearranged ? assignOrders(idsOf(to).map(storedOrder)) : undefined;

  to.forEach((item, index) => {
    const values = valuesOf(table, item);
    const opening: Values | undefined = before.get(item.id);
    const isAsOpened = (field: string) => sameValue(opening![field], values[field]);
    const unchanged = Object.keys(opening ?? {}).filter((field) => groupMembers(table, field).every(isAsOpened));
    for (const field of unchanged) delete values[field];
    if (orders) values.order = orders[index];
    if (opening) draft.update<ListTable>(table, item.id, values);
    else draft.create<ListTable>(table, item.id, { ...values, ...shared } as Omit<Fields[ListTable], 'deleted'>);
  });
}
