import type { BuzzKind } from './types';

/** Milliseconds on, off, on… */
const PATTERNS = {
  success: [40],
  warning: [40, 80, 40],
  error: [120, 60, 120],
};

export function buzz(kind: BuzzKind): void {
  // Safari has no vibration.
  navigator.vibrate?.(PATTERNS[kind]);
}
