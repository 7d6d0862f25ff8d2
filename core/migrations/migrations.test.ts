import { describe, expect, test } from 'vitest';
import { applyChanges, applyRecords } from '../merge/facts';
import { NO_FACTS } from '../model/records';
import { gapOf } from '../plan/dependencies';
import { derivePlan } from '../plan/derive';
import { at, datesOf, days, edited, planWith, task } from '../testing/plans';
import { linesOf, releasedPlans } from '../testing/released-plans';
import { applyOldChanges } from './old-changes';
import { upgradeFacts } from './upgrade-facts';

describe.each(releasedPlans)('stored plan %# of version 0.1', ({ records, dates, queue, datesAfterQueue }) => {
  const facts = upgradeFacts(applyRecords(NO_FACTS, records));

  test('has every date as it was, each link its gap, and each completed task its actual start', () => {
    const plan = derivePlan(facts);
    expect(linesOf(plan)).toEqual(dates);
    for (const { record, parentId, status, start } of plan.tasks) {
      if (parentId !== null) expect(record.gapValue).not.toBeNull();
      expect(record.actualStart).toBe(status === 'complete' ? start : null);
    }
  });

  test.each([1, 3, 1000])('gets the dates that its queue gave before, sent %i changes at a time', (size) => {
    let applied = facts;
    for (let from = 0; from < queue.length; from += size)
      applied = applyOldChanges(applied, queue.slice(from, from + size));
    expect(linesOf(derivePlan(applied))).toEqual(datesAfterQueue);
    expect(applyOldChanges(applied, queue)).toBe(applied);
  });
});

describe('an old change', () => {
  const plan = planWith([{ name: 'A' }, { name: 'B', parentId: 'A' }]);
  const old = (recordId, fields, updatedAt = 1000) => ({
    id: `old-${recordId}`,
    table: 'tasks',
    recordId,
    fields,
    updatedAt,
  });

  test('holds the children, and leaves them their edge once the rest of its action has come', () => {
    const first = applyOldChanges(plan.facts, [old('A', { start: at('2027-03-08 09:00') })]);
    expect(datesOf(derivePlan(first), 'B')).toEqual(datesOf(plan, 'B'));
    const whole = derivePlan(applyOldChanges(first, [old('B', { start: at('2027-03-09 09:00') })]));
    expect(gapOf(whole, task(whole, 'B'))).toMatchObject({ follows: 'end', value: 0 });
    expect(datesOf(edited(whole, 'A', { duration: days(2) }), 'B')[0]).toBe('2027-03-10 09:00');
  });

  test('loses to a later move', () => {
    const moved = edited(plan, 'B', { start: at('2027-03-04 09:00') });
    const applied = applyOldChanges(moved.facts, [old('B', { start: at('2027-03-09 09:00') }, 0)]);
    expect(applied).toBe(moved.facts);
  });
});

test('a record from before a field existed gets its default, whether it is stored or queued', () => {
  const { facts } = planWith([]);
  const fields = { name: 'Roof', start: at('2027-03-01 09:00'), deleted: false };
  const stored = applyRecords(facts, { tasks: [{ id: 'a', ...fields, updatedAt: 0, stamps: { created: [0, 'c'] } }] });
  const queued = applyChanges(facts, [{ id: 'c', table: 'tasks', recordId: 'a', fields, updatedAt: 0 }]);
  expect(stored).toEqual(queued);
  expect(task(edited(derivePlan(stored), 'a', { name: 'Tiles' }), 'a')).toMatchObject({
    name: 'Tiles',
    flagged: false,
  });
});
