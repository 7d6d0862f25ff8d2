import { describe, expect, test } from 'vitest';
import { agreedSpanOf, finishSlip, slipOf } from '../queries/agreed';
import { after, at, datesOf, days, edited, planWith, task, testContext } from '../testing/plans';
import { addAfter } from './add-after';
import { agreePlan, clearAgreedPlan } from './agreed-plan';
import { RIGHT_AFTER } from './links';
import { planAfter } from './preview';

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

describe('the agreed plan', () => {
  const agreed = (plan, id = 'agreed') => after(plan, agreePlan(plan, testContext(id)));

  test('measures each task and the finish in working time', () => {
    const plan = edited(agreed(chain()), 'B', { duration: days(4) });
    expect(plan.tasks.map((one) => slipOf(plan, one) / 480)).toEqual([0, 3, 3]);
    expect(agreedSpanOf(plan, 'C')).toEqual({ start: at('2027-03-04T09:00'), end: at('2027-03-04T17:00') });
    expect(finishSlip(plan)).toEqual({ finish: at('2027-03-09T17:00'), agreed: at('2027-03-04T17:00'), minutes: 1440 });
  });

  test('is one record, however often it is replaced and cleared', () => {
    const replaced = agreed(edited(agreed(chain()), 'B', { duration: days(4) }), 'second');
    expect(slipOf(replaced, task(replaced, 'C'))).toBe(0);
    const cleared = after(replaced, clearAgreedPlan(replaced));
    expect(finishSlip(cleared)).toBeUndefined();
    const again = agreed(cleared, 'third');
    expect([again.agreedPlan.id, again.facts.agreedPlans.size]).toEqual(['agreed', 1]);
  });

  test('is cleared whole after two devices have each agreed one', () => {
    const plan = planAfter(agreed(chain()), agreePlan(chain(), testContext('other')).changes);
    expect(after(plan, clearAgreedPlan(plan)).agreedPlan).toBeUndefined();
  });
});
