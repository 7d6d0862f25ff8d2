import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { partsOn } from '@/core/calendar/day';
import { dragResult } from '@/core/calendar/drag';
import { dayOf, type Day } from '@/core/time/wall';
import { useFormats } from '@/i18n';
import { Text } from '@/ui/Text';
import { OVERLAY_SHADOW, translucent, useTheme } from '@/ui/theme';
import { usePlan } from '@/components/shared/state/project';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';
import type { BlockDrag } from './BlockDragger';
import { boxOf, heightOf, SHORTEST } from './geometry';
import { useTaskDisplay } from './useTaskDisplay';

/** From the top of the label to the finger, which must not hide it. */
const ABOVE_FINGER = 90;

interface Props {
  drag: BlockDrag;
  day: Day;
  gridWidth: number;
  /** How far the grid is scrolled. */
  visibleTop(): number;
}

/** Where the task would land, by its links and the calendar: an outline on this day, its times, and what follows. */
export function DragPreview({ drag: { block, grip, fromY, minutes }, day, gridWidth, visibleTop }: Props) {
  const { select } = useTheme();
  const formats = useFormats();
  const display = useTaskDisplay();
  const effectText = useEffectText();
  const plan = usePlan();
  const { after, changesDay, effect } = useMemo(
    () => dragResult(plan, block.task, grip, minutes),
    [plan, block.task, grip, minutes],
  );
  const [part] = partsOn(plan.calendar, [after], day);
  const staysWithin = !changesDay && dayOf(after.start) === day && block.last;
  const when = staysWithin
    ? display.when(after)
    : [formats.dateTime(after.start), ...(after.milestone ? [] : [formats.endDateTime(after)])].join(' – ');
  const consequence = effectText.preview(effect);
  const top = Math.max(visibleTop() + 2, fromY + heightOf(minutes) - ABOVE_FINGER);
  return (
    <View style={[StyleSheet.absoluteFill, styles.passive]}>
      {part && (
        <View
          testID="calendar-outline"
          style={[
            styles.outline,
            boxOf({ ...block, from: part.from, to: Math.max(part.to, part.from + SHORTEST) }, gridWidth),
            { backgroundColor: translucent(select[9], 0.2), borderColor: select[9] },
          ]}
        />
      )}
      <View style={[styles.label, { top, backgroundColor: select[12] }]}>
        <Text testID="calendar-drag" variant="chip" tone="inverse">
          {joinParts(when, grip === 'resize' && formats.duration(after.durationValue, after.durationUnit))}
        </Text>
        {consequence && (
          <Text testID="calendar-drag-effect" variant="chip" tone="inverse">
            {consequence}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none', zIndex: 2 },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: 6 },
  label: {
    position: 'absolute',
    left: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
    boxShadow: OVERLAY_SHADOW,
  },
});
