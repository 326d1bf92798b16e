import { distanceLabel, formatTime } from '@running-club/core';
import { StyleSheet, View } from 'react-native';

import { CheckIcon } from '@/assets/icons';
import { useIsCramped } from '@/hooks/useIsCramped';
import { tickLines } from '@/stores/raceFiles';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/shape';
import { fullDay } from '@/utils/dates';
import type { ImportLine } from '@/utils/importLines';

import { Button } from '../Button';
import { Column, Fill } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function ImportLineRow(props: { line: ImportLine; onCorrect(): void }) {
  const { line, name, date, distanceKm, officialTimeSec, bib } = props.line;
  const { race, ticked, warning, problem } = props.line;
  const stacked = useIsCramped();
  const facts = [
    date && fullDay(date),
    distanceKm && distanceLabel(distanceKm),
    officialTimeSec && formatTime(officialTimeSec),
    bib && `bib\u00a0${bib}`,
  ];
  return (
    <Column style={[styles.row, !stacked && styles.across]}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        disabled={!race}
        style={styles.tick}
        onPress={() => tickLines([line], !ticked)}>
        <View
          style={[styles.box, ticked && styles.ticked, !race && styles.locked]}>
          {ticked && <CheckIcon size={18} color={palette.ink} />}
        </View>
        <Fill>
          <Text variant="strong">{name || `Line ${line}`}</Text>
          <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
          {problem && (
            <Text variant="small" tone="red">
              Line {line}: {problem}
            </Text>
          )}
          {warning && (
            <Text variant="small" tone="soft">
              {warning}
            </Text>
          )}
        </Fill>
      </Tappable>
      <Button
        label="Edit"
        aria-label={`Edit line ${line}`}
        style={styles.edit}
        onPress={props.onCorrect}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.tight },
  across: { flexDirection: 'row', alignItems: 'center' },
  tick: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.input,
    borderColor: palette.ink,
  },
  ticked: { backgroundColor: palette.green },
  locked: { borderColor: palette.rule, backgroundColor: palette.faint },
  edit: { paddingHorizontal: 12 },
});
