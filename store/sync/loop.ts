import type { AccountSync } from './account-sync';
import { isCutOff } from './sync-state';

/** Sending waits until the user has paused this long, so that it never competes with drawing an edit. */
const QUIET_MS = 300;
/** But no longer than this while edits keep coming. */
const LONGEST_WAIT_MS = 2000;
const POLL_MS = 2000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 8000;

export interface LoopEvents {
  /** Whether the user can see the app. While not, nothing is polled, but queued edits are still sent. */
  isVisible(): boolean;
  onUnauthorized(): void;
  /** After each round that reached the server. */
  onReached(): void;
}

/**
 * Decides when to sync: soon after an edit, every few seconds while visible, and with capped back-off on failure.
 * Android stops timers in the background, so there nothing that is to be sent waits for one.
 */
export class SyncLoop {
  private timer?: ReturnType<typeof setTimeout>;
  private quietTimer?: ReturnType<typeof setTimeout>;
  private onQuiet?: () => void;
  private running = false;
  private again = false;
  private stopped = false;
  private failures = 0;

  constructor(
    private readonly sync: AccountSync,
    private readonly events: LoopEvents,
  ) {}

  /** Syncs now or, during a round, right after it. Call it as the app enters or leaves the foreground. */
  wake(): void {
    this.failures = 0;
    this.sendNow();
  }

  noteEdit(): void {
    clearTimeout(this.quietTimer);
    if (this.events.isVisible()) this.quietTimer = setTimeout(() => this.sendNow(), QUIET_MS);
    else this.sendNow();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    clearTimeout(this.quietTimer);
    this.sync.close();
  }

  private sendNow(): void {
    clearTimeout(this.quietTimer);
    this.quietTimer = undefined;
    this.sync.publish();
    this.onQuiet?.();
    void this.run();
  }

  private readonly quiet = async (): Promise<void> => {
    if (this.quietTimer === undefined) return;
    let deadline: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((resolve) => {
      this.onQuiet = resolve;
      deadline = setTimeout(resolve, LONGEST_WAIT_MS);
    });
    clearTimeout(deadline);
  };

  private async run(): Promise<void> {
    this.again = this.running;
    if (this.running || this.stopped) return;
    clearTimeout(this.timer);
    this.running = true;
    const worked = await this.sync.round(this.quiet).catch(() => undefined);
    this.running = false;
    if (this.stopped) return;
    if (worked === undefined) return this.events.onUnauthorized();
    const state = this.sync.state.getState();
    if (!isCutOff(state)) this.events.onReached();
    if (this.again) return this.run();
    this.failures = worked ? 0 : this.failures + 1;
    const delay = worked ? POLL_MS : Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    if (this.events.isVisible() || state.waiting.length > 0) this.timer = setTimeout(() => void this.run(), delay);
  }
}
