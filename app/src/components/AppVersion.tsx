import { appVersion } from '@/device/appVersion';

import { Text } from './Text';

export function AppVersion() {
  return (
    <Text variant="tiny" centered>
      Running Club {appVersion()}
    </Text>
  );
}
