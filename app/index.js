import { AppRegistry } from 'react-native';

import { runInBackground } from '@/device/backgroundFetch';
import { startCrashReports } from '@/device/crashReports';
import { listenForNotificationTaps } from '@/device/push';
import { catchUpInBackground } from '@/stores/background';

import App from './App';
import { name } from './app.json';

// Outside React, because the system can start the app with no screen at all.
startCrashReports();
listenForNotificationTaps();
runInBackground(catchUpInBackground);

AppRegistry.registerComponent(name, () => App);
