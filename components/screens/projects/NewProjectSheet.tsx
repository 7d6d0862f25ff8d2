import { useState } from 'react';
import { createProject, OFFICE_WEEK } from '@/core/edits/project';
import { problemAt, type Problem } from '@/core/model/problems';
import type { CalendarSettings } from '@/core/time/calendar';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { projectMessages } from '@/i18n/messages/projects';
import { useProblemText } from '@/i18n/problems';
import type { Workspace } from '@/store/workspace';
import { Button } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { Field } from '@/ui/Field';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { CalendarFields } from '@/components/shared/project-form/CalendarFields';
import { readHours } from '@/components/shared/project-form/form';
import { startingZone } from '@/components/shared/project-form/zones';
import { useCreateProject } from './useCreateProject';

/** A name is enough: the calendar starts as an office week in the device's zone. */
export function NewProjectSheet({ workspace }: { workspace: Workspace }) {
  const t = useMessages(projectMessages);
  const common = useMessages(commonMessages);
  const problemText = useProblemText();
  const { close } = useOverlay();
  const askToDiscard = useAskToDiscard();
  const [name, setName] = useState('');
  const [calendar, setCalendar] = useState<CalendarSettings>(() => ({ ...OFFICE_WEEK, timeZone: startingZone() }));
  const [problems, setProblems] = useState<readonly Problem[]>([]);
  const { store, failed } = useCreateProject(workspace);
  const errorAt = (field: string) => problemText(problemAt(problems, field));
  const unsaved = name !== '';
  useGuardUnsavedInput(unsaved);
  useOnDismiss(() => (unsaved ? askToDiscard(close) : close()));

  function create() {
    const outcome = createProject({ name, ...calendar, ...readHours(calendar) }, workspace.device);
    if (outcome.ok) void store(outcome);
    else setProblems(outcome.problems);
  }

  return (
    <Sheet
      title={t.newProject}
      width={440}
      pinned={unsaved}
      footer={<Button large variant="solid" label={t.create} onPress={create} />}
    >
      <Field
        label={common.name}
        value={name}
        error={errorAt('name') ?? (failed ? t.notCreated : undefined)}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={create}
        onChangeText={(text) => {
          setName(text);
          setProblems([]);
        }}
      />
      <CalendarFields
        form={calendar}
        errorAt={errorAt}
        onChange={(change) => {
          setCalendar((current) => ({ ...current, ...change }));
          setProblems([]);
        }}
      />
    </Sheet>
  );
}
