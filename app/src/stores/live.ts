import type { LiveEvent } from '@running-club/core';

import { credentials } from '@/api/credentials';
import { openLiveLink, type LiveLink } from '@/api/live';

import { me } from './account';
import { registrations } from './attendance';
import { club } from './club';
import { inbox } from './notices';
import { refreshWatchedRemotes } from './remote';
import { patchSession, refreshSchedule, upcomingSessions } from './sessions';

const POLL_MS = 3000;

let link: LiveLink | undefined;
const wanted = new Set<{ sessionId: string }>();
/** Sessions whose changes the server has agreed to push on this socket. */
const followed = new Set<string>();

function handle(event: LiveEvent) {
  switch (event.type) {
    case 'ready':
      wanted.forEach(({ sessionId }) =>
        link?.send({ type: 'follow', sessionId }),
      );
      // Whatever happened while the socket was down went unheard.
      return refreshWatchedRemotes();
    case 'seats': {
      const { sessionId, capacity, seatsTaken, seatsLeft, waitingCount } =
        event;
      const known = upcomingSessions.peek()?.find(({ id }) => id === sessionId);
      patchSession(sessionId, {
        capacity,
        seatsTaken,
        seatsLeft,
        waitingCount,
      });
      // A place in line is personal, so it isn't in the event.
      return known?.myStatus === 'waiting' && refreshSchedule();
    }
    case 'schedule':
      club.refreshWatched();
      return refreshSchedule();
    case 'notices':
      inbox.refreshWatched();
      return refreshSchedule();
    case 'account':
      club.refreshWatched();
      return me.refreshWatched();
    case 'registrations':
      followed.add(event.sessionId);
      return registrations.refresh(event.sessionId);
    case 'refused':
      return followed.delete(event.sessionId);
  }
}

/** Listens to the server until the returned function runs. */
export function goLive() {
  const signIn = credentials.current();
  const opened = signIn
    ? openLiveLink(signIn, { onEvent: handle, onDrop: () => followed.clear() })
    : undefined;
  link = opened;
  return () => opened?.close();
}

/** Keeps a registration list current: pushed over the socket, else polled. */
export function followRegistrations(sessionId: string) {
  const want = { sessionId };
  wanted.add(want);
  link?.send({ type: 'follow', sessionId });
  const poll = setInterval(() => {
    if (!followed.has(sessionId)) {
      void registrations.refresh(sessionId);
    }
  }, POLL_MS);
  return () => {
    clearInterval(poll);
    wanted.delete(want);
    if (![...wanted].some(other => other.sessionId === sessionId)) {
      followed.delete(sessionId);
      link?.send({ type: 'unfollow', sessionId });
    }
  };
}
