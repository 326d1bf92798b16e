import { newClubSchema } from '@running-club/core';

import { FormSheet } from '@/components/form/FormSheet';
import { keyboards, TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { foundClub } from '@/stores/account';
import { phoneTimeZone } from '@/utils/dates';

export function FoundClub() {
  const { control, ...form } = useSchemaForm({
    schema: newClubSchema,
    initial: {
      setupCode: '',
      name: '',
      timeZone: phoneTimeZone(),
      displayName: '',
    },
    save: foundClub,
  });

  return (
    <FormSheet title="Set up your club" form={form} action="Create club">
      <TextField
        control={control}
        name="setupCode"
        label="Setup code"
        hint="The server prints it when it starts."
        {...keyboards.code}
      />
      <TextField
        control={control}
        name="name"
        label="Club name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Where the club trains, such as Europe/London. It can't be changed later."
        {...keyboards.verbatim}
      />
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        hint="You become the club's first admin."
        {...keyboards.name}
      />
    </FormSheet>
  );
}
