import type { Edge } from '../model/records';
import { endAtCount, startAtCount, workCount, type Calendar } from '../time/calendar';
import type { DurationMode } from '../time/duration';
import { snapStart, startForEnd } from '../time/schedule';
import type { Wall } from '../time/wall';
import type { Plan, Task } from './plan';
import { distanceMinutes, isCounted, isFixed, sourceEdge, targetEdge, type Position } from './position';

type Scheduled = Pick<Plan, 'calendar' | 'outline' | 'tasks' | 'positions'>;

/** The latest end. Null without tasks. */
export function finishOf(spans: readonly { readonly end: Wall }[]): Wall | null {
  let finish = -Infinity;
  for (let index = 0; index < spans.length; index++) if (spans[index]!.end > finish) finish = spans[index]!.end;
  return spans.length ? finish : null;
}

/** The count of the last working minute that begins at or before a time. */
const lastStartCount = (calendar: Calendar, wall: Wall) => workCount(calendar, wall + 1) - 1;

/**
 * The pass of `locate` run backwards: each task gets the latest start that keeps the finish, and from that it limits
 * the edges that it depends on. A limit is a count of working time, or a time on the wall clock.
 */
function computeSlack({ calendar, outline, tasks, positions }: Scheduled): number[] {
  const finish = finishOf(positions)!;
  const finishCount = tasks.length ? workCount(calendar, finish) : 0;
  const unlimited = () => new Array<number>(tasks.length).fill(Infinity);
  const counts: Record<Edge, number[]> = { start: unlimited(), end: unlimited() };
  const walls: Record<Edge, Wall[]> = { start: unlimited(), end: unlimited() };
  const slack = new Array<number>(tasks.length).fill(0);

  function latestCount(index: number, minutes: number): number {
    const [startWall, endWall] = [walls.start[index]!, walls.end[index]!];
    let latest = Math.min(counts.start[index]!, Math.min(counts.end[index]!, finishCount) - minutes);
    if (startWall !== Infinity) latest = Math.min(latest, lastStartCount(calendar, startWall));
    return endWall === Infinity ? latest : Math.min(latest, workCount(calendar, endWall) - minutes);
  }

  function latestWall(index: number, task: Task): Wall {
    const limitOf = (edge: Edge) => {
      const count = counts[edge][index]!;
      return Math.min(walls[edge][index]!, count === Infinity ? finish : startAtCount(calendar, count), finish);
    };
    const end = limitOf('end');
    const latest = Math.min(limitOf('start'), task.minutes > 0 ? startForEnd(calendar, task, end) : end);
    if (task.durationMode === 'elapsed' || snapStart(calendar, latest, task) === latest) return latest;
    return endAtCount(calendar, workCount(calendar, latest)) - (task.milestone ? 0 : 1);
  }

  function limit(limits: number[], source: number, value: number): void {
    if (value < limits[source]!) limits[source] = value;
  }

  /** A link may lead to this count at the latest. */
  function limitByCount(source: number, edge: Edge, minutes: number, mode: DurationMode, latest: number): void {
    if (mode === 'working') limit(counts[edge], source, latest - minutes);
    else limit(walls[edge], source, startAtCount(calendar, latest) - minutes);
  }

  function limitByWall(source: number, edge: Edge, minutes: number, mode: DurationMode, latest: Wall, close: boolean) {
    if (mode === 'elapsed') limit(walls[edge], source, latest - minutes);
    else
      limit(counts[edge], source, (close ? workCount(calendar, latest) : lastStartCount(calendar, latest)) - minutes);
  }

  for (let step = tasks.length - 1; step >= 0; step--) {
    const index = outline.linkOrder[step]!;
    const task = tasks[index]!;
    const { record, minutes } = task;
    const counted = isCounted(task, minutes);
    const latest = counted ? latestCount(index, minutes) : latestWall(index, task);
    slack[index] = Math.max(0, (counted ? latest : workCount(calendar, latest)) - positions[index]!.startCount);
    if (isFixed(record, task.status)) continue;

    const parent = outline.parents[index]!;
    if (parent >= 0 && record.gapValue !== null) {
      const edge = record.follows ?? 'start';
      const gap = distanceMinutes(calendar, record.gapValue, record.gapUnit, record.gapMode);
      if (counted) limitByCount(parent, edge, gap, record.gapMode, latest);
      else limitByWall(parent, edge, gap, record.gapMode, latest, task.milestone && record.atClose);
      if (!counted && edge === 'end' && gap === 0) limit(walls.end, parent, latest);
    }
    const waits = outline.waits[index]!;
    for (let wait = 0; wait < waits.length; wait++) {
      const { source, link } = waits[wait]!;
      const edge = sourceEdge(link);
      const lag = distanceMinutes(calendar, link.lagValue, link.lagUnit, link.lagMode);
      const bound = targetEdge(link) === 'end' ? latest + minutes : latest;
      if (counted) limitByCount(source, edge, lag, link.lagMode, bound);
      else limitByWall(source, edge, lag, lag === 0 ? 'elapsed' : link.lagMode, bound, edge === 'end');
    }
  }
  return slack;
}

const known = new WeakMap<readonly Position[], readonly number[]>();

/** By task: the working minutes by which it can slip before the finish moves. It is worked out when first asked for. */
export function slackByTask(plan: Scheduled): readonly number[] {
  let slack = known.get(plan.positions);
  if (!slack) known.set(plan.positions, (slack = computeSlack(plan)));
  return slack;
}

export const slackOf = (plan: Scheduled, { id }: Task): number => slackByTask(plan)[plan.outline.indexOf.get(id)!]!;

export const isCritical = (plan: Scheduled, task: Task): boolean =>
  task.status !== 'complete' && slackOf(plan, task) === 0;
