import { nextResourceColour } from '../model/colours';
import { defaultsOf } from '../model/defaults';
import { LIMITS } from '../model/limits';
import type { Problem } from '../model/problems';
import { NO_FACTS } from '../model/records';
import { calendarProblems, fieldProblems } from '../model/rules';
import { ownStart } from '../plan/dependencies';
import { placementAt } from '../plan/gap';
import type { Plan, Task } from '../plan/plan';
import { sameSpan } from '../plan/position';
import { foldText } from '../queries/search';
import { createCalendar, type Calendar, type CalendarSettings } from '../time/calendar';
import type { SpecialRange } from '../time/special-days';
import { minuteOfDay, type Wall } from '../time/wall';
import { Draft, type EditContext, type Outcome } from './draft';
import { listProblems, writeList, type ListEdit } from './lists';
import { PlanEdit, type Effect } from './plan-edit';

export interface PhaseItem {
  readonly id: string;
  readonly name: string;
}

export interface ResourceItem extends PhaseItem {
  readonly colour: string;
}

export interface SpecialDayItem extends SpecialRange {
  readonly id: string;
}

/** What the user changed in a project's settings. */
export interface SettingsPatch extends Partial<CalendarSettings> {
  name?: string;
  phases?: ListEdit<PhaseItem>;
  resources?: ListEdit<ResourceItem>;
  specialDays?: ListEdit<SpecialDayItem>;
}

const { workDays, workStart, workEnd } = defaultsOf('project');
export const OFFICE_WEEK = { workDays: workDays!, workStart: workStart!, workEnd: workEnd! };

function calendarWith(base: CalendarSettings, patch: Partial<CalendarSettings>): CalendarSettings {
  return {
    timeZone: patch.timeZone ?? base.timeZone,
    workDays: patch.workDays ? [...new Set(patch.workDays)].sort() : base.workDays,
    workStart: patch.workStart ?? base.workStart,
    workEnd: patch.workEnd ?? base.workEnd,
  };
}

export function createProject(
  settings: Partial<CalendarSettings> & { name: string; timeZone: string },
  context: EditContext,
): Outcome<{ id: string }> {
  const name = settings.name.trim();
  const calendar = calendarWith({ ...OFFICE_WEEK, timeZone: settings.timeZone }, settings);
  const problems = [...fieldProblems('project', { name }), ...calendarProblems(calendar)];
  if (problems.length) return { ok: false, problems };
  const draft = new Draft(NO_FACTS);
  const id = context.newId();
  draft.create('project', id, { name, ...calendar, createdAt: new Date(context.now()).toISOString(), erased: false });
  return draft.doneWith({ id });
}

/**
 * Takes each open working task whose own start is at the opening to the new one, and each such milestone at the
 * close to the new close. Otherwise every task of one day would spill into the next.
 */
export function followHours(edit: PlanEdit, plan: Plan, hours: Calendar, tasks = plan.tasks): void {
  const former = plan.calendar;
  if (former.opens === hours.opens && former.closes === hours.closes) return;
  const followed = ({ milestone }: Task, start: Wall): Wall | undefined => {
    if (milestone && minuteOfDay(start - 1) + 1 === former.closes) return start + hours.closes - former.closes;
    return minuteOfDay(start) === former.opens ? start + hours.opens - former.opens : undefined;
  };
  for (const task of tasks) {
    if (task.parentId !== null || task.durationMode !== 'working' || task.status === 'complete') continue;
    const shown = ownStart(plan, task);
    const stored = task.record.parentId === null ? task.record.start : shown;
    // A start on a day off stays on its day, so that the task comes back if that is worked again.
    const start = followed(task, stored) ?? followed(task, shown) ?? stored;
    if (start !== stored) edit.update('tasks', task.id, placementAt(start), true);
  }
}

/** Refuses a new or changed name that another item has. Twins that a merge or a file has made are left alone. */
function takenNames(field: string, stored: readonly PhaseItem[], edit?: ListEdit<PhaseItem>): Problem[] {
  if (!edit) return [];
  const opening = new Map(edit.from.map(({ id, name }) => [id, foldText(name)]));
  const isRenamed = ({ id, name }: PhaseItem) => opening.get(id) !== foldText(name);
  const others = [...stored.filter(({ id }) => !opening.has(id)), ...edit.to.filter((item) => !isRenamed(item))];
  const taken = new Set(others.map(({ name }) => foldText(name)));
  return edit.to.filter(isRenamed).flatMap(({ id, name }): Problem[] => {
    const isTaken = taken.has(foldText(name));
    taken.add(foldText(name));
    return isTaken && name.trim() ? [{ field, code: 'nameTaken', item: id }] : [];
  });
}

export type SettingsOutcome = Outcome<Effect & { tasksMoved: number }>;

/** A new calendar or a holiday is one change: every task's dates are derived from it. */
export function saveSettings(plan: Plan, patch: SettingsPatch): SettingsOutcome {
  const name = patch.name?.trim();
  const settings = calendarWith(plan.project, patch);
  const { phases, resources, specialDays } = patch;
  const problems = [
    ...fieldProblems('project', { name }),
    ...calendarProblems(settings),
    ...listProblems('phases', phases?.to ?? []),
    ...listProblems('resources', resources?.to ?? []),
    ...takenNames('phases', plan.phases, phases),
    ...takenNames('resources', plan.resources, resources),
    ...listProblems('specialDays', specialDays?.to ?? []),
  ];
  const added = specialDays ? specialDays.to.length - specialDays.from.length : 0;
  if (added > 0 && plan.specialDays.length + added > LIMITS.specialDays) {
    problems.push({ field: 'specialDays', code: 'tooManySpecialDays', limit: LIMITS.specialDays });
  }
  if (problems.length) return { ok: false, problems };

  const edit = new PlanEdit(plan);
  edit.update('project', plan.project.id, { ...settings, workDays: patch.workDays && settings.workDays, name });
  followHours(edit, plan, createCalendar(settings));
  if (phases) writeList(plan.facts, edit, 'phases', phases);
  if (resources) writeList(plan.facts, edit, 'resources', resources);
  if (specialDays) writeList(plan.facts, edit, 'specialDays', specialDays);
  const outcome = edit.finish(specialDays ? 'specialDays' : 'workEnd');
  if (!outcome.ok) return outcome;
  return { ...outcome, tasksMoved: plan.tasks.filter((task) => !sameSpan(task, outcome.spanOf(task.id)!)).length };
}

export function addPhase(plan: Plan, id: string, name: string): Outcome {
  return saveSettings(plan, { phases: { from: plan.phases, to: [...plan.phases, { id, name }] } });
}

export function addResource(plan: Plan, id: string, name: string): Outcome {
  const resource = { id, name, colour: nextResourceColour(plan.resources) };
  return saveSettings(plan, { resources: { from: [], to: [resource] } });
}

export function deleteProject(plan: Plan): Outcome {
  const draft = new Draft(plan.facts);
  draft.update('project', plan.project.id, { deleted: true });
  return draft.done();
}
