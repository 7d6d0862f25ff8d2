import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyPlan, anyWall } from '../testing/arbitraries';
import { at, datesOf, days, edited, hours, planWith, task } from '../testing/plans';
import { runs } from '../testing/runs';
import { createCalendar } from '../time/calendar';
import { dayIso } from '../time/iso';
import { clockText, dayOf, lastDayOf } from '../time/wall';
import { layOutDay, nearestBusyDay, partsOn, timeOff } from './day';
import { dragPatch, dragResult, snapDrag } from './drag';
import { overlap } from './lanes';
import { ganttRuns, layOutWeek, tasksWithin, timeRuns, weeksOf } from './month';
import { periodParams, readPeriod, stepPeriod } from './periods';

const day = (text) => dayOf(at(text));
const minutes = (value) => ({ value, unit: 'min' });
const partsOf = (plan, date) => partsOn(plan.calendar, plan.tasks, day(date));
const hoursOf = (parts) => parts.map(({ from, to }) => `${clockText(from)}-${clockText(to)}`);

describe('periods', () => {
  const today = day('2027-03-10');
  const read = (params) => periodParams(readPeriod(params, today));

  test('an address names a day or a month, and anything else is this month', () => {
    expect(read({ day: '2027-03-29' })).toEqual({ day: '2027-03-29' });
    expect(read({ month: '2028-02' })).toEqual({ month: '2028-02' });
    for (const bad of ['', 'soon', '2027-02-30', '1899-12-31', '2201-01-01', '2027-03-29T09:00', ['a', 'b']]) {
      expect(read({ day: bad, month: bad })).toEqual({ month: '2027-03' });
    }
    expect(read(undefined)).toEqual({ month: '2027-03' });
  });

  test('steps stop at the supported years', () => {
    const step = (params, by) => stepPeriod(readPeriod(params, today), by);
    expect(periodParams(step({ month: '2027-12' }, 1))).toEqual({ month: '2028-01' });
    expect(periodParams(step({ day: '2027-03-01' }, -1))).toEqual({ day: '2027-02-28' });
    expect(step({ day: '1900-01-01' }, -1)).toBeUndefined();
    expect(step({ month: '2200-12' }, 1)).toBeUndefined();
  });

  test('weeks start on the given weekday and cover the month', () => {
    const weeks = (month, weekday) => weeksOf(day(month), weekday).map((first) => dayIso(first).slice(5));
    expect(weeks('2027-02-01', 1)).toEqual(['02-01', '02-08', '02-15', '02-22']);
    expect(weeks('2027-02-01', 0)).toEqual(['01-31', '02-07', '02-14', '02-21', '02-28']);
    expect(weeks('2027-05-20', 1)).toHaveLength(6);
  });
});

describe('a day', () => {
  test('a task in working time shows its working hours of each day, and ends in its last part', () => {
    const plan = planWith([{ name: 'A', start: '2027-03-05 15:00', duration: hours(4) }]);
    expect(partsOf(plan, '2027-03-05')).toMatchObject([{ from: 900, to: 1020, first: true, last: false }]);
    expect(partsOf(plan, '2027-03-06')).toEqual([]);
    expect(partsOf(plan, '2027-03-08')).toMatchObject([{ from: 540, to: 660, first: false, last: true }]);
  });

  test('an elapsed task runs through the night, and its end at midnight leaves the next day free', () => {
    const plan = planWith([{ name: 'A', start: '2027-03-05 15:00', duration: hours(33), durationMode: 'elapsed' }]);
    expect(hoursOf(partsOf(plan, '2027-03-05'))).toEqual(['15:00-24:00']);
    expect(partsOf(plan, '2027-03-06')).toMatchObject([{ from: 0, to: 1440, last: true }]);
    expect(partsOf(plan, '2027-03-07')).toEqual([]);
  });

  test('the nearest busy day is the next on which any work goes on, or else the last', () => {
    const plan = planWith([
      { name: 'Thursday to Tuesday', start: '2027-03-04 09:00', duration: days(4) },
      { name: 'Later', start: '2027-03-18 09:00' },
    ]);
    const from = (date) => dayIso(nearestBusyDay(plan.calendar, plan.tasks, day(`2027-03-${date}`))).slice(8);
    expect(['02', '07', '10', '25'].map(from)).toEqual(['04', '08', '18', '18']);
  });

  test('time off lies round the working hours, or fills the day', () => {
    const { calendar } = planWith();
    expect(hoursOf(timeOff(calendar, day('2027-03-05')))).toEqual(['00:00-09:00', '17:00-24:00']);
    expect(hoursOf(timeOff(calendar, day('2027-03-06')))).toEqual(['00:00-24:00']);
  });

  test('overlapping blocks share the width, and the others keep all of it', () => {
    const plan = planWith([
      { name: 'A', start: '2027-03-05 09:00', duration: hours(2) },
      { name: 'B', start: '2027-03-05 10:00', duration: hours(2) },
      { name: 'C', start: '2027-03-05 12:00', duration: hours(1) },
    ]);
    const { blocks } = layOutDay(partsOf(plan, '2027-03-05'), { mostLanes: 4, shortest: 30 });
    expect(blocks.map((block) => [block.task.id, block.left, block.width])).toEqual([
      ['A', 0, 0.5],
      ['B', 0.5, 0.5],
      ['C', 0, 1],
    ]);
  });

  test('where lanes run out, tasks that only pass through give way, but never the one to keep', () => {
    const plan = planWith([
      { name: 'Long', start: '2027-03-01 09:00', duration: days(10) },
      { name: 'Meeting', start: '2027-03-05 14:00', duration: hours(1) },
    ]);
    const hidden = (keep) => layOutDay(partsOf(plan, '2027-03-05'), { mostLanes: 1, shortest: 30, keep }).hidden;
    expect(hidden(undefined)).toMatchObject([{ task: { id: 'Long' } }]);
    expect(hidden('Long')).toMatchObject([{ task: { id: 'Meeting' } }]);
  });

  test('no two blocks cover each other, and each part is drawn or counted', () => {
    fc.assert(
      fc.property(anyPlan(), fc.integer({ min: 1, max: 6 }), (plan, mostLanes) => {
        const parts = partsOn(plan.calendar, plan.tasks, dayOf(plan.tasks[0].start));
        const { blocks, hidden } = layOutDay(parts, { mostLanes, shortest: 30 });
        const across = ({ left, width }) => ({ from: left + 1e-9, to: left + width });
        expect(parts.length).toBeGreaterThan(0);
        expect(blocks.length + hidden.length).toBe(parts.length);
        for (const a of blocks) {
          expect(a.width >= 1 / mostLanes && a.left + a.width < 1 + 1e-9).toBe(true);
          expect(blocks.filter((b) => overlap(a, b) && overlap(across(a), across(b)))).toHaveLength(1);
        }
      }),
      { numRuns: runs(60) },
    );
  });

  test('the parts of a task in working time add up to its duration', () => {
    const calendar = fc.constant({ workDays: [1, 2, 4], workStart: '08:30', workEnd: '24:00' });
    fc.assert(
      fc.property(anyPlan({ calendar, durationMode: 'working' }), (plan) => {
        const [first] = plan.tasks;
        let sum = 0;
        for (let date = dayOf(first.start) - 1; date <= lastDayOf(first) + 1; date++) {
          for (const { from, to } of partsOn(plan.calendar, [first], date)) sum += to - from;
        }
        expect(sum).toBe(first.minutes);
      }),
      { numRuns: runs(40) },
    );
  });
});

describe('a month', () => {
  const plan = planWith([
    { name: 'Long', start: '2027-03-04 09:00', duration: days(3) },
    { name: 'Late', start: '2027-03-05 14:00', duration: hours(1) },
    { name: 'Early', start: '2027-03-05 10:00', duration: hours(1) },
  ]);
  const monday = day('2027-03-01');
  const tasks = tasksWithin(plan.tasks, { from: monday, to: monday + 7 });
  const listed = ({ pills }) => pills.map((pill) => `${pill.task.id} ${pill.from}-${pill.to} at ${pill.line}`);

  const week = (runs, lines, narrow, { calendar } = plan) => layOutWeek(calendar, runs, monday, { lines, narrow });

  test('by time, a day lists what starts on it first, and counts what has no room', () => {
    const runs = timeRuns(plan.calendar, tasks, monday, false);
    expect(listed(week(runs, 3, false))).toEqual(['Long 3-4 at 0', 'Early 4-5 at 0', 'Late 4-5 at 1', 'Long 4-5 at 2']);
    expect(week(runs, 2, false).cells[4]).toMatchObject({ count: 3, more: 1 });
  });

  test('on a phone, a name is given once for days in a row, and a day has at most three pills', () => {
    const runs = timeRuns(plan.calendar, tasks, monday, true);
    expect(listed(week(runs, 6, true))).toEqual(['Long 3-5 at 0', 'Early 4-5 at 2', 'Late 4-5 at 4']);
    expect(week(runs, 5, true).pills[2]).toMatchObject({ line: 4, lines: 1, timed: false });
    expect(week(runs, 4, true).cells[4]).toMatchObject({ count: 3, more: 1 });
    expect(week([...runs, ...runs], 20, true).cells[4]).toMatchObject({ count: 6, more: 3 });
  });

  test('a long task is missing only from the day that is full', () => {
    const [long, early] = tasks;
    const wednesday = { task: early, from: 2, to: 3, timed: false };
    const runs = [wednesday, wednesday, wednesday, { task: long, from: 0, to: 5, timed: true }];
    const { pills, cells } = week(runs, 6, true);
    expect(pills.slice(3)).toMatchObject([
      { from: 0, to: 2, timed: true },
      { from: 3, to: 5, timed: false },
    ]);
    expect(cells.map(({ more }) => more)).toEqual([0, 0, 1, 0, 0, 0, 0]);
  });

  test('as a Gantt chart, a bar crosses its days', () => {
    expect(listed(week(ganttRuns(tasks, monday), 3, false))).toEqual([
      'Long 3-7 at 0',
      'Early 4-5 at 1',
      'Late 4-5 at 2',
    ]);
  });

  test('a special range is named once a week, above the pills', () => {
    const shutdown = { name: 'Shutdown', from: monday + 4, to: monday + 9, working: false };
    const { specials, pills } = week(ganttRuns(tasks, monday), 4, false, {
      calendar: createCalendar(plan.project, [shutdown]),
    });
    expect(specials).toEqual([{ special: shutdown, from: 4, to: 7 }]);
    expect(pills.map(({ line }) => line)).toEqual([1, 2, 3]);
  });

  test('pills fit their cells without overlap, and each task of a day has a pill or is counted', () => {
    fc.assert(
      fc.property(anyPlan(), fc.integer({ min: 1, max: 6 }), fc.boolean(), (some, lines, narrow) => {
        const first = dayOf(some.tasks[0].start) - 2;
        const within = tasksWithin(some.tasks, { from: first, to: first + 7 });
        const down = (pill) => ({ from: pill.line, to: pill.line + pill.lines });
        for (const runs of [timeRuns(some.calendar, within, first, narrow), ganttRuns(within, first)]) {
          const { cells, pills } = layOutWeek(some.calendar, runs, first, { lines, narrow });
          cells.forEach(({ count, more }, column) => {
            const own = pills.filter((pill) => pill.from <= column && column < pill.to);
            expect(own.length + more).toBe(count);
            if (count > 0 && lines > 2) expect(own).not.toEqual([]);
            expect(new Set(own.map((pill) => pill.task)).size).toBe(own.length);
            for (const pill of own) {
              expect(down(pill).to).toBeLessThanOrEqual(lines - Number(narrow && more > 0));
              expect(own.filter((other) => overlap(down(pill), down(other)))).toHaveLength(1);
            }
          });
        }
      }),
      { numRuns: runs(60) },
    );
  });
});

describe('a drag', () => {
  function dragged(values, grip, distance) {
    const plan = planWith([{ name: 'A', ...values }]);
    const before = task(plan, 'A');
    return edited(plan, 'A', dragPatch(plan.calendar, before, grip, snapDrag(before, grip, distance)));
  }
  const elapsed = (start, duration) => ({ start, duration, durationMode: 'elapsed' });

  test.each([
    ['snaps its distance', { start: '2027-03-05 10:05', duration: hours(1) }, 'move', 37, '03-05 10:35', '03-05 11:35'],
    [
      'moves in working time',
      { start: '2027-03-08 09:00', duration: hours(1) },
      'move',
      -60,
      '03-05 16:00',
      '03-05 17:00',
    ],
    [
      'grows past the close',
      { start: '2027-03-05 09:00', duration: days(1) },
      'resize',
      30,
      '03-05 09:00',
      '03-08 09:30',
    ],
    [
      'stops at one step',
      { start: '2027-03-05 10:00', duration: hours(1) },
      'resize',
      -300,
      '03-05 10:00',
      '03-05 10:15',
    ],
    [
      'leaves a shorter task',
      { start: '2027-03-05 10:00', duration: minutes(5) },
      'resize',
      -60,
      '03-05 10:00',
      '03-05 10:05',
    ],
    ['grows over a skipped hour', elapsed('2027-03-28 01:00', minutes(45)), 'resize', 30, '03-28 01:00', '03-28 03:15'],
    ['grows into a repeated hour', elapsed('2027-10-31 01:45', hours(1)), 'resize', 30, '10-31 01:45', '10-31 02:15'],
    ['keeps the wall clock of days', elapsed('2027-03-27 12:00', days(1)), 'resize', 30, '03-27 12:00', '03-28 12:30'],
  ])('%s', (_name, values, grip, distance, start, end) => {
    expect(datesOf(dragged(values, grip, distance), 'A')).toEqual([`2027-${start}`, `2027-${end}`]);
  });

  test.each(['2027-03-05 17:00 -60', '2027-03-08 09:00 60'])('a milestone comes back from %s minutes', (text) => {
    const [start, by] = [text.slice(0, 16), Number(text.slice(17))];
    const [away] = datesOf(dragged({ start, milestone: true }, 'move', by), 'A');
    expect(datesOf(dragged({ start: away, milestone: true }, 'move', -by), 'A')[0]).toBe(start);
  });

  test('its result stops at what the task waits for, and tells what follows', () => {
    const hour = (name, time, more) => ({ name, start: `2027-03-05 ${time}`, duration: hours(1), ...more });
    const plan = planWith([
      hour('X', '10:00'),
      hour('A', '12:00', { waits: ['X'] }),
      hour('B', '16:00', { parentId: 'A' }),
    ]);
    const early = dragResult(plan, task(plan, 'A'), 'move', -180);
    expect([early.after.start, early.effect.stoppedAt[0].name]).toEqual([at('2027-03-05 11:00'), 'X']);
    const { effect } = dragResult(plan, task(plan, 'A'), 'resize', 60);
    expect(effect).toMatchObject({ followers: 1, finish: { to: at('2027-03-08 10:00') } });
  });

  test('a resize changes the duration by its snapped distance and keeps the start; a move keeps the duration', () => {
    const anyMode = fc.constantFrom('working', 'elapsed');
    fc.assert(
      fc.property(anyWall, fc.nat(40), anyMode, fc.integer({ min: -900, max: 900 }), (start, n, durationMode, by) => {
        const values = { start, duration: hours(n / 4 + 0.25), durationMode };
        const before = task(planWith([{ name: 'A', ...values }]), 'A');
        const resized = task(dragged(values, 'resize', by), 'A');
        expect(resized.start).toBe(before.start);
        expect(resized.minutes).toBe(Math.max(15, before.minutes + Math.round(by / 15) * 15));
        expect(task(dragged(values, 'move', by), 'A').minutes).toBe(before.minutes);
      }),
      { numRuns: runs(60) },
    );
  });
});
