import { ROW_MARK } from '../typed/task-lines';
import type { DateOrder } from '../typed/values';
import { dayIn, EDGES, writtenDate, type DateSurroundings } from './dates';
import { MEANINGS, readHeading, type Heading, type Meaning } from './headings';
import { readLength } from './lengths';
import { cellsIn, type Table } from './table';
import { readStatus, saysNothing } from './words';

/** Several columns may have these meanings at once. */
export const mayRepeat = (meaning: Meaning): boolean => ['notes', 'resources', 'skip'].includes(meaning);

type Content = 'empty' | 'date' | 'clock' | 'duration' | 'percent' | 'status' | 'mark' | 'text';

const BY_HEADING = MEANINGS.filter((meaning) => !['name', ...EDGES].includes(meaning));
const SAMPLE = 50;
/** "9:00", "9h30", "2 pm" or "10.00", but not "10.04", which may be a day and a month. */
const CLOCK = /^\d\d?(([:h]\d\d){1,2}|\.(00|15|30|45)|(?= ?[ap]m))( ?([ap]m|uhr))?$/i;
const OUTLINE_NUMBER = /^\d{1,3}(?:\.\d{1,3})*$/;

/** What most cells of a column look like. */
function contentOf(table: Table, column: number, surroundings: DateSurroundings): Content {
  const filled = cellsIn(table, column);
  const cells = filled.filter((cell) => !saysNothing(cell)).slice(0, SAMPLE);
  if (cells.length === 0) return 'empty';
  const most = (test: (cell: string) => unknown) => cells.filter(test).length * 2 >= cells.length;
  const isDate = (cell: string) => writtenDate(cell, surroundings)?.unmistakable;
  // Beside "1.2.9", "1.2.10" is no date.
  const numbered = cells.some((cell) => OUTLINE_NUMBER.test(cell) && !isDate(cell));
  if (!numbered && most(isDate)) return 'date';
  if (most((cell) => CLOCK.test(cell))) return 'clock';
  if (most((cell) => readLength(cell))) return 'duration';
  if (most((cell) => /^[\d.,]+\s?%$/.test(cell))) return 'percent';
  if (cells.every(readStatus)) return 'status';
  return cells.every((cell) => ROW_MARK.test(cell)) ? 'mark' : 'text';
}

/** Whether the second column's dates lie before the first's, in whichever order they are read. */
function runsBackwards({ rows }: Table, first: number, second: number, surroundings: DateSurroundings): boolean {
  const dayOf = (cell = '', order: DateOrder) => dayIn(writtenDate(cell, surroundings), order, surroundings.today);
  const lengths = rows
    .slice(0, SAMPLE)
    .flatMap(({ cells }) =>
      (['dmy', 'mdy'] as const).map((order) => dayOf(cells[second], order) - dayOf(cells[first], order)),
    );
  return lengths.some((days) => days < 0) && !lengths.some((days) => days > 0);
}

/** What each column stands for. Its heading decides, and else its cells. What has no other place goes into the notes. */
export function meaningsOf(table: Table, surroundings: DateSurroundings): Meaning[] {
  const columns = Array.from({ length: table.width }, (_, column) => ({
    heading: readHeading(table.headings[column] ?? ''),
    content: contentOf(table, column, surroundings),
    meaning: undefined as Meaning | undefined,
  }));
  type Column = (typeof columns)[number];
  const has = (meaning: Meaning) => columns.some((column) => column.meaning === meaning && column.content !== 'empty');
  function give(meaning: Meaning, fits: (column: Column) => boolean) {
    const rank = ({ heading, content }: Column) => (content === 'empty' ? 1000 : (heading?.rank ?? 0));
    const free = columns.filter((column) => !column.meaning && fits(column)).sort((a, b) => rank(a) - rank(b));
    for (const column of mayRepeat(meaning) ? free : free.slice(0, has(meaning) ? 0 : 1)) {
      for (const other of columns) if (!mayRepeat(meaning) && other.meaning === meaning) other.meaning = 'skip';
      column.meaning = meaning;
    }
  }
  const headed = (word: Heading['word']) => (column: Column) => column.heading?.word === word;
  const holding = (content: Content) => (column: Column) => !column.heading && column.content === content;

  // "Task" may stand over numbers, with the names under "Description".
  give('name', (column) => headed('name')(column) && column.content !== 'mark');
  give('name', (column) => headed('description')(column) && column.content === 'text');
  give('name', headed('name'));
  // Beside "Date", "Start" and "End" stand over times of day. "Completion" may stand over dates.
  for (const edge of EDGES) give(edge, (column) => headed(edge)(column) && column.content !== 'clock');
  give('end', (column) => headed('percent')(column) && column.content === 'date');
  for (const meaning of BY_HEADING) give(meaning, headed(meaning));
  if (!has('start') || !has('duration')) give('end', headed('deadline'));
  give('name', holding('text'));
  if (!has('start') && !has('end')) {
    const [first = -1, second = -1] = columns.flatMap((column, at) => (holding('date')(column) ? at : []));
    const edges = runsBackwards(table, first, second, surroundings) ? [...EDGES].reverse() : EDGES;
    for (const edge of edges) give(edge, holding('date'));
  }
  if (!has('start') || !has('end')) give('duration', headed('effort'));
  if (columns.every(({ heading }) => !heading)) {
    for (const meaning of ['duration', 'percent', 'status'] as const) give(meaning, holding(meaning));
  }
  const nameAt = columns.findIndex(({ meaning }) => meaning === 'name');
  give('id', (column) => column.content === 'mark' && columns.indexOf(column) < nameAt);
  give('name', ({ content }) => content !== 'empty');
  return columns.map(({ meaning, content }) => meaning ?? (content === 'empty' ? 'skip' : 'notes'));
}

/** The user's choice for a column. One that had this meaning, and cannot share it, takes the column's former one. */
export const withMeaning = (meanings: readonly Meaning[], column: number, meaning: Meaning): Meaning[] =>
  meanings.map((own, at) => (at === column ? meaning : own === meaning && !mayRepeat(own) ? meanings[column]! : own));
