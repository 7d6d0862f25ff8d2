import { CommonActions, TabActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { isSupportedDay, periodParams, readPeriod, type Period } from '@/core/calendar/periods';
import type { Task } from '@/core/plan/plan';
import type { Day } from '@/core/time/wall';
import { haptics } from '@/platform/haptics';
import type { PageSteps } from '@/ui/Pager/steps';
import type { TabParams } from '@/components/shared/state/navigation';

export type Show = (form: Period['form'], day: Day) => void;

/** What the month and the day form both take. */
export interface FormProps extends PageSteps {
  day: Day;
  today: Day;
  tasks: readonly Task[];
  show: Show;
}

/** The period lives in the address. A change of form is a step that Back retraces; paging is not. */
export function usePeriod(today: Day): { period: Period; show: Show } {
  const navigation = useNavigation();
  const period = readPeriod(useRoute<RouteProp<TabParams, 'calendar'>>().params, today);
  const show = useLatestCallback<Show>((form, day) => {
    if (!isSupportedDay(day)) return;
    const params = periodParams({ form, day });
    haptics.navigate();
    navigation.dispatch(
      form === period.form ? CommonActions.replaceParams(params) : TabActions.jumpTo('calendar', params),
    );
  });
  return { period, show };
}
