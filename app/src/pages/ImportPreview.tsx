import { countOf } from '@running-club/core';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ImportLineRow } from '@/components/import/ImportLineRow';
import { ImportQuestions } from '@/components/import/ImportQuestions';
import { BackHeader, Page } from '@/components/Page';
import { CardList } from '@/components/PageList';
import { Row } from '@/components/Stack';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { dropDraft, tickLines, useImportDraft } from '@/stores/raceFiles';
import { addRaces, useRaceLog } from '@/stores/races';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';
import type { PageProps } from '@/type/routes';
import { importLines } from '@/utils/importLines';
import { tell } from '@/utils/toast';

export function ImportPreview({ navigation }: PageProps<'ImportPreview'>) {
  const draft = useImportDraft(state => state.draft);
  const log = useRaceLog(state => state.races);
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const [done, setDone] = useState(false);

  const asking = !!draft?.preview.questions.length;
  const lines = useMemo(
    () => (draft && !asking ? importLines(draft, log) : []),
    [draft, asking, log],
  );
  const chosen = lines.flatMap(({ race, ticked }) =>
    race && ticked ? [race] : [],
  );
  const importing = useAction(async () => {
    await addRaces(chosen);
    tell(`${countOf(chosen.length, 'race')} imported.`);
    setDone(true);
  });

  useDiscardGuard(!done && Object.keys(draft?.corrections ?? {}).length > 0);
  useEffect(() => dropDraft, []);
  useEffect(() => {
    if (done) {
      navigation.popTo('Home', { screen: 'Races' });
    }
  }, [done, navigation]);

  if (!draft) {
    return null;
  }
  const { rows, leftOut, note } = draft.preview;
  const problems = lines.filter(line => line.problem).length;
  const summary = [
    `${countOf(rows.length, 'run')} in ${draft.fileName}.`,
    leftOut > 0 && `Left out: ${countOf(leftOut, 'row')} of other sports.`,
    problems > 0 && `${countOf(problems, 'line')} to edit or skip.`,
    note,
  ];
  const tickAll = chosen.length < lines.filter(line => line.race).length;

  return (
    <Page>
      <BackHeader title="Check your races" />
      <CardList
        items={lines}
        keyOf={({ line }) => String(line)}
        renderItem={line => (
          <ImportLineRow
            line={line}
            onCorrect={() =>
              navigation.navigate('ImportLineForm', { row: line })
            }
          />
        )}
        header={
          <>
            <Text>{summary.filter(Boolean).join(' ')}</Text>
            <ImportQuestions draft={draft} />
          </>
        }
        footer={
          rows.length === 0 && (
            <Empty
              title="No runs in this file"
              hint="Go back and choose another."
            />
          )
        }
      />
      {lines.length > 0 && (
        <Row wrap style={[styles.footer, { paddingBottom }]}>
          <Button
            block
            grow
            label={tickAll ? 'Tick all' : 'Untick all'}
            onPress={() =>
              tickLines(
                lines.map(({ line }) => line),
                tickAll,
              )
            }
          />
          <Button
            block
            look="primary"
            label={`Import ${countOf(chosen.length, 'race')}`}
            disabled={chosen.length === 0}
            busy={importing.busy}
            grow
            onPress={() => importing.run()}
          />
        </Row>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.gutter,
    paddingTop: 12,
    backgroundColor: palette.white,
  },
});
