import { StyleSheet } from 'react-native';
import type { SettingsOutcome, SpecialDayItem } from '@/core/edits/project';
import { matchingNames } from '@/core/queries/search';
import { dayOf } from '@/core/time/wall';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { fieldMessages } from '@/i18n/messages/fields';
import { specialDayMessages } from '@/i18n/messages/special-days';
import { newId } from '@/platform/ids';
import { Button, IconButton } from '@/ui/Button';
import { FieldMessage } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Column, Fill, Row } from '@/ui/Layout';
import { Picker } from '@/ui/Picker';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useDateRangeText } from '@/components/shared/fields/useDateRangeText';
import { SpecialDaySheet } from '@/components/shared/project-form/SpecialDaySheet';
import { usePresent } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { HolidaySheet } from './HolidaySheet';

interface Props {
  items: readonly SpecialDayItem[];
  error?: string;
  /** What saving the settings with these days would do. */
  preview(items: readonly SpecialDayItem[]): SettingsOutcome;
  onChange(items: readonly SpecialDayItem[]): void;
}

/** The page lists this many, from today on. A project may have a thousand, so all of them are in a sheet. */
const LISTED = 6;

export function SpecialDays({ items, error, preview, onChange }: Props) {
  const t = useMessages(specialDayMessages);
  const fields = useMessages(fieldMessages);
  const common = useMessages(commonMessages);
  const { warn } = useTheme();
  const rangeText = useDateRangeText();
  const present = usePresent();
  const today = dayOf(useNow());
  const byDate = [...items].sort((a, b) => a.from - b.from || a.to - b.to);
  const past = byDate.filter(({ to }) => to < today).length;
  const listed = byDate.slice(Math.max(0, Math.min(past, byDate.length - LISTED))).slice(0, LISTED);
  const detailOf = (day: SpecialDayItem) => `${rangeText(day)} · ${day.working ? t.worked : t.off}`;
  const without = (id: string) => items.filter((day) => day.id !== id);

  function open(opening: SpecialDayItem) {
    const others = without(opening.id);
    present(
      <SpecialDaySheet
        opening={opening}
        all={items}
        preview={(day) => preview([...others, day])}
        action={common.done}
        onKeep={(day) => onChange([...others, day])}
        onDelete={others.length < items.length ? () => onChange(others) : undefined}
      />,
    );
  }
  function showAll() {
    const options = byDate.map((day) => ({ ...day, detail: detailOf(day) }));
    present(
      <Picker
        title={t.title}
        search={(text) => matchingNames(options, text)}
        onPick={(id) => open(items.find((day) => day.id === id)!)}
      />,
    );
  }

  return (
    <>
      {listed.map((day) => (
        <Row key={day.id} $gap={0}>
          <Touchable onPress={() => open(day)} style={styles.day}>
            <Icon
              name={day.working ? 'eventAvailable' : 'eventBusy'}
              size={22}
              colour={day.working ? undefined : warn[11]}
            />
            <Fill>
              <Text variant="medium">{day.name}</Text>
              <Text variant="secondary" tone="accent">
                {detailOf(day)}
              </Text>
            </Fill>
          </Touchable>
          <IconButton icon="close" label={common.deleteNamed(day.name)} onPress={() => onChange(without(day.id))} />
        </Row>
      ))}
      <Column $gap={4} style={styles.foot}>
        <FieldMessage error={error} hint={items.length === 0 ? t.none : undefined} />
        {items.length > LISTED && <Button variant="text" label={fields.showAll(items.length)} onPress={showAll} />}
        <Row $wrap $gap={6}>
          <Button
            icon="add"
            label={t.add}
            onPress={() => open({ id: newId(), name: '', from: today, to: today, working: false })}
          />
          <Button
            icon="globe"
            label={t.holidays}
            onPress={() => present(<HolidaySheet items={items} preview={preview} onChange={onChange} />)}
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET + 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  foot: { padding: 6 },
});
