import { en } from './locales/en';
import { hi } from './locales/hi';

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getVariablesByKey(resources) {
  return Object.fromEntries(
    listEntries(resources).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+/g))].filter((variable) => variable !== '{{count').sort(),
    ]),
  );
}

it('has the same keys and interpolation variables in Hindi as in English', () => {
  expect(getVariablesByKey(hi)).toEqual(getVariablesByKey(en));
});

it('has no empty text', () => {
  const emptyEntries = listEntries({ en, hi }).filter(([, text]) => text.trim() === '');

  expect(emptyEntries).toEqual([]);
});
