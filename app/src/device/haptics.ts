import { trigger } from 'react-native-haptic-feedback';

import type { BuzzKind } from './types';

const FEEDBACK = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function buzz(kind: BuzzKind): void {
  trigger(FEEDBACK[kind], { enableVibrateFallback: true });
}
