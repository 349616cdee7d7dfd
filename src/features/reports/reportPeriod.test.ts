import { formatReportRange } from './reportPeriod';

it.each([
  ['2026-12-13', '2027-01-11', '13 Dec to 11 Jan'],
  ['2026-01-11', '2027-01-11', '11 Jan 2026 to 11 Jan 2027'],
  ['2026-01-05', '2026-01-05', '5 Jan 2026'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatReportRange({ startDate, endDate }, '2027-01-11')).toBe(expectedText);
});
