import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError } from '@/api/errors';

import { useAction } from './useAction';

export interface FormStatus {
  submit(): void;
  busy: boolean;
  changed: boolean;
  saved: boolean;
}

interface Options<Values, Output> {
  schema: ZodType<Output, Values>;
  initial: NoInfer<Values>;
  /** Resolve with false when the person backed out, to keep the form open. */
  save(output: Output): Promise<unknown>;
  /** The form's name for a field that the server calls something else. */
  fieldNames?: Record<string, Path<Values>>;
}

/** A form whose own and whose server's errors sit beside their fields, and whose input survives a failure. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  initial,
  save,
  fieldNames,
}: Options<Values, Output>) {
  const [saved, setSaved] = useState(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });

  function showBesideFields(error: unknown) {
    const known = Object.entries(error instanceof ApiError ? error.fields : {})
      .map(([name, message]) => ({ name: fieldNames?.[name] ?? name, message }))
      .filter(({ name }) => name in initial);
    if (known.length === 0) {
      throw error;
    }
    known.forEach(({ name, message }) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: true }),
    );
  }

  const { run, busy } = useAction(
    form.handleSubmit(output =>
      save(output).then(result => setSaved(result !== false), showBesideFields),
    ),
  );
  const status: FormStatus = {
    submit: () => run(),
    busy,
    changed: form.formState.isDirty,
    saved,
  };
  return { ...form, ...status, finish: () => setSaved(true) };
}
