import { closedReason, type Session } from '@running-club/core';

import { Button } from '@/components/Button';
import { ClippedNote, StickyNote } from '@/components/Notes';
import { SubPage } from '@/components/Page';
import { SeatBar } from '@/components/sessions/SeatBar';
import { SessionFacts } from '@/components/sessions/SessionFacts';
import { Card } from '@/components/Stack';
import { LoadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useSeat } from '@/hooks/useSeat';
import { useSession } from '@/hooks/useSession';
import { canManage, useMember } from '@/stores/account';
import { upcomingSessions } from '@/stores/sessions';
import type { PageProps } from '@/type/routes';
import { overlapsOf, seatLine } from '@/utils/sessionWords';

function MySeat({ session }: { session: Session }) {
  const now = useNow();
  const { seatButton, lineButton } = useSeat(session, now);
  const open = !closedReason(session, now);
  const upcoming = upcomingSessions.useSnapshot().data ?? [];
  return (
    <>
      <Card>
        <Text aria-live="polite" variant="label">
          {seatLine(session, now)}
        </Text>
        <SeatBar session={session} />
        {open && (
          <>
            <Text variant="small" tone="soft">
              {session.seatsTaken} of {session.capacity} seats taken
            </Text>
            <Button block {...seatButton} />
          </>
        )}
        {lineButton && (
          <>
            <Button block {...lineButton} />
            <Text variant="small" tone="soft">
              Until 2 hours before the start, a freed seat goes to the first in
              line. After that it's open to anyone, and we tell those waiting.
            </Text>
          </>
        )}
      </Card>
      {open &&
        overlapsOf(session, upcoming).map(other => (
          <StickyNote key={other.id} tilt={-1}>
            <Text>
              This overlaps {other.title} at {other.startTime}, where you have a
              seat.
            </Text>
          </StickyNote>
        ))}
    </>
  );
}

export function SessionDetail({
  route,
  navigation,
}: PageProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const member = useMember();
  const loaded = useSession(sessionId);
  const session = loaded.data;

  return (
    <SubPage
      title="Session"
      offlineNote="Sign-up needs a connection."
      onRefresh={loaded.refresh}>
      <LoadState of={loaded} />
      {session && (
        <>
          <Card>
            <SessionFacts session={session} />
          </Card>
          {!!session.notes && (
            <ClippedNote>
              <Text selectable>{session.notes}</Text>
            </ClippedNote>
          )}
          <MySeat session={session} />
          {canManage(member, session.siteId) && (
            <Button
              block
              label="Manage this session"
              onPress={() =>
                navigation.navigate('Registrations', { sessionId })
              }
            />
          )}
        </>
      )}
    </SubPage>
  );
}
