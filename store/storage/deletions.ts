import { isLater, stampOf } from '@/core/merge/stamps';
import type { StampedChange } from '@/core/model/changes';
import type { Stored } from '@/core/model/records';
import type { KeyValueStore } from '@/platform/storage.types';
import { readDocument, writeDocument } from './documents';

/**
 * What stays of a deleted project once it has left the device: the change that deleted it, and none of its text. A
 * server that is restored from an older backup gets that change again.
 */
export class Deletions {
  private ids = new Set<string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
  ) {}

  /** Takes the keys of the whole account. */
  load(keys: readonly string[]): void {
    this.ids = new Set(keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length)));
  }

  async remember(project: Stored<'project'>): Promise<void> {
    const [updatedAt, id] = stampOf(project, 'deleted');
    const change: StampedChange = { id, table: 'project', recordId: project.id, fields: { deleted: true }, updatedAt };
    await writeDocument(this.storage, this.prefix + project.id, change);
    this.ids.add(project.id);
  }

  /** The changes that the server's record of a project lacks. None if the project was restored on purpose. */
  async missingFrom(project: Stored<'project'>): Promise<StampedChange[]> {
    if (!this.ids.has(project.id)) return [];
    const change = await readDocument<StampedChange>(this.storage, this.prefix + project.id);
    return change && isLater([change.updatedAt, change.id], stampOf(project, 'deleted')) ? [change] : [];
  }
}
