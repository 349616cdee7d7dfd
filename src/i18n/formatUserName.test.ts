import { i18n } from '.';
import { formatUserName } from './formatUserName';

beforeEach(() => i18n.changeLanguage('hi'));
afterEach(() => i18n.changeLanguage('en'));

it('translates the name of an erased account', () => {
  expect(formatUserName('Deleted user')).toBe('हटाया गया यूज़र');
});

it('leaves any other name unchanged', () => {
  expect(formatUserName('Asha Nair')).toBe('Asha Nair');
});
