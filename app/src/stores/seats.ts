import type { Session } from '@running-club/core';

import { isRefusal } from '@/api/errors';
import { sessionsApi } from '@/api/sessions';

import { patchSession, refreshSchedule } from './sessions';

/** Shows what the server answered, and nothing before it has. */
function seatAction<T extends Session>(request: (id: string) => Promise<T>) {
  return async (id: string) => {
    try {
      const session = await request(id);
      patchSession(id, session);
      return session;
    } catch (error) {
      // A refusal means that what the runner tapped on was out of date.
      if (isRefusal(error)) {
        refreshSchedule();
      }
      throw error;
    }
  };
}

export const takeSeat = seatAction(sessionsApi.signUp);
export const giveUpSeat = seatAction(sessionsApi.giveUpSeat);
export const joinLine = seatAction(sessionsApi.joinLine);
export const leaveLine = seatAction(sessionsApi.leaveLine);
