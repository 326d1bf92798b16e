import {
  passwordChangeSchema,
  passwordResetSchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
  tokensSchema,
} from '@running-club/core';
import { randomUUID } from 'node:crypto';

import type { Work } from '../db/transact';
import { againstRule, Refusal, unauthorized } from '../http/refusal';
import { noContent, PUBLIC, type Routes } from '../http/routes';
import { sendNotices } from '../notices/send';
import { hashPassword, isPassword } from './passwords';
import { findByResetCode, NO_RESET_CODE } from './resetCodes';
import { endSignIn, endSignInsOf } from './tokens';

const wrongResetCode = () =>
  againstRule(
    'wrong_code',
    'That reset code is wrong or has expired. Ask an admin for a new one.',
    'code',
  );

async function replacePassword(
  work: Work,
  userId: string,
  passwordHash: string,
  keptSignInId?: string,
) {
  await work.db
    .updateTable('users')
    .set({ passwordHash, ...NO_RESET_CODE })
    .where('id', '=', userId)
    .execute();
  await endSignInsOf(work, userId, keptSignInId);
}

export const authRoutes: Routes = async (
  app,
  { db, transact, clock, tokens, limits },
) => {
  const findByPassword = (email: string, password: string, address: string) =>
    limits.guess({ secret: 'password', account: email, address }, async () => {
      const user = await db
        .selectFrom('users')
        .select(['id', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
      return (await isPassword(password, user?.passwordHash))
        ? user
        : undefined;
    });

  app.post(
    '/auth/signup',
    {
      config: PUBLIC,
      schema: { body: signUpSchema, response: { 201: tokensSchema } },
    },
    async ({ body, ip }, reply) => {
      limits.countSignUp(ip);
      const passwordHash = await hashPassword(body.password);
      reply.code(201);
      return transact(async work => {
        const user = await work.db
          .insertInto('users')
          .values({
            id: randomUUID(),
            email: body.email,
            passwordHash,
            createdAt: work.now,
          })
          .onConflict(conflict => conflict.column('email').doNothing())
          .returning('id')
          .executeTakeFirst();
        if (!user) {
          throw againstRule(
            'email_taken',
            'That e-mail address already has an account. Sign in instead.',
            'email',
          );
        }
        return tokens.startSignIn(work.db, user.id);
      });
    },
  );

  app.post(
    '/auth/login',
    {
      config: PUBLIC,
      schema: { body: signInSchema, response: { 200: tokensSchema } },
    },
    async ({ body, ip }) => {
      const user = await findByPassword(body.email, body.password, ip);
      // A password that was replaced while it was being checked must not sign in.
      const pair =
        user &&
        (await transact(async work => {
          const unchanged = await work.db
            .selectFrom('users')
            .select('id')
            .where(eb => eb.and(user))
            .forShare()
            .executeTakeFirst();
          return unchanged && tokens.startSignIn(work.db, user.id);
        }));
      if (!pair) {
        throw new Refusal(
          401,
          'wrong_credentials',
          'The e-mail address or password is wrong.',
        );
      }
      return pair;
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: PUBLIC,
      schema: { body: refreshSchema, response: { 200: tokensSchema } },
    },
    async ({ body }) => {
      const pair = await tokens.refresh(db, body.refreshToken);
      if (!pair) {
        throw unauthorized('Your sign-in has ended. Sign in again.');
      }
      return pair;
    },
  );

  app.post(
    '/auth/logout',
    { config: PUBLIC, schema: { body: refreshSchema, response: noContent } },
    async ({ body }, reply) => {
      await transact(work => endSignIn(work, body.refreshToken));
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/reset',
    {
      config: PUBLIC,
      schema: { body: passwordResetSchema, response: { 200: tokensSchema } },
    },
    async ({ body, ip }) => {
      const user = await limits.guess(
        { secret: 'resetCode', account: body.email, address: ip },
        () => findByResetCode(db, body, clock.now()),
      );
      if (!user) {
        throw wrongResetCode();
      }
      const passwordHash = await hashPassword(body.password);
      return transact(async work => {
        // Again under a lock, so that the code works once.
        if (!(await findByResetCode(work.db, body, work.now))) {
          throw wrongResetCode();
        }
        await replacePassword(work, user.id, passwordHash);
        await sendNotices(work, [user.id], {
          kind: 'password_reset',
          title: 'Your password was reset',
          body: "A reset code was used, and your other devices were signed out. If that wasn't you, tell your club's admin.",
        });
        return tokens.startSignIn(work.db, user.id);
      });
    },
  );

  app.post(
    '/me/password',
    { schema: { body: passwordChangeSchema, response: noContent } },
    async ({ caller, body, ip }, reply) => {
      if (!(await findByPassword(caller.email, body.currentPassword, ip))) {
        throw againstRule(
          'wrong_password',
          "That isn't your current password.",
          'currentPassword',
        );
      }
      const passwordHash = await hashPassword(body.newPassword);
      await transact(work =>
        replacePassword(work, caller.id, passwordHash, caller.signInId),
      );
      return reply.code(204).send(null);
    },
  );
};
