import { useState } from 'react';
import type { Outcome } from '@/core/edits/draft';
import { addPhase, addResource } from '@/core/edits/project';
import type { Plan } from '@/core/plan/plan';
import { UNASSIGNED } from '@/core/queries/filter';
import { foldText, matchingNames } from '@/core/queries/search';
import { sortByName } from '@/core/queries/sort';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { settingsMessages } from '@/i18n/messages/settings';
import { useProblemText } from '@/i18n/problems';
import { newId } from '@/platform/ids';
import { Picker, type Option } from '@/ui/Picker';
import { useNewOptions, type NewOptions } from './useNewOptions';

/** Lets a picker's search text become a new phase or resource, which is then picked. */
function useCreation(
  add: (plan: Plan, id: string, name: string) => Outcome,
  opening: NewOptions | undefined,
  onPick: (id: string) => void,
) {
  const t = useMessages(settingsMessages);
  const problemText = useProblemText();
  const { plan, newOptions } = useNewOptions(opening);
  const creation = {
    hint: t.findOrCreate,
    isNamed: (option: Option, name: string) => foldText(option.name) === foldText(name),
    create(name: string) {
      const id = newId();
      const outcome = add(plan, id, name);
      if (!outcome.ok) return problemText(outcome.problems[0]);
      newOptions.onCreate([...newOptions.created, ...outcome.changes]);
      onPick(id);
      return undefined;
    },
  };
  return { plan, creation: opening && creation };
}

/** Offers "none" until something is typed. */
export const withNone = (none: string, options: readonly Option[], text: string) =>
  text.trim() ? matchingNames(options, text) : [{ id: UNASSIGNED, name: none }, ...options];

interface PhasePickerProps {
  /** Undefined marks none of the options. */
  value: string | null | undefined;
  /** Without it, the picker makes no new ones. */
  newOptions?: NewOptions;
  onPick(id: string | null): void;
}

export function PhasePicker({ value, newOptions, onPick }: PhasePickerProps) {
  const t = useMessages(fieldMessages);
  const { plan, creation } = useCreation(addPhase, newOptions, onPick);
  return (
    <Picker
      title={t.phase}
      search={(text) => withNone(t.noPhase, plan.phases, text)}
      chosenIds={value === undefined ? [] : [value ?? UNASSIGNED]}
      onPick={(id) => onPick(id || null)}
      creation={creation}
    />
  );
}

interface ResourcePickerProps {
  title: string;
  value: readonly string[];
  /** Offers only these, and no new ones. */
  among?: ReadonlySet<string>;
  newOptions?: NewOptions;
  onChange(ids: readonly string[]): void;
}

export function ResourcePicker({ title, value, among, newOptions, onChange }: ResourcePickerProps) {
  const [ids, setIds] = useState(value);
  const toggle = (id: string) => {
    const next = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
    setIds(next);
    onChange(next);
  };
  const { plan, creation } = useCreation(addResource, newOptions, toggle);
  const resources = sortByName(plan.resources, useFormats().locale).filter(({ id }) => among?.has(id) ?? true);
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

/** Closes as soon as a resource is picked. */
export function OneResourcePicker({
  title,
  among,
  newOptions,
  onPick,
}: Omit<ResourcePickerProps, 'value' | 'onChange'> & { onPick(id: string): void }) {
  const { plan, creation } = useCreation(addResource, newOptions, onPick);
  const resources = sortByName(plan.resources, useFormats().locale).filter(({ id }) => among?.has(id) ?? true);
  return (
    <Picker
      title={title}
      search={(text) => matchingNames(resources, text)}
      chosenIds={[]}
      onPick={onPick}
      creation={creation}
    />
  );
}
