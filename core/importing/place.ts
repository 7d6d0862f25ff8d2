import { refusedValue } from '../files/causes';
import type { Steps } from '../files/steps';
import { LIMITS } from '../model/limits';
import type { LinkFields } from '../model/records';
import { placementAt } from '../plan/gap';
import { linkOrder } from '../plan/link-order';
import type { Wait } from '../plan/outline';
import type { Link } from '../plan/plan';
import {
  distanceMinutes,
  locate,
  positionOf,
  sourceEdge,
  targetEdge,
  type Placement,
  type Position,
} from '../plan/position';
import { ledBy, type Progress } from '../plan/progress';
import type { Calendar } from '../time/calendar';
import { exactDuration, minutesBetween, type DurationMode } from '../time/duration';
import { isWithinYears, spanOf, type Length, type Span } from '../time/schedule';
import { DAY, FIRST_WALL, type Wall } from '../time/wall';
import { fitDates, statedLength, type Fitted } from './fit-dates';
import { remark, type Remarks } from './remarks';
import type { Amount, SourceLink, SourceTask } from './source';

export interface PlacedTask {
  placement: Placement;
  length: Length;
  progress: Progress;
  position: Position;
  waits: LinkFields[];
}

const TASKS_PER_STEP = 100;
const UNPLACED = placementAt(FIRST_WALL);

/** Of a status and a percent that contradict each other, the one that says more has been done leads. */
function progressOf({ status = 'notStarted', percent = 0 }: SourceTask): Progress {
  return ledBy(status === 'complete' ? 'status' : 'percent', { status, percent });
}

const LONGEST_LAG = -FIRST_WALL;

function waitWith(source: number, { fromId, toId, kind }: Pick<Link, 'fromId' | 'toId' | 'kind'>, lag: Amount): Wait {
  const lagValue = Math.max(-LONGEST_LAG, Math.min(lag.value, LONGEST_LAG)) || 0;
  const link: LinkFields = { fromId, toId, kind, lagValue, lagUnit: lag.unit, lagMode: lag.mode, deleted: false };
  return { source, link: link as Link };
}

/** Fits tasks to a calendar one by one, each after its predecessors. */
class Placer {
  readonly placed: PlacedTask[] = [];
  private readonly positions: Position[] = [];
  private readonly hasLinks: boolean;
  private readonly earliest: Wall;

  constructor(
    private readonly calendar: Calendar,
    private readonly tasks: readonly SourceTask[],
    private readonly ids: readonly string[],
    firstStart: Wall,
    private readonly remarks: Remarks,
  ) {
    this.hasLinks = tasks.some(({ links }) => links.length > 0);
    const first = tasks.reduce((day, { start }) => Math.min(day, start?.day ?? Infinity), Infinity);
    this.earliest = first === Infinity ? firstStart : first * DAY + calendar.opens;
  }

  place(index: number, links: readonly SourceLink[]): void {
    const task = this.tasks[index]!;
    const progress = progressOf(task);
    const isComplete = progress.status === 'complete';
    let waits = this.waitsFor(index, links);
    const { span, length, remark: difference } = this.fit(index, waits, isComplete);
    if (!isWithinYears(span)) throw refusedValue({ table: 'tasks', number: index + 1 }, task.name, 'outsideYears');
    if (difference) remark(this.remarks, difference);
    if (task.milestone && !length.milestone) remark(this.remarks, 'lastingMilestones');

    const findParent = () => (task.notBefore === undefined ? this.parentAmong(waits, length, span.start) : undefined);
    let parent = findParent();
    // A completed task stands where it is, whatever its links say.
    const linkedStart = () => (isComplete || waits.length === 0 ? -Infinity : this.after(waits, length).start);
    if (linkedStart() > span.start) {
      waits = waits.map((wait) => (wait === parent?.wait ? wait : this.eased(wait, length, span)));
      parent ??= findParent();
    }
    const isPushed = !parent && linkedStart() === span.start;
    const ownStart = isPushed ? Math.min(task.notBefore ?? this.earliest, span.start) : span.start;
    const others = waits.filter((wait) => wait !== parent?.wait);
    const position = (this.positions[index] = positionOf(this.calendar, span));
    const placement = parent?.placement ?? placementAt(Math.max(ownStart, FIRST_WALL));
    this.placed[index] = { placement, length, progress, position, waits: this.withinLimit(others, length) };
  }

  private waitsFor(index: number, links: readonly SourceLink[]): Wait[] {
    const distinct = new Map(links.map((link) => [`${link.from}${link.kind}${Object.values(link.lag)}`, link]));
    return [...distinct.values()].map(({ from, kind, lag }) => {
      const { position, length } = this.placed[from]!;
      const share = (percent: number) => Math.round((position.minutes * percent) / 100);
      const amount = 'percent' in lag ? this.amountOf(share(lag.percent), length.durationMode) : lag;
      return waitWith(from, { fromId: this.ids[from]!, toId: this.ids[index]!, kind }, amount);
    });
  }

  private amountOf(minutes: number, mode: DurationMode): Amount {
    return { ...exactDuration(this.calendar, () => minutes, 'day', mode), mode };
  }

  private after(waits: readonly Wait[], length: Length): Position {
    return locate(this.calendar, { ...UNPLACED, ...length }, undefined, waits, this.positions);
  }

  /** Without dates or links, a row follows the one above it. In a network, it starts with the plan. */
  private fit(index: number, waits: readonly Wait[], isComplete: boolean): Fitted {
    const task = this.tasks[index]!;
    const length = statedLength(task);
    const linked = waits.length > 0 ? this.after(waits, length) : undefined;
    if (task.start || task.end) return fitDates(this.calendar, task, linked, isComplete);
    const start = this.hasLinks || index === 0 ? this.earliest : this.positions[index - 1]!.end;
    return { span: linked ?? spanOf(this.calendar, { ...length, start }), length };
  }

  /** The first link that sets the start all by itself. A gap runs to a start, so a link to the finish cannot. */
  private parentAmong(waits: readonly Wait[], length: Length, start: Wall) {
    for (const wait of waits) {
      const { link, source } = wait;
      if (targetEdge(link) === 'end') continue;
      const gap = { gapValue: link.lagValue, gapUnit: link.lagUnit, gapMode: link.lagMode };
      // No lag means right after, in the task's own kind of time.
      const usual = { ...gap, ...(link.lagValue === 0 && { gapMode: length.durationMode }) };
      const closes = length.milestone ? [link.kind === 'FS', link.kind !== 'FS'] : [false];
      for (const variant of [usual, gap].flatMap((one) => closes.map((atClose) => ({ ...one, atClose })))) {
        const placement = { ...placementAt(start, link.fromId, sourceEdge(link)), ...variant };
        const located = locate(this.calendar, { ...placement, ...length }, this.positions[source]);
        if (located.start === start) return { wait, placement };
      }
    }
    return undefined;
  }

  /** A link that would push its task off the source's date gets the lag that the dates show. */
  private eased(wait: Wait, length: Length, span: Span): Wait {
    const pushes = (candidate: Wait) => this.after([candidate], length).start > span.start;
    if (!pushes(wait)) return wait;
    const { link, source } = wait;
    const between = (mode: DurationMode) =>
      minutesBetween(this.calendar, this.positions[source]![sourceEdge(link)], span[targetEdge(link)], mode);
    const inOwnMode = waitWith(source, link, this.amountOf(between(link.lagMode), link.lagMode));
    const isRounding =
      distanceMinutes(this.calendar, link.lagValue, link.lagUnit, link.lagMode) === between(link.lagMode) + 1;
    if (!isRounding) remark(this.remarks, 'lagShortened');
    return pushes(inOwnMode) ? waitWith(source, link, this.amountOf(between('elapsed'), 'elapsed')) : inOwnMode;
  }

  /** Of too many waits, those stay that come nearest to pushing. */
  private withinLimit(waits: readonly Wait[], length: Length): LinkFields[] {
    if (waits.length <= LIMITS.waitsPerTask) return waits.map(({ link }) => link);
    remark(this.remarks, 'tooManyLinks', waits.length - LIMITS.waitsPerTask);
    const ranked = waits.map((wait) => ({ link: wait.link, start: this.after([wait], length).start }));
    return ranked
      .sort((a, b) => b.start - a.start)
      .slice(0, LIMITS.waitsPerTask)
      .map(({ link }) => link);
  }
}

/** Each task's links, less one of every cycle, and an order that has each task after its predecessors. */
function withoutCycles(tasks: readonly SourceTask[], remarks: Remarks) {
  const ignored = new Set<SourceLink>();
  const network = {
    parents: tasks.map(() => -1),
    waits: tasks.map(({ links }) => links.map(({ from }) => ({ source: from }))),
  };
  const order = linkOrder(network, {
    tasks: tasks.map((_task, index) => index),
    // The link that goes is one that points up the list.
    stampOf: (task, link) => [Number(tasks[task]!.links[link]!.from < task), ''],
    ignore: (task, link) => void ignored.add(tasks[task]!.links[link]!),
  })!;
  remark(remarks, 'cycles', ignored.size);
  return { order, links: tasks.map(({ links }) => links.filter((link) => !ignored.has(link))) };
}

/**
 * Gives each task the placement, length and waits under which it stands on the source's dates. The link that sets its
 * start becomes its parent. `firstStart` is for a source without dates.
 */
export function* placeTasks(
  calendar: Calendar,
  tasks: readonly SourceTask[],
  ids: readonly string[],
  firstStart: Wall,
  remarks: Remarks,
): Steps<PlacedTask[]> {
  const { order, links } = withoutCycles(tasks, remarks);
  const placer = new Placer(calendar, tasks, ids, firstStart, remarks);
  for (const [step, index] of order.entries()) {
    if (step % TASKS_PER_STEP === 0) yield step / order.length;
    placer.place(index, links[index]!);
  }
  return placer.placed;
}
