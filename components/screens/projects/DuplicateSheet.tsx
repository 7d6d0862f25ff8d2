import { useMemo, useState } from 'react';
import { duplicateProject } from '@/core/edits/duplicate-project';
import { shortened } from '@/core/importing/shortened';
import { LIMITS } from '@/core/model/limits';
import { problemAt } from '@/core/model/problems';
import { fieldProblems } from '@/core/model/rules';
import type { Day } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { projectMessages } from '@/i18n/messages/projects';
import { taskMessages } from '@/i18n/messages/tasks';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import type { Workspace } from '@/store/workspace';
import { Button } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { Field } from '@/ui/Field';
import { MenuItem } from '@/ui/Menu';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { DatePicker } from '@/components/shared/fields/DatePicker';
import { DateButton } from '@/components/shared/fields/inputs';
import { usePlan, usePresent } from '@/components/shared/state/project';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { useCreateProject } from './useCreateProject';

function DuplicateSheet({ workspace, picked }: { workspace: Workspace; picked: Day }) {
  const t = useMessages(projectMessages);
  const common = useMessages(commonMessages);
  const fields = useMessages(fieldMessages);
  const tasks = useMessages(taskMessages);
  const formats = useFormats();
  const problemText = useProblemText();
  const plan = usePlan();
  const { close } = useOverlay();
  const askToDiscard = useAskToDiscard();
  const [typed, setTyped] = useState<string>();
  const name = typed ?? shortened(t.copyOf(plan.project.name), LIMITS.projectName);
  const [firstDay, setFirstDay] = useState(picked);
  const { store, failed } = useCreateProject(workspace);
  const unsaved = typed !== undefined;
  useGuardUnsavedInput(unsaved);
  useOnDismiss(() => (unsaved ? askToDiscard(close) : close()));
  // The name has no bearing on the dates, so typing it does not copy the plan again.
  const preview = useMemo(
    () => duplicateProject(plan, { name: plan.project.name, firstDay }, workspace.device),
    [plan, firstDay, workspace],
  );
  const nameProblem = problemAt(fieldProblems('project', { name: name.trim() }), 'name');

  function create() {
    const outcome = duplicateProject(plan, { name, firstDay }, workspace.device);
    if (outcome.ok) void store(outcome);
    else haptics.refuse();
  }

  const footer = <Button large variant="solid" label={tasks.duplicate} onPress={create} />;
  return (
    <Sheet title={t.duplicateProject} width={440} pinned={unsaved} footer={footer}>
      <Field
        label={common.name}
        value={name}
        error={failed ? t.notCreated : problemText(nameProblem)}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setTyped}
      />
      <AttributeRow
        icon="calendarToday"
        label={fields.start}
        error={preview.ok ? undefined : problemText(preview.problems[0])}
        hint={
          preview.ok && preview.span ? `${formats.days(preview.span)} · ${fields.tasks(plan.tasks.length)}` : undefined
        }
      >
        <DateButton label={fields.start} day={firstDay} onPick={setFirstDay} />
      </AttributeRow>
      <Text variant="secondary" tone="accent">
        {t.duplicateHint}
      </Text>
    </Sheet>
  );
}

/** For a project's menu: asks when the copy is to start, and then for its name. */
export function DuplicateItem({ workspace }: { workspace: Workspace }) {
  const t = useMessages(projectMessages);
  const tasks = useMessages(taskMessages);
  const present = usePresent();
  const confirm = (day: Day) => present(<DuplicateSheet workspace={workspace} picked={day} />);
  const pickStart = () => present(<DatePicker title={t.copyStartsOn} onPick={confirm} />);
  return <MenuItem icon="contentCopy" label={tasks.duplicate} onPress={pickStart} />;
}
