import { HOUR_MS } from './days';
import { startOf } from './seats';

export const REMINDER_LEAD_HOURS = [24, 1] as const;

export interface Reminder {
  /** Shared by server and device, so that the runner gets exactly one. */
  id: string;
  dueAt: number;
  sessionId: string;
  title: string;
  body: string;
}

export function remindersFor(session: {
  id: string;
  title: string;
  siteName: string;
  startAt: number | string;
  startTime: string;
}): Reminder[] {
  const start = startOf(session);
  return REMINDER_LEAD_HOURS.map(hours => ({
    id: `reminder.${session.id}.${start}.${hours}h`,
    dueAt: start - hours * HOUR_MS,
    sessionId: session.id,
    title: `Reminder: ${session.title}`,
    body: `Starts at ${session.startTime} at ${session.siteName}. Can't come? Cancel to free your seat.`,
  }));
}
