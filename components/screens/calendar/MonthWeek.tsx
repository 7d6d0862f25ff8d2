import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Stretch } from '@/core/calendar/lanes';
import type { Pill, Week } from '@/core/calendar/month';
import { isWorkDay } from '@/core/time/calendar';
import type { Day } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Box, Tappable, Words } from '@/platform/marks';
import { TYPE } from '@/ui/Text';
import { useIsWide, useTheme } from '@/ui/theme';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { useProjectState } from '@/components/shared/state/project';
import { DateMark } from './DateMark';
import { nameStyles, useTaskLook } from './look';
import type { Show } from './usePeriod';

interface Props {
  week: Week;
  /** The month's own days. */
  month: Stretch;
  today: Day;
  /** The heights of the week, of its dates and of a line of pills. */
  sizes: Record<'week' | 'date' | 'line', number>;
  show: Show;
}

const wideName = nameStyles(TYPE.chip);
// Cut off rather than ended in dots, which would take a third of the room.
const narrowName = nameStyles({ ...TYPE.tiny, width: 4000, fontSize: 10 });

const columns = (count: number) => `${(100 * count) / 7}%` as const;

/** On a phone the pills are too small to aim at, so a tap anywhere opens the day. */
export function MonthWeek({ week, month, today, sizes, show }: Props) {
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const { accent } = useTheme();
  const wide = useIsWide();
  const look = useTaskLook();
  const openEditor = useOpenEditor();
  const calendar = useProjectState((state) => state.plan.calendar);

  function renderPill({ task, from, to, line, lines, timed }: Pill) {
    const place = {
      left: columns(from),
      width: columns(to - from),
      top: sizes.date + line * sizes.line,
      height: lines * sizes.line,
    };
    const time = timed && (wide || lines > 1) ? `${formats.time(task.start)}${wide ? ' ' : '\n'}` : '';
    const notes = wide && look.notes(task);
    const face = (
      <Box look={wide ? styles.wideFace : styles.face} place={look.ground(task)}>
        <Words look={(wide ? wideName : narrowName)(task)} place={look.ink} lines={wide ? 1 : undefined}>
          {`${time}${look.name(task)}${notes ? ` · ${notes}` : ''}`}
        </Words>
      </Box>
    );
    const [key, testID] = [`${from} ${line}`, `calendar-pill-${task.id}`];
    return wide ? (
      <Tappable
        key={key}
        testID={testID}
        label={look.label(task)}
        onPress={() => openEditor(task.id)}
        look={styles.pill}
        place={place}
      >
        {face}
      </Tappable>
    ) : (
      <Box key={key} testID={testID} look={styles.pill} place={place}>
        {face}
      </Box>
    );
  }
  const pills = week.pills.map(renderPill);
  const cellLooks = wide ? wideCells : narrowCells;

  return (
    <View style={[styles.week, { height: sizes.week, borderColor: accent[4] }]}>
      {week.cells.map(({ day, count, more }, column) => (
        <Tappable
          key={column}
          label={count ? `${formats.fullDate(day)}, ${fields.tasks(count)}` : formats.fullDate(day)}
          onPress={() => show('day', day)}
          look={cellLooks[column > 0 ? 'ruled' : 'first']}
          place={{ borderColor: accent[4], backgroundColor: isWorkDay(calendar, day) ? undefined : accent[2] }}
        >
          <DateMark day={day} today={day === today} faint={day < month.from || day >= month.to} />
          {more > 0 && (
            <Words look={TYPE.tiny} place={{ color: accent[11] }} lines={1}>{`+${formats.number(more)}`}</Words>
          )}
        </Tappable>
      ))}
      {wide ? (
        pills
      ) : (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.passive]}>
          {pills}
        </View>
      )}
    </View>
  );
}

function cellStyles(style: ViewStyle) {
  const first = { ...style, width: columns(1) };
  return StyleSheet.create({ first, ruled: { ...first, borderLeftWidth: 1 } });
}
const narrowCells = cellStyles({ paddingVertical: 2, alignItems: 'center', justifyContent: 'space-between' });
const wideCells = cellStyles({
  paddingTop: 11,
  flexDirection: 'row',
  alignItems: 'baseline',
  justifyContent: 'center',
  gap: 4,
});

const FACE = { flex: 1, justifyContent: 'center', overflow: 'hidden' } as const;

const styles = StyleSheet.create({
  week: { flexDirection: 'row', borderTopWidth: 1 },
  pill: { position: 'absolute', paddingLeft: 2, paddingRight: 1, paddingBottom: 1 },
  passive: { pointerEvents: 'none' },
  face: { ...FACE, paddingLeft: 2, borderLeftWidth: 2, borderRadius: 4 },
  wideFace: {
    ...FACE,
    marginHorizontal: 2,
    marginBottom: 1,
    paddingHorizontal: 5,
    borderLeftWidth: 3,
    borderRadius: 7,
  },
});
