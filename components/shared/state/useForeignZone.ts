import { useMemo } from 'react';
import { WEEK, MS_PER_MINUTE } from '@/core/time/wall';
import { isZoneName, zoneLabel, zoneNamed, type Zone } from '@/core/time/zone';
import { deviceTimeZone } from '@/platform/region';
import { useProjectState } from './project';

/** One zone may go by two names, so zones count as one if their clocks agree round the year. */
function isDeviceZone(zone: Zone): boolean {
  const name = deviceTimeZone();
  if (name === zone.name || !isZoneName(name)) return name === zone.name;
  const now = Math.floor(Date.now() / MS_PER_MINUTE);
  return [0, 13, 26, 39].every(
    (weeks) => zoneNamed(name).offsetAt(now + weeks * WEEK) === zone.offsetAt(now + weeks * WEEK),
  );
}

/** The name of the project's zone, where the device is in another. */
export function useForeignZone(): string | undefined {
  const zone = useProjectState((state) => state.plan.calendar.zone);
  return useMemo(() => (isDeviceZone(zone) ? undefined : zoneLabel(zone.name)), [zone]);
}
