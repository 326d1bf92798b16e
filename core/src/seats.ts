import { HOUR_MS, MINUTE_MS } from './days';

export const UPCOMING_DAYS = 14;

/** From this long before the start, a free seat is open to anyone. */
export const LINE_CLOSES_BEFORE_MS = 2 * HOUR_MS;

/** Checking in frees no seat, so a present runner still holds one. */
export const SEAT_HOLDING_STATUSES = [
  'registered',
  'present',
  'walk_in',
] as const;

export function holdsSeat(status: string | null): boolean {
  return SEAT_HOLDING_STATUSES.some(holding => holding === status);
}

/** Walk-ins may overfill a session. */
export function seatsLeft(capacity: number, seatsTaken: number): number {
  return Math.max(0, capacity - seatsTaken);
}

export interface Timed {
  startAt: number | string;
  durationMin: number;
}

export const startOf = (session: Pick<Timed, 'startAt'>) =>
  new Date(session.startAt).getTime();

export const endOf = (session: Timed) =>
  startOf(session) + session.durationMin * MINUTE_MS;

export function overlap(a: Timed, b: Timed): boolean {
  return startOf(a) < endOf(b) && startOf(b) < endOf(a);
}

/** Why runners can no longer sign up or cancel; null while they can. */
export function closedReason(
  session: Timed & { status: string },
  now: number,
): 'session_cancelled' | 'session_started' | null {
  if (session.status === 'cancelled') {
    return 'session_cancelled';
  }
  const open = session.status === 'scheduled' && now < startOf(session);
  return open ? null : 'session_started';
}
