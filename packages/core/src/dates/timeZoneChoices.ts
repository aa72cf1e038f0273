import { tzOffset } from '@date-fns/tz';
import { rawTimeZones } from '@vvo/tzdb';
import { addWeeks } from 'date-fns/addWeeks';

import { matchesSearch, normalizeSearchText } from '../text/names';

const WEEKS_PER_YEAR = 52;

export interface TimeZoneChoice {
  timeZone: string;
  /** Every IANA name with these rules in this country, older spellings included. */
  aliases: string[];
  city: string;
  region: string;
  searchText: string;
}

const UTC_CHOICE: TimeZoneChoice = {
  timeZone: 'UTC',
  aliases: ['UTC', 'Etc/UTC', 'GMT'],
  city: 'UTC',
  region: 'Coordinated Universal Time',
  searchText: 'UTC GMT Coordinated Universal Time',
};

/** Returns "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Lists every zone by city, with the zones in `pinnedTimeZones` first. */
export function listTimeZoneChoices(pinnedTimeZones: string[]): TimeZoneChoice[] {
  const choices = rawTimeZones.map((zone): TimeZoneChoice => ({
    timeZone: zone.name,
    aliases: [...zone.group],
    city: getTimeZoneCity(zone.name),
    region: zone.countryName,
    searchText: [
      zone.name,
      zone.countryName,
      zone.alternativeName,
      zone.abbreviation,
      ...zone.mainCities,
      ...zone.group.map(getTimeZoneCity),
    ].join(' '),
  }));

  const collator = new Intl.Collator('en');
  const getRank = ({ aliases }: TimeZoneChoice) =>
    pinnedTimeZones.some((timeZone) => aliases.includes(timeZone)) ? 0 : 1;
  return [...choices, UTC_CHOICE].sort(
    (a, b) => getRank(a) - getRank(b) || collator.compare(a.city, b.city),
  );
}

/** Matches a city, a country or the name of a zone. An exact city or country comes first. */
export function searchTimeZoneChoices(
  choices: TimeZoneChoice[],
  searchTerm: string,
): TimeZoneChoice[] {
  const normalizedTerm = normalizeSearchText(searchTerm);
  const getRank = ({ city, region }: TimeZoneChoice) =>
    [city, region].map(normalizeSearchText).includes(normalizedTerm) ? 0 : 1;
  return choices
    .filter(({ searchText }) => matchesSearch(searchText, searchTerm))
    .sort((a, b) => getRank(a) - getRank(b));
}

/** Whether two zones show the same time in every week of the year from `now`. */
export function haveSameOffsets(timeZone: string, otherTimeZone: string, now: Date): boolean {
  if (timeZone === otherTimeZone) return true;
  const instants = Array.from({ length: WEEKS_PER_YEAR }, (_, index) => addWeeks(now, index));
  return instants.every(
    (instant) => tzOffset(timeZone, instant) === tzOffset(otherTimeZone, instant),
  );
}
