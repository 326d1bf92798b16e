import { parseDistance, type DistanceUnit } from '@running-club/core';

/** A bare number could be kilometres or miles. */
export const needsDistanceUnit = (cell: string) => /^\d*[.,]?\d+$/.test(cell);

export function readDistance(cell: string, unit: DistanceUnit | undefined) {
  return parseDistance(cell.replace(/(?<=\d)\s(?=\d{3}\b)/g, ''), unit);
}
