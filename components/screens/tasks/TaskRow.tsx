import { useFlashListContext } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import { sameValue } from '@/core/model/groups';
import { findTask, type Task } from '@/core/plan/plan';
import { isOverdue } from '@/core/queries/filter';
import type { Wall } from '@/core/time/wall';
import { Box } from '@/platform/Box';
import { toggleProps } from '@/platform/roles';
import { SELF_CONTAINED } from '@/platform/surface';
import { tapOnly } from '@/ui/Overlay/TapShield';
import { themedStyles, TOUCH_TARGET, translucent } from '@/ui/theme';
import type { PressState } from '@/ui/Touchable';
import { useSelection } from '@/components/shared/batch/selection';
import { useProjectState } from '@/components/shared/state/project';
import { markLeft, RowControls, type RowActions } from './RowControls';
import { RowSummary, type RowDisplay } from './RowSummary';

interface Props {
  id: string;
  now: Wall;
  display: RowDisplay;
  actions: RowActions;
}

/** What decides how many lines and chips a row has. */
const shapeOf = (task: Task, { columns }: RowDisplay) => [
  task.name,
  task.notes,
  task.status === 'onHold',
  task.status === 'complete',
  task.end,
  task.phaseId,
  task.parentId,
  task.resourceIds,
  task.todos.length,
  ...(columns ? [] : [task.start, task.durationValue, task.durationUnit, task.percent]),
];

/** The list does not render for an edit, and would hear of a row's new height only after a frame of overlap. */
function useLayoutOnEdit(task: Task | undefined, display: RowDisplay): void {
  const list = useFlashListContext();
  const last = useRef(task);
  useLayoutEffect(() => {
    const before = last.current;
    last.current = task;
    const edited = task && task !== before && task.id === before?.id;
    if (edited && !sameValue(shapeOf(before, display), shapeOf(task, display))) list?.layout();
  }, [task, display, list]);
}

export const TaskRow = memo(function TaskRow({ id, now, display, actions }: Props) {
  const styles = useStyles();
  const task = useProjectState((state) => findTask(state.plan, id));
  const { draggable, compact } = display;
  /** Undefined outside selection mode. */
  const selected = useSelection(({ ids }) => ids?.has(id));
  useLayoutOnEdit(task, display);
  if (!task) return null;
  return (
    <Box testID={`task-row-${id}`} baseStyle={[styles.row, selected && styles.shrunk]}>
      <Pressable
        role="button"
        {...toggleProps(selected)}
        delayLongPress={350}
        onPress={tapOnly((event) => actions.press(id, event))}
        onLongPress={() => actions.hold(id)}
        style={({ pressed, hovered }: PressState) => [
          styles.main,
          (draggable || selected !== undefined) && styles.afterHandle,
          !compact && styles.roomy,
          hovered && styles.hovered,
          pressed && styles.pressed,
          selected !== undefined && styles.overControls,
          selected && styles.selected,
        ]}
      >
        <RowSummary task={task} overdue={isOverdue(task, now)} display={display} />
      </Pressable>
      <RowControls task={task} actions={actions} draggable={draggable} selected={selected} />
    </Box>
  );
});

const useStyles = themedStyles(({ accent, select, dark }) => ({
  row: { paddingVertical: 1, ...SELF_CONTAINED },
  shrunk: { transform: [{ scale: 0.97 }] },
  main: {
    minHeight: TOUCH_TARGET + 2,
    paddingVertical: 2,
    paddingLeft: markLeft(false) + TOUCH_TARGET,
    paddingRight: TOUCH_TARGET,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  afterHandle: { paddingLeft: markLeft(true) + TOUCH_TARGET },
  roomy: { paddingVertical: 8 },
  // In selection mode a tap anywhere is the row's, so it lies over its controls. They show through its backgrounds.
  overControls: { zIndex: 1 },
  hovered: { backgroundColor: translucent(accent[8], 0.12) },
  pressed: { backgroundColor: translucent(accent[8], 0.22) },
  // The strongest blue on which the row's own text keeps 4.5:1.
  selected: { backgroundColor: translucent(select[9], dark ? 0.25 : 0.11) },
}));
