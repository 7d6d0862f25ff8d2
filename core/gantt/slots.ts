/** Hands out numbered slots to things that come and go. Each keeps its slot, and one that comes takes a free one. */
export class Slots {
  private held: unknown[] = [];

  /** For each slot, the index in `ids` of what it holds now, or −1. There are never fewer slots than before. */
  fill(ids: readonly unknown[]): number[] {
    const waiting = new Map(ids.map((id, index) => [id, index]));
    const slots = this.held.map((id) => {
      const index = waiting.get(id) ?? -1;
      waiting.delete(id);
      return index;
    });
    let free = 0;
    waiting.forEach((index) => {
      while (free < slots.length && slots[free]! >= 0) free++;
      slots[free] = index;
    });
    this.held = slots.map((index) => ids[index]);
    return slots;
  }
}
