import { parseTimeOfDay } from './parseTimeOfDay';

it.each([
  ['17:30', '17:30'],
  [' 1730 ', '17:30'],
  ['930', '09:30'],
  ['17.30', '17:30'],
  ['17,30', '17:30'],
  ['9', '09:00'],
  ['18', '18:00'],
  ['5:30 PM', '17:30'],
  ['5p.m.', '17:00'],
  ['12:05am', '00:05'],
  ['12 pm', '12:00'],
  ['१७:३०', '17:30'],
])('reads %j as %s', (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toBe(expectedTime);
});

it.each(['', 'evening', '24:00', '17:60', '17:3', '13 pm', '17305'])('rejects %j', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});
