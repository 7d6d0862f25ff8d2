import zoneList from 'timezones-list';
import { foldText } from '@/core/queries/search';
import { isZoneName, zoneLabel } from '@/core/time/zone';
import { deviceTimeZone } from '@/platform/region';
import type { Option } from '@/ui/Picker';

/** timezones-list has this zone under a name that no JavaScript engine knows. */
const MISNAMED = 'Europe/Zaporizhzhia';

/** The zone of a new project. */
export function startingZone(): string {
  const name = deviceTimeZone();
  return isZoneName(name) ? name : 'UTC';
}

/** The zones whose name or cities hold the text: the given ones first, then all from west to east. */
export function searchZones(text: string, first: readonly string[]): Option[] {
  const cities = new Map(zoneList.map((zone) => [zone.tzCode, zone.name]));
  const needle = foldText(text);
  return [...new Set([...first, 'UTC', ...cities.keys()])]
    .filter((id) => id !== MISNAMED)
    .map((id) => ({ id, name: zoneLabel(id), detail: cities.get(id) }))
    .filter(({ name, detail = '' }) => foldText(`${name} ${detail}`).includes(needle));
}
