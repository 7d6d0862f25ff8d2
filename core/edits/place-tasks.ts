import { parentPosition, startAfterWaits } from '../plan/dependencies';
import { dependsOnMarked } from '../plan/derive-tasks';
import { edgeFor, measureGap, placementAt } from '../plan/gap';
import { findTask, type Plan, type Task, type TaskRecord } from '../plan/plan';
import { fixedAt, isFixed, locate, sameSpan, type Placement, type Position } from '../plan/position';
import { durationBetween, type DurationUnit } from '../time/duration';
import { snapStart, storableStart } from '../time/schedule';
import type { Wall } from '../time/wall';
import { existingWall } from '../time/zone';
import type { Draft } from './draft';

/** What an edit asks of one task's dates. A wish without a start lets the task stand where its links put it. */
export interface Wish {
  start?: Wall;
  /** It gives the duration, counted from wherever the task comes to start. */
  end?: Wall;
  measuredIn?: DurationUnit;
  /** The start is not the user's choice, but keeps the task where it stood. It is stored only if it has to be. */
  held?: boolean;
  /** The hold lapses unless the parent moves or changes its length. */
  onlyIfParentChanges?: boolean;
  /** The gap has been set, which moves a completed task too. */
  byGap?: boolean;
  /** A start before what the task waits for is stored as it is. Without this the move stops there. */
  passesWaits?: boolean;
}

export interface Placing {
  /** By task of the edited plan. */
  positions: readonly Position[];
  /** Completed tasks that go along with a moved ancestor, or would if they were not left. */
  completedBelow: number;
  /** Open tasks that stay behind, because they follow a task that was left or held. */
  stayedBehind: number;
  /** For each move that a wait stopped, the task that is waited for. */
  stoppedAt: Task[];
  /** Tasks whose wished end lies before their start. Their length is left as it is. */
  endBeforeStart: string[];
}

/**
 * Turns wishes into placements. It takes the tasks in link order, so that each is measured against where its parent
 * ends up, and it measures every link that has no gap yet. `plan` holds the rest of the edit; `before` is without it.
 */
export class TaskPlacer {
  private readonly positions: Position[];
  private readonly result: Placing;
  /** By task: it stands elsewhere than in `plan`. */
  private readonly shifted: boolean[];
  /** By task: its start or an ancestor's was moved by the user. */
  private readonly carried: boolean[];
  /** By task: it stays although an ancestor was moved. */
  private readonly left: boolean[];

  constructor(
    private readonly before: Plan | undefined,
    private readonly plan: Plan,
    private readonly draft: Draft,
    private readonly wishes: ReadonlyMap<string, Wish>,
    private readonly leaveCompleted: boolean,
  ) {
    const marks = () => new Array<boolean>(plan.tasks.length).fill(false);
    [this.shifted, this.carried, this.left] = [marks(), marks(), marks()];
    this.positions = plan.positions.slice();
    this.result = { positions: this.positions, completedBelow: 0, stayedBehind: 0, stoppedAt: [], endBeforeStart: [] };
  }

  run(): Placing {
    const { outline, tasks, positions } = this.plan;
    outline.linkOrder.forEach((index) => {
      const task = tasks[index]!;
      const parent = outline.parents[index]!;
      const wish = this.wishes.get(task.id);
      const isCarried = parent >= 0 && this.carried[parent]!;
      const isUnmeasured = parent >= 0 && (task.record.gapValue === null || task.record.follows === null);
      if (!wish && !isCarried && !isUnmeasured && !dependsOnMarked(outline, index, this.shifted)) return;

      const was = this.formerTask(index);
      const position = this.place(
        index,
        task,
        was,
        wish ?? (isCarried ? this.wishBelowMove(index, task, was) : undefined),
      );
      const hasMoved = position.start !== was?.start;
      this.positions[index] = position;
      this.shifted[index] = !sameSpan(position, positions[index]!);
      this.carried[index] = isCarried || (wish !== undefined && !wish.held && was !== undefined && hasMoved);
      if (isCarried && was) this.countBelowMove(index, task, was, hasMoved, wish);
    });
    return this.result;
  }

  private formerTask(index: number): Task | undefined {
    const { before, plan } = this;
    return before && (before.outline === plan.outline ? before.tasks[index] : findTask(before, plan.tasks[index]!.id));
  }

  /** Where the parent stood before the edit, if it stands otherwise now. */
  private parentIfChanged(index: number): Position | undefined {
    const { before, plan } = this;
    const parent = plan.outline.parents[index]!;
    const former = parent < 0 ? undefined : before?.positions[before.outline.indexOf.get(plan.tasks[parent]!.id) ?? -1];
    return former && !sameSpan(former, this.positions[parent]!) ? former : undefined;
  }

  /** Moving a parent's start takes its completed descendants too, by as much as the edge that they follow. */
  private wishBelowMove(index: number, task: Task, was: Task | undefined): Wish | undefined {
    if (!was || was.status !== 'complete') return undefined;
    if (this.leaveCompleted) return { start: was.start, held: true };
    const former = isFixed(task.record, task.status) && this.parentIfChanged(index);
    if (!former) return undefined;
    const { calendar } = this.plan;
    const parent = parentPosition(this.plan, index, this.positions)!;
    const placement = measureGap(calendar, task.record, former, was.start);
    if (former[placement.follows!] === parent[placement.follows!]) return undefined;
    return { start: locate(calendar, { ...task.record, ...placement }, parent).start, held: true };
  }

  private countBelowMove(index: number, task: Task, was: Task, hasMoved: boolean, wish: Wish | undefined): void {
    const parent = this.plan.outline.parents[index]!;
    const edge = task.record.follows ?? 'start';
    const edgeMoved = (this.parentIfChanged(index) ?? this.positions[parent]!)[edge] !== this.positions[parent]![edge];
    if ((wish && !wish.held) || !(edgeMoved || this.left[parent])) return;
    const isComplete = was.status === 'complete';
    if (isComplete) this.result.completedBelow++;
    this.left[index] = !hasMoved && (isComplete || wish !== undefined || this.left[parent]!);
    if (this.left[index] && !isComplete && !wish) this.result.stayedBehind++;
  }

  private place(index: number, task: Task, was: Task | undefined, wish: Wish | undefined): Position {
    const { calendar, outline } = this.plan;
    const { id } = task;
    const parent = parentPosition(this.plan, index, this.positions);
    const waits = outline.waits[index]!;
    const fixed = isFixed(task.record, task.status);
    let { record } = task;
    const write = (values: Partial<TaskRecord>, yields: boolean) => {
      this.draft.update('tasks', id, values, yields);
      record = { ...record, ...values };
    };
    const stand = () =>
      fixed ? fixedAt(calendar, record.actualStart!, record) : locate(calendar, record, parent, waits, this.positions);
    // A child of a deleted task reads as parentless, and becomes so once it is placed anew.
    const placementFor = (start: Wall): Placement =>
      task.parentId === null ? placementAt(start) : measureGap(calendar, record, parent!, start);

    if (task.parentId !== null && record.gapValue === null) write(placementFor(record.start), true);
    if (task.parentId !== null && record.follows === null) write({ follows: edgeFor(record.start, parent!) }, true);
    if (wish?.byGap) {
      const { start } = locate(calendar, record, parent, waits, this.positions);
      write({ start: storableStart(start), ...(fixed && { actualStart: storableStart(start) }) }, false);
    }

    let position = stand();
    const lapses = wish?.onlyIfParentChanges && !this.parentIfChanged(index);
    if (wish?.start !== undefined && !lapses) {
      const held = wish.held ?? false;
      const stays = fixed && wish.start === was?.start;
      const start = stays ? wish.start : this.reachable(task, record, wish, fixed);
      if (fixed) {
        if (start !== position.start) write({ actualStart: storableStart(start) }, false);
        if (start !== position.start && !held) write(placementFor(start), false);
      } else {
        const placement = placementFor(held ? wish.start : start);
        const moved = locate(calendar, { ...record, ...placement }, parent, waits, this.positions);
        const changesMode = task.parentId !== null && was !== undefined && was.durationMode !== task.durationMode;
        const isOwnStart = wish.passesWaits && locate(calendar, record, parent).start !== start;
        if (moved.start !== position.start || changesMode || isOwnStart) write(placement, held);
      }
      position = stand();
    }

    if (wish?.end === undefined || record.milestone) return position;
    const end = existingWall(calendar.zone, wish.end);
    if (end < position.start) {
      this.result.endBeforeStart.push(id);
      return position;
    }
    const preferred = wish.measuredIn ?? record.durationUnit;
    const { value, unit } = durationBetween(calendar, position.start, end, preferred, record.durationMode);
    if (value === record.durationValue && unit === record.durationUnit) return position;
    // Otherwise the end would move once the wait that pushes the task is over.
    if (!fixed && locate(calendar, record, parent).start !== position.start) write(placementFor(position.start), false);
    write({ durationValue: value, durationUnit: unit }, false);
    return stand();
  }

  /** The wished start, snapped, and stopped at what the task waits for. */
  private reachable(task: Task, record: TaskRecord, wish: Wish, fixed: boolean): Wall {
    const { plan, positions } = this;
    const start = snapStart(plan.calendar, wish.start!, record);
    const waits = plan.outline.waits[plan.outline.indexOf.get(task.id)!]!;
    if (fixed || wish.held || wish.passesWaits || waits.length === 0) return start;
    const earliest = startAfterWaits(plan, task, waits, positions);
    if (earliest <= start) return start;
    const stop = waits.find((wait) => startAfterWaits(plan, task, [wait], positions) === earliest)!;
    this.result.stoppedAt.push(plan.tasks[stop.source]!);
    return earliest;
  }
}
