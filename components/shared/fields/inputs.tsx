import { StyleSheet } from 'react-native';
import { STATUS_COLOURS } from '@/core/model/colours';
import { STATUSES, type Status } from '@/core/model/records';
import { DURATION_UNITS, type DurationUnit } from '@/core/time/duration';
import type { Day } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { timeMessages } from '@/i18n/messages/time';
import { useFontScale } from '@/platform/text-size';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Chip/Choices';
import { Input, type InputProps } from '@/ui/Field';
import { anchorOf, Menu, MenuItem } from '@/ui/Menu';
import { present } from '@/ui/Overlay';
import type { Hue } from '@/ui/theme';
import { DatePicker } from './DatePicker';
import { usePresent } from '@/components/shared/state/project';

/** A short box for a number or a time. */
export function NumberInput({ width = 68, ...props }: InputProps) {
  const fontScale = useFontScale();
  return (
    <Input
      inputMode="decimal"
      selectTextOnFocus
      returnKeyType="done"
      width={width * fontScale}
      style={styles.number}
      {...props}
    />
  );
}

/** A box for a time of day. With a 12-hour clock it has the room, and the keys, for "PM". */
export function TimeInput(props: InputProps) {
  const { twelveHours } = useFormats();
  if (!twelveHours) return <NumberInput {...props} />;
  return (
    <NumberInput
      width={98}
      inputMode={undefined}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      {...props}
    />
  );
}

interface DateButtonProps {
  label: string;
  day?: Day;
  /** Shown, in outline, while there is no day. */
  placeholder?: string;
  /** The date that the picker opens at while there is no day. */
  near?: Day;
  hue?: Hue;
  onPick(day: Day): void;
}

export function DateButton({ label, day, placeholder = '', near, hue, onPick }: DateButtonProps) {
  const formats = useFormats();
  const presentInProject = usePresent();
  const text = day === undefined ? placeholder : formats.weekdayDate(day);
  return (
    <Button
      label={text}
      aria-label={`${label}: ${text}`}
      variant={day === undefined ? 'outlined' : 'filled'}
      hue={hue}
      onPress={() => presentInProject(<DatePicker title={label} value={day ?? near} onPick={onPick} />)}
    />
  );
}

interface UnitButtonProps<Unit> {
  unit: Unit;
  units?: readonly Unit[];
  onPick(unit: Unit): void;
}

export function UnitButton<Unit extends DurationUnit>({
  unit,
  units = DURATION_UNITS as readonly DurationUnit[] as Unit[],
  onPick,
}: UnitButtonProps<Unit>) {
  const t = useMessages(timeMessages);
  return (
    <Button
      label={t.units[unit]}
      aria-label={`${t.unit}: ${t.units[unit]}`}
      trailing="keyboardArrowDown"
      onPress={(event) =>
        present(
          <Menu anchor={anchorOf(event)} label={t.unit} width={175}>
            {units.map((option) => (
              <MenuItem key={option} label={t.units[option]} chosen={option === unit} onPress={() => onPick(option)} />
            ))}
          </Menu>,
        )
      }
    />
  );
}

export function StatusChoices(props: {
  value: Status | undefined;
  disabled?: boolean;
  hue?: Hue;
  onChange(status: Status): void;
}) {
  const t = useMessages(fieldMessages);
  const options = STATUSES.map((value) => ({ value, label: t.statuses[value], colour: STATUS_COLOURS[value] }));
  return <Choices label={t.status} options={options} {...props} />;
}

const styles = StyleSheet.create({ number: { textAlign: 'center' } });
