import { useState } from 'react';
import { Linking } from 'react-native';

import { ShareIcon } from '@/assets/icons';
import { Button } from '@/components/Button';
import { SubPage } from '@/components/Page';
import { Card } from '@/components/Stack';
import { LoadState } from '@/components/States';
import { Heading, Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useRemote } from '@/hooks/useRemote';
import { useTextSharing } from '@/hooks/useSharing';
import { useOnline } from '@/stores/connection';
import { confirmLoss } from '@/stores/question';
import { useServer } from '@/stores/server';
import { calendarFeed, setCalendarFeed } from '@/stores/sessions';
import { tell } from '@/utils/toast';

function subscribe(link: string) {
  Linking.openURL(link.replace(/^https?/, 'webcal')).catch(() =>
    tell(
      'No app here takes calendar links. Share the link and add it by its address.',
    ),
  );
}

export function CalendarFeed() {
  const feed = useRemote(calendarFeed);
  const address = useServer(state => state.address);
  const online = useOnline();
  const share = useTextSharing();
  const [link, setLink] = useState<string>();
  const active = feed.data?.active;

  async function change(turnOn: boolean) {
    const agreed =
      !active ||
      (await confirmLoss({
        title: turnOn ? 'Replace your link?' : 'Turn off your link?',
        message: 'Calendars that use the current link stop updating.',
        action: turnOn ? 'Replace' : 'Turn off',
      }));
    if (agreed) {
      const path = await setCalendarFeed(turnOn);
      setLink(path && address + path);
    }
  }
  const making = useAction(() => change(true));
  const revoking = useAction(() => change(false));

  return (
    <SubPage title="My calendar">
      <LoadState of={feed} />
      {link && (
        <Card gap={12}>
          <Heading>Your private link</Heading>
          <Text selectable variant="small">
            {link}
          </Text>
          <Text variant="small" tone="soft">
            It's shown only now. Anyone who has it can see where and when you
            train.
          </Text>
          <Button
            block
            look="primary"
            label="Open in my calendar"
            onPress={() => subscribe(link)}
          />
          <Button
            block
            icon={ShareIcon}
            label="Share the link"
            onPress={() => share(link)}
          />
        </Card>
      )}
      {feed.data && (
        <Card gap={12}>
          <Heading>
            {active ? 'Your link is on' : 'Your sessions, in your calendar'}
          </Heading>
          <Text>
            A calendar that subscribes shows the sessions where you have a seat,
            and follows changes and cancellations each time it refreshes.
          </Text>
          <Button
            block
            look={active ? 'outline' : 'primary'}
            label={active ? 'Replace the link' : 'Make my link'}
            disabled={!online || revoking.busy}
            busy={making.busy}
            onPress={() => making.run()}
          />
          {active && (
            <Button
              block
              look="danger"
              label="Turn off the link"
              disabled={!online || making.busy}
              busy={revoking.busy}
              onPress={() => revoking.run()}
            />
          )}
        </Card>
      )}
    </SubPage>
  );
}
