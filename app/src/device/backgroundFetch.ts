import BackgroundFetch from 'react-native-background-fetch';

import { reportCrash } from './crashReports';

/** The shortest that either system allows. */
const INTERVAL_MINUTES = 15;

/** Has the system run `task` now and then. Call once, as the app starts. */
export function runInBackground(task: () => Promise<void>): void {
  // An app that fails to report the end of a turn is given fewer of them.
  const finish = (taskId: string) => BackgroundFetch.finish(taskId);
  async function run(taskId: string) {
    try {
      await task();
    } catch (error) {
      reportCrash(error);
    }
    finish(taskId);
  }

  // Android runs this one once the app has been closed.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );

  BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    run,
    finish,
    // Rejects when the runner has turned background refresh off.
  ).catch(() => {});
}
