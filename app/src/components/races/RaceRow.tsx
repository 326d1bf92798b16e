import { formatPace, formatTime } from '@running-club/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CloudUploadIcon, TriangleAlertIcon } from '@/assets/icons';
import { useIsCramped, useIsNarrow } from '@/hooks/useIsCramped';
import type { LoggedRace } from '@/stores/raceView';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';
import { shortDay } from '@/utils/dates';

import { Column, Fill, Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { BibThumb } from './BibThumb';
import { PrStamp } from './PrStamp';
import { TimeAndPace } from './TimeAndPace';

/** A longer name takes the row's whole width, above the result. */
const LONG_NAME = 32;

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
  const stacked = useIsCramped();
  const resultBelow = useIsNarrow() || race.name.length > LONG_NAME;
  const status = sendStatus(race);
  const StatusIcon = race.refusal ? TriangleAlertIcon : CloudUploadIcon;
  // The printed words in their printed order, so that voice control finds the row.
  const spoken = [
    race.bib && `Bib ${race.bib}`,
    race.name,
    shortDay(race.date),
    race.distanceLabel,
    isPr && 'PR',
    formatTime(race.officialTimeSec),
    formatPace(race),
    status,
  ];

  const result = (
    <Row>
      {isPr && <PrStamp />}
      <TimeAndPace of={race} />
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
          <Text variant="strong">{race.name}</Text>
          <Column gap={0} style={!stacked && styles.across}>
            <Text variant="caption" tone="soft" style={styles.caption}>
              {shortDay(race.date)} · {race.distanceLabel}
            </Text>
            {resultBelow && result}
          </Column>
        </Fill>
        {!resultBelow && result}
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
  across: { flexDirection: 'row', alignItems: 'flex-start' },
  caption: { flexGrow: 1, flexShrink: 1, paddingRight: 4 },
  status: { marginLeft: 54 + space.tight },
});
