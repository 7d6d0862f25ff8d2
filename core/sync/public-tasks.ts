import type { Wish } from '../edits/place-tasks';
import { completeFields, type FieldsReading } from '../formats/read-fields';
import { readPublicTask } from '../formats/read-task';
import type { FactsWriter } from '../merge/facts';
import { isLater, stampOf } from '../merge/stamps';
import { groupMembers, type Values } from '../model/groups';
import { refuse } from '../model/problems';
import type { TaskFields } from '../model/records';
import { gapOf } from '../plan/dependencies';
import { placementAt, type Gap } from '../plan/gap';
import { findTask, type Plan, type TaskRecord } from '../plan/plan';
import type { Placement } from '../plan/position';
import type { Calendar } from '../time/calendar';
import { isWithinYears, spanOf, type Timing } from '../time/schedule';
import { FIRST_WALL, LAST_WALL, type Wall } from '../time/wall';
import type { PublicProgress } from './public-progress';
import type { ReceivedChange } from './wire';

type Sent = Partial<TaskFields>;

/** How a task looked to the program that sends it back. */
interface Seen {
  start: Wall;
  parentId: string | null;
  gap: Gap | null;
}

const PLACEMENT = groupMembers('tasks', 'start');

/** A payload with all of these is a whole task, which has no parent or phase unless it names one. */
const WHOLE_TASK =
  'name notes start durationValue durationUnit durationMode milestone status percent colour flagged resourceIds order'.split(
    ' ',
  );

/** The gap that a payload sets. In a record that is sent back, only a changed one counts. */
function sentGap(sent: Sent, seen: Seen | undefined, isNewLink: boolean): Partial<Gap> | undefined {
  const { gapValue: value, gapUnit: unit, gapMode: mode } = sent;
  const kept = isNewLink && sent.start === undefined ? undefined : seen?.gap;
  const differs = (a: unknown, b: unknown) => a !== undefined && a !== b;
  const isChanged = differs(value, kept?.value) || differs(unit, kept?.unit) || differs(mode, kept?.mode);
  const gap = { value: value ?? kept?.value, unit: unit ?? kept?.unit, mode: mode ?? kept?.mode };
  return gap.value !== undefined && (isChanged || (sent.start === undefined && value !== undefined)) ? gap : undefined;
}

/** Reads the tasks of a public push. Their starts and ends become wishes, to be judged once all of it is merged. */
export class PublicTasks {
  readonly wishes = new Map<string, Wish>();
  readonly endSentBy = new Map<string, ReceivedChange>();
  /** Tasks that an earlier change of this push has placed. */
  private readonly placed = new Map<string, Seen>();

  constructor(
    private readonly before: Plan | undefined,
    private readonly writer: FactsWriter,
    private readonly progress: PublicProgress,
  ) {}

  read(change: ReceivedChange, current: TaskRecord | undefined, calendar: Calendar): FieldsReading<'tasks'> {
    const { id, recordId, updatedAt } = change;
    const isWhole = WHOLE_TASK.every((name) => change.payload[name] !== undefined);
    const payload: Values = { ...(isWhole && { phaseId: null, parentId: null }), ...change.payload };
    const reading = readPublicTask(payload, calendar, current);
    if (!reading.ok) return reading;
    const { fields: sent, end } = reading;
    if (end !== undefined && !(end >= FIRST_WALL && end <= LAST_WALL)) return refuse('end', 'outsideYears');

    const seen = current && this.seenOf(current);
    const places = PLACEMENT.some((name) => name in sent);
    const { placement, wish } = places ? this.placementOf(sent, current, seen) : { placement: {}, wish: {} };
    const { status, percent, ...rest } = Object.fromEntries(
      Object.entries(sent).filter(([name]) => !PLACEMENT.includes(name)),
    ) as Sent;
    // The duration that an end gives is filled in later, under this change's stamp.
    const length = end !== undefined && current && { durationValue: rest.durationValue ?? current.durationValue };
    const given = { ...rest, ...placement, ...length, ...(!current && { status, percent }) };
    const whole = completeFields('tasks', given, current, updatedAt);
    if (!whole.ok) return whole;
    const timing = { ...current, ...whole.fields, start: sent.start ?? seen?.start } as Timing;
    const setsEnd = end === undefined && (sent.start ?? sent.durationValue) !== undefined;
    if (setsEnd && !isWithinYears(spanOf(calendar, timing))) return refuse('end', 'outsideYears');

    const wins = (group: string) => !current || isLater([updatedAt, id], stampOf(current, group));
    const { end: earlierEnd, ...earlier } = this.wishes.get(recordId) ?? {};
    const keepsEnd = !('durationValue' in whole.fields && wins('duration'));
    const movesNow = places && wins('placement');
    const isIdle = wish.onlyIfParentChanges || (wish.start === undefined && !wish.byGap);
    const replaces = movesNow && !(isIdle && this.placed.has(recordId));
    if (movesNow) this.placed.set(recordId, this.seenAfter({ ...current, ...whole.fields } as TaskFields, sent, seen));
    if (!keepsEnd && end !== undefined) this.endSentBy.set(recordId, change);
    if (movesNow || !keepsEnd)
      this.wishes.set(recordId, { ...(replaces ? wish : earlier), end: keepsEnd ? earlierEnd : end });
    this.progress.noteTask(change, { status, percent }, !current);
    return whole;
  }

  private seenOf(record: TaskRecord): Seen {
    const shown = this.before && findTask(this.before, record.id);
    return (
      this.placed.get(record.id) ??
      (shown
        ? { start: shown.start, parentId: shown.parentId, gap: gapOf(this.before!, shown) }
        : { start: record.lastStart ?? record.start, parentId: record.parentId, gap: null })
    );
  }

  private seenAfter(task: TaskFields, sent: Sent, seen: Seen | undefined): Seen {
    const { parentId, follows, gapValue: value, gapUnit: unit, gapMode: mode } = task;
    const gap = value === null ? null : { follows: follows ?? 'start', value, unit, mode };
    return { start: sent.start ?? seen!.start, parentId, gap };
  }

  private placementOf(
    sent: Sent,
    current: TaskRecord | undefined,
    seen: Seen | undefined,
  ): { placement: Partial<Placement>; wish: Wish } {
    const start = sent.start ?? seen?.start;
    if (start === undefined) return { placement: {}, wish: {} };
    const isNewLink = !seen || (sent.parentId !== undefined && sent.parentId !== seen.parentId);
    const parentId = isNewLink ? (sent.parentId ?? null) : current!.parentId;
    const isOldEdge =
      sent.follows === undefined || (sent.follows === seen?.gap?.follows && (!isNewLink || sent.start !== undefined));
    const follows = parentId === null ? null : !isOldEdge ? sent.follows! : isNewLink ? null : current!.follows;
    const gap = parentId === null ? undefined : sentGap(sent, seen, isNewLink);
    if (gap) {
      const edge = sent.follows ?? follows;
      const {
        value: gapValue,
        unit: gapUnit = 'day',
        mode: gapMode = sent.durationMode ?? current?.durationMode ?? 'working',
      } = gap;
      const atClose =
        sent.start !== undefined && !current && sent.atClose !== undefined ? sent.atClose : edge === 'end';
      return {
        placement: { ...placementAt(start, parentId, edge), gapValue, gapUnit, gapMode, atClose },
        wish: { byGap: true },
      };
    }
    const moves = sent.start !== undefined && sent.start !== seen?.start;
    const wish: Wish = moves ? { start, passesWaits: true } : {};
    if (moves || isNewLink || !isOldEdge) return { placement: placementAt(start, parentId, follows), wish };
    // The values stay, under this change's stamp, so that a whole record beats an earlier move.
    const hold: Wish = sent.start === undefined ? {} : { start, held: true, onlyIfParentChanges: true };
    return { placement: { start: current!.start }, wish: hold };
  }
}
