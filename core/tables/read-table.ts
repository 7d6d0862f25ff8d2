import type { Steps } from '../files/steps';
import { shortened } from '../importing/shortened';
import type { Moment, SourceTask } from '../importing/source';
import { LIMITS } from '../model/limits';
import { sharePercent } from '../plan/progress';
import { DAY, FIRST_WALL, LAST_WALL } from '../time/wall';
import { LIST_MARKER } from '../typed/task-lines';
import type { DateOrder } from '../typed/values';
import { readDates, type DateConventions, type TableDates } from './date-columns';
import { readHeading, type Meaning } from './headings';
import { readCellNumber, readDays } from './lengths';
import { holdsLevels, linkReader } from './references';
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
  why: 'date' | 'duration' | 'progress' | 'yesNo' | 'link' | 'level' | 'endsFirst' | 'noName';
}

export interface TableReading extends Omit<TableDates, 'rows'> {
  tasks: SourceTask[];
  unread: Unread[];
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
  private readonly cellReaders: ((cell: string, task: SourceTask, index: number) => Unread['why'] | undefined)[];
  private readonly nameAt: number;
  private phaseAbove?: string;

  constructor(
    private readonly table: Table,
    private readonly layout: Layout,
    private readonly dates: TableDates['rows'],
  ) {
    this.nameAt = layout.meanings.indexOf('name');
    this.cellReaders = layout.meanings.map((meaning, column) => this.readerFor(meaning, column));
  }

  private readerFor(meaning: Meaning, column: number): (typeof this.cellReaders)[number] {
    const heading = this.table.headings[column] ?? '';
    switch (meaning) {
      case 'start':
      case 'end':
        return (_cell, task, index) => ((task[meaning] = this.dates[index]![meaning]) ? undefined : 'date');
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
        return progressReader(meaning, cellsIn(this.table, column));
      case 'milestone':
      case 'flag':
        return (cell, task) =>
          (task[meaning === 'flag' ? 'flagged' : meaning] = readYesNo(cell)) === undefined ? 'yesNo' : undefined;
      case 'phase':
        return (cell, task) => void (task.phase = cell);
      case 'resources':
        return (cell, task) => void (task.resources = task.resources.concat(readNames(cell)));
      case 'predecessors': {
        const readLinks = linkReader(this.table, this.layout.meanings);
        return (cell, task, index) => {
          const { links, isWhole } = readLinks(cell, index);
          task.links = links;
          return isWhole ? undefined : 'link';
        };
      }
      case 'outline': {
        const isLevel = holdsLevels(this.table, column);
        return (cell, task) => {
          const level = isLevel || cell === '0' ? readCellNumber(cell) : cell.replace(/\.0?$/, '').split('.').length;
          if (Number.isNaN(level)) return 'level';
          task.level = level;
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

function addNote(task: SourceTask, heading: string | undefined, text: string): void {
  task.notes += `${task.notes && '\n'}${heading ? `${shortened(heading, LIMITS.taskName)}: ` : ''}${text}`;
}

/** Columns of either meaning hold percents, statuses or ticks. */
function progressReader(meaning: 'percent' | 'status', cells: readonly string[]) {
  const highest = cells.reduce((most, cell) => Math.max(most, readCellNumber(cell) || 0), 0);
  // Spreadsheets store 50% as 0.5.
  const scale = highest > 1 ? 1 : 100;
  const holdsCodes = meaning === 'status' && highest > 1 && highest < 10;
  return (cell: string, task: SourceTask): 'progress' | undefined => {
    if (holdsCodes && /^\d$/.test(cell)) return 'progress';
    const percent = cell.endsWith('%') ? readCellNumber(cell.slice(0, -1)) : readCellNumber(cell) * scale;
    const [status, ticked] = [readStatus(cell), readYesNo(cell)];
    if (percent >= 0 && percent <= 100) task.percent = sharePercent(percent, 100);
    else if (status) task.status = status;
    else if (ticked !== undefined) task.percent = ticked ? 100 : task.percent;
    else return 'progress';
  };
}

export function* readTable(table: Table, layout: Layout, conventions: DateConventions): Steps<TableReading> {
  const { rows: dates, ...decided } = readDates(table, layout, conventions);
  const reader = new TableReader(table, layout, dates);
  const tasks: SourceTask[] = [];
  for (const [index, row] of table.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / table.rows.length;
    const task = reader.read(row, index);
    if (task) tasks.push(task);
  }
  return { tasks, unread: reader.unread, ...decided };
}
