import { AppState } from 'react-native';
import { create } from 'zustand';

import { watchConnection } from '@/device/network';

import { me } from './account';
import { myQrCode } from './attendance';
import { club } from './club';
import { useConnection } from './connection';
import { goLive } from './live';
import { inbox } from './notices';
import {
  checkNotificationPermission,
  keepNotificationsUpdated,
} from './notifications';
import { syncRaces, useRaceSync } from './races';
import { restoreSessionFilter } from './sessionFilter';
import { upcomingSessions } from './sessions';
import { restoreSignIn } from './signIn';

const RETRY_SYNC_MS = 15_000;

export const useLifecycle = create<{ inFront: boolean; startError?: unknown }>(
  () => ({ inFront: AppState.currentState !== 'background' }),
);

export function restoreApp() {
  Promise.all([restoreSignIn(), restoreSessionFilter()]).then(
    () => useLifecycle.setState({ startError: undefined }),
    startError => useLifecycle.setState({ startError }),
  );
}

/** Opens what is stored, and follows the connection and the foreground. */
export function startApp() {
  const stopNotifying = keepNotificationsUpdated();
  restoreApp();
  void checkNotificationPermission();
  const stopWatching = watchConnection(online =>
    useConnection.setState({ online }),
  );
  const appState = AppState.addEventListener('change', state => {
    useLifecycle.setState({ inFront: state !== 'background' });
    if (state !== 'active') {
      return;
    }
    void checkNotificationPermission();
    // A launch in the background of a locked phone can't read the tokens.
    if (useLifecycle.getState().startError) {
      restoreApp();
    }
  });
  return () => {
    stopNotifying();
    stopWatching();
    appState.remove();
  };
}

/** Runs while a member has the app in front of them and a connection. */
export function stayInTouch() {
  void syncRaces();
  // Fetched ahead, for a runner who reaches the track with no signal.
  void myQrCode.refresh();
  const retry = setInterval(() => {
    if (useRaceSync.getState().error) {
      void syncRaces();
    }
  }, RETRY_SYNC_MS);
  const stops = [
    ...[me, club, inbox, upcomingSessions].map(remote => remote.watch()),
    goLive(),
  ];
  return () => {
    clearInterval(retry);
    stops.forEach(stop => stop());
  };
}
