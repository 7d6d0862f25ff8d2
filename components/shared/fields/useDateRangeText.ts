import { DAY, type Day } from '@/core/time/wall';
import { useFormats } from '@/i18n';

/** "Fri 24 Dec" for one day, and "24–31 Dec" for several. Both ends are included. */
export function useDateRangeText(): (range: { from: Day; to: Day }) => string {
  const formats = useFormats();
  return ({ from, to }) =>
    from === to ? formats.weekdayDate(from) : formats.days({ start: from * DAY, end: (to + 1) * DAY });
}
