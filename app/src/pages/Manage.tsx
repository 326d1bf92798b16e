import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MegaphoneIcon, PlusIcon, UsersIcon } from '@/assets/icons';
import { Button } from '@/components/Button';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { FirstSteps } from '@/components/FirstSteps';
import { Page, TabHeader } from '@/components/Page';
import { DayList } from '@/components/sessions/DayList';
import { SessionSummary } from '@/components/sessions/SessionSummary';
import { Card, Row } from '@/components/Stack';
import { Empty, LoadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useManagedSites } from '@/hooks/useManagedSites';
import { useClubTime } from '@/hooks/useNow';
import { useRemote } from '@/hooks/useRemote';
import { canManage, isAdmin, useMember } from '@/stores/account';
import { useOnline } from '@/stores/connection';
import { sessionsOfMonth, upcomingSessions } from '@/stores/sessions';
import { space } from '@/style/shape';
import { monthName, monthOf, weekdayAndDay } from '@/utils/dates';
import { fillLine, marksOfDay } from '@/utils/sessionWords';

/** A month's sessions. Until they load, the cached 14 days stand in. */
function useMonth(month: string) {
  const loaded = useRemote(sessionsOfMonth, month);
  const cached = upcomingSessions
    .useSnapshot()
    .data?.filter(({ date }) => monthOf(date) === month);
  return {
    ...loaded,
    data: loaded.data ?? (cached?.length ? cached : undefined),
  };
}

export function Manage() {
  const { navigate } = useNavigation();
  const member = useMember();
  const online = useOnline();
  const hasSite = useManagedSites().length > 0;
  const { today, zoneNote } = useClubTime();
  const [month, setMonth] = useState(monthOf(today));
  const [day, setDay] = useState<string>();
  const loaded = useMonth(month);

  const sessions = (loaded.data ?? []).filter(({ siteId }) =>
    canManage(member, siteId),
  );
  // In the current month, earlier days are a tap away on the calendar.
  const listed = sessions.filter(({ date }) =>
    day ? date === day : month !== monthOf(today) || date >= today,
  );

  return (
    <Page offlineNote="Managing needs a connection.">
      <TabHeader title="Manage">
        <Button
          icon={PlusIcon}
          label="New session"
          disabled={!online || !hasSite}
          onPress={() =>
            navigate('SessionForm', { date: day && day > today ? day : today })
          }
        />
      </TabHeader>
      <DayList
        sessions={listed}
        today={today}
        renderSession={session => (
          <SessionSummary
            session={session}
            status={fillLine(session)}
            onPress={() => navigate('Registrations', { sessionId: session.id })}
          />
        )}
        onRefresh={loaded.refresh}
        header={
          <>
            <FirstSteps />
            <Row wrap>
              <Button
                grow
                icon={MegaphoneIcon}
                label="Send an update"
                onPress={() => navigate('UpdateForm')}
              />
              {isAdmin(member) && (
                <Button
                  grow
                  icon={UsersIcon}
                  label="Club settings"
                  onPress={() => navigate('ClubAdmin')}
                />
              )}
            </Row>
            <Card style={styles.calendar}>
              <MonthCalendar
                month={month}
                onMonthChange={next => {
                  setMonth(next);
                  setDay(undefined);
                }}
                marksOf={cell => marksOfDay(cell, sessions, day ?? today)}
                onPick={picked => setDay(picked === day ? undefined : picked)}
              />
            </Card>
            {zoneNote && <Text variant="small">{zoneNote}</Text>}
            <LoadState of={loaded} />
          </>
        }
        footer={
          <>
            {loaded.data && listed.length === 0 && (
              <Empty
                title={
                  day
                    ? `Nothing on ${weekdayAndDay(day)}`
                    : `Nothing planned in ${monthName(month)}`
                }
                hint={'"New session" adds one, or a whole weekly series.'}
              />
            )}
            {day && (
              <Button
                label="Show the whole month"
                onPress={() => setDay(undefined)}
              />
            )}
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: space.tight },
});
