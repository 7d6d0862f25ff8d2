import { CommonActions, TabActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { isSupportedDay, periodParams, readPeriod, type Period } from '@/core/calendar/periods';
import type { Task } from '@/core/plan/plan';
import type { Day } from '@/core/time/wall';
import { haptics } from '@/platform/haptics';
import { shieldLastTap } from '@/ui/Overlay/TapShield';
import type { PageSteps } from '@/ui/Pager/steps';
import type { TabParams } from '@/components/shared/state/navigation';

export type ShowPeriod = (kind: Period['kind'], day: Day) => void;

/** The props of MonthView and DayView. */
export interface PeriodViewProps extends PageSteps {
  day: Day;
  today: Day;
  tasks: readonly Task[];
  show: ShowPeriod;
}

/** The period lives in the address. Going from month to day or back is a step that Back retraces; paging is not. */
export function usePeriod(today: Day): { period: Period; show: ShowPeriod } {
  const navigation = useNavigation();
  const period = readPeriod(useRoute<RouteProp<TabParams, 'calendar'>>().params, today);
  const show = useLatestCallback<ShowPeriod>((kind, day) => {
    if (!isSupportedDay(day)) return;
    const params = periodParams({ kind, day });
    haptics.navigate();
    if (kind !== period.kind) shieldLastTap();
    navigation.dispatch(
      kind === period.kind ? CommonActions.replaceParams(params) : TabActions.jumpTo('calendar', params),
    );
  });
  return { period, show };
}
