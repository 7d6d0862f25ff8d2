import type { Plan } from '../plan/plan';
import { dayOf, lastDayOf, type Day } from '../time/wall';
import { includesOf, reportedTasks, type ReportConfig } from './config';
import { gantt, ganttLegend } from './gantt';
import { markup } from './html';
import { tasksAndNotes, todoList } from './lists';
import { pageOf, printableArea, screenWidthOf, type PageSize, type Paper } from './paper';
import { daysText, linesOf, userText, type ReportData, type ReportFormats, type ReportTexts } from './parts';
import { stylesFor, TITLE } from './styles';

export interface ReportContext {
  paper: Paper;
  /** In the project's zone. */
  today: Day;
  texts: ReportTexts;
  formats: ReportFormats;
}

export interface Report {
  /** The project's name and the template's. */
  title: string;
  /** A whole document without scripts or outside resources, for the preview, the PDF and the printer alike. */
  html: string;
  page: PageSize;
}

const LAYOUTS = { gantt, tasksNotes: tasksAndNotes, todo: todoList };

/** Undefined if there is nothing to report. */
export function buildReport(plan: Plan, config: ReportConfig, context: ReportContext): Report | undefined {
  const tasks = reportedTasks(plan.tasks, config);
  if (tasks.length === 0) return undefined;
  const { paper, today, texts, formats } = context;
  const { template } = config;
  const { name, timeZone } = plan.project;
  const range = {
    first: config.rangeStart ?? tasks.reduce((first, task) => Math.min(first, dayOf(task.start)), Infinity),
    last: config.rangeEnd ?? tasks.reduce((last, task) => Math.max(last, lastDayOf(task)), -Infinity),
  };
  const page = pageOf(paper, template);
  const data: ReportData = { tasks, range, calendar: plan.calendar, ...includesOf(config), page, texts, formats };
  const title = `${name} – ${texts.templates[template]}`;
  const scope = [daysText(range, formats), texts.tasks(tasks.length), texts.timesIn(timeZone.replace(/_/g, ' '))];
  // Bold type is wider than the estimate's.
  const titleHeight = TITLE.rest + TITLE.line * linesOf(name, printableArea(page).width, TITLE.font * 1.1);
  const { text } = markup`<!doctype html>
<html lang="${formats.locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${screenWidthOf(page)}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${title}</title><style>${stylesFor(paper, page)}</style></head>
<body class="${template}"><header>
<div class="line"><p class="kind">${texts.templates[template]}</p><p>${formats.dateWithYear(today)}</p></div>
<h1>${userText(name)}</h1>
<div class="line"><p>${scope.join(' · ')}</p>${template === 'gantt' && ganttLegend(data)}</div>
</header>${LAYOUTS[template](data, titleHeight)}</body></html>`;
  return { title, html: text, page };
}
