import { noticeSchema, updateSchema, type NewUpdate } from '@running-club/core';
import { unknown } from 'zod';

import { get, post } from '.';

export const noticeList = noticeSchema.array();

export const noticesApi = {
  inbox: () => get(noticeList, '/me/notices'),
  markRead: (ids: string[]) => post(unknown(), '/me/notices/read', { ids }),
  sendUpdate: (data: NewUpdate) => post(updateSchema, '/updates', data),
};
