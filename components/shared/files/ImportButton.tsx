import { checkSize } from '@/core/files/causes';
import { importFile, type Imported, type Repairs } from '@/core/files/import';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fileMessages } from '@/i18n/messages/files';
import { projectMessages } from '@/i18n/messages/projects';
import { pickFile, type PickedFile } from '@/platform/files';
import { haptics } from '@/platform/haptics';
import { Button, IconButton } from '@/ui/Button';
import { ask } from '@/ui/Confirm';
import { useIsWide } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { useWorkspace } from '@/components/shared/state/workspace';
import { startingZone } from '@/components/shared/project-form/zones';
import { openProject } from '@/components/shared/state/navigation';
import { withProgress, type RunSteps } from './progress';
import { useCauseText } from './useCauseText';

const REPAIRS = ['references', 'cycles', 'todos'] as const satisfies readonly (keyof Repairs)[];

function useImport(): () => Promise<void> {
  const t = useMessages(fileMessages);
  const common = useMessages(commonMessages);
  const projects = useMessages(projectMessages);
  const causeText = useCauseText();
  const workspace = useWorkspace();

  function announce({ id, name, repairs }: Imported) {
    haptics.complete();
    const open = { label: t.open, onPress: () => openProject(id) };
    const repaired = REPAIRS.filter((kind) => repairs[kind] > 0).map((kind) => t.repairs[kind](repairs[kind]));
    if (repaired.length === 0) return showToast({ text: t.imported(name), actions: [open] });
    ask({ title: t.imported(name), detail: repaired.join('\n'), answers: [open], cancel: common.close });
  }

  async function store(file: PickedFile, run: RunSteps) {
    checkSize(file.size);
    const surroundings = { fileName: file.name, timeZone: startingZone() };
    const imported = await run(importFile(await file.read(), surroundings, workspace.device));
    return workspace.createProject(imported.id, imported.changes).then(
      () => imported,
      () => undefined,
    );
  }

  return async function start() {
    try {
      const file = await pickFile();
      if (!file) return;
      const imported = await withProgress(t.importing, (run) => store(file, run));
      if (imported) announce(imported);
      else showToast({ text: projects.notCreated, error: true });
    } catch (error) {
      haptics.refuse();
      ask({
        title: t.unreadable,
        detail: causeText(error) ?? t.causes.notOpened,
        answers: [{ label: t.another, onPress: start }],
        cancel: common.close,
      });
    }
  };
}

/** For the top bar, where a phone has room for the icon only, or `large` for an empty screen. */
export function ImportButton({ large }: { large?: boolean }) {
  const { import: label } = useMessages(fileMessages);
  const start = useImport();
  const Control = useIsWide() || large ? Button : IconButton;
  return (
    <Control
      icon="fileOpen"
      label={label}
      onPress={start}
      {...(large ? { large, variant: 'outlined' } : { variant: 'text' })}
    />
  );
}
