import type { KeyValueStore } from '@/platform/storage.types';
import { readDocument, writeDocument } from '../storage/documents';

/** A reply's travel time blurs the reading, so a smaller difference is left alone. */
const TOLERANCE_MS = 1000;
/** How stale the stored time of the last check may get. Storing every check would write every few seconds. */
const STORE_CHECK_EVERY_MS = 600_000;

interface Setting {
  /** How far the server's clock is ahead of the device's. */
  readonly offset: number;
  /** The server's time when the two were last compared. */
  readonly checkedAt: number;
}

/** A time, with what it takes to correct it later. */
export interface ClockReading extends Setting {
  readonly time: number;
}

/** The device's clock, corrected by the server's, so that "later" means the same on all devices. Also offline. */
export class ServerClock {
  private setting: Setting = { offset: 0, checkedAt: 0 };
  private stored = this.setting;

  constructor(
    private readonly device: { storage: KeyValueStore; now(): number },
    private readonly key: string,
  ) {}

  now(): number {
    return this.device.now() + this.setting.offset;
  }

  read(): ClockReading {
    return { ...this.setting, time: this.now() };
  }

  /** The next reply sets the clock again, so failing to read or keep the setting is no error. */
  async load(): Promise<void> {
    const stored = await readDocument<Setting | number>(this.device.storage, this.key).catch(() => undefined);
    if (stored === undefined) return;
    // Version 0.1 stored the offset alone.
    this.setting = this.stored = typeof stored === 'number' ? { offset: stored, checkedAt: 0 } : stored;
  }

  /** `askedAt` is the device's own time at the start of the request. */
  async correct(serverTime: string, askedAt: number): Promise<void> {
    const checkedAt = Date.parse(serverTime);
    const halfTrip = (this.device.now() - askedAt) / 2;
    const measured = Math.round(checkedAt - askedAt - halfTrip);
    const isOff = Math.abs(measured - this.setting.offset) > TOLERANCE_MS + Math.abs(halfTrip);
    this.setting = { offset: isOff ? measured : this.setting.offset, checkedAt };
    if (!isOff && Math.abs(checkedAt - this.stored.checkedAt) < STORE_CHECK_EVERY_MS) return;
    this.stored = this.setting;
    await writeDocument(this.device.storage, this.key, this.stored).catch(() => {});
  }
}
