import type { Registration, RegistrationStatus } from '@running-club/core';
import { StyleSheet } from 'react-native';

import { useFlippingAction } from '@/hooks/useAction';
import { useIsCramped } from '@/hooks/useIsCramped';
import { mark } from '@/stores/attendance';
import { space } from '@/style/shape';
import { STATUS_WORDS } from '@/utils/sessionWords';

import { Button } from '../Button';
import { Column, Row } from '../Stack';
import { Text, type Tone } from '../Text';

type Marks = Record<string, RegistrationStatus>;

/** The buttons that each status offers, and the status each leads to. */
const MARKS: Record<RegistrationStatus, Marks> = {
  registered: { Present: 'present', Absent: 'absent' },
  present: { Undo: 'registered' },
  absent: { Present: 'present', Undo: 'registered' },
  walk_in: { Undo: 'cancelled' },
  cancelled: {},
};

/** A completed session has nobody merely registered. */
const MARKS_AFTERWARDS: Record<RegistrationStatus, Marks> = {
  ...MARKS,
  present: { Absent: 'absent' },
  absent: { Present: 'present' },
};

const TONES: Partial<Record<RegistrationStatus, Tone>> = {
  present: 'green',
  walk_in: 'green',
  absent: 'red',
};

interface Props {
  sessionId: string;
  entry: Registration;
  completed: boolean;
  locked: boolean;
}

export function RegistrationRow({
  sessionId,
  entry,
  completed,
  locked,
}: Props) {
  const { userId, displayName, status } = entry;
  const stacked = useIsCramped();
  const marking = useFlippingAction((next: RegistrationStatus) =>
    mark(sessionId, userId, next),
  );
  const marks = (completed ? MARKS_AFTERWARDS : MARKS)[status];

  return (
    <Column style={[styles.row, !stacked && styles.across]}>
      <Column
        accessible
        aria-label={`${displayName}: ${STATUS_WORDS[status]}`}
        role="group"
        gap={2}
        style={styles.who}>
        <Text variant="strong">{displayName}</Text>
        <Text variant="small" tone={TONES[status] ?? 'soft'}>
          {STATUS_WORDS[status]}
        </Text>
      </Column>
      <Row wrap={stacked} gap={6}>
        {Object.entries(marks).map(([label, next]) => (
          <Button
            key={label}
            label={label}
            aria-label={`${label}: ${displayName}`}
            disabled={locked}
            busy={marking.busy}
            style={styles.button}
            onPress={() => marking.run(next)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.tight },
  across: { flexDirection: 'row', alignItems: 'center' },
  who: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: 10 },
});
