/* eslint-env jest */

// Only native modules are replaced. Everything in src/device runs as shipped.
const FAKES = {
  '@adrianso/react-native-device-brightness': 'brightness',
  '@notifee/react-native': 'notifications',
  '@react-native-async-storage/async-storage': 'asyncStorage',
  '@react-native-community/netinfo': 'network',
  '@react-native-documents/picker': 'picker',
  'react-native/Libraries/AppState/AppState': 'appState',
  'react-native/Libraries/Linking/Linking': 'systemSettings',
  'react-native-background-fetch': 'backgroundFetch',
  'react-native-encrypted-storage': 'encryptedStorage',
  'react-native-haptic-feedback': 'haptics',
  'react-native-permissions': 'permissions',
  'react-native-share': 'shareSheet',
  'react-native-view-shot': 'viewShot',
  'react-native-vision-camera': 'camera',
  'react-native-vision-camera-barcode-scanner': 'camera',
};

for (const [name, fake] of Object.entries(FAKES)) {
  jest.doMock(name, () => ({
    __esModule: true,
    ...require(`./fakes/${fake}`).library,
  }));
}

jest.doMock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.doMock('react-native-get-random-values', () => ({}));
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

global.WebSocket = require('ws');
