import { FormSheet } from '@/components/form/FormSheet';
import { keyboards, TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { chooseServer, useServer } from '@/stores/server';
import { serverFormSchema } from '@/utils/serverForm';

export function ServerAddress() {
  const form = useSchemaForm({
    schema: serverFormSchema,
    initial: { address: useServer(state => state.address) },
    save: ({ address }) => chooseServer(address),
  });

  return (
    <FormSheet title="Your club's server" form={form}>
      <TextField
        control={form.control}
        name="address"
        label="Address"
        hint="Your club's organiser has it."
        placeholder="club.example.org"
        inputMode="url"
        onSubmitEditing={form.submit}
        {...keyboards.verbatim}
      />
    </FormSheet>
  );
}
