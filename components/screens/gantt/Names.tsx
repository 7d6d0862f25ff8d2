import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { lineage } from '@/core/plan/family';
import { findTask, type Task } from '@/core/plan/plan';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { ganttMessages } from '@/i18n/messages/gantt';
import { Box, BoxControl, BoxText } from '@/platform/Box';
import { PASS_TOUCHES } from '@/platform/surface';
import { CheckMark } from '@/ui/Checkbox';
import { Icon } from '@/ui/Icon';
import { FONTS, translucent, useTheme } from '@/ui/theme';
import { useSelection } from '@/components/shared/batch/selection';
import { useProject, useProjectState } from '@/components/shared/state/project';
import { useInteraction, useChart, useLayout, useRowsInView } from './context';
import { dropTargetOf, isLinking, type RowAction } from './interaction';

/** The opacity of a row's blue. A barred row would close a cycle, and is dimmed. */
const TINTS = { plain: 0, barred: 0, kin: 0.06, pressed: 0.1, focused: 0.14, chosen: 0.24 };

interface NameProps {
  task: Task;
  row: number;
  state: keyof typeof TINTS;
  /** Where its bar lies from the view. */
  side: number;
  isParent: boolean;
  tabStop: boolean;
  parentName?: string;
  /** Defined while tasks are being chosen, for a batch or as children. */
  checked?: boolean;
}

const ARROWS = { before: '‹', after: '›' };
/** Narrower columns break names over two lines. */
const ONE_LINE_WIDTH = 200;

const Name = memo(function Name({ task, row, state, side, isParent, tabStop, parentName, checked }: NameProps) {
  const t = useMessages(ganttMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const { accent, select, danger } = useTheme();
  const { metrics, interaction } = useChart();
  const { rowHeight, nameWidth } = metrics;
  const narrow = nameWidth < ONE_LINE_WIDTH;
  const facts = [
    task.name,
    task.milestone && fields.milestone,
    formats.days(task),
    fields.statuses[task.status],
    formats.percent(task.percent),
    task.flagged && fields.flagged,
    parentName && t.childOf(parentName),
  ];
  const actions = [
    'show',
    'edit',
    'link',
    ...(parentName ? ['unlink' as const] : []),
    'nextRows',
    'previousRows',
  ] as const;
  const tint = TINTS[state] ? translucent(select[9], TINTS[state]) : undefined;
  return (
    <Box
      baseStyle={styles.row}
      inlineStyle={{
        top: row * rowHeight,
        height: rowHeight,
        borderColor: translucent(accent[11], 0.1),
        backgroundColor: state === 'barred' ? translucent(accent[1], 0.72) : tint,
      }}
    >
      <BoxControl
        testID={`gantt-name-${task.id}`}
        label={facts.filter(Boolean).join(', ')}
        checked={checked}
        tabStop={tabStop}
        actions={actions.map((name) => ({ name, label: t[name] }))}
        onAction={(action) => interaction.act(task, action as RowAction)}
        baseStyle={styles.cell}
        inlineStyle={{ width: nameWidth, height: rowHeight, opacity: state === 'barred' ? 0.35 : undefined }}
      >
        {checked !== undefined && <CheckMark checked={checked} hue="select" />}
        <BoxText
          lines={narrow ? 2 : 1}
          baseStyle={NAME_STYLES[narrow ? 'narrow' : 'wide'][isParent ? 'parent' : 'leaf']}
          inlineStyle={{ color: tint ? select[12] : accent[task.status === 'complete' ? 11 : 12] }}
        >
          {task.name}
        </BoxText>
        {task.flagged && (
          <Box baseStyle={narrow ? styles.cornerFlag : styles.flag}>
            <Icon name="flagFill" size={narrow ? 13 : 16} colour={danger[9]} />
          </Box>
        )}
      </BoxControl>
      {side !== 0 && (
        <BoxText
          testID={`gantt-arrow-${task.id}`}
          baseStyle={side < 0 ? styles.before : styles.after}
          inlineStyle={{
            color: accent[11],
            backgroundColor: accent[3],
          }}
        >
          {side < 0 ? ARROWS.before : ARROWS.after}
        </BoxText>
      )}
    </Box>
  );
});

/** Each row across the whole chart: its name, its rule, its tint, and an arrow toward a bar that is out of sight. */
export function Names() {
  const layout = useLayout();
  const { plan } = useProject();
  const outline = useProjectState((state) => state.plan.outline);
  const selected = useSelection((selection) => selection.ids);
  const current = useInteraction((state) => state);
  const { mode, focusId, cursorId, pressedId } = current;
  const linking = isLinking(current);
  const { first, firstKey, sides } = useRowsInView();
  const cursor = (layout.rowOf.get(cursorId ?? '') ?? -1) - first;
  const tabStop = cursor >= 0 && cursor < sides.length ? cursor : 0;
  const barred = useMemo(
    () => new Set(linking && focusId ? lineage({ outline }, focusId).slice(1) : []),
    [outline, linking, focusId],
  );

  function stateOf({ id, parentId }: Task): NameProps['state'] {
    if (barred.has(id)) return 'barred';
    if (id === dropTargetOf(current) || selected?.has(id)) return 'chosen';
    if (id === focusId) return 'focused';
    if (id === pressedId) return 'pressed';
    return focusId && (parentId === focusId || id === outline.parentOf.get(focusId)) ? 'kin' : 'plain';
  }

  return sides.map((side, index) => {
    const task = layout.rows[first + index]!;
    const state = stateOf(task);
    const canBeChild = mode.kind === 'tapLinking' && state !== 'barred' && task.id !== focusId;
    return (
      <Name
        key={firstKey + index}
        task={task}
        row={first + index}
        state={state}
        side={side}
        isParent={outline.childrenOf.has(task.id)}
        tabStop={index === tabStop}
        parentName={findTask(plan, task.parentId)?.name}
        checked={canBeChild ? task.parentId === focusId : selected?.has(task.id)}
      />
    );
  });
}

const nameStyles = (fontSize: number, lineHeight: number) =>
  StyleSheet.create({
    parent: { flex: 1, fontSize, lineHeight, fontFamily: FONTS.semibold },
    leaf: { flex: 1, fontSize, lineHeight, fontFamily: FONTS.regular },
  });

const NAME_STYLES = { narrow: nameStyles(13.5, 16), wide: nameStyles(15, 22) };

const ARROW = {
  width: 20,
  borderRadius: 10,
  fontFamily: FONTS.medium,
  fontSize: 18,
  lineHeight: 20,
  textAlign: 'center',
} as const;

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    ...PASS_TOUCHES,
  },
  cell: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: 6,
    pointerEvents: 'auto',
    cursor: 'pointer',
  },
  flag: { marginRight: 2 },
  cornerFlag: { position: 'absolute', left: 0, top: 1 },
  before: { ...ARROW, marginLeft: 4 },
  after: { ...ARROW, marginLeft: 'auto', marginRight: 8 },
});
