import { memo } from 'react';
import { View } from 'react-native';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Chip } from '@/ui/Chip';
import { PhasePicker, ResourcePicker } from '@/components/shared/fields/PlanPickers';
import { usePresent } from '@/components/shared/state/project';
import { PickerRow } from '@/components/shared/fields/AttributeRow';
import type { Editor } from './useEditor';

type Props = Pick<Editor, 'plan' | 'task' | 'newOptions' | 'set'> & Pick<Editor['patch'], 'phaseId' | 'resourceIds'>;

/** Phase and resources. */
export const AssignmentFields = memo(function AssignmentFields({ plan, task, newOptions, set, ...patch }: Props) {
  const t = useMessages(fieldMessages);
  const present = usePresent();
  const { phaseId = task.phaseId, resourceIds = task.resourceIds } = patch;
  const resources = plan.resources.filter((resource) => resourceIds.includes(resource.id));
  return (
    <View>
      <PickerRow
        icon="layers"
        label={t.phase}
        value={plan.phases.find((phase) => phase.id === phaseId)?.name ?? t.noPhase}
        onPress={() =>
          present(<PhasePicker value={phaseId} newOptions={newOptions} onPick={(id) => set({ phaseId: id })} />)
        }
      />
      <PickerRow
        icon="group"
        label={t.resources}
        value={resources.map((resource) => resource.name).join(', ') || t.noResource}
        onPress={() =>
          present(
            <ResourcePicker
              title={t.resources}
              value={resourceIds}
              newOptions={newOptions}
              onChange={(ids) => set({ resourceIds: ids, resourcesSeen: task.resourceIds })}
            />,
          )
        }
      >
        {resources.length
          ? resources.map(({ id, name, colour }) => <Chip key={id} label={name} colour={colour} />)
          : undefined}
      </PickerRow>
    </View>
  );
});
