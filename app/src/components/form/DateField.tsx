import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { CalendarDaysIcon } from '@/assets/icons';
import { useIsCramped, useIsNarrow } from '@/hooks/useIsCramped';
import { palette } from '@/style/palette';
import { fullDay } from '@/utils/dates';

import { DatePicker, type DayLimits } from '../calendar/DatePicker';
import { Fill } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, inputStyles, type Bound, type FieldProps } from './Field';

interface InputProps extends DayLimits, Omit<FieldProps, 'children'> {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange(day: string): void;
}

export function DateInput({ value, onChange, min, max, ...field }: InputProps) {
  const [picking, setPicking] = useState(false);
  const narrow = useIsNarrow();
  const stacked = useIsCramped();
  // Half of a small phone's width holds the date or the icon, not both.
  const roomForIcon = !narrow || stacked || field.flex !== 1;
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
        {roomForIcon && <CalendarDaysIcon size={18} color={palette.ink} />}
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
      focusRef={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
