import { compareText, searchKey } from '@running-club/core';

export function chunksOf<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export const distinct = <T>(items: readonly T[]) => [...new Set(items)];

export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** Sorted here, since the databases disagree on case and accents. */
export function sortByName<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
): T[] {
  return items
    .map(item => ({ item, key: searchKey(nameOf(item)) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);
}

/** Best first. Ties keep their order and share a rank: 1, 2, 2, 4. */
export function ranked<T>(
  items: readonly T[],
  compare: (a: T, b: T) => number,
) {
  let rank = 0;
  return items.toSorted(compare).map((item, index, sorted) => {
    const previous = sorted[index - 1];
    rank = previous && compare(previous, item) === 0 ? rank : index + 1;
    return { ...item, rank };
  });
}

export function groupBy<T>(
  items: readonly T[],
  keyOf: (item: T) => unknown,
): [T, ...T[]][] {
  const groups = new Map<unknown, [T, ...T[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) {
      group.push(item);
    } else {
      groups.set(keyOf(item), [item]);
    }
  }
  return [...groups.values()];
}
