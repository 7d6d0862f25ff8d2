import type { KeyValueStore } from '@/platform/storage.types';
import { readDocument, writeDocument } from '../storage/documents';

/** A reply's travel time blurs the reading, so a smaller difference is left alone. */
const TOLERANCE_MS = 1000;

/** The device's clock, corrected by the server's, so that "later" means the same on all devices. Also offline. */
export class ServerClock {
  private offset = 0;

  constructor(
    private readonly device: { storage: KeyValueStore; now(): number },
    private readonly key: string,
  ) {}

  now(): number {
    return this.device.now() + this.offset;
  }

  /** The next reply sets the clock again, so failing to read or keep the offset is no error. */
  async load(): Promise<void> {
    this.offset = (await readDocument<number>(this.device.storage, this.key).catch(() => undefined)) ?? this.offset;
  }

  /** `askedAt` is the device's own time at the start of the request. */
  async correct(serverTime: string, askedAt: number): Promise<void> {
    const halfTrip = (this.device.now() - askedAt) / 2;
    const offset = Math.round(Date.parse(serverTime) - askedAt - halfTrip);
    if (!(Math.abs(offset - this.offset) > TOLERANCE_MS + Math.abs(halfTrip))) return;
    this.offset = offset;
    await writeDocument(this.device.storage, this.key, offset).catch(() => {});
  }
}
