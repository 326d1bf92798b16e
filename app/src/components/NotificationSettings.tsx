import type { Preferences } from '@running-club/core';

import { useAction } from '@/hooks/useAction';
import { setPreferences, useMember } from '@/stores/account';
import { useOnline } from '@/stores/connection';
import {
  askToNotify,
  openNotificationSettings,
  useNotificationPermission,
} from '@/stores/notifications';

import { SwitchRow } from './form/SwitchField';
import { ListRow, RowCard } from './ListRow';

export function NotificationSettings() {
  const { preferences } = useMember();
  const permission = useNotificationPermission(state => state.permission);
  const saving = useAction((change: Partial<Preferences>) =>
    setPreferences({ ...preferences, ...change }),
  );
  const disabled = !useOnline() || saving.busy;

  return (
    <RowCard>
      {permission === 'denied' && (
        <ListRow
          title="Notifications are blocked"
          detail="Allow them in your settings. Until then, everything still reaches your inbox."
          tone="red"
          onPress={openNotificationSettings}
        />
      )}
      {permission === 'undecided' && (
        <ListRow
          title="Allow notifications"
          detail="So that reminders can reach you"
          onPress={askToNotify}
        />
      )}
      <SwitchRow
        label="Session reminders"
        hint="A day and an hour before"
        value={preferences.reminders}
        disabled={disabled}
        onChange={reminders => saving.run({ reminders })}
      />
      <SwitchRow
        label="Club updates"
        hint="Cancellations always notify"
        value={preferences.updates}
        disabled={disabled}
        onChange={updates => saving.run({ updates })}
      />
    </RowCard>
  );
}
