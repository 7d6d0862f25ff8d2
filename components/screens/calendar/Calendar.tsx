import { periodOf, stepPeriod } from '@/core/calendar/periods';
import { CALENDAR_LAYOUTS } from '@/core/queries/prefs';
import { dayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { calendarMessages } from '@/i18n/messages/calendar';
import { commonMessages } from '@/i18n/messages/common';
import { timeMessages } from '@/i18n/messages/time';
import { viewMessages } from '@/i18n/messages/views';
import { Button } from '@/ui/Button';
import { Fill } from '@/ui/Layout';
import { MenuGroup, MenuItem } from '@/ui/Menu';
import { Stepper } from '@/ui/Pager/Stepper';
import { PrefSwitch } from '@/components/shared/filter/options';
import { ViewToolbar } from '@/components/shared/filter/ViewToolbar';
import { usePref, useProject } from '@/components/shared/state/project';
import { useNow } from '@/components/shared/state/useNow';
import { useFilteredTasks } from '@/components/shared/state/useShownTasks';
import { DayView } from './DayView';
import { EmptyPeriod } from './EmptyPeriod';
import { MonthView } from './MonthView';
import { SpecialDayButton } from './special-days';
import { usePeriod } from './usePeriod';

function CalendarOptions() {
  const t = useMessages(calendarMessages);
  const views = useMessages(viewMessages);
  const project = useProject();
  const current = usePref('calendarLayout');
  return (
    <>
      <MenuGroup title={t.layout}>
        {CALENDAR_LAYOUTS.map((calendarLayout) => (
          <MenuItem
            key={calendarLayout}
            label={t.layouts[calendarLayout]}
            chosen={calendarLayout === current}
            onPress={() => project.setPrefs({ calendarLayout })}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={views.display}>
        <PrefSwitch pref="showNotes" />
        <PrefSwitch pref="showCompleted" />
      </MenuGroup>
    </>
  );
}

export function Calendar() {
  const t = useMessages(calendarMessages);
  const time = useMessages(timeMessages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const tasks = useFilteredTasks({ searched: false });
  const today = dayOf(useNow());
  const { period, show } = usePeriod(today);
  const { kind, day } = period;
  const isMonth = kind === 'month';
  const [onPrevious, onNext] = [-1, 1].map((step) => {
    const next = stepPeriod(period, step);
    return next && (() => show(next.kind, next.day));
  });

  const otherForm = isMonth ? 'day' : 'month';
  const otherDay = periodOf(kind, today).day === day ? today : day;
  const Form = isMonth ? MonthView : DayView;
  return (
    <Fill>
      <ViewToolbar keywords={false} options={<CalendarOptions />}>
        <Button label={t.forms[otherForm]} onPress={() => show(otherForm, otherDay)} />
      </ViewToolbar>
      <Stepper
        title={isMonth ? formats.monthYear(day) : formats.weekdayDate(day)}
        previousLabel={isMonth ? time.previousMonth : t.previousDay}
        nextLabel={isMonth ? time.nextMonth : t.nextDay}
        onPrevious={onPrevious}
        onNext={onNext}
      >
        {!isMonth && <SpecialDayButton day={day} />}
        <Button variant="text" label={common.today} onPress={() => show(kind, today)} />
      </Stepper>
      <Form day={day} today={today} tasks={tasks} show={show} onPrevious={onPrevious} onNext={onNext} />
      <EmptyPeriod period={period} tasks={tasks} show={show} />
    </Fill>
  );
}
