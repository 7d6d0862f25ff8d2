import { useMemo, useState } from 'react';
import { problemAt } from '@/core/model/problems';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { scheduleMessages } from '@/i18n/messages/schedule';
import { useProblemText } from '@/i18n/problems';
import { announce } from '@/platform/announce';
import { haptics } from '@/platform/haptics';
import { useShortcut } from '@/platform/keys';
import { Button } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { Divider } from '@/ui/Layout';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { shownProblems } from '@/components/shared/fields/unfinished';
import { useNewOptions } from '@/components/shared/fields/useNewOptions';
import { usePresent } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';
import { AssignmentRows } from './AssignmentRows';
import { exceptionsTitle, partlyChanged } from './exceptions';
import { previewBatch, UNSET, withFields, type BatchForm } from './form';
import { Preview } from './Preview';
import { ProgressRows } from './ProgressRows';
import { ResultSheet } from './ResultSheet';
import { endSelection, selectOnly } from './selection';
import { TimingRows } from './TimingRows';
import { usePreviewText } from './usePreviewText';

/** The fields for a batch edit of these tasks. Its preview is the very edit that Apply commits. */
export function BatchSheet({ ids, initial }: { ids: ReadonlySet<string>; initial?: Partial<BatchForm> }) {
  const t = useMessages(batchMessages);
  const schedule = useMessages(scheduleMessages);
  const previewText = usePreviewText();
  const commands = useTaskCommands();
  const problemText = useProblemText();
  const present = usePresent();
  const apply = useApply();
  const askToDiscard = useAskToDiscard();
  const { close, remove, isOnTop } = useOverlay();
  const { plan, newOptions, creating } = useNewOptions();
  const [form, setForm] = useState({ ...UNSET, ...initial });
  const [attempted, setAttempted] = useState(false);
  const tasks = useMemo(() => plan.tasks.filter((task) => ids.has(task.id)), [plan, ids]);
  const { outcome, problems, isSet, completed } = useMemo(() => previewBatch(plan, ids, form), [plan, ids, form]);

  function commit() {
    if (!outcome) {
      haptics.refuse();
      return setAttempted(true);
    }
    const { changed, skipped, leftOut } = outcome;
    // Without an exit, the first frame after Apply shows the result.
    remove();
    haptics.complete();
    const exceptions = { skipped, leftOut, changed };
    const undone = skipped.length ? skipped : changed ? [] : leftOut.map(({ task }) => task);
    if (undone.length)
      selectOnly(
        undone.map((task) => task.id),
        exceptions,
      );
    else endSelection();
    const partly = leftOut.length > 0 && undone.length === 0;
    if (outcome.changes.length === 0) announce(undone.length ? exceptionsTitle(t, exceptions) : t.noChange);
    apply(creating(outcome), t.changed(changed), {
      detail: partly ? t.partly(partlyChanged(exceptions)) : undefined,
      action: partly
        ? { label: t.details, onPress: () => present(<ResultSheet exceptions={exceptions} />) }
        : undefined,
    });
  }
  function deleteTasks() {
    commands.remove(
      tasks.map((task) => task.id),
      () => {
        close();
        endSelection();
      },
    );
  }
  useGuardUnsavedInput(isSet);
  useOnDismiss(() => (isSet ? askToDiscard(close) : close()));
  useShortcut('mod+enter', commit, { when: isOnTop, whileTyping: true });

  const shown = shownProblems(problems, attempted);
  const fields = {
    tasks,
    form,
    set: (change: Partial<BatchForm>) => setForm((current) => withFields(current, change)),
    errorAt: (field: string) => problemText(problemAt(shown, field)),
  };
  const footer = (
    <>
      {completed > 0 && (
        <Toggle
          label={schedule.leaveCompleted}
          on={form.leaveCompleted ?? false}
          onChange={(leaveCompleted) => fields.set({ leaveCompleted })}
        />
      )}
      {shown[0] ? (
        <Preview tone="danger" text={problemText(shown[0])} />
      ) : outcome && isSet ? (
        <Preview
          tone="select"
          text={previewText(tasks, outcome, form.leaveCompleted ? completed : 0)}
          effect={outcome}
        />
      ) : (
        <Preview tone="accent" text={t.nothingYet} />
      )}
      <Button large variant="solid" hue="select" label={t.apply} disabled={!isSet} onPress={commit} />
    </>
  );

  return (
    <Sheet title={t.title(tasks.length)} width={720} pinned={isSet} footer={footer}>
      <ProgressRows {...fields} />
      <Divider />
      <TimingRows {...fields} />
      <Divider />
      <AssignmentRows {...fields} plan={plan} newOptions={newOptions} />
      <Button hue="danger" icon="trash" label={t.deleteTasks(tasks.length)} onPress={deleteTasks} />
    </Sheet>
  );
}
