import { useStore } from 'zustand';
import { eraseRecords, restoreRecords } from '@/core/edits/restore';
import { zoneNamed } from '@/core/time/zone';
import { useMessages } from '@/i18n';
import { deletedMessages } from '@/i18n/messages/deleted';
import { syncMessages } from '@/i18n/messages/sync';
import type { ProjectState, ProjectStore } from '@/store/project-store';
import { deletedProjects } from '@/store/sync/deleted-projects';
import { isCutOff } from '@/store/sync/sync-state';
import { Button } from '@/ui/Button';
import { present } from '@/ui/Overlay';
import { showToast } from '@/ui/Toast';
import { startingZone } from '@/components/shared/project-form/zones';
import { useSync, useSyncState } from '@/components/shared/state/sync';
import { useProjectsWhere, useWorkspaceState } from '@/components/shared/state/workspace';
import { DeletedSheet } from './DeletedSheet';

const canBeRestored = ({ plan: { project } }: ProjectState) => project.deleted && !project.erased;
const keyOf = ({ id }: ProjectStore) => [{ table: 'project' as const, recordId: id }];

function useDeletedProjects() {
  const { cursor, heads } = useStore(useSync().listing);
  const onDevice = useWorkspaceState((state) => state.projects);
  const incomplete = useSyncState(isCutOff) && cursor.version === 0;
  return { projects: deletedProjects(useProjectsWhere(canBeRestored), onDevice, heads), incomplete };
}

function DeletedProjects() {
  const t = useMessages(deletedMessages);
  const texts = useMessages(syncMessages);
  const sync = useSync();
  const { projects, incomplete } = useDeletedProjects();
  function change(id: string, edit: (project: ProjectStore) => Promise<boolean>, done: string) {
    sync.open(id).then(
      async (project) => (await edit(project)) && showToast({ text: done }),
      () => showToast({ text: texts.needsServer, error: true }),
    );
  }
  return (
    <DeletedSheet
      items={projects}
      hint={incomplete ? t.incomplete : t.noProjects}
      zone={zoneNamed(startingZone())}
      onRestore={({ id }, what) =>
        change(
          id,
          (project) => project.commit(restoreRecords(project.plan, keyOf(project)), texts.restored(what)),
          texts.restored(what),
        )
      }
      onErase={({ id }, what) =>
        change(id, (project) => project.erase(eraseRecords(project.plan, keyOf(project))), t.erased(what))
      }
    />
  );
}

/** Not there while no project has been deleted. */
export function DeletedProjectsButton() {
  const t = useMessages(deletedMessages);
  const { projects, incomplete } = useDeletedProjects();
  if (projects.length === 0 && !incomplete) return null;
  return <Button variant="text" icon="trash" label={t.title} onPress={() => present(<DeletedProjects />)} />;
}
