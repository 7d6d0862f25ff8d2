import { View } from 'react-native';
import { timeSpanOf } from '@/core/queries/summary';
import { snapStart } from '@/core/time/schedule';
import { dayOf, lastDayOf } from '@/core/time/wall';
import { readNumber } from '@/core/typed/values';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { editorMessages } from '@/i18n/messages/editor';
import { fieldMessages } from '@/i18n/messages/fields';
import { IconButton } from '@/ui/Button';
import { DateButton, NumberInput, TimeInput, UnitButton } from '@/components/shared/fields/inputs';
import { readTiming } from '@/components/shared/fields/typed';
import { useProjectState } from '@/components/shared/state/project';
import { BatchRow, memoFor, useCurrentValueNote, type BatchFieldsProps } from './BatchRow';
import { hasText } from './form';

const FIELDS = ['shift', 'firstDay', 'start', 'end', 'duration'] as const;
type FieldsProps = BatchFieldsProps<(typeof FIELDS)[number]>;

const SHIFT_UNITS = ['day', 'week'] as const;

function ShiftRow({ form, set, errorAt }: FieldsProps) {
  const t = useMessages(batchMessages);
  const formats = useFormats();
  const { shift } = form;
  const blocked = (form.start ?? form.end ?? form.firstDay) !== undefined;
  const type = (text: string) => set({ shift: { ...shift, text } });
  const step = (by: number) => () => {
    const value = (readNumber(shift.text) || 0) + by;
    type(value === 0 ? '' : `${value > 0 ? '+' : ''}${formats.typedNumber(value)}`);
  };
  const controls = (
    <>
      <IconButton repeats variant="filled" icon="remove" label={t.earlier} onPress={step(-1)} />
      <NumberInput
        label={t.shift}
        placeholder="±"
        inputMode={undefined}
        keyboardType="numbers-and-punctuation"
        value={shift.text}
        invalid={Boolean(errorAt('shift'))}
        onChangeText={type}
      />
      <IconButton repeats variant="filled" icon="add" label={t.later} onPress={step(1)} />
      <UnitButton unit={shift.unit} units={SHIFT_UNITS} onPick={(unit) => set({ shift: { ...shift, unit } })} />
    </>
  );
  return (
    <BatchRow
      icon="keyboardTab"
      label={t.shift}
      note={blocked ? t.notWithDates : undefined}
      error={errorAt('shift')}
      onClear={hasText(shift) && (() => type(''))}
      below={!blocked && controls}
    />
  );
}

function FirstDayRow({ tasks, form, set, errorAt }: FieldsProps) {
  const t = useMessages(batchMessages);
  const formats = useFormats();
  const first = dayOf(timeSpanOf(tasks)?.start ?? 0);
  const blocked = hasText(form.shift) ? t.notWithShift : (form.start ?? form.end) && t.notWithDates;
  const isSet = form.firstDay !== undefined;
  return (
    <BatchRow
      icon="eventUpcoming"
      label={t.firstStartsOnShort}
      note={blocked ?? t.now(formats.date(first))}
      error={errorAt('firstDay')}
      onClear={isSet && (() => set({ firstDay: undefined }))}
    >
      {!blocked && (
        <DateButton
          label={t.firstStartsOn}
          day={form.firstDay}
          placeholder={t.unset}
          near={first}
          hue={isSet ? 'select' : undefined}
          onPick={(firstDay) => set({ firstDay })}
        />
      )}
    </BatchRow>
  );
}

function DateRow({ field, tasks, form, set, errorAt }: FieldsProps & { field: 'start' | 'end' }) {
  const t = useMessages(fieldMessages);
  const batch = useMessages(batchMessages);
  const editor = useMessages(editorMessages);
  const formats = useFormats();
  const now = useCurrentValueNote(tasks);
  const calendar = useProjectState((state) => state.plan.calendar);
  const usualTime = calendar[field === 'start' ? 'opens' : 'closes'];
  const { start } = readTiming(calendar, { start: field === 'start' ? form.start : undefined }).timing;
  const moved = start === undefined ? undefined : tasks.find((task) => snapStart(calendar, start, task) !== start);
  const value = form[field];
  const extent = timeSpanOf(tasks);
  const follows = form[field === 'start' ? 'end' : 'start'] && hasText(form.duration);
  const blocked =
    hasText(form.shift) || form.firstDay !== undefined ? batch.notWithShift : follows ? editor.calculated : undefined;
  const shared = now(
    (task) => task[field],
    (task) => formats.date(field === 'start' ? dayOf(task.start) : lastDayOf(task)),
  );
  const date = (
    <DateButton
      label={t[field]}
      day={value?.day}
      placeholder={batch.unset}
      near={extent ? (field === 'start' ? dayOf(extent.start) : lastDayOf(extent)) : undefined}
      hue={value && 'select'}
      onPick={(day) => set({ [field]: { day, time: value?.time ?? formats.clock(usualTime) } })}
    />
  );
  return (
    <BatchRow
      icon={field === 'start' ? 'calendarToday' : 'eventAvailable'}
      label={t[field]}
      note={blocked ?? shared}
      error={errorAt(field)}
      hint={moved && editor.startMoved(formats.dateTime(snapStart(calendar, start!, moved)))}
      onClear={value !== undefined && (() => set({ [field]: undefined }))}
      below={
        value && (
          <>
            {date}
            <TimeInput
              label={t[`${field}Time`]}
              value={value.time}
              invalid={Boolean(errorAt(field))}
              onChangeText={(time) => set({ [field]: { ...value, time } })}
            />
          </>
        )
      }
    >
      {!blocked && !value && date}
    </BatchRow>
  );
}

function DurationRow({ tasks, form, set, errorAt }: FieldsProps) {
  const t = useMessages(fieldMessages);
  const editor = useMessages(editorMessages);
  const formats = useFormats();
  const now = useCurrentValueNote(tasks);
  const { duration } = form;
  const follows = form.start && form.end;
  const type = (text: string) => set({ duration: { ...duration, text } });
  const shared = now(
    (task) => task.durationValue + task.durationUnit,
    (task) => formats.duration(task.durationValue, task.durationUnit),
  );
  return (
    <BatchRow
      icon="hourglass"
      label={t.duration}
      note={follows ? editor.calculated : shared}
      error={errorAt('duration')}
      onClear={hasText(duration) && (() => type(''))}
    >
      {!follows && (
        <>
          <NumberInput
            label={t.duration}
            placeholder="–"
            value={duration.text}
            invalid={Boolean(errorAt('duration'))}
            onChangeText={type}
          />
          <UnitButton unit={duration.unit} onPick={(unit) => set({ duration: { ...duration, unit } })} />
        </>
      )}
    </BatchRow>
  );
}

/** A shift by a time or to a day, or at most two of start, end and duration. A field that the others rule out says so in place of its controls. */
export const TimingRows = memoFor(FIELDS, function TimingRows(props: FieldsProps) {
  return (
    <View>
      <ShiftRow {...props} />
      {props.tasks.length > 1 || props.form.firstDay !== undefined ? <FirstDayRow {...props} /> : null}
      <DateRow field="start" {...props} />
      <DateRow field="end" {...props} />
      <DurationRow {...props} />
    </View>
  );
});
