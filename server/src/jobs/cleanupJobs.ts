import { DAY_MS } from '@running-club/core';

import { eraseAccount } from '../auth/deletion';
import type { Job } from './job';

const NOTICE_LIFE_MS = 180 * DAY_MS;

export const eraseDeletedAccounts: Job = async db => {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .execute();
  return users.map(
    ({ id }) =>
      work =>
        eraseAccount(work, id),
  );
};

export const pruneExpiredRows: Job = async () => [
  ({ db, now }) =>
    db.deleteFrom('signIns').where('expiresAt', '<=', now).execute(),
  ({ db, now }) =>
    db
      .deleteFrom('notices')
      .where('createdAt', '<=', now - NOTICE_LIFE_MS)
      .execute(),
];
