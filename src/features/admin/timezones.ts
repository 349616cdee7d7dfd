import type { Timezone } from '@/api';
import type { Option } from '@/components/form/option';

/** Current IANA names by the legacy aliases that phones still report. */
const namesByAlias: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'America/Montreal': 'America/Toronto',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Dacca': 'Asia/Dhaka',
  'Asia/Istanbul': 'Europe/Istanbul',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Macao': 'Asia/Macau',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Asia/Thimbu': 'Asia/Thimphu',
  'Asia/Ulan_Bator': 'Asia/Ulaanbaatar',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Etc/UTC': 'UTC',
  'Europe/Kiev': 'Europe/Kyiv',
  GMT: 'UTC',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
  'US/Central': 'America/Chicago',
  'US/Eastern': 'America/New_York',
  'US/Mountain': 'America/Denver',
  'US/Pacific': 'America/Los_Angeles',
};

/** Finds `name` in `timezones`, under its current name if it is a legacy alias. */
export function findTimezone(timezones: Timezone[], name: string | null): Timezone | undefined {
  if (name === null) return undefined;
  const findByName = (exactName?: string) => timezones.find((zone) => zone.name === exactName);
  return findByName(namesByAlias[name]) ?? findByName(name);
}

/** Returns "New York" for "America/New_York". */
export function getTimezoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function formatUtcOffset(offsetMinutes: number): string {
  const padNumber = (value: number) => String(Math.trunc(Math.abs(value))).padStart(2, '0');
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${padNumber(offsetMinutes / 60)}:${padNumber(offsetMinutes % 60)}`;
}

/** The subtitle holds the other text that a search should match, such as "Calcutta". */
export function toTimezoneOption({ name, utcOffsetMinutes }: Timezone): Option {
  const city = getTimezoneCity(name);
  const formerCities = Object.keys(namesByAlias)
    .filter((alias) => namesByAlias[alias] === name)
    .map(getTimezoneCity)
    .filter((formerCity) => formerCity !== city);
  const subtitle = [formatUtcOffset(utcOffsetMinutes), name, ...formerCities].join(' · ');
  return { value: name, label: city, subtitle };
}
