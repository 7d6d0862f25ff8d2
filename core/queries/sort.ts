import type { Locale } from '../model/records';
import type { Task } from '../plan/plan';
import type { SortKey } from './prefs';

const collators = new Map<Locale, Intl.Collator>();

/** By the locale's collation, with "Step 2" before "Step 10". Equal names keep their sequence. */
export function sortByName<Item extends { name: string }>(items: readonly Item[], locale: Locale): Item[] {
  let collator = collators.get(locale);
  if (!collator) collators.set(locale, (collator = new Intl.Collator(locale, { numeric: true })));
  const { compare } = collator;
  return [...items].sort((a, b) => compare(a.name, b.name));
}

/** Takes tasks in manual order, which then breaks ties. */
export function sortTasks(tasks: readonly Task[], key: SortKey, locale: Locale): readonly Task[] {
  if (key === 'manual') return tasks;
  return key === 'name' ? sortByName(tasks, locale) : [...tasks].sort((a, b) => a[key] - b[key]);
}
