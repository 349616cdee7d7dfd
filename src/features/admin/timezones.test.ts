import { searchOptions } from '@/components/form/searchOptions';

import { findTimezone, formatUtcOffset, toTimezoneOption } from './timezones';

const kolkata = { name: 'Asia/Kolkata', country: 'India', utcOffsetMinutes: 330 };

it.each(['Asia/Kolkata', 'Asia/Calcutta'])('finds %s', (name) => {
  expect(findTimezone([kolkata], name)).toBe(kolkata);
});

it.each(['Mars/Olympus', null])('finds no time zone for %s', (name) => {
  expect(findTimezone([kolkata], name)).toBeUndefined();
});

it.each([
  [0, 'UTC+00:00'],
  [345, 'UTC+05:45'],
  [-210, 'UTC-03:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});

it.each(['India', ' mumbai ', 'Calcutta', 'asia/kolkata', '+05:30', 'भारत'])(
  'lists Kolkata first in a search for "%s"',
  (query) => {
    const knox = { name: 'America/Indiana/Knox', country: 'United States', utcOffsetMinutes: -360 };

    expect(searchOptions([knox, kolkata].map(toTimezoneOption), query)[0].value).toBe(kolkata.name);
  },
);
