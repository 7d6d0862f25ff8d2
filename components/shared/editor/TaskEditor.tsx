import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { fieldMessages } from '@/i18n/messages/fields';
import { linkMessages } from '@/i18n/messages/links';
import { scheduleMessages } from '@/i18n/messages/schedule';
import { taskMessages } from '@/i18n/messages/tasks';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import { useShortcut } from '@/platform/keys';
import { DRAG_HANDLE } from '@/platform/touch';
import { Button, IconButton } from '@/ui/Button';
import { ask, useAskToDiscard } from '@/ui/Confirm';
import { Field, FieldMessage, Input } from '@/ui/Field';
import { Fill, Row, Divider } from '@/ui/Layout';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';
import { usePresent } from '@/components/shared/state/project';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { useApply } from '@/components/shared/state/useApply';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';
import { AssignmentFields } from './AssignmentFields';
import { FollowersRow, SlackRow } from './FollowerFields';
import type { TaskForm } from './form';
import { LinkFields } from './LinkFields';
import { MarkFields } from './MarkFields';
import { ProgressFields } from './ProgressFields';
import { TimingFields } from './TimingFields';
import { TodoField } from './TodoField';
import { useEditor } from './useEditor';
import { useSaveInCopy } from './useSaveInCopy';

interface Props {
  /** Without one, the editor makes a new task. */
  taskId?: string;
  initial?: TaskForm;
  /** Called with the id of a task that the editor added or duplicated. */
  onAdded?(id: string): void;
}

/** The floating task card, for `usePresent`. */
export function TaskEditor({ taskId, initial = {}, onAdded }: Props) {
  const t = useMessages(editorMessages);
  const common = useMessages(commonMessages);
  const fields = useMessages(fieldMessages);
  const tasks = useMessages(taskMessages);
  const links = useMessages(linkMessages);
  const schedule = useMessages(scheduleMessages);
  const present = usePresent();
  const effectText = useEffectText();
  const problemText = useProblemText();
  const { close, isOnTop } = useOverlay();
  const askToDiscard = useAskToDiscard();
  const apply = useApply();
  const saveInCopy = useSaveInCopy();
  const commands = useTaskCommands();
  const editor = useEditor(taskId, initial);
  const { plan, task, form, patch, progress, set, setForm, errorAt, problems, isNew, unsaved } = editor;
  const { effect } = editor.schedule;
  const name = form.name ?? task.name;
  const completedBelow = effect?.completedBelow ?? 0;

  function save(): boolean {
    if (problems.length) {
      haptics.refuse();
      editor.markAttempted();
      return false;
    }
    const label = (isNew ? tasks.added : tasks.updated)(name.trim());
    const outcome = editor.outcome();
    if (outcome.ok && outcome.changes.length > 0 && editor.erasedPlan) {
      saveInCopy(editor.erasedPlan, outcome.changes, close);
      return false;
    }
    if (outcome.ok) close();
    const leavingCompleted = form.leaveCompleted ? undefined : () => editor.outcome({ leaveCompleted: true });
    if (!apply(outcome, label, { seen: editor.seen, leavingCompleted })) return false;
    if (isNew) onAdded?.(task.id);
    return true;
  }
  function duplicate() {
    const id = save() ? commands.duplicate(task.id) : undefined;
    if (id) onAdded?.(id);
  }
  // An editor shows stored dates, which would contradict those in the list of followers.
  function openFollower(id: string) {
    const open = () => present(<TaskEditor taskId={id} />);
    if (!effect?.followers) return open();
    const answers = [{ label: t.saveAndOpen, onPress: () => save() && open() }];
    ask({ title: t.saveFirst, detail: t.saveFirstDetail, answers, cancel: common.keepEditing });
  }
  useGuardUnsavedInput(unsaved);
  useOnDismiss(() => (unsaved ? askToDiscard(close) : close()));
  useShortcut('mod+enter', save, { when: isOnTop, whileTyping: true });

  const header = (
    <Fill>
      <Row>
        <Input
          bare
          multiline
          variant="title"
          label={common.name}
          placeholder={t.namePlaceholder}
          value={name}
          invalid={Boolean(errorAt('name'))}
          autoFocus={isNew && name === ''}
          submitBehavior="blurAndSubmit"
          onChangeText={(text) => set({ name: text.replace(/\s*\n\s*/g, ' ') })}
          style={[DRAG_HANDLE, styles.name]}
        />
      </Row>
      <Row style={styles.nameMessage}>
        <FieldMessage error={errorAt('name')} />
      </Row>
    </Fill>
  );

  // Beside Save, where they are seen whatever is scrolled into view.
  const outOfSight = editor.attempted ? problems.find((problem) => problem.field !== 'name') : undefined;
  const labels: Record<string, string | undefined> = {
    start: fields.start,
    end: fields.end,
    duration: fields.duration,
    percent: fields.percent,
    notes: fields.notes,
    todos: fields.todos,
    parentId: fields.parent,
    gap: links.gap,
    waits: links.waits,
  };
  const footer = (
    <>
      <FieldMessage
        error={outOfSight && [labels[outOfSight.field], problemText(outOfSight)].filter(Boolean).join(': ')}
        hint={joinParts(
          effect && effectText.preview(effect),
          completedBelow > 0 && schedule[form.leaveCompleted ? 'completedStay' : 'completedWillMove'](completedBelow),
        )}
      />
      {completedBelow > 0 && (
        <Toggle
          label={schedule.leaveCompleted}
          on={Boolean(form.leaveCompleted)}
          onChange={(on) => set({ leaveCompleted: on })}
        />
      )}
      <Row $gap={6}>
        {!isNew && (
          <IconButton
            variant="filled"
            hue="danger"
            icon="trash"
            label={common.delete}
            onPress={() => commands.remove([task.id], close)}
          />
        )}
        {!isNew && <IconButton variant="filled" icon="contentCopy" label={tasks.duplicate} onPress={duplicate} />}
        <Fill>
          <Button large variant="solid" label={common.save} onPress={save} />
        </Fill>
      </Row>
    </>
  );

  return (
    <Sheet title={isNew ? t.newTask : t.editTask} width={590} pinned={unsaved} header={header} footer={footer}>
      <TimingFields schedule={editor.schedule} />
      <Divider />
      <ProgressFields {...{ progress, set, setForm, errorAt }} todos={editor.todos} percent={form.percent} />
      <Divider />
      <View>
        <LinkFields schedule={editor.schedule} />
        <FollowersRow schedule={editor.schedule} onOpen={openFollower} />
        <SlackRow schedule={editor.schedule} />
      </View>
      <Divider />
      <AssignmentFields
        {...{ plan, task, set }}
        newOptions={editor.newOptions}
        phaseId={patch.phaseId}
        resourceIds={patch.resourceIds}
      />
      <Divider />
      <Field
        multiline
        label={fields.notes}
        value={form.notes ?? task.notes}
        error={errorAt('notes')}
        onChangeText={(notes) => set({ notes })}
        style={styles.notes}
      />
      <TodoField {...{ task, progress, set, errorAt }} todos={form.todos} nextTodos={form.nextTodos} />
      <MarkFields {...{ task, progress, set }} colour={form.colour} flagged={form.flagged} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A swipe on the name is the sheet's.
  name: { cursor: 'auto', maxHeight: 130, paddingVertical: 7 },
  nameMessage: { paddingHorizontal: 12 },
  notes: { minHeight: 66, textAlignVertical: 'top' },
});
