import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { agreePlan } from '@/core/edits/agreed-plan';
import { planAfter } from '@/core/edits/preview';
import { axisOf } from '@/core/reports/axis';
import { DEFAULT_REPORT, reportedTasks, TEMPLATES } from '@/core/reports/config';
import { estimatePages, MOST_PAGES } from '@/core/reports/length';
import { paperFor } from '@/core/reports/paper';
import { buildReport } from '@/core/reports/report';
import { after, at, days, edited, planWith, testContext } from '@/core/testing/plans';
import { dayOf } from '@/core/time/wall';
import { createFormats } from '@/i18n/formats';
import { reportTexts } from '@/i18n/report-texts';

const day = (text) => dayOf(at(text));
const formatsFor = (tag) => createFormats({ locale: tag.slice(0, 2), tag, firstWeekday: 1 }, 2027);
const BRITISH = formatsFor('en-GB');

function report(plan, config, formats = BRITISH, paper = 'A4') {
  const context = { paper, today: day('2027-03-01'), texts: reportTexts(formats.locale), formats };
  const whole = { ...DEFAULT_REPORT, ...config };
  return buildReport(plan, reportedTasks(plan.tasks, whole), whole, context);
}

const PLAN = planWith([
  { name: 'Dig', start: '2027-03-01 09:00', duration: days(2), percent: 100 },
  { name: 'Pour', start: '2027-03-03 00:00', duration: days(2), durationMode: 'elapsed', percent: 50, notes: 'Wet' },
  { name: 'Build', start: '2027-03-05 09:00', todos: ['Order bricks'] },
]);

test.each([
  [{}, 'Dig Pour Build'],
  [{ includeCompleted: false }, 'Pour Build'],
  [{ rangeStart: day('2027-03-02'), rangeEnd: day('2027-03-03') }, 'Dig Pour'],
  // An end at midnight leaves the next day free.
  [{ rangeStart: day('2027-03-05'), rangeEnd: day('2027-03-05') }, 'Build'],
  [{ rangeEnd: day('2027-02-28') }, ''],
])('%j reports “%s”', (config, names) => {
  const tasks = reportedTasks(PLAN.tasks, { ...DEFAULT_REPORT, ...config });
  expect(tasks.map(({ name }) => name).join(' ')).toBe(names);
});

describe.each(TEMPLATES)('the %s template', (template) => {
  test.each([true, false])('follows the choices of notes (%s) and to-dos', (choice) => {
    const { html } = report(PLAN, { template, includeNotes: choice, includeTodos: !choice });
    expect([html.includes('Wet'), html.includes('Order bricks')]).toEqual([choice, !choice]);
  });

  test('keeps markup in any field as text', () => {
    const evil = '</title></style>"\'><img src=x>';
    const named = planWith([{ id: 'a', name: evil, notes: evil, todos: [evil] }], { name: evil });
    const plan = planAfter(named, [{ table: 'tasks', recordId: 'a', fields: { colour: `red;x:url(y)${evil}` } }]);
    const { html } = report(plan, { template, includeNotes: true, includeTodos: true });
    expect(html).not.toMatch(/<img|url\(/);
    expect(html.split('&lt;img src=x&gt;')).toHaveLength(6);
  });

  test('speaks the user’s language, on their region’s paper', () => {
    const { html, page } = report(PLAN, { template }, formatsFor('de-DE'), paperFor('US'));
    for (const text of ['lang="de"', '1. März 2027', 'Europe/Berlin', 'Erledigt', 'size:letter'])
      expect(html).toContain(text);
    expect([page.width, page.height]).toEqual(template === 'gantt' ? [792, 612] : [612, 792]);
  });
});

test('a bar stands at its dates, and is cut to the range with its progress in place', () => {
  const pour = (first, last) =>
    /Pour.*?class="(bar.*?)" style="(.*?);background.*?width:(.*?)"/
      .exec(report(PLAN, { rangeStart: day(first), rangeEnd: day(last) }).html)
      .slice(1);
  expect(pour('2027-03-01', '2027-03-10')).toEqual(['bar', 'margin-left:20%;width:20%', '50%']);
  expect(pour('2027-03-04', '2027-03-05')).toEqual(['bar before', 'margin-left:0%;width:50%', '0%']);
  expect(pour('2027-03-02', '2027-03-03')).toEqual(['bar after', 'margin-left:50%;width:50%', '100%']);
});

test('the chart shows special days, today, and each agreed bar under its task', () => {
  const range = { rangeStart: day('2027-03-01'), rangeEnd: day('2027-03-10') };
  const specialDays = [{ name: 'Fair <b>', from: '2027-03-09', to: '2027-03-12', working: false }];
  const first = planWith([{ name: 'Dig', start: '2027-03-02 00:00', durationMode: 'elapsed' }], { specialDays });
  const plan = edited(after(first, agreePlan(first, testContext())), 'Dig', { start: at('2027-03-05 00:00') });
  const { html } = report(plan, range);
  expect(html).toContain('<i class="sample off"></i><bdi>Fair &lt;b&gt; · day off: 9 Mar 2027 – 12 Mar 2027');
  expect(html).toContain('class="off" style="left:80%;width:20%"');
  expect(html).toContain('class="now" style="left:5%"');
  expect(html).toMatch(/class="bar" style="margin-left:40%.*class="agreed" style="margin-left:10%;width:10%"/);
  expect(report(plan, { ...range, rangeStart: day('2027-03-04') }).html).not.toMatch(/class="(agreed" style|now)/);
  expect(report(plan, {}).html).toContain('2 Mar 2027 – 5 Mar 2027');
});

test('2,000 tasks are within the limit with 10 items each, but not with 100', () => {
  const pagesWith = (count) => {
    const [task] = planWith([{ name: 'A', todos: Array(count).fill('Item') }]).tasks;
    return estimatePages(Array(2000).fill(task), { includeNotes: true, includeTodos: true });
  };
  expect([pagesWith(10) <= MOST_PAGES, pagesWith(100) <= MOST_PAGES]).toEqual([true, false]);
});

test('the date header covers any range without gaps, in cells that can be read', () => {
  const first = fc.integer({ min: day('1900-01-01'), max: day('2100-01-01') });
  const length = fc.nat(45).map((step) => Math.floor(1.26 ** step));
  fc.assert(
    fc.property(first, length, (first, length) => {
      const { upper, lower } = axisOf({ first, last: first + length - 1 }, 480, BRITISH);
      for (const cells of upper.length ? [upper, lower] : [lower]) {
        expect([...cells.map(({ from }) => from), first + length]).toEqual([first, ...cells.map(({ to }) => to)]);
        expect(cells.length).toBeLessThanOrEqual(35);
        expect(cells.some(({ label }) => label)).toBe(true);
      }
    }),
  );
});
