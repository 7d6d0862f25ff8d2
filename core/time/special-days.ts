import type { Day } from './wall';

/** A named range of dates that is off or worked, whatever the weekday. Both ends are included. */
export interface SpecialRange {
  readonly name: string;
  readonly from: Day;
  readonly to: Day;
  readonly working: boolean;
}

/** Days from `from` up to the next stretch. Without a special range, the working week decides which are worked. */
export interface Stretch {
  readonly from: Day;
  readonly special: SpecialRange | undefined;
}

/** Where ranges overlap, a day off wins. Among equals the shorter one names the day. */
const outranks = (a: SpecialRange, b: SpecialRange) =>
  (Number(a.working) - Number(b.working) || a.to - a.from - (b.to - b.from) || (a.name < b.name ? -1 : 1)) < 0;

/** Adds a range to a list in which each outranks those before it. */
function insertByRank(ranked: SpecialRange[], range: SpecialRange): void {
  let low = 0;
  for (let high = ranked.length; low < high;) {
    const middle = (low + high) >> 1;
    if (outranks(range, ranked[middle]!)) low = middle + 1;
    else high = middle;
  }
  ranked.splice(low, 0, range);
}

/** Cuts all time into stretches that do not overlap, in order. The first has no beginning. */
export function stretchesOf(ranges: readonly SpecialRange[]): Stretch[] {
  const sorted = ranges.slice().sort((a, b) => a.from - b.from);
  const stretches: Stretch[] = [{ from: -Infinity, special: undefined }];
  /** The ranges that have begun. One that is over is dropped only once nothing outranks it. */
  const begun: SpecialRange[] = [];
  let special: SpecialRange | undefined;
  let next = 0;
  while (next < sorted.length || special) {
    const day = Math.min(sorted[next]?.from ?? Infinity, special ? special.to + 1 : Infinity);
    while (sorted[next]?.from === day) insertByRank(begun, sorted[next++]!);
    while (begun.length > 0 && begun[begun.length - 1]!.to < day) begun.pop();
    special = begun[begun.length - 1];
    if (special !== stretches[stretches.length - 1]!.special) stretches.push({ from: day, special });
  }
  return stretches;
}
