import { manualProgress, progressFields, resolveProgress, type ProgressPatch } from '../edits/progress';
import type { FactsWriter } from '../merge/facts';
import { findTask, type Plan, type Task, type Todo } from '../plan/plan';
import { ownProgress, type Progress } from '../plan/progress';
import type { ReceivedChange } from './wire';

/** The progress in a public push. It is written last, since it depends on the to-dos that the push leaves a task. */
export class PublicProgress {
  private readonly sent: { change: ReceivedChange; patch: Partial<Progress> }[] = [];
  /** By task: the last change to one of its to-dos. */
  private readonly todoChanges = new Map<string, ReceivedChange>();
  /** New tasks that say themselves how far they are, whatever their to-dos. */
  private readonly createdWithStatus = new Set<string>();

  constructor(
    private readonly before: Plan | undefined,
    private readonly writer: FactsWriter,
  ) {}

  noteTask(change: ReceivedChange, patch: Partial<Progress>, isNew: boolean): void {
    if (isNew && change.payload.status !== undefined) this.createdWithStatus.add(change.recordId);
    if (!isNew && (patch.status ?? patch.percent) !== undefined) this.sent.push({ change, patch });
  }

  noteTodo(change: ReceivedChange, was: Todo | undefined): void {
    const todo = this.writer.get('todos', change.recordId)!;
    if (todo !== was) for (const { taskId } of was ? [was, todo] : [todo]) this.todoChanges.set(taskId, change);
  }

  /** `merged` has the rest of the push. */
  write(merged: Plan): void {
    this.todoChanges.forEach((change, id) => {
      const task = findTask(merged, id);
      if (!task || this.createdWithStatus.has(id)) return;
      const was: Task = this.formerTask(id) ?? { ...task, ...ownProgress(task.record), todos: [] };
      this.set(id, change, resolveProgress(was, { todos: { from: was.todos, to: task.todos } }), {});
    });
    for (const { change, patch } of this.sent) {
      const id = change.recordId;
      const asked = this.meant(id, patch, Boolean(findTask(merged, id)?.todos.length));
      this.set(id, change, manualProgress(ownProgress(this.writer.get('tasks', id)!), asked), asked);
    }
  }

  private formerTask(id: string): Task | undefined {
    return this.before && findTask(this.before, id);
  }

  /** A record that is sent back whole holds both values, of which the one that was changed leads. */
  private meant(id: string, { status, percent }: Partial<Progress>, hasTodos: boolean): ProgressPatch {
    const shown = this.formerTask(id);
    const keepsStatus = status === shown?.status;
    if (hasTodos) return keepsStatus ? {} : { status };
    return percent === shown?.percent && status !== undefined && !keepsStatus ? { status } : { status, percent };
  }

  /** What was `asked` for is written even if it is stored already, so that an earlier edit cannot overrule it. */
  private set(recordId: string, { id, updatedAt }: ReceivedChange, wanted: Progress, asked: ProgressPatch): void {
    const record = this.writer.get('tasks', recordId)!;
    const fields = progressFields(record, wanted, asked.percent === undefined ? 'status' : 'percent');
    if (asked.status !== undefined) fields.status = wanted.status;
    if (asked.percent !== undefined) fields.percent = wanted.percent;
    this.writer.apply({ id, table: 'tasks', recordId, fields, updatedAt });
  }
}
