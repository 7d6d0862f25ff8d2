import { describe, expect, test } from 'vitest';
import { saveSettings } from '../edits/project';
import { saveTask } from '../edits/save-task';
import networks from '../testing/network-cases.json';
import { after, at, hours, planWith, specialDay, task } from '../testing/plans';
import { wallIso } from '../time/iso';
import { finishOf, slackOf } from './slack';

describe.each(networks)('the real plan $source', ({ project, daysOff, tasks, finish, whatIf }) => {
  const plan = planWith(
    tasks.map(({ name, hours: length, notBefore, links }) => ({
      name,
      start: notBefore,
      duration: hours(length),
      milestone: length === 0,
      waits: links.map(({ after: fromId, kind, lagHours }) => ({ fromId, kind, lagValue: lagHours, lagUnit: 'hour' })),
    })),
    { ...project, specialDays: daysOff },
  );

  test('has every start, end and slack', () => {
    const found = plan.tasks.map((shown) => ({
      name: shown.name,
      slackHours: slackOf(plan, shown) / 60,
      ...(!shown.milestone && { start: wallIso(shown.start), end: wallIso(shown.end) }),
    }));
    expect(found).toEqual(tasks.map(({ name, slackHours, start, end }) => ({ name, slackHours, start, end })));
    expect(finishOf(plan.tasks)).toBe(at(finish));
  });

  test('gives the finish after each change of length', () => {
    for (const { task: id, hours: length, finish: expected } of whatIf) {
      const outcome = saveTask(plan, id, { duration: hours(length), milestone: false });
      expect(wallIso(outcome.finish?.to ?? at(finish)), id).toBe(expected);
      expect(finishOf(after(plan, outcome).tasks)).toBe(at(expected));
    }
  });

  test('has every date back when a holiday is added and removed', () => {
    const from = plan.specialDays;
    const to = [...from, specialDay({ from: '2027-03-01', to: '2027-03-10' })];
    const outcome = saveSettings(plan, { specialDays: { from, to } });
    const closed = after(plan, outcome);
    expect([outcome.changes.length, finishOf(closed.tasks) > finishOf(plan.tasks)]).toEqual([1, true]);
    const reopened = after(closed, saveSettings(closed, { specialDays: { from: to, to: from } }));
    for (const shown of plan.tasks) expect(task(reopened, shown.id)).toEqual(shown);
  });
});
