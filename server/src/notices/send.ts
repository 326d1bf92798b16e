import type { NoticeKind } from '@running-club/core';
import { randomUUID } from 'node:crypto';

import { insertMany } from '../db/batches';
import type { Work } from '../db/transact';

export interface Message {
  kind: NoticeKind;
  title: string;
  body: string;
  sessionId?: string;
  /** The id to show it under on a device, when that is not the notice's own. */
  notificationId?: string;
}

/** Every other kind concerns the runner's own seat or account, and always notifies. */
const PREFERENCE_FOR: Partial<
  Record<NoticeKind, 'wantsReminders' | 'wantsUpdates'>
> = {
  reminder: 'wantsReminders',
  update: 'wantsUpdates',
};

/** Stored in the transaction of the change that it tells of. */
export async function sendNotices(
  { db, now, announce }: Work,
  userIds: string[],
  message: Message,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const preference = PREFERENCE_FOR[message.kind];
  const users = await db
    .selectFrom('users')
    .select(['id', 'wantsReminders', 'wantsUpdates'])
    .where('id', 'in', userIds)
    .execute();
  const notices = users.map(user => {
    const id = randomUUID();
    const silenced = preference && !user[preference];
    const notificationId = silenced ? null : (message.notificationId ?? id);
    return { ...message, id, userId: user.id, notificationId, createdAt: now };
  });
  await insertMany(db, 'notices', notices);
  users.forEach(user => announce('notices', user.id));
}
