import { blankTask } from '../edits/add-tasks';
import { Draft, type EditContext } from '../edits/draft';
import { ORDER_GAP } from '../edits/order';
import { planAfter } from '../edits/preview';
import { createProject } from '../edits/project';
import { checkLimit, RefusedFile } from '../files/causes';
import type { Steps } from '../files/steps';
import type { Change } from '../model/changes';
import { PALETTE } from '../model/colours';
import { TASK_DEFAULTS } from '../model/defaults';
import { LIMITS } from '../model/limits';
import { NO_FACTS, type TaskFields } from '../model/records';
import type { Plan } from '../plan/plan';
import { storableStart } from '../time/schedule';
import type { SpecialRange } from '../time/special-days';
import { flattenOutline } from './outline';
import { placeTasks } from './place';
import { remark, type Remarks } from './remarks';
import { shortened } from './shortened';
import type { SourceProject, SourceTask } from './source';

/** Writes a source's tasks as records. */

export interface Added {
  changes: Change[];
  /** Of the new tasks, in their order. */
  ids: string[];
  remarks: Remarks;
}

/** For the tasks that name no phase or resource. */
export type TaskDefaults = Partial<Pick<TaskFields, 'phaseId' | 'resourceIds'>>;

/** Gives the id for a name, in any letter case, and creates the record if the plan has none of that name. */
function idsByName(known: readonly { id: string; name: string }[], create: (name: string, count: number) => string) {
  const keyOf = (name: string) => name.slice(0, LIMITS.taskName).normalize('NFKC').toLowerCase();
  const ids = new Map(known.map(({ id, name }) => [keyOf(name), id]));
  return (name: string): string => {
    const key = keyOf(name);
    if (!ids.has(key)) ids.set(key, create(name, ids.size));
    return ids.get(key)!;
  };
}

const COLOURS = Object.values(PALETTE);

interface Extras extends TaskDefaults {
  /** To create even if no task has them. */
  resources?: readonly string[];
  remarks?: Remarks;
}

/** Appends the rows of an outline to a plan, with the phases, resources and links that they name. */
export function* addSourceTasks(
  plan: Plan,
  rows: readonly SourceTask[],
  context: EditContext,
  extras: Extras,
): Steps<Added> {
  const remarks = { ...extras.remarks };
  const tasks = flattenOutline(rows);
  checkLimit('tasks', tasks.length);
  for (const { resources } of tasks) checkLimit('resourcesPerTask', resources.length);
  const ids = tasks.map(() => context.newId());
  const blank = blankTask(plan, '', context.now()).record;
  const placed = yield* placeTasks(plan.calendar, tasks, ids, blank.start, remarks);

  const draft = new Draft(plan.facts);
  let records = tasks.length;
  function newId() {
    checkLimit('records', ++records);
    return context.newId();
  }
  const phaseId = idsByName(plan.phases, (name, count) => {
    const [id, order] = [newId(), (plan.phases.at(-1)?.order ?? 0) + (count + 1) * ORDER_GAP];
    draft.create('phases', id, { name: shortened(name, LIMITS.phaseName, remarks), order });
    return id;
  });
  const resourceId = idsByName(plan.resources, (name, count) => {
    const [id, colour] = [newId(), COLOURS[count % COLOURS.length]!];
    draft.create('resources', id, { name: shortened(name, LIMITS.resourceName, remarks), colour });
    return id;
  });
  // Records come after those that they refer to.
  extras.resources?.forEach((name) => resourceId(name));
  const noPhase = extras.phaseId === undefined && !tasks.some(({ phase }) => phase) ? blank.phaseId : extras.phaseId;
  const assigned = tasks.map(({ phase, resources }) => ({
    phaseId: phase ? phaseId(phase) : (noPhase ?? null),
    resourceIds: resources.length > 0 ? [...new Set(resources.map(resourceId))] : (extras.resourceIds ?? []),
  }));

  tasks.forEach(({ name, notes, flagged = false }, index) => {
    const { placement, length, progress, position } = placed[index]!;
    const overflow = name.length > LIMITS.taskName ? name : '';
    draft.create('tasks', ids[index]!, {
      ...TASK_DEFAULTS,
      name: shortened(name, LIMITS.taskName, remarks),
      notes: shortened([overflow, notes].filter(Boolean).join('\n'), LIMITS.notes, remarks),
      ...placement,
      ...length,
      ...progress,
      ...assigned[index],
      actualStart: progress.status === 'complete' ? position.start : null,
      flagged,
      order: blank.order + index * ORDER_GAP,
    });
  });
  // There may be 200,000, of which a draft would keep two more copies.
  const links = placed.flatMap(({ waits }) =>
    waits.map((fields): Change => ({ table: 'links', recordId: newId(), fields })),
  );

  const agreed = tasks.flatMap((task, index) => (task.agreed ? { id: ids[index]!, ...task.agreed } : []));
  if (agreed.length > 0) {
    draft.create('agreedPlans', newId(), {
      agreedAt: new Date(context.now()).toISOString(),
      taskIds: agreed.map(({ id }) => id),
      starts: agreed.map(({ start }) => storableStart(start)),
      ends: agreed.map(({ start, end }) => Math.max(start, end)),
    });
  }
  return { changes: draft.changes.concat(links), ids, remarks };
}

/** Of too many special days, those stay that lie nearest to the first task. */
function nearest({ specialDays, tasks }: SourceProject, remarks: Remarks): SpecialRange[] {
  const first = tasks.reduce((day, { start }) => Math.min(day, start?.day ?? Infinity), Number.MAX_SAFE_INTEGER);
  const distance = ({ from, to }: SpecialRange) => (to >= first ? from - first : Number.MAX_SAFE_INTEGER - to);
  remark(remarks, 'specialDays', specialDays.length - LIMITS.specialDays);
  return [...specialDays].sort((a, b) => distance(a) - distance(b)).slice(0, LIMITS.specialDays);
}

export function* createSourceProject(
  source: SourceProject,
  context: EditContext,
): Steps<Added & { id: string; name: string }> {
  const remarks = { ...source.remarks };
  const name = shortened(source.name, LIMITS.projectName);
  const project = createProject({ name, ...source.settings }, context);
  if (!project.ok) {
    const problem = project.problems[0]!;
    throw new RefusedFile({
      kind: 'value',
      place: { table: 'project', field: problem.field },
      value: undefined,
      problem,
    });
  }
  const days = new Draft(NO_FACTS);
  for (const day of nearest(source, remarks)) {
    days.create('specialDays', context.newId(), { ...day, name: shortened(day.name, LIMITS.specialDayName) });
  }
  const calendar = [...project.changes, ...days.changes];
  const { resources } = source;
  const added = yield* addSourceTasks(planAfter(undefined, calendar), source.tasks, context, { resources, remarks });
  return { ...added, id: project.id, name, changes: [...calendar, ...added.changes] };
}
