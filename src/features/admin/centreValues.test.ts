import { parseThreshold } from './centreValues';

it.each([
  ['0', 0],
  ['100', 100],
  [' 85 % ', 85],
  ['७५', 75],
])('reads "%s" as %i', (text, expectedThreshold) => {
  expect(parseThreshold(text)).toBe(expectedThreshold);
});

it.each(['', '101', '-5', '79.5', '1e2', '8 0'])('rejects "%s"', (text) => {
  expect(parseThreshold(text)).toBeUndefined();
});
