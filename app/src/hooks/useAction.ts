import { useEffect, useRef, useState } from 'react';

import { tellFailure } from '@/utils/toast';

const DOUBLE_TAP_MS = 500;

/** Runs a change once at a time, with a busy flag, and a retry toast if it fails. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const withdrawRetry = useRef<() => void>(undefined);
  // A retry that outlived its form would save what was just discarded.
  useEffect(() => () => withdrawRetry.current?.(), []);

  async function run(...args: Args) {
    if (running.current) {
      return;
    }
    running.current = true;
    withdrawRetry.current?.();
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      withdrawRetry.current = tellFailure(error, () => run(...args));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}

/**
 * For a button that turns into its opposite, as Sign up does into Cancel. It
 * stays busy past a double tap, whose second half would undo the first.
 */
export function useFlippingAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  return useAction((...args: Args) =>
    Promise.all([
      action(...args),
      new Promise<void>(resolve => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]),
  );
}
