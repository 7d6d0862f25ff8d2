import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Interval } from '@/core/calendar/lanes';
import type { Pill, Week } from '@/core/calendar/month';
import { isWorkDay, specialDayAt } from '@/core/time/calendar';
import type { Day } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { prefixFor } from '@/i18n/direction';
import { calendarMessages } from '@/i18n/messages/calendar';
import { fieldMessages } from '@/i18n/messages/fields';
import { Box, BoxButton, BoxText } from '@/platform/Box';
import { TEXT_STYLES } from '@/ui/Text';
import { FONTS, useIsWide, useTheme } from '@/ui/theme';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { useProjectState } from '@/components/shared/state/project';
import { DateMark } from './DateMark';
import { holidayShade } from './special-days';
import { nameStyles, useTaskDisplay } from './useTaskDisplay';
import type { ShowPeriod } from './usePeriod';

interface Props {
  week: Week;
  /** The month's own days. */
  month: Interval;
  today: Day;
  /** The heights of the week, of its dates and of a line of pills. */
  sizes: Record<'week' | 'date' | 'line', number>;
  show: ShowPeriod;
}

const wideName = nameStyles(TEXT_STYLES.chip);
const narrowName = nameStyles(TEXT_STYLES.tiny);

const columns = (count: number) => `${(100 * count) / 7}%` as const;

/** On a phone the pills are too small to aim at, so a tap anywhere opens the day. */
export function MonthWeek({ week, month, today, sizes, show }: Props) {
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const t = useMessages(calendarMessages);
  const theme = useTheme();
  const { accent } = theme;
  const wide = useIsWide();
  const display = useTaskDisplay();
  const openEditor = useOpenEditor();
  const calendar = useProjectState((state) => state.plan.calendar);

  const boxOf = ({ from, to }: Interval, line: number, lines: number) => ({
    left: columns(from),
    width: columns(to - from),
    top: sizes.date + line * sizes.line,
    height: lines * sizes.line,
  });

  function renderPill(pill: Pill) {
    const { task, from, line, lines, timed } = pill;
    const inlineStyle = boxOf(pill, line, lines);
    const time = timed ? `${prefixFor(task.name, formats.time(task.start))} ` : '';
    const notes = wide && display.notes(task);
    const face = (
      <Box baseStyle={wide ? styles.wideFace : styles.face} inlineStyle={display.tint(task)}>
        {lines > 1 && (
          <BoxText baseStyle={styles.time} inlineStyle={display.textColour} lines={1}>
            {time}
          </BoxText>
        )}
        <BoxText baseStyle={(wide ? wideName : narrowName)(task)} inlineStyle={display.textColour} lines={1}>
          {`${lines > 1 ? '' : time}${display.name(task)}${notes ? ` · ${notes}` : ''}`}
        </BoxText>
      </Box>
    );
    const [key, testID] = [`${from} ${line}`, `calendar-pill-${task.id}`];
    return wide ? (
      <BoxButton
        key={key}
        testID={testID}
        label={display.label(task)}
        onPress={() => openEditor(task.id)}
        baseStyle={styles.pill}
        inlineStyle={inlineStyle}
      >
        {face}
      </BoxButton>
    ) : (
      <Box key={key} testID={testID} baseStyle={styles.pill} inlineStyle={inlineStyle}>
        {face}
      </Box>
    );
  }
  const pills = week.pills.map(renderPill);
  const shadeOf = (day: Day) =>
    holidayShade(calendar, day, theme) ?? (isWorkDay(calendar, day) ? undefined : accent[2]);
  function labelOf(day: Day, count: number) {
    const special = specialDayAt(calendar, day);
    const parts = [
      formats.fullDate(day),
      special && t.special(special.name, special.working),
      count && fields.tasks(count),
    ];
    return parts.filter(Boolean).join(', ');
  }
  const cellStyle = wide ? wideCells : narrowCells;

  return (
    <View style={[styles.week, { height: sizes.week, borderColor: accent[4] }]}>
      {week.cells.map(({ day, count, more }, column) => (
        <BoxButton
          key={column}
          label={labelOf(day, count)}
          onPress={() => show('day', day)}
          baseStyle={cellStyle[column > 0 ? 'ruled' : 'first']}
          inlineStyle={{ borderColor: accent[4], backgroundColor: shadeOf(day) }}
        >
          <DateMark day={day} today={day === today} faint={day < month.from || day >= month.to} />
          {more > 0 && (
            <BoxText
              baseStyle={TEXT_STYLES.tiny}
              inlineStyle={{ color: accent[11] }}
              lines={1}
            >{`+${formats.number(more)}`}</BoxText>
          )}
        </BoxButton>
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.passive]}>
        {week.specials.map((days) => (
          <Box key={days.from} testID="calendar-special-day" baseStyle={styles.special} inlineStyle={boxOf(days, 0, 1)}>
            <BoxText
              baseStyle={wide ? TEXT_STYLES.chip : styles.specialName}
              inlineStyle={{ color: theme.warn[12] }}
              lines={1}
            >
              {days.special.name}
            </BoxText>
          </Box>
        ))}
        {!wide && pills}
      </View>
      {wide && pills}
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
  time: { ...TEXT_STYLES.tiny, fontFamily: FONTS.regular, fontSize: 10, textAlign: 'left' },
  special: { position: 'absolute', paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
  specialName: { ...TEXT_STYLES.tiny, fontSize: 10 },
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
