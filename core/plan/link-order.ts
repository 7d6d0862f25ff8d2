import { isLater } from '../merge/stamps';
import type { Stamp } from '../model/records';

/** The links into each task, by the tasks' indexes. A task's link −1 is the one from its parent; the rest are waits. */
export interface Network {
  /** −1 without a parent. */
  readonly parents: readonly number[];
  readonly waits: readonly (readonly { readonly source: number }[])[];
}

export const PARENT_LINK = -1;

export interface CycleBreaker {
  /** The order to take the tasks in. It decides which links go where cycles overlap, so it must not vary by device. */
  readonly tasks: readonly number[];
  stampOf(task: number, link: number): Stamp;
  ignore(task: number, link: number): void;
}

const UNSEEN = -1;
const PLACED = -2;

/**
 * The tasks in an order that has each after all that it depends on. A cycle loses its oldest link or, without a
 * breaker, gives undefined. Chains may be 2,000 deep, so the search keeps its own stack.
 */
export function linkOrder({ parents, waits }: Network, breaker?: CycleBreaker): number[] | undefined {
  const count = parents.length;
  const order: number[] = [];
  /** For a task on the path, how deep. */
  const depths = new Array<number>(count).fill(UNSEEN);
  /** The link that each task is following. */
  const links = new Array<number>(count).fill(PARENT_LINK);
  const path = new Array<number>(count).fill(0);
  /** The stamp of that link. Tangled cycles take a task onto the path many times, so it is looked up once. */
  const stamps = new Array<Stamp | undefined>(breaker ? count : 0).fill(undefined);
  for (let next = 0; next < count; next++) {
    let task = breaker ? breaker.tasks[next]! : next;
    if (depths[task] !== UNSEEN) continue;
    let depth = (depths[task] = 0);
    path[0] = task;
    while (depth >= 0) {
      task = path[depth]!;
      const own = waits[task]!;
      let link = links[task]!;
      let source = -1;
      for (; link < own.length; link++) {
        source = link === PARENT_LINK ? parents[task]! : own[link]!.source;
        if (source >= 0 && depths[source] !== PLACED) break;
      }
      if (link === own.length) {
        depths[task] = PLACED;
        order.push(task);
        depth--;
        continue;
      }
      if (breaker && (link !== links[task] || !stamps[task])) stamps[task] = breaker.stampOf(task, link);
      links[task] = link;
      if (depths[source] === UNSEEN) {
        path[++depth] = source;
        depths[source] = depth;
        continue;
      }
      if (!breaker) return undefined;
      let oldest = depth;
      for (let at = depths[source]!; at < depth; at++) {
        if (isLater(stamps[path[oldest]!]!, stamps[path[at]!]!)) oldest = at;
      }
      while (depth > oldest) depths[path[depth--]!] = UNSEEN;
      task = path[oldest]!;
      breaker.ignore(task, links[task]!++);
      stamps[task] = undefined;
    }
  }
  return order;
}
