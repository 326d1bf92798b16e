import { useNavigation } from '@react-navigation/native';
import { addDays, endOf, UPCOMING_DAYS } from '@running-club/core';
import { useState } from 'react';

import { ChevronDownIcon } from '@/assets/icons';
import { Button } from '@/components/Button';
import { Fortnight } from '@/components/calendar/Fortnight';
import { namedOptions } from '@/components/form/ChoiceField';
import { InboxButton } from '@/components/InboxButton';
import { ListRow, RowCard } from '@/components/ListRow';
import { Page, TabHeader } from '@/components/Page';
import { DayList } from '@/components/sessions/DayList';
import { SessionRow } from '@/components/sessions/SessionRow';
import { Empty, LoadState } from '@/components/States';
import { Text } from '@/components/Text';
import { useClubTime } from '@/hooks/useNow';
import { useRemote } from '@/hooks/useRemote';
import { club } from '@/stores/club';
import { ask } from '@/stores/question';
import { setSessionFilter, useSessionFilter } from '@/stores/sessionFilter';
import { upcomingSessions } from '@/stores/sessions';
import { weekdayAndDay } from '@/utils/dates';
import { isMine, marksOfDay } from '@/utils/sessionWords';

const ALL = { label: 'All sites', value: 'all' };
const MINE = { label: 'Mine', value: 'mine' };

function useFilter() {
  const options = [ALL, MINE, ...namedOptions(club.useSnapshot().data?.sites)];
  const stored = useSessionFilter(state => state.filter);
  const chosen = options.find(({ value }) => value === stored) ?? ALL;

  async function choose() {
    const answers = options.map(option => ({
      ...option,
      look: option === chosen ? ('primary' as const) : undefined,
    }));
    setSessionFilter(
      (await ask({ title: 'Show sessions', answers })) ?? stored,
    );
  }

  return { chosen, choose };
}

export function Sessions() {
  const { navigate } = useNavigation();
  const upcoming = useRemote(upcomingSessions);
  const { now, today, zoneNote } = useClubTime();
  const { chosen: filter, choose: chooseFilter } = useFilter();
  const [pickedDay, pickDay] = useState<string>();

  const afterLastDay = addDays(today, UPCOMING_DAYS);
  const fortnight = (upcoming.data ?? [])
    .filter(session => endOf(session) > now && session.date < afterLastDay)
    .filter(session =>
      filter === MINE
        ? isMine(session)
        : filter === ALL || session.siteId === filter.value,
    );
  const day = pickedDay && pickedDay >= today ? pickedDay : undefined;
  const listed = day ? fortnight.filter(({ date }) => date === day) : fortnight;

  return (
    <Page offlineNote="Sign-up needs a connection.">
      <TabHeader title="Sessions">
        <Button
          icon={ChevronDownIcon}
          label={filter.label}
          aria-label={`Filter: ${filter.label}`}
          onPress={chooseFilter}
        />
        <InboxButton />
      </TabHeader>
      <DayList
        sessions={listed}
        today={today}
        renderSession={session => <SessionRow session={session} now={now} />}
        onRefresh={upcoming.refresh}
        header={
          <>
            <Fortnight
              today={today}
              marksOf={cell => marksOfDay(cell, fortnight, day ?? today)}
              onPick={picked => pickDay(picked === day ? undefined : picked)}
            />
            {zoneNote && <Text variant="small">{zoneNote}</Text>}
            <LoadState of={upcoming} />
          </>
        }
        footer={
          <>
            {upcoming.data && listed.length === 0 && (
              <Empty
                title={
                  day
                    ? `Nothing on ${weekdayAndDay(day)}`
                    : 'No sessions in the next 14 days'
                }
                hint={
                  filter === ALL
                    ? 'Sessions show here as soon as a manager adds them.'
                    : 'Choose "All sites" to see the others.'
                }
              />
            )}
            {day && (
              <Button
                label="Show all 14 days"
                onPress={() => pickDay(undefined)}
              />
            )}
            <RowCard>
              <ListRow
                title="My past sessions"
                onPress={() => navigate('PastSessions')}
              />
              <ListRow
                title="My sessions in my calendar"
                onPress={() => navigate('CalendarFeed')}
              />
            </RowCard>
          </>
        }
      />
    </Page>
  );
}
