import { useEffect, useEffectEvent } from 'react';
import { checkSize } from '@/core/files/causes';
import { freeName } from '@/core/files/file-name';
import type { Imported } from '@/core/files/import';
import { remarksIn } from '@/core/importing/remarks';
import type { Change } from '@/core/model/changes';
import { zoneNamed } from '@/core/time/zone';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fileMessages } from '@/i18n/messages/files';
import { projectMessages } from '@/i18n/messages/projects';
import { remarkMessages } from '@/i18n/messages/remarks';
import { tableMessages } from '@/i18n/messages/tables';
import { pickFile, watchOpenedFiles, type PickedFile } from '@/platform/files';
import { haptics } from '@/platform/haptics';
import { ask } from '@/ui/Confirm';
import { showToast } from '@/ui/Toast';
import { startingZone } from '@/components/shared/project-form/zones';
import { openProject } from '@/components/shared/state/navigation';
import { useWorkspace } from '@/components/shared/state/workspace';
import { conventionsIn } from './conventions';
import { load } from './load';
import { withProgress } from './progress';
import { useCauseText } from './useCauseText';

/** Stores an imported project under a name of its own, and says what became of it. */
function useStoreImported(): (imported: Imported) => Promise<void> {
  const t = useMessages(fileMessages);
  const common = useMessages(commonMessages);
  const projects = useMessages(projectMessages);
  const remarkTexts = useMessages(remarkMessages);
  const workspace = useWorkspace();
  return async ({ id, name: stated, changes, remarks }) => {
    const taken = workspace.projects.flatMap(({ plan: { project } }) => (project.deleted ? [] : project.name));
    const name = freeName(stated, taken, t.copyMark);
    const rename = (change: Change) =>
      change.table === 'project' ? { ...change, fields: { ...change.fields, name } } : change;
    try {
      await withProgress(t.importing, () => workspace.createProject(id, changes.map(rename)), 99);
    } catch {
      return showToast({ text: projects.notCreated, error: true });
    }
    haptics.complete();
    const open = { label: t.open, onPress: () => openProject(id) };
    const said = remarksIn(remarks).map(([kind, count]) => remarkTexts[kind](count));
    if (said.length === 0) return showToast({ text: t.imported(name), actions: [open] });
    ask({ title: t.imported(name), detail: said.join('\n\n'), answers: [open], cancel: common.close });
  };
}

/** Imports the given file, or one that the user picks. */
export function useImport(): (file?: PickedFile) => Promise<void> {
  const t = useMessages(fileMessages);
  const tables = useMessages(tableMessages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const causeText = useCauseText();
  const { device } = useWorkspace();
  const store = useStoreImported();

  async function open(file: PickedFile) {
    checkSize(file.size);
    const timeZone = startingZone();
    const surroundings = { fileName: file.name, timeZone, unnamed: t.unnamed };
    const opened = await withProgress(t.importing, async (run) =>
      run(load.open().openFile(await file.read(), surroundings, device)),
    );
    if ('changes' in opened) return store(opened);
    const { name, ...table } = opened;
    return load.preview().previewTable({
      ...table,
      title: name,
      conventions: conventionsIn(zoneNamed(timeZone), formats),
      target: () => ({ name }),
      confirmLabel: tables.import,
      // The preview has shown the remarks.
      onConfirm: ({ after, changes }) => void store({ id: after.project.id, name, changes, remarks: {} }),
    });
  }

  return async function start(given?: PickedFile) {
    try {
      const file = given ?? (await pickFile());
      if (file) await open(file);
    } catch (error) {
      haptics.refuse();
      ask({
        title: t.unreadable,
        detail: causeText(error) ?? t.causes.notOpened,
        answers: [{ label: t.another, onPress: () => void start() }],
        cancel: common.close,
      });
    }
  };
}

/** Offers to import each file that another app opens in Gantry. It asks, since Android may hand one over twice. */
export function useOpenedFiles(): void {
  const t = useMessages(fileMessages);
  const start = useImport();
  const offer = useEffectEvent((file: PickedFile) =>
    ask({ title: t.importQuestion, answers: [{ label: t.importIt, onPress: () => void start(file) }] }),
  );
  useEffect(() => watchOpenedFiles((file) => offer(file)), []);
}
