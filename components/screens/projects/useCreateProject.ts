import { useState } from 'react';
import type { Change } from '@/core/model/changes';
import { haptics } from '@/platform/haptics';
import type { Workspace } from '@/store/workspace';
import { useOverlay } from '@/ui/Overlay';
import { openProject } from '@/components/shared/state/navigation';

/** For a sheet that makes a project: stores it, closes, and opens its tasks. If storing fails, the sheet stays. */
export function useCreateProject(workspace: Workspace) {
  const { close } = useOverlay();
  const [state, setState] = useState<'editing' | 'saving' | 'failed'>('editing');
  async function store({ id, changes }: { id: string; changes: readonly Change[] }) {
    if (state === 'saving') return;
    setState('saving');
    try {
      await workspace.createProject(id, changes);
      haptics.complete();
      close();
      openProject(id, 'tasks');
    } catch {
      setState('failed');
    }
  }
  return { store, failed: state === 'failed' };
}
