import { useRef, useState } from 'react';

import { tellFailure } from '@/utils/toast';

/** Runs a change once at a time, with a busy flag, and a retry toast if it fails. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      tellFailure(error, () => run(...args));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
