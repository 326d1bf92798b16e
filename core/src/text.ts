/** Two names that differ only in letter case or spacing share a key. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** For search boxes, where "cote" should also find "Côte". */
export function searchKey(text: string): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** "1 seat", "2 seats". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Orders by code unit, the same on every device and database. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
