import { taskColour } from '../model/colours';
import type { Task } from '../plan/plan';
import { agreedSpanOf } from '../queries/agreed';
import { isWorkDay } from '../time/calendar';
import { DAY, dayOf, lastDayOf, type Wall } from '../time/wall';
import { axisOf, type AxisCell } from './axis';
import { bandClass, showsToday, specialsOf } from './gantt-key';
import { markup, type Html } from './html';
import { printableArea } from './paper';
import {
  assignmentText,
  detailsOf,
  entries,
  linesOf,
  mayBreak,
  nameWithAssignment,
  withRepeatedHead,
  type ReportData,
} from './parts';
import { GANTT } from './styles';

/** Halfway to white, so that the dark stripe shows on any colour. Only numbers come out, which is safe in a style. */
function tint(hex: string): string {
  const full = hex.length === 4 ? hex.replace(/\w/g, '$&$&') : hex;
  return `rgb(${[1, 3, 5].map((at) => (parseInt(full.slice(at, at + 2), 16) + 255) >> 1).join()})`;
}

const percentage = (share: number) => `${Math.round(share * 10_000) / 100}%`;

function heightOf(task: Task, data: ReportData, width: number): number {
  const { notes, todos } = detailsOf(task, data);
  const lines = (text: string, room: number) => linesOf(text, room - GANTT.indent, GANTT.font);
  const below = todos.reduce(
    (sum, { text }) => sum + lines(text, width - GANTT.indent),
    notes ? lines(notes, width) : 0,
  );
  return GANTT.padding + (lines(`${task.name} ${assignmentText(task, data)}`, width * GANTT.name) + below) * GANTT.line;
}

const FEWEST_LINES_AT_FOOT = 6;

/** WebKit repeats no table head, so the rows are dealt out to pages here, and each page gets a head of its own. */
function paginate(data: ReportData, titleHeight: number): Task[][] {
  const room = printableArea(data.page);
  const pages: Task[][] = [[]];
  let used = titleHeight + GANTT.head;
  for (const task of data.tasks) {
    const height = heightOf(task, data, room.width);
    // A long task starts where there is room for a few of its lines, and runs on over the following pages.
    const needs = mayBreak(task, data) ? Math.min(height, FEWEST_LINES_AT_FOOT * GANTT.line) : height;
    if (used + needs > room.height && pages.at(-1)!.length > 0) {
      pages.push([]);
      used = GANTT.head;
    }
    pages.at(-1)!.push(task);
    used += height;
    while (used > room.height) used -= room.height - GANTT.head;
  }
  return pages;
}

export function gantt(data: ReportData, titleHeight: number): Html {
  const { range, plan, texts, formats } = data;
  const days = range.last + 1 - range.first;
  const shareAt = (wall: Wall) => Math.min(Math.max((wall / DAY - range.first) / days, 0), 1);

  function mark(task: Task): Html {
    const { start, end } = task;
    const left = percentage(shareAt(start));
    if (task.milestone) return markup`<i class="diamond" style="margin-left:calc(${left} - 1em)"></i>`;
    const shown = shareAt(end) - shareAt(start);
    const done = shareAt(start + ((end - start) * task.percent) / 100) - shareAt(start);
    const cut = [start < range.first * DAY && ' before', end > (range.last + 1) * DAY && ' after'];
    const progress = percentage(shown ? done / shown : task.percent / 100);
    return markup`<span class="bar${cut}" style="margin-left:${left};width:${percentage(shown)};background:${tint(taskColour(task))}"><i style="width:${progress}"></i></span>`;
  }

  function agreedMark({ id }: Task): Html | false {
    const agreed = agreedSpanOf(plan, id);
    if (!agreed || agreed.end < range.first * DAY || agreed.start > (range.last + 1) * DAY) return false;
    const [from, to] = [shareAt(agreed.start), shareAt(agreed.end)];
    return markup`<span class="agreed" style="margin-left:${percentage(from)};width:${percentage(to - from)}"></span>`;
  }

  const columns = (name: Html | string, start: string, end: string, state: string, chart: Html) =>
    markup`<div class="name">${name}</div><div class="date">${start}</div><div class="date">${end}</div><div class="state">${state}</div><div class="chart">${chart}</div>`;
  const row = (task: Task) =>
    columns(
      nameWithAssignment(task, data),
      formats.numericDate(dayOf(task.start)),
      formats.numericDate(lastDayOf(task)),
      task.status === 'inProgress' ? formats.percent(task.percent) : texts.statuses[task.status],
      markup`${mark(task)}${agreedMark(task)}`,
    );

  const { upper, lower } = axisOf(range, printableArea(data.page).width * GANTT.chart, formats);
  const widthOf = ({ from, to }: AxisCell) => `width:${percentage((to - from) / days)}`;
  const tier = (cells: AxisCell[]) =>
    markup`<div class="tier">${cells.map((cell) => markup`<span style="${widthOf(cell)}">${cell.label}</span>`)}</div>`;
  const head = columns(texts.task, texts.start, texts.end, texts.status, markup`${tier(upper)}${tier(lower)}`);
  const isFree = ({ from }: AxisCell) => lower.length === days && !isWorkDay(plan.calendar, from);
  const bands = specialsOf(data).map(
    ({ from, to, special }) =>
      markup`<b class="${bandClass(special)}" style="left:${percentage(from / days)};width:${percentage((to - from) / days)}"></b>`,
  );
  const today =
    showsToday(data) && markup`<b class="now" style="left:${percentage(shareAt((data.today + 0.5) * DAY))}"></b>`;
  const grid = markup`<div class="grid">${lower.map(
    (cell) => markup`<i${isFree(cell) && markup` class="free"`} style="${widthOf(cell)}"></i>`,
  )}${bands}${today}</div>`;
  return markup`<main>${paginate(data, titleHeight).map((tasks) =>
    withRepeatedHead(head, [grid, ...entries(tasks, row, data)]),
  )}</main>`;
}
