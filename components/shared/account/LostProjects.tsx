import { useState } from 'react';
import { useStore } from 'zustand';
import { ExportItems } from '@/components/shared/files/ExportItems';
import { withProgress, type RunSteps } from '@/components/shared/files/progress';
import { useCauseText } from '@/components/shared/files/useCauseText';
import { ProjectContext } from '@/components/shared/state/project';
import { useSession } from '@/components/shared/state/session';
import { exportFile } from '@/core/files/export';
import { importFile } from '@/core/files/import';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { fileMessages } from '@/i18n/messages/files';
import { projectMessages } from '@/i18n/messages/projects';
import type { ProjectStore } from '@/store/project-store';
import { session } from '@/store/session/current';
import { mayRecover, type LostAccount } from '@/store/session/former-accounts';
import type { Workspace } from '@/store/workspace';
import { Button, IconButton } from '@/ui/Button';
import { ask } from '@/ui/Confirm';
import { FieldMessage } from '@/ui/Field';
import { Fill, Row, RowGroup } from '@/ui/Layout';
import { anchorOf, Menu, type Anchor } from '@/ui/Menu';
import { present, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

/** An account that the server has lost, and whose projects the present user may recover from this device. */
export function useLostAccount(): LostAccount | undefined {
  const account = useSession((state) => state.stored.account);
  return useStore(session.formerAccounts.state, ({ lost }) => lost.find((one) => mayRecover(one, account)));
}

/** With new ids, as an import gives them: another device may take the same project into another account. */
async function copyInto(workspace: Workspace, { plan }: ProjectStore, run: RunSteps) {
  const { name: fileName, timeZone } = plan.project;
  const { id, changes } = await run(importFile(exportFile(plan), { fileName, timeZone }, workspace.device));
  await workspace.createProject(id, changes);
}

function LostProject({ project }: { project: ProjectStore }) {
  const { name } = project.plan.project;
  const label = useMessages(projectMessages).actionsFor(name);
  const menuAt = (anchor: Anchor) => (
    <ProjectContext value={project}>
      <Menu anchor={anchor} label={label}>
        <ExportItems />
      </Menu>
    </ProjectContext>
  );
  return (
    <Row>
      <Fill>
        <Text variant="medium" numberOfLines={2}>
          {name}
        </Text>
      </Fill>
      <IconButton icon="iosShare" label={label} onPress={(event) => present(menuAt(anchorOf(event)))} />
    </Row>
  );
}

export function LostProjectsSheet({ account: opened }: { account: LostAccount }) {
  const t = useMessages(accountMessages);
  const files = useMessages(fileMessages);
  const projects = useMessages(projectMessages);
  const causeText = useCauseText();
  const { close } = useOverlay();
  const workspace = useSession((state) => state.open?.workspace);
  const account =
    useStore(session.formerAccounts.state, ({ lost }) => lost.find(({ id }) => id === opened.id)) ?? opened;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  function finish(job: Promise<void>, done: string, failed: string) {
    setBusy(true);
    job.then(
      () => {
        close();
        showToast({ text: done });
      },
      (error) => {
        setFailure(causeText(error) ?? failed);
        setBusy(false);
      },
    );
  }
  function takeAlong(into: Workspace) {
    const move = (run: RunSteps) => session.formerAccounts.moveProjects(account.id, (one) => copyInto(into, one, run));
    finish(withProgress(files.importing, move), t.lost.taken, projects.notCreated);
  }
  const remove = () => finish(session.formerAccounts.erase(account), t.lost.removed, t.lost.notRemoved);
  const confirmRemove = () =>
    ask({
      title: t.lost.removeQuestion,
      detail: t.lost.removeDetail,
      answers: [{ label: t.lost.remove, danger: true, onPress: remove }],
    });

  const footer = (
    <>
      <FieldMessage error={failure} />
      {workspace && (
        <Button large variant="solid" label={t.lost.take} disabled={busy} onPress={() => takeAlong(workspace)} />
      )}
      <Button large variant="text" hue="danger" label={t.lost.remove} disabled={busy} onPress={confirmRemove} />
    </>
  );
  return (
    <Sheet title={t.lost.title} footer={footer}>
      <Text>{t.lost.cause(account.name)}</Text>
      {!workspace && <Text>{t.lost.signInFirst}</Text>}
      <RowGroup>
        {account.projects.map((project) => (
          <LostProject key={project.id} project={project} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function LostProjectsButton() {
  const t = useMessages(accountMessages);
  const account = useLostAccount();
  if (!account) return null;
  return (
    <Button
      large
      icon="folderOpen"
      label={t.lost.title}
      onPress={() => present(<LostProjectsSheet account={account} />)}
    />
  );
}
