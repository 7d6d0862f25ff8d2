import type { Status } from '../model/records';

export interface Progress {
  status: Status;
  percent: number;
}

type Tick = { readonly done: boolean };

export const allDone = (todos: readonly Tick[]): boolean => todos.length > 0 && todos.every((todo) => todo.done);

/** Rounds a share to a percent. 100 is kept for work that is really finished. */
export const sharePercent = (part: number, whole: number): number =>
  whole === 0 ? 0 : Math.min(Math.round((100 * part) / whole), part < whole ? 99 : 100);

/** The progress that is shown: the stored one, unless the task has to-dos. */
export function shownProgress(stored: Progress, todos: readonly Tick[]): Progress {
  if (todos.length === 0) return stored;
  const percent = sharePercent(todos.filter((todo) => todo.done).length, todos.length);
  return { percent, status: percent === 100 ? 'complete' : stored.status };
}
