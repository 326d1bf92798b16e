import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { ApiError, messageOf } from '@/api/errors';
import { reportCrash } from '@/device/crashReports';

export interface ToastExtras {
  retry?: () => void;
}

let latest: ToastExtras | undefined;

/** Returns a way to withdraw the toast's offer of a retry, while it still shows. */
function show(type: 'info' | 'error', text1: string, props: ToastExtras = {}) {
  latest = props;
  Toast.show({ type, text1, props, visibilityTime: props.retry ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(text1);
  return () => {
    if (props.retry && latest === props) {
      Toast.hide();
    }
  };
}

export function tell(message: string) {
  show('info', message);
}

/** Offers `retry` unless the server has said no. */
export function tellFailure(error: unknown, retry?: () => void) {
  if (!(error instanceof ApiError)) {
    reportCrash(error);
  }
  const refused = error instanceof ApiError && error.isRefusal;
  return show('error', messageOf(error), {
    retry: refused ? undefined : retry,
  });
}
