import type { Preferences } from '@running-club/core';
import { useState } from 'react';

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
  const [asked, setAsked] = useState<Partial<Preferences>>({});
  const saving = useAction((change: Partial<Preferences>) => {
    setAsked(change);
    return setPreferences({ ...preferences, ...change });
  });
  const disabled = !useOnline() || saving.busy;

  /** A switch moves at once, and moves back if the save fails. */
  function switchFor(name: keyof Preferences) {
    const pending = saving.busy ? asked[name] : undefined;
    return {
      value: pending ?? preferences[name],
      busy: pending !== undefined,
      disabled,
      onChange: (value: boolean) => saving.run({ [name]: value }),
    };
  }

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
        {...switchFor('reminders')}
      />
      <SwitchRow
        label="Club updates"
        hint="Cancellations always notify"
        {...switchFor('updates')}
      />
    </RowCard>
  );
}
