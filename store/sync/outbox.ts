import type { StampedChange } from '@/core/model/changes';
import type { Action } from '../storage/actions';

export interface Outgoing {
  readonly action: Action;
  readonly change: StampedChange;
}

const MOST_CHANGES = 500;
/** Of notes, the only long field. With the count above, a request stays well under a proxy's usual 1 MB. */
const MOST_CHARACTERS = 100_000;

/**
 * Cuts a project's queue into bounded batches. An action may span several, and stays in the queue until all its
 * changes are answered. How far it has got is not stored: after a crash it is sent again, which changes nothing.
 */
export class Outbox {
  private readonly answered = new Map<string, number>();
  private readonly refused = new Set<string>();
  private limit = MOST_CHANGES;

  next(queue: readonly Action[]): Outgoing[] {
    const batch: Outgoing[] = [];
    let characters = 0;
    for (const action of [...queue.filter(({ resent }) => resent), ...queue.filter(({ resent }) => !resent)]) {
      for (let index = this.answered.get(action.id) ?? 0; index < action.changes.length; index++) {
        if (batch.length >= this.limit || characters >= MOST_CHARACTERS) return batch;
        const change = action.changes[index]!;
        batch.push({ action, change });
        if ('notes' in change.fields) characters += change.fields.notes?.length ?? 0;
      }
    }
    return batch;
  }

  /** After a batch was refused as a whole, smaller ones find the change that is at fault. */
  shrink(batch: readonly Outgoing[]): void {
    this.limit = Math.ceil(batch.length / 2);
  }

  noteAnswers(batch: readonly Outgoing[], refused: readonly Outgoing[]): void {
    for (const { action } of batch) this.answered.set(action.id, (this.answered.get(action.id) ?? 0) + 1);
    for (const { action } of refused) this.refused.add(action.id);
    this.limit = Math.min(MOST_CHANGES, this.limit * 2);
  }

  finished(queue: readonly Action[]): { actions: Action[]; someRefused: boolean } {
    const actions = queue.filter(({ id, changes }) => (this.answered.get(id) ?? 0) >= changes.length);
    return { actions, someRefused: actions.some(({ id }) => this.refused.has(id)) };
  }

  forget(actions: readonly Action[]): void {
    for (const { id } of actions) {
      this.answered.delete(id);
      this.refused.delete(id);
    }
  }
}
