import { timeZoneSchema } from '@advent/domain/schemas/fields';
import zones from '@vvo/tzdb/raw-time-zones.json';

const MAX_RESULT_COUNT = 30;
const COUNTRY_ALIASES: Record<string, string[]> = {
  GB: ['UK', 'Britain', 'England', 'Scotland', 'Wales'],
  US: ['USA', 'America'],
};
const SUGGESTED_ZONES = [
  'America/Los_Angeles',
  'America/Chicago',
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Sydney',
];

export interface ZoneOption {
  timeZone: string;
  city: string;
  country: string;
}

export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

function hasWordPrefix(name: string, prefix: string): boolean {
  return ` ${normalizeSearchText(name)}`.includes(` ${prefix}`);
}

/** A phone's zone database can lack a new or renamed zone, and `Intl` throws on those. */
function isZoneSupported(timeZone: string): boolean {
  return timeZoneSchema.safeParse(timeZone).success;
}

/** Returns `leadingZones` without duplicates, then widely used zones. */
export function listSuggestedZones(leadingZones: string[]): ZoneOption[] {
  return [...new Set([...leadingZones, ...SUGGESTED_ZONES])].filter(isZoneSupported).map((timeZone) => ({
    timeZone,
    city: getZoneCity(timeZone),
    country: zones.find((zone) => zone.name === timeZone)?.countryName ?? '',
  }));
}

/** Matches the start of any word in a city or country name. City matches come first. */
export function searchZones(query: string): ZoneOption[] {
  const prefix = normalizeSearchText(query);
  const cityMatches: ZoneOption[] = [];
  const countryMatches: ZoneOption[] = [];

  for (const { name: timeZone, countryName: country, countryCode, mainCities } of zones) {
    const zoneCity = getZoneCity(timeZone);
    const city = [zoneCity, ...mainCities].find((name) => hasWordPrefix(name, prefix));
    const countryNames = [country, ...(COUNTRY_ALIASES[countryCode] ?? [])];
    if (city) cityMatches.push({ timeZone, city, country });
    else if (countryNames.some((name) => hasWordPrefix(name, prefix))) {
      countryMatches.push({ timeZone, city: zoneCity, country });
    }
  }

  return [...cityMatches, ...countryMatches]
    .slice(0, MAX_RESULT_COUNT)
    .filter((option) => isZoneSupported(option.timeZone));
}
