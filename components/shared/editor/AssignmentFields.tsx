import { View } from 'react-native';
import { childIds } from '@/core/plan/family';
import { findTask, type Task } from '@/core/plan/plan';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Chip } from '@/ui/Chip';
import { ParentPicker, PhasePicker, ResourcePicker } from '@/components/shared/fields/PlanPickers';
import { usePlan, usePresent } from '@/components/shared/state/project';
import { PickerRow } from '@/components/shared/fields/AttributeRow';
import type { TaskForm } from './form';

interface Props {
  task: Task;
  form: TaskForm;
  parentError?: string;
  onChange(change: TaskForm): void;
}

/** Phase, resources and parent. */
export function AssignmentFields({ task, form, parentError, onChange }: Props) {
  const t = useMessages(fieldMessages);
  const plan = usePlan();
  const present = usePresent();
  const { phaseId = task.phaseId, resourceIds = task.resourceIds, parentId = task.parentId } = form;
  const resources = plan.resources.filter((resource) => resourceIds.includes(resource.id));
  const children = childIds(plan, task.id).length;
  return (
    <View>
      <PickerRow
        icon="layers"
        label={t.phase}
        value={plan.phases.find((phase) => phase.id === phaseId)?.name ?? t.noPhase}
        onPress={() => present(<PhasePicker value={phaseId} onPick={(id) => onChange({ phaseId: id })} />)}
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
              onChange={(ids) => onChange({ resourceIds: ids })}
            />,
          )
        }
      >
        {resources.length
          ? resources.map(({ id, name, colour }) => <Chip key={id} label={name} colour={colour} />)
          : undefined}
      </PickerRow>
      <PickerRow
        icon="accountTree"
        label={t.parent}
        note={children ? t.children(children) : undefined}
        value={findTask(plan, parentId)?.name ?? t.noParent}
        error={parentError}
        onPress={() =>
          present(<ParentPicker taskId={task.id} value={parentId} onPick={(id) => onChange({ parentId: id })} />)
        }
      />
    </View>
  );
}
