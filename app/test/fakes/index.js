/* eslint-env jest */
import { endRun, restoreDefaults } from './lasting';

export { appState } from './appState';
export { asyncStorage } from './asyncStorage';
export { backgroundFetch } from './backgroundFetch';
export { brightness } from './brightness';
export { camera } from './camera';
export { clock } from './clock';
export { encryptedStorage } from './encryptedStorage';
export { haptics } from './haptics';
export { network } from './network';
export { notifications } from './notifications';
export { permissions } from './permissions';
export { picker } from './picker';
export { shareSheet } from './shareSheet';
export { systemSettings } from './systemSettings';
export { viewShot } from './viewShot';

/** Kills the app and keeps the phone. `require` the app again to start it. */
export function restartApp() {
  endRun();
  jest.resetModules();
}

/** A phone out of its box: online, all permitted, nothing stored. */
export function resetPhone() {
  restartApp();
  restoreDefaults();
}
