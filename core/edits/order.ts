/** Orders are gapped, so that a moved or inserted item is the only one to be written. */
export const ORDER_GAP = 1024;

/** The positions of a longest rising run among the known values. */
function longestRise(orders: readonly (number | undefined)[]): number[] {
  const tails: number[] = [];
  const previous: (number | undefined)[] = [];
  orders.forEach((order, index) => {
    if (order === undefined) return;
    let low = 0;
    for (let high = tails.length; low < high;) {
      const middle = (low + high) >> 1;
      if (orders[tails[middle]!]! < order) low = middle + 1;
      else high = middle;
    }
    previous[index] = tails[low - 1];
    tails[low] = index;
  });
  const run: number[] = [];
  for (let index = tails[tails.length - 1]; index !== undefined; index = previous[index]) run.push(index);
  return run.reverse();
}

/**
 * Rising orders for a list in its new sequence, given each item's present order (undefined for a new or moved one).
 * As many as possible stay as they are; only when a gap has run out is the whole list numbered anew.
 */
export function assignOrders(orders: readonly (number | undefined)[]): number[] {
  const assigned: number[] = [];
  for (const kept of [...longestRise(orders), orders.length]) {
    const slots = kept - assigned.length + 1;
    const next = orders[kept];
    const low = assigned[assigned.length - 1] ?? (next === undefined ? 0 : next - slots * ORDER_GAP);
    const step = next === undefined ? ORDER_GAP : Math.floor((next - low) / slots);
    if (step < 1 || !Number.isSafeInteger(Math.abs(low) + slots * step)) {
      return orders.map((_, index) => (index + 1) * ORDER_GAP);
    }
    for (let slot = 1; slot < slots; slot++) assigned.push(low + slot * step);
    if (next !== undefined) assigned.push(next);
  }
  return assigned;
}
