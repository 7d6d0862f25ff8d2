import { nextResourceColour } from '../model/colours';
import type { Plan } from '../plan/plan';
import { foldText } from '../queries/search';
import type { Tag } from '../typed/tags';
import type { TaskLine } from '../typed/task-line';
import { addAfter } from './add-after';
import { addTasks, type NewTask } from './add-tasks';
import type { EditContext, Outcome } from './draft';
import { planAfter } from './preview';
import { saveSettings, type PhaseItem, type ResourceItem } from './project';
import type { TaskPatch } from './save-task';

/** The phase and the resources that tags give, as far as these exist. */
export function taggedFields(tags: readonly Tag[]): Pick<TaskPatch, 'phaseId' | 'resourceIds'> {
  const idsFor = (mark: Tag['mark']) => [...new Set(tags.flatMap((tag) => (tag.mark === mark && tag.id) || []))];
  const [[phaseId], resourceIds] = [idsFor('#'), idsFor('@')];
  return { ...(phaseId && { phaseId }), ...(resourceIds.length > 0 && { resourceIds }) };
}

/** Makes the phases and resources that the lines name for the first time, and adds the tasks in the same edit. */
function creatingTags<Report>(
  plan: Plan,
  lines: readonly TaskLine[],
  context: EditContext,
  add: (plan: Plan, tasks: TaskPatch[]) => Outcome<Report>,
): Outcome<Report> {
  const [phases, resources]: [PhaseItem[], ResourceItem[]] = [[...plan.phases], [...plan.resources]];
  const created = new Map<string, string>();
  function withId(tag: Tag): Tag {
    if (tag.id) return tag;
    const key = tag.mark + foldText(tag.name);
    if (!created.has(key)) {
      const item = { id: context.newId(), name: tag.name };
      if (tag.mark === '#') phases.push(item);
      else resources.push({ ...item, colour: nextResourceColour(resources) });
      created.set(key, item.id);
    }
    return { ...tag, id: created.get(key) };
  }
  const tasks = lines.map(({ tags = [], ...patch }) => ({ ...patch, ...taggedFields(tags.map(withId)) }));
  if (created.size === 0) return add(plan, tasks);

  const lists = { phases: { from: plan.phases, to: phases }, resources: { from: plan.resources, to: resources } };
  const settings = saveSettings(plan, lists);
  if (!settings.ok) return { ok: false, problems: settings.problems.map(({ item: _id, ...problem }) => problem) };
  const outcome = add(planAfter(plan, settings.changes), tasks);
  return outcome.ok ? { ...outcome, changes: [...settings.changes, ...outcome.changes] } : outcome;
}

function chainedTo(afterId: string | null, tasks: readonly TaskPatch[], context: EditContext): NewTask[] {
  const ids = tasks.map(() => context.newId());
  return tasks.map((task, index) => ({ ...task, id: ids[index], parentId: ids[index - 1] ?? afterId }));
}

/** New tasks are to form a chain, which hangs from a task unless the plan is empty. */
export interface Chain {
  afterId: string | null;
}

/** Appends typed lines. In a `chain`, each is the child of the one before it, and starts right after that. */
export const addTypedTasks = (plan: Plan, lines: readonly TaskLine[], context: EditContext, chain?: Chain) =>
  creatingTags(plan, lines, context, (tagged, tasks) =>
    addTasks(tagged, chain ? chainedTo(chain.afterId, tasks, context) : tasks, context),
  );

export const addTypedAfter = (plan: Plan, afterId: string, line: TaskLine, context: EditContext) =>
  creatingTags(plan, [line], context, (tagged, [task]) => addAfter(tagged, afterId, task!, context));
