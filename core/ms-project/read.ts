import { checkLimit, RefusedFile } from '../files/causes';
import { part, type Steps } from '../files/steps';
import { childOf, childrenOf, readXml, type XmlElement } from '../files/xml';
import { remark, type Remark, type Remarks } from '../importing/remarks';
import type { Amount, Moment, SourceLink, SourceProject, SourceTask } from '../importing/source';
import { sharePercent } from '../plan/progress';
import { createCalendar, type Calendar } from '../time/calendar';
import { DURATION_UNITS, exactDuration } from '../time/duration';
import { dayOf, minuteOfDay, type Wall } from '../time/wall';
import { exceptionsOf, readCalendar, type FileCalendar } from './read-calendar';
import {
  CONSTRAINTS,
  ESTIMATED,
  FORMATS,
  isSet,
  LAG_PER_MINUTE,
  LINK_TYPES,
  minutesIn,
  numberIn,
  textIn,
  wallIn,
} from './values';

const ELEMENTS = new Set(
  `Title Name CalendarUID Calendars Calendar UID BaseCalendarUID WeekDays WeekDay DayType DayWorking WorkingTimes
  WorkingTime FromTime ToTime Exceptions Exception TimePeriod FromDate ToDate Type Period DaysOfWeek MonthItem
  MonthPosition Month MonthDay WorkWeeks WorkWeek Tasks Task IsNull Active Manual OutlineLevel Start Finish Duration
  DurationFormat Milestone PercentComplete ActualStart ConstraintType ConstraintDate Deadline Notes Cost FixedCost Work
  ExtendedAttribute PredecessorLink PredecessorUID LinkLag LagFormat Baseline Number Resources Resource StandardRate
  Assignments Assignment TaskUID ResourceUID`.split(/\s+/),
);

const listIn = (project: XmlElement, item: string) =>
  childrenOf(childOf(project, `${item}s`), item).filter((element) => !isSet(element, 'IsNull'));

/** The names of each task's resources, by the task's `UID`. */
function assignedNames(project: XmlElement): Map<string, string[]> {
  const names = new Map(listIn(project, 'Resource').map((one) => [textIn(one, 'UID'), textIn(one, 'Name')]));
  const assigned = new Map<string, string[]>();
  for (const assignment of listIn(project, 'Assignment')) {
    const [task, name] = [textIn(assignment, 'TaskUID'), names.get(textIn(assignment, 'ResourceUID'))];
    if (!assigned.has(task)) assigned.set(task, []);
    if (name) assigned.get(task)!.push(name);
  }
  return assigned;
}

const LEFT_OUT: [Remark, (task: XmlElement) => unknown][] = [
  ['costs', (task) => numberIn(task, 'Cost') || numberIn(task, 'FixedCost')],
  ['work', (task) => minutesIn(task, 'Work')],
  ['deadlines', (task) => textIn(task, 'Deadline')],
  ['customFields', (task) => childOf(task, 'ExtendedAttribute')],
  ['baselines', (task) => childrenOf(task, 'Baseline').some((one) => numberIn(one, 'Number'))],
];

/** Counts what the file holds and Gantry has no place for. */
function remarkOnLeftOut(project: XmlElement, tasks: readonly XmlElement[], remarks: Remarks): void {
  for (const [kind, isIn] of LEFT_OUT) remark(remarks, kind, tasks.filter(isIn).length);
  remark(remarks, 'costs', listIn(project, 'Resource').filter((one) => numberIn(one, 'StandardRate')).length);
  const differs = (calendar: XmlElement) =>
    childOf(calendar, 'WorkWeeks')?.children.length ||
    (textIn(calendar, 'UID') !== textIn(project, 'CalendarUID') &&
      (childOf(calendar, 'WeekDays')?.children.length || exceptionsOf(calendar).length));
  remark(remarks, 'calendars', listIn(project, 'Calendar').filter(differs).length);
}

class TaskReader {
  private readonly rows: Map<string, number>;
  private readonly assigned: Map<string, string[]>;

  constructor(
    project: XmlElement,
    tasks: readonly XmlElement[],
    private readonly file: FileCalendar,
    private readonly calendar: Calendar,
    private readonly remarks: Remarks,
  ) {
    this.rows = new Map(tasks.map((task, row) => [textIn(task, 'UID'), row]));
    this.assigned = assignedNames(project);
  }

  read(task: XmlElement, row: number, unnamed: string): SourceTask {
    const wall = (element: XmlElement | undefined, name: string) => {
      const written = wallIn(element, name, { table: 'tasks', number: row + 1 });
      return written === undefined ? undefined : this.file.toUnbroken(written);
    };
    const [start, end] = [wall(task, 'Start'), wall(task, 'Finish')];
    const minutes = minutesIn(task, 'Duration');
    const percent = sharePercent(Math.min(Math.max(numberIn(task, 'PercentComplete') ?? 0, 0), 100), 100);
    const constraint = numberIn(task, 'ConstraintType') ?? 0;
    const keepsStart = constraint >= CONSTRAINTS.firstDated || isSet(task, 'Manual');
    const earliest = constraint === CONSTRAINTS.startNoEarlierThan && !isSet(task, 'Manual');
    const baseline = childrenOf(task, 'Baseline').find((one) => !numberIn(one, 'Number'));
    const [agreedStart, agreedEnd] = [wall(baseline, 'Start'), wall(baseline, 'Finish')];
    return {
      name: textIn(task, 'Name') || unnamed,
      notes: textIn(task, 'Notes').replace(/\r\n?/g, '\n'),
      level: numberIn(task, 'OutlineLevel') ?? 1,
      start: momentAt(start),
      end: momentAt(start !== undefined && end !== undefined ? Math.max(start, end) : end),
      duration: minutes === undefined ? undefined : this.amount(minutes, numberIn(task, 'DurationFormat')),
      milestone: isSet(task, 'Milestone'),
      percent,
      status: textIn(task, 'ActualStart') ? 'inProgress' : undefined,
      resources: this.assigned.get(textIn(task, 'UID')) ?? [],
      links: childrenOf(task, 'PredecessorLink').flatMap((link) => this.link(link) ?? []),
      notBefore: keepsStart ? ((earliest ? wall(task, 'ConstraintDate') : undefined) ?? start) : undefined,
      agreed: agreedStart === undefined || agreedEnd === undefined ? undefined : { start: agreedStart, end: agreedEnd },
    };
  }

  private link(link: XmlElement): SourceLink | undefined {
    const from = this.rows.get(textIn(link, 'PredecessorUID'));
    if (from === undefined) return void remark(this.remarks, 'references');
    const [lag, format = FORMATS.day] = [numberIn(link, 'LinkLag') ?? 0, numberIn(link, 'LagFormat')];
    const isPercent = [FORMATS.percent, FORMATS.percent + 1].includes(format % ESTIMATED);
    return {
      from,
      kind: LINK_TYPES[numberIn(link, 'Type') ?? 1] ?? 'FS',
      lag: isPercent ? { percent: lag } : this.amount(Math.round(lag / LAG_PER_MINUTE), format),
    };
  }

  /** Working time keeps its length in days, since Gantry's day includes the file's breaks. */
  private amount(minutes: number, format = FORMATS.day): Amount {
    const code = format % ESTIMATED;
    const mode = code > 0 && code % 2 === 0 ? 'elapsed' : 'working';
    const unit = DURATION_UNITS.find((known) => FORMATS[known] === code - Number(mode === 'elapsed')) ?? 'day';
    const { calendar } = this;
    if (mode === 'elapsed' || this.file.workedMinutes === calendar.dayMinutes) {
      return { ...exactDuration(calendar, () => minutes, unit, mode), mode };
    }
    const days = minutes / this.file.workedMinutes;
    const weeks = days / calendar.workDays.length;
    const inWeeks = unit === 'week' && Number.isInteger(weeks);
    return inWeeks ? { value: weeks, unit, mode } : { value: Number(days.toFixed(6)), unit: 'day', mode };
  }
}

const momentAt = (wall: Wall | undefined): Moment | undefined =>
  wall === undefined ? undefined : { day: dayOf(wall), time: minuteOfDay(wall) };

/** The plan in MS Project's XML. `unnamed` stands in for the name of a task or a day off that has none. */
export function* readMsProject(bytes: Uint8Array, timeZone: string, unnamed: string): Steps<SourceProject> {
  const project = yield* part(readXml(bytes, ELEMENTS), 0, 0.9);
  if (project.name !== 'Project') throw new RefusedFile({ kind: 'foreign' });
  const file = readCalendar(project, unnamed);
  const settings = { timeZone, ...file.week };
  const remarks: Remarks = {};
  // The task at level 0 is the project itself.
  const all = listIn(project, 'Task').filter((task) => numberIn(task, 'OutlineLevel') !== 0 || numberIn(task, 'UID'));
  const tasks = all.filter((task) => !textIn(task, 'Active') || isSet(task, 'Active'));
  checkLimit('tasks', tasks.length / 2);
  remark(remarks, 'inactive', all.length - tasks.length);
  remarkOnLeftOut(project, tasks, remarks);
  const reader = new TaskReader(project, tasks, file, createCalendar(settings), remarks);
  return {
    name: textIn(project, 'Title'),
    settings,
    specialDays: file.specialDays,
    resources: listIn(project, 'Resource').flatMap((resource) => textIn(resource, 'Name') || []),
    tasks: tasks.map((task, row) => reader.read(task, row, unnamed)),
    remarks,
  };
}
