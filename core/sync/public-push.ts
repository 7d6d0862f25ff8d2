import { holdWaiters, writeTombstone } from '../edits/delete-tasks';
import { PlanEdit } from '../edits/plan-edit';
import { followHours } from '../edits/project';
import { completeFields, readFields } from '../formats/read-fields';
import { FactsWriter } from '../merge/facts';
import { TABLES, type Stored, type Table } from '../model/records';
import { derivePlan } from '../plan/derive';
import { placementAt } from '../plan/gap';
import { findTask, type Plan, type Task } from '../plan/plan';
import type { Calendar } from '../time/calendar';
import { snapStart, storableStart } from '../time/schedule';
import type { Wall } from '../time/wall';
import { invalid, PushMerger, type Merged, type Push } from './merge-push';
import { PublicProgress } from './public-progress';
import { PublicTasks } from './public-tasks';
import { isSound, type ReceivedChange } from './wire';

/** Other programs send what a user would type. What the app works out before it sends a change is done for them here. */

/** Writes what follows from records that came, went or were completed, as the app's edits do. */
function writeEffects(edit: PlanEdit, writer: FactsWriter, merged: Plan): void {
  const before = edit.plan;
  const deleted = new Set<string>();
  for (const record of writer.recordsWritten('tasks')) {
    const was = before && findTask(before, record.id);
    if (!record.deleted || (!was && record.lastStart !== null)) continue;
    writeTombstone(edit, was ?? record);
    deleted.add(record.id);
  }
  if (before && deleted.size > 0) holdWaiters(edit, deleted);
  if (before && before.calendar !== merged.calendar) {
    const isUnplaced = ({ id, record }: Task) => writer.get('tasks', id)!.stamps.placement === record.stamps.placement;
    followHours(edit, before, merged.calendar, before.tasks.filter(isUnplaced));
  }
  for (const { id, deleted: isGone } of writer.recordsWritten('links')) {
    const waiter = isGone && before && findTask(before, before.facts.links.live.get(id)?.toId ?? null);
    if (waiter) edit.holdIfPushed(waiter);
  }
  for (const [index, task] of merged.tasks.entries()) {
    const was = before && before.tasks[index] !== task ? findTask(before, task.id) : undefined;
    if (!before || !was) continue;
    edit.noteCompletion(was, task.status === 'complete');
    if (was.durationMode !== task.durationMode) edit.hold(was, { goesAlong: true });
    if (linkTakesEffect(before, was, task)) {
      edit.update('tasks', task.id, placementAt(was.start, task.parentId, task.record.follows));
    }
  }
}

/** Whether a link that was stored already begins to count, as its parent arrives or its cycle is opened. */
function linkTakesEffect(before: Plan, was: Task, { parentId, record }: Task): boolean {
  if (parentId === null || record.stamps.placement !== was.record.stamps.placement) return false;
  return !before.facts.tasks.has(parentId) || before.outline.ignoredParents.has(was.id);
}

/**
 * Places the tasks, and gives those whose end lies before their start. A task that comes complete is history: it stands
 * at the start that was sent, whatever it waits for, or else where its gap puts it.
 */
function placeAll(edit: PlanEdit, merged: Plan, tasks: PublicTasks): string[] {
  const done = merged.tasks.filter(({ id, status }) => status === 'complete' && !edit.plan?.facts.tasks.has(id));
  const standAt = ({ id }: Task, start: Wall) => edit.update('tasks', id, { actualStart: storableStart(start) });
  const placedByGap = [];
  for (const task of done) {
    const start = tasks.startSentFor(task.id);
    if (start === undefined) placedByGap.push(task);
    else standAt(task, snapStart(merged.calendar, start, task));
  }
  const { edited, positions, endBeforeStart } = edit.place();
  for (const task of placedByGap) standAt(task, positions[edited.outline.indexOf.get(task.id)!]!.start);
  return endBeforeStart;
}

/** A plan that was derived from a writer, with what that has written since. Other tables keep their identity. */
function caughtUp(plan: Plan, writer: FactsWriter): Plan {
  const news = new FactsWriter(plan.facts);
  for (const table of TABLES) {
    for (const record of writer.recordsWritten(table))
      if (record !== news.get(table, record.id)) news.set(table, record);
  }
  return derivePlan(news.finish(), plan);
}

/** `refused` are the items whose end lies before the start that the push comes to give their task. */
function attempt(push: Push, before: Plan | undefined, refused: ReadonlySet<ReceivedChange>) {
  const merger = new PushMerger(push);
  const writer = new FactsWriter(push.facts);
  const progress = new PublicProgress(before, writer);
  const tasks = new PublicTasks(before, progress);

  function read(change: ReceivedChange, current: Stored | undefined, calendar: Calendar | undefined) {
    const { table, payload, updatedAt } = change;
    if (table === 'tasks') return tasks.read(change, current as Stored<'tasks'> | undefined, calendar!);
    const reading = readFields<Table>(table, payload, 'public', calendar);
    if (!reading.ok) return reading;
    const waiter = table === 'links' && !current && writer.get('tasks', String(payload.toId));
    const lagMode = waiter ? { lagMode: waiter.durationMode } : {};
    return completeFields(table, { ...lagMode, ...reading.fields }, current, updatedAt);
  }

  const results = push.items.map((item) => {
    if (!isSound(item)) return item;
    if (refused.has(item)) return invalid(item.id, { field: 'end', code: 'endBeforeStart' });
    const todo = item.table === 'todos' ? writer.get('todos', item.recordId) : undefined;
    const result = merger.merge(writer, item, (current, calendar) => read(item, current, calendar));
    if (result.status === 200 && item.table === 'todos') progress.noteTodo(item, todo);
    return result;
  });
  const mergedInto = (plan: Plan | undefined) => ({ ...merger.result(results, writer), plan });
  if (!results.some(({ status }) => status === 200)) return { merged: mergedInto(before), tooEarly: [] };

  const withoutProgress = derivePlan(writer.finish(), before);
  progress.write(withoutProgress);
  const plan = caughtUp(withoutProgress, writer);
  const edit = new PlanEdit(before, plan.facts);
  for (const [id, wish] of tasks.wishes()) edit.wish(id, wish);
  writeEffects(edit, writer, plan);
  const endBeforeStart = placeAll(edit, plan, tasks);
  const lastId = push.items.filter(isSound).at(-1)!.id;
  for (const change of edit.changes) writer.amend(change, lastId);
  return { merged: mergedInto(caughtUp(plan, writer)), tooEarly: endBeforeStart.map((id) => tasks.endSentBy(id)) };
}

/** Refusing one end can move the tasks behind it. After this many rounds, every end that is still in doubt is refused. */
const ROUNDS = 3;

/**
 * Merges a push in the public form, and gives the plan after it too. The push's facts are all the project's, and
 * `before` is their plan. A project that does not exist has none.
 */
export function mergePublicPush(push: Push, before: Plan | undefined): Merged & { plan: Plan | undefined } {
  const refused = new Set<ReceivedChange>();
  for (let round = 1; ; round++) {
    const { merged, tooEarly } = attempt(push, before, refused);
    if (tooEarly.length === 0) return merged;
    const sendsEnd = ({ payload }: ReceivedChange) => payload.end !== undefined && payload.durationValue === undefined;
    for (const item of round < ROUNDS ? tooEarly : push.items.filter(isSound).filter(sendsEnd)) refused.add(item);
  }
}
