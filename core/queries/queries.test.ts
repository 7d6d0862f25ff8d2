import { describe, expect, test } from 'vitest';
import { at, days, hours, planWith, show } from '../testing/plans';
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
  ])('"%s" is found by "%s"', (name, searchText) => {
    expect(shown({}, { searchText }, named(name, 'Other'))).toEqual([name]);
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

  test('is 0 without duration, and never rounds up to 100', () => {
    expect(overallPercent(planWith([{ name: 'M', milestone: true, percent: 100 }]).tasks)).toBe(0);
    const almost = planWith([
      { name: 'A', duration: days(500), percent: 100 },
      { name: 'B', duration: hours(1) },
    ]);
    expect(overallPercent(almost.tasks)).toBe(99);
  });
});
