import {
  closedReason,
  countOf,
  holdsSeat,
  overlap,
  type RegistrationStatus,
  type Session,
} from '@running-club/core';

import { weekdayAndDay } from './dates';

export const STATUS_WORDS: Record<RegistrationStatus, string> = {
  registered: 'Registered',
  cancelled: 'Cancelled',
  present: 'Present',
  absent: 'Absent',
  walk_in: 'Walk-in',
};

export const whenOf = (session: Session) =>
  `${weekdayAndDay(session.date)}, ${session.startTime}`;

export const isMine = ({ myStatus }: Session) =>
  holdsSeat(myStatus) || myStatus === 'waiting';

export const isBooked = (session: Session) =>
  session.status !== 'cancelled' && holdsSeat(session.myStatus);

export const overlapsOf = (session: Session, all: Session[]) =>
  all.filter(
    other =>
      other.id !== session.id && isBooked(other) && overlap(session, other),
  );

/** The runner's own place, then the room left. */
export function seatLine(session: Session, now: number): string {
  const { myStatus, myPlaceInLine, seatsLeft, waitingCount } = session;
  if (session.status === 'cancelled') {
    return 'This session is cancelled';
  }
  const mine = {
    registered: "You're in",
    present: 'Checked in',
    walk_in: 'Checked in',
    absent: 'Marked absent',
    waiting: `You're number ${myPlaceInLine} in line`,
    cancelled: '',
  }[myStatus ?? 'cancelled'];
  const room = closedReason(session, now)
    ? `${session.seatsTaken} of ${session.capacity} seats taken`
    : seatsLeft > 0
      ? `${countOf(seatsLeft, 'seat')} left`
      : waitingCount > 0 && myStatus !== 'waiting'
        ? `${waitingCount} waiting`
        : 'No seats left';
  return [mine, room].filter(Boolean).join(' · ');
}

/** For managers. */
export function fillLine({
  status,
  seatsTaken,
  capacity,
  waitingCount,
}: Session) {
  if (status === 'cancelled') {
    return 'Cancelled';
  }
  const waiting = waitingCount > 0 ? ` · ${waitingCount} waiting` : '';
  const verb = status === 'completed' ? 'came' : 'seats taken';
  return `${seatsTaken} of ${capacity} ${verb}${waiting}`;
}

/** What a calendar shows on `day`. */
export function marksOfDay(
  day: string,
  sessions: Session[],
  chosenDay?: string,
) {
  const held = sessions.filter(s => s.date === day && s.status !== 'cancelled');
  return {
    chosen: day === chosenDay,
    hasSessions: held.length > 0,
    booked: held.some(isBooked),
  };
}
