import zoneList from 'timezones-list';
import { foldText } from '@/core/queries/search';
import { isZoneName, zoneLabel } from '@/core/time/zone';
import { deviceTimeZone } from '@/platform/region';
import type { Option } from '@/ui/Picker';
import zoneNames from './zone-names.json';

/** timezones-list has this zone under a name that no JavaScript engine knows. */
const MISNAMED = 'Europe/Zaporizhzhia';

/** The zone of a new project. */
export function startingZone(): string {
  const name = deviceTimeZone();
  return isZoneName(name) ? name : 'UTC';
}

/** By zone: its country, the name of its time and its city, in the app's languages and folded for search. */
let otherNames: Map<string, string> | undefined;

function otherNamesOf(id: string): string {
  if (!otherNames) {
    otherNames = new Map();
    for (const [names, ids] of Object.entries(zoneNames.zonesByNames)) {
      for (const zone of ids) otherNames.set(zone, `${otherNames.get(zone) ?? ''}|${foldText(names)}`);
    }
  }
  return otherNames.get(id) ?? '';
}

/**
 * Without text, the given zones come first, then all from west to east. A search puts those first that it finds by
 * their own name, then the one that is typical of its time, as New York is of "Eastern".
 */
export function searchZones(text: string, first: readonly string[]): Option[] {
  const cities = new Map(zoneList.map((zone) => [zone.tzCode, zone.name]));
  const all = [...new Set([...first, 'UTC', ...cities.keys()])]
    .filter((id) => id !== MISNAMED)
    .map((id) => ({ id, name: zoneLabel(id), detail: cities.get(id) }));
  const needle = foldText(text);
  if (!needle) return all;
  const found = all.filter(({ id, name, detail = '' }) =>
    (foldText(`${name} ${detail}`) + otherNamesOf(id)).includes(needle),
  );
  const named = found.filter(({ name }) => foldText(`/${name}`).includes(`/${needle}`));
  return [...new Set([...named, ...found.filter(({ id }) => zoneNames.typical.includes(id)), ...found])];
}
