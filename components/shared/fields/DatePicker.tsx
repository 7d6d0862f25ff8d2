import { useCalendar } from '@marceloterreiro/flash-calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSupportedDay, monthStart } from '@/core/calendar/periods';
import { isWorkDay, specialDayAt } from '@/core/time/calendar';
import { dayIso, readIso } from '@/core/time/iso';
import { dayOf, type Day } from '@/core/time/wall';
import { readDate } from '@/core/typed/values';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { timeMessages } from '@/i18n/messages/time';
import { useProblemText } from '@/i18n/problems';
import { useAlert } from '@/platform/announce';
import { haptics } from '@/platform/haptics';
import { FOCUS_RAISES_KEYBOARD } from '@/platform/text-input';
import { Button, IconButton } from '@/ui/Button';
import { FieldMessage, Input } from '@/ui/Field';
import { Fill, Row } from '@/ui/Layout';
import { useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useIsWide, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useProjectState } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useDateRangeText } from './useDateRangeText';

function MonthGrid({ month, chosen, today, onPick }: { month: Day; chosen?: Day; today: Day; onPick(day: Day): void }) {
  const formats = useFormats();
  const { accent, warn } = useTheme();
  const calendar = useProjectState((state) => state.plan.calendar);
  const { weeksList } = useCalendar({
    calendarMonthId: dayIso(month),
    calendarFirstDayOfWeek: formats.firstWeekday ? 'monday' : 'sunday',
  });
  return (
    <View style={styles.grid}>
      <Row $gap={0} aria-hidden>
        {[0, 1, 2, 3, 4, 5, 6].map((column) => (
          <Text key={column} variant="label" tone="accent" style={styles.weekday} maxFontSizeMultiplier={1.3}>
            {formats.weekday((column + formats.firstWeekday) % 7, 'narrow')}
          </Text>
        ))}
      </Row>
      {weeksList.map((week) => (
        <Row key={week[0]!.id} $gap={0}>
          {week.map(({ id, isDifferentMonth }) => {
            if (isDifferentMonth) return <Fill key={id} />;
            const day = dayOf(readIso(id)!.wall);
            const special = specialDayAt(calendar, day);
            const label = special ? `${formats.fullDate(day)}, ${special.name}` : formats.fullDate(day);
            return (
              <Touchable key={id} aria-label={label} onPress={() => onPick(day)} style={styles.cell}>
                <View
                  style={[
                    styles.day,
                    !isWorkDay(calendar, day) && { backgroundColor: (special ? warn : accent)[3] },
                    special && { borderColor: warn[7] },
                    day === today && { borderColor: accent[11] },
                    day === chosen && { backgroundColor: accent[11] },
                  ]}
                >
                  <Text variant="medium" tone={day === chosen ? 'inverse' : 'plain'} maxFontSizeMultiplier={1.4}>
                    {Number(id.slice(8))}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </Row>
      ))}
    </View>
  );
}

/** Names the special days of a month. */
function SpecialDayNames({ month }: { month: Day }) {
  const rangeText = useDateRangeText();
  const { warn } = useTheme();
  const specialDays = useProjectState((state) => state.plan.specialDays);
  if (specialDays.length === 0) return null;
  const [first, next] = [monthStart(month, 0), monthStart(month, 1)];
  const names = specialDays
    .filter(({ from, to }) => from < next && to >= first)
    .map((special) => `${rangeText(special)}: ${special.name}`);
  return (
    <Text variant="secondary" style={[styles.names, { color: warn[12] }]}>
      {names.join(' · ')}
    </Text>
  );
}

/** A month to tap a date in, with non-working days shaded, and a field to type one. For `usePresent`. */
export function DatePicker({ title, value, onPick }: { title: string; value?: Day; onPick(day: Day): void }) {
  const t = useMessages(timeMessages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const problemText = useProblemText();
  const { close } = useOverlay();
  const today = dayOf(useNow());
  const [month, setMonth] = useState(value ?? today);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const sample = formats.numericDate(value ?? today);
  const read = (typed: string) => readDate(typed, formats.dateOrder(), month);
  useAlert(formats.monthYear(month));

  const pick = (day: Day) => {
    haptics.select();
    close();
    onPick(day);
  };
  const step = (months: number) => () => {
    const day = monthStart(month, months);
    if (isSupportedDay(day)) setMonth(day);
  };
  const type = (typed: string) => {
    setText(typed);
    setError(undefined);
    if (isSupportedDay(read(typed)) && /\d{4}/.test(typed)) setMonth(read(typed));
  };
  const submit = () => {
    const day = read(text);
    if (isSupportedDay(day)) pick(day);
    else setError(Number.isNaN(day) ? t.dateLike(sample) : problemText({ field: 'date', code: 'outsideYears' }));
  };

  return (
    <Sheet title={title} width={400}>
      <Row $gap={6}>
        <Input
          label={t.date}
          placeholder={sample}
          value={text}
          invalid={Boolean(error)}
          autoFocus={useIsWide() && !FOCUS_RAISES_KEYBOARD}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={submit}
        />
        {text ? (
          <Button variant="solid" label={common.done} onPress={submit} />
        ) : (
          <Button label={common.today} onPress={() => pick(today)} />
        )}
      </Row>
      <FieldMessage error={error} hint={isSupportedDay(read(text)) ? formats.fullDate(read(text)) : undefined} />
      <Row $gap={0} style={styles.stepper}>
        <IconButton repeats icon="keyboardDoubleArrowLeft" label={t.previousYear} onPress={step(-12)} />
        <IconButton repeats icon="chevronLeft" label={t.previousMonth} onPress={step(-1)} />
        <Text variant="strong" aria-live="polite" style={styles.month}>
          {formats.monthYear(month)}
        </Text>
        <IconButton repeats icon="chevronRight" label={t.nextMonth} onPress={step(1)} />
        <IconButton repeats icon="keyboardDoubleArrowRight" label={t.nextYear} onPress={step(12)} />
      </Row>
      <MonthGrid month={month} chosen={isSupportedDay(read(text)) ? read(text) : value} today={today} onPick={pick} />
      <SpecialDayNames month={month} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -8, marginBottom: -8 },
  month: { flex: 1, textAlign: 'center' },
  // As high as a month of six weeks, so that the stepper stays under the finger.
  grid: { marginHorizontal: -4, minHeight: 6 * TOUCH_TARGET + 24 },
  // Room for two lines, for the same reason.
  names: { minHeight: 38, marginTop: -8 },
  weekday: { flex: 1, textAlign: 'center', paddingVertical: 4 },
  cell: {
    flex: 1,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 38,
    height: 38,
    borderRadius: 19,
    borderWidth: 1.5,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
