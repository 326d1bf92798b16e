import type { Session } from '@running-club/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/style/shape';
import { dayHeading } from '@/utils/dates';

import { CardSlice, PageList } from '../PageList';
import { Heading } from '../Text';

interface Props {
  /** Earliest first. */
  sessions: Session[];
  today: string;
  renderSession(session: Session): ReactNode;
  header: ReactNode;
  footer: ReactNode;
  onRefresh(): Promise<unknown>;
}

/** Sessions as one white card per day. */
export function DayList({ sessions, today, renderSession, ...list }: Props) {
  return (
    <PageList
      {...list}
      items={sessions}
      keyOf={session => session.id}
      renderItem={(session, index) => {
        const first = sessions[index - 1]?.date !== session.date;
        const last = sessions[index + 1]?.date !== session.date;
        return (
          <View style={last && styles.day}>
            {first && (
              <Heading style={styles.heading}>
                {dayHeading(session.date, today)}
              </Heading>
            )}
            <CardSlice first={first} last={last}>
              {renderSession(session)}
            </CardSlice>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: space.tight },
  heading: { paddingVertical: space.tight },
});
