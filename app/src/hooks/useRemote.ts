import { useCallback } from 'react';

import type { Remote } from '@/stores/remote';

import { useWhileInView } from './useWhileInView';

/** A remote's answer, kept fresh while the page is in view. Memoise an object `arg`. */
export function useRemote<T, Arg>(
  remote: Remote<T, Arg>,
  ...[given]: Arg extends void ? [] : [Arg]
) {
  const arg = given as Arg;
  useWhileInView(useCallback(() => remote.watch(arg), [remote, arg]));
  return { ...remote.useSnapshot(arg), refresh: () => remote.refresh(arg) };
}
