import { parentPosition, startAfterWaits } from '../plan/dependencies';
import { edgeFor, measureGap, placementAt } from '../plan/gap';
import type { Wait } from '../plan/outline';
import type { Plan, Task, TaskRecord } from '../plan/plan';
import { fixedAt, isFixed, locate, type Placement, type Position } from '../plan/position';
import { durationBetween, type DurationUnit } from '../time/duration';
import { snapStart, storableStart } from '../time/schedule';
import type { Wall } from '../time/wall';
import { existingWall } from '../time/zone';
import type { Draft } from './draft';

/** One task while an edit places it. `positions` must be final for all that it depends on. */
export class TaskInPlacing {
  private readonly task: Task;
  private readonly parent: Position | undefined;
  private readonly waits: readonly Wait[];
  private readonly isFixed: boolean;
  /** With what has been written so far. */
  private record: TaskRecord;
  /** Where its links put it, until the next write. */
  private linked?: Position;

  /** `was` is the task before the edit. */
  constructor(
    private readonly plan: Plan,
    private readonly positions: readonly Position[],
    index: number,
    private readonly was: Task | undefined,
    private readonly draft: Draft,
  ) {
    this.task = plan.tasks[index]!;
    this.record = this.task.record;
    this.parent = parentPosition(plan, index, positions);
    this.waits = plan.outline.waits[index]!;
    this.isFixed = isFixed(this.record, this.task.status);
  }

  position(): Position {
    return this.isFixed ? fixedAt(this.plan.calendar, this.record.actualStart!, this.record) : this.linkedPosition();
  }

  /** Gives a link the gap and the edge that it lacks, so that the task stands at its stored start. */
  measureLink(parent: Position): void {
    const { start, gapValue, follows } = this.record;
    if (gapValue === null) this.write(measureGap(this.plan.calendar, this.record, parent, start), true);
    else if (follows === null) this.write({ follows: edgeFor(start, parent) }, true);
  }

  /** Stores the start that a newly set gap gives. */
  followGap(): void {
    const start = storableStart(this.linkedPosition().start);
    this.write(this.isFixed ? { start, actualStart: start } : { start });
  }

  /** Keeps the task at a start. Nothing is written if it stands there anyway. */
  holdAt(wanted: Wall): void {
    if (this.isFixed) this.setActualStart(wanted);
    else this.placeIfDifferent(wanted, true);
  }

  /** Makes this the task's own start, even if a wait pushes it later. */
  setOwnStart(wanted: Wall): void {
    if (this.isFixed) return void this.moveTo(wanted);
    const start = this.snapped(wanted);
    if (start === this.ownStart()) this.placeIfDifferent(start, false);
    else this.write(this.placementFor(start));
  }

  /** Moves the task, but not before what it waits for. Gives the task that stopped it, if one did. */
  moveTo(wanted: Wall): Task | undefined {
    if (this.isFixed) {
      if (this.setActualStart(wanted)) this.write(this.placementFor(this.record.actualStart!));
      return undefined;
    }
    const { plan, task, waits, positions } = this;
    const start = this.snapped(wanted);
    const earliest = waits.length > 0 ? startAfterWaits(plan, task, waits, positions) : start;
    this.placeIfDifferent(Math.max(start, earliest), false);
    if (earliest <= start) return undefined;
    const stop = waits.find((wait) => startAfterWaits(plan, task, [wait], positions) === earliest)!;
    return plan.tasks[stop.source];
  }

  /** Gives the task the duration that reaches an end. False, with nothing written, if that lies before its start. */
  endAt(wanted: Wall, preferred: DurationUnit = this.record.durationUnit): boolean {
    const { calendar } = this.plan;
    const { start } = this.position();
    const end = existingWall(calendar.zone, wanted);
    if (end < start) return false;
    const { value, unit } = durationBetween(calendar, start, end, preferred, this.record.durationMode);
    if (value === this.record.durationValue && unit === this.record.durationUnit) return true;
    // Otherwise the end would move once the wait that pushes the task is over.
    if (!this.isFixed && this.ownStart() !== start) this.write(this.placementFor(start));
    this.write({ durationValue: value, durationUnit: unit });
    return true;
  }

  /** Says whether it changed. The one that the task has is not snapped, since done work stands on any day. */
  private setActualStart(wanted: Wall): boolean {
    const start = wanted === this.was?.start ? wanted : this.snapped(wanted);
    if (start === this.record.actualStart) return false;
    this.write({ actualStart: storableStart(start) });
    return true;
  }

  /** A child in a new mode takes the placement in any case, since its gap counts in that mode. */
  private placeIfDifferent(start: Wall, yields: boolean): void {
    const { task, was } = this;
    const changesMode = task.parentId !== null && was !== undefined && was.durationMode !== task.durationMode;
    const standsAt = this.linkedPosition().start;
    if (standsAt === start && !changesMode) return;
    const placement = this.placementFor(start);
    if (changesMode || this.located({ ...this.record, ...placement }).start !== standsAt) this.write(placement, yields);
  }

  /** A child of a deleted task reads as parentless, and becomes so once it is placed anew. */
  private placementFor(start: Wall): Placement {
    if (this.task.parentId === null) return placementAt(start);
    return measureGap(this.plan.calendar, this.record, this.parent!, start);
  }

  private linkedPosition(): Position {
    return (this.linked ??= this.located(this.record));
  }

  private located(record: TaskRecord): Position {
    return locate(this.plan.calendar, record, this.parent, this.waits, this.positions);
  }

  private ownStart(): Wall {
    return locate(this.plan.calendar, this.record, this.parent).start;
  }

  private snapped(start: Wall): Wall {
    return snapStart(this.plan.calendar, start, this.record);
  }

  private write(values: Partial<TaskRecord>, yields = false): void {
    this.draft.update('tasks', this.task.id, values, yields);
    this.record = { ...this.record, ...values };
    this.linked = undefined;
  }
}
