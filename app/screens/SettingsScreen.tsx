import type { StackScreenProps } from '@react-navigation/stack';
import { ProjectGate } from '@/components/project/ProjectGate';
import { ProjectSettings } from '@/components/settings/ProjectSettings';
import type { StackParams } from '@/components/shell/navigation';

export function SettingsScreen({ route }: StackScreenProps<StackParams, 'settings'>) {
  return (
    <ProjectGate id={route.params.projectId}>
      <ProjectSettings />
    </ProjectGate>
  );
}
