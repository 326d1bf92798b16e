import {
  countOf,
  STANDARD_DISTANCES,
  type GroupRace,
  type GroupResult,
  type GroupResultsQuery,
} from '@running-club/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { ListRow } from '@/components/ListRow';
import { BackHeader, Page, SubPage } from '@/components/Page';
import { CardList } from '@/components/PageList';
import { TimeAndPace } from '@/components/races/TimeAndPace';
import { SearchBox } from '@/components/SearchBox';
import { Column, Fill, Row } from '@/components/Stack';
import { Empty, LoadState } from '@/components/States';
import { Heading, Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsCramped';
import { useRemote } from '@/hooks/useRemote';
import { useMember } from '@/stores/account';
import { groupRaces, groupResults } from '@/stores/races';
import type { PageProps } from '@/type/routes';
import { fullDay } from '@/utils/dates';
import { matching } from '@/utils/search';

const BY_RACE = 'By race';

const NO_TIMES = (
  <Empty
    title="No public times yet"
    hint="Races show here when someone in your group makes them public."
  />
);

interface ResultProps {
  result: GroupResult;
  own: boolean;
  /** False where the list's heading names the race already. */
  namesRace: boolean;
}

function ResultRow({ result, own, namesRace }: ResultProps) {
  const joiner = useIsNarrow() ? '\n' : ' · ';
  return (
    <Row>
      <Text variant="label" centered style={styles.rank}>
        {result.rank}
      </Text>
      <Fill>
        <ListRow
          title={own ? `${result.displayName} (you)` : result.displayName}
          detail={
            namesRace ? result.name + joiner + fullDay(result.date) : undefined
          }
          figure={<TimeAndPace of={result} />}
        />
      </Fill>
    </Row>
  );
}

function Ranking({
  query,
  chips,
}: {
  query: GroupResultsQuery;
  chips: ReactNode;
}) {
  const { id } = useMember();
  const results = useRemote(groupResults, query);
  return (
    <CardList
      items={results.data ?? []}
      keyOf={(_, index) => String(index)}
      renderItem={result => (
        <ResultRow
          result={result}
          own={result.userId === id}
          namesRace={!query.name}
        />
      )}
      isHighlighted={result => result.userId === id}
      onRefresh={results.refresh}
      header={
        <>
          {chips}
          {query.date && (
            <Column gap={2}>
              <Heading>{query.name}</Heading>
              <Text>
                {fullDay(query.date)} · {query.distance}
              </Text>
            </Column>
          )}
          <LoadState of={results} />
        </>
      }
      footer={results.data?.length === 0 && NO_TIMES}
    />
  );
}

function RacePicker(props: {
  chips: ReactNode;
  onPick(race: GroupRace): void;
}) {
  const races = useRemote(groupRaces);
  const [search, setSearch] = useState('');
  const found = races.data && matching(races.data, search, race => race.name);
  return (
    <CardList
      items={found ?? []}
      keyOf={race => `${race.date} ${race.distanceLabel} ${race.name}`}
      renderItem={race => (
        <ListRow
          title={race.name}
          detail={`${fullDay(race.date)} · ${race.distanceLabel} · ${countOf(race.runners, 'runner')}`}
          onPress={() => props.onPick(race)}
        />
      )}
      header={
        <>
          {props.chips}
          <SearchBox
            label="Search by race name"
            value={search}
            onChange={setSearch}
          />
          <LoadState of={races} />
        </>
      }
      footer={
        found?.length === 0 &&
        (search ? (
          <Empty title="No race matches" hint="Try part of its name." />
        ) : (
          NO_TIMES
        ))
      }
    />
  );
}

function Comparison() {
  // Null while a race is being picked.
  const [query, setQuery] = useState<GroupResultsQuery | null>({
    distance: '5K',
  });
  const labels = new Set([
    BY_RACE,
    ...STANDARD_DISTANCES.map(({ label }) => label),
    ...(useRemote(groupRaces).data ?? []).map(race => race.distanceLabel),
  ]);
  const chosen = query && !query.name ? query.distance : BY_RACE;
  const chips = (
    <Chips
      scrolls
      label="Compare by"
      options={[...labels].map(label => ({ label, value: label }))}
      isChosen={label => label === chosen}
      onPick={label => setQuery(label === BY_RACE ? null : { distance: label })}
    />
  );
  return query ? (
    <Ranking query={query} chips={chips} />
  ) : (
    <RacePicker
      chips={chips}
      onPick={({ name, date, distanceLabel }) =>
        setQuery({ name, date, distance: distanceLabel })
      }
    />
  );
}

export function GroupResults({ navigation }: PageProps<'GroupResults'>) {
  const { groupId } = useMember();
  return groupId ? (
    <Page>
      <BackHeader title="Group results" />
      <Comparison key={groupId} />
    </Page>
  ) : (
    <SubPage title="Group results">
      <Empty
        title="Join a group to compare"
        hint="You'll see the times that its runners make public.">
        <Button
          look="primary"
          label="Choose a group"
          onPress={() => navigation.navigate('ProfileForm')}
        />
      </Empty>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 28 },
});
