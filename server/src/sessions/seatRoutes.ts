import { sessionSchema, signedUpSchema } from '@running-club/core';

import { requireMember } from '../auth/caller';
import { coalesce } from '../db/batches';
import type { Transact } from '../db/transact';
import { createdOrFound, idParams, type Routes } from '../http/routes';
import { groupBy } from '../lists';
import { findOverlaps, viewSession } from './read';
import {
  cancelSignUp,
  joinWaitlist,
  leaveWaitlist,
  signUp,
  type SeatRequest,
  type SignUpOutcome,
} from './signUp';

const SEAT_CHANGES = [
  { method: 'DELETE', url: '/sessions/:id/register', change: cancelSignUp },
  { method: 'POST', url: '/sessions/:id/waitlist', change: joinWaitlist },
  { method: 'DELETE', url: '/sessions/:id/waitlist', change: leaveWaitlist },
];

/** In a rush, the taps that arrive together for one session share its lock and one commit. */
function createSignUpQueue(transact: Transact) {
  return coalesce(async (requests: readonly SeatRequest[]) => {
    const outcomes = new Map<SeatRequest, SignUpOutcome | Error | undefined>();
    const groups = groupBy(
      requests,
      ({ clubId, sessionId }) => clubId + sessionId,
    );
    await Promise.all(
      groups.map(async group => {
        const [{ clubId, sessionId }] = group;
        const userIds = group.map(request => request.userId);
        const decided = await transact(work =>
          signUp(work, clubId, sessionId, userIds),
        ).catch((error: Error) => group.map(() => error));
        group.forEach((request, index) =>
          outcomes.set(request, decided[index]),
        );
      }),
    );
    return requests.map(request => outcomes.get(request));
  });
}

export const seatRoutes: Routes = async (app, { db, transact }) => {
  const requestSeat = createSignUpQueue(transact);

  app.post(
    '/sessions/:id/register',
    { schema: { params: idParams, response: createdOrFound(signedUpSchema) } },
    async ({ caller, params }, reply) => {
      const runner = requireMember(caller);
      const outcome = await requestSeat({
        clubId: runner.clubId,
        sessionId: params.id,
        userId: runner.id,
      });
      const session = await viewSession(db, runner, params.id);
      reply.code(outcome === 'seated' ? 201 : 200);
      return { ...session, overlaps: await findOverlaps(db, runner, session) };
    },
  );

  for (const { method, url, change } of SEAT_CHANGES) {
    app.route({
      method,
      url,
      schema: { params: idParams, response: { 200: sessionSchema } },
      async handler({ caller, params }) {
        const runner = requireMember(caller);
        await transact(work =>
          change(work, {
            clubId: runner.clubId,
            sessionId: params.id,
            userId: runner.id,
          }),
        );
        return viewSession(db, runner, params.id);
      },
    });
  }
};
