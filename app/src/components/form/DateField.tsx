import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { CalendarDaysIcon } from '@/assets/icons';
import { palette } from '@/style/palette';
import { fullDay } from '@/utils/dates';

import { DatePicker, type DayLimits } from '../calendar/DatePicker';
import { Fill } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, inputStyles, type Bound } from './Field';

interface InputProps extends DayLimits {
  label: string;
  hint?: string;
  error?: string;
  flex?: number;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange(day: string): void;
}

export function DateInput({ value, onChange, min, max, ...field }: InputProps) {
  const [picking, setPicking] = useState(false);
  const shown = value ? fullDay(value) : 'Choose';
  return (
    <Field {...field}>
      <Tappable
        aria-label={`${field.label}: ${shown}`}
        style={[inputStyles.box, !!field.error && inputStyles.wrong]}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}>
        <Fill>
          <Text>{shown}</Text>
        </Fill>
        <CalendarDaysIcon size={18} color={palette.ink} />
      </Tappable>
      {picking && (
        <DatePicker
          title={field.label}
          value={value}
          min={min}
          max={max}
          onDismiss={() => setPicking(false)}
          onPick={day => {
            setPicking(false);
            onChange(day);
          }}
        />
      )}
    </Field>
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & DayLimits & { flex?: number }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...rest}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
