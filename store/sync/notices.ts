import { createStore } from 'zustand/vanilla';
import type { EditContext } from '@/core/edits/draft';
import { putNotesBack, restoreRecords } from '@/core/edits/restore';
import type { Change } from '@/core/model/changes';
import type { Values } from '@/core/model/groups';
import type { Facts } from '@/core/model/records';
import type { Plan } from '@/core/plan/plan';
import { pathOf, type RecordKey } from '@/core/sync/wire';
import type { KeyValueStore } from '@/platform/storage.types';
import { documentKey, readDocument, removeDocuments, writeDocument } from '../storage/documents';

export interface Subject extends RecordKey {
  readonly name: string;
}

/** What became of some of the user's work. */
export type Finding = { readonly subjects: readonly Subject[] } & (
  | {
      /** The server refused the edits; or it took them, but another device has deleted their records. */
      readonly kind: 'refused' | 'deleted';
    }
  | {
      /** Another device has replaced one task's notes without having seen this text. */
      readonly kind: 'notes';
      readonly text: string;
    }
  | {
      /** Another device has deleted their project or tasks for good. The changes would create them anew. */
      readonly kind: 'erased';
      readonly copy: { readonly projectId: string; readonly changes: readonly Change[] };
    }
);

export type Notice = Finding & { readonly id: string; readonly projectId: string };

/** Whether a notice offers a new project, rather than changes to its own. */
export const isProjectCopy = (notice: Notice): boolean =>
  notice.kind === 'erased' && notice.copy.projectId !== notice.projectId;

/** The changes that put back the work that a notice is about. */
export function changesOffered(plan: Plan, notice: Notice): readonly Change[] {
  if (notice.kind === 'erased') {
    // Another tab may have taken the offer. Writing the copies again would overrule what was done to them since.
    return notice.copy.changes.filter(({ table, recordId }) => !plan.facts[table].has(recordId));
  }
  if (notice.kind === 'notes') return putNotesBack(plan, notice.subjects[0]!.recordId, notice.text);
  return notice.kind === 'deleted' ? restoreRecords(plan, notice.subjects) : [];
}

function nameOf(facts: Facts, { table, recordId }: RecordKey): string {
  const link = table === 'links' ? facts.links.get(recordId) : undefined;
  if (link) return [link.fromId, link.toId].map((id) => facts.tasks.get(id)?.name).join(' → ');
  const record = facts[table].get(recordId) as Values | undefined;
  return String(record?.name ?? record?.text ?? facts.project.values()[0]?.name);
}

export const subjectOf = (facts: Facts, key: RecordKey): Subject => ({
  table: key.table,
  recordId: key.recordId,
  name: nameOf(facts, key),
});

export const pathOfKey = ({ table, recordId }: RecordKey) => pathOf(table, recordId);

export const distinct = <Key extends RecordKey>(keys: readonly Key[]): Key[] => [
  ...new Map(keys.map((key) => [pathOfKey(key), key])).values(),
];

const textOf = (finding: Finding) => (finding.kind === 'notes' ? finding.text : undefined);

/** An account's notices. They are stored until dismissed, so that closing the app does not swallow one. */
export class Notices {
  readonly state = createStore<{ notices: readonly Notice[] }>(() => ({ notices: [] }));

  constructor(
    private readonly device: EditContext & { storage: KeyValueStore },
    private readonly prefix: string,
  ) {}

  async load(): Promise<void> {
    const { storage } = this.device;
    const keys = (await storage.keys(this.prefix)).filter((key) => key === documentKey(key)).sort();
    const notices = await Promise.all(keys.map((key) => readDocument<Notice>(storage, key)));
    this.state.setState({ notices: notices.filter((notice) => notice !== undefined) });
  }

  about(projectId: string): Notice[] {
    return this.state.getState().notices.filter((notice) => notice.projectId === projectId);
  }

  /** Leaves out what the user is being told already, as when a batch is sent again. */
  async add(projectId: string, finding: Finding): Promise<void> {
    const alike = this.about(projectId).filter((one) => one.kind === finding.kind && textOf(one) === textOf(finding));
    const told = new Set(alike.flatMap(({ subjects }) => subjects.map(pathOfKey)));
    const subjects = finding.subjects.filter((subject) => !told.has(pathOfKey(subject)));
    if (subjects.length > 0) await this.store(projectId, { ...finding, subjects });
  }

  private async store(projectId: string, finding: Finding): Promise<void> {
    const notice = { ...finding, projectId, id: `${this.device.now()}-${this.device.newId()}` };
    await writeDocument(this.device.storage, this.prefix + notice.id, notice);
    this.state.setState(({ notices }) => ({ notices: [...notices, notice] }));
  }

  /** Takes subjects, with their names, out of a project's notices. A notice that is left with none is dismissed. */
  async prune(projectId: string, isObsolete: (notice: Notice, subject: Subject) => boolean): Promise<void> {
    for (const notice of this.about(projectId)) {
      const subjects = notice.subjects.filter((subject) => !isObsolete(notice, subject));
      if (subjects.length === notice.subjects.length) continue;
      if (subjects.length > 0) await this.store(projectId, { ...notice, subjects });
      await this.dismiss([notice]);
    }
  }

  /** One that cannot be removed is shown again at the next launch. */
  async dismiss(dismissed: readonly Notice[]): Promise<void> {
    if (dismissed.length === 0) return;
    this.state.setState(({ notices }) => ({ notices: notices.filter((notice) => !dismissed.includes(notice)) }));
    const keys = dismissed.map(({ id }) => this.prefix + id);
    await removeDocuments(this.device.storage, this.prefix, keys).catch(() => {});
  }
}
