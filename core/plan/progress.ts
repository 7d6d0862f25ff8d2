import { isLater } from '../merge/stamps';
import type { Stamps, Status } from '../model/records';

export interface Progress {
  status: Status;
  percent: number;
}

type Tick = { readonly done: boolean };

export const allDone = (todos: readonly Tick[]): boolean => todos.length > 0 && todos.every((todo) => todo.done);

/** Rounds a share to a percent. 100 is kept for work that is really finished. */
export const sharePercent = (part: number, whole: number): number =>
  whole === 0 ? 0 : Math.min(Math.round((100 * part) / whole), part < whole ? 99 : 100);

/** The progress in which one of the two values is kept, and the other fits it. */
export function ledBy(lead: keyof Progress, { status, percent }: Progress): Progress {
  if (lead === 'status') {
    return { status, percent: status === 'complete' ? 100 : status === 'notStarted' ? 0 : Math.min(percent, 99) };
  }
  if (percent === 100) return { status: 'complete', percent };
  if (percent === 0) return { status: status === 'complete' ? 'notStarted' : status, percent };
  return { status: status === 'onHold' ? status : 'inProgress', percent };
}

/** A task's own progress, to-dos aside. The value that was written later leads; two written together stand as they are. */
export function ownProgress(record: Progress & { readonly stamps: Stamps }): Progress {
  const { stamps } = record;
  if (stamps.status === stamps.percent) return record;
  const { status = stamps.created, percent = stamps.created } = stamps;
  return isLater(status, percent)
    ? ledBy('status', record)
    : isLater(percent, status)
      ? ledBy('percent', record)
      : record;
}

/** The progress that is shown: the task's own, unless it has to-dos. */
export function shownProgress(own: Progress, todos: readonly Tick[]): Progress {
  if (todos.length === 0) return own;
  const percent = sharePercent(todos.filter((todo) => todo.done).length, todos.length);
  return { percent, status: percent === 100 ? 'complete' : own.status };
}
