import { FIRST_WALL, type Wall } from '../time/wall';
import { measureGap, placementAt, type Gap } from './gap';
import { dependsOnMarked, type Wait } from './outline';
import { byId, findTask, type Link, type Plan, type Task } from './plan';
import { deletedParentPosition, isFixed, locate, type Position } from './position';
import { finishOf, isCritical } from './slack';

/** What a task depends on, and what depends on it, over both kinds of link. */

const indexOf = (plan: Plan, task: Task) => plan.outline.indexOf.get(task.id)!;

/** The position that a task's gap counts from: its parent's, or where its deleted parent stood. */
export function parentPosition(plan: Plan, index: number, positions = plan.positions): Position | undefined {
  const parent = plan.outline.parents[index]!;
  return parent >= 0 ? positions[parent] : deletedParentPosition(plan.facts, plan.calendar, plan.tasks[index]!.record);
}

/** Where a task would start if it waited for nothing and were not complete. */
export const ownStart = (plan: Plan, task: Task): Wall =>
  locate(plan.calendar, task.record, parentPosition(plan, indexOf(plan, task))).start;

/** Null without a parent. */
export function gapOf(plan: Plan, task: Task): Gap | null {
  if (task.parentId === null) return null;
  const { record } = task;
  const { follows, gapValue, gapUnit, gapMode } =
    record.gapValue === null
      ? measureGap(plan.calendar, record, parentPosition(plan, indexOf(plan, task))!, task.start)
      : record;
  return { follows: follows ?? 'start', value: gapValue!, unit: gapUnit, mode: gapMode };
}

export interface Predecessor {
  readonly task: Task;
  /** Undefined for the parent. */
  readonly link?: Link;
}

export const sameWait = (a: Link, b: Link): boolean =>
  a.fromId === b.fromId &&
  a.kind === b.kind &&
  a.lagValue === b.lagValue &&
  (a.lagValue === 0 || (a.lagUnit === b.lagUnit && a.lagMode === b.lagMode));

/** A task's waits, in the order of their tasks. One that two devices have both added is listed once. */
export function waitsOf(plan: Plan, id: string): Required<Predecessor>[] {
  const waits = plan.outline.waits[plan.outline.indexOf.get(id) ?? -1] ?? [];
  const sorted = waits.slice().sort((a, b) => a.source - b.source || byId(a.link, b.link));
  return sorted
    .filter(({ link }, at) => at === 0 || !sameWait(link, sorted[at - 1]!.link))
    .map(({ source, link }) => ({ task: plan.tasks[source]!, link }));
}

/** The tasks that a task no longer follows or waits for, because a merge made that link part of a cycle. */
export function ignoredPredecessorsOf(plan: Plan, id: string): Task[] {
  const { ignoredParents, ignoredWaits } = plan.outline;
  const waits = Array.from(ignoredWaits, (linkId) => plan.facts.links.get(linkId)!).filter(({ toId }) => toId === id);
  const ids = new Set(waits.map(({ fromId }) => fromId));
  if (ignoredParents.has(id)) ids.add(plan.facts.tasks.get(id)!.parentId!);
  return Array.from(ids, (other) => findTask(plan, other)!);
}

/** The tasks that directly depend on a task, in manual order. Here `task` is the one that follows. */
export function followersOf({ outline, tasks }: Plan, id: string): Predecessor[] {
  const source = outline.indexOf.get(id);
  const followers: Predecessor[] = [];
  const isFromSource = (wait: Wait) => wait.source === source;
  for (let index = 0; index < tasks.length; index++) {
    const waits = outline.waits[index]!;
    const wait = waits.length > 0 ? waits.find(isFromSource) : undefined;
    if (outline.parents[index] === source) followers.push({ task: tasks[index]! });
    else if (wait) followers.push({ task: tasks[index]!, link: wait.link });
  }
  return followers;
}

/** The earliest start that some of a task's waits allow. */
export function startAfterWaits(plan: Plan, task: Task, waits: readonly Wait[], positions = plan.positions): Wall {
  return locate(plan.calendar, { ...task.record, ...placementAt(FIRST_WALL) }, undefined, waits, positions).start;
}

/** The link that sets a task's start; the parent where it ties with a wait. Undefined if the task stands by itself. */
export function driverOf(plan: Plan, task: Task): Predecessor | undefined {
  if (isFixed(task.record, task.status)) return undefined;
  const parent = findTask(plan, task.parentId);
  const waits = plan.outline.waits[indexOf(plan, task)]!;
  if (parent && (waits.length === 0 || ownStart(plan, task) === task.start)) return { task: parent };
  const [wait] = waits
    .filter((one) => startAfterWaits(plan, task, [one]) === task.start)
    .sort((a, b) => a.source - b.source);
  return wait && { task: plan.tasks[wait.source]!, link: wait.link };
}

/** The chain of tasks that sets a task's start, from the first of them down to the task itself. */
export function drivingChain(plan: Plan, task: Task): Task[] {
  const chain = [task];
  for (let driver = driverOf(plan, task); driver; driver = driverOf(plan, driver.task)) chain.push(driver.task);
  return chain.reverse();
}

/** The critical tasks of the chain that sets the finish. Those before a task that runs into days off have slack. */
export function chainToFinish(plan: Plan): Task[] {
  const finish = finishOf(plan.tasks);
  const last = plan.outline.linkOrder
    .map((index) => plan.tasks[index]!)
    .filter((task) => task.end === finish && task.status !== 'complete')
    .pop();
  return last ? drivingChain(plan, last).filter((task) => isCritical(plan, task)) : [];
}

function marksFor({ outline, tasks }: Pick<Plan, 'outline' | 'tasks'>, ids: Iterable<string>): boolean[] {
  const marks = new Array<boolean>(tasks.length).fill(false);
  for (const id of ids) if (outline.indexOf.has(id)) marks[outline.indexOf.get(id)!] = true;
  return marks;
}

const idsOf = (tasks: readonly Task[], marks: readonly boolean[]) =>
  new Set(tasks.filter((_, index) => marks[index]).map(({ id }) => id));

/** The given tasks and all that depend on them. A link from any of these to one of the given would close a cycle. */
export function withDependants(plan: Pick<Plan, 'outline' | 'tasks'>, ids: Iterable<string>): Set<string> {
  const marks = marksFor(plan, ids);
  plan.outline.linkOrder.forEach((index) => (marks[index] ||= dependsOnMarked(plan.outline, index, marks)));
  return idsOf(plan.tasks, marks);
}

/** The given tasks and all that they depend on. None of these can be linked after one of the given. */
export function withPredecessors(plan: Pick<Plan, 'outline' | 'tasks'>, ids: Iterable<string>): Set<string> {
  const { linkOrder, parents, waits } = plan.outline;
  const marks = marksFor(plan, ids);
  for (let step = linkOrder.length - 1; step >= 0; step--) {
    const index = linkOrder[step]!;
    if (!marks[index]) continue;
    if (parents[index]! >= 0) marks[parents[index]!] = true;
    for (const { source } of waits[index]!) marks[source] = true;
  }
  return idsOf(plan.tasks, marks);
}
