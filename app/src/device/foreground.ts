import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState === 'active';

export function watchForeground(
  listener: (inForeground: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}

export function nextForeground(): Promise<void> {
  return new Promise(resolve => {
    const stop = watchForeground(inForeground => {
      if (inForeground) {
        stop();
        resolve();
      }
    });
  });
}
