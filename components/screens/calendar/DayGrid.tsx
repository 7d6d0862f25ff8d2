import { memo, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layOutDay, passesThrough, timeOff, type DayPart } from '@/core/calendar/day';
import { dragPatch, dragResult, snapDrag } from '@/core/calendar/drag';
import { findTask } from '@/core/plan/plan';
import { DAY, dayOf, HOUR, minuteOfDay, type Day } from '@/core/time/wall';
import { useFormats } from '@/i18n';
import { SCROLLS_VERTICALLY } from '@/platform/pointer';
import { useFontScale } from '@/platform/text-size';
import { TURN_FROM, type PageSteps } from '@/ui/Pager/steps';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import type { Point } from '@/ui/Touchable/stroke';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { useProject, useProjectState } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { usePanelWidth } from '@/components/shared/layout/panel';
import { useTaskCommands } from '@/components/shared/task/useTaskCommands';
import { BlockLayer } from './BlockLayer';
import type { BlockDrag } from './BlockDragger';
import { MOST_TEXT_SCALE } from './DateMark';
import { holidayShade } from './special-days';
import { EDGE_REACH, GUTTER, heightOf, HOUR_HEIGHT, MARGIN, SHORTEST } from './geometry';
import { MoreTasks } from './MoreTasks';

const NARROWEST_LANE = 58;
const MOST_LANES = 8;

const HourLines = memo(function HourLines() {
  const { accent } = useTheme();
  const formats = useFormats();
  return Array.from({ length: DAY / HOUR }, (_, hour) => (
    <View key={hour} aria-hidden style={[styles.hour, { borderColor: accent[5] }]}>
      <Text variant="tiny" tone="accent" maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.clock}>
        {formats.hour(hour * HOUR)}
      </Text>
    </View>
  ));
});

function NowLine({ day }: { day: Day }) {
  const { danger } = useTheme();
  const now = useNow();
  if (dayOf(now) !== day) return null;
  return <View style={[styles.now, { top: heightOf(minuteOfDay(now)) - 1, backgroundColor: danger[9] }]} />;
}

/** The time layout of a day: blocks on a grid of hours. */
export function DayGrid({ day, parts, onPrevious, onNext }: PageSteps & { day: Day; parts: readonly DayPart[] }) {
  const theme = useTheme();
  const { accent } = theme;
  const openEditor = useOpenEditor();
  const formats = useFormats();
  const project = useProject();
  const commands = useTaskCommands();
  const calendar = useProjectState((state) => state.plan.calendar);
  const width = usePanelWidth() - GUTTER - MARGIN;
  const mostLanes = Math.min(Math.floor(width / NARROWEST_LANE), MOST_LANES);
  const shortest = SHORTEST * Math.max(1, useFontScale());
  const [lastDragged, setLastDragged] = useState<string>();
  const { blocks, hidden } = useMemo(
    () => layOutDay(parts, { mostLanes, shortest, keep: lastDragged }),
    [parts, mostLanes, shortest, lastDragged],
  );

  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const firstEdge = () => {
    const edges = parts.map((part) => (part.first || part.from > 0 ? part.from : part.to)).filter((edge) => edge < DAY);
    return { x: 0, y: heightOf(Math.max(0, (edges.length ? Math.min(...edges) : calendar.opens) - HOUR)) };
  };
  // A phone cannot scroll a view that it has not laid out yet, and a browser takes no opening offset.
  const [opensAt] = useState(firstEdge);
  const showFirstEdge = useEffectEvent(() => scroll.current?.scrollTo({ ...firstEdge(), animated: false }));
  useLayoutEffect(() => showFirstEdge(), [day]);
  const offset = useRef(opensAt.y);

  function drop({ block, grip, minutes }: BlockDrag) {
    // Another device may have changed the task under the finger.
    const task = findTask(project.plan, block.task.id) ?? block.task;
    setLastDragged(task.id);
    const snapped = snapDrag(task, grip, minutes);
    const { after, changesDay } = dragResult(project.plan, task, grip, snapped);
    // Anywhere over the grid, the toast might cover the next thing to be dragged.
    const above = (frame.current as unknown as Element).getBoundingClientRect().y;
    commands.update(task.id, dragPatch(calendar, task, grip, snapped), {
      detail: changesDay ? formats.span(after, calendar) : undefined,
      show: (result) => showToast({ ...result, above }),
    });
  }

  function swipe({ x, y }: Point) {
    if (Math.abs(y) > Math.abs(x)) scroll.current?.scrollTo({ y: Math.max(0, offset.current - y) });
    else if (Math.abs(x) >= TURN_FROM) (x < 0 ? onNext : onPrevious)?.();
  }

  const layer = { day, width, visibleTop: () => offset.current, onDrop: drop, onTap: openEditor, onSwipe: swipe };
  const offColour = holidayShade(calendar, day, theme) ?? accent[3];
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <ScrollView
        ref={scroll}
        testID="calendar-day"
        // Without a block to focus, the keyboard could not scroll it.
        tabIndex={blocks.length ? undefined : 0}
        contentOffset={opensAt}
        scrollEventThrottle={16}
        onScroll={(event) => void (offset.current = event.nativeEvent.contentOffset.y)}
        style={SCROLLS_VERTICALLY}
        contentContainerStyle={{ paddingBottom: heightOf(shortest) + EDGE_REACH }}
      >
        {timeOff(calendar, day).map(({ from, to }) => (
          <View
            key={from}
            testID="calendar-time-off"
            style={[styles.off, { top: heightOf(from), height: heightOf(to - from), backgroundColor: offColour }]}
          />
        ))}
        <HourLines />
        <BlockLayer afterHold blocks={blocks.filter(passesThrough)} {...layer} />
        <BlockLayer blocks={blocks.filter((block) => !passesThrough(block))} {...layer} />
        <NowLine day={day} />
      </ScrollView>
      {hidden.length > 0 && <MoreTasks tasks={hidden.map((part) => part.task)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  off: { position: 'absolute', left: 0, right: 0, opacity: 0.7 },
  hour: { height: HOUR_HEIGHT, borderBottomWidth: StyleSheet.hairlineWidth },
  clock: { width: GUTTER, paddingTop: 2, textAlign: 'center' },
  now: { position: 'absolute', left: GUTTER - 4, right: 0, height: 2, borderRadius: 1, pointerEvents: 'none' },
});
