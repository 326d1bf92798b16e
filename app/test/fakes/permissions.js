import { lasting } from './lasting';

/** `camera` is 'granted', 'blocked' or 'unavailable'. */
export const permissions = lasting('permissions', () => ({
  camera: 'granted',
}));

export const library = {
  PERMISSIONS: { IOS: { CAMERA: 'camera' }, ANDROID: { CAMERA: 'camera' } },
  check: async name => permissions[name],
  request: async name => permissions[name],
};
