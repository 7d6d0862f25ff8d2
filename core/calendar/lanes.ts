/** From `from` up to, but not including, `to`. */
export interface Interval {
  from: number;
  to: number;
}

export const overlap = (a: Interval, b: Interval): boolean => a.from < b.to && b.from < a.to;

/** Puts each item in turn into the first lane where it overlaps none. Those that fit no lane are returned apart. */
export function packLanes<Item extends Interval>(
  items: readonly Item[],
  most: number,
): { lanes: Item[][]; left: Item[] } {
  const lanes: Item[][] = [];
  const left: Item[] = [];
  for (const item of items) {
    const free = lanes.find((lane) => !lane.some((other) => overlap(item, other)));
    if (free) free.push(item);
    else if (lanes.length < most) lanes.push([item]);
    else left.push(item);
  }
  return { lanes, left };
}
