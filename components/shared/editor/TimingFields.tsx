import { memo, useState } from 'react';
import { View } from 'react-native';
import { DURATION_MODES, type DurationMode, type DurationUnit } from '@/core/time/duration';
import { dayOf, lastDayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { editorMessages } from '@/i18n/messages/editor';
import { fieldMessages } from '@/i18n/messages/fields';
import { scheduleMessages } from '@/i18n/messages/schedule';
import { timeMessages } from '@/i18n/messages/time';
import { useProblemText } from '@/i18n/problems';
import { Choices } from '@/ui/Chip/Choices';
import { FieldMessage } from '@/ui/Field';
import { Toggle } from '@/ui/Toggle';
import { useForeignZone } from '@/components/shared/state/useForeignZone';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { DateButton, NumberInput, TimeInput, UnitButton } from '@/components/shared/fields/inputs';
import type { DateTimeValue, TypedTiming } from '@/components/shared/fields/typed';
import { calculatedField, withTimingField, type TimingField } from './form';
import type { Schedule } from './useSchedule';

export const TimingFields = memo(function TimingFields({ schedule }: { schedule: Schedule }) {
  const { form, patch, after, driver, effect, set, setForm } = schedule;
  const t = useMessages(fieldMessages);
  const editor = useMessages(editorMessages);
  const time = useMessages(timeMessages);
  const { waitsFor } = useMessages(scheduleMessages);
  const problemText = useProblemText();
  const errorAt = (field: TimingField) => problemText(schedule.shownProblem(field));
  const formats = useFormats();
  const zone = useForeignZone();
  const placed = after.task;
  const { milestone = placed.milestone, durationMode = placed.durationMode } = form;
  const [typing, setTyping] = useState<TimingField>();
  // A date is shown as saving would store it, unless its time is being typed or the form cannot be saved.
  const entered = (corner: 'start' | 'end') => (typing === corner || !effect ? form[corner] : undefined);
  const start = entered('start') ?? { day: dayOf(placed.start), time: formats.time(placed.start) };
  const end = entered('end') ?? { day: lastDayOf(placed), time: formats.endTime(placed) };
  const duration = form.duration ?? { text: formats.typedNumber(placed.durationValue), unit: placed.durationUnit };
  const valid = !errorAt('start') && !errorAt('end') && !errorAt('duration');

  const setTiming = (change: TypedTiming) => setForm((current) => withTimingField(current, change));
  const noteAt = (corner: TimingField) =>
    !milestone && calculatedField(form) === corner ? editor.calculated : undefined;
  // "2 days" stays 2 days in the other mode, so a typed end gives way to the duration that it led to.
  const setMode = (mode: DurationMode) =>
    schedule.setMode(mode, form.end && !form.duration && valid ? { end: undefined, duration } : undefined);
  // A calculated duration is only given in the other unit. Typed, its number stays.
  const setUnit = (unit: DurationUnit) =>
    calculatedField(form) === 'duration' ? set({ measuredIn: unit }) : setTiming({ duration: { ...duration, unit } });

  const waitedFor = driver?.link && driver.task.name;
  const isElsewhere = (corner: 'start' | 'end') => effect && (patch[corner] ?? placed[corner]) !== placed[corner];
  function startHint() {
    const when = formats.dateTime(placed.start);
    if (waitedFor)
      return effect?.stoppedAt[0] || isElsewhere('start') ? editor.startStopped(waitedFor, when) : waitsFor(waitedFor);
    if (isElsewhere('start')) return editor[durationMode === 'working' ? 'startMoved' : 'startSkipped'](when);
    return driver && editor.follows(driver.task.name);
  }
  const hints = {
    start: startHint(),
    end: isElsewhere('end') && !(waitedFor && form.duration) && editor.endMoved(formats.endDateTime(placed)),
  };
  const dateRow = (corner: 'start' | 'end', value: DateTimeValue) => (
    <AttributeRow
      icon={corner === 'start' ? 'calendarToday' : 'eventAvailable'}
      label={t[corner]}
      note={noteAt(corner)}
      error={errorAt(corner)}
      hint={hints[corner] || undefined}
    >
      <DateButton label={t[corner]} day={value.day} onPick={(day) => setTiming({ [corner]: { ...value, day } })} />
      <TimeInput
        label={t[`${corner}Time`]}
        value={value.time}
        invalid={Boolean(errorAt(corner))}
        onChangeText={(text) => {
          setTyping(corner);
          setTiming({ [corner]: { ...value, time: text } });
        }}
        onBlur={() => setTyping(undefined)}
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
            onChangeText={(text) => setTiming({ duration: { ...duration, text } })}
          />
          <UnitButton unit={duration.unit} onPick={setUnit} />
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
      <Toggle icon="milestone" label={t.milestone} on={milestone} onChange={(on) => set({ milestone: on })} />
      <FieldMessage hint={zone && time.timesIn(zone)} />
    </View>
  );
});
