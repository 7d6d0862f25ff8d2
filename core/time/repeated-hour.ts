import type { Calendar } from './calendar';
import { instantsOf, type Span, type Timing } from './schedule';
import type { Wall } from './wall';

const isTask = (span: object): span is Timing & Span => 'durationMode' in span && 'minutes' in span;

/** Whether a task ends in the second pass of the hour that the clock repeats. Any other span means the first. */
export const endsInRepeatedHour = (calendar: Calendar, span: { start: Wall; end: Wall }): boolean =>
  isTask(span) &&
  span.durationMode === 'elapsed' &&
  instantsOf(calendar, span).end !== calendar.zone.toInstant(span.end);
