import type { Locale, Status } from '../model/records';
import type { Plan, Task, Todo } from '../plan/plan';
import type { TimeSpan } from '../queries/summary';
import type { Calendar } from '../time/calendar';
import type { DurationUnit } from '../time/duration';
import type { Day, Wall } from '../time/wall';
import type { Template } from './config';
import { markup, type Html } from './html';
import type { PageSize } from './paper';

export interface ReportTexts {
  templates: Record<Template, string>;
  statuses: Record<Status, string>;
  task: string;
  start: string;
  end: string;
  duration: string;
  status: string;
  milestone: string;
  workDone: string;
  agreed: string;
  today: string;
  special(name: string, worked: boolean): string;
  filtered(choices: string): string;
  overall(percent: string): string;
  tasks(count: number): string;
  timesIn(zone: string): string;
}

export interface ReportFormats {
  locale: Locale;
  firstWeekday: number;
  dateWithYear(day: Day): string;
  numericDate(day: Day): string;
  month(day: Day): string;
  time(wall: Wall): string;
  markedEndTime(span: TimeSpan, calendar: Calendar): string;
  duration(value: number, unit: DurationUnit): string;
  percent(percent: number): string;
}

/** The first and the last day, both included. */
export interface DayRange {
  first: Day;
  last: Day;
}

/** What is shown below a task's row. */
export interface Details {
  includeNotes: boolean;
  includeTodos: boolean;
}

/** The input of every template. */
export interface ReportData extends Details {
  plan: Plan;
  tasks: readonly Task[];
  range: DayRange;
  today: Day;
  page: PageSize;
  texts: ReportTexts;
  formats: ReportFormats;
}

/** A paragraph of the heading. Its height is estimated from `text`. */
export interface Remark {
  html: Html;
  text: string;
}

/** Users' text, which may run in either direction. */
export const userText = (text: string): Html => markup`<bdi>${text}</bdi>`;

export const tickBox = (done: boolean): Html => markup`<i class="box${done && ' ticked'}"></i>`;

export const DIAMOND = markup`<i class="diamond"></i>`;

export const daysText = ({ first, last }: DayRange, { dateWithYear }: ReportFormats): string =>
  first === last ? dateWithYear(first) : `${dateWithYear(first)} – ${dateWithYear(last)}`;

export function statusText({ status, percent }: Task, { texts, formats }: ReportData): string {
  const goesWithoutSaying = percent === (status === 'complete' ? 100 : 0);
  return goesWithoutSaying ? texts.statuses[status] : `${texts.statuses[status]} · ${formats.percent(percent)}`;
}

/** A task's phase and resources. */
export function assignmentText({ phaseId, resourceIds }: Task, { plan: { facts } }: ReportData): string {
  const resources = resourceIds.map((id) => facts.resources.get(id)!.name).join(', ');
  return [phaseId && facts.phases.get(phaseId)!.name, resources].filter(Boolean).join(' · ');
}

/** A task's name, and after it its phase and resources. */
export function nameWithAssignment(task: Task, data: ReportData): Html {
  const assignment = assignmentText(task, data);
  return markup`${userText(task.name)}${assignment !== '' && markup` <small>${userText(assignment)}</small>`}`;
}

/** The notes and to-dos that the report shows of a task. */
export function detailsOf(task: Task, data: Details): { notes: string; todos: readonly Todo[] } {
  return { notes: data.includeNotes ? task.notes.trim() : '', todos: data.includeTodos ? task.todos : [] };
}

/** Lines of text, of which wide scripts and capitals take more. It errs on the high side. */
export function linesOf(text: string, width: number, fontSize: number): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let ems = 0;
    for (let at = 0; at < paragraph.length; at++) {
      const code = paragraph.charCodeAt(at);
      ems += code >= 0x2e80 ? 1.05 : code >= 65 && code <= 90 ? 0.72 : 0.49;
    }
    const filled = (ems * fontSize) / width;
    // Wrapping leaves the end of each line unused.
    lines += filled <= 1 ? 1 : Math.ceil(filled * 1.08);
  }
  return lines;
}

/** A task with more lines than this may continue on the next page, rather than leave most of one empty. */
const MOST_LINES_KEPT = 24;

export function mayBreak(task: Task, data: ReportData): boolean {
  const { notes, todos } = detailsOf(task, data);
  return todos.length + linesOf(notes, data.page.width, 10) > MOST_LINES_KEPT;
}

/** A task's row with its notes and to-dos. Blocks, since WebKit lets a page break cut a table's row. */
function entry(task: Task, row: Html, data: ReportData): Html {
  const { notes, todos } = detailsOf(task, data);
  const noteBlock = notes !== '' && markup`<p class="notes" dir="auto">${notes}</p>`;
  const items = todos.map(({ done, text }) => markup`<p class="item">${tickBox(done)}${userText(text)}</p>`);
  return markup`<div class="entry${mayBreak(task, data) && ' long'}"><div class="row">${row}</div>${noteBlock}${items}</div>`;
}

const TASKS_PER_GROUP = 20;

/** In groups, of which a preview lays out those on screen. Skipping single tasks makes printing take their count squared. */
export function entries(tasks: readonly Task[], rowOf: (task: Task) => Html, data: ReportData): Html[] {
  return Array.from({ length: Math.ceil(tasks.length / TASKS_PER_GROUP) }, (_, index) => {
    const group = tasks.slice(index * TASKS_PER_GROUP, (index + 1) * TASKS_PER_GROUP);
    return markup`<div class="group">${group.map((task) => entry(task, rowOf(task), data))}</div>`;
  });
}

/** A table of one cell, whose head Chromium repeats on each page that it runs over. */
export const withRepeatedHead = (head: Html, body: readonly Html[]): Html =>
  markup`<table role="presentation"><thead><tr><td><div class="row head">${head}</div></td></tr></thead><tbody><tr><td class="body">${body}</td></tr></tbody></table>`;
