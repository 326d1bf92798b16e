const { existsSync } = require('node:fs');
const path = require('node:path');

/** `null` unlinks a library from a platform; `{}` keeps its defaults. */
const linkedIfPresent = file =>
  existsSync(path.join(__dirname, file)) ? {} : null;

// Firebase stops the build, or the launch, when its config file is missing.
const firebase = {
  platforms: {
    android: linkedIfPresent('android/app/google-services.json'),
    ios: linkedIfPresent('ios/RunningClub/GoogleService-Info.plist'),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // iOS reads QR codes by itself, and ML Kit breaks its simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
