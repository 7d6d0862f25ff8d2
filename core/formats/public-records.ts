import { taskColour } from '../model/colours';
import { perTable, type Values } from '../model/groups';
import type { Stored, Table } from '../model/records';
import { gapOf, ownStart } from '../plan/dependencies';
import { shownProject } from '../plan/derive';
import { offsetFromParent } from '../plan/family';
import { byId, type Link, type Plan, type Project, type Task } from '../plan/plan';
import { isCritical, slackOf } from '../plan/slack';
import { instantIso } from '../time/iso';
import { instantsOf, storableStart } from '../time/schedule';
import type { Zone } from '../time/zone';
import { timestamp, writeValue } from './values';

/** Records as other programs see them, in files and over HTTP: derived fields filled in, dates as ISO text. */

/** What only the server knows of a project. */
export interface Ownership {
  ownerId: string;
  version: number;
}

export type PublicRecord = { id: string } & Record<string, unknown>;

const publicFields = perTable((fields) => fields.filter(([name, { internal }]) => !internal && name !== 'deleted'));

/** Every declared field that is not internal. Where `shown` has a value for it, that is taken in place of the record's. */
function publicRecord(table: Table, record: Stored, zone?: Zone, shown: object = record): PublicRecord {
  const result: PublicRecord = { id: record.id };
  for (const [name, field] of publicFields(table)) {
    result[name] = writeValue(field, (name in shown ? (shown as Values) : (record as Values))[name], zone);
  }
  result.updatedAt = timestamp(record.updatedAt);
  return result;
}

export function publicProject(project: Project, { ownerId, version }: Ownership) {
  return { ...publicRecord('project', shownProject(project)), ownerId, version, deleted: project.deleted };
}

export function publicTask(plan: Plan, task: Task): PublicRecord {
  const { zone } = plan.calendar;
  const gap = gapOf(plan, task);
  const own = gap ? null : storableStart(ownStart(plan, task));
  return Object.assign(publicRecord('tasks', task.record, zone, task), {
    projectId: plan.project.id,
    end: instantIso(zone, instantsOf(plan.calendar, task).end),
    notBefore: own === null ? null : instantIso(zone, zone.toInstant(own)),
    follows: gap?.follows ?? null,
    gapValue: gap?.value ?? null,
    gapUnit: gap?.unit ?? null,
    gapMode: gap?.mode ?? null,
    atClose: gap !== null && task.milestone && task.record.atClose,
    offsetFromParent: offsetFromParent(plan, task),
    colour: taskColour(task),
    colourFollowsStatus: task.colour === null,
    percentSource: task.percentSource,
    slackMinutes: slackOf(plan, task),
    critical: isCritical(plan, task),
  });
}

export type ListTable = Exclude<Table, 'project'>;

const byAge = (a: Link, b: Link) => a.stamps.created[0] - b.stamps.created[0] || byId(a, b);

/** The records that a plan shows, in their order. Waits of deleted tasks, and those that a cycle has lost, are out. */
const SHOWN: Record<Exclude<ListTable, 'tasks'>, (plan: Plan) => readonly Stored[]> = {
  phases: (plan) => plan.phases,
  resources: (plan) => plan.resources,
  specialDays: (plan) => plan.specialDays,
  todos: (plan) => plan.tasks.flatMap((task) => task.todos),
  links: (plan) => plan.outline.waits.flatMap((waits) => waits.map(({ link }) => link).sort(byAge)),
  agreedPlans: (plan) => (plan.agreedPlan ? [plan.agreedPlan] : []),
};

/** The live records of a plan, or `only` those with the given ids. */
export function publicPlan(plan: Plan, ownership: Ownership, only?: { [T in Table]?: ReadonlySet<string> }) {
  const projectId = plan.project.id;
  function wanted<R extends { id: string }>(table: ListTable, shown: (plan: Plan) => readonly R[]): readonly R[] {
    const ids = only?.[table];
    return ids ? shown(plan).filter(({ id }) => ids.has(id)) : only ? [] : shown(plan);
  }
  const list = (table: keyof typeof SHOWN): PublicRecord[] =>
    wanted(table, SHOWN[table]).map((record) =>
      Object.assign(publicRecord(table, record, plan.calendar.zone), table !== 'todos' && { projectId }),
    );
  const lists: Record<ListTable, PublicRecord[]> = {
    phases: list('phases'),
    resources: list('resources'),
    tasks: wanted('tasks', () => plan.tasks).map((task) => publicTask(plan, task)),
    todos: list('todos'),
    links: list('links'),
    specialDays: list('specialDays'),
    agreedPlans: list('agreedPlans'),
  };
  return { project: publicProject(plan.project, ownership), ...lists };
}
