import { searchKey } from '@running-club/core';

/** The items whose text holds what was typed, whatever its case, spacing or accents. */
export function matching<T>(
  items: T[],
  typed: string,
  textOf: (item: T) => string,
): T[] {
  const wanted = searchKey(typed);
  return wanted
    ? items.filter(item => searchKey(textOf(item)).includes(wanted))
    : items;
}
