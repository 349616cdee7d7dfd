import { i18n } from '.';
import {
  addDaysToDate,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDayLabel,
  formatRelativeTime,
  formatTime,
  formatWeekdays,
  getTodayAtOffset,
} from './format';

const nowMs = Date.parse('2027-01-11T11:24:00+05:30');

afterEach(() => i18n.changeLanguage('en'));

it('formats a time in the offset of the timestamp', () => {
  expect(formatTime('2027-01-11T08:12:59.123-08:00')).toBe('08:12');
});

it.each([
  ['default', 'Mon 11 Jan'],
  ['short', '11 Jan'],
])('formats a date in the %s style', (style, expected) => {
  expect(formatDate('2027-01-11', style)).toBe(expected);
});

it('formats a date in the current language', async () => {
  await i18n.changeLanguage('hi');

  expect(formatDate('2027-01-11', 'long')).toBe('सोमवार 11 जनवरी 2027');
});

it.each([
  ['2027-01-01T00:00:00+05:30', '2027-01-11'],
  ['2027-01-01T00:00:00-08:00', '2027-01-10'],
  ['2027-01-01T00:00:00Z', '2027-01-11'],
])('derives today from the offset of %s', (timestamp, expected) => {
  expect(getTodayAtOffset(timestamp, nowMs)).toBe(expected);
});

it('adds days across a year boundary', () => {
  expect(addDaysToDate('2027-01-01', -1)).toBe('2026-12-31');
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-08', 'Fri 8 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('labels %s as "%s"', (date, expected) => {
  expect(formatDayLabel(date, '2027-01-11')).toBe(expected);
});

it('formats a range of one day as that day', () => {
  expect(formatDateRange('2027-01-08', '2027-01-08')).toBe('8 Jan');
});

it('joins the day label and the time', () => {
  expect(formatDateTime('2027-01-11T08:12:00+05:30', nowMs)).toBe('Today at 08:12');
});

it.each([
  ['2027-01-11T11:30:00+05:30', 'Just now'],
  ['2027-01-11T11:12:00+05:30', '12 min ago'],
  ['2027-01-11T09:05:00+05:30', '2 h ago'],
  ['2027-01-10T23:00:00+05:30', 'Yesterday'],
])('formats %s relative to now as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, nowMs)).toBe(expected);
});

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'every day'],
  [[1, 2, 3, 4, 5, 6], 'Mon to Sat'],
  [[7, 6], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('summarises weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
