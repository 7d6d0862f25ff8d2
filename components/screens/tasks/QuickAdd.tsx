import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { addTypedTasks, taggedFields, type Chain } from '@/core/edits/add-typed';
import type { TaskPatch } from '@/core/edits/save-task';
import type { Plan } from '@/core/plan/plan';
import { liveFilter, UNASSIGNED } from '@/core/queries/filter';
import { DEFAULT_PREFS, NO_FILTER, type Filter, type ViewPrefs } from '@/core/queries/prefs';
import type { TaskLine } from '@/core/typed/task-line';
import { readTaskLines } from '@/core/typed/task-lines';
import { useFormats, useMessages, type Formats } from '@/i18n';
import { taskMessages } from '@/i18n/messages/tasks';
import { useProblemText } from '@/i18n/problems';
import { announce } from '@/platform/announce';
import { haptics } from '@/platform/haptics';
import { useShortcut } from '@/platform/keys';
import { thisDevice } from '@/store/device';
import { IconButton } from '@/ui/Button';
import { FieldMessage, Input } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { UNLESS_COVERED } from '@/ui/Overlay';
import { useKeepTyped } from '@/components/shared/deleted/useKeepTyped';
import type { TaskForm } from '@/components/shared/editor/form';
import { TaskEditor } from '@/components/shared/editor/TaskEditor';
import { usePastedTable } from '@/components/shared/files/usePastedTable';
import { wouldBeHidden } from '@/components/shared/quick-add/hidden';
import { LineHints } from '@/components/shared/quick-add/LineHints';
import { usePref, usePresent, useProject } from '@/components/shared/state/project';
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
  function keep(typed: string) {
    drafts.set(key, typed);
    setText(typed);
  }
  return [text, keep];
}

/** While the list shows one phase or one resource, new tasks belong there. */
function placedByFilter(plan: Plan, filter: Filter): Pick<TaskPatch, 'phaseId' | 'resourceIds'> {
  const { phaseIds, resourceIds } = liveFilter(plan, filter);
  return {
    ...(phaseIds.length === 1 && { phaseId: phaseIds[0] || null }),
    ...(resourceIds.length === 1 && resourceIds[0] !== UNASSIGNED && { resourceIds }),
  };
}

/** A chain goes on from the last task of the phases and resources that the list shows, which new tasks appear under. */
function chainFor(plan: Plan, { chainNewTasks, filter: { phaseIds, resourceIds } }: ViewPrefs): Chain | undefined {
  if (!chainNewTasks) return undefined;
  const alike = tasksShownNow(plan, { ...DEFAULT_PREFS, filter: { ...NO_FILTER, phaseIds, resourceIds } });
  return { afterId: (alike.at(-1) ?? plan.tasks.at(-1))?.id ?? null };
}

/** A line as it would be typed into the editor. A tag that names nothing yet stays in the name. */
function asForm({ name, milestone, duration, tags = [] }: TaskLine, formats: Formats): TaskForm {
  return {
    name: [name, ...tags.flatMap((tag) => (tag.id ? [] : tag.mark + tag.name))].join(' '),
    milestone,
    duration: duration && { text: formats.typedNumber(duration.value), unit: duration.unit },
    ...taggedFields(tags),
  };
}

/** Type a name, press return, type the next. The + opens the editor for a new task instead. */
export function QuickAdd({ onAdded }: { onAdded(id: string): void }) {
  const t = useMessages(taskMessages);
  const formats = useFormats();
  const problemText = useProblemText();
  const project = useProject();
  const present = usePresent();
  const apply = useApply();
  const input = useRef<TextInput>(null);
  const [text, setText] = useDraft();
  const [error, setError] = useState<string>();
  const [startsFocused] = useState(project.plan.tasks.length === 0);
  const chained = usePref('chainNewTasks');
  const table = usePastedTable(text);
  const lines = table ? [] : readTaskLines(text, formats.locale, project.plan);
  const [first] = lines;
  useShortcut('n', () => input.current?.focus(), UNLESS_COVERED);
  useKeepTyped(
    (plan) => {
      const outcome = first && addTypedTasks(plan, lines, thisDevice);
      return outcome?.ok ? outcome.changes : [];
    },
    () => setText(''),
  );

  function add() {
    const { plan, prefs } = project.state.getState();
    const placed = placedByFilter(plan, prefs.filter);
    const chain = chainFor(plan, prefs);
    table?.preview({ defaults: placed, chain }, finish);
    if (!first) return;
    const outcome = addTypedTasks(
      plan,
      lines.map((line) => ({ ...line, ...placed })),
      thisDevice,
      chain,
    );
    if (!outcome.ok) {
      const problem = outcome.problems[0]!;
      haptics.refuse();
      return setError(problem.item ? t.inLine(problem.item, problemText(problem)) : problemText(problem));
    }
    const lastId = outcome.ids.at(-1)!;
    const hidden = wouldBeHidden(plan, prefs, outcome.changes, lastId);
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
    const parentId = chainFor(plan, prefs)?.afterId;
    present(
      <TaskEditor
        initial={{ ...placedByFilter(plan, prefs.filter), ...typed, ...(parentId && { parentId }) }}
        onAdded={added}
      />,
    );
  }

  function type(typed: string) {
    setText(typed);
    setError(undefined);
  }

  function complete(completed: string) {
    type(completed);
    input.current?.focus();
  }

  function toggleChained() {
    haptics.select();
    project.setPrefs({ chainNewTasks: !chained });
  }

  return (
    <View style={styles.bar}>
      <FieldMessage error={error} />
      {!error && <LineHints text={table ? '' : text} lines={lines} summary={table?.label} onComplete={complete} />}
      <Row $gap={4} style={styles.line}>
        <IconButton
          role="switch"
          aria-checked={chained}
          icon={chained ? 'link' : 'linkOff'}
          label={t.chainNewTasks}
          variant={chained ? 'solid' : 'text'}
          hue={chained ? 'select' : 'accent'}
          onPress={toggleChained}
        />
        <Input
          ref={input}
          multiline
          label={t.quickAdd}
          placeholder={chained ? t.chainedHint : t.quickAddHint}
          value={text}
          invalid={Boolean(error)}
          autoFocus={startsFocused}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={add}
          onChangeText={type}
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
    paddingHorizontal: 8,
    paddingVertical: 8,
    gap: 4,
  },
  line: { alignItems: 'flex-end' },
  input: { maxHeight: 130 },
  send: { marginVertical: -1 },
});
