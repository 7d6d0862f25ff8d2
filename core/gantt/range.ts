/** A stretch of one axis, with both its ends. */
export type Range = readonly [from: number, to: number];

/** Whether the outer range holds the inner, with this much to spare on each side. */
export function contains(outer: Range, inner: Range, spare: number): boolean {
  'worklet';
  return outer[0] <= inner[0] - spare && outer[1] >= inner[1] + spare;
}

/**
 * What to draw of an axis: the view with `spare` on each side, and `lead` more on the side that it is moving to. A view
 * that stands keeps what was drawn for it, and one that has jumped gets no lead, so that it shows sooner.
 */
export function rangeToDraw(view: Range, spare: number, lead: number, before?: { view: Range; drawn: Range }): Range {
  'worklet';
  const [from, to] = view;
  const moved = before ? (from + to - before.view[0] - before.view[1]) / 2 : 0;
  if (before && moved === 0 && contains(before.drawn, view, spare)) return before.drawn;
  const ahead = Math.abs(moved) > to - from ? 0 : lead;
  return [from - spare - (moved < 0 ? ahead : 0), to + spare + (moved > 0 ? ahead : 0)];
}

/** The numbers of the first and the last block of a given size that a range touches. */
export function blocksOver([from, to]: Range, size: number): Range {
  'worklet';
  return [Math.floor(from / size), Math.floor(to / size)];
}

/** The whole of those blocks, for a range of whole numbers. */
export function roundOutward(range: Range, size: number): Range {
  'worklet';
  const [first, last] = blocksOver(range, size);
  return [first * size, (last + 1) * size - 1];
}
