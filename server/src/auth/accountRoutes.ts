import {
  joinSchema,
  meSchema,
  preferencesSchema,
  profileChangeSchema,
} from '@running-club/core';

import { assignGroup, joinClub } from '../clubs/membership';
import { toFlag } from '../db/schema';
import { againstRule, unauthorized } from '../http/refusal';
import { noContent, type Routes } from '../http/routes';
import type { Work } from '../db/transact';
import type { Caller } from './caller';
import { requestDeletion } from './deletion';

const response = { 200: meSchema };

export const accountRoutes: Routes = async (
  app,
  { db, transact, loadCaller, limits },
) => {
  /** Answers with the account as it stands afterwards. */
  async function changeAccount(
    caller: Caller,
    change: (work: Work) => Promise<unknown>,
  ) {
    await transact(async work => {
      await change(work);
      work.announce('account', caller.id);
    });
    const changed = await loadCaller(caller.signInId);
    if (!changed) {
      throw unauthorized();
    }
    return changed;
  }

  app.get('/me', { schema: { response } }, async ({ caller }) => caller);

  app.patch(
    '/me',
    { schema: { body: profileChangeSchema, response } },
    ({ caller, body: { displayName, groupId } }) =>
      changeAccount(caller, async work => {
        if (groupId !== undefined) {
          await assignGroup(work, caller.id, groupId);
        }
        if (displayName) {
          await work.db
            .updateTable('users')
            .set({ displayName })
            .where('id', '=', caller.id)
            .execute();
        }
      }),
  );

  app.put(
    '/me/preferences',
    { schema: { body: preferencesSchema, response } },
    ({ caller, body }) =>
      changeAccount(caller, work =>
        work.db
          .updateTable('users')
          .set({
            wantsReminders: toFlag(body.reminders),
            wantsUpdates: toFlag(body.updates),
          })
          .where('id', '=', caller.id)
          .execute(),
      ),
  );

  app.post(
    '/me/join',
    { schema: { body: joinSchema, response } },
    async ({ caller, body, ip }) => {
      const club = await limits.guess(
        { secret: 'clubCode', account: caller.id, address: ip },
        () =>
          db
            .selectFrom('clubs')
            .select('id')
            .where('joinCode', '=', body.joinCode)
            .executeTakeFirst(),
      );
      if (!club) {
        throw againstRule(
          'wrong_code',
          'No club has that join code. Check it with your club.',
          'joinCode',
        );
      }
      return changeAccount(caller, work =>
        joinClub(work, club.id, caller.id, { displayName: body.displayName }),
      );
    },
  );

  app.post(
    '/me/deletion',
    { schema: { response: noContent } },
    async ({ caller }, reply) => {
      await transact(work => requestDeletion(work, caller));
      return reply.code(204).send(null);
    },
  );
};
