import { taskColour } from '../model/colours';
import { offsetFromParent } from '../plan/family';
import type { Phase, Plan, Project, Resource, Task, Todo } from '../plan/plan';
import { instantIso } from '../time/iso';
import { instantsOf } from '../time/schedule';

/** Records as other programs see them, in files and over HTTP: derived fields filled in, dates as ISO text. */

/** Ms since 1970, as ISO text in UTC. */
export const timestamp = (ms: number): string => new Date(ms).toISOString();

/** What only the server knows of a project. */
export interface Ownership {
  ownerId: string;
  version: number;
}

export function publicProject(project: Project, { ownerId, version }: Ownership) {
  const { id, name, timeZone, workDays, workStart, workEnd, createdAt, deleted } = project;
  const updatedAt = timestamp(project.updatedAt);
  return { id, ownerId, name, timeZone, workDays, workStart, workEnd, createdAt, updatedAt, version, deleted };
}

function publicPhase(projectId: string, { id, name, order, updatedAt }: Phase) {
  return { id, projectId, name, order, updatedAt: timestamp(updatedAt) };
}

function publicResource(projectId: string, { id, name, colour, updatedAt }: Resource) {
  return { id, projectId, name, colour, updatedAt: timestamp(updatedAt) };
}

export function publicTodo({ id, taskId, text, done, order, updatedAt }: Todo) {
  return { id, taskId, text, done, order, updatedAt: timestamp(updatedAt) };
}

function publicTask(plan: Plan, task: Task) {
  const { start, end } = instantsOf(plan.calendar, task);
  return {
    id: task.id,
    projectId: plan.project.id,
    name: task.name,
    notes: task.notes,
    start: instantIso(plan.calendar.zone, start),
    end: instantIso(plan.calendar.zone, end),
    durationValue: task.durationValue,
    durationUnit: task.durationUnit,
    durationMode: task.durationMode,
    status: task.status,
    colour: taskColour(task),
    colourFollowsStatus: task.colour === null,
    flagged: task.flagged,
    milestone: task.milestone,
    percent: task.percent,
    percentSource: task.percentSource,
    phaseId: task.phaseId,
    resourceIds: task.resourceIds,
    parentId: task.parentId,
    offsetFromParent: offsetFromParent(plan, task),
    order: task.order,
    updatedAt: timestamp(task.record.updatedAt),
  };
}

/** The live records of a plan. */
export function publicPlan(plan: Plan, ownership: Ownership) {
  const { id } = plan.project;
  return {
    project: publicProject(plan.project, ownership),
    phases: plan.phases.map((phase) => publicPhase(id, phase)),
    resources: plan.resources.map((resource) => publicResource(id, resource)),
    tasks: plan.tasks.map((task) => publicTask(plan, task)),
    todos: plan.tasks.flatMap((task) => task.todos.map(publicTodo)),
  };
}
