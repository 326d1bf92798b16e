import type { Session } from '@running-club/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCramped, useIsNarrow } from '@/hooks/useIsCramped';
import { space } from '@/style/shape';

import { Column, Fill } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { SeatBar } from './SeatBar';

interface Props {
  session: Session;
  /** Under the seat bar. */
  status: string;
  onPress(): void;
  /** Beside the summary, or under it where there is no room. */
  children?: ReactNode;
}

export function SessionSummary({ session, status, onPress, children }: Props) {
  const narrow = useIsNarrow();
  const stacked = useIsCramped();
  const { startTime, durationMin, siteName } = session;
  return (
    <Column style={[styles.row, !stacked && styles.across]}>
      <Tappable style={[styles.across, styles.summary]} onPress={onPress}>
        {!narrow && (
          <Column gap={0}>
            <Text variant="label">{startTime}</Text>
            <Text variant="tiny" tone="soft">
              {durationMin} min
            </Text>
          </Column>
        )}
        <Fill gap={1}>
          <Text
            variant="strong"
            style={session.status === 'cancelled' && styles.struck}>
            {session.title}
          </Text>
          <Text variant="small" tone="soft">
            {narrow ? `${startTime} · ${siteName}` : siteName}
          </Text>
          <SeatBar session={session} />
          <Text aria-live="polite" variant="small" tone="soft">
            {status}
          </Text>
        </Fill>
      </Tappable>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  across: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexGrow: 1, flexShrink: 1, gap: space.tight + 4 },
  struck: { textDecorationLine: 'line-through' },
});
