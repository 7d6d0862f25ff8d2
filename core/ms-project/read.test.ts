import { expect, test } from 'vitest';
import { slackByTask } from '../plan/slack';
import { msProject, msTask } from '../testing/foreign-files';
import { opened, rowsOf } from '../testing/imports';
import { at, days, edited } from '../testing/plans';
import { dayIso } from '../time/iso';

const read = (tasks, more) => opened(msProject(tasks, more), 'a.xml');
const after = (...links) => ({
  PredecessorLink: links.map(([PredecessorUID, Type = 1, LinkLag = 0, LagFormat = 7]) => ({
    PredecessorUID,
    Type,
    LinkLag,
    LagFormat,
  })),
});

test('the day runs from first opening to last close, and durations and lags keep their length in days', () => {
  const { plan, remarks } = read([
    msTask(0, 'Shed', '03-01 08:00', '03-12 17:00', 80, { OutlineLevel: 0 }),
    msTask(1, 'Dig', '03-01 08:00', '03-02 12:00', 12),
    msTask(2, 'Order', '03-01 08:00', '03-01 17:00', 8),
    msTask(3, 'Pour', '03-03 13:00', '03-04 17:00', 12, after([2], [1, 1, 4800])),
    msTask(4, 'Cure', '03-04 17:00', '03-11 17:00', 168, { DurationFormat: 8, ...after([3]) }),
    msTask(5, 'Check', '03-04 08:00', '03-04 12:00', 4, after([3, 3, 4800 / 2])),
    msTask(6, 'Clean', '03-02 08:00', '03-02 12:00', 4, after([1, 0])),
    msTask(7, 'Ready', '03-11 17:00', '03-11 17:00', 0, { Milestone: 1, ...after([4]) }),
  ]);
  expect(plan.project).toMatchObject({ name: 'Shed', workStart: '08:00', workEnd: '17:00' });
  expect(rowsOf(plan)).toMatchObject([
    { dates: '03-01 08:00 – 03-02 12:30', length: '1.5d' },
    { dates: '03-01 08:00 – 03-01' },
    { dates: '03-03 12:30 – 03-04', parent: 'Dig', links: '1FS+1d;2' },
    { dates: '03-04 – 03-11', length: '7ed', parent: 'Pour' },
    { dates: '03-04 08:00 – 03-04 12:30', links: '3SS+0.5d' },
    { dates: '03-02 08:00 – 03-02 12:30', parent: undefined, links: '1FF' },
    { length: 'milestone', parent: 'Cure' },
  ]);
  expect(remarks).toEqual({});
  expect(
    slackByTask(plan)
      .slice(0, 3)
      .map((minutes) => minutes / 540),
  ).toEqual([0, 1.5, 0]);
});

test('a chain of single hours does not spill into the next day by rounding', () => {
  const clock = [8, 9, 10, 11, 13, 14, 15, 16].map((hour) =>
    [hour, hour + 1].map((h) => `03-01 ${String(h).padStart(2, '0')}:00`),
  );
  const { plan, remarks } = read(
    clock.map(([from, to], n) => msTask(n + 1, `T${n}`, from, to, 1, n ? after([n]) : {})),
  );
  expect([plan.tasks.at(-1).end, remarks]).toEqual([at('2027-03-01 17:00'), {}]);
  expect(plan.tasks.filter(({ parentId }) => parentId)).toHaveLength(7);
});

test('a task with a date constraint keeps its own start', () => {
  const constraint = { ConstraintType: 4, ConstraintDate: '2027-03-03T08:00:00' };
  const { plan } = read([
    msTask(1, 'A', '03-01 08:00', '03-03 17:00', 24),
    msTask(2, 'B', '03-04 08:00', '03-04 17:00', 8, { ...constraint, ...after([1]) }),
  ]);
  const shorter = edited(plan, plan.tasks[0].id, { duration: days(1) });
  expect(rowsOf(shorter)[1]).toMatchObject({ parent: undefined, links: '1', dates: '03-03 08:00 – 03-03' });
});

test('summaries become phases and notes, and pass their links on', () => {
  const level = (OutlineLevel, more) => ({ OutlineLevel, ...more });
  const { plan } = read([
    msTask(1, 'Shell', '03-01 08:00', '03-02 17:00', 16),
    msTask(2, 'Dig', '03-01 08:00', '03-01 17:00', 8, level(2)),
    msTask(3, 'Fence', '03-01 08:00', '03-02 17:00', 16, level(2)),
    msTask(4, 'Roof', '03-03 08:00', '03-04 17:00', 16, after([1])),
    msTask(5, 'East', '03-03 08:00', '03-04 17:00', 16, level(2, { Notes: 'Steep' })),
    msTask(6, 'Battens', '03-03 08:00', '03-03 17:00', 8, level(3, { Notes: 'Oak &amp; ash' })),
    msTask(7, 'Tiles', '03-04 08:00', '03-04 17:00', 8, level(3, after([6]))),
  ]);
  expect(rowsOf(plan)).toMatchObject([
    { name: 'Dig', phase: 'Shell' },
    { name: 'Fence', phase: 'Shell' },
    { name: 'Battens', phase: 'Roof', parent: 'Fence', links: '2;1', notes: 'East\nEast: Steep\nOak & ash' },
    { name: 'Tiles', phase: 'Roof', links: '3', notes: 'East' },
  ]);
});

test('progress, resources and the baseline arrive, and the rest is counted', () => {
  const Baseline = [
    { Number: 1, Start: '2027-01-04T08:00:00', Finish: '2027-01-04T17:00:00' },
    { Number: 0, Start: '2027-02-22T08:00:00', Finish: '2027-02-23T17:00:00' },
  ];
  const { plan, remarks } = read(
    [
      msTask(1, 'Dig', '03-01 08:00', '03-02 17:00', 16, { PercentComplete: 100, Cost: 500, Baseline }),
      msTask(2, '', '03-02 08:00', '03-02 17:00', 8, { PercentComplete: 30, ...after([1], [99]) }),
      msTask(3, 'Weekend', '03-06 08:00', '03-07 17:00', 16, { Deadline: '2027-03-09T17:00:00' }),
      msTask(4, 'Dropped', '03-01 08:00', '03-01 17:00', 8, { Active: 0 }),
      { UID: 5, IsNull: 1 },
      msTask(6, 'Dropped too', '03-01 08:00', '03-01 17:00', 8, { Active: false }),
    ],
    {
      Resources: { Resource: [{ UID: 0 }, { UID: 1, Name: 'Ana' }, { UID: 2, Name: 'Ben' }] },
      Assignments: {
        Assignment: [
          { TaskUID: 1, ResourceUID: 1 },
          { TaskUID: 2, ResourceUID: -65535 },
        ],
      },
    },
  );
  expect(rowsOf(plan)).toMatchObject([
    { status: 'complete', resources: ['Ana'] },
    { name: 'No name', percent: 30, resources: [], dates: '03-02 08:00 – 03-02', links: '1FS-1d' },
    { dates: '03-06 08:00 – 03-07' },
  ]);
  expect(plan.resources).toHaveLength(2);
  expect(plan.agreedPlan).toMatchObject({
    taskIds: [plan.tasks[0].id],
    starts: [at('2027-02-22 08:00')],
    ends: [at('2027-02-23 17:00')],
  });
  expect(remarks).toEqual({
    costs: 1,
    baselines: 1,
    deadlines: 1,
    inactive: 2,
    references: 1,
    lagShortened: 1,
    elapsed: 1,
  });
});

test.each([
  ['one range', { Type: 1 }, '2027-03-03', '03-01/03-03'],
  ['every third day', { Type: 7, Period: 3 }, '2027-03-08', '03-01 03-04 03-07'],
  ['Tuesday and Friday of every other week', { Type: 6, Period: 2, DaysOfWeek: 36 }, '2027-03-17', '03-02 03-05 03-16'],
  ['the 31st, or the month’s last day', { Type: 4, MonthDay: 31 }, '2027-05-30', '03-31 04-30'],
  ['the last Friday', { Type: 5, MonthItem: 8, MonthPosition: 4 }, '2027-04-30', '03-26 04-30'],
  ['25 December', { Type: 2, Month: 11, MonthDay: 25 }, '2028-12-31', '12-25 2028-12-25'],
  [
    'the fourth Thursday of November',
    { Type: 3, Month: 10, MonthItem: 7, MonthPosition: 3 },
    '2028-12-31',
    '11-25 2028-11-23',
  ],
])('an exception: %s', (_name, rule, until, expected) => {
  const TimePeriod = { FromDate: '2027-03-01T00:00:00', ToDate: `${until}T23:59:00` };
  const { specialDays } = read([], { exceptions: [{ TimePeriod, Name: 'Off', DayWorking: 0, ...rule }] }).plan;
  const texts = specialDays.map(({ from, to }) => [...new Set([from, to])].map(dayIso).join('/'));
  expect(texts.join(' ').replaceAll('2027-', '')).toBe(expected);
});
