import { isLater, stampOf } from '../merge/stamps';
import type { Facts, Stamp } from '../model/records';
import { linkOrder, PARENT_LINK } from './link-order';
import { byId, byOrder, type Link, type Plan, type TaskRecord } from './plan';

export interface Wait {
  /** The index of the task that is waited for. */
  readonly source: number;
  readonly link: Link;
}

export const NO_WAITS: readonly Wait[] = [];

/** A link that was deleted and restored counts from then. */
function ageOf(link: Link): Stamp {
  const [made, restored] = [stampOf(link, 'tasks'), stampOf(link, 'deleted')];
  return isLater(restored, made) ? restored : made;
}

/** How the live tasks are ordered and linked. It keeps its identity through edits that change neither. */
export class Outline {
  /** Each task's index, which is its place in manual order. */
  readonly indexOf: ReadonlyMap<string, number>;
  /** By task: its parent's index, or −1. */
  readonly parents: readonly number[];
  /** By task: what else it waits for. */
  readonly waits: readonly (readonly Wait[])[];
  /** The tasks' indexes, each after all that it depends on. */
  readonly linkOrder: readonly number[];
  /** Where a merge closed a cycle, its oldest link is ignored: a task's link to its parent, or a wait. */
  readonly ignoredParents = new Set<string>();
  readonly ignoredWaits = new Set<string>();
  private family?: { parentOf: Map<string, string>; childrenOf: Map<string, string[]> };

  /** `records` are the live tasks in manual order. */
  constructor(records: readonly TaskRecord[], links: Facts['links']['live']) {
    const indexOf = new Map<string, number>();
    for (let index = 0; index < records.length; index++) indexOf.set(records[index]!.id, index);
    const parents = records.map(({ parentId }) => (parentId === null ? -1 : (indexOf.get(parentId) ?? -1)));
    const waits = new Array(records.length).fill(NO_WAITS) as Wait[][];
    links.forEach((link) => {
      const source = indexOf.get(link.fromId);
      const target = indexOf.get(link.toId);
      if (source === undefined || target === undefined) return;
      const own = waits[target]!;
      // Most tasks have a wait or two, and a push would set room aside for many more.
      if (own.length === 0) waits[target] = [{ source, link }];
      else if (own.length === 1) waits[target] = [own[0]!, { source, link }];
      else own.push({ source, link });
    });
    this.indexOf = indexOf;
    this.parents = parents;
    this.waits = waits;
    this.linkOrder = linkOrder(this) ?? this.breakCycles(records, parents, waits);
  }

  get parentOf(): ReadonlyMap<string, string> {
    return this.familyById().parentOf;
  }

  /** In manual order. */
  get childrenOf(): ReadonlyMap<string, readonly string[]> {
    return this.familyById().childrenOf;
  }

  get hasIgnoredLinks(): boolean {
    return this.ignoredParents.size + this.ignoredWaits.size > 0;
  }

  private familyById() {
    if (this.family) return this.family;
    const ids = Array.from(this.indexOf.keys());
    const parentOf = new Map<string, string>();
    const childrenOf = new Map<string, string[]>();
    this.parents.forEach((parent, index) => {
      if (parent < 0) return;
      const [id, parentId] = [ids[index]!, ids[parent]!];
      parentOf.set(id, parentId);
      const siblings = childrenOf.get(parentId);
      if (siblings) siblings.push(id);
      else childrenOf.set(parentId, [id]);
    });
    return (this.family = { parentOf, childrenOf });
  }

  private breakCycles(records: readonly TaskRecord[], parents: number[], waits: Wait[][]): number[] {
    for (const own of waits) if (own.length > 1) own.sort((a, b) => byId(a.link, b.link));
    const order = linkOrder(this, {
      tasks: records.map((_, index) => index).sort((a, b) => byId(records[a]!, records[b]!)),
      stampOf: (task, link) =>
        link === PARENT_LINK ? stampOf(records[task]!, 'placement') : ageOf(waits[task]![link]!.link),
      ignore: (task, link) => {
        if (link === PARENT_LINK) this.ignoredParents.add(records[task]!.id);
        else this.ignoredWaits.add(waits[task]![link]!.link.id);
      },
    })!;
    this.ignoredParents.forEach((id) => (parents[this.indexOf.get(id)!] = -1));
    waits.forEach((own, task) => (waits[task] = own.filter(({ link }) => !this.ignoredWaits.has(link.id))));
    return order;
  }
}

export const inManualOrder = (tasks: Facts['tasks']): TaskRecord[] => Array.from(tasks.live.values()).sort(byOrder);

/**
 * The live tasks in manual order, if a plan's outline still holds for them: no task came, went or changed its place in
 * the list, and no link changed.
 */
export function inSameOutline(facts: Facts, { facts: former, outline, tasks }: Plan): TaskRecord[] | undefined {
  const { live } = facts.tasks;
  if (facts.links.live !== former.links.live || live.size !== tasks.length) return undefined;
  const records = new Array<TaskRecord>(tasks.length);
  const { hasIgnoredLinks } = outline;
  for (let index = 0; index < tasks.length; index++) {
    const { id, record: old } = tasks[index]!;
    const record = live.get(id);
    if (record !== old) {
      if (record?.order !== old.order || record.parentId !== old.parentId) return undefined;
      if (hasIgnoredLinks && record.stamps.placement !== old.stamps.placement) return undefined;
    }
    records[index] = record;
  }
  return records;
}

/** Whether one of the tasks that this one depends on is marked. */
export function dependsOnMarked({ parents, waits }: Outline, index: number, marks: readonly boolean[]): boolean {
  if (parents[index]! >= 0 && marks[parents[index]!]) return true;
  const own = waits[index]!;
  for (let wait = 0; wait < own.length; wait++) if (marks[own[wait]!.source]) return true;
  return false;
}
