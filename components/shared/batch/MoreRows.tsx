import { View } from 'react-native';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { fieldMessages } from '@/i18n/messages/fields';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { useOverlay } from '@/ui/Overlay';
import { PhasePicker, ResourcePicker } from '@/components/shared/fields/PlanPickers';
import { usePlan, usePresent } from '@/components/shared/state/project';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';
import { BatchRow, useCurrentValueNote, type BatchFieldsProps } from './BatchRow';
import { endSelection } from './selection';

const DELETE = { marginTop: 8 };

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

/** Phase, resources and delete. */
export function MoreRows({ tasks, form, set }: BatchFieldsProps) {
  const t = useMessages(batchMessages);
  const fields = useMessages(fieldMessages);
  const { phases, resources } = usePlan();
  const present = usePresent();
  const { close } = useOverlay();
  const commands = useTaskCommands();
  const now = useCurrentValueNote(tasks);
  const phaseName = (id: string | null) => phases.find((phase) => phase.id === id)?.name ?? fields.noPhase;

  function resourceRow(field: 'addResourceIds' | 'removeResourceIds', label: string, icon: IconName) {
    const ids = form[field] ?? [];
    const adding = field === 'addResourceIds';
    const opposite = adding ? 'removeResourceIds' : 'addResourceIds';
    const some = (list?: readonly string[]) => (list?.length ? list : undefined);
    const choose = (chosen: readonly string[]) =>
      set({ [field]: some(chosen), [opposite]: some(form[opposite]?.filter((id) => !chosen.includes(id))) });
    const assigned = adding ? undefined : new Set(tasks.flatMap((task) => task.resourceIds));
    if (assigned?.size === 0) return null;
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
          onPress={() => present(<ResourcePicker title={label} value={ids} among={assigned} onChange={choose} />)}
        />
      </BatchRow>
    );
  }
  const remove = () =>
    commands.remove(
      tasks.map((task) => task.id),
      () => {
        close();
        endSelection();
      },
    );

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
          onPress={() => present(<PhasePicker value={form.phaseId} onPick={(phaseId) => set({ phaseId })} />)}
        />
      </BatchRow>
      {resourceRow('addResourceIds', t.addResources, 'groupAdd')}
      {resourceRow('removeResourceIds', t.removeResources, 'groupRemove')}
      <Button hue="danger" icon="trash" label={t.deleteTasks(tasks.length)} onPress={remove} style={DELETE} />
    </View>
  );
}
