import { FactsWriter } from '../merge/facts';
import { stampOf } from '../merge/stamps';
import type { Facts, Stamps, Stored } from '../model/records';
import { derivePlan } from '../plan/derive';
import { measureGap } from '../plan/gap';
import { findTask, type TaskRecord } from '../plan/plan';
import { positionOf } from '../plan/position';
import { spanOf, storableStart } from '../time/schedule';

/** Schema 1 stored every task's start, and had fewer and larger field groups. */

/** The groups of schema 2 that each of those became. */
const NEW_GROUPS: Record<string, readonly string[]> = {
  calendar: ['timeZone', 'workDays', 'hours'],
  start: ['placement'],
  parentId: [],
  duration: ['duration', 'durationMode'],
  progress: ['status', 'percent'],
};

const upgradeStamps = (stamps: Stamps): Stamps =>
  Object.fromEntries(
    Object.entries(stamps).flatMap(([group, stamp]) => (NEW_GROUPS[group] ?? [group]).map((name) => [name, stamp])),
  ) as Stamps;

function withTasks(facts: Facts, change: (record: TaskRecord) => TaskRecord): Facts {
  return { ...facts, tasks: facts.tasks.with(facts.tasks.values().map(change)) };
}

/**
 * A project's records of schema 1 in schema 2, with every date as it was: each link gets its edge and gap, and each
 * completed task its actual start. Read them with `applyRecords`, which gives them the new fields' defaults.
 */
export function upgradeFacts(facts: Facts): Facts {
  const [project]: Stored<'project'>[] = facts.project.values();
  if (!project) return facts;
  // No link has a gap yet, so each task stands at its own start. A cycle loses the link that it lost before.
  const plan = derivePlan(
    withTasks(facts, (record) => ({ ...record, stamps: { ...record.stamps, placement: stampOf(record, 'parentId') } })),
  );
  const { calendar } = plan;
  const writer = new FactsWriter(
    withTasks(facts, (record) => {
      const { start } = spanOf(calendar, record);
      const isComplete = (findTask(plan, record.id) ?? record).status === 'complete';
      const parentId = plan.outline.ignoredParents.has(record.id) ? null : record.parentId;
      const parent = parentId === null ? undefined : facts.tasks.get(parentId);
      return {
        ...record,
        parentId,
        ...(parent && measureGap(calendar, record, positionOf(calendar, spanOf(calendar, parent)), start)),
        // A change to the calendar that is still queued counts from the start as it was stored.
        start: record.start,
        actualStart: isComplete ? storableStart(start) : null,
        lastStart: record.deleted ? storableStart(start) : null,
        stamps: upgradeStamps(record.stamps),
      };
    }),
  );
  writer.set('project', { ...project, stamps: upgradeStamps(project.stamps) });
  return writer.finish();
}
