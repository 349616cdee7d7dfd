import type { Option } from './option';

const toWords = (text: string) =>
  text
    .toLowerCase()
    .replace(/[\s,·/()]+/g, ' ')
    .trim();

/** Returns the options that contain `query`. Those that contain it as whole words come first. */
export function searchOptions<Value extends string>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const words = toWords(query);
  const getText = ({ label, subtitle = '', keywords = '' }: Option<Value>) =>
    ` ${toWords(`${label} ${subtitle} ${keywords}`)} `;
  const getRank = (option: Option<Value>) => (getText(option).includes(` ${words} `) ? 0 : 1);
  return options
    .filter((option) => getText(option).includes(words))
    .sort((first, second) => getRank(first) - getRank(second));
}
