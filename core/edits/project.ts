import { nextResourceColour } from '../model/colours';
import { refuse } from '../model/problems';
import { NO_FACTS } from '../model/records';
import { calendarProblems, fieldProblems } from '../model/rules';
import type { Plan, Task } from '../plan/plan';
import { createCalendar, isAtClose, type Calendar, type CalendarSettings } from '../time/calendar';
import { isWithinYears, spanOf } from '../time/schedule';
import { minuteOfDay, type Wall } from '../time/wall';
import { Draft, type EditContext, type Outcome } from './draft';
import { listProblems, writeList, type ListEdit } from './lists';

export interface PhaseItem {
  readonly id: string;
  readonly name: string;
}

export interface ResourceItem extends PhaseItem {
  readonly colour: string;
}

/** What the user changed in a project's settings. */
export interface SettingsPatch extends Partial<CalendarSettings> {
  name?: string;
  phases?: ListEdit<PhaseItem>;
  resources?: ListEdit<ResourceItem>;
  /** Working tasks that start at the opening, and milestones at the close, go to the new ones. */
  followHours?: boolean;
}

export const OFFICE_WEEK = { workDays: [1, 2, 3, 4, 5], workStart: '09:00', workEnd: '17:00' };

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
  draft.create('project', id, { name, ...calendar, createdAt: new Date(context.now()).toISOString() });
  return draft.doneWith({ id });
}

/** The same edge of the day under new hours, for a working task that stands at one. */
function startAtNewEdge(task: Task, former: Calendar, calendar: Calendar): Wall {
  if (task.durationMode !== 'working') return task.start;
  if (task.milestone && isAtClose(former, task.start)) return task.start + calendar.closes - former.closes;
  return minuteOfDay(task.start) === former.opens ? task.start + calendar.opens - former.opens : task.start;
}

/** A new calendar is one change: every task's dates are derived from it. */
export function saveSettings(plan: Plan, patch: SettingsPatch): Outcome<{ tasksMoved: number; tasksAtEdges: number }> {
  const name = patch.name?.trim();
  const settings = calendarWith(plan.project, patch);
  const problems = [
    ...fieldProblems('project', { name }),
    ...calendarProblems(settings),
    ...listProblems('phases', patch.phases?.to ?? []),
    ...listProblems('resources', patch.resources?.to ?? []),
  ];
  if (problems.length) return { ok: false, problems };

  const draft = new Draft(plan.facts);
  draft.update('project', plan.project.id, settings);
  let tasksMoved = 0;
  let tasksAtEdges = 0;
  if (draft.touches('project', plan.project.id)) {
    const calendar = createCalendar(settings);
    for (const task of plan.tasks) {
      const start = startAtNewEdge(task, plan.calendar, calendar);
      const follows = patch.followHours && start !== task.start;
      const span = spanOf(calendar, follows ? { ...task.record, start } : task.record);
      if (follows) draft.update('tasks', task.id, { start: span.start });
      if (start !== task.start) tasksAtEdges++;
      if (!isWithinYears(span) && isWithinYears(task)) return refuse('workEnd', 'outsideYears');
      if (span.start !== task.start || span.end !== task.end) tasksMoved++;
    }
  }
  draft.update('project', plan.project.id, { name });
  if (patch.phases) writeList(plan.facts, draft, 'phases', patch.phases);
  if (patch.resources) writeList(plan.facts, draft, 'resources', patch.resources);
  return draft.doneWith({ tasksMoved, tasksAtEdges });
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
