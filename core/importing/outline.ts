import { checkLimit } from '../files/causes';
import { LIMITS } from '../model/limits';
import { shortened } from './shortened';
import type { SourceLink, SourceTask } from './source';

/** A row and the rows below it, up to `end`. */
interface Branch {
  row: number;
  end: number;
}

const lagOf = ({ lag }: SourceLink) => ('percent' in lag ? lag.percent : lag.value);
const startOf = ({ start }: SourceTask) => (start ? start.day + (start.time ?? 0) / 1440 : Infinity);
const endOf = ({ end }: SourceTask) => (end ? end.day + (end.time ?? 1440) / 1440 : -Infinity);

function branchesOf(rows: readonly SourceTask[]): Branch[] {
  const open: Branch[] = [];
  return rows.map(({ level }, row) => {
    while (open.length > 0 && rows[open.at(-1)!.row]!.level >= level) open.pop()!.end = row;
    checkLimit('depth', open.push({ row, end: rows.length }));
    return open.at(-1)!;
  });
}

/**
 * The tasks of a heading that stand for its start and its end in a link. One that follows another of them is not
 * first, and one that is followed is not last, so a chain takes one link rather than one for each task.
 */
function edgesOf(rows: readonly SourceTask[], tasks: readonly number[]) {
  const inside = new Set(tasks);
  const chained = (row: number) =>
    rows[row]!.links.filter((link) => link.kind === 'FS' && lagOf(link) >= 0 && inside.has(link.from));
  const followed = new Set(tasks.flatMap((row) => chained(row).map(({ from }) => from)));
  return {
    first: tasks.filter((row) => chained(row).length === 0),
    last: tasks.filter((row) => !followed.has(row)),
    earliest: [tasks.reduce((best, row) => (startOf(rows[row]!) < startOf(rows[best]!) ? row : best))],
    latest: [tasks.reduce((best, row) => (endOf(rows[row]!) >= endOf(rows[best]!) ? row : best))],
  };
}

/**
 * Takes the headings out of an outline. Those at the top become phases, and deeper ones a line in their tasks' notes.
 * A heading's links and resources pass to its tasks, and its notes to the first of them.
 */
export function flattenOutline(rows: readonly SourceTask[]): SourceTask[] {
  const branches = branchesOf(rows);
  const isHeading = (row: number) => branches[row]!.end > row + 1;
  const tasks = new Map<number, SourceTask>();
  let above: SourceTask[] = [];
  let headingNotes: string[] = [];
  rows.forEach((source, row) => {
    above = above.filter(({ level }) => level < source.level);
    if (isHeading(row)) {
      checkLimit('resourcesPerTask', source.resources.length);
      above.push({ ...source, name: shortened(source.name, LIMITS.taskName) });
      if (source.notes) headingNotes.push(`${source.name}: ${source.notes}`);
      return;
    }
    const [phase, ...deeper] = above.filter(({ level }) => level > 0).map(({ name }) => name);
    const path = (source.phase && phase && source.phase !== phase ? [phase, ...deeper] : deeper).join(' › ');
    tasks.set(row, {
      ...source,
      phase: source.phase ?? phase,
      notes: [path, ...headingNotes, source.notes].filter(Boolean).join('\n'),
      resources: [...above.flatMap(({ resources }) => resources), ...source.resources],
      links: [],
    });
    headingNotes = [];
  });

  const positions = new Map([...tasks.keys()].map((row, position) => [row, position]));
  const edges: ReturnType<typeof edgesOf>[] = [];
  const standIns = (row: number, edge: keyof (typeof edges)[number]) => {
    if (!isHeading(row)) return [row];
    const below = () => branches.slice(row, branches[row]!.end).flatMap((at) => (isHeading(at.row) ? [] : at.row));
    return (edges[row] ??= edgesOf(rows, below()))[edge];
  };
  let count = 0;
  rows.forEach(({ links }, row) => {
    for (const link of links) {
      const sources = standIns(link.from, link.kind[0] === 'F' ? 'last' : 'earliest');
      const targets = standIns(row, link.kind[1] === 'S' ? 'first' : 'latest');
      checkLimit('links', (count += sources.length * targets.length));
      for (const to of targets) {
        for (const from of sources) tasks.get(to)!.links.push({ ...link, from: positions.get(from)! });
      }
    }
  });
  return [...tasks.values()];
}
