import { checkLimit } from '../files/causes';
import { NO_LAG, type SourceLink } from '../importing/source';
import { foldText } from '../queries/search';
import type { Meaning } from './headings';
import { readLink, splitLinks } from './lengths';
import type { Row } from './rows';
import { cellsIn, type Table } from './table';

/** Which of a table's tasks its predecessors mean. */

/** A task's position among the tasks, for each way in which it may be named. Undefined where two share that. */
type Positions = Map<string, number | undefined>;

const keyOf = (cell: string) => (/^\d+$/.test(cell) ? cell : foldText(cell).replace(/\.0?$/, ''));

/** Whether a column has depths (1, 2, 2) rather than outline numbers (1, 1.1, 1.2), which never repeat. */
export function holdsLevels(table: Table, column: number): boolean {
  const numbers = cellsIn(table, column).filter((cell) => /^\d/.test(cell));
  const saysLevel = /LEVEL|NIVEAU|EBENE|NIVEL/.test(foldText(table.headings[column] ?? ''));
  return numbers.every((cell) => /^\d+([.,]00?)?$/.test(cell)) && (saysLevel || new Set(numbers).size < numbers.length);
}

function positionsBy(tasks: readonly Row[], column: number): Positions {
  const positions: Positions = new Map();
  tasks.forEach(({ cells }, position) => {
    const key = keyOf(cells[column] ?? '');
    if (key) positions.set(key, positions.has(key) ? undefined : position);
  });
  return positions;
}

/** How many cells decide how the rows are numbered. */
const SAMPLE = 200;

/**
 * Without ids, numbers count the rows from 1. MS Project counts the empty ones too. Rows copied from the middle of a
 * plan fit neither count, and then no number is trusted, since each would name the wrong task.
 */
function positionsByCount(table: Table, tasks: readonly Row[], column: number): Positions {
  const numbers = tasks
    .flatMap(({ cells }, position) => (cells[column] ? { cell: cells[column], position } : []))
    .slice(0, SAMPLE)
    .flatMap(({ cell, position }) =>
      splitLinks(cell).flatMap((text) => {
        const reference = readLink(text)?.reference ?? '';
        return /^\d+$/.test(reference) ? { reference, position } : [];
      }),
    );
  const indexOf = new Map(table.rows.map((row, index) => [row, index]));
  const counts = [(row: Row) => indexOf.get(row)!, (row: Row) => row.number - table.rows[0]!.number].map((countOf) => {
    const positions: Positions = new Map(tasks.map((row, position) => [String(countOf(row) + 1), position]));
    const distances = numbers.map(({ reference, position }) => position - (positions.get(reference) ?? position));
    return {
      positions,
      impossible: distances.filter((distance) => distance === 0).length,
      above: distances.filter((distance) => distance > 0).length,
    };
  });
  const { positions, impossible, above } = counts.sort((a, b) => a.impossible - b.impossible)[0]!;
  return impossible > 0 && 2 * above < numbers.length ? new Map() : positions;
}

/** Names count least, then outline numbers, then ids or, without those, the rows' own numbers. */
function positionsOf(table: Table, tasks: readonly Row[], meanings: readonly Meaning[]): Positions {
  const at = (meaning: Meaning) => meanings.indexOf(meaning);
  const hasOutline = at('outline') >= 0 && !holdsLevels(table, at('outline'));
  const namesOutline = hasOutline && cellsIn(table, at('predecessors')).some((cell) => /^\d+\.\d/.test(cell));
  return new Map([
    ...positionsBy(tasks, at('name')),
    ...(hasOutline ? positionsBy(tasks, at('outline')) : []),
    ...(at('id') >= 0 || namesOutline
      ? positionsBy(tasks, at('id'))
      : positionsByCount(table, tasks, at('predecessors'))),
  ]);
}

/** Makes a function that reads the predecessors in a row, which is given by its index. */
export function linkReader(table: Table, meanings: readonly Meaning[]) {
  const tasks = table.rows.filter(({ cells }) => cells[meanings.indexOf('name')]?.trim());
  const positions = positionsOf(table, tasks, meanings);
  const find = (reference: string) => positions.get(keyOf(reference));
  function linkIn(text: string): SourceLink | undefined {
    const named = find(text);
    if (named !== undefined) return { from: named, kind: 'FS', lag: NO_LAG };
    const link = readLink(text);
    const from = link && find(link.reference);
    return link && from !== undefined ? { from, kind: link.kind, lag: link.lag } : undefined;
  }
  let count = 0;
  return (cell: string, index: number): { links: SourceLink[]; isWhole: boolean } => {
    // A name may hold a comma.
    const texts = /[a-z]{3}/i.test(cell) && find(cell) !== undefined ? [cell] : splitLinks(cell);
    checkLimit('links', (count += texts.length));
    const links = texts.flatMap((text) => linkIn(text) ?? []).filter(({ from }) => tasks[from] !== table.rows[index]);
    return { links, isWhole: links.length === texts.length };
  };
}
