import { useState } from 'react';
import type { Outcome } from '@/core/edits/draft';
import { addPhase, addResource } from '@/core/edits/project';
import { withDescendants } from '@/core/plan/family';
import type { Plan } from '@/core/plan/plan';
import { UNASSIGNED } from '@/core/queries/filter';
import { foldText, matchingNames } from '@/core/queries/search';
import { sortByName } from '@/core/queries/sort';
import { useFormats, useMessages } from '@/i18n';
import { editorMessages } from '@/i18n/messages/editor';
import { fieldMessages } from '@/i18n/messages/fields';
import { settingsMessages } from '@/i18n/messages/settings';
import { useProblemText } from '@/i18n/problems';
import { newId } from '@/platform/ids';
import { Picker, type Option } from '@/ui/Picker';
import { usePlan, useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';

/** Lets a picker's search text become a new phase or resource, which is then picked. */
function useCreation(add: (plan: Plan, id: string, name: string) => Outcome, onPick: (id: string) => void) {
  const t = useMessages(settingsMessages);
  const project = useProject();
  const apply = useApply();
  const problemText = useProblemText();
  return {
    hint: t.findOrCreate,
    isNamed: (option: Option, name: string) => foldText(option.name) === foldText(name),
    create(name: string) {
      const id = newId();
      const outcome = add(project.plan, id, name);
      if (!outcome.ok) return problemText(outcome.problems[0]);
      apply(outcome, t.added(name), { quiet: true });
      onPick(id);
      return undefined;
    },
  };
}

/** Offers "none" until something is typed. */
const withNone = (none: string, options: readonly Option[], text: string) =>
  text.trim() ? matchingNames(options, text) : [{ id: UNASSIGNED, name: none }, ...options];

interface SingleProps {
  /** Undefined marks none of the options. */
  value: string | null | undefined;
  onPick(id: string | null): void;
}

const chosen = (value: SingleProps['value']) => (value === undefined ? [] : [value ?? UNASSIGNED]);

export function PhasePicker({ value, onPick }: SingleProps) {
  const t = useMessages(fieldMessages);
  const { phases } = usePlan();
  return (
    <Picker
      title={t.phase}
      search={(text) => withNone(t.noPhase, phases, text)}
      chosenIds={chosen(value)}
      onPick={(id) => onPick(id || null)}
      creation={useCreation(addPhase, onPick)}
    />
  );
}

interface ResourcePickerProps {
  title: string;
  value: readonly string[];
  /** Offers only these, and no new ones. */
  among?: ReadonlySet<string>;
  onChange(ids: readonly string[]): void;
}

export function ResourcePicker({ title, value, among, onChange }: ResourcePickerProps) {
  const resources = sortByName(usePlan().resources, useFormats().locale).filter(({ id }) => among?.has(id) ?? true);
  const [ids, setIds] = useState(value);
  const toggle = (id: string) => {
    const next = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    setIds(next);
    onChange(next);
  };
  const creation = useCreation(addResource, toggle);
  return (
    <Picker
      multiple
      title={title}
      search={(text) => matchingNames(resources, text)}
      chosenIds={ids}
      onPick={toggle}
      creation={among ? undefined : creation}
    />
  );
}

/** Leaves out the task and its descendants, and offers the task above it first: that is the usual parent. */
export function ParentPicker({ taskId, value, onPick }: SingleProps & { taskId: string }) {
  const t = useMessages(fieldMessages);
  const editor = useMessages(editorMessages);
  const formats = useFormats();
  const { plan } = useProject();
  const [options] = useState(() => {
    const barred = withDescendants(plan, [taskId]);
    const above = plan.tasks[(plan.outline.indexOf.get(taskId) ?? plan.tasks.length) - 1];
    return [...(above ? [above] : []), ...plan.tasks.filter((task) => task !== above)]
      .filter((task) => !barred.has(task.id))
      .map((task) => ({
        id: task.id,
        name: task.name,
        detail: task === above ? `${formats.days(task)} · ${editor.taskAbove}` : formats.days(task),
      }));
  });
  return (
    <Picker
      title={t.parent}
      search={(text) => withNone(t.noParent, options, text)}
      chosenIds={chosen(value)}
      onPick={(id) => onPick(id || null)}
    />
  );
}
