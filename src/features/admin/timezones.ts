import type { Timezone } from '@/api';
import type { Option } from '@/components/form/option';
import { formatOffset } from '@/features/centres/centreTime';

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

/** Common searches that match neither a zone's city nor its country in the IANA database. */
const keywordsByName: Record<string, string> = {
  'America/Los_Angeles': 'San Francisco, Seattle, USA',
  'America/Chicago': 'Dallas, Houston, USA',
  'America/New_York': 'Boston, Washington, USA',
  'Asia/Dubai': 'Abu Dhabi, UAE',
  'Asia/Kolkata':
    'Mumbai, New Delhi, Bengaluru, Bangalore, Chennai, Hyderabad, Pune, Gurugram, Noida, IST, भारत',
  'Asia/Shanghai': 'Beijing, Shenzhen',
  'Europe/London': 'United Kingdom, England, Scotland',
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
  return `UTC${formatOffset(offsetMinutes)}`;
}

export function toTimezoneOption({ name, country, utcOffsetMinutes }: Timezone): Option {
  const aliases = Object.keys(namesByAlias).filter((alias) => namesByAlias[alias] === name);
  return {
    value: name,
    label: getTimezoneCity(name),
    subtitle: [country, formatUtcOffset(utcOffsetMinutes)].filter(Boolean).join(' · '),
    keywords: [name, ...aliases, keywordsByName[name]].join(' '),
  };
}
