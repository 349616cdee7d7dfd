import { getNewPasswordError } from './passwordRules';

it.each([
  ['10 characters', 'a'.repeat(10)],
  ['72 bytes', 'a'.repeat(72)],
  ['10 characters that include surrounding spaces', ' 12345678 '],
])('accepts %s', (_description, password) => {
  expect(getNewPasswordError(password)).toBeUndefined();
});

it('counts an emoji as one character', () => {
  expect(getNewPasswordError('🔑'.repeat(9))).toBe('Use at least 10 characters.');
});

it('measures the upper limit in bytes', () => {
  expect(getNewPasswordError('क'.repeat(25))).toMatch(/too long/);
});
