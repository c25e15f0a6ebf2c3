import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { IANAZone } from 'luxon';
import { matchesQuery } from '../matchesQuery';

function replaceUnderscores(text: string): string {
  return text.replaceAll('_', ' ');
}

/** Returns "New York" for "America/New_York". */
export function getTimezoneCity(timezone: string): string {
  return replaceUnderscores(timezone.slice(timezone.lastIndexOf('/') + 1));
}

/** Returns the zones whose cities, country or names contain every word of `query`, sorted by city. */
export function searchTimezones(query: string): RawTimeZone[] {
  return rawTimeZones
    .filter(zone => {
      const names = [zone.name, zone.countryName, zone.alternativeName, ...zone.mainCities, ...zone.group];
      return matchesQuery(replaceUnderscores(names.join(' ')), replaceUnderscores(query));
    })
    .map(zone => ({ zone, city: getTimezoneCity(zone.name) }))
    .sort((a, b) => (a.city < b.city ? -1 : 1))
    .map(({ zone }) => zone);
}

/**
 * Returns the zone's name, or an equivalent one where the phone's Intl rejects it, as iOS does "Asia/Kolkata".
 * If the phone accepts none, the name is kept: the TV evaluates the schedule, not the phone.
 */
export function selectTimezoneName(
  { name, group }: Pick<RawTimeZone, 'name' | 'group'>,
  isSupported: (timezone: string) => boolean = IANAZone.isValidZone,
): string {
  return [name, ...group].find(candidate => isSupported(candidate)) ?? name;
}
