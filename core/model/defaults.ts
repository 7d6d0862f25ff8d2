import type { TaskFields } from './records';

/** What a new task holds until someone says otherwise. */
export const TASK_DEFAULTS: Omit<TaskFields, 'name' | 'start'> = {
  notes: '',
  durationValue: 1,
  durationUnit: 'day',
  durationMode: 'working',
  milestone: false,
  status: 'notStarted',
  percent: 0,
  colour: null,
  flagged: false,
  phaseId: null,
  resourceIds: [],
  parentId: null,
  order: 0,
  deleted: false,
};
