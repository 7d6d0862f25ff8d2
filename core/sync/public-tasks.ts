import { asksForStart, type Wish } from '../edits/place-tasks';
import { completeFields, type FieldsReading } from '../formats/read-fields';
import { readPublicTask } from '../formats/read-task';
import { isLater, stampOf } from '../merge/stamps';
import { groupMembers, type Values } from '../model/groups';
import { refuse } from '../model/problems';
import type { TaskFields } from '../model/records';
import { gapOf, ownStart } from '../plan/dependencies';
import { findTask, type Plan, type TaskRecord } from '../plan/plan';
import type { Calendar } from '../time/calendar';
import { isWithinYears, spanOf } from '../time/schedule';
import { FIRST_WALL, LAST_WALL, type Wall } from '../time/wall';
import { readPlacement, type Seen, type Sent, type SentPlacement } from './public-placement';
import type { PublicProgress } from './public-progress';
import type { ReceivedChange } from './wire';

const PLACEMENT = groupMembers('tasks', 'start');

/** A payload with all of these is a whole task, which has no parent or phase unless it names one. */
const WHOLE_TASK =
  'name notes start durationValue durationUnit durationMode milestone status percent colour flagged resourceIds order'.split(
    ' ',
  );

const withUnnamedReferences = (payload: Values): Values =>
  WHOLE_TASK.every((name) => payload[name] !== undefined) ? { phaseId: null, parentId: null, ...payload } : payload;

const withoutPlacement = (sent: Sent): Sent =>
  Object.fromEntries(Object.entries(sent).filter(([name]) => !PLACEMENT.includes(name)));

const wins = ({ id, updatedAt }: ReceivedChange, current: TaskRecord | undefined, group: string) =>
  !current || isLater([updatedAt, id], stampOf(current, group));

/** Reads the tasks of a public push. Their starts and ends become wishes, to be judged once all of it is merged. */
export class PublicTasks {
  /** By task that the push has placed: what it asks for, and how the task looks to the changes that follow. */
  private readonly placed = new Map<string, { wish: Wish; seen: Seen }>();
  private readonly ends = new Map<string, { end: Wall; change: ReceivedChange }>();

  constructor(
    private readonly before: Plan | undefined,
    private readonly progress: PublicProgress,
  ) {}

  /** By task. One may come twice, with its start and then with its end. */
  *wishes(): Generator<[string, Wish]> {
    for (const [id, { wish }] of this.placed) yield [id, wish];
    for (const [id, { end }] of this.ends) yield [id, { end }];
  }

  /** The start that the push gives a task outright, rather than by a gap. */
  startSentFor(id: string): Wall | undefined {
    return this.placed.get(id)?.wish.start;
  }

  endSentBy(id: string): ReceivedChange {
    return this.ends.get(id)!.change;
  }

  read(change: ReceivedChange, current: TaskRecord | undefined, calendar: Calendar): FieldsReading<'tasks'> {
    const reading = readPublicTask(withUnnamedReferences(change.payload), calendar, current);
    if (!reading.ok) return reading;
    const { fields: sent, end } = reading;
    if (end !== undefined && !(end >= FIRST_WALL && end <= LAST_WALL)) return refuse('end', 'outsideYears');

    const seen = current && this.seenOf(current);
    const start = sent.start ?? seen?.start;
    const places = start !== undefined && PLACEMENT.some((name) => name in sent);
    const placing = places ? readPlacement(sent, start, current, seen) : undefined;
    // The progress of a task that exists is written last, by `PublicProgress`.
    const { status, percent, ...rest } = withoutPlacement(sent);
    const given: Sent = { ...rest, ...placing?.placement, ...(!current && { status, percent }) };
    // The duration that an end gives is filled in later, under this change's stamp.
    if (end !== undefined && current) given.durationValue ??= current.durationValue;
    const whole = completeFields('tasks', given, current, change.updatedAt);
    if (!whole.ok) return whole;

    const task = { ...current, ...whole.fields, start } as TaskFields;
    const movesEnd = end === undefined && (sent.start ?? sent.durationValue) !== undefined;
    if (movesEnd && !isWithinYears(spanOf(calendar, task))) return refuse('end', 'outsideYears');

    if (placing && wins(change, current, 'placement')) this.notePlacement(change.recordId, placing, task);
    if ('durationValue' in whole.fields && wins(change, current, 'duration')) {
      if (end === undefined) this.ends.delete(change.recordId);
      else this.ends.set(change.recordId, { end, change });
    }
    this.progress.noteTask(change, { status, percent }, !current);
    return whole;
  }

  private notePlacement(id: string, { wish }: SentPlacement, task: TaskFields): void {
    const { start, parentId, follows, gapValue: value, gapUnit: unit, gapMode: mode } = task;
    const gap = value === null ? null : { follows: follows ?? 'start', value, unit, mode };
    const earlier = this.placed.get(id)?.wish;
    // A change that moves nothing leaves an earlier move of this push in force.
    this.placed.set(id, { wish: earlier && !asksForStart(wish) ? earlier : wish, seen: { start, parentId, gap } });
  }

  private seenOf(record: TaskRecord): Seen {
    const { before } = this;
    const placed = this.placed.get(record.id);
    if (placed) return placed.seen;
    const shown = before && findTask(before, record.id);
    if (!shown) return { start: record.lastStart ?? record.start, parentId: record.parentId, gap: null };
    return {
      start: shown.start,
      parentId: shown.parentId,
      gap: gapOf(before, shown),
      isPushed: ownStart(before, shown) !== shown.start,
      hasIgnoredLink: before.outline.ignoredParents.has(shown.id),
    };
  }
}
