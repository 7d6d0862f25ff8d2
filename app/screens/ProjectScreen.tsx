import type { StackScreenProps } from '@react-navigation/stack';
import { Calendar } from '@/components/calendar/Calendar';
import { Dashboard } from '@/components/dashboard/Dashboard';
import { Gantt } from '@/components/gantt/Gantt';
import { ProjectGate } from '@/components/project/ProjectGate';
import { Reports } from '@/components/reports/Reports';
import type { StackParams } from '@/components/shell/navigation';
import { TaskList } from '@/components/tasks/TaskList';
import { TodoView } from '@/components/todo/TodoView';
import { Views } from '../ViewNavigator';

export function ProjectScreen({ route }: StackScreenProps<StackParams, 'project'>) {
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
