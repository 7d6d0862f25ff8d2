import { useState } from 'react';
import { View } from 'react-native';
import type { CalendarSettings } from '@/core/time/calendar';
import { zoneLabel } from '@/core/time/zone';
import { useFormats, useMessages } from '@/i18n';
import { settingsMessages } from '@/i18n/messages/settings';
import { useFontScale } from '@/platform/text-size';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Pills } from '@/ui/Chip/Choices';
import { Field, FieldMessage } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { present } from '@/ui/Overlay';
import { Picker } from '@/ui/Picker';
import { Text } from '@/ui/Text';
import { tidyClock } from './form';
import { searchZones, startingZone } from './zones';

interface Props {
  form: CalendarSettings;
  errorAt(field: string): string | undefined;
  onChange(patch: Partial<CalendarSettings>): void;
}

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];
const WEEK = { marginHorizontal: -5 };
const TOP = { alignItems: 'flex-start' } as const;
const HOURS = { ...TOP, flexWrap: 'wrap' } as const;
/** With less room than this each, the two hours stand one below the other. */
const HOUR_WIDTH = 110;

export function CalendarFields({ form, errorAt, onChange }: Props) {
  const t = useMessages(settingsMessages);
  const formats = useFormats();
  const [openingZone] = useState(form.timeZone);
  const hour = { flexGrow: 1, flexBasis: HOUR_WIDTH * useFontScale() };
  const { workDays, timeZone } = form;
  const toggleDay = (day: number) =>
    onChange({
      workDays: workDays.includes(day) ? workDays.filter((other) => other !== day) : [...workDays, day].sort(),
    });
  const pickZone = () =>
    present(
      <Picker
        title={t.timeZone}
        search={(text) => searchZones(text, [timeZone, startingZone()])}
        chosenIds={[timeZone]}
        onPick={(id) => onChange({ timeZone: id })}
      />,
    );
  return (
    <>
      <Column $gap={2}>
        <Text variant="chip" tone="accent">
          {t.workDays}
        </Text>
        <Pills role="group" aria-label={t.workDays} $even style={WEEK}>
          {MONDAY_TO_SUNDAY.map((day) => (
            <Choice
              key={day}
              columns={7}
              label={formats.weekday(day, 'short')}
              fullLabel={formats.weekday(day, 'long')}
              chosen={workDays.includes(day)}
              onPress={() => toggleDay(day)}
            />
          ))}
        </Pills>
        <FieldMessage error={errorAt('workDays')} />
      </Column>
      <Row style={HOURS}>
        {(['workStart', 'workEnd'] as const).map((field) => (
          <View key={field} style={hour}>
            <Field
              label={t[field]}
              value={form[field]}
              error={errorAt(field)}
              inputMode="decimal"
              selectTextOnFocus
              onChangeText={(text) => onChange({ [field]: text })}
              onBlur={() => onChange({ [field]: tidyClock(form[field]) })}
            />
          </View>
        ))}
      </Row>
      <Column $gap={2} style={TOP}>
        <Text variant="chip" tone="accent">
          {t.timeZone}
        </Text>
        <Button
          label={zoneLabel(timeZone)}
          aria-label={`${t.timeZone}: ${zoneLabel(timeZone)}`}
          trailing="keyboardArrowDown"
          onPress={pickZone}
        />
        <FieldMessage error={errorAt('timeZone')} hint={timeZone === openingZone ? undefined : t.zoneKeepsClock} />
      </Column>
    </>
  );
}
