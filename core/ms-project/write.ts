import { XML_DECLARATION, xmlText } from '../files/xml';
import { predecessorsOf } from '../importing/predecessors';
import { ownStart } from '../plan/dependencies';
import type { Plan, Task } from '../plan/plan';
import { distanceMinutes } from '../plan/position';
import { workCount, type Calendar } from '../time/calendar';
import type { DurationMode, DurationUnit } from '../time/duration';
import { wallIso } from '../time/iso';
import { clockText, DAY, WEEKDAYS, type Wall } from '../time/wall';
import { CONSTRAINTS, FORMATS, LAG_PER_MINUTE, LINK_TYPES, minutesText } from './values';

/** Child elements, in the order that MS Project's schema demands. A list repeats its element. */
interface Content {
  [name: string]: string | number | boolean | undefined | Content | Content[];
}

function xmlOf(content: Content): string {
  let xml = '';
  for (const name in content) {
    const value = content[name];
    if (Array.isArray(value)) xml += value.map((item) => `\n<${name}>${xmlOf(item)}</${name}>`).join('');
    else if (typeof value === 'object') xml += `<${name}>${xmlOf(value)}</${name}>`;
    else if (value !== undefined)
      xml += `<${name}>${typeof value === 'string' ? xmlText(value) : Number(value)}</${name}>`;
  }
  return xml;
}

const FIXED_DURATION = 1;
const WORK_RESOURCE = 1;
const DAILY = 1;

const dateText = (wall: Wall) => `${wallIso(wall)}:00`;
const timeText = (minutes: number) => `${clockText(minutes % DAY)}:00`;
const formatOf = (unit: DurationUnit, mode: DurationMode) => FORMATS[unit] + Number(mode === 'elapsed');
const workBetween = (calendar: Calendar, start: Wall, end: Wall) =>
  workCount(calendar, end) - workCount(calendar, start);
const extentOf = (tasks: readonly Task[]) => ({
  start: Math.min(...tasks.map(({ start }) => start)),
  end: Math.max(...tasks.map(({ end }) => end)),
});

/** MS Project refuses exceptions that overlap, so these are the stretches in which one range decides. */
function calendarContent({ opens, closes, workDays, firstDays, specials }: Calendar): Content {
  const hours = { WorkingTime: { FromTime: timeText(opens), ToTime: timeText(closes) } };
  const day = (working: boolean) => ({ DayWorking: working, WorkingTimes: working ? hours : undefined });
  const exceptions = specials.flatMap((special, index) => {
    if (!special) return [];
    const TimePeriod = {
      FromDate: dateText(firstDays[index]! * DAY),
      ToDate: dateText(firstDays[index + 1]! * DAY - 1),
    };
    return {
      EnteredByOccurrences: false,
      TimePeriod,
      Occurrences: 1,
      Name: special.name,
      Type: DAILY,
      ...day(special.working),
    };
  });
  return {
    UID: 1,
    Name: 'Standard',
    IsBaseCalendar: true,
    BaseCalendarUID: -1,
    WeekDays: { WeekDay: WEEKDAYS.map((at) => ({ DayType: at + 1, ...day(workDays.includes(at)) })) },
    Exceptions: exceptions.length > 0 ? { Exception: exceptions } : undefined,
  };
}

function taskContent(plan: Plan, task: Task, agreedAt: number | undefined): Content {
  const { calendar, agreedPlan, outline } = plan;
  const minutes = task.durationMode === 'working' ? task.minutes : task.end - task.start;
  // A task may be completed by hand while some of its to-dos are open.
  const percent = task.status === 'complete' ? 100 : task.percent;
  const done = Math.round((minutes * percent) / 100);
  return {
    Start: dateText(task.start),
    Finish: dateText(task.end),
    Duration: minutesText(minutes),
    DurationFormat: formatOf(task.durationUnit, task.durationMode),
    Estimated: false,
    Milestone: task.milestone,
    Summary: false,
    PercentComplete: percent,
    ActualStart: percent > 0 || task.status === 'inProgress' ? dateText(task.start) : undefined,
    ActualFinish: task.status === 'complete' ? dateText(task.end) : undefined,
    ActualDuration: minutesText(done),
    RemainingDuration: minutesText(minutes - done),
    ConstraintType: task.parentId === null ? CONSTRAINTS.startNoEarlierThan : 0,
    ConstraintDate: task.parentId === null ? dateText(Math.min(ownStart(plan, task), task.start)) : undefined,
    Notes: task.notes || undefined,
    PredecessorLink: predecessorsOf(plan, task).map(({ id, kind, lag }) => ({
      PredecessorUID: outline.indexOf.get(id)! + 1,
      Type: LINK_TYPES.indexOf(kind),
      LinkLag: distanceMinutes(calendar, lag.value, lag.unit, lag.mode) * LAG_PER_MINUTE,
      LagFormat: formatOf(lag.unit, lag.mode),
    })),
    Baseline:
      agreedAt === undefined
        ? undefined
        : { Number: 0, Start: dateText(agreedPlan!.starts[agreedAt]!), Finish: dateText(agreedPlan!.ends[agreedAt]!) },
  };
}

/** The tasks in their order, with a summary above each run of one phase. A task's `UID` is its place in the plan. */
function rowsOf(plan: Plan): Content[] {
  const { tasks, calendar } = plan;
  const agreed = new Map(plan.agreedPlan?.taskIds.map((id, index) => [id, index]));
  const phases = new Map(plan.phases.map(({ id, name }) => [id, name]));
  const rows: Content[] = [];
  const add = (UID: number, Name: string, OutlineLevel: number, content: Content) =>
    rows.push({ UID, ID: rows.length + 1, Name, Manual: false, Type: FIXED_DURATION, OutlineLevel, ...content });
  tasks.forEach((task, index) => {
    const phase = phases.get(task.phaseId ?? '');
    if (phase !== undefined && task.phaseId !== tasks[index - 1]?.phaseId) {
      let after = index;
      while (tasks[after]?.phaseId === task.phaseId) after++;
      const { start, end } = extentOf(tasks.slice(index, after));
      const Duration = minutesText(workBetween(calendar, start, end));
      add(tasks.length + index + 1, phase, 1, {
        Start: dateText(start),
        Finish: dateText(end),
        Duration,
        Summary: true,
      });
    }
    add(index + 1, task.name, phase === undefined ? 1 : 2, taskContent(plan, task, agreed.get(task.id)));
  });
  return rows;
}

function assignmentsOf({ tasks, resources, calendar }: Plan): Content[] {
  const numbers = new Map(resources.map(({ id }, index) => [id, index + 1]));
  let count = 0;
  return tasks.flatMap(({ resourceIds, start, end }, index) =>
    resourceIds.map((id) => ({
      UID: ++count,
      TaskUID: index + 1,
      ResourceUID: numbers.get(id),
      Finish: dateText(end),
      Start: dateText(start),
      Units: 1,
      Work: minutesText(workBetween(calendar, start, end)),
    })),
  );
}

/** A plan as MS Project's XML. A task without a parent gets the constraint "start no earlier than". */
export function writeMsProject(plan: Plan): string {
  const { calendar, tasks } = plan;
  const extent = tasks.length > 0 ? extentOf(tasks) : undefined;
  const content = xmlOf({
    SaveVersion: 14,
    Title: plan.project.name,
    ScheduleFromStart: true,
    StartDate: extent && dateText(extent.start),
    FinishDate: extent && dateText(extent.end),
    CalendarUID: 1,
    DefaultStartTime: timeText(calendar.opens),
    DefaultFinishTime: timeText(calendar.closes),
    MinutesPerDay: calendar.dayMinutes,
    MinutesPerWeek: calendar.dayMinutes * calendar.workDays.length,
    Calendars: { Calendar: [calendarContent(calendar)] },
    Tasks: { Task: rowsOf(plan) },
    Resources: {
      Resource: plan.resources.map(({ name }, index) => ({
        UID: index + 1,
        ID: index + 1,
        Name: name,
        Type: WORK_RESOURCE,
      })),
    },
    Assignments: { Assignment: assignmentsOf(plan) },
  });
  return `${XML_DECLARATION}<Project xmlns="http://schemas.microsoft.com/project">${content}</Project>\n`;
}
