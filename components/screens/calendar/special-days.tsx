import { StyleSheet } from 'react-native';
import { isWorkDay, specialDayAt, type Calendar } from '@/core/time/calendar';
import type { SpecialRange } from '@/core/time/special-days';
import type { Day } from '@/core/time/wall';
import { useMessages } from '@/i18n';
import { calendarMessages } from '@/i18n/messages/calendar';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useTheme, type Theme } from '@/ui/theme';
import { SpecialDayForm } from '@/components/shared/project-form/SpecialDayForm';
import { usePresent, useProjectState } from '@/components/shared/state/project';

/** The colour of a special day that is off. */
export const holidayShade = (calendar: Calendar, day: Day, { warn }: Theme): string | undefined =>
  specialDayAt(calendar, day)?.working === false ? warn[3] : undefined;

/** Names the special day that is open. */
export function SpecialDayNotice({ special }: { special: SpecialRange }) {
  const t = useMessages(calendarMessages);
  const hue = useTheme()[special.working ? 'accent' : 'warn'];
  return (
    <Text variant="chip" numberOfLines={2} style={[styles.notice, { color: hue[12], backgroundColor: hue[4] }]}>
      {t.special(special.name, special.working)}
    </Text>
  );
}

/** Opens the form that makes a date a day off or a working day, or that changes the special day which it is already. */
export function SpecialDayButton({ day }: { day: Day }) {
  const t = useMessages(calendarMessages);
  const present = usePresent();
  const calendar = useProjectState((state) => state.plan.calendar);
  const special = specialDayAt(calendar, day);
  const id = useProjectState((state) => state.plan.specialDays.find((other) => other === special)?.id);
  const worked = isWorkDay(calendar, day);
  return (
    <IconButton
      icon={special ? 'edit' : worked ? 'eventBusy' : 'eventAvailable'}
      label={special ? t.editSpecial(special.name) : worked ? t.makeOff : t.makeWorked}
      onPress={() => present(<SpecialDayForm day={day} id={id} />)}
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: 16, paddingVertical: 4, textAlign: 'center' } });
