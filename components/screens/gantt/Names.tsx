import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { isHeading, type Heading } from '@/core/gantt/layout';
import { withPredecessors } from '@/core/plan/dependencies';
import { findTask, type Plan, type Task } from '@/core/plan/plan';
import { isCritical } from '@/core/plan/slack';
import { isOverdue } from '@/core/queries/filter';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { fieldMessages } from '@/i18n/messages/fields';
import { ganttMessages } from '@/i18n/messages/gantt';
import { linkMessages } from '@/i18n/messages/links';
import { Box, BoxControl, BoxText } from '@/platform/Box';
import { PASS_TOUCHES } from '@/platform/surface';
import { CheckMark } from '@/ui/Checkbox';
import { Icon } from '@/ui/Icon';
import { FONTS, translucent, useTheme, type ColourScale } from '@/ui/theme';
import { useSelection } from '@/components/shared/batch/selection';
import { usePref } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useChart, useDrawnRows, useHighlight, useInteraction, useLayout } from './context';
import type { RowAction } from './interaction';
import { dropTargetOf, isLinking } from './modes';
import { follows } from './useLinkCommands';

/** The opacity of a row's blue. A barred row would close a cycle, and is dimmed. */
const TINTS = { plain: 0, barred: 0, related: 0.06, pressed: 0.1, focused: 0.14, chosen: 0.24 };

interface RowProps {
  row: number;
  tabStop: boolean;
  /** Defined while tasks are being chosen, for a batch or as children. */
  checked?: boolean;
}

interface NameProps extends RowProps {
  task: Task;
  state: keyof typeof TINTS;
  isParent: boolean;
  overdue: boolean;
  critical: boolean;
  parentName?: string;
  waitNames: string;
}

/** Narrower columns break names over two lines. */
const ONE_LINE_WIDTH = 200;
const PAGING = ['nextRows', 'previousRows'] as const;

const rowFrame = (row: number, height: number, accent: ColourScale) => ({
  top: row * height,
  height,
  borderColor: translucent(accent[11], 0.1),
});

const Name = memo(function Name(props: NameProps) {
  const { task, row, state, isParent, overdue, critical, tabStop, parentName, waitNames, checked } = props;
  const t = useMessages(ganttMessages);
  const fields = useMessages(fieldMessages);
  const links = useMessages(linkMessages);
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
    overdue && fields.overdue,
    critical && links.critical,
    waitNames && t.waitsFor(waitNames),
    parentName && t.childOf(parentName),
  ];
  const actions = ['show', 'edit', 'link', ...(parentName ? ['unlink' as const] : []), ...PAGING] as const;
  const tint = TINTS[state] ? translucent(select[9], TINTS[state]) : undefined;
  return (
    <Box
      baseStyle={styles.row}
      inlineStyle={{
        ...rowFrame(row, rowHeight, accent),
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
        baseStyle={overdue && narrow ? styles.cellOverMark : styles.cell}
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
        {overdue && (
          <BoxText baseStyle={narrow ? styles.markBelow : styles.mark} inlineStyle={{ color: danger[tint ? 12 : 11] }}>
            {fields.overdue}
          </BoxText>
        )}
        {task.flagged && (
          <Box baseStyle={narrow ? styles.cornerFlag : styles.flag}>
            <Icon name="flagFill" size={narrow ? 13 : 16} colour={danger[9]} />
          </Box>
        )}
      </BoxControl>
    </Box>
  );
});

const PhaseName = memo(function PhaseName({ heading, row, tabStop, checked }: RowProps & { heading: Heading }) {
  const t = useMessages(ganttMessages);
  const fields = useMessages(fieldMessages);
  const batch = useMessages(batchMessages);
  const formats = useFormats();
  const { accent } = useTheme();
  const { metrics, interaction } = useChart();
  const { rowHeight, nameWidth } = metrics;
  const name = heading.phase?.name ?? fields.noPhase;
  const isChoice = checked !== undefined;
  return (
    <Box
      baseStyle={styles.row}
      inlineStyle={{ ...rowFrame(row, rowHeight, accent), backgroundColor: translucent(accent[9], 0.16) }}
    >
      <BoxControl
        testID={`gantt-phase-${heading.phase?.id ?? 'none'}`}
        label={
          isChoice
            ? batch.selectGroup(name)
            : [name, formats.days(heading), formats.percent(heading.percent)].join(', ')
        }
        checked={checked}
        expanded={isChoice ? undefined : !heading.folded}
        tabStop={tabStop}
        actions={(['show', ...PAGING] as const).map((action) => ({ name: action, label: t[action] }))}
        onAction={(action) => interaction.act(heading, action as RowAction)}
        baseStyle={isChoice ? styles.cell : styles.phaseCell}
        inlineStyle={{ width: nameWidth, height: rowHeight }}
      >
        {isChoice ? (
          <CheckMark checked={checked} hue="select" />
        ) : (
          <Icon name={heading.folded ? 'chevronRight' : 'keyboardArrowDown'} size={20} colour={accent[12]} />
        )}
        <BoxText lines={2} baseStyle={styles.phase} inlineStyle={{ color: accent[12] }}>
          {name}
        </BoxText>
        <BoxText baseStyle={styles.mark} inlineStyle={{ color: accent[12] }}>
          {formats.percent(heading.percent)}
        </BoxText>
      </BoxControl>
    </Box>
  );
});

function waitNamesOf({ outline, tasks }: Plan, { id }: Task): string {
  const waits = outline.waits[outline.indexOf.get(id)!]!;
  return waits.length === 0 ? '' : waits.map(({ source }) => tasks[source]!.name).join(', ');
}

/** Each row across the whole chart: its name, its rule and its tint. */
export function Names() {
  const { plan, rowOf } = useLayout();
  const highlight = useHighlight();
  const selected = useSelection((selection) => selection.ids);
  const showCritical = usePref('showCriticalPath');
  const now = useNow();
  const [parentId, isTapping, targetId, cursorId, pressedId] = useInteraction(
    (state) =>
      [
        isLinking(state) ? state.focusId : null,
        state.mode.kind === 'tapLinking',
        dropTargetOf(state),
        state.cursorId,
        state.pressedId,
      ] as const,
  );
  const { rows, first, firstKey } = useDrawnRows('names');
  const cursor = (rowOf.get(cursorId ?? '') ?? -1) - first;
  const tabStop = cursor >= 0 && cursor < rows.length ? cursor : 0;
  const barred = useMemo(() => (parentId === null ? undefined : withPredecessors(plan, [parentId])), [plan, parentId]);

  function stateOf({ id }: Task): NameProps['state'] {
    if (barred?.has(id) && id !== parentId) return 'barred';
    if (id === targetId || selected?.has(id)) return 'chosen';
    if (id === highlight?.id) return 'focused';
    if (id === pressedId) return 'pressed';
    return highlight?.related.has(id) ? 'related' : 'plain';
  }

  return rows.map((row, index) => {
    const place = { row: first + index, tabStop: index === tabStop };
    if (isHeading(row)) {
      const checked = selected ? row.tasks.every(({ id }) => selected.has(id)) : undefined;
      return <PhaseName key={firstKey + index} {...place} heading={row} checked={checked} />;
    }
    const canFollow = isTapping && !barred!.has(row.id);
    return (
      <Name
        key={firstKey + index}
        {...place}
        task={row}
        state={stateOf(row)}
        isParent={plan.outline.childrenOf.has(row.id)}
        overdue={isOverdue(row, now)}
        critical={showCritical && isCritical(plan, row)}
        parentName={findTask(plan, row.parentId)?.name}
        waitNames={waitNamesOf(plan, row)}
        checked={canFollow ? follows(plan, row, parentId!) : selected?.has(row.id)}
      />
    );
  });
}

const nameStyles = (fontSize: number, lineHeight: number) =>
  StyleSheet.create({
    parent: { flex: 1, fontSize, lineHeight, fontFamily: FONTS.semibold },
    leaf: { flex: 1, fontSize, lineHeight, fontFamily: FONTS.regular },
  });

const NAME_STYLES = { narrow: nameStyles(13.5, 15), wide: nameStyles(15, 22) };

const CELL = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 6,
  paddingLeft: 12,
  paddingRight: 6,
  pointerEvents: 'auto',
  cursor: 'pointer',
} as const;
const MARK = { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 12 } as const;

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, borderBottomWidth: 1, ...PASS_TOUCHES },
  cell: CELL,
  cellOverMark: { ...CELL, paddingBottom: 12 },
  phaseCell: { ...CELL, gap: 2, paddingLeft: 4 },
  phase: {
    flex: 1,
    fontFamily: FONTS.heavy,
    fontSize: 12,
    lineHeight: 15,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  mark: MARK,
  markBelow: { ...MARK, position: 'absolute', right: 6, bottom: 2 },
  flag: { marginRight: 2 },
  cornerFlag: { position: 'absolute', left: 0, top: 1 },
});
