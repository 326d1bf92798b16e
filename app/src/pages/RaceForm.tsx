import { STANDARD_DISTANCES } from '@running-club/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { SideScroll } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { SwitchField } from '@/components/form/SwitchField';
import { keyboards, TextField } from '@/components/form/TextField';
import { RaceTimeField } from '@/components/races/RaceTimeField';
import { Row } from '@/components/Stack';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { editRaces, useRace, useRaceLog } from '@/stores/races';
import type { LoggedRace } from '@/stores/raceView';
import type { PageProps } from '@/type/routes';
import { phoneToday } from '@/utils/dates';
import { settleDoubts } from '@/utils/raceDoubts';
import {
  CUSTOM,
  distanceValues,
  raceFormSchema,
  raceFormValues,
} from '@/utils/raceForm';
import { suggestRaces } from '@/utils/raceList';

const DISTANCES = [...STANDARD_DISTANCES.map(({ label }) => label), CUSTOM].map(
  label => ({ label, value: label }),
);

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
  const [name, distance] = form.watch(['name', 'distance']);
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
      <FieldPair>
        <DateField
          control={control}
          name="date"
          label="Date"
          max={phoneToday()}
          flex={3}
        />
        <TextField
          control={control}
          name="bib"
          label="Bib"
          placeholder="Optional"
          flex={2}
          {...keyboards.code}
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="distance"
        label="Distance"
        options={DISTANCES}
      />
      {distance === CUSTOM && (
        <TextField
          control={control}
          name="customDistance"
          label="Custom distance"
          hint="In km, or with a unit: 7.5, 1500 m, 10 mi."
          {...keyboards.verbatim}
        />
      )}
      <RaceTimeField control={control} editing={editing} />
      <SwitchField
        control={control}
        name="isPublic"
        label="Public"
        hint="Your group can see this time"
      />
    </FormSheet>
  );
}
