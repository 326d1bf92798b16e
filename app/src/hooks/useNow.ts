import { useEffect, useReducer } from 'react';

import { serverClock } from '@/api/serverClock';
import { useMember } from '@/stores/account';
import { phoneClock, wallClock } from '@/utils/dates';

const TICK_MS = 15_000;

/** The server's time. The component renders again as it passes. */
export function useNow(tickMs = TICK_MS): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return serverClock.now();
}

/** Now, the club's today, and a note naming its zone when the phone's clock differs. */
export function useClubTime() {
  const now = useNow();
  const { timeZone } = useMember().club;
  const { day, time } = wallClock(now, timeZone);
  const differs = `${day} ${time}` !== phoneClock(now);
  const zoneNote = differs
    ? `Times are in ${timeZone.replace(/_/g, ' ')} time.`
    : undefined;
  return { now, today: day, zoneNote };
}
