import NetInfo from '@react-native-community/netinfo';

// By default netinfo polls a Google address. The app talks only to the club.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls the listener with the current state, then with every change. */
export function watchConnection(
  listener: (online: boolean) => void,
): () => void {
  // An unknown state counts as online, so that requests are at least tried.
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}
