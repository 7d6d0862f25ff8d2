import type { Steps } from '../files/steps';
import { shortened } from '../importing/shortened';
import { NO_LAG, type Moment, type SourceTask } from '../importing/source';
import { LIMITS } from '../model/limits';
import { sharePercent } from '../plan/progress';
import { foldText } from '../queries/search';
import { DAY, FIRST_WALL, LAST_WALL } from '../time/wall';
import { LIST_MARKER } from '../typed/task-lines';
import type { DateOrder } from '../typed/values';
import { readDateColumns, type DateColumn, type DateConventions, type OrderUsed } from './date-columns';
import { readHeading, type Meaning } from './headings';
import { readCellNumber, readDays, readLink, splitLinks } from './lengths';
import type { Row } from './rows';
import { cellsIn, type Table } from './table';
import { readNames, readStatus, readYesNo, saysNothing } from './words';

/** How a table is to be read. The preview lets the user change it. */
export interface Layout {
  meanings: readonly Meaning[];
  /** Overrules what the cells and the region say. */
  dateOrder?: DateOrder;
}

/** A cell that could not be read. It is kept in its task's notes. A row without a name is left out whole. */
export interface Unread {
  row: number;
  column: number;
  text: string;
  why: 'date' | 'duration' | 'progress' | 'yesNo' | 'link' | 'endsFirst' | 'noName';
}

export interface TableReading {
  tasks: SourceTask[];
  unread: Unread[];
  /** Absent if no date could be read in two ways. */
  dateOrder?: OrderUsed;
  lacksYear: boolean;
}

/** MS Project copies its outline as three spaces to a level. */
const INDENT = 3;
const ROWS_PER_STEP = 100;
/** No task lasts longer in any unit, and the sums stay exact below it. */
const LONGEST = LAST_WALL - FIRST_WALL;

const endsFirst = (start: Moment, end: Moment) =>
  end.day * DAY + (end.time ?? DAY - 1) < start.day * DAY + (start.time ?? 0);

class TableReader {
  readonly unread: Unread[] = [];
  private readonly dates: Map<number, DateColumn>;
  readonly dateOrder: TableReading['dateOrder'];
  readonly lacksYear: boolean;
  private readonly cellReaders: ((cell: string, task: SourceTask, index: number) => Unread['why'] | undefined)[];
  /** The position among the tasks, for each way in which a predecessor may be named. */
  private readonly positions = new Map<string, number>();
  private readonly named: number[];
  private readonly nameAt: number;
  private phaseAbove?: string;

  constructor(
    private readonly table: Table,
    private readonly layout: Layout,
    conventions: DateConventions,
  ) {
    this.nameAt = layout.meanings.indexOf('name');
    this.named = table.rows.flatMap(({ cells }, index) => (cells[this.nameAt]?.trim() ? index : []));
    ({
      columns: this.dates,
      order: this.dateOrder,
      lacksYear: this.lacksYear,
    } = readDateColumns(table, layout, conventions));
    this.cellReaders = layout.meanings.map((meaning, column) => this.readerFor(meaning, column));
    if (layout.meanings.includes('predecessors')) this.indexReferences();
  }

  /** Names count least, then outline numbers, then ids or, without those, the rows' own numbers. */
  private indexReferences(): void {
    const { meanings } = this.layout;
    const idAt = meanings.indexOf('id');
    for (const column of [this.nameAt, meanings.indexOf('outline'), idAt]) {
      const isLevel = meanings[column] === 'outline' && this.holdsLevels(column);
      this.named.forEach((index, position) => {
        const cell = this.table.rows[index]!.cells[column];
        if (cell && !isLevel) this.positions.set(referenceOf(cell), position);
      });
    }
    const byOutline = meanings.some((meaning, column) => meaning === 'outline' && !this.holdsLevels(column));
    const outlineNumbers =
      byOutline && cellsIn(this.table, meanings.indexOf('predecessors')).some((cell) => /^\d+\.\d/.test(cell));
    if (idAt < 0 && !outlineNumbers)
      this.named.forEach((index, position) => this.positions.set(String(index + 1), position));
  }

  /** Whether a column has depths (1, 2, 2) rather than outline numbers (1, 1.1, 1.2), which never repeat. */
  private holdsLevels(column: number): boolean {
    const cells = cellsIn(this.table, column);
    const saysLevel = /LEVEL|NIVEAU|EBENE|NIVEL/.test(foldText(this.table.headings[column] ?? ''));
    return cells.every((cell) => /^\d+$/.test(cell)) && (saysLevel || new Set(cells).size < cells.length);
  }

  private readerFor(meaning: Meaning, column: number): (typeof this.cellReaders)[number] {
    const heading = this.table.headings[column] ?? '';
    switch (meaning) {
      case 'start':
      case 'end':
        return (_cell, task, index) => ((task[meaning] = this.dates.get(column)![index]) ? undefined : 'date');
      case 'duration': {
        const unit = readHeading(heading)?.unit;
        return (cell, task) => {
          const length = readDays(cell, unit);
          if (!length || length.value > LONGEST) return 'duration';
          task.duration = length;
        };
      }
      case 'percent':
      case 'status':
        return progressReader(cellsIn(this.table, column));
      case 'milestone':
      case 'flag':
        return (cell, task) =>
          (task[meaning === 'flag' ? 'flagged' : meaning] = readYesNo(cell)) === undefined ? 'yesNo' : undefined;
      case 'phase':
        return (cell, task) => void (task.phase = cell);
      case 'resources':
        return (cell, task) => void (task.resources = task.resources.concat(readNames(cell)));
      case 'predecessors':
        return (cell, task) => this.readLinks(cell, task);
      case 'outline': {
        const holdsLevels = this.holdsLevels(column);
        return (cell, task) => {
          task.level = holdsLevels || cell === '0' ? Number(cell) : cell.replace(/\.0?$/, '').split('.').length;
        };
      }
      case 'notes': {
        const word = readHeading(heading)?.word;
        return (cell, task) => void addNote(task, word === 'notes' || word === 'description' ? '' : heading, cell);
      }
      default:
        return () => undefined;
    }
  }

  private readLinks(cell: string, task: SourceTask): 'link' | undefined {
    const find = (reference = '') => this.positions.get(referenceOf(reference));
    const texts = /[a-z]{3}/i.test(cell) && find(cell) !== undefined ? [cell] : splitLinks(cell);
    for (const text of texts) {
      const { reference, ...link } = (find(text) === undefined && readLink(text)) || { ...PLAIN_LINK, reference: text };
      const from = find(reference);
      if (from !== undefined) task.links.push({ ...link, from });
    }
    return task.links.length < texts.length ? 'link' : undefined;
  }

  /** Undefined for a row without a name. */
  read({ number: row, cells }: Row, index: number): SourceTask | undefined {
    const { rows, headings } = this.table;
    const { meanings } = this.layout;
    const written = cells[this.nameAt] ?? '';
    const name = written.trim().replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? ' ' : gap));
    if (!name) {
      const text = cells.filter((cell, column) => cell.trim() && !['id', 'skip'].includes(meanings[column]!));
      // A phase on a row of its own heads the rows below it.
      if (text.length === 1 && text[0] === cells[meanings.indexOf('phase')]) this.phaseAbove = text[0]!.trim();
      else if (text.length > 0) this.unread.push({ row, column: this.nameAt, text: text.join(' · '), why: 'noName' });
      return undefined;
    }
    const isList = rows.length > 1 && headings.length <= 1;
    const task: SourceTask = {
      name: isList ? name.replace(LIST_MARKER, '') : name,
      notes: '',
      level: 1 + Math.floor(written.search(/\S/) / INDENT),
      phase: this.phaseAbove,
      resources: [],
      links: [],
    };
    const keep = (column: number, why: Unread['why']) => {
      const text = cells[column]!.trim();
      this.unread.push({ row, column, text, why });
      addNote(task, headings[column], text);
    };
    cells.forEach((raw, column) => {
      const cell = raw.trim();
      const isText = meanings[column] === 'notes' || meanings[column] === 'phase';
      const why = (isText ? cell : !saysNothing(cell)) && this.cellReaders[column]!(cell, task, index);
      if (why) keep(column, why);
    });
    if (task.duration?.value === 0) task.milestone = true;
    if (task.start && task.end && endsFirst(task.start, task.end)) {
      if (!task.milestone) keep(meanings.indexOf('end'), 'endsFirst');
      task.end = undefined;
    }
    return task;
  }
}

const PLAIN_LINK = { kind: 'FS', lag: NO_LAG } as const;

const referenceOf = (cell: string) => foldText(cell).replace(/\.0?$/, '');

function addNote(task: SourceTask, heading: string | undefined, text: string): void {
  task.notes += `${task.notes && '\n'}${heading ? `${shortened(heading, LIMITS.taskName)}: ` : ''}${text}`;
}

/** Columns of either meaning hold percents, statuses or ticks. */
function progressReader(cells: readonly string[]) {
  // Spreadsheets store 50% as 0.5.
  const scale = cells.some((cell) => readCellNumber(cell) > 1) ? 1 : 100;
  return (cell: string, task: SourceTask): 'progress' | undefined => {
    const percent = cell.endsWith('%') ? readCellNumber(cell.slice(0, -1)) : readCellNumber(cell) * scale;
    const [status, ticked] = [readStatus(cell), readYesNo(cell)];
    if (percent >= 0 && percent <= 100) task.percent = sharePercent(percent, 100);
    else if (status) task.status = status;
    else if (ticked !== undefined) task.percent = ticked ? 100 : 0;
    else return 'progress';
  };
}

export function* readTable(table: Table, layout: Layout, conventions: DateConventions): Steps<TableReading> {
  const reader = new TableReader(table, layout, conventions);
  const tasks: SourceTask[] = [];
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / table.rows.length;
    const task = reader.read(row, index);
    if (task) tasks.push(task);
  }
  return { tasks, unread: reader.unread, dateOrder: reader.dateOrder, lacksYear: reader.lacksYear };
}
