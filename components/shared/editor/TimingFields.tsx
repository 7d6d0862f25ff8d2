import { View } from 'react-native';
import type { TaskPatch } from '@/core/edits/save-task';
import type { Placed } from '@/core/edits/timing';
import { DURATION_MODES, type DurationMode } from '@/core/time/duration';
import { dayOf, lastDayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { editorMessages } from '@/i18n/messages/editor';
import { fieldMessages } from '@/i18n/messages/fields';
import { timeMessages } from '@/i18n/messages/time';
import { Choices } from '@/ui/Chip/Choices';
import { FieldMessage } from '@/ui/Field';
import { Toggle } from '@/ui/Toggle';
import { useForeignZone } from '@/components/shared/state/useForeignZone';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { DateButton, NumberInput, TimeInput, UnitButton } from '@/components/shared/fields/inputs';
import type { DateTimeValue, TypedTiming } from '@/components/shared/fields/typed';
import { calculatedField, withTimingField, type TimingField, type TaskForm } from './form';

interface Props {
  form: TaskForm;
  patch: TaskPatch;
  /** Where the task would stand: the source of whatever the user has not typed. */
  placed: Placed;
  errorAt(field: string): string | undefined;
  onChange(change: (form: TaskForm) => TaskForm): void;
}

export function TimingFields({ form, patch, placed, errorAt, onChange }: Props) {
  const t = useMessages(fieldMessages);
  const editor = useMessages(editorMessages);
  const time = useMessages(timeMessages);
  const formats = useFormats();
  const zone = useForeignZone();
  const { milestone, durationMode } = placed;
  const start = form.start ?? { day: dayOf(placed.start), time: formats.time(placed.start) };
  const end = form.end ?? { day: lastDayOf(placed), time: formats.endTime(placed) };
  const duration = form.duration ?? { text: formats.typedNumber(placed.durationValue), unit: placed.durationUnit };
  const valid = !errorAt('start') && !errorAt('end') && !errorAt('duration');

  const set = (change: TypedTiming) => onChange((current) => withTimingField(current, change));
  const noteAt = (corner: TimingField) =>
    !milestone && calculatedField(form) === corner ? editor.calculated : undefined;
  // "2 days" stays 2 days in the other mode, so a typed end gives way to the duration that it led to.
  const setMode = (mode: DurationMode) =>
    onChange((current) => ({
      ...current,
      durationMode: mode,
      ...(current.end && !current.duration && valid && { end: undefined, duration }),
    }));

  const startMoved = durationMode === 'working' ? editor.startMoved : editor.startSkipped;
  const hints = {
    start:
      valid &&
      form.start &&
      patch.start !== undefined &&
      patch.start !== placed.start &&
      startMoved(formats.dateTime(placed.start)),
    end: valid && patch.end !== undefined && patch.end !== placed.end && editor.endMoved(formats.endDateTime(placed)),
  };
  const dateRow = (corner: 'start' | 'end', value: DateTimeValue) => (
    <AttributeRow
      icon={corner === 'start' ? 'calendarToday' : 'eventAvailable'}
      label={t[corner]}
      note={noteAt(corner)}
      error={errorAt(corner)}
      hint={hints[corner] || undefined}
    >
      <DateButton label={t[corner]} day={value.day} onPick={(day) => set({ [corner]: { ...value, day } })} />
      <TimeInput
        label={t[`${corner}Time`]}
        value={value.time}
        invalid={Boolean(errorAt(corner))}
        onChangeText={(text) => set({ [corner]: { ...value, time: text } })}
      />
    </AttributeRow>
  );

  return (
    <View>
      {dateRow('start', start)}
      {!milestone && dateRow('end', end)}
      {!milestone && (
        <AttributeRow icon="hourglass" label={t.duration} note={noteAt('duration')} error={errorAt('duration')}>
          <NumberInput
            label={t.duration}
            value={duration.text}
            invalid={Boolean(errorAt('duration'))}
            onChangeText={(text) => set({ duration: { ...duration, text } })}
          />
          <UnitButton unit={duration.unit} onPick={(unit) => set({ duration: { ...duration, unit } })} />
        </AttributeRow>
      )}
      <AttributeRow icon="schedule" label={t.mode}>
        <Choices
          label={t.mode}
          options={DURATION_MODES.map((value) => ({ value, label: t.modes[value] }))}
          value={durationMode}
          onChange={setMode}
        />
      </AttributeRow>
      <Toggle
        icon="milestone"
        label={t.milestone}
        on={milestone}
        onChange={(on) => onChange((current) => ({ ...current, milestone: on }))}
      />
      <FieldMessage hint={zone && time.timesIn(zone)} />
    </View>
  );
}
