import type { StampedChange } from '@/core/model/changes';
import type { ChangeResult } from '@/core/sync/protocol';
import { inSendingOrder, type Action } from '../storage/actions';

export interface Outgoing {
  readonly action: Action;
  readonly change: StampedChange;
}

export interface Answers {
  readonly taken: readonly Outgoing[];
  readonly refused: readonly Outgoing[];
}

const MOST_CHANGES = 500;
/** Of notes, the only long text. With the count above, a request stays well under a proxy's usual 1 MB. */
const MOST_CHARACTERS = 100_000;

/**
 * Cuts a project's queue into bounded batches. An action may span several, and stays in the queue until all its
 * changes are answered. How far it has got is not stored: after a crash it is sent again, which changes nothing.
 */
export class Outbox {
  /** Since actions were last taken off the queue. */
  answers: { taken: Outgoing[]; refused: Outgoing[] } = { taken: [], refused: [] };
  private readonly answered = new Map<string, number>();
  private readonly refused = new Set<string>();
  private limit = MOST_CHANGES;

  next(queue: readonly Action[]): Outgoing[] {
    const batch: Outgoing[] = [];
    let characters = 0;
    for (const action of inSendingOrder(queue)) {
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

  noteAnswers(batch: readonly Outgoing[], results: readonly ChangeResult[]): void {
    batch.forEach((outgoing, index) => {
      const { id } = outgoing.action;
      const isTaken = results[index]!.status === 200;
      this.answered.set(id, (this.answered.get(id) ?? 0) + 1);
      this.answers[isTaken ? 'taken' : 'refused'].push(outgoing);
      if (!isTaken) this.refused.add(id);
    });
    this.limit = Math.min(MOST_CHANGES, this.limit * 2);
  }

  finished(queue: readonly Action[]): Action[] {
    return queue.filter(({ id, changes }) => (this.answered.get(id) ?? 0) >= changes.length);
  }

  someRefused(actions: readonly Action[]): boolean {
    return actions.some(({ id }) => this.refused.has(id));
  }

  forget(actions: readonly Action[]): void {
    for (const { id } of actions) {
      this.answered.delete(id);
      this.refused.delete(id);
    }
    this.answers = { taken: [], refused: [] };
  }

  /** For a restored server, which may have lost the batches that it answered. */
  startOver(): void {
    this.answered.clear();
    this.refused.clear();
    this.answers = { taken: [], refused: [] };
  }
}
