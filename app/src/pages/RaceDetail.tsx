import {
  formatMilePace,
  formatPace,
  recordHistory,
  standingOf,
} from '@running-club/core';
import { StyleSheet } from 'react-native';

import { ShareIcon } from '@/assets/icons';
import { Button } from '@/components/Button';
import { ListRow, RowCard } from '@/components/ListRow';
import { ClippedNote } from '@/components/Notes';
import { SubPage } from '@/components/Page';
import { BibCard } from '@/components/races/BibCard';
import { RaceGone } from '@/components/races/RaceGone';
import { RecordChart } from '@/components/races/RecordChart';
import { Card, Row } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { usePaperWidth } from '@/hooks/usePaperWidth';
import { useMember } from '@/stores/account';
import { confirmLoss } from '@/stores/question';
import { editRaces, raceLog, useRace, useRaceLog } from '@/stores/races';
import { space } from '@/style/shape';
import type { PageProps } from '@/type/routes';
import { standingInWords } from '@/utils/raceWords';

export function RaceDetail({ route, navigation }: PageProps<'RaceDetail'>) {
  const { raceId } = route.params;
  const race = useRace(raceId);
  const log = useRaceLog(state => state.races);
  const { displayName } = useMember();
  const width = usePaperWidth() - space.tight;

  const discardEdit = useAction(raceLog.discardEdit);
  const deleteRace = useAction(async (name: string) => {
    const agreed = await confirmLoss({
      title: `Delete ${name}?`,
      message: 'It goes from your log on every device.',
      action: 'Delete race',
    });
    if (agreed) {
      await editRaces([{ id: raceId, race: null }]);
      navigation.goBack();
    }
  });

  if (!race) {
    return <RaceGone />;
  }
  const history = recordHistory(log, race.distanceLabel);
  const standing = standingOf(race, history);
  const words = standingInWords(race, standing);

  return (
    <SubPage title="Race">
      <BibCard
        race={race}
        runner={displayName}
        isPr={standing.kind === 'record'}
        width={width}
      />
      <Row wrap style={styles.actions}>
        <Button
          icon={ShareIcon}
          label="Share"
          onPress={() => navigation.navigate('ShareCard', { raceId })}
        />
        <Button
          label="Edit"
          onPress={() => navigation.navigate('RaceForm', { raceId })}
        />
        <Button label="Delete" onPress={() => deleteRace.run(race.name)} />
      </Row>
      {race.refusal && (
        <ClippedNote>
          <Text variant="label">The server refused your last change</Text>
          <Text tone="red">{race.refusal}</Text>
          <Text>Edit the race to send it again.</Text>
          <Row>
            <Button
              label="Discard the change"
              onPress={() => discardEdit.run(raceId)}
            />
          </Row>
        </ClippedNote>
      )}
      <Card gap={4}>
        <Heading>{words.title}</Heading>
        <Text variant="caption">{words.caption}</Text>
        {(history.length > 1 || standing.kind !== 'record') && (
          <RecordChart history={history} race={race} />
        )}
        {words.detail && (
          <Text variant="small" tone="soft">
            {words.detail}
          </Text>
        )}
      </Card>
      <RowCard>
        <ListRow
          title="Pace"
          detail={`${formatPace(race)} · ${formatMilePace(race)}`}
        />
        <ListRow title="Distance" detail={`${race.distanceKm} km`} />
        <ListRow title="Bib" detail={race.bib || 'None'} />
        <ListRow
          title={race.isPublic ? 'Public' : 'Private'}
          detail={
            race.isPublic
              ? 'Your group can see this time'
              : 'Only you can see this time'
          }
        />
        {race.unsent && !race.refusal && (
          <ListRow
            title="Not sent yet"
            detail="It's safe on this device, and goes out when it can"
          />
        )}
      </RowCard>
    </SubPage>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginTop: space.tight },
});
