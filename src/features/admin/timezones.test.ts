import { findTimezone, formatUtcOffset, toTimezoneOption } from './timezones';

const kolkata = { name: 'Asia/Kolkata', utcOffsetMinutes: 330 };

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

it("makes a city's former name searchable", () => {
  expect(toTimezoneOption(kolkata).subtitle).toContain('Calcutta');
});
