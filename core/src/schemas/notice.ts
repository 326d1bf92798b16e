import * as z from 'zod';

import { id, text } from './fields';

export const MAX_UPDATE_TITLE = 60;
export const MAX_UPDATE_BODY = 200;

export const newUpdateSchema = z.object({
  /** Set by the sender so that a retry sends no second copy. */
  id: id.optional(),
  title: text('a title', { max: MAX_UPDATE_TITLE }),
  body: text('a message', { max: MAX_UPDATE_BODY, multiline: true }),
  siteId: id.nullish(),
});
export type NewUpdate = z.infer<typeof newUpdateSchema>;

export const updateSchema = z.object({
  id: z.string(),
  clubId: z.string(),
  siteId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  sentBy: z.string(),
  sentAt: z.string(),
  recipients: z.number(),
});

export type NoticeKind =
  | 'reminder'
  | 'update'
  | 'cancelled'
  | 'changed'
  | 'promoted'
  | 'seat_open'
  | 'password_reset';

export const noticeSchema = z.object({
  id: z.string(),
  /** A `NoticeKind`; left open so that a newer server can add one. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  sessionId: z.string().optional(),
  createdAt: z.string(),
  read: z.boolean(),
  /** The id to show it under on a device. Null when preferences silence it. */
  notificationId: z.string().nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesReadSchema = z.object({ ids: z.array(id).max(200) });
