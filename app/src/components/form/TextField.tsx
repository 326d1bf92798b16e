import { useController, type FieldValues } from 'react-hook-form';

import { Field, type Bound } from './Field';
import { Input, type InputProps } from './Input';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  InputProps & {
    flex?: number;
    /** Reshapes the text as it is typed. */
    mask?(typed: string, before: string): string;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  flex,
  mask,
  ...input
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <Field label={input.label} hint={hint} error={error} flex={flex}>
      <Input
        ref={field.ref}
        value={field.value}
        invalid={!!error}
        onChangeText={typed =>
          field.onChange(mask?.(typed, field.value) ?? typed)
        }
        {...input}
      />
    </Field>
  );
}

/** Settings that the keyboard and password managers need, by kind of text. */
export const keyboards = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  password: {
    secureTextEntry: true,
    autoComplete: 'current-password',
    autoCapitalize: 'none',
  },
  newPassword: {
    secureTextEntry: true,
    autoComplete: 'new-password',
    autoCapitalize: 'none',
    hint: 'At least 8 characters.',
  },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  code: {
    autoComplete: 'off',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  verbatim: { autoComplete: 'off', autoCapitalize: 'none', autoCorrect: false },
  digits: { autoComplete: 'off', inputMode: 'numeric' },
} as const;
