import { PlanEdit } from '../edits/plan-edit';
import { factsAfter } from '../edits/preview';
import { resolveTiming } from '../edits/timing';
import { readPublicTask } from '../formats/read-task';
import { readWall } from '../formats/values';
import type { Change } from '../model/changes';
import { TASK_DEFAULTS } from '../model/defaults';
import type { Values } from '../model/groups';
import { refuse, type Refusal } from '../model/problems';
import { NO_FACTS, type Fields, type Table, type TaskFields } from '../model/records';
import { derivePlan } from '../plan/derive';
import { placementAt } from '../plan/gap';
import type { Calendar } from '../time/calendar';
import { wallIso } from '../time/iso';
import { isWithinYears, snapStart, storableStart } from '../time/schedule';
import type { Wall } from '../time/wall';
import { refusedValue, type Place } from './causes';

/** Where the tasks of a file stand. A task's gap, or its own start, counts before the start that it was shown at. */

export interface Creation<T extends Table> {
  table: T;
  recordId: string;
  fields: Fields[T];
}

/** The dates that a file shows for a task. */
export interface FileDates {
  start: Wall;
  end: Wall | undefined;
  place: Place;
}

export function readFileTask(
  record: Values,
  calendar: Calendar,
  place: Place,
): { ok: true; fields: Partial<TaskFields>; dates: FileDates } | Refusal {
  const notBefore = readWall(calendar, record.notBefore, 'start');
  if (record.notBefore !== undefined && notBefore === undefined) return refuse('notBefore', 'invalid');
  const shown = readWall(calendar, record.start, 'start');
  // A merge can take a derived start outside the supported years.
  const isDerived = shown !== undefined && (notBefore ?? record.gapValue) !== undefined;
  const reading = readPublicTask(isDerived ? { ...record, start: wallIso(storableStart(shown)) } : record, calendar);
  if (!reading.ok) return reading;
  const { fields, end } = reading;
  if (fields.start === undefined) return refuse(fields.name === undefined ? 'name' : 'start', 'required');

  const timing = { ...TASK_DEFAULTS, ...fields, start: fields.start };
  if (end !== undefined) {
    const measured = resolveTiming(calendar, timing, { end });
    if (!measured.ok) return measured;
    fields.durationValue = measured.placed.durationValue;
    fields.durationUnit = measured.placed.durationUnit;
  }
  if (timing.parentId === null) Object.assign(fields, placementAt(notBefore ?? timing.start));
  else fields.gapMode ??= timing.durationMode;
  const start = isDerived ? timing.start : storableStart(snapStart(calendar, timing.start, timing));
  return { ok: true, fields, dates: { start, end: readWall(calendar, record.end, 'end'), place } };
}

/** Breaks cycles, measures the links that have no gap, and gives completed tasks their actual start. */
export function placeImported(
  creations: readonly Creation<Table>[],
  dates: ReadonlyMap<object, FileDates>,
): { changes: Change[]; cycles: number } {
  const tasks = new Map(
    creations.flatMap(({ table, recordId, fields }) => (table === 'tasks' ? [[recordId, fields as TaskFields]] : [])),
  );
  const read = derivePlan(factsAfter(NO_FACTS, creations as readonly Change[]));
  const { ignoredParents, ignoredWaits } = read.outline;
  const edit = new PlanEdit(undefined, read.facts);
  ignoredWaits.forEach((id) => edit.update('links', id, { deleted: true }));
  for (const { id, status } of read.tasks) {
    const { start } = dates.get(tasks.get(id)!)!;
    if (ignoredParents.has(id)) edit.update('tasks', id, placementAt(start));
    if (status === 'complete') edit.update('tasks', id, { actualStart: start });
  }
  const { edited, positions } = edit.place();
  edited.tasks.forEach(({ id, durationValue }, index) => {
    const { end, place } = dates.get(tasks.get(id)!)!;
    // The export of a plan that a merge took past the last year states that end, which a damaged duration misses.
    if (isWithinYears(positions[index]!) || end === positions[index]!.end) return;
    throw refusedValue({ ...place, field: 'durationValue' }, durationValue, 'outsideYears');
  });
  for (const { recordId, fields } of edit.changes) Object.assign(tasks.get(recordId) ?? {}, fields);
  const changes = creations.filter(({ recordId }) => !ignoredWaits.has(recordId)) as Change[];
  return { changes, cycles: ignoredParents.size + ignoredWaits.size };
}
