import { noticeList, noticesApi } from '@/api/notices';

import { createRemote } from './remote';

export const inbox = createRemote({
  load: noticesApi.inbox,
  cache: { name: 'notices', schema: noticeList },
});

export const useUnreadCount = () =>
  inbox.useSnapshot().data?.filter(notice => !notice.read).length ?? 0;

export async function markRead(ids: string[]) {
  await noticesApi.markRead(ids);
  inbox.change(undefined, notices =>
    notices.map(item =>
      ids.includes(item.id) ? { ...item, read: true } : item,
    ),
  );
}

export const { sendUpdate } = noticesApi;
