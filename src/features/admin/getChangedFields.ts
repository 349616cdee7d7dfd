import { shallowEqual } from 'react-redux';

/**
 * Returns the fields of `edited` that differ from `original`. A PATCH of only those leaves another
 * admin's concurrent change to the other fields in place.
 */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const keys = Object.keys(edited) as (keyof Fields)[];
  const changedKeys = keys.filter((key) => !shallowEqual(original[key], edited[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, edited[key]])) as Partial<Fields>;
}
