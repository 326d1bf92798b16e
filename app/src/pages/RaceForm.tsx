import { useState } from 'react';

import { Button } from '@/components/Button';
import { SideScroll } from '@/components/Chips';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { RaceFacts } from '@/components/races/RaceFacts';
import { Row } from '@/components/Stack';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { editRaces, useRace, useRaceLog } from '@/stores/races';
import type { LoggedRace } from '@/stores/raceView';
import type { PageProps } from '@/type/routes';
import { settleDoubts } from '@/utils/raceDoubts';
import {
  distanceValues,
  raceFormSchema,
  raceFormValues,
} from '@/utils/raceForm';
import { suggestRaces } from '@/utils/raceList';

const MOST_SUGGESTIONS = 5;

export function RaceForm({ route }: PageProps<'RaceForm'>) {
  const editedId = route.params?.raceId;
  const newId = useNewId();
  const id = editedId ?? newId;
  const editing = useRace(id);
  const log = useRaceLog(state => state.races);
  const [naming, setNaming] = useState(!editedId);

  const form = useSchemaForm({
    schema: raceFormSchema,
    initial: raceFormValues(editing),
    async save(typed) {
      const race = await settleDoubts(typed, editing, log);
      return race ? editRaces([{ id, race }]) : false;
    },
  });
  const { control } = form;
  const name = form.watch('name');
  const suggestions = naming ? suggestRaces(log, name, MOST_SUGGESTIONS) : [];

  function repeat(earlier: LoggedRace) {
    form.setValues(
      { name: earlier.name, ...distanceValues(earlier.distanceKm) },
      { shouldDirty: true, shouldValidate: form.formState.isSubmitted },
    );
    setNaming(false);
  }

  return (
    <FormSheet
      title={editedId ? 'Edit race' : 'Add race'}
      form={form}
      offlineNote="You can still save.">
      <TextField
        control={control}
        name="name"
        label="Race name"
        autoCapitalize="words"
        autoComplete="off"
        onFocus={() => setNaming(true)}
      />
      {suggestions.length > 0 && (
        <SideScroll>
          <Row role="group" aria-label="Earlier races" gap={6}>
            {suggestions.map(race => (
              <Button
                key={race.id}
                label={race.name}
                onPress={() => repeat(race)}
              />
            ))}
          </Row>
        </SideScroll>
      )}
      <RaceFacts control={control} editing={editing} />
    </FormSheet>
  );
}
