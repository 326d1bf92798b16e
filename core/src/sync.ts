/** The stamp under which the server files a write: never in its future. */
export function acceptedStamp(sent: number | undefined, now: number): number {
  return Math.min(sent ?? now, now);
}

/** The newest write wins. On a tie the later arrival does, so a resend is harmless. */
export function supersedes(stamp: number, standingStamp: number): boolean {
  return stamp >= standingStamp;
}

/** Later than the version it was made from, however slow the device's clock. */
export function editStamp(now: number, baseStamp: number | undefined): number {
  return Math.max(now, (baseStamp ?? 0) + 1);
}
