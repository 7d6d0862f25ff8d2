import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EditContext } from '@/core/edits/draft';
import { revertStep, stepOf, type Step } from '@/core/edits/undo';
import { applyChanges, applyRecords } from '@/core/merge/facts';
import { stampChanges } from '@/core/merge/stamps';
import type { Change, StampedChange } from '@/core/model/changes';
import { NO_FACTS, type Facts, type RecordLists } from '@/core/model/records';
import { derivePlan } from '@/core/plan/derive';
import type { Plan } from '@/core/plan/plan';
import { DEFAULT_PREFS, readPrefs, type ViewPrefs } from '@/core/queries/prefs';
import type { KeyValueStore } from '@/platform/storage.types';
import type { Action } from './storage/actions';
import type { Coverage } from './storage/coverage';
import { readDocument, writeDocument } from './storage/documents';
import { Journal } from './storage/journal';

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

/** Records from the server. */
export interface Arrival {
  records: RecordLists;
  coverage: Coverage;
}

const HISTORY_LENGTH = 200;

const withActions = (facts: Facts, actions: readonly Action[]): Facts =>
  applyChanges(
    facts,
    actions.flatMap((action) => action.changes),
  );

/** One project in memory: the snapshot plus the queue, its undo history and its view preferences. */
export class ProjectStore {
  readonly state: StoreApi<ProjectState>;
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
    const plan = derivePlan(facts);
    this.state = createStore<ProjectState>(() => ({ plan, prefs, undoable: [], redoable: [], saveFailed: false }));
  }

  /** Undefined if nothing of the project has been stored whole, or has `arrived` now. A failed read rejects. */
  static async load(
    id: string,
    prefix: string,
    environment: ProjectEnvironment,
    arrived?: Arrival,
  ): Promise<ProjectStore | undefined> {
    const journal = new Journal(environment.storage, prefix, environment);
    const [prefs] = await Promise.all([
      readDocument<object>(environment.storage, `${prefix}prefs`),
      arrived ? journal.readPastDamage() : journal.read(),
    ]);
    if (arrived) await journal.absorb(arrived.records, arrived.coverage);
    // Sweeping only frees space, and is tried again at the next launch.
    journal.sweep().catch(() => {});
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

  /** Shows one user action at once, and resolves to whether it has been stored. */
  commit(changes: readonly Change[], label: string): Promise<boolean> {
    if (changes.length === 0) return this.save();
    const entry = { step: stepOf(this.plan.facts, changes), label };
    const undoable = [...this.state.getState().undoable.slice(1 - HISTORY_LENGTH), entry];
    return this.enqueue(changes, { undoable, redoable: [] });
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
  async receive({ records, coverage }: Arrival): Promise<void> {
    const { position } = this.journal;
    // They are shown also if storing them fails halfway, since the base may hold them by then.
    await this.journal.absorb(records, coverage).finally(() => {
      const plan = derivePlan(applyRecords(this.plan.facts, records), this.plan);
      if (plan !== this.plan) this.state.setState({ plan });
    });
    if (this.journal.position !== position) this.environment.onWritten(this.id);
  }

  /** Takes answered actions off the queue. What the server has refused of them leaves the screen. */
  async settle(actions: readonly Action[], someRefused: boolean): Promise<void> {
    if (actions.length === 0) return;
    await this.journal.remove(actions);
    if (someRefused) this.rebuild();
    this.environment.onWritten(this.id);
  }

  /** Queues changes that the server once had. */
  async resend(changes: readonly StampedChange[]): Promise<void> {
    const { newId, now } = this.environment;
    if (changes.length) await this.journal.append({ id: newId(), queuedAt: now(), changes, resent: true });
  }

  private rebuild(): void {
    const facts = withActions(this.journal.base, [...this.journal.queue, ...this.unsaved]);
    this.state.setState({ plan: derivePlan(facts, this.plan) });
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

  private enqueue(changes: readonly Change[], history: Partial<ProjectState>): Promise<boolean> {
    const { plan } = this;
    const action = actionFor(plan.facts, changes, this.environment, this.unsaved.at(-1) ?? this.journal.queue.at(-1));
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

function actionFor(facts: Facts, changes: readonly Change[], context: EditContext, previous?: Action): Action {
  const id = context.newId();
  const now = context.now();
  return { id, queuedAt: Math.max(now, (previous?.queuedAt ?? 0) + 1), changes: stampChanges(facts, changes, id, now) };
}
