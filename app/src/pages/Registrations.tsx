import { useNavigation } from '@react-navigation/native';
import {
  closedReason,
  compareText,
  searchKey,
  type Registration,
  type Session,
} from '@running-club/core';
import { useCallback, useMemo, useState } from 'react';

import { ScanLineIcon } from '@/assets/icons';
import { RegistrationRow } from '@/components/attendance/RegistrationRow';
import { Button } from '@/components/Button';
import { BackHeader, Page } from '@/components/Page';
import { CardList } from '@/components/PageList';
import { SearchBox } from '@/components/SearchBox';
import { SeatBar } from '@/components/sessions/SeatBar';
import { Card, Row } from '@/components/Stack';
import { Empty, LoadState } from '@/components/States';
import { Heading, Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useRemote } from '@/hooks/useRemote';
import { useSession } from '@/hooks/useSession';
import { useWhileInView } from '@/hooks/useWhileInView';
import { registrations } from '@/stores/attendance';
import { useOnline } from '@/stores/connection';
import { followRegistrations } from '@/stores/live';
import { cancelSession } from '@/stores/sessions';
import type { PageProps } from '@/type/routes';
import { matching } from '@/utils/search';
import { askScope, confirmCancellation } from '@/utils/sessionQuestions';
import { fillLine, whenOf } from '@/utils/sessionWords';

const SEARCHABLE_FROM = 10;

/** By name, so that a row stays put when marked. Cancelled entries go last. */
function inListOrder(entries: Registration[]) {
  const keyOf = ({ status, displayName, userId }: Registration) =>
    `${Number(status === 'cancelled')} ${searchKey(displayName)} ${userId}`;
  return entries
    .map(entry => ({ entry, key: keyOf(entry) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ entry }) => entry);
}

function SessionControls({ session }: { session: Session }) {
  const { navigate } = useNavigation();
  const disabled = !useOnline();
  const upcoming = !closedReason(session, useNow());
  const params = { sessionId: session.id };
  const cancelling = useAction(async () => {
    const scope = await askScope(session, 'Cancel');
    if (scope && (await confirmCancellation(session, scope))) {
      await cancelSession(session.id, scope);
    }
  });

  return (
    <Card>
      <Heading variant="figure">{session.title}</Heading>
      <Text tone="soft">
        {whenOf(session)} · {session.siteName}
      </Text>
      <SeatBar session={session} />
      <Text variant="small">{fillLine(session)}</Text>
      {session.status === 'scheduled' && (
        <Button
          block
          look="primary"
          icon={ScanLineIcon}
          label="Scan"
          onPress={() => navigate('Scanner', params)}
        />
      )}
      <Row wrap gap={6}>
        {session.status !== 'cancelled' && (
          <Button
            grow
            label="Add walk-in"
            disabled={disabled}
            onPress={() => navigate('AddWalkIn', params)}
          />
        )}
        {upcoming && (
          <Button
            grow
            label="Edit"
            disabled={disabled}
            onPress={() => navigate('SessionForm', { session })}
          />
        )}
        {session.status === 'scheduled' && (
          <Button
            grow
            look="danger"
            label="Cancel session"
            disabled={disabled}
            busy={cancelling.busy}
            onPress={() => cancelling.run()}
          />
        )}
      </Row>
    </Card>
  );
}

export function Registrations({ route }: PageProps<'Registrations'>) {
  const { sessionId } = route.params;
  const session = useSession(sessionId).data;
  const loaded = useRemote(registrations, sessionId);
  const online = useOnline();
  const [search, setSearch] = useState('');
  useWhileInView(
    useCallback(() => followRegistrations(sessionId), [sessionId]),
  );

  const entries = useMemo(() => inListOrder(loaded.data ?? []), [loaded.data]);
  const here = entries.filter(
    ({ status }) => status === 'present' || status === 'walk_in',
  );
  const found = matching(entries, search, entry => entry.displayName);

  return (
    <Page offlineNote="Marking needs a connection.">
      <BackHeader title="Registration list" />
      <CardList
        items={found}
        keyOf={entry => entry.userId}
        renderItem={entry => (
          <RegistrationRow
            sessionId={sessionId}
            entry={entry}
            completed={session?.status === 'completed'}
            locked={!online || session?.status === 'cancelled'}
          />
        )}
        onRefresh={loaded.refresh}
        header={
          <>
            {session && <SessionControls session={session} />}
            {entries.length > 0 && (
              <Heading aria-live="polite">{here.length} checked in</Heading>
            )}
            {entries.length >= SEARCHABLE_FROM && (
              <SearchBox
                label="Find a runner"
                value={search}
                onChange={setSearch}
              />
            )}
            <LoadState of={loaded} />
          </>
        }
        footer={
          loaded.data &&
          found.length === 0 &&
          (search ? (
            <Empty
              title="Nobody by that name"
              hint="You can add them as a walk-in."
            />
          ) : (
            <Empty
              title="Nobody has signed up"
              hint="Runners show here the moment they do."
            />
          ))
        }
      />
    </Page>
  );
}
