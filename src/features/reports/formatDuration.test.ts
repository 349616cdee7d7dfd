import { formatDuration } from './formatDuration';

it.each([
  [0, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [210, '3.5 h'],
  [3600, '2.5 days'],
])('formats %i minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
