import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { IANAZone } from 'luxon';

function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('_', ' ').toLowerCase();
}

/** Returns "New York" for "America/New_York". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Returns the zones whose cities, country or names contain every word of `query`, sorted by city. */
export function searchTimezones(query: string): RawTimeZone[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return rawTimeZones
    .filter(zone => {
      const names = [zone.name, zone.countryName, zone.alternativeName, ...zone.mainCities, ...zone.group];
      const text = normalizeSearchText(names.join(' '));
      return words.every(word => text.includes(word));
    })
    .sort((a, b) => (getTimezoneCity(a.name) < getTimezoneCity(b.name) ? -1 : 1));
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
