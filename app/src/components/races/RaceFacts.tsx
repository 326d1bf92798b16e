import { STANDARD_DISTANCES, type RaceFields } from '@running-club/core';
import { useWatch, type Control } from 'react-hook-form';

import type { LoggedRace } from '@/stores/raceView';
import { phoneToday } from '@/utils/dates';
import { CUSTOM, type RaceFormValues } from '@/utils/raceForm';

import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { FieldPair } from '../form/Field';
import { SwitchField } from '../form/SwitchField';
import { keyboards, TextField } from '../form/TextField';
import { RaceTimeField } from './RaceTimeField';

const DISTANCES = [...STANDARD_DISTANCES.map(({ label }) => label), CUSTOM].map(
  label => ({ label, value: label }),
);

interface Props {
  control: Control<RaceFormValues, unknown, RaceFields>;
  editing?: LoggedRace;
}

/** Every field of a race after its name. */
export function RaceFacts({ control, editing }: Props) {
  const distance = useWatch({ control, name: 'distance' });
  return (
    <>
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
    </>
  );
}
