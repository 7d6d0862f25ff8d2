import { useState } from 'react';
import { createProject } from '@/core/edits/project';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { projectMessages } from '@/i18n/messages/projects';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import type { Workspace } from '@/store/workspace';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { openProject } from '../shell/navigation';
import { startingZone } from '../settings/zones';

/** Asks for the name only. The calendar starts as an office week in the device's zone. */
export function NewProjectSheet({ workspace }: { workspace: Workspace }) {
  const t = useMessages(projectMessages);
  const common = useMessages(commonMessages);
  const problemText = useProblemText();
  const { close } = useOverlay();
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();
  const [saving, setSaving] = useState(false);

  async function create() {
    if (saving) return;
    const outcome = createProject({ name, timeZone: startingZone() }, workspace.device);
    if (!outcome.ok) return setError(problemText(outcome.problems[0]));
    setSaving(true);
    try {
      await workspace.createProject(outcome.id, outcome.changes);
      haptics.complete();
      close();
      openProject(outcome.id, 'tasks');
    } catch {
      setError(t.notCreated);
      setSaving(false);
    }
  }

  return (
    <Sheet
      title={t.newProject}
      width={440}
      pinned={name !== ''}
      footer={<Button large look="solid" label={t.create} onPress={create} />}
    >
      <Field
        label={common.name}
        value={name}
        error={error}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={create}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
