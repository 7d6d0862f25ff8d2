import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { saveSettings } from '../edits/project';
import { LOCALES } from '../model/records';
import { readHeading } from '../tables/headings';
import { tableCells, tableText } from '../tables/write-table';
import { anyPlan } from '../testing/arbitraries';
import { msProject, msTask } from '../testing/foreign-files';
import { linksOf, opened, pasted, rowsOf, tableTextsIn } from '../testing/imports';
import { after, planWith } from '../testing/plans';
import { exportAs } from '../files/export-as';
import { runs } from '../testing/runs';

const cases = { numRuns: runs(60) };
const anyLocale = fc.constantFrom(...LOCALES);

const back = (format, plan, locale = 'en') =>
  opened(exportAs(format, plan, tableTextsIn(locale)), `a.${format}`, { timeZone: plan.project.timeZone });

const essence = (plan) =>
  rowsOf(plan).map(({ name, dates, status, percent, phase, resources }) => ({
    name,
    dates,
    percent: status === 'complete' ? 100 : percent,
    phase,
    resources,
  }));

test('MS Project’s XML comes back with the same dates, links and calendar', () => {
  const property = fc.property(anyPlan(), (plan) => {
    const copy = back('xml', plan).plan;
    expect(essence(copy)).toEqual(essence(plan));
    expect(linksOf(copy)).toEqual(linksOf(plan));
    expect(copy.calendar.daysBefore).toEqual(plan.calendar.daysBefore);
  });
  fc.assert(property, cases);
});

test('the agreed plan comes back as MS Project’s baseline', () => {
  const Baseline = { Number: 0, Start: '2027-02-22T08:00:00', Finish: '2027-02-23T17:00:00' };
  const { plan } = opened(msProject([msTask(1, 'Dig', '03-01 08:00', '03-01 17:00', 8, { Baseline })]), 'a.xml');
  const { starts, ends } = plan.agreedPlan;
  expect(back('xml', plan).plan.agreedPlan).toMatchObject({ starts, ends });
});

// A table holds no calendar, and a lag in working time means nothing without one.
test.each(['csv', 'xlsx'])('%s comes back with the same dates and links, under any calendar', (format) => {
  const property = fc.property(anyPlan(), anyLocale, (plan, locale) => {
    const { plan: copy, unread } = back(format, plan, locale);
    expect([essence(copy), unread]).toEqual([essence(plan), []]);
    expect(linksOf(copy, false)).toEqual(linksOf(plan, false));
  });
  fc.assert(property, cases);
});

const USUAL = fc.constant({ timeZone: 'Europe/Berlin', specialDays: [] });

test.each(['csv', 'xlsx'])('%s comes back with the same lags too, under the usual calendar', (format) => {
  const property = fc.property(anyPlan({ calendar: USUAL }), (plan) => {
    expect(linksOf(back(format, plan).plan)).toEqual(linksOf(plan));
  });
  fc.assert(property, cases);
});

test('copied rows paste as the same tasks, without links to those that were not copied', () => {
  const plan = planWith([
    { name: 'A' },
    { name: 'B', parentId: 'A', status: 'onHold', flagged: true, notes: 'One\ttwo\n"three"' },
    { name: 'C', parentId: 'B' },
  ]);
  const text = tableText(tableCells(plan, plan.tasks.slice(1), tableTextsIn('fr')), '\t');
  const [, b, c] = rowsOf(plan);
  expect(rowsOf(pasted(text).plan)).toEqual([
    { ...b, parent: undefined, links: '' },
    { ...c, links: '1' },
  ]);
});

const AWKWARD = [
  '=1+1',
  "'=1+1",
  '@home',
  '-',
  '+33',
  '007',
  '<b>&amp;',
  '_x0041_',
  '"Big"; door, 3d',
  'Task',
  'Total',
];

test.each(['csv', 'xlsx', 'xml'])('text stays text in %s', (format) => {
  const ids = AWKWARD.map((_name, n) => `n${n}`);
  const tasks = AWKWARD.map((name, n) => ({ id: `t${n}`, name, notes: name, phaseId: ids[n], resourceIds: [ids[n]] }));
  const bare = planWith(tasks, { phases: ids, resources: ids });
  const renamed = (from) => ({ from, to: from.map((item) => ({ ...item, name: AWKWARD[ids.indexOf(item.id)] })) });
  const plan = after(bare, saveSettings(bare, { phases: renamed(bare.phases), resources: renamed(bare.resources) }));
  expect(rowsOf(back(format, plan).plan)).toEqual(rowsOf(plan));
});

test('no cell of an export is a formula', () => {
  const plan = planWith([{ id: 't', name: '=1+1' }]);
  expect(strFromU8(exportAs('csv', plan, tableTextsIn('en')))).toContain(`"'=1+1"`);
  const sheet = strFromU8(unzipSync(exportAs('xlsx', plan, tableTextsIn('en')))['xl/worksheets/sheet1.xml']);
  expect(sheet).toContain('t="inlineStr"><is><t xml:space="preserve">=1+1</t>');
});

test.each(LOCALES)('the reader knows the headings that are written in %s', (locale) => {
  const { skip: _skip, ...headings } = tableTextsIn(locale).headings;
  expect(Object.values(headings).map((heading) => readHeading(heading)?.word)).toEqual(Object.keys(headings));
});
