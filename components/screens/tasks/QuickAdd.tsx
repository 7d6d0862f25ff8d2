import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { addTasks } from '@/core/edits/add-tasks';
import { planAfter } from '@/core/edits/preview';
import type { TaskPatch } from '@/core/edits/save-task';
import type { Change } from '@/core/model/changes';
import { NO_FACTS } from '@/core/model/records';
import { derivePlan } from '@/core/plan/derive';
import type { Plan } from '@/core/plan/plan';
import { liveFilter, UNASSIGNED } from '@/core/queries/filter';
import type { Filter } from '@/core/queries/prefs';
import { readTaskLines } from '@/core/typed/task-lines';
import { useFormats, useMessages, type Formats } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { useProblemText } from '@/i18n/problems';
import { announce } from '@/platform/announce';
import { haptics } from '@/platform/haptics';
import { useShortcut } from '@/platform/keys';
import { thisDevice } from '@/store/device';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { FieldMessage, Input } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { UNLESS_COVERED } from '@/ui/Overlay';
import type { TaskForm } from '@/components/shared/editor/form';
import { TaskEditor } from '@/components/shared/editor/TaskEditor';
import { usePastedTable } from '@/components/shared/files/usePastedTable';
import { usePresent, useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { tasksShownNow } from '@/components/shared/state/useShownTasks';
import { useWorkspace } from '@/components/shared/state/workspace';
import { LIST_WIDTH } from './TaskRows';

/** By account and project. */
const drafts = new Map<string, string>();

/** Text that is typed and not yet added survives switching views, and signing in again after a session has ended. */
function useDraft(): [string, (text: string) => void] {
  const key = `${useWorkspace().accountId} ${useProject().id}`;
  const [text, setText] = useState(drafts.get(key) ?? '');
  useEffect(() => void drafts.set(key, text), [key, text]);
  return [text, setText];
}

/** While the list shows one phase or one resource, new tasks belong there. */
function placedByFilter(plan: Plan, filter: Filter): Pick<TaskPatch, 'phaseId' | 'resourceIds'> {
  const { phaseIds, resourceIds } = liveFilter(plan, filter);
  return {
    ...(phaseIds.length === 1 && { phaseId: phaseIds[0] || null }),
    ...(resourceIds.length === 1 && resourceIds[0] !== UNASSIGNED && { resourceIds }),
  };
}

/** The new tasks in a plan of their own. That tells whether the list will show them, however large it is. */
const addedAlone = ({ facts }: Plan, changes: readonly Change[]): Plan =>
  planAfter(derivePlan({ ...facts, tasks: NO_FACTS.tasks, todos: NO_FACTS.todos }), changes);

/** A line as it would be typed into the editor. */
function asForm({ name, milestone, duration }: TaskPatch, formats: Formats): TaskForm {
  return {
    name,
    milestone,
    duration: duration && { text: formats.typedNumber(duration.value), unit: duration.unit },
  };
}

/** Type a name, press return, type the next. The + opens the editor for a new task instead. */
export function QuickAdd({ onAdded }: { onAdded(id: string): void }) {
  const t = useMessages(taskMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const problemText = useProblemText();
  const project = useProject();
  const present = usePresent();
  const apply = useApply();
  const input = useRef<TextInput>(null);
  const [text, setText] = useDraft();
  const [error, setError] = useState<string>();
  const [startsFocused] = useState(project.plan.tasks.length === 0);
  const table = usePastedTable(text);
  const lines = table ? [] : readTaskLines(text, formats.locale);
  const [first] = lines;
  useShortcut('n', () => input.current?.focus(), UNLESS_COVERED);

  function add() {
    const { plan, prefs } = project.state.getState();
    const placed = placedByFilter(plan, prefs.filter);
    table?.preview(placed, finish);
    if (!first) return;
    const outcome = addTasks(
      plan,
      lines.map((line) => ({ ...line, ...placed })),
      thisDevice,
    );
    if (!outcome.ok) {
      const problem = outcome.problems[0]!;
      haptics.refuse();
      return setError(problem.item ? t.inLine(problem.item, problemText(problem)) : problemText(problem));
    }
    const lastId = outcome.ids.at(-1)!;
    const hidden = !tasksShownNow(addedAlone(plan, outcome.changes), prefs).some((task) => task.id === lastId);
    const label = lines.length === 1 ? t.added(first.name ?? '') : t.addedMany(lines.length);
    const quiet = lines.length === 1 && !hidden;
    apply(outcome, label, { quiet, detail: hidden ? t.addedHidden : undefined });
    if (quiet) announce(label);
    finish(lastId);
  }

  function finish(lastId: string) {
    haptics.complete();
    setText('');
    onAdded(lastId);
  }

  function openEditor() {
    if (table) return add();
    const { plan, prefs } = project.state.getState();
    const typed = first && lines.length === 1 ? asForm(first, formats) : undefined;
    const added = (id: string) => {
      if (typed) setText('');
      onAdded(id);
    };
    present(<TaskEditor initial={{ ...typed, ...placedByFilter(plan, prefs.filter) }} onAdded={added} />);
  }

  const understood = table
    ? table.label
    : lines.length > 1
      ? fields.tasks(lines.length)
      : first?.milestone
        ? fields.milestone
        : first?.duration && formats.duration(first.duration.value, first.duration.unit);

  return (
    <View style={styles.bar}>
      <FieldMessage error={error} />
      {understood && !error ? (
        <View style={styles.understood}>
          <Chip hue="select" label={understood} />
        </View>
      ) : null}
      <Row $gap={6} style={styles.line}>
        <Input
          ref={input}
          multiline
          label={t.quickAdd}
          placeholder={t.quickAddHint}
          value={text}
          invalid={Boolean(error)}
          autoFocus={startsFocused}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={add}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
          style={styles.input}
          trailing={
            (first ?? table) && <IconButton icon="arrowUpward" label={t.addTyped} onPress={add} style={styles.send} />
          }
        />
        <IconButton variant="solid" icon="add" label={t.addTask} onPress={openEditor} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: LIST_WIDTH,
    alignSelf: 'center',
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 8,
    gap: 4,
  },
  understood: { position: 'absolute', top: -16, right: 64, pointerEvents: 'none' },
  line: { alignItems: 'flex-end' },
  input: { maxHeight: 130 },
  send: { marginVertical: -1 },
});
