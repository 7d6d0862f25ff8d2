import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { exportFile } from '../files/export';
import { gapOf, waitsOf } from '../plan/dependencies';
import { agreedSpanOf, finishSlip, hasSlipped, slipOf } from '../queries/agreed';
import { timeSpanOf } from '../queries/summary';
import { anyPlan } from '../testing/arbitraries';
import { imported } from '../testing/files';
import { expectLinksHold } from '../testing/links-hold';
import { after, at, datesOf, days, edited, planWith, task, testContext } from '../testing/plans';
import { dayOf } from '../time/wall';
import { addAfter } from './add-after';
import { agreePlan, clearAgreedPlan } from './agreed-plan';
import { duplicateProject } from './duplicate-project';
import { linkInOrder, unlinkTasks } from './link-in-order';
import { RIGHT_AFTER } from './links';
import { planAfter } from './preview';
import { saveSettings } from './project';
import { quickDates } from './quick-dates';

const chain = (more = []) =>
  planWith([
    { name: 'A', start: '2027-03-01T09:00', duration: days(2) },
    { name: 'B', parentId: 'A', ...RIGHT_AFTER },
    { name: 'C', parentId: 'B', ...RIGHT_AFTER },
    ...more,
  ]);
const firstDay = (plan, id) => datesOf(plan, id)[0].slice(5, 10);

describe('add after', () => {
  test('joins the chain, below its parent, and pushes what follows or waits for the end', () => {
    const plan = chain([
      { name: 'Waits', start: '2027-03-01T09:00', waits: ['A'] },
      { name: 'Beside', start: '2027-03-02T09:00', parentId: 'A' },
      { name: 'Done', parentId: 'A', ...RIGHT_AFTER, status: 'complete' },
    ]);
    const outcome = addAfter(plan, 'A', { name: 'New', duration: days(3) }, testContext('New'));
    const next = after(plan, outcome);
    expect(next.tasks.map(({ id, parentId }) => [id, parentId, firstDay(next, id)])).toEqual([
      ['A', null, '03-01'],
      ['New', 'A', '03-03'],
      ['B', 'New', '03-08'],
      ['C', 'B', '03-09'],
      ['Waits', null, '03-08'],
      ['Beside', 'A', '03-02'],
      ['Done', 'A', firstDay(plan, 'Done')],
    ]);
    expect(outcome).toMatchObject({ followers: 3, finish: { to: at('2027-03-09T17:00') } });
  });

  test('is refused without a name, or after a task that is gone', () => {
    expect(addAfter(chain(), 'A', { name: '' }, testContext()).problems[0].code).toBe('required');
    expect(addAfter(chain(), 'X', { name: 'New' }, testContext()).problems[0].code).toBe('taskGone');
  });
});

test('adding after any task of any network keeps its links, and moves no completed task', () =>
  fc.assert(
    fc.property(anyPlan(), fc.nat(), (plan, n) => {
      const { id } = plan.tasks[n % plan.tasks.length];
      const next = after(plan, addAfter(plan, id, { name: 'New' }, testContext('New')));
      expectLinksHold(next);
      expect(next.tasks[plan.outline.indexOf.get(id) + 1]).toMatchObject({ id: 'New', parentId: id });
      for (const done of plan.tasks.filter(({ status }) => status === 'complete')) {
        expect(task(next, done.id).start).toBe(done.start);
      }
    }),
  ));

describe('the agreed plan', () => {
  const agreed = (plan, id = 'agreed') => after(plan, agreePlan(plan, testContext(id)));

  test('measures each task and the finish in working time', () => {
    const plan = edited(agreed(chain()), 'B', { duration: days(4) });
    expect(plan.tasks.map((one) => slipOf(plan, one) / 480)).toEqual([0, 3, 3]);
    expect(agreedSpanOf(plan, 'C')).toEqual({ start: at('2027-03-04T09:00'), end: at('2027-03-04T17:00') });
    expect(finishSlip(plan)).toEqual({ finish: at('2027-03-09T17:00'), agreed: at('2027-03-04T17:00'), minutes: 1440 });
  });

  test('an elapsed task slips over a weekend too, while a milestone at the next opening has not', () => {
    const before = planWith([
      { name: 'Cure', start: '2027-03-04T17:00', durationMode: 'elapsed', duration: days(1) },
      { name: 'Check', start: '2027-03-05T17:00', milestone: true },
    ]);
    const plan = edited(edited(agreed(before), 'Cure', { duration: days(3) }), 'Check', {
      start: at('2027-03-08T09:00'),
    });
    expect(plan.tasks.map((one) => [slipOf(plan, one), hasSlipped(plan, one)])).toEqual([
      [0, true],
      [0, false],
    ]);
  });

  test('a later close is no slip, and a later day still is', () => {
    const plan = agreed(chain([{ name: 'Half', parentId: 'C', ...RIGHT_AFTER, duration: days(0.5) }]));
    const longer = after(plan, saveSettings(plan, { workEnd: '18:00' }));
    expect([longer.tasks.filter((one) => hasSlipped(longer, one)), finishSlip(longer).minutes]).toEqual([[], 0]);
    const late = edited(longer, 'B', { duration: days(3) });
    expect(late.tasks.map((one) => slipOf(late, one) / 540)).toEqual([0, 2, 2, 2]);
    expect(late.agreedPlan).toBe(longer.agreedPlan);
    const anew = edited(agreed(longer), 'Half', { duration: days(1) });
    expect(slipOf(anew, task(anew, 'Half'))).toBe(270);
  });

  test('hours that are put back hide no slip within a day', () => {
    const plan = agreed(chain([{ name: 'Half', parentId: 'C', ...RIGHT_AFTER, duration: days(0.5) }]));
    const back = ['18:00', '17:00'].reduce((one, workEnd) => after(one, saveSettings(one, { workEnd })), plan);
    const late = edited(back, 'Half', { duration: days(1) });
    expect([slipOf(late, task(late, 'Half')), finishSlip(late).minutes]).toEqual([240, 240]);
  });

  test('is one record, however often it is replaced and cleared', () => {
    const replaced = agreed(edited(agreed(chain()), 'B', { duration: days(4) }), 'second');
    expect(slipOf(replaced, task(replaced, 'C'))).toBe(0);
    const cleared = after(replaced, clearAgreedPlan(replaced));
    expect(finishSlip(cleared)).toBeUndefined();
    const again = agreed(cleared, 'third');
    expect([again.agreedPlan.id, again.facts.agreedPlans.size]).toEqual(['agreed', 1]);
  });

  test('comes through an export and an import', () => {
    const { plan } = imported(exportFile(edited(agreed(chain()), 'B', { duration: days(4) })));
    expect(plan.tasks.map((one) => slipOf(plan, one) / 480)).toEqual([0, 3, 3]);
  });

  test('is cleared whole after two devices have each agreed one', () => {
    const plan = planAfter(agreed(chain()), agreePlan(chain(), testContext('other')).changes);
    expect(after(plan, clearAgreedPlan(plan)).agreedPlan).toBeUndefined();
  });
});

describe('link in order, and unlink', () => {
  const stacked = planWith([...'ABC'].map((name) => ({ name, start: '2027-03-01T09:00' })));
  const links = (plan) => plan.tasks.map(({ id, parentId }) => `${parentId ?? ''}>${id} ${firstDay(plan, id)}`);
  const anySelection = fc.shuffledSubarray(Array.from({ length: 12 }, (_, n) => `t${n}`));

  test('each task starts right after the one before, or keeps its dates', () => {
    expect(links(after(stacked, linkInOrder(stacked, [...'ACB'], testContext())))).toEqual([
      '>A 03-01',
      'C>B 03-03',
      'A>C 03-02',
    ]);
    const kept = after(stacked, linkInOrder(stacked, [...'ABC'], testContext(), { keepDates: true }));
    expect(links(kept)).toEqual(['>A 03-01', 'A>B 03-01', 'B>C 03-01']);
  });

  test('a chain can be reversed, while a cycle through a wait is refused', () => {
    const outcome = linkInOrder(chain(), [...'CBA'], testContext());
    expect(outcome).toMatchObject({ linked: 2, replaced: 2 });
    expect(links(after(chain(), outcome))).toEqual(['B>A 03-08', 'C>B 03-05', '>C 03-04']);
    const waiting = planWith([{ name: 'A' }, { name: 'B', waits: ['A'] }]);
    expect(linkInOrder(waiting, [...'BA'], testContext()).problems[0].code).toBe('cycle');
  });

  test('one trade’s tasks keep their places in other chains, unless those parents are to go', () => {
    const plan = chain([
      { name: 'X', start: '2027-03-01T09:00' },
      { name: 'Y', start: '2027-03-01T09:00', duration: days(5) },
    ]);
    const link = (from, ids, options) => linkInOrder(from, [...ids], testContext(), options);
    const third = (ids, options) => links(after(plan, link(plan, ids, options)))[2];
    expect([third('XC'), third('YC'), third('YC', { keepDates: true })]).toEqual([
      'B>C 03-04',
      'B>C 03-08',
      'B>C 03-04',
    ]);
    expect(third('XC', { replaceParents: true })).toBe('X>C 03-02');
    expect(link(plan, 'XC')).toMatchObject({ linked: 1, replaced: 0 });
    expect(link(after(plan, link(plan, 'XC')), 'XC').changes).toEqual([]);
  });

  test('unlinking cuts the links between the tasks or, without any, those to them', () => {
    const parents = (ids) => after(chain(), unlinkTasks(chain(), new Set(ids))).tasks.map(({ parentId }) => parentId);
    expect(parents('BC')).toEqual([null, 'A', null]);
    expect(parents('B')).toEqual([null, null, 'B']);
  });

  test('in any network, linking moves no completed task, and keeping dates or unlinking none at all', () =>
    fc.assert(
      fc.property(anyPlan(), anySelection, fc.boolean(), fc.boolean(), (plan, ids, keepDates, replaceParents) => {
        const starts = (from, only = () => true) => plan.tasks.filter(only).map(({ id }) => task(from, id).start);
        expect(starts(after(plan, unlinkTasks(plan, new Set(ids))))).toEqual(starts(plan));
        const outcome = linkInOrder(plan, ids, testContext(), { keepDates, replaceParents });
        if (!outcome.ok) return void expect(outcome.problems[0].code).toBe('cycle');
        const linked = after(plan, outcome);
        const stays = ({ status }) => keepDates || status === 'complete';
        expectLinksHold(linked);
        expect(starts(linked, stays)).toEqual(starts(plan, stays));
      }),
    ));
});

test('work that is due is offered the coming working days, for its start or, once begun, its end', () => {
  const plan = planWith([
    { name: 'Waiting', start: '2027-03-01T09:00' },
    { name: 'Begun', start: '2027-03-01T09:00', duration: days(5), percent: 10 },
    { name: 'Done', status: 'complete' },
    { name: 'Far', start: '2027-03-12T09:00' },
  ]);
  const offered = (id) => quickDates(plan.calendar, task(plan, id), dayOf(at('2027-03-05')), 2)?.choices;
  expect(offered('Waiting').map(({ patch }) => patch)).toEqual([
    { start: at('2027-03-05 09:00') },
    { start: at('2027-03-08 09:00') },
  ]);
  expect(offered('Begun')).toMatchObject([{ isCurrent: true }, { patch: { end: at('2027-03-08 17:00') } }]);
  expect([offered('Done'), offered('Far')]).toEqual([undefined, undefined]);
});

describe('duplicating a project', () => {
  const duplicate = (plan, date) =>
    after(undefined, duplicateProject(plan, { name: 'Next', firstDay: dayOf(at(date)) }, testContext()));

  test('starts on the day, keeps links and lists, and has nothing begun or agreed', () => {
    const plan = planWith(
      [
        { name: 'Pour', start: '2027-03-01T09:00', status: 'complete', phaseId: 'Shell', resourceIds: ['Ana'] },
        { name: 'Cure', parentId: 'Pour', ...RIGHT_AFTER, durationMode: 'elapsed', duration: days(2), flagged: true },
        { name: 'Walls', start: '2027-03-01T09:00', waits: ['Cure'], todos: [{ text: 'North', done: true }] },
      ],
      { phases: ['Shell'], resources: ['Ana'] },
    );
    const copy = duplicate(after(plan, agreePlan(plan, testContext())), '2027-06-04');
    expect(copy.tasks.map(({ id, status, flagged }) => [datesOf(copy, id)[0], status, flagged])).toEqual([
      ['2027-06-04 09:00', 'notStarted', false],
      ['2027-06-04 17:00', 'notStarted', false],
      ['2027-06-07 09:00', 'notStarted', false],
    ]);
    expect(copy.tasks[0]).toMatchObject({ phaseId: copy.phases[0].id, resourceIds: [copy.resources[0].id] });
    expect(copy.tasks[2].todos).toMatchObject([{ text: 'North', done: false }]);
    expect([copy.project.name, copy.agreedPlan, task(copy, 'Pour')]).toEqual(['Next', undefined, undefined]);
  });

  test('keeps every link and gap of any network, and starts nothing before the day', () =>
    fc.assert(
      fc.property(anyPlan(), fc.integer({ min: 1, max: 7 }), (plan, day) => {
        const copy = duplicate(plan, `2028-06-0${day}`);
        expect(timeSpanOf(copy.tasks).start).toBeGreaterThanOrEqual(at(`2028-06-0${day}`));
        const shape = (one) => one.tasks.map((shown) => [gapOf(one, shown), waitsOf(one, shown.id).length]);
        expect(shape(copy)).toEqual(shape(plan));
        expectLinksHold(copy);
      }),
    ));
});
