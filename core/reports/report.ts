import type { Plan, Task } from '../plan/plan';
import { agreedSpanOf } from '../queries/agreed';
import { overallPercent } from '../queries/summary';
import { dayOf, lastDayOf, type Day } from '../time/wall';
import { zoneLabel } from '../time/zone';
import { includesOf, type ReportConfig } from './config';
import { gantt } from './gantt';
import { ganttLegend, specialDaysKey } from './gantt-key';
import { markup } from './html';
import { estimatePages, LENGTHY_FROM, tasksForPages } from './length';
import { tasksAndNotes, todoList } from './lists';
import { pageOf, printableArea, screenWidthOf, type PageSize, type Paper } from './paper';
import {
  daysText,
  linesOf,
  userText,
  type DayRange,
  type ReportData,
  type ReportFormats,
  type ReportTexts,
} from './parts';
import { stylesFor, TITLE } from './styles';

export interface ReportContext {
  paper: Paper;
  /** In the project's zone. */
  today: Day;
  texts: ReportTexts;
  formats: ReportFormats;
  /** The filter that chose the tasks, in words. */
  filterText?: string;
  /** Leaves out the tasks after about so many pages. */
  firstPages?: number;
}

export interface Report {
  /** The project's name and the template's. */
  title: string;
  /** A whole document without scripts or outside resources, for the preview, the PDF and the printer alike. */
  html: string;
  page: PageSize;
}

const LAYOUTS = { gantt, tasksNotes: tasksAndNotes, todo: todoList };

/** The chart also covers the agreed dates, so that a slip shows from where it began. */
function rangeOf(plan: Plan, tasks: readonly Task[], config: ReportConfig): DayRange {
  const agreed = config.template === 'gantt' ? tasks.flatMap(({ id }) => agreedSpanOf(plan, id) ?? []) : [];
  const spans = [...tasks, ...agreed];
  return {
    first: config.rangeStart ?? spans.reduce((first, span) => Math.min(first, dayOf(span.start)), Infinity),
    last: config.rangeEnd ?? spans.reduce((last, span) => Math.max(last, lastDayOf(span)), -Infinity),
  };
}

/** The report of some of a plan's tasks, of which there must be at least one. */
export function buildReport(plan: Plan, tasks: readonly Task[], config: ReportConfig, context: ReportContext): Report {
  const { paper, today, texts, formats, filterText, firstPages } = context;
  const { template } = config;
  const { name, timeZone } = plan.project;
  const range = rangeOf(plan, tasks, config);
  const page = pageOf(paper, template);
  const details = includesOf(config);
  const shown = firstPages ? tasksForPages(tasks, details, firstPages) : tasks;
  const isLengthy = estimatePages(shown, details) > LENGTHY_FROM;
  const data: ReportData = { plan, tasks: shown, range, today, ...details, page, texts, formats };
  const title = `${name} – ${texts.templates[template]}`;
  const scope = [daysText(range, formats), texts.tasks(tasks.length), texts.timesIn(zoneLabel(timeZone))];
  const progress = texts.overall(formats.percent(overallPercent(plan.tasks)));
  const filtered = filterText && texts.filtered(filterText);
  const remarks = [
    filtered ? { html: userText(filtered), text: filtered } : undefined,
    template === 'gantt' ? specialDaysKey(data) : undefined,
  ].filter((remark) => remark !== undefined);
  const { width } = printableArea(page);
  const smallLines = remarks.reduce((sum, remark) => sum + linesOf(remark.text, width, TITLE.smallFont), 0);
  // Bold type is wider than the estimate's.
  const titleHeight = TITLE.rest + TITLE.line * linesOf(name, width, TITLE.font * 1.1) + TITLE.smallLine * smallLines;
  const { text } = markup`<!doctype html>
<html lang="${formats.locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${screenWidthOf(page)}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${title}</title><style>${stylesFor(paper, page)}</style></head>
<body class="${template}${isLengthy && ' lengthy'}"><header>
<div class="line"><p class="kind">${texts.templates[template]}</p><p>${progress} · ${formats.dateWithYear(today)}</p></div>
<h1>${userText(name)}</h1>
<div class="line"><p>${scope.join(' · ')}</p>${template === 'gantt' && ganttLegend(data)}</div>
${remarks.map((remark) => markup`<p>${remark.html}</p>`)}</header>${LAYOUTS[template](data, titleHeight)}</body></html>`;
  return { title, html: text, page };
}
