import type { Locale } from '@/core/model/records';
import type { ReportTexts } from '@/core/reports/parts';
import { fieldMessages } from './messages/fields';
import { reportMessages } from './messages/reports';
import { timeMessages } from './messages/time';

/** What a report says, from the catalogues that the screens use. */
export function reportTexts(locale: Locale): ReportTexts {
  const { templates, task, workDone } = reportMessages[locale];
  return { ...fieldMessages[locale], templates, task, workDone, timesIn: timeMessages[locale].timesIn };
}
