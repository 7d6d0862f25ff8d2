import { OFFICE_WEEK } from '../edits/project';
import { groupsOf, isObject, type Values } from '../model/groups';
import { TABLES, type Table } from '../model/records';
import { sharePercent } from '../plan/progress';
import { projectWall, readIso, wallIso } from '../time/iso';
import { clockMinutes, DAY, dayOf } from '../time/wall';
import { zoneNamed } from '../time/zone';
import { readPercent } from '../typed/values';
import { checkLimit, FORMAT_VERSION, RefusedFile, refusedValue } from './causes';
import { nameOfFile } from './file-name';
import { keyPicker } from './json';

/** A file's records in their public shape, whichever format it has. Their values are not checked yet. */
export type Contents = Record<Table, Values[]>;

/** What a legacy file does not say. */
export interface FileOrigin {
  fileName: string;
  timeZone: string;
}

const pickTop = keyPicker(['formatVersion', 'name', ...TABLES]);
const pickLegacyTask = keyPicker(['name', 'start', 'end', 'percent', 'notes']);
const pickerFor = (table: Table) =>
  keyPicker(['id', 'end', 'notBefore', 'colourFollowsStatus', ...Object.keys(groupsOf(table))]);

function recordsIn(list: unknown, table: Table, pick = pickerFor(table)): Values[] {
  if (!Array.isArray(list)) throw refusedValue({ field: table }, list, list === undefined ? 'required' : 'invalid');
  checkLimit(table === 'tasks' ? 'tasks' : 'records', list.length);
  return list.map((record: unknown, index) => {
    if (!isObject(record)) throw refusedValue({ table, number: index + 1 }, record);
    return pick(record);
  });
}

const NOTHING = Object.fromEntries(TABLES.map((table) => [table, []])) as unknown as Contents;

function currentContents(top: Values): Contents {
  const { formatVersion, project, tasks } = top;
  const version = typeof formatVersion === 'string' ? Number(formatVersion) : formatVersion;
  if (typeof version === 'number' && version > FORMAT_VERSION) throw new RefusedFile({ kind: 'newer' });
  if (version !== 1 && version !== FORMAT_VERSION) throw refusedValue({ field: 'formatVersion' }, formatVersion);
  if (!isObject(project)) throw refusedValue({ field: 'project' }, project, project ? 'invalid' : 'required');
  const lists = TABLES.filter((table) => table !== 'project').map((table) => [
    table,
    recordsIn(table === 'tasks' ? tasks : (top[table] ?? []), table),
  ]);
  return { ...Object.fromEntries(lists), project: [{ ...pickerFor('project')(project), deleted: false }] };
}

/** A number stands for its digits, and blank text for nothing. */
function legacyText(value: unknown): unknown {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() || undefined : value;
}

/** With the year first, slashes, dots and single digits leave no doubt about the order. */
function legacyDate(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const asIso = (date: string) => date.replace(/\D/g, '-').replace(/\b\d\b/g, '0$&');
  return legacyText(value.trim().replace(/^\d{4}[-/.]\d\d?[-/.]\d\d?/, asIso));
}

/** A date alone means the opening or the close. Where the other edge lies beyond that on the same day, it means midnight. */
function legacyDates(start: unknown, end: unknown, timeZone: string): Values {
  const [from, to] = [start, end].map((value) => (typeof value === 'string' ? readIso(value) : null));
  if (!from || !to || from.hasTime === to.hasTime || dayOf(from.wall) !== dayOf(to.wall)) return { start, end };
  const [first, last] = [projectWall(zoneNamed(timeZone), from), projectWall(zoneNamed(timeZone), to)];
  if (from.hasTime && first > last + clockMinutes(OFFICE_WEEK.workEnd))
    return { start, end: wallIso(Math.max(first, last + DAY)) };
  if (to.hasTime && last < first + clockMinutes(OFFICE_WEEK.workStart))
    return { start: wallIso(Math.min(first, last)), end };
  return { start, end };
}

/** What cannot be read is left for the rules to refuse. So is 0.5, which may mean a half or half a percent. */
function legacyPercent(value: unknown): unknown {
  const percent = typeof value === 'string' ? readPercent(value) : value;
  const isPercent = typeof percent === 'number' && (percent === 0 || (percent >= 1 && percent <= 100));
  return isPercent ? sharePercent(percent, 100) : legacyText(value) && value;
}

function legacyContents(name: unknown, tasks: unknown[], { fileName, timeZone }: FileOrigin): Contents {
  const records = recordsIn(tasks, 'tasks', pickLegacyTask);
  if (records.length > 0 && !records.some((task) => 'start' in task)) throw new RefusedFile({ kind: 'foreign' });
  return {
    ...NOTHING,
    project: [{ name: legacyText(name) ?? nameOfFile(fileName), timeZone }],
    tasks: records.map((task) => ({
      name: legacyText(task.name),
      notes: typeof task.notes === 'number' ? String(task.notes) : task.notes,
      ...legacyDates(legacyDate(task.start), legacyDate(task.end), timeZone),
      percent: legacyPercent(task.percent),
      // In working time, a date on a weekend would move.
      durationMode: 'elapsed',
    })),
  };
}

/** The format is told by what the file holds, never by its name. */
export function contentsOf(json: object, origin: FileOrigin): Contents {
  if (Array.isArray(json) && json.length === 0) throw new RefusedFile({ kind: 'empty' });
  if (Array.isArray(json) && !json.some(isObject)) throw new RefusedFile({ kind: 'foreign' });
  if (Array.isArray(json)) return legacyContents(undefined, json, origin);
  const top = pickTop(json as Values);
  // The versions count from 1, so 0 can only be the predecessor's.
  if ('formatVersion' in top && top.formatVersion !== 0) return currentContents(top);
  // Read as a legacy file, it would lose its links and to-dos.
  if (isObject(top.project) && 'timeZone' in top.project) {
    throw refusedValue({ field: 'formatVersion' }, top.formatVersion, 'formatVersion' in top ? 'invalid' : 'required');
  }
  if (!Array.isArray(top.tasks)) throw new RefusedFile({ kind: 'foreign' });
  // Other programs have lists of tasks too, and an empty one has nothing else to be told by.
  const isBare = top.tasks.length === 0 && top.name === undefined;
  if (isBare && Object.keys(json).length > Object.keys(top).length) throw new RefusedFile({ kind: 'foreign' });
  return legacyContents(top.name, top.tasks, origin);
}
