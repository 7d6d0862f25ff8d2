import type { DateConventions } from '@/core/tables/date-columns';
import { dayOf } from '@/core/time/wall';
import { wallAt, type Zone } from '@/core/time/zone';
import type { Formats } from '@/i18n';
import { thisDevice } from '@/store/device';

export const conventionsIn = (zone: Zone, formats: Formats): DateConventions => ({
  zone,
  today: dayOf(wallAt(zone, thisDevice.now())),
  dateOrder: formats.dateOrder(),
});
