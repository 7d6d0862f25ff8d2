import type { Task } from '../plan/plan';
import { detailsOf, linesOf, type Details } from './parts';

/** Beyond this, laying a report out takes more memory than a phone gives an app. */
export const MOST_PAGES = 500;
/** With more pages than this, a report takes a noticeable time to lay out. */
export const LENGTHY_FROM = 20;

const LINES_PER_PAGE = 50;
const LINES_PER_ROW = 2;
const TEXT = { width: 640, font: 11 };

function linesOfTask(task: Task, details: Details): number {
  const { notes, todos } = detailsOf(task, details);
  return LINES_PER_ROW + todos.length + (notes ? linesOf(notes, TEXT.width, TEXT.font) : 0);
}

/** A rough count, which needs no layout. */
export const estimatePages = (tasks: readonly Task[], details: Details): number =>
  Math.ceil(tasks.reduce((sum, task) => sum + linesOfTask(task, details), 0) / LINES_PER_PAGE);

/** The first tasks, as many as fill about so many pages. */
export function tasksForPages(tasks: readonly Task[], details: Details, pages: number): readonly Task[] {
  let lines = 0;
  const last = tasks.findIndex((task) => (lines += linesOfTask(task, details)) >= pages * LINES_PER_PAGE);
  return last < 0 ? tasks : tasks.slice(0, last + 1);
}
