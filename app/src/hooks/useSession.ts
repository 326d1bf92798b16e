import {
  oneSession,
  sessionsOfMonth,
  upcomingSessions,
} from '@/stores/sessions';

import { useRemote } from './useRemote';

/** One session, shown at once from any list that has it while its own answer loads. */
export function useSession(id: string) {
  const own = useRemote(oneSession, id);
  const upcoming = upcomingSessions.useSnapshot().data ?? [];
  const listed = [upcoming, ...sessionsOfMonth.peekAll()]
    .flat()
    .find(session => session.id === id);
  return { ...own, data: own.data ?? listed };
}
