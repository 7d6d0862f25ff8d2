import { planAfter } from '../edits/preview';
import { importFile } from '../files/import';
import { testContext, visible } from './plans';

/** A file's bytes from text or from what it should hold. */
export const bytesOf = (content) =>
  content instanceof Uint8Array
    ? content
    : new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));

/** Imports to the end on a device in Berlin, and adds the plan that results. */
export function imported(content, fileName = 'Old plan.json') {
  const steps = importFile(bytesOf(content), { fileName, timeZone: 'Europe/Berlin' }, testContext());
  for (;;) {
    const { done, value } = steps.next();
    if (done) return { ...value, plan: planAfter(undefined, value.changes) };
  }
}

/** What a user can see of a plan, with each id replaced by its record's position. */
export function withoutIds(plan) {
  const { project, specialDays, phases, resources, tasks } = visible(plan);
  const at = (list, id) => list.findIndex((record) => record.id === id);
  const sorted = (list) => list.sort((a, b) => (textOf(a) < textOf(b) ? -1 : 1));
  const textOf = (record) => JSON.stringify(record, Object.keys(record).sort());
  const bare = ({ id: _id, taskId: _taskId, order: _order, ...rest }) => rest;
  return {
    project: bare(project),
    specialDays: sorted(specialDays.map(bare)),
    phases: phases.map(bare),
    resources: resources.map(bare),
    tasks: tasks.map((task) => ({
      ...bare(task),
      parentId: at(tasks, task.parentId),
      phaseId: at(phases, task.phaseId),
      resourceIds: task.resourceIds.map((id) => at(resources, id)),
      todos: task.todos.map(bare),
      waits: sorted(task.waits.map(({ toId: _toId, ...wait }) => ({ ...bare(wait), fromId: at(tasks, wait.fromId) }))),
    })),
  };
}
