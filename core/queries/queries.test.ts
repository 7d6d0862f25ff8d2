import { describe, expect, test } from 'vitest';
import { agreePlan } from '../edits/agreed-plan';
import { after, at, days, edited, hours, planWith, show, testContext } from '../testing/plans';
import { filterTasks, UNASSIGNED } from './filter';
import { DEFAULT_PREFS, NO_FILTER } from './prefs';
import { groupByPhase, groupByStatus, groupedRows } from './groups';
import { sortTasks } from './sort';
import { overallPercent, summarise } from './summary';

const names = (tasks) => tasks.map((task) => task.name);
const named = (...list) => planWith(list.map((name, n) => ({ id: `t${n}`, name })));
const now = at('2027-03-03 12:00');
const plan = planWith(
  [
    { name: 'Design', phaseId: 'Plan', status: 'complete', resourceIds: ['Ana'] },
    { name: 'Permit', notes: 'Attach the design', percent: 50, flagged: true },
    { name: 'Go', milestone: true },
    { name: 'Walls', phaseId: 'Build', duration: days(2), resourceIds: ['Ana', 'Ben'], status: 'onHold' },
  ],
  { phases: ['Plan', 'Build'], resources: ['Ana', 'Ben'] },
);
const shown = (filter, prefs, from = plan) =>
  names(filterTasks(from, { ...DEFAULT_PREFS, ...prefs, filter: { ...NO_FILTER, ...filter } }, now));

describe('filter and search', () => {
  test.each([
    [{ statuses: ['complete', 'onHold'] }, {}, ['Design', 'Walls']],
    [{ resourceIds: ['Ana'], phaseIds: ['Build'] }, {}, ['Walls']],
    [{ resourceIds: [UNASSIGNED], milestone: false }, {}, ['Permit']],
    [{ flagged: true }, {}, ['Permit']],
    [{ overdue: true }, {}, ['Permit', 'Go']],
    [{ phaseIds: ['Plan'] }, { searchText: ' DESIGN ' }, ['Design', 'Permit']],
    [{}, { showCompleted: false }, ['Permit', 'Go', 'Walls']],
    [{ statuses: ['complete'] }, { showCompleted: false }, ['Design']],
    [{ phaseIds: ['deleted'] }, {}, ['Design', 'Permit', 'Go', 'Walls']],
  ])('%o with %o', (filter, prefs, expected) => {
    expect(shown(filter, prefs)).toEqual(expected);
  });

  test.each([
    ['Küche', 'kuche'],
    ['Straße', 'STRASSE'],
    ['Œuvre d’art', "oeuvre d'a"],
    ['Οδός', 'οδοσ'],
    ['Ёлка', 'елк'],
    ['İzmir', 'izmir'],
    ['تَركِيب', 'تركيب'],
    ['Cost (a+b)', '(a+'],
    ['Paint the kitchen walls', 'walls  paint'],
    ['Raum „Nord“', '"nord"'],
  ])('"%s" is found by "%s"', (name, searchText) => {
    expect(shown({}, { searchText }, named(name, 'Other'))).toEqual([name]);
  });
});

describe('the filter’s dates, Critical and Slipped', () => {
  const dates = ['02-27', '03-01', '03-07', '03-08', '03-16', '03-17'];
  const onDays = (settings) =>
    planWith(
      dates.map((name) => ({ name, start: `2027-${name} 09:00`, duration: hours(1), durationMode: 'elapsed' })),
      settings,
    );

  test.each([
    [{ thisWeek: true }, {}, ['03-01', '03-07']],
    [{ thisWeek: true }, { workDays: [0, 1, 2, 3, 4] }, ['03-01']],
    [{ thisWeek: true }, { workDays: [6, 0, 1, 2, 3] }, ['02-27', '03-01']],
    [{ nextTwoWeeks: true }, {}, ['03-07', '03-08', '03-16']],
    [{ nextTwoWeeks: true, overdue: true }, {}, dates.slice(0, 5)],
    [{ critical: true }, {}, ['03-17']],
    [{ slipped: true }, {}, dates],
  ])('%o with %o', (filter, settings, expected) => {
    expect(shown(filter, {}, onDays(settings))).toEqual(expected);
  });

  test('this week runs across New Year, to the last minute of Sunday', () => {
    const starts = ['2026-12-27 23:00', '2026-12-28 00:00', '2027-01-03 23:59', '2027-01-04 00:00'];
    const around = planWith(starts.map((name) => ({ name, start: name, duration: hours(1), durationMode: 'elapsed' })));
    const query = { ...DEFAULT_PREFS, filter: { ...NO_FILTER, thisWeek: true } };
    for (const time of ['2026-12-28 00:00', '2027-01-03 23:59']) {
      expect(names(filterTasks(around, query, at(time)))).toEqual(starts.slice(1, 3));
    }
  });

  test('a task has slipped if it ends later than was agreed', () => {
    const agreed = after(plan, agreePlan(plan, testContext()));
    const changed = edited(edited(agreed, 'Walls', { duration: days(3) }), 'Permit', { duration: hours(1) });
    expect(shown({ slipped: true }, {}, changed)).toEqual(['Walls']);
  });
});

describe('sorting and grouping', () => {
  test('names sort by collation, and numbers naturally', () => {
    const { tasks } = named('Zaun', 'Step 10', 'Öl', 'Step 2');
    expect(names(sortTasks(tasks, 'name', 'de'))).toEqual(['Öl', 'Step 2', 'Step 10', 'Zaun']);
  });

  test('ties keep manual order, and groups follow the statuses', () => {
    expect(names(sortTasks(plan.tasks, 'end', 'en'))).toEqual(['Design', 'Permit', 'Go', 'Walls']);
    expect(groupByStatus(plan.tasks).flatMap((group) => names(group.tasks))).toEqual([
      'Go',
      'Permit',
      'Walls',
      'Design',
    ]);
  });
});

test('a phase’s heading speaks for the whole phase, and hides its tasks once folded', () => {
  const groups = groupByPhase(plan, plan.tasks.slice(1));
  expect(groups.map(({ phase, percent, span }) => [phase.name, percent, show(span.start)])).toEqual([
    ['Plan', 75, '2027-03-01 09:00'],
    ['Build', 0, '2027-03-03 09:00'],
  ]);
  expect(groupedRows(groups, [groups[0].key]).map((row) => row.key ?? row.name)).toEqual([
    'phase Plan',
    'phase Build',
    'Walls',
  ]);
});

describe('the dashboard', () => {
  test('weights progress by duration', () => {
    const summary = summarise(plan.tasks, plan.calendar, now);
    expect(summary).toMatchObject({ percent: 38, overdue: 2, taskDays: 4, nextMilestone: { name: 'Go' } });
    expect(summary.byStatus).toEqual({ notStarted: 1, inProgress: 1, onHold: 1, complete: 1 });
    expect([show(summary.extent.start), show(summary.extent.end)]).toEqual(['2027-03-01 09:00', '2027-03-04 17:00']);
  });

  test('counts milestones where there is nothing else, and never rounds up to 100', () => {
    expect(
      overallPercent(
        planWith([
          { name: 'M', milestone: true, percent: 100 },
          { name: 'N', milestone: true },
        ]).tasks,
      ),
    ).toBe(50);
    const almost = planWith([
      { name: 'A', duration: days(500), percent: 100 },
      { name: 'B', duration: hours(1) },
    ]);
    expect(overallPercent(almost.tasks)).toBe(99);
  });
});
