import { predecessorsOf } from '../importing/predecessors';
import type { Status } from '../model/records';
import type { Plan, Task } from '../plan/plan';
import { dayIso } from '../time/iso';
import { clockText, DAY, dayOf, type Wall } from '../time/wall';
import { writeSeparated, type Separator } from './csv';
import type { Meaning } from './headings';
import { lengthText, linkText } from './lengths';
import { namesText } from './words';

export type Cell = string | number | { percent: number } | { wall: Wall; isEnd?: boolean };

type Column = Exclude<Meaning, 'milestone' | 'outline' | 'skip'>;
const COLUMNS = 'id name start end duration percent status phase resources predecessors flag notes'.split(
  ' ',
) as Column[];

/** The words of a table in the user's language. The reader knows them all. */
export interface TableTexts {
  headings: Record<Column, string>;
  statuses: Record<Status, string>;
}

/** A row of headings, and a row for each task. A link to a task that is not among them is left out. */
export function tableCells(plan: Plan, tasks: readonly Task[], texts: TableTexts): Cell[][] {
  const numbers = new Map(tasks.map(({ id }, index) => [id, index + 1]));
  const namesOf = (list: readonly { id: string; name: string }[]) => new Map(list.map(({ id, name }) => [id, name]));
  const [phases, resources] = [namesOf(plan.phases), namesOf(plan.resources)];
  const rows = tasks.map((task) => {
    const row: Record<Column, Cell> = {
      id: numbers.get(task.id)!,
      // An indent would read as a level of an outline.
      name: task.name.trim(),
      start: { wall: task.start },
      end: { wall: task.end, isEnd: true },
      duration: lengthText({
        value: task.milestone ? 0 : task.durationValue,
        unit: task.durationUnit,
        mode: task.durationMode,
      }),
      percent: { percent: task.percent },
      status: texts.statuses[task.status],
      phase: phases.get(task.phaseId ?? '') ?? '',
      resources: namesText(task.resourceIds.map((id) => resources.get(id)!)),
      predecessors: predecessorsOf(plan, task)
        .flatMap(({ id, kind, lag }) => (numbers.has(id) ? linkText(numbers.get(id)!, kind, lag) : []))
        .join(';'),
      flag: task.flagged ? 'x' : '',
      notes: task.notes,
    };
    return COLUMNS.map((column) => row[column]);
  });
  return [COLUMNS.map((column) => texts.headings[column]), ...rows];
}

/** An end at midnight reads 24:00 of the day before. */
export function cellText(cell: Cell): string {
  if (typeof cell !== 'object') return String(cell);
  if ('percent' in cell) return `${cell.percent}%`;
  const day = dayOf(cell.wall - Number(cell.isEnd ?? false));
  return `${dayIso(day)} ${clockText(cell.wall - day * DAY)}`;
}

export const tableText = (rows: readonly (readonly Cell[])[], separator: Separator): string =>
  writeSeparated(
    rows.map((cells) => cells.map(cellText)),
    separator,
  );
