import { TurboModuleRegistry } from 'react-native';

type Firebase = typeof import('@react-native-firebase/crashlytics');

/** Null in a build without Firebase's files, where the import would throw. */
function loadFirebase(): Firebase | null {
  return TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
    ? require('@react-native-firebase/crashlytics')
    : null;
}

/**
 * Keeps an error's class and call frames. Its message goes, as it can quote
 * a name, an e-mail address or a server's reply.
 */
function anonymize(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(`${error.name}: ${error.message}`, '')
    .split('\n')
    .filter(line => /^\s+at .*(:\d+:\d+|native)\)?$/.test(line));
  const anonymous = new Error(error.name);
  anonymous.stack = [error.name, ...frames].join('\n');
  return anonymous;
}

export function reportCrash(error: unknown): void {
  if (__DEV__) {
    console.error(error);
    return;
  }
  const firebase = loadFirebase();
  firebase?.recordError(firebase.getCrashlytics(), anonymize(error));
}

export function startCrashReports(): void {
  const firebase = __DEV__ ? null : loadFirebase();
  if (!firebase) {
    return;
  }
  // This installs Firebase's handler of uncaught errors; ours goes in front.
  firebase.getCrashlytics();
  const recordUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    recordUncaught(anonymize(error), isFatal),
  );
}
