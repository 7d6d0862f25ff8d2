const BUCKETS = 256;

function bucketOf(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash = (hash * 31 + id.charCodeAt(index)) % BUCKETS;
  return hash;
}

/**
 * An unchanging map of records by id. Tombstones only ever grow in number, so they are kept apart and in buckets:
 * an edit copies the live records and at most a few buckets.
 */
export class RecordTable<R extends { readonly id: string; readonly deleted: boolean }> {
  static readonly EMPTY = new RecordTable<never>(new Map<string, never>(), [], 0);

  private constructor(
    readonly live: ReadonlyMap<string, R>,
    /** It keeps its identity until a tombstone comes, goes or changes. */
    readonly tombstoneBuckets: readonly (ReadonlyMap<string, R> | undefined)[],
    /** Tombstones included. */
    readonly size: number,
  ) {}

  get(id: string): R | undefined {
    return this.live.get(id) ?? this.tombstone(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  tombstones(): R[] {
    return this.tombstoneBuckets.flatMap((bucket) => (bucket ? Array.from(bucket.values()) : []));
  }

  /** The live records, then the tombstones. */
  values(): R[] {
    return Array.from(this.live.values()).concat(this.tombstones());
  }

  /** The table with these records in place of those with their ids. */
  with(records: readonly R[]): RecordTable<R> {
    let live: Map<string, R> | undefined;
    let buckets: (ReadonlyMap<string, R> | undefined)[] | undefined;
    let { size } = this;
    const ownBucket = (id: string) => {
      const index = bucketOf(id);
      buckets ??= this.tombstoneBuckets.slice();
      if (buckets[index] === this.tombstoneBuckets[index]) buckets[index] = new Map(buckets[index]);
      return buckets[index] as Map<string, R>;
    };
    records.forEach((record) => {
      const { id } = record;
      const wasLive = this.live.has(id);
      const wasDeleted = !wasLive && this.tombstone(id) !== undefined;
      if (!wasLive && !wasDeleted) size++;
      if (record.deleted) {
        ownBucket(id).set(id, record);
        if (wasLive) (live ??= new Map(this.live)).delete(id);
      } else {
        (live ??= new Map(this.live)).set(id, record);
        if (wasDeleted) ownBucket(id).delete(id);
      }
    });
    return new RecordTable(live ?? this.live, buckets ?? this.tombstoneBuckets, size);
  }

  private tombstone(id: string): R | undefined {
    return this.size === this.live.size ? undefined : this.tombstoneBuckets[bucketOf(id)]?.get(id);
  }
}
