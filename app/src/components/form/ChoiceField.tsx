import { useController, type FieldValues } from 'react-hook-form';

import { Chips, type Option } from '../Chips';
import { Field, type Bound } from './Field';

interface Props<Values extends FieldValues, Output> extends Bound<
  Values,
  Output
> {
  options: readonly Option<unknown>[];
  columns?: number;
}

/** One choice, or several when the form holds an array. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  columns,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const many = Array.isArray(field.value);
  const chosen: unknown[] = many ? field.value : [field.value];

  function toggled(value: unknown) {
    return chosen.includes(value)
      ? chosen.filter(other => other !== value)
      : [...chosen, value];
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      focusRef={field.ref}>
      <Chips
        label={label}
        options={options}
        columns={columns}
        many={many}
        isChosen={value => chosen.includes(value)}
        onPick={value => field.onChange(many ? toggled(value) : value)}
      />
    </Field>
  );
}

export const namedOptions = (things: { id: string; name: string }[] = []) =>
  things.map(({ id, name }) => ({ label: name, value: id }));
