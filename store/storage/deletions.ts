import { isLater, stampOf } from '@/core/merge/stamps';
import type { StampedChange } from '@/core/model/changes';
import type { Stored } from '@/core/model/records';
import type { KeyValueStore } from '@/platform/storage.types';
import { readDocument, writeDocument } from './documents';

const STEPS = ['deleted', 'erased'] as const;

/**
 * What stays of a deleted project once it has left the device: the change that deleted or erased it, and none of its
 * text. A server that is restored from an older backup gets that change again.
 */
export class Deletions {
  private keys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Takes the keys of the whole account. */
  load(keys: readonly string[]): void {
    this.keys = new Set(keys.filter((key) => key.startsWith(this.prefix)));
  }

  async remember(project: Stored<'project'>): Promise<void> {
    const step = project.erased ? 'erased' : 'deleted';
    const [updatedAt, id] = stampOf(project, step);
    const change: StampedChange = { id, table: 'project', recordId: project.id, fields: { [step]: true }, updatedAt };
    await writeDocument(this.storage, this.keyOf(project.id, step), change);
    this.keys.add(this.keyOf(project.id, step));
  }

  wasErased(id: string): boolean {
    return this.keys.has(this.keyOf(id, 'erased'));
  }

  /** The changes that the server's record of a project lacks. None if the project was restored on purpose. */
  async missingFrom(project: Stored<'project'>): Promise<StampedChange[]> {
    const missing: StampedChange[] = [];
    for (const step of STEPS) {
      const key = this.keyOf(project.id, step);
      const change = this.keys.has(key) ? await readDocument<StampedChange>(this.storage, key) : undefined;
      if (change && isLater([change.updatedAt, change.id], stampOf(project, step))) missing.push(change);
    }
    return missing;
  }

  private keyOf(id: string, step: (typeof STEPS)[number]): string {
    return `${this.prefix}${id}/${step}`;
  }
}
