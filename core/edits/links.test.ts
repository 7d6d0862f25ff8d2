import { describe, expect, test } from 'vitest';
import { offsetFromParent } from '../plan/family';
import { after, at, datesOf, edited, planWith, task } from '../testing/plans';
import { deleteTasks } from './delete-tasks';
import { linkTasks } from './links';
import { planAfter } from './preview';
import { saveTask } from './save-task';

const family = (parent, child, values = {}) =>
  planWith([
    { name: 'P', start: parent, ...values },
    { name: 'C', start: child, parentId: 'P', ...values },
  ]);
const moved = (plan, start) => edited(plan, 'P', { start: at(start) });
const startOf = (plan, id) => datesOf(plan, id)[0];

describe('moving a parent', () => {
  test.each([
    ['03-03', '03-05', '03-08', '03-08', '03-10'],
    ['03-01', '03-03', '03-06', '03-08', '03-10'],
    ['03-01', '03-03', '03-05', '03-05', '03-09'],
    ['03-22', '03-24', '03-29', '03-29', '03-31'],
  ])('parent %s, child %s, parent to %s: %s and %s, and back again', (parent, child, to, parentAfter, childAfter) => {
    const morning = (day) => `2027-${day} 09:00`;
    const plan = moved(family(morning(parent), morning(child)), morning(to));
    expect([startOf(plan, 'P'), startOf(plan, 'C')]).toEqual([morning(parentAfter), morning(childAfter)]);
    expect(startOf(moved(plan, morning(parent)), 'C')).toBe(morning(child));
  });

  test.each([1, 2, 3, 4, 5, 6, 7])('elapsed tasks move five calendar days from March %i', (day) => {
    const date = (n) => `2027-03-${String(n).padStart(2, '0')} 09:00`;
    const plan = moved(family(date(day), date(day + 2), { durationMode: 'elapsed' }), date(day + 5));
    expect(datesOf(plan, 'C')).toEqual([date(day + 7), date(day + 8)]);
    expect(offsetFromParent(plan, task(plan, 'C'))).toBe(2 * 1440);
  });

  test('a working child of an elapsed parent snaps forward, and its own child follows it', () => {
    const plan = planWith([
      { name: 'P', start: '2027-03-01 09:00', durationMode: 'elapsed' },
      { name: 'C', start: '2027-03-05 09:00', parentId: 'P' },
      { name: 'G', start: '2027-03-09 09:00', parentId: 'C', durationMode: 'elapsed' },
    ]);
    const later = moved(plan, '2027-03-02 09:00');
    expect([startOf(later, 'C'), startOf(later, 'G')]).toEqual(['2027-03-08 09:00', '2027-03-12 09:00']);
  });

  test('a milestone at a close stays at a close', () => {
    const plan = planWith([
      { name: 'P', start: '2027-03-01 09:00' },
      { name: 'M', start: '2027-03-04 17:00', milestone: true, parentId: 'P' },
    ]);
    expect(startOf(moved(plan, '2027-03-02 09:00'), 'M')).toBe('2027-03-05 17:00');
  });

  test('a move that would take a child past 2200 is refused', () => {
    const plan = family('2027-03-01 09:00', '2200-12-01 09:00');
    expect(saveTask(plan, 'P', { start: at('2027-06-01') }).problems).toEqual([
      { field: 'start', code: 'outsideYears' },
    ]);
  });

  test('a chain 2,000 deep moves whole', () => {
    const chain = Array.from({ length: 2000 }, (_, n) => ({ name: `t${n}`, parentId: n ? `t${n - 1}` : null }));
    const plan = planWith(chain);
    expect(saveTask(plan, 't0', { start: at('2027-03-02 09:00') })).toMatchObject({
      followers: 1999,
      changes: [{ recordId: 't0' }],
    });
    expect(linkTasks(plan, 't1999', ['t0']).problems[0].code).toBe('cycle');
    expect(deleteTasks(plan, ['t0'], 'delete').deleted).toBe(2000);
  });
});

describe('links', () => {
  const plan = planWith([{ name: 'A' }, { name: 'B', parentId: 'A' }, { name: 'C', parentId: 'B' }]);
  const parents = (linked) => linked.tasks.map((shown) => `${shown.id}<${shown.parentId ?? ''}`).join(' ');

  test('a task cannot be its own ancestor', () => {
    for (const parentId of ['A', 'B', 'C']) expect(linkTasks(plan, parentId, ['A']).problems[0].code).toBe('cycle');
  });

  test('a new link replaces the old and moves nothing', () => {
    const relinked = after(plan, linkTasks(plan, 'A', ['C']));
    expect(parents(relinked)).toBe('A< B<A C<A');
    expect(datesOf(relinked, 'C')).toEqual(datesOf(plan, 'C'));
  });

  test('deleting a parent takes its descendants or frees its children', () => {
    expect(parents(after(plan, deleteTasks(plan, ['A'], 'delete')))).toBe('');
    expect(parents(after(plan, deleteTasks(plan, ['A'], 'unlink')))).toBe('B< C<B');
  });

  test('a merged cycle loses its oldest link, which does not revive', () => {
    const loose = planWith([{ name: 'A' }, { name: 'B' }]);
    const renamed = edited(edited(loose, 'A', { name: 'A2' }), 'A', { name: 'A3' });
    const merged = planAfter(renamed, [
      ...linkTasks(loose, 'A', ['B']).changes,
      ...linkTasks(loose, 'B', ['A']).changes,
    ]);
    expect(parents(merged)).toBe('A<B B<');
    expect(parents(after(merged, linkTasks(merged, null, ['A'])))).toBe('A< B<');
  });
});
