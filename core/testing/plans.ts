import { addTasks } from '../edits/add-tasks';
import { writeParent } from '../edits/links';
import { PlanEdit } from '../edits/plan-edit';
import { planAfter } from '../edits/preview';
import { createProject, saveSettings } from '../edits/project';
import { saveTask } from '../edits/save-task';
import { newWait, writeWaits } from '../edits/waits';
import { gapOf, waitsOf } from '../plan/dependencies';
import { findTask } from '../plan/plan';
import { readIso, wallIso } from '../time/iso';
import { dayOf } from '../time/wall';

export const at = (text) => readIso(text).wall;
export const show = (wall) => wallIso(wall).replace('T', ' ');
export const days = (value) => ({ value, unit: 'day' });
export const hours = (value) => ({ value, unit: 'hour' });

/** The clock stands at Monday 1 March 2027, 01:00 in Berlin. */
export function testContext(...ids) {
  let count = 0;
  return { newId: () => ids.shift() ?? `new-${++count}`, now: () => Date.UTC(2027, 2, 1) };
}

/** The plan after an edit that must succeed. */
export function after(plan, outcome) {
  if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.problems)}`);
  return planAfter(plan, outcome.changes);
}

/** A special day for `saveSettings`, from dates as text. It is off unless `working` says otherwise. */
export const specialDay = ({ name = 'Holiday', from, to = from, working = false, id = `day-${from}` }) => ({
  id,
  name,
  from: dayOf(at(from)),
  to: dayOf(at(to)),
  working,
});

export const edited = (plan, id, patch) => after(plan, saveTask(plan, id, patch));

/**
 * A plan in Berlin, Mon–Fri 09:00–17:00, unless the settings say otherwise. Each task is a task patch with these
 * shortcuts: `id` defaults to the name, `start` and `end` are text, `todos` is a list of texts or of `{text, done}`.
 * A `parentId` alone moves nothing, while a `gap` places the task. `waits` lists ids, or `{fromId, kind, lagValue, …}`.
 * `phases` and `resources` are lists of names, which are also their ids; `specialDays` are as `specialDay` takes them.
 */
export function planWith(
  tasks = [],
  { id = 'project', phases = [], resources = [], specialDays = [], ...settings } = {},
) {
  let plan = after(undefined, createProject({ name: 'Test', timeZone: 'Europe/Berlin', ...settings }, testContext(id)));
  const list = (names, extra) => ({ from: [], to: names.map((name) => ({ id: name, name, ...extra })) });
  plan = after(plan, saveSettings(plan, { phases: list(phases), resources: list(resources, { colour: '#6e56cf' }) }));
  plan = after(plan, saveSettings(plan, { specialDays: { from: [], to: specialDays.map(specialDay) } }));
  const idOf = (task) => task.id ?? task.name;
  const patches = tasks.map((task) => {
    const {
      id: _id,
      parentId: _parentId,
      follows: _follows,
      gap: _gap,
      waits: _waits,
      start,
      end,
      todos,
      ...rest
    } = task;
    const item = (todo, n) => ({ id: `${idOf(task)}-${n}`, done: false, ...(todo.text ? todo : { text: todo }) });
    return {
      ...rest,
      start: typeof start === 'string' ? at(start) : start,
      end: typeof end === 'string' ? at(end) : end,
      todos: todos && { from: [], to: todos.map(item) },
    };
  });
  plan = after(plan, addTasks(plan, patches, testContext(...tasks.map(idOf))));
  const edit = new PlanEdit(plan);
  for (const { parentId, follows, gap, waits = [], ...rest } of tasks) {
    const shown = findTask(plan, idOf(rest));
    const item = (wait, n) => ({
      ...newWait(`${shown.id}-wait-${n}`, wait, shown.durationMode),
      ...(wait.fromId && wait),
    });
    const refusal = writeParent(edit, shown, { parentId, follows, gap });
    const problems = waits.length ? writeWaits(edit, shown, { from: [], to: waits.map(item) }) : [];
    if (refusal || problems.length) after(plan, refusal ?? { problems });
  }
  return after(plan, edit.finish('parentId'));
}

export const task = (plan, id) => findTask(plan, id);
export const datesOf = (plan, id) => [show(task(plan, id).start), show(task(plan, id).end)];

/** What a user can see of a plan, without stamps. */
export function visible(plan) {
  const bare = ({ stamps: _stamps, updatedAt: _updatedAt, record: _record, ...rest }) => rest;
  return {
    project: bare(plan.project),
    specialDays: plan.specialDays.map(bare),
    phases: plan.phases.map(bare),
    resources: plan.resources.map(bare),
    tasks: plan.tasks.map((shown) => ({
      ...bare(shown),
      todos: shown.todos.map(bare),
      gap: gapOf(plan, shown),
      waits: waitsOf(plan, shown.id).map(({ link }) => bare(link)),
    })),
  };
}
