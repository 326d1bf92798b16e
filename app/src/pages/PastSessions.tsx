import { countOf, type Session } from '@running-club/core';

import { ListRow } from '@/components/ListRow';
import { BackHeader, Page } from '@/components/Page';
import { CardList } from '@/components/PageList';
import { Empty, LoadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useRemote } from '@/hooks/useRemote';
import { pastSessions } from '@/stores/sessions';
import type { PageProps } from '@/type/routes';
import { fullDay } from '@/utils/dates';
import { STATUS_WORDS } from '@/utils/sessionWords';

const attended = ({ status, myStatus }: Session) =>
  status !== 'cancelled' && (myStatus === 'present' || myStatus === 'walk_in');

function outcomeOf({ status, myStatus }: Session): string {
  if (status === 'cancelled') {
    return 'Called off';
  }
  return myStatus && myStatus !== 'waiting' ? STATUS_WORDS[myStatus] : '';
}

export function PastSessions({ navigation }: PageProps<'PastSessions'>) {
  const past = useRemote(pastSessions);
  const sessions = past.data ?? [];

  return (
    <Page>
      <BackHeader title="My past sessions" />
      <CardList
        items={sessions}
        keyOf={session => session.id}
        renderItem={session => (
          <ListRow
            title={session.title}
            detail={`${fullDay(session.date)} · ${session.siteName}`}
            onPress={() =>
              navigation.navigate('SessionDetail', { sessionId: session.id })
            }
            figure={
              <Text
                variant="action"
                tone={attended(session) ? 'green' : 'soft'}>
                {outcomeOf(session)}
              </Text>
            }
          />
        )}
        onRefresh={past.refresh}
        header={
          <>
            {sessions.length > 0 && (
              <Text>
                You came to {sessions.filter(attended).length} of your last{' '}
                {countOf(sessions.length, 'session')}.
              </Text>
            )}
            <LoadState of={past} />
          </>
        }
        footer={
          past.data?.length === 0 && (
            <Empty
              title="No past sessions yet"
              hint="Take a seat at one, and it shows here afterwards."
            />
          )
        }
      />
    </Page>
  );
}
