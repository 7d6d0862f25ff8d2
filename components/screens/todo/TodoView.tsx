import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNASSIGNED } from '@/core/queries/filter';
import { TODO_MODES, type ViewPrefs } from '@/core/queries/prefs';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { todoMessages } from '@/i18n/messages/todo';
import { haptics } from '@/platform/haptics';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Chip/Choices';
import { ask } from '@/ui/Confirm';
import { Empty } from '@/ui/Empty';
import { Fill } from '@/ui/Layout';
import { Pager } from '@/ui/Pager';
import { Stepper } from '@/ui/Pager/Stepper';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { usePref, useProject, useProjectState } from '@/components/shared/state/project';
import { openProject } from '@/components/shared/state/navigation';
import { useTodoState, useTodoStore } from './state';
import { LIST_WIDTH, TodoList } from './TodoList';
import { useTodoActions } from './useTodoActions';

/** All phases, each phase, and the tasks without one. A page whose phase is deleted gives way to the first. */
function usePages(beforeTurn: () => void) {
  const t = useMessages(todoMessages);
  const fields = useMessages(fieldMessages);
  const store = useTodoStore();
  const phases = useProjectState((state) => state.plan.phases);
  const chosen = useTodoState((state) => state.page);
  const pages = [
    { id: null, name: t.allPhases },
    ...(phases.length ? [...phases, { id: UNASSIGNED, name: fields.noPhase }] : []),
  ];
  const index = Math.max(
    0,
    pages.findIndex(({ id }) => id === chosen),
  );
  const [onPrevious, onNext] = [pages[index - 1], pages[index + 1]].map(
    (page) =>
      page &&
      (() => {
        beforeTurn();
        haptics.navigate();
        store.setState({ page: page.id });
      }),
  );
  return { page: pages[index]!, turns: { onPrevious, onNext } };
}

export function TodoView() {
  const t = useMessages(todoMessages);
  const common = useMessages(commonMessages);
  const project = useProject();
  const store = useTodoStore();
  const actions = useTodoActions();
  const { page, turns } = usePages(actions.saveTyped);
  const mode = usePref('todoMode');
  const editing = useTodoState((state) => state.editing);
  const edited = useTodoState((state) => state.edited);
  useGuardUnsavedInput(useTodoState((state) => state.typed.size > 0));
  const all = useProjectState((state) => state.plan.tasks);
  const phaseId = page.id;
  const onPage = useMemo(
    () => (phaseId === null ? all : all.filter((task) => (task.phaseId ?? UNASSIGNED) === phaseId)),
    [all, phaseId],
  );
  const tasks = useMemo(
    () => (mode === 'withTodos' ? onPage.filter((task) => task.todos.length > 0 || edited.has(task.id)) : onPage),
    [onPage, mode, edited],
  );

  function setMode(todoMode: ViewPrefs['todoMode']) {
    actions.saveTyped();
    store.setState({ flipped: new Set() });
    project.setPrefs({ todoMode });
  }
  const startEditing = () => store.setState({ editing: true });
  function addFirstItems() {
    setMode('all');
    startEditing();
  }
  function stopEditing() {
    const stop = () => store.setState({ editing: false, edited: new Set(), typed: new Map() });
    actions.saveTyped();
    if (store.getState().typed.size === 0) return stop();
    ask({
      title: common.discardQuestion,
      detail: t.unsaved,
      answers: [{ label: common.discard, danger: true, onPress: stop }],
      cancel: common.keepEditing,
    });
  }

  return (
    <Fill>
      <View style={styles.head}>
        <Stepper title={page.name} previousLabel={t.previousPhase} nextLabel={t.nextPhase} {...turns}>
          {editing ? (
            <Button variant="solid" label={common.done} onPress={stopEditing} />
          ) : (
            <Button variant="outlined" label={t.edit} disabled={tasks.length === 0} onPress={startEditing} />
          )}
        </Stepper>
        <View style={styles.modes}>
          <Choices
            label={t.mode}
            options={TODO_MODES.map((value) => ({ value, label: t.modes[value] }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      </View>
      <Pager enabled={!editing || tasks.length === 0} {...turns}>
        {tasks.length > 0 ? (
          <TodoList key={`${phaseId} ${mode}`} tasks={tasks} actions={actions} />
        ) : onPage.length > 0 ? (
          <Empty icon="checklist" title={t.noTodos} hint={t.noTodosHint}>
            <Button large label={t.addTodos} onPress={addFirstItems} />
          </Empty>
        ) : (
          <Empty icon="checklist" title={t.noTasks} hint={t.noTasksHint}>
            <Button large label={t.goToTasks} onPress={() => openProject(project.id, 'tasks')} />
          </Empty>
        )}
      </Pager>
    </Fill>
  );
}

const styles = StyleSheet.create({
  head: { width: '100%', maxWidth: LIST_WIDTH, alignSelf: 'center', paddingTop: 4 },
  modes: { paddingHorizontal: 12 },
});
