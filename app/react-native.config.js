const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/RunningClub/GoogleService-Info.plist',
};

// Firebase stops the build, or the launch, on a platform that lacks its file.
// Null unlinks it there. Any other value would replace the library's own settings.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries(FIREBASE_FILES)
      .filter(([, file]) => !existsSync(path.join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // iOS reads QR codes by itself, and ML Kit breaks its simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
