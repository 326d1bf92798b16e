import { formatPace, formatTime } from '@running-club/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CloudUploadIcon, TriangleAlertIcon } from '@/assets/icons';
import { useIsCramped } from '@/hooks/useIsCramped';
import type { LoggedRace } from '@/stores/raceView';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';
import { fullDay, shortDay } from '@/utils/dates';

import { Column, Fill, Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { BibThumb } from './BibThumb';
import { PrStamp } from './PrStamp';

interface Props {
  race: LoggedRace;
  isPr: boolean;
  onOpen(raceId: string): void;
}

function sendStatus({ refusal, unsent }: LoggedRace) {
  return refusal ? `Refused: ${refusal}` : unsent ? 'Not sent yet' : '';
}

export const RaceRow = memo(function RaceRowContent({
  race,
  isPr,
  onOpen,
}: Props) {
  const cramped = useIsCramped();
  const time = formatTime(race.officialTimeSec);
  const pace = formatPace(race);
  const status = sendStatus(race);
  const StatusIcon = race.refusal ? TriangleAlertIcon : CloudUploadIcon;
  const spoken = [
    race.name,
    fullDay(race.date),
    race.bib && `bib ${race.bib}`,
    `${race.distanceLabel} in ${time}`,
    pace,
    isPr && 'PR',
    status,
  ];

  const result = (
    <Row wrap={cramped}>
      {isPr && <PrStamp />}
      <Column gap={0} style={!cramped && styles.figures}>
        <Text variant="heading">{time}</Text>
        <Text variant="tiny" tone="soft">
          {pace}
        </Text>
      </Column>
    </Row>
  );
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() => onOpen(race.id)}>
      <Row gap={10}>
        <BibThumb bib={race.bib} />
        <Fill gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {race.name}
          </Text>
          <Text variant="caption" tone="soft">
            {shortDay(race.date)} · {race.distanceLabel}
          </Text>
          {cramped && result}
        </Fill>
        {!cramped && result}
      </Row>
      {!!status && (
        <Row gap={6} style={styles.status}>
          <StatusIcon size={14} color={palette.secondary} />
          <Fill>
            <Text variant="tiny" tone={race.refusal ? 'red' : 'soft'}>
              {status}
            </Text>
          </Fill>
        </Row>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.faint,
  },
  figures: { alignItems: 'flex-end' },
  status: { marginLeft: 54 + space.tight },
});
