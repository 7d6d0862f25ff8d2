import type { Locale } from '@/core/model/records';
import type { ReportTexts } from '@/core/reports/parts';
import { calendarMessages } from './messages/calendar';
import { commonMessages } from './messages/common';
import { fieldMessages } from './messages/fields';
import { reportMessages } from './messages/reports';
import { timeMessages } from './messages/time';

/** What a report says, from the catalogues that the screens use. */
export function reportTexts(locale: Locale): ReportTexts {
  const { templates, printed } = reportMessages[locale];
  return {
    ...fieldMessages[locale],
    ...printed,
    templates,
    today: commonMessages[locale].today,
    special: calendarMessages[locale].special,
    timesIn: timeMessages[locale].timesIn,
  };
}
