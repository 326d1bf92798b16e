import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOnline } from '@/stores/connection';
import { useLifecycle } from '@/stores/lifecycle';

/** Runs `effect` while this page is on screen with a connection, and again on each return. */
export function useWhileInView(effect: () => void | (() => void)) {
  const focused = useIsFocused();
  const inFront = useLifecycle(state => state.inFront);
  const active = useOnline() && focused && inFront;
  useEffect(() => (active ? effect() : undefined), [active, effect]);
}
