export const MAX_TIME_SEC = 86_399;

export type TimeReading =
  | { ok: true; seconds: number }
  | { ok: false; reason: 'format' | 'range'; message: string };

/** Each spelling captures `h`, `m`, `s` and a fraction `f`, as far as it has them. */
const SPELLINGS = [
  /^(?:(?<h>\d+):(?=\d\d:))?(?<m>\d+):(?<s>\d\d)(?:[.,](?<f>\d+))?$/,
  /^(?:(?<h>\d+)[.,](?=\d\d[.,]))?(?<m>\d+)[.,](?<s>\d\d)$/,
  /^(?:(?<h>\d+) ?h ?)?(?:(?<m>\d+) ?m(?:in)? ?)?(?:(?<s>\d+)(?:[.,](?<f>\d+))? ?s(?:ec)?)?$/i,
  // Number pad: the last two digits are seconds, the two before them minutes.
  /^(?:(?<h>\d+)(?=\d{4}$))?(?:(?<m>\d{1,2})(?=\d\d$))?(?<s>\d{1,2})$/,
];

function toSeconds(text: string): number | null {
  const parts = SPELLINGS.map(spelling => spelling.exec(text)).find(Boolean);
  const { h, m, s, f } = parts?.groups ?? {};
  if (!h && !m && !s) {
    return null;
  }
  // Only the leading unit may run past 59, as in 75:30.
  if ((h && Number(m) > 59) || ((h || m) && Number(s) > 59)) {
    return null;
  }
  // Road racing rounds any fraction up to the next second.
  const roundUp = /[1-9]/.test(f ?? '') ? 1 : 0;
  return Number(h ?? 0) * 3600 + Number(m ?? 0) * 60 + Number(s ?? 0) + roundUp;
}

export function parseTime(typed: string): TimeReading {
  const seconds = toSeconds(typed.trim());
  if (seconds === null) {
    return {
      ok: false,
      reason: 'format',
      message: 'Use the format h:mm:ss, such as 1:45:30 or 24:10.',
    };
  }
  if (seconds < 1 || seconds > MAX_TIME_SEC) {
    return {
      ok: false,
      reason: 'range',
      message: 'The time must be between 0:01 and 23:59:59.',
    };
  }
  return { ok: true, seconds };
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `m:ss`, with minutes that may run past 59. */
export function formatMinutes(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** `1:45:30`, also under an hour: `0:24:10`. */
export function formatFullTime(seconds: number): string {
  const minutes = Math.floor(seconds / 60) % 60;
  return `${Math.floor(seconds / 3600)}:${twoDigits(minutes)}:${twoDigits(seconds % 60)}`;
}

/** `1:45:30`, or `24:10` under an hour. */
export function formatTime(seconds: number): string {
  return seconds < 3600 ? formatMinutes(seconds) : formatFullTime(seconds);
}
