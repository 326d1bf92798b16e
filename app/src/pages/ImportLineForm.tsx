import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { RaceFacts } from '@/components/races/RaceFacts';
import { Text } from '@/components/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { correctLine } from '@/stores/raceFiles';
import type { PageProps } from '@/type/routes';
import { raceFormSchema, raceFormValues } from '@/utils/raceForm';

export function ImportLineForm({ route }: PageProps<'ImportLineForm'>) {
  const { row } = route.params;
  const form = useSchemaForm({
    schema: raceFormSchema,
    initial: raceFormValues(row),
    save: async race => correctLine(row.line, race),
  });

  return (
    <FormSheet title={`Line ${row.line}`} form={form} action="Done">
      {row.problem && <Text tone="red">{row.problem}</Text>}
      <TextField control={form.control} name="name" label="Race name" />
      <RaceFacts control={form.control} />
    </FormSheet>
  );
}
