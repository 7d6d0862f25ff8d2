import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { gripReach } from '@/core/gantt/grips';
import { BAR_HEIGHT, barOf, isHeading, type Heading } from '@/core/gantt/layout';
import { LABEL_GAP } from '@/core/gantt/routes';
import { MARGIN } from '@/core/gantt/view';
import { taskColour } from '@/core/model/colours';
import type { Task } from '@/core/plan/plan';
import { isCritical } from '@/core/plan/slack';
import { agreedSpanOf } from '@/core/queries/agreed';
import { isOverdue } from '@/core/queries/filter';
import type { TimeSpan } from '@/core/queries/summary';
import { useFormats } from '@/i18n';
import { Box, BoxText } from '@/platform/Box';
import { FONTS, translucent, useTheme } from '@/ui/theme';
import { usePref } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useChart, useDrawnRows, useHighlight, useInteraction, useLayout, useScene, type Drawn } from './context';
import { hasInnerLabel, INNER_LABEL_HEIGHT, useLabelOf } from './labels';
import { dateDragOf, isInspecting, isLinking } from './modes';
import { useRecycled } from './recycling';

/** The room between a bar's edge and its finished part. */
const INSET = 3;
/** Shorter bars have no room for a tick or a pause sign. */
const ROOM_FOR_SIGN = 14;

interface BarProps extends Drawn {
  task: Task;
  row: number;
  label: string;
  highlight: 'plain' | 'related' | 'focused' | 'gripped' | 'lifted';
  /** Undefined unless the critical path is shown. */
  critical?: boolean;
  overdue: boolean;
  agreed?: TimeSpan;
}

const Bar = memo(function Bar({ task, row, zoom, origin, label, highlight, critical, overdue, agreed }: BarProps) {
  const { metrics } = useChart();
  const { rowHeight, fontScale } = metrics;
  const { accent, select, danger, dark } = useTheme();
  const { milestone, percent, status } = task;
  const { left, right } = barOf(task, zoom);
  const length = right - left;
  const own = taskColour(task);
  const colour = critical === false ? translucent(own, 0.35) : own;
  const paint = {
    borderColor: critical ? accent[12] : colour,
    backgroundColor: milestone || percent === 100 ? colour : translucent(own, critical === false ? 0.1 : 0.28),
  };
  const outset = highlight === 'gripped' ? gripReach(length) : 0;
  const agreedBar = agreed && barOf({ ...agreed, milestone }, zoom);
  const textColours = { color: overdue ? danger[11] : accent[12], backgroundColor: accent[1] };
  return (
    <Box
      testID={`gantt-bar-${task.id}`}
      baseStyle={BAR_STYLES[critical && !milestone ? 'critical' : 'usual'][highlight]}
      inlineStyle={{
        left: left - origin,
        top: (row + 0.5) * rowHeight - BAR_HEIGHT / 2,
        width: length,
        outlineColor: highlight === 'plain' ? undefined : select[highlight === 'related' ? 7 : 9],
        ...(!milestone && paint),
      }}
    >
      {milestone ? (
        <Box baseStyle={critical ? styles.criticalDiamond : styles.diamond} inlineStyle={paint} />
      ) : (
        percent > 0 &&
        percent < 100 && <Box baseStyle={styles.done} inlineStyle={{ width: `${percent}%`, backgroundColor: colour }} />
      )}
      {length >= ROOM_FOR_SIGN && status === 'complete' && <Box baseStyle={styles.tick} />}
      {length >= ROOM_FOR_SIGN && status === 'onHold' && (
        <Box
          baseStyle={styles.pause}
          inlineStyle={{ borderColor: accent[dark && (length * percent) / 100 >= ROOM_FOR_SIGN ? 1 : 12] }}
        />
      )}
      {agreedBar && (
        <Box
          testID={`gantt-agreed-${task.id}`}
          baseStyle={styles.agreed}
          inlineStyle={{
            left: agreedBar.left - left - 1,
            width: agreedBar.right - agreedBar.left,
            backgroundColor: translucent(accent[12], 0.55),
          }}
        />
      )}
      {hasInnerLabel(label, length, highlight === 'gripped', metrics) && (
        <BoxText
          baseStyle={styles.innerLabel}
          inlineStyle={{ top: (BAR_HEIGHT - 2 - INNER_LABEL_HEIGHT * fontScale) / 2, ...textColours }}
        >
          {label}
        </BoxText>
      )}
      {label !== '' && (
        <BoxText
          baseStyle={styles.label}
          inlineStyle={{
            marginLeft: Math.max(LABEL_GAP, outset + INSET),
            top: (BAR_HEIGHT - 2 - LABEL_HEIGHT * fontScale) / 2,
            ...textColours,
          }}
        >
          {label}
        </BoxText>
      )}
    </Box>
  );
});

const PHASE_HEIGHT = 8;

const PhaseBar = memo(function PhaseBar({ heading, row, zoom, origin }: Drawn & { heading: Heading; row: number }) {
  const { rowHeight, fontScale } = useChart().metrics;
  const formats = useFormats();
  const { accent } = useTheme();
  const { left, right } = barOf(heading, zoom);
  return (
    <Box
      testID={`gantt-phase-bar-${heading.phase?.id ?? 'none'}`}
      baseStyle={styles.phase}
      inlineStyle={{
        left: left - origin,
        top: (row + 0.5) * rowHeight - PHASE_HEIGHT / 2,
        width: right - left,
        backgroundColor: accent[7],
      }}
    >
      <Box baseStyle={styles.phaseDone} inlineStyle={{ width: `${heading.percent}%`, backgroundColor: accent[12] }} />
      <BoxText
        baseStyle={styles.phaseLabel}
        inlineStyle={{
          top: (PHASE_HEIGHT - LABEL_HEIGHT * fontScale) / 2,
          color: accent[12],
          backgroundColor: accent[1],
        }}
      >
        {formats.days(heading)}
      </BoxText>
    </Box>
  );
});

/** Bars are plain views, which phones draw without a bitmap. Labels hide the lines that pass behind them. */
export function Bars() {
  const { plan } = useLayout();
  const labelOf = useLabelOf(useChart().metrics);
  const highlight = useHighlight();
  const own = useInteraction((state) => (isLinking(state) ? 'lifted' : isInspecting(state) ? 'gripped' : 'focused'));
  // The ghosts would lie on them.
  const hidesLabels = useInteraction((state) => dateDragOf(state) !== null);
  const showCritical = usePref('showCriticalPath');
  const now = useNow();
  const [zoom, origin] = useScene(({ sheets: { bars } }) => [bars.zoom, bars.origin] as const);
  const { rows, first } = useDrawnRows('bars');
  const highlightOf = ({ id }: Task) => (id === highlight?.id ? own : highlight?.related.has(id) ? 'related' : 'plain');
  return useRecycled(
    rows,
    ({ id }) => id,
    (row, key, index) =>
      isHeading(row) ? (
        <PhaseBar key={key} heading={row} row={first + index} zoom={zoom} origin={origin} />
      ) : (
        <Bar
          key={key}
          task={row}
          row={first + index}
          zoom={zoom}
          origin={origin}
          label={hidesLabels ? '' : labelOf(row)}
          highlight={highlightOf(row)}
          critical={showCritical ? isCritical(plan, row) : undefined}
          overdue={isOverdue(row, now)}
          agreed={agreedSpanOf(plan, row.id)}
        />
      ),
  );
}

const LABEL_HEIGHT = 18;
const RING = { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 1 } as const;

function barStyles(borderWidth: number) {
  // In a row, a label outside the bar is as wide as its text.
  const bar = {
    position: 'absolute',
    flexDirection: 'row',
    height: BAR_HEIGHT,
    padding: INSET - borderWidth,
    borderWidth,
    borderRadius: BAR_HEIGHT / 2,
    borderColor: 'transparent',
    cursor: 'pointer',
  } as const;
  return StyleSheet.create({
    plain: bar,
    related: { ...bar, ...RING, outlineWidth: 1.5 },
    focused: { ...bar, ...RING },
    gripped: { ...bar, ...RING },
    lifted: { ...bar, ...RING, outlineWidth: 3, boxShadow: '0 6px 14px 3px rgba(0, 0, 0, 0.35)' },
  });
}

const BAR_STYLES = { usual: barStyles(1), critical: barStyles(2) };

const DIAMOND = {
  position: 'absolute',
  left: 1.5,
  top: 1.5,
  width: 15,
  height: 15,
  borderRadius: 2,
  transform: [{ rotate: '45deg' }],
} as const;
const LABEL = {
  position: 'absolute',
  left: '100%',
  paddingHorizontal: 3,
  borderRadius: 6,
  pointerEvents: 'none',
} as const;

const styles = StyleSheet.create({
  done: { borderRadius: BAR_HEIGHT / 2 - INSET },
  diamond: DIAMOND,
  criticalDiamond: { ...DIAMOND, borderWidth: 2 },
  tick: {
    position: 'absolute',
    left: 4.5,
    top: 5.5,
    width: 9,
    height: 5,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: '#fff',
    transform: [{ rotate: '-45deg' }],
  },
  pause: { position: 'absolute', left: 6, top: 5, width: 6, height: 8, borderLeftWidth: 2, borderRightWidth: 2 },
  agreed: { position: 'absolute', top: BAR_HEIGHT + 3, height: 3, borderRadius: 1.5, pointerEvents: 'none' },
  innerLabel: {
    ...LABEL,
    left: MARGIN,
    paddingHorizontal: 6,
    fontFamily: FONTS.regular,
    fontSize: 12,
    lineHeight: INNER_LABEL_HEIGHT,
  },
  label: { ...LABEL, fontFamily: FONTS.regular, fontSize: 13, lineHeight: LABEL_HEIGHT },
  phase: { position: 'absolute', flexDirection: 'row', height: PHASE_HEIGHT, borderRadius: 2 },
  phaseDone: { borderRadius: 2 },
  phaseLabel: {
    ...LABEL,
    marginLeft: 6,
    fontFamily: FONTS.medium,
    fontSize: 13,
    lineHeight: LABEL_HEIGHT,
  },
});
