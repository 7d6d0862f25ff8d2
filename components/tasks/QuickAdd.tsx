import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { addTasks } from '@/core/edits/add-tasks';
import { planAfter } from '@/core/edits/preview';
import type { TaskPatch } from '@/core/edits/save-task';
import type { Plan } from '@/core/plan/plan';
import { liveFilter, UNASSIGNED } from '@/core/queries/filter';
import type { Filter } from '@/core/queries/prefs';
import { readTaskLines } from '@/core/typed/task-lines';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { useProblemText } from '@/i18n/problems';
import { announce } from '@/platform/announce';
import { haptics } from '@/platform/haptics';
import { useShortcut } from '@/platform/keys';
import { thisDevice } from '@/store/device';
import type { ProjectStore } from '@/store/project-store';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { FieldMessage, Input } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { UNCOVERED } from '@/ui/Overlay';
import { TaskEditor } from '../editor/TaskEditor';
import { usePresent, useProject } from '../project/context';
import { useApply } from '../project/useApply';
import { tasksShownNow } from '../project/useShownTasks';
import { LIST_WIDTH } from './TaskRows';

/** What is typed and not yet added outlasts a look at another view. */
const drafts = new WeakMap<ProjectStore, string>();

/** While the list shows one phase or one resource, new tasks belong there. */
function placedByFilter(plan: Plan, filter: Filter): Pick<TaskPatch, 'phaseId' | 'resourceIds'> {
  const { phaseIds, resourceIds } = liveFilter(plan, filter);
  return {
    ...(phaseIds.length === 1 && { phaseId: phaseIds[0] || null }),
    ...(resourceIds.length === 1 && resourceIds[0] !== UNASSIGNED && { resourceIds }),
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
  const [text, setText] = useState(drafts.get(project) ?? '');
  useEffect(() => void drafts.set(project, text), [project, text]);
  const [error, setError] = useState<string>();
  const [startsFocused] = useState(project.plan.tasks.length === 0);
  const lines = readTaskLines(text, {
    locale: formats.locale,
    dateOrder: formats.dateOrder(),
    calendar: project.plan.calendar,
  });
  const [first] = lines;
  useShortcut('n', () => input.current?.focus(), UNCOVERED);

  function add() {
    if (!first) return;
    const { plan, prefs } = project.state.getState();
    const placed = placedByFilter(plan, prefs.filter);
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
    const after = planAfter(plan, outcome.changes);
    const hidden = !tasksShownNow(after, prefs).some((task) => task.id === lastId);
    const label = lines.length === 1 ? t.added(first.name ?? '') : t.addedMany(lines.length);
    const quiet = lines.length === 1 && !hidden;
    apply(outcome, label, { quiet, detail: hidden ? t.addedHidden : undefined });
    if (quiet) announce(label);
    haptics.complete();
    setText('');
    onAdded(lastId);
  }

  function openEditor() {
    const { plan, prefs } = project.state.getState();
    const { name, notes, milestone, duration } = (lines.length === 1 && first) || {};
    const typed = {
      name,
      notes,
      milestone,
      duration: duration && { text: formats.typedNumber(duration.value), unit: duration.unit },
    };
    const added = (id: string) => {
      if (name) setText('');
      onAdded(id);
    };
    present(<TaskEditor initial={{ ...typed, ...placedByFilter(plan, prefs.filter) }} onAdded={added} />);
  }

  const understood =
    lines.length > 1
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
          trailing={first && <IconButton icon="arrowUpward" label={t.addTyped} onPress={add} style={styles.send} />}
        />
        <IconButton look="solid" icon="add" label={t.addTask} onPress={openEditor} />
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
