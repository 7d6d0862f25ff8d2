import { specialsWithin } from '../calendar/month';
import type { SpecialRange } from '../time/special-days';
import { markup, type Html } from './html';
import { daysText, DIAMOND, userText, type Remark, type ReportData } from './parts';

/** About as wide as a band's sample with its margins. */
const SAMPLE_AS_TEXT = ' '.repeat(4);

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

/** The class that colours a special day's band. */
export const bandClass = ({ working }: SpecialRange): string => (working ? 'worked' : 'off');

/** Names the special days, each after a sample of its band, since the bands are mostly too narrow for that. */
export function specialDaysKey(data: ReportData): Remark | undefined {
  const entries = [...new Set(specialsOf(data).map(({ special }) => special))].map((special) => {
    const days = daysText({ first: special.from, last: special.to }, data.formats);
    return { special, text: `${data.texts.special(special.name, special.working)}: ${days}` };
  });
  if (entries.length === 0) return undefined;
  return {
    html: markup`${entries.map(({ special, text }) => markup`<i class="sample ${bandClass(special)}"></i>${userText(text)} `)}`,
    text: entries.map(({ text }) => SAMPLE_AS_TEXT + text).join(' '),
  };
}
