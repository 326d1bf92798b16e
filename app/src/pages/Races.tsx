import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PlusIcon } from '@/assets/icons';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { FirstSteps } from '@/components/FirstSteps';
import { Page, TabHeader } from '@/components/Page';
import { PageList } from '@/components/PageList';
import { BestNotes } from '@/components/races/BestNotes';
import { RaceRow } from '@/components/races/RaceRow';
import { SearchBox } from '@/components/SearchBox';
import { Column } from '@/components/Stack';
import { Empty, LoadState } from '@/components/States';
import { Heading } from '@/components/Text';
import { useWhileInView } from '@/hooks/useWhileInView';
import { useOnline } from '@/stores/connection';
import { syncRaces, useRaceLog, useRaceSync } from '@/stores/races';
import { space } from '@/style/shape';
import {
  inDistanceOrder,
  searchRaces,
  withYearHeadings,
} from '@/utils/raceList';

const ALL = 'All';
/** A log that fits on the screen needs no search. */
const SEARCHABLE_FROM = 5;

function syncInView() {
  void syncRaces();
}

export function Races() {
  const { navigate } = useNavigation();
  const { races, bests, heardFromServer } = useRaceLog(log => log);
  const error = useRaceSync(state => state.error);
  const online = useOnline();
  const [search, setSearch] = useState('');
  const [pickedDistance, pickDistance] = useState(ALL);
  useWhileInView(syncInView);

  const bestRaces = useMemo(() => inDistanceOrder(bests), [bests]);
  const distance = bests.has(pickedDistance) ? pickedDistance : ALL;
  const items = useMemo(
    () =>
      withYearHeadings(
        searchRaces(races, search).filter(
          race => distance === ALL || race.distanceLabel === distance,
        ),
      ),
    [races, search, distance],
  );
  const open = useCallback(
    (raceId: string) => navigate('RaceDetail', { raceId }),
    [navigate],
  );

  // An empty phone can't tell "no races" from "not fetched yet".
  const known = races.length > 0 || heardFromServer || !online;
  const searchable =
    races.length >= SEARCHABLE_FROM || !!search || distance !== ALL;
  const addButton = (
    <Button
      look="primary"
      icon={PlusIcon}
      label="Add race"
      onPress={() => navigate('RaceForm')}
    />
  );

  return (
    <Page ground="white" offlineNote="Races are kept here and sent later.">
      <TabHeader title="Races">
        <Button
          label="Group"
          aria-label="Group results"
          onPress={() => navigate('GroupResults')}
        />
        {(races.length > 0 || !known) && addButton}
      </TabHeader>
      <PageList
        items={items}
        keyOf={item => (typeof item === 'string' ? item : item.id)}
        renderItem={item =>
          typeof item === 'string' ? (
            <Heading style={styles.year}>{item}</Heading>
          ) : (
            <RaceRow
              race={item}
              isPr={bests.get(item.distanceLabel) === item}
              onOpen={open}
            />
          )
        }
        onRefresh={syncRaces}
        header={
          <>
            <FirstSteps />
            <LoadState
              of={{
                data: known ? races : undefined,
                error,
                refresh: syncRaces,
              }}
            />
            {races.length > 0 && <BestNotes bests={bestRaces} onOpen={open} />}
            {searchable && (
              <Column>
                <SearchBox
                  label="Search by name or bib"
                  value={search}
                  onChange={setSearch}
                />
                <Chips
                  scrolls
                  label="Distance"
                  options={[
                    ALL,
                    ...bestRaces.map(race => race.distanceLabel),
                  ].map(label => ({ label, value: label }))}
                  isChosen={label => label === distance}
                  onPick={pickDistance}
                />
              </Column>
            )}
          </>
        }
        footer={
          races.length === 0 ? (
            known && (
              <Empty
                title="No races yet"
                hint="Pin your first bib here, and your PRs will follow.">
                {addButton}
                <Button
                  look="link"
                  label="Import from a file"
                  onPress={() => navigate('RaceFiles')}
                />
              </Empty>
            )
          ) : (
            <>
              {items.length === 0 && (
                <Empty
                  title="No race matches"
                  hint="Try another name, bib or distance."
                />
              )}
              <Button
                look="link"
                label="Import and export"
                onPress={() => navigate('RaceFiles')}
              />
            </>
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  year: { paddingTop: space.gap, paddingBottom: 2 },
});
