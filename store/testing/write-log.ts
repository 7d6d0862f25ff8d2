import { expect } from 'vitest';
import { stampOf } from '@/core/merge/stamps';
import { groupOf, valueAt } from '@/core/model/groups';

const HELD = ['placement', 'actualStart', 'lastStart'];

const writerOf = (facts, { table, recordId, key }) => {
  const record = facts[table].get(recordId);
  return record && stampOf(record, groupOf(table, key))[1];
};

const describe = ({ who, id, table, recordId, key }) => `device ${who}'s ${id} to ${table}/${recordId}.${key}`;

/** Every value that a simulated user wrote, in the true order, to judge the merged plan by. */
export class WriteLog {
  writes = [];
  /** By device, every notice that it has shown. */
  notices = [];
  oldChangeIds = new Set();

  /** `before` is what the device showed, and `saved` resolves to whether the action was called saved. */
  add(who, changes, before, saved) {
    const order = (this.writes.at(-1)?.order ?? 0) + 1;
    for (const { id, table, recordId, fields, yields } of changes) {
      const creates = !before[table].has(recordId);
      for (const [key, value] of Object.entries(fields)) {
        const write = { who, order, id, table, recordId, key, value, yields, creates, before, saved };
        this.writes.push({ ...write, replaces: writerOf(before, write) });
      }
    }
  }

  /** For changes that were queued when the clock jumped: their times may be past telling. */
  doubtTimesOf(changeIds) {
    for (const write of this.writes) if (changeIds.includes(write.id)) write.timeInDoubt = true;
  }

  noteNotices(who, notices) {
    this.notices[who] = [...new Set([...(this.notices[who] ?? []), ...notices])];
  }

  /** Each saved edit survives, lost to a later edit of the same field, or was offered back. */
  async expectNothingLost(facts) {
    for (const write of this.writes) {
      if (!(await write.saved) || write.yields) continue;
      const holders = this.#holdersOf(write);
      const isErased = holders.some(({ table, recordId }) => facts[table].get(recordId)?.erased);
      const survives = writerOf(facts, write) === write.id;
      if (!isErased) this.#expectValueOrLaterEdit(facts, write, survives);
      if (!isErased && !survives && write.key === 'notes' && !write.creates) this.#expectNotesOffered(write);
      if (survives) for (const holder of holders) this.#expectRestoreOffered(facts, write, holder);
    }
  }

  async expectNothingReturned(facts) {
    for (const write of this.writes.filter(({ key, value }) => key === 'deleted' && value)) {
      const asked = this.#rivalsOf(write).some(({ value, creates }) => !value && !creates);
      if (!asked && (await write.saved)) expect(facts[write.table].get(write.recordId)?.deleted).not.toBe(false);
    }
  }

  #rivalsOf({ table, recordId, key }) {
    const group = groupOf(table, key);
    return this.writes.filter((w) => w.table === table && w.recordId === recordId && groupOf(table, w.key) === group);
  }

  #holdersOf({ table, recordId }) {
    const taskId = this.writes.find((w) => table === 'todos' && w.recordId === recordId && w.key === 'taskId')?.value;
    return [{ table, recordId }, ...(taskId ? [{ table: 'tasks', recordId: taskId }] : [])];
  }

  #expectValueOrLaterEdit(facts, write, survives) {
    const { table, recordId, key, value } = write;
    const record = facts[table].get(recordId);
    const winnerId = writerOf(facts, write);
    // An action of the older schema holds in place the tasks that it does not name, in its own name.
    if (this.oldChangeIds.has(winnerId) && HELD.includes(groupOf(table, key))) return;
    // A set that was written whole may have had members added or removed since.
    if (survives) return Array.isArray(value) || expect(valueAt(table, record, key)).toEqual(value);
    const rivals = this.#rivalsOf(write);
    const byId = (id) => rivals.find((rival) => rival.id === id);
    const winner = byId(winnerId);
    for (let seen = write.replaces; seen; seen = byId(seen)?.replaces) expect(winner.id).not.toBe(seen);
    if (!write.timeInDoubt)
      expect(winner.order, `${describe(write)} lost to ${describe(winner)}`).toBeGreaterThanOrEqual(write.order);
  }

  #expectNotesOffered(write) {
    const others = this.#rivalsOf(write).filter(({ id }) => id !== write.id);
    if (others.some(({ replaces, value }) => replaces === write.id || value.includes(write.value))) return;
    expect(
      this.notices[write.who].map(({ text }) => text),
      describe(write),
    ).toContain(write.value);
  }

  #expectRestoreOffered(facts, write, { table, recordId }) {
    const isDeleting = ({ key, value }) => (key === 'deleted' || key === 'erased') && value;
    if (!facts[table].get(recordId).deleted || this.writes.some((w) => w.id === write.id && isDeleting(w))) return;
    const deletions = this.writes.filter((w) => w.table === table && w.recordId === recordId && isDeleting(w));
    if (deletions.some(({ who, before }) => who === write.who || writerOf(before, write) === write.id)) return;
    const offered = this.notices[write.who].flatMap(({ kind, subjects }) => (kind === 'notes' ? [] : subjects));
    expect(offered, describe(write)).toContainEqual(expect.objectContaining({ table, recordId }));
  }
}
