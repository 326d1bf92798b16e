import { clubSchema, newClubSchema, type Club } from '@running-club/core';
import { randomUUID } from 'node:crypto';

import { isAdmin, requireAdmin, requireMember } from '../auth/caller';
import { randomCode } from '../auth/secrets';
import type { Db } from '../db/schema';
import { againstRule } from '../http/refusal';
import type { Routes } from '../http/routes';
import { listGroups, listSites } from './lookups';
import { joinClub, replaceJoinCode } from './membership';
import { isSetupCode, spendOneTimeCode } from './setupCode';

const wrongSetupCode = () =>
  againstRule(
    'wrong_code',
    'That setup code is wrong or used. The server prints it when it starts.',
    'setupCode',
  );

async function loadClub(db: Db, id: string): Promise<Club> {
  const club = await db
    .selectFrom('clubs')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...club,
    sites: await listSites(db, id),
    groups: await listGroups(db, id),
  };
}

export const clubRoutes: Routes = async (app, services) => {
  const { db, transact, settings, limits } = services;

  app.post(
    '/clubs',
    { schema: { body: newClubSchema, response: { 201: clubSchema } } },
    async ({ caller, body, ip }, reply) => {
      const { setupCode, name, timeZone, displayName } = body;
      const guess = {
        secret: 'clubCode',
        account: caller.id,
        address: ip,
      } as const;
      if (
        !(await limits.guess(guess, () => isSetupCode(services, setupCode)))
      ) {
        throw wrongSetupCode();
      }
      const id = randomUUID();
      await transact(async work => {
        if (!(await spendOneTimeCode(work.db)) && !settings.SETUP_CODE) {
          throw wrongSetupCode();
        }
        await work.db
          .insertInto('clubs')
          .values({ id, name, timeZone, joinCode: randomCode() })
          .execute();
        await joinClub(work, id, caller.id, { displayName, isAdmin: 1 });
        work.announce('account', caller.id);
      });
      reply.code(201);
      return loadClub(db, id);
    },
  );

  app.get(
    '/club',
    { schema: { response: { 200: clubSchema } } },
    async ({ caller }) => {
      const club = await loadClub(db, requireMember(caller).clubId);
      return isAdmin(caller) ? club : { ...club, joinCode: undefined };
    },
  );

  app.post(
    '/club/join-code',
    { schema: { response: { 200: clubSchema } } },
    async ({ caller }) => {
      const { clubId } = requireAdmin(caller);
      await replaceJoinCode(db, clubId);
      return loadClub(db, clubId);
    },
  );
};
