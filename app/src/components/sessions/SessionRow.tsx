import { useNavigation } from '@react-navigation/native';
import type { Session } from '@running-club/core';
import { StyleSheet } from 'react-native';

import { useSeat } from '@/hooks/useSeat';
import { seatLine } from '@/utils/sessionWords';

import { Button } from '../Button';
import { SessionSummary } from './SessionSummary';

export function SessionRow({
  session,
  now,
}: {
  session: Session;
  now: number;
}) {
  const { navigate } = useNavigation();
  const { seatButton, lineButton } = useSeat(session, now);
  return (
    <>
      <SessionSummary
        session={session}
        status={seatLine(session, now)}
        onPress={() => navigate('SessionDetail', { sessionId: session.id })}>
        <Button {...seatButton} style={styles.seat} />
      </SessionSummary>
      {lineButton && <Button {...lineButton} look="link" style={styles.line} />}
    </>
  );
}

const styles = StyleSheet.create({
  seat: { minWidth: 84, paddingHorizontal: 12 },
  line: { alignSelf: 'flex-end', marginTop: -16 },
});
