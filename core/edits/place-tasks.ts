import { measureGap } from '../plan/gap';
import { dependsOnMarked } from '../plan/outline';
import { findTask, type Plan, type Task } from '../plan/plan';
import { isFixed, locate, sameSpan, type Placement, type Position } from '../plan/position';
import type { DurationUnit } from '../time/duration';
import type { Wall } from '../time/wall';
import type { Draft } from './draft';
import { TaskInPlacing } from './place-task';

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
  /** The hold gives way if an ancestor is moved, which then takes the task along. */
  goesAlong?: boolean;
  /** The gap has been set, which moves a completed task too. */
  byGap?: boolean;
  /** A start before what the task waits for is stored as it is. Without this the move stops there. */
  passesWaits?: boolean;
}

/** Whether the user gave the task a new start, outright or by its gap. */
export const asksForStart = (wish: Wish | undefined): boolean =>
  wish !== undefined && !wish.held && (wish.start !== undefined || wish.byGap === true);

const isUnmeasured = ({ gapValue, follows }: Placement) => gapValue === null || follows === null;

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
      const needsGap = parent >= 0 && isUnmeasured(task.record);
      if (!wish && !isCarried && !needsGap && !dependsOnMarked(outline, index, this.shifted)) return;

      const was = this.formerTask(index);
      const along = isCarried && was && (!wish || wish.goesAlong) ? this.wishBelowMove(index, was, wish) : undefined;
      const position = this.place(index, was, along ?? wish ?? {});
      const hasMoved = position.start !== was?.start;
      this.positions[index] = position;
      this.shifted[index] = !sameSpan(position, positions[index]!);
      this.carried[index] = isCarried || (wish !== undefined && !wish.held && was !== undefined && hasMoved);
      if (isCarried && was) this.countBelowMove(index, task, was, hasMoved, wish?.goesAlong ? undefined : wish);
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

  /**
   * Moving a parent's start also takes the descendants that their links would not move: those that are complete, and
   * those with a `hold` that goes along. They move by as much as the edge that they follow.
   */
  private wishBelowMove(index: number, was: Task, hold: Wish | undefined): Wish | undefined {
    if (this.leaveCompleted && was.status === 'complete') return { ...hold, start: was.start, held: true };
    const { calendar, outline, tasks } = this.plan;
    const { record, status } = tasks[index]!;
    const former = (hold || isFixed(record, status)) && this.parentIfChanged(index);
    if (!former) return undefined;
    const parent = this.positions[outline.parents[index]!]!;
    const placement = measureGap(calendar, record, former, was.start);
    if (former[placement.follows!] === parent[placement.follows!]) return undefined;
    return { ...hold, start: locate(calendar, { ...record, ...placement }, parent).start, held: true };
  }

  private countBelowMove(index: number, task: Task, was: Task, hasMoved: boolean, wish: Wish | undefined): void {
    const isComplete = was.status === 'complete';
    if ((wish && !wish.held) || (hasMoved && !isComplete)) return;
    const parent = this.plan.outline.parents[index]!;
    const edge = task.record.follows ?? 'start';
    const edgeMoved = (this.parentIfChanged(index) ?? this.positions[parent]!)[edge] !== this.positions[parent]![edge];
    if (!edgeMoved && !this.left[parent]) return;
    if (isComplete) this.result.completedBelow++;
    this.left[index] = !hasMoved && (isComplete || wish !== undefined || this.left[parent]!);
    if (this.left[index] && !isComplete && !wish) this.result.stayedBehind++;
  }

  private place(index: number, was: Task | undefined, wish: Wish): Position {
    const { id, parentId, record, milestone } = this.plan.tasks[index]!;
    const task = new TaskInPlacing(this.plan, this.positions, index, was, this.draft);
    if (parentId !== null && isUnmeasured(record)) {
      // A link that was there without a gap, as to a parent that has been restored, follows this edit like any other.
      const wasThere = was?.parentId === parentId && was.record.stamps.placement === record.stamps.placement;
      const former = wasThere ? this.parentIfChanged(index) : undefined;
      task.measureLink(former ?? this.positions[this.plan.outline.parents[index]!]!);
    }
    if (wish.byGap) task.followGap();

    const start = wish.onlyIfParentChanges && !this.parentIfChanged(index) ? undefined : wish.start;
    if (start !== undefined) {
      let stop: Task | undefined;
      if (wish.held) task.holdAt(start);
      else if (wish.passesWaits) task.setOwnStart(start);
      else stop = task.moveTo(start);
      if (stop) this.result.stoppedAt.push(stop);
    }
    if (wish.end !== undefined && !milestone && !task.endAt(wish.end, wish.measuredIn)) {
      this.result.endBeforeStart.push(id);
    }
    return task.position();
  }
}
