import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMessages } from '@/i18n';
import { shellMessages } from '@/i18n/messages/shell';
import type { ProjectStore } from '@/store/project-store';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Skeleton } from '@/ui/Skeleton';
import { LoadFailed } from '@/components/shared/layout/LoadFailed';
import { DownloadFailed } from '@/components/shared/layout/SyncTrouble';
import { useWorkspaceState } from '@/components/shared/state/workspace';
import { openProjectList } from '@/components/shared/state/navigation';
import { Screen } from '@/components/shared/layout/Screen';
import { useDownload } from '@/components/shared/state/sync';
import { ProjectContext } from '@/components/shared/state/project';

function Missing() {
  const t = useMessages(shellMessages);
  return (
    <Empty icon="folderOpen" title={t.projectMissing} hint={t.projectMissingHint}>
      <Button large variant="solid" label={t.projects} onPress={openProjectList} />
    </Empty>
  );
}

function Opened({ project, children }: { project: ProjectStore; children: ReactNode }) {
  const t = useMessages(shellMessages);
  const deleted = useStore(project.state, (state) => state.plan.project.deleted);
  if (!deleted) return <ProjectContext value={project}>{children}</ProjectContext>;
  return (
    <Screen title={t.projects}>
      <Missing />
    </Screen>
  );
}

/** Gives its children the project with this id, or says why it cannot. */
export function ProjectGate({ id, children }: { id: string; children: ReactNode }) {
  const t = useMessages(shellMessages);
  const project = useWorkspaceState((state) => state.projects.get(id));
  const stored = useWorkspaceState((state) => (state.unreadable.includes(id) ? 'failed' : state.status));
  const download = useDownload();
  if (project) {
    return (
      <Opened key={id} project={project}>
        {children}
      </Opened>
    );
  }
  function content() {
    if (stored === 'failed') return <LoadFailed />;
    if (stored === 'loading' || download === 'loading') return <Skeleton />;
    return download === 'failed' ? <DownloadFailed /> : <Missing />;
  }
  return <Screen title={t.projects}>{content()}</Screen>;
}
