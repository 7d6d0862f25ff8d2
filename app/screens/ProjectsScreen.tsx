export { ProjectList as ProjectsScreen } from '@/components/projects/ProjectList';
