import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { projectMessages } from '@/i18n/messages/projects';
import { shellMessages } from '@/i18n/messages/shell';
import type { ProjectStore } from '@/store/project-store';
import { List } from '@/ui/List';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Page } from '@/ui/Layout';
import { present } from '@/ui/Overlay';
import { Skeleton } from '@/ui/Skeleton';
import { showToast } from '@/ui/Toast';
import { DeletedProjectsButton } from '@/components/shared/deleted/DeletedProjects';
import { ImportButton } from '@/components/shared/files/ImportButton';
import { useOpenedFiles } from '@/components/shared/files/useImport';
import { ProjectContext } from '@/components/shared/state/project';
import { startingZone } from '@/components/shared/project-form/zones';
import { openProject } from '@/components/shared/state/navigation';
import { Screen } from '@/components/shared/layout/Screen';
import { useDownload } from '@/components/shared/state/sync';
import { exampleProject } from './example';
import { LoadFailed } from '@/components/shared/layout/LoadFailed';
import { DownloadFailed, SyncTrouble } from '@/components/shared/layout/SyncTrouble';
import { NewProjectSheet } from './NewProjectSheet';
import { ProjectRow } from './ProjectRow';
import { useLiveProjects, useWorkspace, useWorkspaceState } from '@/components/shared/state/workspace';

function NoProjects({ onNew }: { onNew(): void }) {
  const t = useMessages(projectMessages);
  const { locale } = useFormats();
  const workspace = useWorkspace();
  const [busy, setBusy] = useState(false);
  function openExample() {
    const { id, changes } = exampleProject(locale, startingZone(), workspace.device);
    setBusy(true);
    workspace.createProject(id, changes).then(
      () => openProject(id),
      () => {
        setBusy(false);
        showToast({ text: t.notCreated, error: true });
      },
    );
  }
  return (
    <Empty icon="viewTimeline" title={t.empty} hint={t.emptyHint}>
      <Button large variant="solid" icon="add" label={t.newProject} onPress={onNew} />
      <ImportButton large />
      <Button large variant="outlined" label={t.example} disabled={busy} onPress={openExample} />
      <DeletedProjectsButton />
    </Empty>
  );
}

const renderRow = ({ item }: { item: ProjectStore }) => (
  <Page style={styles.row}>
    <ProjectContext value={item}>
      <ProjectRow />
    </ProjectContext>
  </Page>
);

export function ProjectList() {
  useOpenedFiles();
  const t = useMessages(projectMessages);
  const common = useMessages(commonMessages);
  const shell = useMessages(shellMessages);
  const workspace = useWorkspace();
  const status = useWorkspaceState((state) => state.status);
  const unreadable = useWorkspaceState((state) => state.unreadable.length);
  const projects = useLiveProjects();
  const download = useDownload();
  const create = () => present(<NewProjectSheet workspace={workspace} />);

  function content() {
    if (status === 'loading') return <Skeleton />;
    if (status === 'failed' || (unreadable && !projects.length)) return <LoadFailed />;
    if (projects.length === 0 && download !== 'done') return download === 'failed' ? <DownloadFailed /> : <Skeleton />;
    return (
      <>
        <SyncTrouble />
        {unreadable > 0 && (
          <Banner text={t.unreadable(unreadable)} action={common.retry} onPress={() => void workspace.load()} />
        )}
        {projects.length === 0 ? (
          <NoProjects onNew={create} />
        ) : (
          <List
            data={projects}
            keyExtractor={({ id }) => id}
            renderItem={renderRow}
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={DeletedProjectsButton}
            ListFooterComponentStyle={styles.foot}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={shell.projects}
      actions={
        status === 'ready' && (
          <>
            <ImportButton />
            <Button icon="add" label={t.new} onPress={create} />
          </>
        )
      }
    >
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 0 }, foot: { paddingVertical: 15, alignItems: 'center' } });
