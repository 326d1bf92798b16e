import { lasting } from './lasting';

export const systemSettings = lasting('systemSettings', () => ({
  timesOpened: 0,
}));

/** Stands in for React Native's Linking. */
export const library = {
  default: {
    openSettings: async () => (systemSettings.timesOpened += 1),
    getInitialURL: async () => null,
    addEventListener: () => ({ remove() {} }),
  },
};
