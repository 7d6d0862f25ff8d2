import { useCallback } from 'react';
import { usePresent } from '@/components/shared/state/project';
import { TaskEditor } from './TaskEditor';

/** Opens a task in the editor. The function keeps its identity. */
export function useOpenEditor(): (taskId: string) => void {
  const present = usePresent();
  return useCallback((taskId) => present(<TaskEditor taskId={taskId} />), [present]);
}
