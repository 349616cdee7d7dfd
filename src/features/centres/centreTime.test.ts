import { toCentreDate, toCentreTimestamp } from './centreTime';

const timeMs = Date.parse('2027-01-12T03:00:00Z');

it.each([
  [330, '2027-01-12T08:30:00.000+05:30'],
  [0, '2027-01-12T03:00:00.000+00:00'],
  [-210, '2027-01-11T23:30:00.000-03:30'],
])('formats an instant at an offset of %i minutes', (offsetMinutes, expectedTimestamp) => {
  expect(toCentreTimestamp(timeMs, offsetMinutes)).toBe(expectedTimestamp);
});

it('gives the previous date for a centre where midnight has not passed', () => {
  expect(toCentreDate(timeMs, -300)).toBe('2027-01-11');
});
