import type { StackScreenProps } from '@react-navigation/stack';
import { Calendar } from '@/components/screens/calendar/Calendar';
import { Dashboard } from '@/components/screens/dashboard/Dashboard';
import { Gantt } from '@/components/screens/gantt/Gantt';
import { ProjectGate } from '@/components/shell/ProjectGate';
import { Reports } from '@/components/screens/reports/Reports';
import type { StackParams } from '@/components/shared/state/navigation';
import { TaskList } from '@/components/screens/tasks/TaskList';
import { TodoView } from '@/components/screens/todo/TodoView';
import { Views } from '../ViewNavigator';

export function ProjectRoute({ route }: StackScreenProps<StackParams, 'project'>) {
  return (
    <ProjectGate id={route.params.projectId}>
      <Views.Navigator>
        <Views.Screen name="dashboard" component={Dashboard} />
        <Views.Screen name="tasks" component={TaskList} />
        <Views.Screen name="gantt" component={Gantt} />
        <Views.Screen name="calendar" component={Calendar} />
        <Views.Screen name="todo" component={TodoView} />
        <Views.Screen name="reports" component={Reports} />
      </Views.Navigator>
    </ProjectGate>
  );
}
