import { addTasks } from '@/core/edits/add-tasks';
import type { EditContext, Outcome } from '@/core/edits/draft';
import { planAfter } from '@/core/edits/preview';
import { addPhase, addResource, createProject, saveSettings, type SpecialDayItem } from '@/core/edits/project';
import type { TaskPatch } from '@/core/edits/save-task';
import { newWait } from '@/core/edits/waits';
import type { Change } from '@/core/model/changes';
import type { Locale } from '@/core/model/records';
import type { Plan } from '@/core/plan/plan';
import { nextOpening, startAtCount, workCount } from '@/core/time/calendar';
import { DAY, dayOf, MS_PER_MINUTE, toDayjs, type Wall } from '@/core/time/wall';
import { wallAt } from '@/core/time/zone';
import { exampleMessages } from '@/i18n/messages/example';

type ExampleMessages = (typeof exampleMessages)['en'];
type TaskKey = keyof ExampleMessages['tasks'];

/**
 * `after` is the parent, and `day` the working days from its end. Without a parent, `day` counts from today.
 * A task of 0 days is a milestone.
 */
type Row = [
  key: TaskKey,
  after: TaskKey | null,
  day: number,
  days: number,
  phase: keyof ExampleMessages['phases'],
  resource: keyof ExampleMessages['resources'],
  more?: TaskPatch & { waitsFor?: TaskKey[]; items?: (keyof ExampleMessages['todos'])[]; ticked?: number },
];

const DONE = { percent: 100 };

const ROWS: Row[] = [
  ['lease', null, -12, 1, 'plan', 'owner', DONE],
  ['survey', 'lease', 0, 2, 'plan', 'designer', DONE],
  ['layout', 'survey', 0, 4, 'plan', 'designer', DONE],
  ['permits', 'survey', 1, 6, 'plan', 'owner', { percent: 80, flagged: true }],
  ['approved', 'layout', 0, 0, 'plan', 'owner', DONE],
  ['brand', 'layout', 0, 8, 'plan', 'designer', { percent: 50 }],
  ['strip', 'approved', 0, 3, 'build', 'builder', DONE],
  ['order', 'approved', 2, 8, 'build', 'owner', { status: 'onHold', percent: 20, flagged: true }],
  ['plumbing', 'strip', 0, 4, 'build', 'builder', { items: ['sink', 'dishwasher', 'filter', 'leaks'], ticked: 2 }],
  ['wiring', 'strip', 1, 5, 'build', 'electrician', { percent: 25 }],
  ['floor', 'wiring', 0, 2, 'build', 'builder', { waitsFor: ['plumbing'] }],
  ['dry', 'floor', 0, 3, 'build', 'builder', { durationMode: 'elapsed' }],
  ['counter', 'dry', 0, 4, 'build', 'builder', { waitsFor: ['order'] }],
  ['paint', 'dry', 0, 3, 'build', 'builder'],
  ['inspection', 'counter', 0, 0, 'build', 'owner', { waitsFor: ['paint', 'permits'] }],
  ['hire', null, 1, 8, 'launch', 'owner', { items: ['advert', 'interviews', 'contracts'] }],
  ['train', 'inspection', 0, 3, 'launch', 'owner', { waitsFor: ['hire'] }],
  ['trial', 'train', 0, 1, 'launch', 'owner'],
  ['opening', 'trial', 1, 0, 'launch', 'owner', { waitsFor: ['brand'] }],
];

/** The days off at the next turn of the year and, until March, at the last one. */
function winterHolidays({ daysOff }: ExampleMessages, now: Wall): Omit<SpecialDayItem, 'id'>[] {
  const year = toDayjs(now).year();
  return (toDayjs(now).month() < 2 ? [year - 1, year] : [year]).flatMap((one) => {
    const christmas = Date.UTC(one, 11, 25) / MS_PER_MINUTE / DAY;
    return [
      { name: daysOff.christmas, from: christmas - 1, to: christmas + 1, working: false },
      { name: daysOff.newYear, from: christmas + 7, to: christmas + 7, working: false },
    ];
  });
}

/** A small plan that is under way today, built by the same edits that a user makes. */
export function exampleProject(
  locale: Locale,
  timeZone: string,
  context: EditContext,
): { id: string; changes: Change[] } {
  const messages = exampleMessages[locale];
  const notes: Partial<Record<TaskKey, string>> = messages.notes;
  const changes: Change[] = [];
  function take(plan: Plan | undefined, outcome: Outcome): Plan {
    if (!outcome.ok) throw new Error(`The example breaks a rule: ${JSON.stringify(outcome.problems)}`);
    changes.push(...outcome.changes);
    return planAfter(plan, outcome.changes);
  }
  const ids = new Map<string, string>();
  const idOf = (key: string) => ids.get(key) ?? ids.set(key, context.newId()).get(key)!;

  let plan = take(undefined, createProject({ name: messages.name, timeZone }, context));
  for (const [key, name] of Object.entries(messages.phases)) plan = take(plan, addPhase(plan, idOf(key), name));
  for (const [key, name] of Object.entries(messages.resources)) plan = take(plan, addResource(plan, idOf(key), name));

  const addDaysOff = (days: Omit<SpecialDayItem, 'id'>[]) =>
    take(
      plan,
      saveSettings(plan, { specialDays: { from: [], to: days.map((day) => ({ ...day, id: context.newId() })) } }),
    );
  /** The opening of the working day that is so many from today. */
  function opening(days: number): Wall {
    const { calendar } = plan;
    const today = nextOpening(calendar, now - calendar.dayMinutes);
    return startAtCount(calendar, workCount(calendar, today) + days * calendar.dayMinutes);
  }
  const now = wallAt(plan.calendar.zone, context.now());
  plan = addDaysOff(winterHolidays(messages, now));
  // So that a day off lies within the plan in any season.
  const closed = dayOf(opening(3));
  plan = addDaysOff([{ name: messages.daysOff.street, from: closed, to: closed, working: false }]);

  for (const [
    key,
    after,
    day,
    days,
    phase,
    resource,
    { waitsFor = [], items = [], ticked = 0, ...more } = {},
  ] of ROWS) {
    const patch: TaskPatch = {
      name: messages.tasks[key],
      notes: notes[key],
      ...(after ? { parentId: idOf(after), gap: { value: day, unit: 'day' } } : { start: opening(day) }),
      waits: { from: [], to: waitsFor.map((other) => newWait(context.newId(), idOf(other), 'working')) },
      duration: { value: days, unit: 'day' },
      milestone: days === 0,
      phaseId: idOf(phase),
      resourceIds: [idOf(resource)],
      todos: {
        from: [],
        to: items.map((item, index) => ({ id: idOf(item), text: messages.todos[item], done: index < ticked })),
      },
      ...more,
    };
    plan = take(plan, addTasks(plan, [patch], { now: context.now, newId: () => idOf(key) }));
  }
  return { id: plan.project.id, changes };
}
