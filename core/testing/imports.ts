import { fieldMessages } from '../../i18n/messages/fields';
import { tableMessages } from '../../i18n/messages/tables';
import { planAfter } from '../edits/preview';
import { openFile } from '../files/open';
import { finish } from '../files/steps';
import { predecessorsOf } from '../importing/predecessors';
import { findTask } from '../plan/plan';
import { distanceMinutes } from '../plan/position';
import { importTable } from '../tables/import-table';
import { lengthText, linkText } from '../tables/lengths';
import { meaningsOf } from '../tables/meanings';
import { pastedTable } from '../tables/paste';
import { dayOf } from '../time/wall';
import { zoneNamed } from '../time/zone';
import { bytesOf } from './files';
import { at, planWith, show, testContext } from './plans';

/** A device in Britain's date order, on Monday 1 March 2027. */
const conventionsIn = (zone, dateOrder = 'dmy') => ({ zone, today: dayOf(at('2027-03-01')), dateOrder });

function confirmed(table, target, conventions, context, layout = {}) {
  const meanings = meaningsOf(table, conventions);
  const result = finish(importTable(table, { meanings, ...layout }, target, conventions, context));
  return { ...result, table, meanings, plan: result.after };
}

/** Pastes text and confirms its preview. Undefined for a plain list. */
export function pasted(text, { plan = planWith(), dateOrder, layout, defaults = {} } = {}) {
  const conventions = conventionsIn(plan.calendar.zone, dateOrder);
  const table = pastedTable(text, conventions);
  return table && confirmed(table, { plan, defaults }, conventions, testContext(), layout);
}

/** Imports a file of any format, and confirms the preview if there is one. */
export function opened(content, fileName, { timeZone = 'Europe/Berlin', dateOrder, context = testContext() } = {}) {
  const file = finish(openFile(bytesOf(content), { fileName, timeZone, unnamed: 'No name' }, context));
  if (file.changes) return { ...file, plan: planAfter(undefined, file.changes) };
  const conventions = conventionsIn(zoneNamed(timeZone), dateOrder);
  return { ...confirmed(file.table, { name: file.name }, conventions, context), otherSheets: file.otherSheets };
}

/** Why a file is refused. */
export function causeOf(content, fileName) {
  try {
    opened(content, fileName);
  } catch (error) {
    if (error.why) return error.why.limit ?? error.why.kind;
    throw error;
  }
}

/** A plan's tasks in a few words each. Links name rows, the parent first. */
export const rowsOf = (plan) =>
  plan.tasks.map((task) => ({
    name: task.name,
    dates: `${show(task.start)} – ${show(task.end)}`.replace(/2027-| 09:00| 17:00/g, ''),
    length: task.milestone
      ? 'milestone'
      : lengthText({ value: task.durationValue, unit: task.durationUnit, mode: task.durationMode }),
    percent: task.percent,
    status: task.status,
    phase: plan.phases.find(({ id }) => id === task.phaseId)?.name,
    resources: task.resourceIds.map((id) => plan.resources.find((resource) => resource.id === id).name).sort(),
    parent: findTask(plan, task.parentId)?.name,
    links: predecessorsOf(plan, task)
      .map(({ id, kind, lag }) => linkText(plan.outline.indexOf.get(id) + 1, kind, lag))
      .join(';'),
    flagged: task.flagged,
    notes: task.notes,
  }));

/** Each task's links as a set, whichever of them is the parent. */
export const linksOf = (plan, withLags = true) =>
  plan.tasks.map((task) => {
    const texts = predecessorsOf(plan, task).map(({ id, kind, lag }) => {
      const minutes = distanceMinutes(plan.calendar, lag.value, lag.unit, lag.mode);
      return `${plan.outline.indexOf.get(id)} ${kind} ${withLags && minutes ? `${minutes} ${lag.mode}` : ''}`;
    });
    return [...new Set(texts)].sort();
  });

export const tableTextsIn = (locale) => ({
  headings: tableMessages[locale].meanings,
  statuses: fieldMessages[locale].statuses,
  separator: locale === 'en' ? ',' : ';',
});
