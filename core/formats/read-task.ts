import { manualProgress } from '../edits/progress';
import { AFTER_MILESTONE } from '../edits/timing';
import { STATUS_COLOURS } from '../model/colours';
import { TASK_DEFAULTS } from '../model/defaults';
import type { Values } from '../model/groups';
import { refuse, type Refusal } from '../model/problems';
import type { TaskFields } from '../model/records';
import type { Calendar } from '../time/calendar';
import type { Wall } from '../time/wall';
import { readFields } from './read-fields';
import { readWall } from './values';

/** A public task, or part of one, as it was sent. */
export interface SentTask {
  ok: true;
  fields: Partial<TaskFields>;
  /** Only where it gives the duration: sent without one, for a task that is no milestone. */
  end?: Wall;
}

/** These are null for a task without a parent, and may be sent back so. */
const GAP_FIELDS = ['follows', 'gapValue', 'gapUnit', 'gapMode'] as const;

/** Reads a task in the public form. `current` is the task that it changes; a new one gets the progress that fits. */
export function readPublicTask(payload: Values, calendar: Calendar, current?: TaskFields): SentTask | Refusal {
  const cleaned: Record<string, unknown> = { ...payload };
  for (const name of GAP_FIELDS) if (cleaned[name] === null) delete cleaned[name];
  if (cleaned.notes === null) cleaned.notes = '';
  // A program that sets a colour of its own may well send the mark back as it found it.
  const isStatusColour = !('colour' in payload) || Object.values<unknown>(STATUS_COLOURS).includes(payload.colour);
  if (payload.colourFollowsStatus === true && isStatusColour) cleaned.colour = null;
  const reading = readFields('tasks', cleaned, 'public', calendar);
  if (!reading.ok) return reading;

  const { fields } = reading;
  if (!current && (fields.status === undefined) !== (fields.percent === undefined)) {
    Object.assign(fields, manualProgress(TASK_DEFAULTS, fields));
  }
  if (fields.durationValue !== undefined) return reading;
  if (current?.milestone && fields.milestone === false) Object.assign(fields, AFTER_MILESTONE);
  if (payload.end === undefined || payload.end === null || (fields.milestone ?? current?.milestone)) return reading;
  const end = readWall(calendar, payload.end, 'end');
  return end === undefined ? refuse('end', 'invalid') : { ...reading, end };
}
