import { useEffect, useMemo, useState } from 'react';
import { includesOf, reportedTasks, type ReportConfig } from '@/core/reports/config';
import { estimatePages, LENGTHY_FROM, MOST_PAGES } from '@/core/reports/length';
import { paperFor } from '@/core/reports/paper';
import { buildReport, type Report } from '@/core/reports/report';
import { dayOf } from '@/core/time/wall';
import { wallAt } from '@/core/time/zone';
import { useFormats } from '@/i18n';
import { reportTexts } from '@/i18n/report-texts';
import { deviceRegion } from '@/platform/region';
import { useFilterText } from '@/components/shared/filter/useFilterText';
import { usePlan, usePref } from '@/components/shared/state/project';
import { tasksShownNow } from '@/components/shared/state/useShownTasks';

/** What a lengthy report shows while the whole is being made. */
const OPENING_PAGES = 2;

/** The tasks that the choices leave, and the filter in words where it is one of those choices. */
export function useReportScope(config: ReportConfig) {
  const plan = usePlan();
  const filter = usePref('filter');
  const text = useFilterText();
  const filterText = config.useFilter ? text : '';
  return useMemo(() => {
    const passing = filterText ? tasksShownNow(plan, { filter, showCompleted: true, searchText: '' }) : plan.tasks;
    return { plan, tasks: reportedTasks(passing, config), filterText };
  }, [plan, filter, filterText, config]);
}

/** Makes something after the next draw, once it is wanted. */
function useAfterDraw<Made>(wanted: boolean, make: () => Made): Made | undefined {
  const [made, setMade] = useState<Made>();
  useEffect(() => {
    if (!wanted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setMade(make()))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [wanted, make]);
  return made;
}

/**
 * The report of the plan as it was on mounting, so that what is sent is what was seen. A long one has an `opening`,
 * and its `whole` waits until that is shown. An empty one, and one of too many `pages`, has neither.
 */
export function useReport(config: ReportConfig, openingShown: boolean) {
  const formats = useFormats();
  const scope = useReportScope(config);
  const [{ pages, name, makeOpening, makeWhole }] = useState(() => {
    const { plan, tasks, filterText } = scope;
    const today = dayOf(wallAt(plan.calendar.zone, Date.now()));
    const context = { paper: paperFor(deviceRegion()), today, texts: reportTexts(formats.locale), formats, filterText };
    const make = (firstPages?: number) => (): Report => buildReport(plan, tasks, config, { ...context, firstPages });
    return {
      pages: estimatePages(tasks, includesOf(config)),
      name: plan.project.name,
      makeOpening: make(OPENING_PAGES),
      makeWhole: make(),
    };
  });
  const possible = pages > 0 && pages <= MOST_PAGES;
  const isLong = pages > LENGTHY_FROM;
  const opening = useAfterDraw(possible && isLong, makeOpening);
  const whole = useAfterDraw(possible && (!isLong || openingShown), makeWhole);
  return { pages, name, opening, whole };
}
