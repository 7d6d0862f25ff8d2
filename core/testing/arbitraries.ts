import fc from 'fast-check';
import { addTasks, duplicateTask } from '../edits/add-tasks';
import { deleteAndCloseUp, deleteTasks } from '../edits/delete-tasks';
import { linkTasks } from '../edits/links';
import { moveTask } from '../edits/move-task';
import { saveSettings } from '../edits/project';
import { saveTask } from '../edits/save-task';
import { addWait, waitItems } from '../edits/waits';
import { EDGES, LINK_KINDS, STATUSES } from '../model/records';
import { DURATION_MODES, DURATION_UNITS } from '../time/duration';
import { clockText, dayOf } from '../time/wall';
import { dayIso } from '../time/iso';
import { at, planWith, specialDay } from './plans';

const optional = (fields) => fc.record(fields, { requiredKeys: [] });

export const anyCalendar = fc
  .record({
    timeZone: fc.constantFrom('Europe/Berlin', 'UTC', 'America/Santiago', 'Asia/Kolkata', 'Australia/Lord_Howe'),
    workDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    hours: fc.uniqueArray(fc.integer({ min: 0, max: 96 }), { minLength: 2, maxLength: 2 }),
  })
  .map(({ hours, ...rest }) => ({
    ...rest,
    workStart: clockText(Math.min(...hours) * 15),
    workEnd: clockText(Math.max(...hours) * 15),
  }));

/** Quarter hours of spring 2027, which holds clock changes in both hemispheres. */
export const anyWall = fc.integer({ min: 0, max: 60 * 96 }).map((quarters) => at('2027-03-01') + quarters * 15);

export const anyDuration = fc.record({
  value: fc.integer({ min: 0, max: 40 }).map((quarters) => quarters / 4),
  unit: fc.constantFrom(...DURATION_UNITS),
});

/** A gap or a lag, forward or back. */
export const anyDistance = fc.record({
  value: fc.oneof(
    fc.constant(0),
    fc.integer({ min: -12, max: 20 }).map((quarters) => quarters / 4),
  ),
  unit: fc.constantFrom('hour', 'day'),
  mode: fc.constantFrom('working', 'working', 'elapsed'),
});

export const anySpecialDay = fc.tuple(anyWall, fc.nat(6), fc.boolean(), fc.nat()).map(([wall, length, working, n]) => ({
  id: `day-${n}-${wall}`,
  from: dayIso(dayOf(wall)),
  to: dayIso(dayOf(wall) + length),
  working,
}));

const anyWait = fc.record({ source: fc.nat(), kind: fc.constantFrom('FS', ...LINK_KINDS), lag: anyDistance });

const taskValues = {
  start: anyWall,
  duration: anyDuration,
  durationMode: fc.constantFrom(...DURATION_MODES),
  milestone: fc.constantFrom(false, false, false, true),
  status: fc.constantFrom(...STATUSES),
  percent: fc.integer({ min: 0, max: 100 }),
  flagged: fc.boolean(),
  notes: fc.string({ unit: 'grapheme', maxLength: 12 }),
  colour: fc.constantFrom(null, '#e54666'),
  phaseId: fc.constantFrom(null, 'Design', 'Build'),
  resourceIds: fc.subarray(['Ana', 'Ben']),
};

/** Plans of 1 to 12 linked tasks with ids t0, t1, …, and some special days; `fixed` overrides values of every task. */
export function anyPlan({ calendar = anyCalendar, ...fixed } = {}) {
  const anyTask = optional({
    ...taskValues,
    parent: fc.nat(),
    waitsFor: fc.array(anyWait, { maxLength: 2 }),
    todos: fc.array(fc.record({ text: fc.constant('Item'), done: fc.boolean() }), { maxLength: 3 }),
  });
  const anySpecialDays = fc.uniqueArray(anySpecialDay, { maxLength: 3, selector: ({ id }) => id });
  const waitFor = ({ source, kind, lag }, n) => ({
    fromId: `t${source % n}`,
    kind,
    lagValue: lag.value,
    lagUnit: lag.unit,
    lagMode: lag.mode,
  });
  return fc
    .tuple(calendar, anySpecialDays, fc.array(anyTask, { minLength: 1, maxLength: 12 }))
    .map(([settings, specialDays, tasks]) =>
      planWith(
        tasks.map(({ parent, waitsFor = [], ...values }, n) => ({
          ...values,
          name: `t${n}`,
          parentId: n > 0 && parent !== undefined ? `t${parent % n}` : null,
          waits: n > 0 ? waitsFor.map((wait) => waitFor(wait, n)) : [],
          ...fixed,
        })),
        { specialDays, ...settings, phases: ['Design', 'Build'], resources: ['Ana', 'Ben'] },
      ),
    );
}

const pick = (plan, n) => plan.tasks[n % plan.tasks.length] ?? { id: 'gone', todos: [] };

function changeTodos(todos, kind, n, context) {
  if (kind === 'add') return [...todos, { id: context.newId(), text: 'New', done: false }];
  if (kind === 'reverse') return [...todos].reverse();
  if (kind === 'remove') return todos.filter((_, index) => index !== n % todos.length);
  return todos.map((todo, index) => (index === n % todos.length ? { ...todo, done: !todo.done } : todo));
}

/** Any user action, as a function from a plan and an edit context to an outcome, which may be a refusal. */
export const anyEdit = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(fc.nat(), optional({ ...taskValues, end: anyWall, leaveCompleted: fc.boolean() })).map(
      ([n, patch]) =>
        (plan) =>
          saveTask(plan, pick(plan, n).id, patch),
    ),
  },
  fc
    .tuple(fc.nat(), fc.constantFrom('add', 'tick', 'remove', 'reverse'), fc.nat())
    .map(([n, kind, m]) => (plan, context) => {
      const { id, todos } = pick(plan, n);
      return saveTask(plan, id, { todos: { from: todos, to: changeTodos(todos, kind, m, context) } });
    }),
  fc.tuple(fc.option(fc.nat()), fc.nat()).map(
    ([parent, child]) =>
      (plan) =>
        linkTasks(plan, parent === null ? null : pick(plan, parent).id, [pick(plan, child).id]),
  ),
  fc.tuple(fc.nat(), optional({ follows: fc.constantFrom(...EDGES), gap: anyDistance })).map(
    ([n, patch]) =>
      (plan) =>
        saveTask(plan, pick(plan, n).id, patch),
  ),
  fc.tuple(fc.nat(), fc.nat()).map(
    ([n, m]) =>
      (plan, context) =>
        addWait(plan, context.newId(), pick(plan, n).id, pick(plan, m).id),
  ),
  fc.nat().map((n) => (plan) => {
    const from = waitItems(plan, pick(plan, n).id);
    return saveTask(plan, pick(plan, n).id, { waits: { from, to: from.slice(1) } });
  }),
  fc.option(anySpecialDay).map((added) => (plan, context) => {
    const from = plan.specialDays;
    const to = added ? [...from, specialDay({ ...added, id: context.newId() })] : from.slice(1);
    return saveSettings(plan, { specialDays: { from, to } });
  }),
  fc.nat().map((n) => (plan, context) => deleteAndCloseUp(plan, [pick(plan, n).id], context)),
  fc.tuple(fc.nat(), fc.constantFrom('delete', 'unlink')).map(
    ([n, children]) =>
      (plan) =>
        deleteTasks(plan, [pick(plan, n).id], children),
  ),
  fc.tuple(fc.nat(), fc.constantFrom('before', 'after'), fc.nat()).map(
    ([n, side, m]) =>
      (plan) =>
        moveTask(plan, pick(plan, n).id, side, pick(plan, m).id),
  ),
  optional(taskValues).map((patch) => (plan, context) => addTasks(plan, [{ ...patch, name: 'Added' }], context)),
  fc.nat().map((n) => (plan, context) => duplicateTask(plan, pick(plan, n).id, context)),
  anyCalendar.map((calendar) => (plan) => saveSettings(plan, calendar)),
  fc
    .constantFrom('phases', 'resources')
    .map((table) => (plan) => saveSettings(plan, { [table]: { from: plan[table], to: plan[table].slice(1) } })),
);
