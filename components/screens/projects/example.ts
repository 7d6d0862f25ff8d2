import { addTasks } from '@/core/edits/add-tasks';
import type { EditContext, Outcome } from '@/core/edits/draft';
import { planAfter } from '@/core/edits/preview';
import { addPhase, addResource, createProject } from '@/core/edits/project';
import type { TaskPatch } from '@/core/edits/save-task';
import type { Change } from '@/core/model/changes';
import type { Locale } from '@/core/model/records';
import type { Plan } from '@/core/plan/plan';
import { endAtCount, nextOpening, startAtCount, workCount } from '@/core/time/calendar';
import { wallAt } from '@/core/time/zone';
import { exampleMessages } from '@/i18n/messages/example';

type ExampleMessages = (typeof exampleMessages)['en'];
type TaskKey = keyof ExampleMessages['tasks'];

/** `day` counts working days from today. A task of 0 days is a milestone at the close before that day. */
type Row = [
  key: TaskKey,
  day: number,
  days: number,
  phase: keyof ExampleMessages['phases'],
  resource: keyof ExampleMessages['resources'],
  parent: TaskKey | null,
  more?: TaskPatch & { items?: (keyof ExampleMessages['todos'])[]; ticked?: number },
];

const DONE = { percent: 100 };

const ROWS: Row[] = [
  ['lease', -12, 1, 'plan', 'owner', null, DONE],
  ['survey', -11, 2, 'plan', 'designer', 'lease', DONE],
  ['layout', -9, 4, 'plan', 'designer', 'survey', DONE],
  ['permits', -8, 6, 'plan', 'owner', 'survey', { percent: 80, flagged: true }],
  ['approved', -5, 0, 'plan', 'owner', 'layout', DONE],
  ['brand', -5, 8, 'plan', 'designer', 'layout', { percent: 50 }],
  ['strip', -5, 3, 'build', 'builder', 'approved', DONE],
  ['order', -3, 8, 'build', 'owner', 'approved', { status: 'onHold', percent: 20, flagged: true }],
  ['plumbing', -2, 4, 'build', 'builder', 'strip', { items: ['sink', 'dishwasher', 'filter', 'leaks'], ticked: 2 }],
  ['wiring', -1, 5, 'build', 'electrician', 'strip', { percent: 25 }],
  ['floor', 4, 2, 'build', 'builder', 'wiring'],
  ['dry', 6, 3, 'build', 'builder', 'floor', { durationMode: 'elapsed' }],
  ['counter', 9, 4, 'build', 'builder', 'dry'],
  ['paint', 10, 3, 'build', 'builder', 'dry'],
  ['inspection', 13, 0, 'build', 'owner', 'counter'],
  ['hire', 2, 9, 'launch', 'owner', null, { items: ['advert', 'interviews', 'contracts'] }],
  ['train', 13, 3, 'launch', 'owner', 'hire'],
  ['trial', 16, 1, 'launch', 'owner', 'train'],
  ['opening', 18, 0, 'launch', 'owner', 'trial'],
];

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

  const { calendar } = plan;
  const today = workCount(calendar, nextOpening(calendar, wallAt(calendar.zone, context.now()) - calendar.dayMinutes));
  for (const [key, day, days, phase, resource, parent, { items = [], ticked = 0, ...more } = {}] of ROWS) {
    const patch: TaskPatch = {
      name: messages.tasks[key],
      notes: notes[key],
      start: (days ? startAtCount : endAtCount)(calendar, today + day * calendar.dayMinutes),
      duration: { value: days, unit: 'day' },
      milestone: days === 0,
      phaseId: idOf(phase),
      resourceIds: [idOf(resource)],
      parentId: parent && idOf(parent),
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
