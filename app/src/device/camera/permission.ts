import { Linking, Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';

import { reportCrash } from '../crashReports';
import type { CameraAccess, CameraPermission } from './types';

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const ACCESS: Record<PermissionStatus, CameraAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export const cameraPermission: CameraPermission = {
  request: async () => ACCESS[await request(CAMERA)],
  check: async () => ACCESS[await check(CAMERA)],
  openSettings: () => Linking.openSettings().catch(reportCrash),
};
