import { specialsWithin } from '../calendar/month';
import { markup, type Html } from './html';
import { daysText, DIAMOND, type ReportData } from './parts';

export const showsToday = ({ today, range }: ReportData): boolean => today >= range.first && today <= range.last;

export function ganttLegend(data: ReportData): Html {
  const { texts, plan } = data;
  const agreed = plan.agreedPlan && markup`<span class="agreed"></span>${texts.agreed}`;
  const today = showsToday(data) && markup`<i class="now"></i>${texts.today}`;
  return markup`<p class="legend"><span class="bar"><i style="width:60%"></i></span>${texts.workDone}${DIAMOND}${texts.milestone}${agreed}${today}</p>`;
}

/** The special days within the chart's range, counted from its first day. */
export const specialsOf = ({ plan, range }: ReportData) =>
  specialsWithin(plan.calendar, { from: range.first, to: range.last + 1 });

/** Names the special days, whose bands in the chart are mostly too narrow for that. */
export const specialDaysText = (data: ReportData): string =>
  [...new Set(specialsOf(data).map(({ special }) => special))]
    .map(
      ({ name, from, to, working }) =>
        `${data.texts.special(name, working)}: ${daysText({ first: from, last: to }, data.formats)}`,
    )
    .join('; ');
