import type { StackScreenProps } from '@react-navigation/stack';
import { ProjectGate } from '@/components/shell/ProjectGate';
import { ProjectSettings } from '@/components/screens/settings/ProjectSettings';
import type { StackParams } from '@/components/shared/state/navigation';

export function SettingsRoute({ route }: StackScreenProps<StackParams, 'settings'>) {
  return (
    <ProjectGate id={route.params.projectId}>
      <ProjectSettings />
    </ProjectGate>
  );
}
