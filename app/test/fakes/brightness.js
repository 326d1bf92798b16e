import { lasting } from './lasting';

export const brightness = lasting('brightness', () => ({ level: 0.4 }));

export const library = {
  getBrightnessLevel: async () => brightness.level,
  async setBrightnessLevel(level) {
    brightness.level = level;
  },
};
