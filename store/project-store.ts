import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EditContext } from '@/core/edits/draft';
import { revertStep, stepOf, type Step } from '@/core/edits/undo';
import { holdsErased } from '@/core/merge/erasing';
import { applyChanges } from '@/core/merge/facts';
import type { Change, StampedChange } from '@/core/model/changes';
import { NO_FACTS, type Facts } from '@/core/model/records';
import { SCHEMA } from '@/core/model/schema';
import { derivePlan } from '@/core/plan/derive';
import type { Plan } from '@/core/plan/plan';
import { DEFAULT_PREFS, readPrefs, type ViewPrefs } from '@/core/queries/prefs';
import type { KeyValueStore } from '@/platform/storage.types';
import { isOld, stampAction, type Action } from './storage/actions';
import type { Position } from './storage/coverage';
import { readDocument, writeDocument } from './storage/documents';
import { Journal, type Arrival } from './storage/journal';
import { withActions } from './storage/replay';
import type { ServerClock } from './sync/clock';
import { applyWithoutEchoes } from './sync/echoes';
import { reviseStamps } from './sync/revise-stamps';

export interface HistoryEntry {
  readonly step: Step;
  /** What the user did, in their language. */
  readonly label: string;
}

export interface ProjectState {
  plan: Plan;
  prefs: ViewPrefs;
  undoable: readonly HistoryEntry[];
  redoable: readonly HistoryEntry[];
  /** A write has failed. What it held is still on screen, and is written with the next edit or by `save`. */
  saveFailed: boolean;
}

export interface ProjectEnvironment extends EditContext {
  storage: KeyValueStore;
  clock: ServerClock;
  /** Called after each write of the project's records. */
  onWritten(projectId: string): void;
  /** Called as the user edits, and again once the edit is in the queue. */
  onEdited(): void;
}

export interface Reverted {
  label: string;
  /** How many records kept a value that another device had set since. */
  left: number;
  saved: Promise<boolean>;
}

const HISTORY_LENGTH = 200;

/** One project in memory: the snapshot plus the queue, its undo history and its view preferences. */
export class ProjectStore {
  readonly state: StoreApi<ProjectState>;
  /** How much of the server's history the plan holds. It trails the journal's position while that is being stored. */
  private shown: Position;
  private unsaved: Action[] = [];
  private savedPrefs: ViewPrefs;
  private saving: Promise<boolean> = Promise.resolve(true);

  private constructor(
    readonly id: string,
    private readonly prefix: string,
    private readonly environment: ProjectEnvironment,
    readonly journal: Journal,
    facts: Facts,
    prefs: ViewPrefs,
  ) {
    this.savedPrefs = prefs;
    this.shown = journal.position;
    const plan = derivePlan(facts);
    this.state = createStore<ProjectState>(() => ({ plan, prefs, undoable: [], redoable: [], saveFailed: false }));
  }

  /**
   * `keys` are the project's in the storage. Undefined if nothing of it has been stored whole, or has `arrived` now.
   * A failed read rejects.
   */
  static async load(
    id: string,
    prefix: string,
    environment: ProjectEnvironment,
    keys: readonly string[],
    arrived?: Arrival,
  ): Promise<ProjectStore | undefined> {
    const journal = new Journal(environment.storage, prefix, environment);
    const [prefs] = await Promise.all([
      readDocument<object>(environment.storage, `${prefix}prefs`),
      arrived ? journal.readPastDamage(keys) : journal.read(keys),
    ]);
    if (arrived) await journal.absorb(arrived);
    // Sweeping only frees space, and is tried again at the next launch.
    journal.sweep(keys).catch(() => {});
    const facts = withActions(journal.base, journal.queue);
    if (facts.project.size === 0) return undefined;
    return new ProjectStore(id, prefix, environment, journal, facts, readPrefs(prefs ?? {}));
  }

  /** Resolves once the project is stored, and rejects if it could not be. */
  static async create(
    id: string,
    prefix: string,
    environment: ProjectEnvironment,
    changes: readonly Change[],
  ): Promise<ProjectStore> {
    const journal = new Journal(environment.storage, prefix, environment);
    const action = actionFor(NO_FACTS, changes, environment);
    await journal.append(action);
    environment.onWritten(id);
    environment.onEdited();
    return new ProjectStore(id, prefix, environment, journal, withActions(NO_FACTS, [action]), DEFAULT_PREFS);
  }

  get plan(): Plan {
    return this.state.getState().plan;
  }

  get hasUnsaved(): boolean {
    return this.unsaved.length > 0;
  }

  get hasUnsent(): boolean {
    return this.hasUnsaved || this.journal.queue.length > 0;
  }

  /** Those that the server has not answered, stored or not. */
  get actions(): Action[] {
    return [...this.journal.queue, ...this.unsaved];
  }

  /**
   * Shows one user action at once, and resolves to whether it has been stored. A form passes as `seen` the journal's
   * position when it opened, since its user has not seen what arrived behind it.
   */
  commit(changes: readonly Change[], label: string, seen?: Position): Promise<boolean> {
    if (changes.length === 0) return this.save();
    const entry = { step: stepOf(this.plan.facts, changes), label };
    const undoable = [...this.state.getState().undoable.slice(1 - HISTORY_LENGTH), entry];
    return this.enqueue(changes, { undoable, redoable: [] }, seen);
  }

  /** Deletes for good. The history goes too, since it holds the text. */
  erase(changes: readonly Change[]): Promise<boolean> {
    return this.enqueue(changes, { undoable: [], redoable: [] });
  }

  undo(): Reverted | undefined {
    return this.revert('undoable', 'redoable');
  }

  redo(): Reverted | undefined {
    return this.revert('redoable', 'undoable');
  }

  setPrefs(patch: Partial<ViewPrefs>): void {
    this.state.setState(({ prefs }) => ({ prefs: { ...prefs, ...patch } }));
    void this.save();
  }

  /** Writes whatever is not stored yet, in order, and resolves to whether that worked. */
  save(): Promise<boolean> {
    this.saving = this.saving
      .then(() => this.writeUnsaved())
      .then(
        () => true,
        () => false,
      )
      .then((saved) => {
        if (this.state.getState().saveFailed === saved) this.state.setState({ saveFailed: !saved });
        return saved;
      });
    return this.saving;
  }

  /** Takes in what another tab has stored. */
  async refresh(): Promise<void> {
    if (await this.journal.read()) this.rebuild();
  }

  /** Stores the server's records and joins them into what is shown, where all that is not new keeps its identity. */
  async receive(arrival: Arrival): Promise<void> {
    const { position } = this.journal;
    const removes = this.journal.isReplacedBy(arrival) || holdsErased(arrival.records);
    // They are shown also if storing them fails halfway, since the base may hold them by then.
    await this.journal.absorb(arrival).finally(() => {
      if (removes) return this.rebuild();
      this.shown = this.journal.position;
      const plan = derivePlan(applyWithoutEchoes(this.plan.facts, arrival.records), this.plan);
      if (plan !== this.plan) this.state.setState({ plan });
    });
    if (this.journal.position !== position) this.environment.onWritten(this.id);
  }

  /** Takes answered actions off the queue. Where the server has stored something else for them, that is shown. */
  async settle(actions: readonly Action[], someRefused: boolean): Promise<void> {
    await this.journal.remove(actions);
    const { base } = this.journal;
    const gotEarlierStamp = ({ table, recordId, updatedAt }: StampedChange) =>
      updatedAt > (base[table].get(recordId)?.updatedAt ?? 0);
    if (someRefused || actions.some((action) => isOld(action) || action.changes.some(gotEarlierStamp))) this.rebuild();
    this.environment.onWritten(this.id);
  }

  /** Queues changes that the server once had. */
  async resend(changes: readonly StampedChange[]): Promise<void> {
    if (changes.length === 0) return;
    const { newId, now } = this.environment;
    const queuedAt = queueTime(now(), this.journal.queue.at(-1));
    await this.journal.append({ id: newId(), schema: SCHEMA, queuedAt, changes, resent: true });
    this.rebuild();
  }

  /** Corrects the stamps that a wrong clock gave. Call it once the clock has been checked. */
  async reviseStamps(): Promise<void> {
    const revisions = reviseStamps(this.journal.base, this.journal.queue, this.environment.clock.read());
    if (!revisions) return;
    await this.journal.revise(revisions);
    this.rebuild();
    this.environment.onWritten(this.id);
  }

  private rebuild(): void {
    this.shown = this.journal.position;
    this.state.setState({ plan: derivePlan(withActions(this.journal.base, this.actions), this.plan) });
  }

  private revert(from: 'undoable' | 'redoable', to: 'undoable' | 'redoable'): Reverted | undefined {
    const state = this.state.getState();
    const entry = state[from].at(-1);
    if (!entry) return undefined;
    const { changes, left } = revertStep(state.plan.facts, entry.step);
    const reverse = changes.length ? [{ step: stepOf(state.plan.facts, changes), label: entry.label }] : [];
    const saved = this.enqueue(changes, { [from]: state[from].slice(0, -1), [to]: [...state[to], ...reverse] });
    return { label: entry.label, left, saved };
  }

  private enqueue(changes: readonly Change[], history: Partial<ProjectState>, seen = this.shown): Promise<boolean> {
    const { plan } = this;
    const previous = this.unsaved.at(-1) ?? this.journal.queue.at(-1);
    const action = { ...actionFor(plan.facts, changes, this.environment, previous), seen };
    if (changes.length) this.unsaved.push(action);
    this.environment.onEdited();
    this.state.setState({ ...history, plan: derivePlan(applyChanges(plan.facts, action.changes), plan) });
    return this.save();
  }

  private async writeUnsaved(): Promise<void> {
    const { journal, environment } = this;
    for (let action = this.unsaved[0]; action; action = this.unsaved[0]) {
      await journal.append(action);
      this.unsaved.shift();
      environment.onWritten(this.id);
      environment.onEdited();
    }
    const { prefs } = this.state.getState();
    if (prefs !== this.savedPrefs) await writeDocument(environment.storage, `${this.prefix}prefs`, prefs);
    this.savedPrefs = prefs;
  }
}

/** The queue is read back in the order of these times, so they rise even if the clock is put back. */
const queueTime = (now: number, previous?: Action) => Math.max(now, (previous?.queuedAt ?? 0) + 1);

function actionFor(
  facts: Facts,
  changes: readonly Change[],
  environment: ProjectEnvironment,
  previous?: Action,
): Action {
  const id = environment.newId();
  const clock = environment.clock.read();
  const queuedAt = queueTime(clock.time, previous);
  return { id, schema: SCHEMA, queuedAt, clock, changes: stampAction(facts, changes, id, clock.time) };
}
