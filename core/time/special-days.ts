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

/** Cuts all time into stretches that do not overlap, in order. The first has no beginning. */
export function stretchesOf(ranges: readonly SpecialRange[]): Stretch[] {
  const sorted = ranges.slice().sort((a, b) => a.from - b.from);
  const stretches: Stretch[] = [{ from: -Infinity, special: undefined }];
  let open: SpecialRange[] = [];
  let next = 0;
  while (next < sorted.length || open.length > 0) {
    let day = sorted[next]?.from ?? Infinity;
    for (let index = 0; index < open.length; index++) day = Math.min(day, open[index]!.to + 1);
    if (open.length > 0) open = open.filter((range) => range.to >= day);
    while (sorted[next]?.from === day) open.push(sorted[next++]!);
    let special = open[0];
    for (let index = 1; index < open.length; index++) if (outranks(open[index]!, special!)) special = open[index];
    if (special !== stretches[stretches.length - 1]!.special) stretches.push({ from: day, special });
  }
  return stretches;
}
