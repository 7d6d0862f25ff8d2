import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyChanges, applyRecords, listRecords } from '../merge/facts';
import { stampChanges } from '../merge/stamps';
import { NO_FACTS } from '../model/records';
import { fieldProblems } from '../model/rules';
import { derivePlan } from '../plan/derive';
import { anyEdit, anyPlan } from '../testing/arbitraries';
import { after, at, datesOf, days, edited, planWith, task, testContext, visible } from '../testing/plans';
import { addTasks, duplicateTask } from './add-tasks';
import { moveTask } from './move-task';
import { assignOrders } from './order';
import { planAfter } from './preview';
import { saveSettings } from './project';
import { saveTask } from './save-task';
import { revertStep, stepOf } from './undo';

const ids = (plan) => plan.tasks.map((shown) => shown.id).join('');

describe('new tasks', () => {
  test('the first starts at the next opening; each next one where the last ends, in its phase', () => {
    const plan = planWith(
      [{ name: 'A', phaseId: 'Build', duration: days(5) }, { name: 'M', milestone: true }, { name: 'B' }],
      {
        phases: ['Build'],
      },
    );
    expect(datesOf(plan, 'A')).toEqual(['2027-03-01 09:00', '2027-03-05 17:00']);
    expect(datesOf(plan, 'M')[0]).toBe('2027-03-05 17:00');
    expect(datesOf(plan, 'B')).toEqual(['2027-03-08 09:00', '2027-03-08 17:00']);
    expect(task(plan, 'B').phaseId).toBe('Build');
  });

  test('a duplicate stands below its original, with its own to-dos', () => {
    const plan = planWith([{ name: 'A', todos: ['x'] }, { name: 'B' }]);
    const copied = after(plan, duplicateTask(plan, 'A', testContext('C')));
    expect(ids(copied)).toBe('ACB');
    expect(task(copied, 'C').todos).toMatchObject([{ text: 'x', taskId: 'C' }]);
    expect(datesOf(copied, 'C')).toEqual(datesOf(plan, 'A'));
  });
});

describe('bad input', () => {
  const plan = planWith([{ name: 'A' }]);
  const todos = (count, text = 'x') => ({
    from: [],
    to: Array.from({ length: count }, (_, n) => ({ id: `i${n}`, text, done: false })),
  });

  test.each([
    [{ name: '  ' }, { field: 'name', code: 'required' }],
    [{ name: 'x'.repeat(201) }, { field: 'name', code: 'tooLong', limit: 200 }],
    [{ notes: 'x'.repeat(10_001) }, { field: 'notes', code: 'tooLong', limit: 10_000 }],
    [{ end: at('2027-02-26 17:00') }, { field: 'end', code: 'endBeforeStart', taskId: 'A' }],
    [{ duration: days(-1) }, { field: 'duration', code: 'negativeDuration' }],
    [{ duration: days(NaN) }, { field: 'duration', code: 'notANumber' }],
    [{ duration: days(1e300) }, { field: 'duration', code: 'outsideYears' }],
    [{ start: at('1899-12-31') }, { field: 'start', code: 'outsideYears' }],
    [{ percent: 101 }, { field: 'percent', code: 'percentRange' }],
    [{ todos: todos(101) }, { field: 'todos', code: 'tooManyTodos', limit: 100 }],
    [{ todos: todos(1, ' ') }, { field: 'todos', code: 'required', item: 'i0' }],
  ])('task case %#', (patch, problem) => {
    expect(saveTask(plan, 'A', patch).problems).toEqual([problem]);
  });

  test.each([
    [{ workDays: [] }, { field: 'workDays', code: 'noWorkDay' }],
    [{ workEnd: '09:00' }, { field: 'workEnd', code: 'workEndNotAfterStart' }],
    [{ timeZone: 'Mars/Olympus' }, { field: 'timeZone', code: 'unknownZone' }],
    [{ name: 'x'.repeat(101) }, { field: 'name', code: 'tooLong', limit: 100 }],
  ])('settings case %#', (patch, problem) => {
    expect(saveSettings(plan, patch).problems).toEqual([problem]);
  });

  test('the 2,001st task is refused', () => {
    const many = (count) => addTasks(plan, Array(count).fill({ name: 'x' }), testContext());
    expect(many(1999).ok).toBe(true);
    expect(many(2000).problems).toEqual([{ field: 'name', code: 'tooManyTasks', limit: 2000 }]);
  });
});

describe('settings', () => {
  const plan = planWith([{ name: 'A', duration: days(2), phaseId: 'P', resourceIds: ['R'] }], {
    phases: ['P'],
    resources: ['R'],
  });

  test('a new calendar is one change, and two days stay two days', () => {
    const outcome = saveSettings(plan, { workDays: [2, 4], workEnd: '13:00', timeZone: 'Asia/Tokyo' });
    expect(outcome).toMatchObject({ tasksMoved: 1, changes: [{ table: 'project' }] });
    expect(datesOf(after(plan, outcome), 'A')).toEqual(['2027-03-02 09:00', '2027-03-04 13:00']);
  });

  test('new hours take open tasks at the opening along, and milestones at the close', () => {
    const day = planWith([
      { name: 'A' },
      { name: 'M', milestone: true },
      { name: 'Done', start: '2027-03-02 09:00', status: 'complete' },
      { name: 'Child', parentId: 'A', gap: days(1) },
    ]);
    const changed = after(day, saveSettings(day, { workStart: '07:00', workEnd: '16:00' }));
    expect(changed.tasks.map(({ id }) => datesOf(changed, id).join(' to ').replaceAll('2027-', ''))).toEqual([
      '03-01 07:00 to 03-01 16:00',
      '03-01 16:00 to 03-01 16:00',
      '03-02 09:00 to 03-03 09:00',
      '03-03 07:00 to 03-03 16:00',
    ]);
  });

  test('new hours go by the start that is shown, where the stored one is no working time', () => {
    const atClose = planWith([{ name: 'A', milestone: true, start: '2027-03-05 17:00' }]);
    const monday = edited(atClose, 'A', { milestone: false });
    const startWith = (hours) => datesOf(after(monday, saveSettings(monday, hours)), 'A')[0];
    expect([{ workEnd: '18:00' }, { workStart: '10:00' }].map(startWith)).toEqual([
      '2027-03-08 09:00',
      '2027-03-08 10:00',
    ]);
  });

  test('resources that were assigned one by one are shown by name, whatever their ids', () => {
    const named = (id, name) => ({ id, name, colour: '#6e56cf' });
    const bare = planWith([{ name: 'A' }]);
    const staffed = after(
      bare,
      saveSettings(bare, { resources: { from: [], to: [named('1', 'Ben'), named('2', 'Ana')] } }),
    );
    expect(edited(staffed, 'A', { resourceIds: ['1', '2'] }).tasks[0].resourceIds).toEqual(['2', '1']);
  });

  test('the tasks of a deleted phase or resource stay', () => {
    const gone = { phases: { from: plan.phases, to: [] }, resources: { from: plan.resources, to: [] } };
    expect(after(plan, saveSettings(plan, gone)).tasks).toMatchObject([{ phaseId: null, resourceIds: [] }]);
  });
});

describe('manual order', () => {
  test('a move writes one record until a gap runs out, and keeps working after', () => {
    let plan = planWith([{ name: 'A' }, { name: 'B' }, { name: 'C' }]);
    expect(moveTask(plan, 'C', 'before', 'A').changes).toHaveLength(1);
    for (let n = 0; n < 30; n++) {
      plan = after(plan, moveTask(plan, plan.tasks[2].id, 'after', 'A'));
      expect(ids(plan)).toBe(n % 2 ? 'ABC' : 'ACB');
    }
  });

  test('assigned orders always rise', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.integer({ min: -9, max: 30 }), { nil: undefined })), (orders) => {
        const assigned = assignOrders(orders);
        expect(assigned).toHaveLength(orders.length);
        expect(assigned.every((order, n) => Number.isInteger(order) && (n === 0 || order > assigned[n - 1]))).toBe(
          true,
        );
      }),
    );
  });
});

describe('any run of edits', () => {
  const edits = fc.array(anyEdit, { minLength: 1, maxLength: 8 });
  function run(plan, list, context, check) {
    for (const edit of list) {
      const outcome = edit(plan, context);
      if (!outcome.ok) continue;
      const next = after(plan, outcome);
      check(plan, outcome.changes, next);
      plan = next;
    }
  }

  test('undo restores each edit, and redo repeats it', () => {
    fc.assert(
      fc.property(anyPlan(), edits, (start, list) =>
        run(start, list, testContext(), (plan, changes, next) => {
          const undo = revertStep(next.facts, stepOf(plan.facts, changes));
          const undone = planAfter(next, undo.changes);
          expect([visible(undone), undo.left]).toEqual([visible(plan), 0]);
          const redo = revertStep(undone.facts, stepOf(next.facts, undo.changes));
          expect(visible(planAfter(undone, redo.changes))).toEqual(visible(next));
        }),
      ),
    );
  });

  test('is undone and redone as a whole history, with nothing left', () => {
    fc.assert(
      fc.property(anyPlan(), edits, (start, list) => {
        let [now, steps] = [start, []];
        run(start, list, testContext(), (plan, changes, next) => {
          steps.push(stepOf(plan.facts, changes));
          now = next;
        });
        for (const goal of [start, now, start]) {
          steps = steps.reverse().map((step) => {
            const [{ facts }, { changes, left }] = [now, revertStep(now.facts, step)];
            expect(left).toBe(0);
            now = planAfter(now, changes);
            return stepOf(facts, changes);
          });
          expect(visible(now)).toEqual(visible(goal));
        }
      }),
    );
  });

  test('writes only valid fields, and derives the same plan as a fresh start does', () => {
    fc.assert(
      fc.property(anyPlan(), edits, (start, list) =>
        run(start, list, testContext(), (_plan, changes, next) => {
          expect(changes.flatMap(({ table, fields }) => fieldProblems(table, fields))).toEqual([]);
          expect(visible(derivePlan({ ...next.facts, todos: NO_FACTS.todos.with(next.facts.todos.values()) }))).toEqual(
            visible(next),
          );
        }),
      ),
    );
  });

  test('merges with another device’s the same in either order, as changes or as records', () => {
    fc.assert(
      fc.property(anyPlan(), edits, edits, (start, ...lists) => {
        const [left, right] = lists.map((list, device) => {
          const stamped = [];
          let ids = 0;
          run(start, list, { ...testContext(), newId: () => `d${device}-${ids++}` }, (plan, changes) =>
            stamped.push(...stampChanges(plan.facts, changes, `d${device}-${stamped.length}`, 0)),
          );
          return stamped;
        });
        const merged = visible(derivePlan(applyChanges(start.facts, [...left, ...right])));
        expect(visible(derivePlan(applyChanges(start.facts, [...right, ...left, ...right])))).toEqual(merged);
        const joined = applyRecords(applyChanges(start.facts, left), listRecords(applyChanges(start.facts, right)));
        expect(visible(derivePlan(joined))).toEqual(merged);
      }),
    );
  });
});

test('undo leaves a field that another device has changed since', () => {
  const plan = planWith([{ name: 'A' }]);
  const { changes } = saveTask(plan, 'A', { name: 'Mine', flagged: true });
  const since = edited(planAfter(plan, changes), 'A', { name: 'Theirs' });
  const undo = revertStep(since.facts, stepOf(plan.facts, changes));
  expect([undo.left, task(planAfter(since, undo.changes), 'A')]).toMatchObject([1, { name: 'Theirs', flagged: false }]);
});

test('an edit leaves every other task its identity', () => {
  const plan = planWith([
    { name: 'A', todos: ['x'] },
    { name: 'B', todos: ['y'] },
  ]);
  const { todos } = task(plan, 'A');
  const next = edited(plan, 'A', { todos: { from: todos, to: [{ ...todos[0], done: true }] } });
  expect(task(next, 'B')).toBe(task(plan, 'B'));
  expect(next.outline).toBe(plan.outline);
});
