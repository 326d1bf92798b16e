import {
  IMPORT_FIELDS,
  type ImportAnswers,
  type ImportField,
} from '@running-club/core';
import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { ask } from '@/stores/question';
import { reread, type ImportDraft } from '@/stores/raceFiles';

import { Button } from '../Button';
import { ListRow, RowCard } from '../ListRow';
import { Card, Row } from '../Stack';
import { Text } from '../Text';

const FIELD_NAMES: Record<ImportField, string> = {
  name: 'Race name',
  date: 'Date',
  distance: 'Distance',
  time: 'Time',
  bib: 'Bib',
};

/** The next open question, and the way to change how the file is read. */
export function ImportQuestions({ draft }: { draft: ImportDraft }) {
  const { questions, headers, columns } = draft.preview;
  const [question] = questions;
  const [showColumns, setShowColumns] = useState(false);
  const { run, busy } = useAction((answers: ImportAnswers) =>
    reread(draft, answers),
  );
  const answer = (added: ImportAnswers) => run({ ...draft.answers, ...added });

  async function chooseColumn(field: ImportField) {
    const column = await ask({
      title: `Which column is the ${FIELD_NAMES[field].toLowerCase()}?`,
      answers: ['None', ...headers].map((label, index) => ({
        label,
        value: index - 1,
        look: index - 1 === columns[field] ? ('primary' as const) : undefined,
      })),
    });
    if (column !== undefined) {
      await answer({ [`${field}Column`]: column });
    }
  }

  return (
    <>
      {question && (
        <Card gap={12}>
          <Text role="alert" variant="label">
            {question.text}
          </Text>
          <Row wrap>
            {question.options.map((option, index) => (
              <Button
                key={index}
                label={option.label}
                disabled={busy}
                onPress={() => answer(option.answer)}
              />
            ))}
          </Row>
        </Card>
      )}
      <Row wrap>
        <Button
          label={showColumns ? 'Hide columns' : 'Columns'}
          onPress={() => setShowColumns(!showColumns)}
        />
        {Object.keys(draft.answers).length > 0 && (
          <Button label="Answer again" busy={busy} onPress={() => run({})} />
        )}
      </Row>
      {showColumns && (
        <RowCard>
          {IMPORT_FIELDS.map(field => (
            <ListRow
              key={field}
              title={FIELD_NAMES[field]}
              detail={headers[columns[field]] ?? 'None'}
              onPress={() => chooseColumn(field)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
