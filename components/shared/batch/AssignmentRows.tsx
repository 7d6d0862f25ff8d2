import { View } from 'react-native';
import type { Plan } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { fieldMessages } from '@/i18n/messages/fields';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { OneResourcePicker, PhasePicker, ResourcePicker } from '@/components/shared/fields/PlanPickers';
import type { NewOptions } from '@/components/shared/fields/useNewOptions';
import { usePresent } from '@/components/shared/state/project';
import { BatchRow, memoFor, useCurrentValueNote, type BatchFieldsProps } from './BatchRow';

const FIELDS = ['phaseId', 'addResourceIds', 'removeResourceIds', 'replaceResource'] as const;
type FieldsProps = BatchFieldsProps<(typeof FIELDS)[number]>;

function ChoiceButton({ field, value, onPress }: { field: string; value?: string; onPress(): void }) {
  const t = useMessages(batchMessages);
  const label = value ?? t.unset;
  return (
    <Button
      label={label}
      aria-label={`${field}: ${label}`}
      variant={value ? 'filled' : 'outlined'}
      hue={value ? 'select' : 'accent'}
      onPress={onPress}
    />
  );
}

interface Props extends FieldsProps {
  /** It has the phases and resources that the sheet's pickers have made. */
  plan: Plan;
  newOptions: NewOptions;
}

function ReplaceRow({ form, set, plan, newOptions, assigned }: Props & { assigned: ReadonlySet<string> }) {
  const t = useMessages(batchMessages);
  const present = usePresent();
  const { replaceResource: chosen } = form;
  const nameOf = (id?: string) => plan.resources.find((resource) => resource.id === id)?.name;
  function pickNew(fromId: string) {
    const onPick = (toId: string) => set({ replaceResource: { fromId, toId } });
    present(<OneResourcePicker title={t.replaceWith(nameOf(fromId) ?? '')} newOptions={newOptions} onPick={onPick} />);
  }
  const pickOld = () =>
    assigned.size === 1
      ? pickNew([...assigned][0]!)
      : present(<OneResourcePicker title={t.replaceResource} among={assigned} onPick={pickNew} />);
  return (
    <BatchRow
      icon="swapHoriz"
      label={t.replaceResource}
      onClear={chosen !== undefined && (() => set({ replaceResource: undefined }))}
    >
      <ChoiceButton
        field={t.replaceResource}
        value={chosen && `${nameOf(chosen.fromId)} → ${nameOf(chosen.toId)}`}
        onPress={pickOld}
      />
    </BatchRow>
  );
}

/** Phase and resources. */
export const AssignmentRows = memoFor(FIELDS, function AssignmentRows(props: Props) {
  const { tasks, form, set, plan, newOptions } = props;
  const t = useMessages(batchMessages);
  const fields = useMessages(fieldMessages);
  const { phases, resources } = plan;
  const assigned = new Set(tasks.flatMap((task) => task.resourceIds));
  const present = usePresent();
  const now = useCurrentValueNote(tasks);
  const phaseName = (id: string | null) => phases.find((phase) => phase.id === id)?.name ?? fields.noPhase;

  function resourceRow(field: 'addResourceIds' | 'removeResourceIds', label: string, icon: IconName) {
    const ids = form[field] ?? [];
    const adding = field === 'addResourceIds';
    const opposite = adding ? 'removeResourceIds' : 'addResourceIds';
    const some = (list?: readonly string[]) => (list?.length ? list : undefined);
    const choose = (chosen: readonly string[]) =>
      set({ [field]: some(chosen), [opposite]: some(form[opposite]?.filter((id) => !chosen.includes(id))) });
    const offered = adding ? { newOptions } : { among: assigned };
    return (
      <BatchRow icon={icon} label={label} onClear={ids.length > 0 && (() => choose([]))}>
        <ChoiceButton
          field={label}
          value={
            resources
              .filter(({ id }) => ids.includes(id))
              .map(({ name }) => name)
              .join(', ') || undefined
          }
          onPress={() => present(<ResourcePicker title={label} value={ids} {...offered} onChange={choose} />)}
        />
      </BatchRow>
    );
  }

  return (
    <View>
      <BatchRow
        icon="layers"
        label={fields.phase}
        note={now(
          (task) => task.phaseId,
          (task) => phaseName(task.phaseId),
        )}
        onClear={form.phaseId !== undefined && (() => set({ phaseId: undefined }))}
      >
        <ChoiceButton
          field={fields.phase}
          value={form.phaseId === undefined ? undefined : phaseName(form.phaseId)}
          onPress={() =>
            present(<PhasePicker value={form.phaseId} newOptions={newOptions} onPick={(phaseId) => set({ phaseId })} />)
          }
        />
      </BatchRow>
      {resourceRow('addResourceIds', t.addResources, 'groupAdd')}
      {assigned.size > 0 && <ReplaceRow {...props} assigned={assigned} />}
      {assigned.size > 0 && resourceRow('removeResourceIds', t.removeResources, 'groupRemove')}
    </View>
  );
});
