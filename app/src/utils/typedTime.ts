const digitsOf = (text: string) => text.replace(/:/g, '');

/** 2410 becomes 24:10, and 14530 becomes 1:45:30. */
const withColons = (digits: string) =>
  digits.replace(/(\d)(?=(\d\d){1,2}$)/g, '$1:');

/**
 * Adds the colons while a time is keyed in on the number pad. Anything else,
 * such as a paste, a letter or the runner's own colon, stays just as typed.
 */
export function maskRaceTime(typed: string, before: string): string {
  const wasMasked =
    /^[\d:]*$/.test(before) && before === withColons(digitsOf(before));
  const addedDigit = typed.slice(0, -1) === before && /\d$/.test(typed);
  const erasedLast = typed === before.slice(0, -1);
  return wasMasked && (addedDigit || erasedLast)
    ? withColons(digitsOf(typed))
    : typed;
}

/** A time of day as `HH:mm`, from 18:30, 18.30, 1830, 630 or 18. Other text comes back unchanged. */
export function toClockTime(typed: string): string {
  const [, hour, minute = '00'] =
    /^(\d{1,2}?)(?:[:.,h]?(\d\d))?$/.exec(typed.trim()) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : typed;
}
